import { EventEmitter, once } from "node:events";
import { readCredentials } from "@innlatch/gateway/connection/credentials";
import { pairGateway, startGateway, type Gateway } from "@innlatch/gateway/gateway";
import type { Logger } from "pino";
import { FakeDeviceDriver } from "./fake-device-driver";
import { FakeNetworkAgent } from "./fake-network-agent";

const RECONNECT_BACKOFF = { initialDelayMs: 50, maxDelayMs: 100 };
const CONNECTION_TIMEOUT_MS = 15_000;

export interface FakeGatewayOptions {
  /** An http:// URL on loopback. */
  serverUrl: string;
  dataDirectory: string;
  /** Called whenever the gateway starts and `dataDirectory` has no credentials. */
  createPairingToken: () => Promise<string>;
  logger: Logger;
  /** Existing hardware: a driver with a `hardwareFile`, or the driver of a stopped gateway that this one replaces. */
  driver?: FakeDeviceDriver;
}

export interface FakeGateway {
  readonly driver: FakeDeviceDriver;
  /** Whether the simulated network reaches the server. */
  readonly isConnected: boolean;
  setConnected(isConnected: boolean): void;
  /** Resolves once the server has answered the gateway's handshake. */
  waitUntilConnected(): Promise<void>;
  /** Restarts the gateway program. The hardware and the network keep their state. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs the real gateway on simulated hardware and a simulated network. */
export async function startFakeGateway(options: FakeGatewayOptions): Promise<FakeGateway> {
  const { serverUrl, dataDirectory, createPairingToken, logger, driver = new FakeDeviceDriver() } = options;
  const agent = new FakeNetworkAgent();
  const handshakeEmitter = new EventEmitter();
  let isHandshakeComplete = false;

  function handleConnectionChange(isConnected: boolean): void {
    isHandshakeComplete = isConnected;
    if (isConnected) {
      handshakeEmitter.emit("complete");
    }
  }

  async function pairAndStartGateway(): Promise<Gateway> {
    if ((await readCredentials(dataDirectory)) === null) {
      await pairGateway({ serverUrl, token: await createPairingToken(), dataDirectory });
    }
    return startGateway({
      serverUrl,
      dataDirectory,
      drivers: [driver],
      logger,
      agent,
      reconnectBackoff: RECONNECT_BACKOFF,
      onConnectionChange: handleConnectionChange,
    });
  }

  let gateway = await pairAndStartGateway();

  function stopGateway(): Promise<void> {
    isHandshakeComplete = false;
    return gateway.stop();
  }

  return {
    driver,
    get isConnected() {
      return agent.isConnected;
    },
    setConnected(isConnected) {
      isHandshakeComplete &&= isConnected;
      agent.setConnected(isConnected);
    },
    async waitUntilConnected() {
      if (!isHandshakeComplete) {
        await once(handshakeEmitter, "complete", { signal: AbortSignal.timeout(CONNECTION_TIMEOUT_MS) });
      }
    },
    async restart() {
      await stopGateway();
      gateway = await pairAndStartGateway();
    },
    stop: stopGateway,
  };
}
