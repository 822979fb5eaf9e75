export const DEFAULT_SHELLY_TIMINGS = {
  reconnectDelayMs: 2_000,
  /** Longer than a command's lifetime, so that a late response still settles the command with its outcome. */
  requestTimeoutMs: 20_000,
  /** Devices do not notify changes of RSSI, so their status is polled. */
  statusPollIntervalMs: 60_000,
};

export type ShellyTimings = typeof DEFAULT_SHELLY_TIMINGS;
