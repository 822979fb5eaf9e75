import type { Logger } from "pino";
import type { DeviceDriver } from "../device-driver";
import { ReportPublisher } from "../report-publisher";
import { RadioQueue } from "./radio-queue";
import { ZwaveClient, type ZwaveClientListener } from "./zwave-client";
import { createCommandExecutor } from "./zwave-commands";
import { ZwaveHealthCheck } from "./zwave-health-check";
import { createLockSlotDriver } from "./zwave-lock-slots";
import { ZwaveNodeStore } from "./zwave-node-store";
import { DEFAULT_ZWAVE_TIMINGS, type ZwaveTimings } from "./zwave-timings";

interface ZwaveDriverOptions {
  /** The address of the Z-Wave JS WebSocket server, such as ws://127.0.0.1:3000. */
  url: string;
  logger: Logger;
  timings?: Partial<ZwaveTimings>;
}

export function createZwaveDriver(options: ZwaveDriverOptions): DeviceDriver {
  const { url, logger } = options;
  const timings = { ...DEFAULT_ZWAVE_TIMINGS, ...options.timings };
  const publisher = new ReportPublisher();
  const client = new ZwaveClient({ url, logger, timings });
  const store = new ZwaveNodeStore(client, publisher, logger);
  const context = { client, radio: new RadioQueue(client), store, timings, logger };
  const healthCheck = new ZwaveHealthCheck(context);

  const clientListener: ZwaveClientListener = {
    onConnect(state) {
      store.loadNetwork(state);
      void healthCheck.checkNodes();
    },
    onEvent(event) {
      if (event.event === "ready") {
        store.addNode(event.nodeState);
      } else if (event.event === "node removed") {
        store.removeNode(event.node.nodeId);
      } else {
        store.applyNodeEvent(event);
      }
    },
    onDisconnect: () => store.removeAllNodes(),
  };

  return {
    name: "zwave",
    lockSlots: createLockSlotDriver(context),
    executeCommand: createCommandExecutor(context),
    start(listener) {
      publisher.setListener(listener);
      client.connect(clientListener);
      healthCheck.start();
    },
    stop() {
      publisher.setListener(null);
      healthCheck.stop();
      client.stop();
      return Promise.resolve();
    },
  };
}
