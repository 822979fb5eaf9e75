import type { SimulatedZwaveNetwork } from "@innlatch/dev/simulators/zwave-network";
import { createZwaveDriver } from "../zwave/zwave-driver";
import type { ZwaveTimings } from "../zwave/zwave-timings";
import { type DriverHarness, startDriverHarness } from "./driver-harness";

/** Every test network has a lock as its first node. */
export const LOCK_ID = "zwave-7e571000-2-lock";

const TEST_TIMINGS = { reconnectDelayMs: 20, confirmationIntervalMs: 5, healthCheckIntervalMs: 50 };

/** Connects a new driver to the network, after removing the faults that earlier tests injected. */
export async function startZwaveHarness(
  network: SimulatedZwaveNetwork,
  timings: Partial<ZwaveTimings> = {},
): Promise<DriverHarness> {
  await network.resetNodes();
  const harness = startDriverHarness((logger) =>
    createZwaveDriver({ url: network.url, logger, timings: { ...TEST_TIMINGS, ...timings } }),
  );
  await harness.waitForReport(LOCK_ID, { online: true });
  return harness;
}
