import type { DeviceCommand } from "@innlatch/contracts/gateway";
import type { Logger } from "pino";
import { z } from "zod";
import { type DeviceDriver, DriverError } from "../device-driver";
import { ReportPublisher } from "../report-publisher";
import { ShellyClient } from "./shelly-client";
import { switchStatusSchema } from "./shelly-messages";
import { ShellyStatusTracker } from "./shelly-status-tracker";
import { ShellySwitchStore } from "./shelly-switch-store";
import { DEFAULT_SHELLY_TIMINGS, type ShellyTimings } from "./shelly-timings";

interface ShellyDriverOptions {
  /** The address of the MQTT broker, such as mqtt://user:password@127.0.0.1:1883. */
  url: string;
  logger: Logger;
  timings?: Partial<ShellyTimings>;
}

export function createShellyDriver(options: ShellyDriverOptions): DeviceDriver {
  const { url, logger } = options;
  const timings = { ...DEFAULT_SHELLY_TIMINGS, ...options.timings };
  const publisher = new ReportPublisher();
  const client = new ShellyClient({ url, logger, timings });
  const store = new ShellySwitchStore(publisher);
  const tracker = new ShellyStatusTracker(client, store, logger);
  let pollTimer: NodeJS.Timeout | undefined;

  async function executeCommand(
    gatewayDeviceId: string,
    { action }: DeviceCommand,
    signal: AbortSignal,
  ): Promise<void> {
    const { topicPrefix, channel } = store.getSwitch(gatewayDeviceId);
    if (action !== "turn_on" && action !== "turn_off") {
      throw new DriverError("refused", `Device ${gatewayDeviceId} does not support ${action}`);
    }
    if (signal.aborted) {
      throw new DriverError("timeout", `Command ${action} for ${gatewayDeviceId} expired before it was transmitted`);
    }

    const on = action === "turn_on";
    await client.sendRequest(topicPrefix, { method: "Switch.Set", params: { id: channel, on } }, z.unknown());

    // Switch.Set returns only the previous state, and overload protection can switch the relay off again.
    const statusRequest = { method: "Switch.GetStatus", params: { id: channel } };
    const status = await client.sendRequest(topicPrefix, statusRequest, switchStatusSchema);
    if (store.isOnline(topicPrefix)) {
      store.applyStatus(topicPrefix, { switchesByChannel: new Map([[channel, status]]) });
    }
    if (status.output !== on) {
      throw new DriverError("refused", `Device ${gatewayDeviceId} has output ${String(status.output)} after ${action}`);
    }
  }

  return {
    name: "shelly",
    lockSlots: null,
    executeCommand,
    start(listener) {
      publisher.setListener(listener);
      client.connect({
        onDeviceMessage: (topicPrefix, suffix, payload) => tracker.handleDeviceMessage(topicPrefix, suffix, payload),
        onDisconnect: () => tracker.endAllSessions(),
      });
      pollTimer = setInterval(() => tracker.refreshAllDevices(), timings.statusPollIntervalMs);
    },
    async stop() {
      publisher.setListener(null);
      clearInterval(pollTimer);
      tracker.endAllSessions();
      await client.stop();
    },
  };
}
