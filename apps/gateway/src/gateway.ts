import type { Agent } from "node:http";
import { GATEWAY_SOCKET_PATH } from "@innlatch/contracts/gateway";
import type { Logger } from "pino";
import { CommandHandler } from "./commands/command-handler";
import { readCredentials } from "./connection/credentials";
import { maintainConnection } from "./connection/maintain-connection";
import type { ConnectionListener } from "./connection/server-connection";
import { resolveEndpointUrl } from "./connection/server-url";
import type { DeviceDriver } from "./drivers/device-driver";
import { closeGatewayContext, openGatewayContext, type GatewayContext } from "./gateway-context";
import { SetupError } from "./setup-error";
import { KeycodeStore } from "./sync/keycode-store";
import { KeycodeSynchronizer } from "./sync/keycode-synchronizer";
import type { BackoffPolicy } from "./time/backoff";

export { pairGateway } from "./connection/pair-gateway";

const REVOCATION_MESSAGE =
  "The server rejected this gateway's secret, so it no longer adds or removes codes. If another gateway replaced it, " +
  "stop it and delete its data directory. Otherwise, run the pair command with a new token and restart it.";

export interface GatewayOptions {
  dataDirectory: string;
  drivers: readonly DeviceDriver[];
  logger: Logger;
  /** Overrides the URL that was stored at pairing, for a server that has moved. */
  serverUrl?: string;
  /** Opens the TCP connections to the server. */
  agent?: Agent;
  reconnectBackoff?: BackoffPolicy;
  onConnectionChange?: (isConnected: boolean) => void;
}

export interface Gateway {
  stop(): Promise<void>;
}

/** Starts a paired gateway and its drivers. It does not wait for the server, which may be unreachable. */
export async function startGateway(options: GatewayOptions): Promise<Gateway> {
  const { dataDirectory, drivers, logger, agent, reconnectBackoff } = options;
  const credentials = await readCredentials(dataDirectory);
  if (credentials === null) {
    throw new SetupError(`Data directory ${dataDirectory} has no valid credentials. Run the pair command first.`);
  }
  const { gatewayId, secret, privateKey, propertyName } = credentials;
  const url = resolveEndpointUrl(options.serverUrl ?? credentials.serverUrl, GATEWAY_SOCKET_PATH);

  const keycodeStore = await KeycodeStore.open(dataDirectory, logger);
  const context = await openGatewayContext(gatewayId, dataDirectory, logger);
  const synchronizer = new KeycodeSynchronizer(context, keycodeStore, privateKey);
  const commands = new CommandHandler(context);
  logger.info({ propertyName, dataDirectory, drivers: drivers.map((driver) => driver.name) }, "Gateway started");
  drivers.forEach((driver) => startDriver(context, synchronizer, driver));
  const connection = maintainConnection(
    { url, secret, storeId: context.outbox.storeId, clock: context.clock, agent, reconnectBackoff, logger },
    createConnectionListener(context, synchronizer, commands, options.onConnectionChange),
  );

  async function stopGateway(): Promise<void> {
    connection.stop();
    // Stopping the drivers settles the calls that the synchronizer and the command handler wait for.
    await Promise.all([synchronizer.stop(), commands.stop(), ...drivers.map((driver) => driver.stop())]);
    await closeGatewayContext(context);
    logger.info("Gateway stopped");
  }

  let stopPromise: Promise<void> | undefined;
  return { stop: () => (stopPromise ??= stopGateway()) };
}

function startDriver(context: GatewayContext, synchronizer: KeycodeSynchronizer, driver: DeviceDriver): void {
  driver.start({
    onDeviceReport: (report) => context.devices.recordReport(driver, report),
    onDoorEvent({ gatewayDeviceId, action, slotIndex }) {
      const keycodeId = slotIndex === null ? null : synchronizer.findKeycodeId(gatewayDeviceId, slotIndex);
      context.outbox.appendEvent({ type: "door_event", gatewayDeviceId, action, slotIndex, keycodeId });
    },
  });
}

function createConnectionListener(
  { reporter, outbox, logger }: GatewayContext,
  synchronizer: KeycodeSynchronizer,
  commands: CommandHandler,
  onConnectionChange: GatewayOptions["onConnectionChange"],
): ConnectionListener {
  return {
    onReady(connection) {
      reporter.setSender(connection);
      outbox.setSender({
        send(message) {
          // A device's new state precedes the event that caused it, and the server stores both in one transaction.
          reporter.flushReports();
          connection.send(message);
        },
      });
      onConnectionChange?.(true);
    },
    onMessage(message, connection) {
      switch (message.type) {
        case "command":
          commands.handleCommand(message);
          break;
        case "events_ack":
          outbox.acknowledgeEvents(message.sequence);
          break;
        case "keycode_snapshot":
          synchronizer.applySnapshot(message).then(
            (ack) => connection.send(ack),
            (error: unknown) => {
              logger.error({ err: error, revision: message.revision }, "Failed to store a keycode snapshot");
              connection.close("A complete keycode snapshot is required");
            },
          );
          break;
      }
    },
    onClose({ isUnauthorized }) {
      if (isUnauthorized) {
        logger.error(REVOCATION_MESSAGE);
        synchronizer
          .handleRevocation()
          .catch((error: unknown) => logger.error({ err: error }, "Failed to store the revocation"));
      } else {
        synchronizer.startWithoutServer();
      }
      onConnectionChange?.(false);
    },
  };
}
