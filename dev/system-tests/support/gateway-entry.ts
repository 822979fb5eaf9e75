// The child process of startGatewayProcess. It sends a message once it has connected, and another at its breakpoint.

import { once } from "node:events";
import { pino } from "pino";
import { z } from "zod";
import { FakeDeviceDriver } from "../../fake-gateway/fake-device-driver";
import { startFakeGateway } from "../../fake-gateway/fake-gateway";

const optionsSchema = z.object({
  serverUrl: z.string(),
  token: z.string(),
  dataDirectory: z.string(),
  hardwareFile: z.string(),
  gatewayDeviceId: z.string(),
  /** Added to the system clock. */
  clockOffsetMs: z.number().default(0),
  /** Where a slot write stops: before or after the lock has stored the code. */
  writeBreakpoint: z.enum(["before", "after"]).optional(),
});
export type GatewayProcessOptions = z.input<typeof optionsSchema>;

const options = optionsSchema.parse(JSON.parse(process.argv[2] ?? ""));
const disconnection = once(process, "disconnect");

const getSystemTimeMs = Date.now;
Date.now = () => getSystemTimeMs() + options.clockOffsetMs;

async function stopAtBreakpoint(breakpoint: GatewayProcessOptions["writeBreakpoint"]): Promise<void> {
  if (breakpoint === options.writeBreakpoint) {
    process.send?.("breakpoint");
    await disconnection;
  }
}

const driver = new FakeDeviceDriver(options);
driver.addDevice({ gatewayDeviceId: options.gatewayDeviceId, type: "lock" });
const lockSlots = { ...driver.lockSlots };
driver.lockSlots.writeSlot = async (...writeArguments) => {
  await stopAtBreakpoint("before");
  await lockSlots.writeSlot(...writeArguments);
  await stopAtBreakpoint("after");
};

const gateway = await startFakeGateway({
  ...options,
  driver,
  createPairingToken: () => Promise.resolve(options.token),
  logger: pino({ level: "error" }, process.stderr),
});
await gateway.waitUntilConnected();
process.send?.("connected");

await disconnection;
await gateway.stop();
