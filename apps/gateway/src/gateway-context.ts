import type { Logger } from "pino";
import { DeviceRegistry } from "./devices/device-registry";
import { DeviceReporter } from "./devices/device-reporter";
import { EventOutbox } from "./events/event-outbox";
import { Journal } from "./storage/journal";
import { ServerClock } from "./time/server-clock";

/** The services that command execution and keycode synchronization share. */
export interface GatewayContext {
  /** Changes with each pairing. */
  gatewayId: string;
  journal: Journal;
  clock: ServerClock;
  outbox: EventOutbox;
  devices: DeviceRegistry;
  reporter: DeviceReporter;
  logger: Logger;
}

export async function openGatewayContext(
  gatewayId: string,
  dataDirectory: string,
  logger: Logger,
): Promise<GatewayContext> {
  const journal = await Journal.open(dataDirectory, logger);
  const clock = new ServerClock(journal);
  const outbox = new EventOutbox(journal, clock, logger);
  const devices = new DeviceRegistry(logger);
  return { gatewayId, journal, clock, outbox, devices, reporter: new DeviceReporter(devices), logger };
}

export async function closeGatewayContext({ reporter, clock, journal }: GatewayContext): Promise<void> {
  reporter.stop();
  clock.stop();
  await journal.close();
}
