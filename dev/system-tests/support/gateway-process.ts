import path from "node:path";
import { createTemporaryDirectory } from "@innlatch/gateway/testing/test-environment";
import { onTestFinished } from "vitest";
import { FakeDeviceDriver } from "../../fake-gateway/fake-device-driver";
import type { TestHotel } from "../../testing";
import { startChildProgram, type ChildProgram } from "../../testing/child-program";
import { createPairingToken, replaceGateway } from "./gateway-controls";
import type { GatewayProcessOptions } from "./gateway-entry";

export interface GatewayProcess extends Pick<ChildProgram, "kill"> {
  /** Resolves once a slot write has reached `writeBreakpoint`. */
  waitForBreakpoint(): Promise<unknown>;
  /** After `kill`, starts the gateway in this process on the same disk and hardware. Returns the hotel with it. */
  restart(): Promise<TestHotel>;
}

/** Replaces the hotel's gateway with a newly paired one that runs in its own process and controls `hotel.lock`. */
export async function startGatewayProcess(
  hotel: TestHotel,
  faults: Pick<GatewayProcessOptions, "clockOffsetMs" | "writeBreakpoint">,
): Promise<GatewayProcess> {
  await hotel.gateway.stop();
  const dataDirectory = await createTemporaryDirectory();
  const hardwareFile = path.join(dataDirectory, "hardware.jsonl");
  const program = startChildProgram(new URL("gateway-entry.ts", import.meta.url), {
    ...faults,
    dataDirectory,
    hardwareFile,
    serverUrl: hotel.backend.url,
    token: await createPairingToken(hotel),
    gatewayDeviceId: hotel.lock.gatewayDeviceId,
  } satisfies GatewayProcessOptions);
  onTestFinished(() => program.kill());
  await program.receiveMessage();

  return {
    kill: () => program.kill(),
    waitForBreakpoint: () => program.receiveMessage(),
    restart: () => replaceGateway(hotel, { dataDirectory, driver: new FakeDeviceDriver({ hardwareFile }) }),
  };
}
