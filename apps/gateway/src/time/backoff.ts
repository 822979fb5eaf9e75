export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Exponential backoff with jitter: 50–100% of a delay that doubles with each consecutive failure. */
export function computeBackoffDelayMs(policy: BackoffPolicy, failureCount: number): number {
  const delayMs = Math.min(policy.maxDelayMs, policy.initialDelayMs * 2 ** (failureCount - 1));
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}
