export const DEFAULT_ZWAVE_TIMINGS = {
  reconnectDelayMs: 2_000,
  heartbeatIntervalMs: 15_000,
  /** Longer than Z-Wave JS's three transmission attempts of up to 30 s, so a late command still gets its outcome. */
  requestTimeoutMs: 120_000,
  /** The delay between the polls that confirm a command while the device is still moving. */
  confirmationIntervalMs: 1_000,
  /** The delay between rounds of pinging dead nodes and polling unverified values. */
  healthCheckIntervalMs: 15_000,
};

export type ZwaveTimings = typeof DEFAULT_ZWAVE_TIMINGS;
