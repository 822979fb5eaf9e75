import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { WakeUpCCWakeUpNotification } from "@zwave-js/cc";
import { ZwavejsServer } from "@zwave-js/server";
import { MockController, MockNode } from "@zwave-js/testing";
import getPort from "get-port";
import { pino } from "pino";
import { NodeStatus } from "zwave-js";
import {
  createAndStartDriverWithMockPort,
  createDefaultMockControllerBehaviors,
  createDefaultMockNodeBehaviors,
} from "zwave-js/Testing";
import { SimulatedZwaveNode } from "./zwave-node";
import { ZWAVE_NODE_PROFILES, type ZwaveNodeName, type ZwaveNodeProfile } from "./zwave-node-profiles";

const HOST = "127.0.0.1";
const FIRST_NODE_ID = 2;

export interface SimulatedZwaveNetwork {
  url: string;
  getNode(name: ZwaveNodeName): SimulatedZwaveNode;
  /** Removes every injected fault and revives dead nodes. */
  resetNodes(): Promise<void>;
  /** Stops only the WebSocket server. The nodes keep their state. */
  stopServer(): Promise<void>;
  startServer(): Promise<void>;
  stop(): Promise<void>;
}

async function addMockNode(controller: MockController, id: number, profile: ZwaveNodeProfile): Promise<MockNode> {
  const mockNode = await MockNode.create({ id, controller, capabilities: { ...profile.capabilities, txDelay: 1 } });
  mockNode.defineBehavior(...createDefaultMockNodeBehaviors());
  if (profile.createBehavior) {
    mockNode.defineBehavior(profile.createBehavior());
  }
  controller.addNode(mockNode);
  return mockNode;
}

/**
 * Starts the real Z-Wave JS driver and WebSocket server on a mock controller, and resolves after every node's
 * interview. Node ids count from 2 in the order of `nodeNames`.
 */
export async function startZwaveNetwork(nodeNames: ZwaveNodeName[], port?: number): Promise<SimulatedZwaveNetwork> {
  const cacheDirectory = await mkdtemp(join(tmpdir(), "innlatch-zwave-"));
  const { driver, continueStartup, mockPort, serial } = await createAndStartDriverWithMockPort({
    storage: { cacheDir: cacheDirectory },
    attempts: { sendData: 1 },
    features: { softReset: false },
    testingHooks: { skipFirmwareIdentification: true },
  });

  const controller = await MockController.create({ mockPort, serial });
  controller.defineBehavior(...createDefaultMockControllerBehaviors());
  const nodes = new Map<ZwaveNodeName, SimulatedZwaveNode>();
  for (const [index, name] of nodeNames.entries()) {
    const mockNode = await addMockNode(controller, FIRST_NODE_ID + index, ZWAVE_NODE_PROFILES[name]);
    nodes.set(name, new SimulatedZwaveNode(mockNode, driver));
  }

  // The interview of a battery node waits for it to wake up.
  driver.once("driver ready", () => {
    for (const node of nodes.values()) {
      node.driverNode.once(
        "sleep",
        () => void node.sendReport(new WakeUpCCWakeUpNotification({ nodeId: node.nodeId })),
      );
    }
  });
  await new Promise<void>((resolve, reject) => {
    driver.once("all nodes ready", resolve).once("error", reject);
    continueStartup();
  });

  const serverPort = port ?? (await getPort({ host: HOST }));
  const server = new ZwavejsServer(driver, {
    host: HOST,
    port: serverPort,
    enableDNSServiceDiscovery: false,
    logger: pino({ enabled: false }),
  });
  // The server emits a failure to listen as an event, which would otherwise be an uncaught exception.
  await new Promise<void>((resolve, reject) => {
    server.on("error", reject).start().then(resolve, reject);
  });

  return {
    url: `ws://${HOST}:${serverPort}`,
    getNode(name) {
      const node = nodes.get(name);
      if (!node) {
        throw new Error(`Node ${name} is not in nodeNames (${nodeNames.join(", ")})`);
      }
      return node;
    },
    async resetNodes() {
      for (const node of nodes.values()) {
        node.reset();
        // A ping also fails when a transmission from before the reset fails ahead of it.
        while (node.driverNode.status === NodeStatus.Dead) {
          await node.driverNode.ping();
        }
      }
    },
    stopServer: () => server.destroy(),
    startServer: () => server.start(),
    async stop() {
      await server.destroy();
      await driver.destroy();
      controller.destroy();
      await rm(cacheDirectory, { recursive: true, force: true });
    },
  };
}
