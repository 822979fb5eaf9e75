import { MINUTE_MS } from "./durations";

/** A half-open interval in milliseconds. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface StayIntervalChange {
  previousStay: TimeInterval;
  nextStay: TimeInterval;
  earlyWindowMinutes: number;
  nowMs: number;
}

/**
 * An active keycode's window after its stay's dates change. An edge that equalled the stay's edge follows it, and any
 * other edge is clamped. Returns null when no part of the window is left after `nowMs`.
 */
export function computeChangedKeycodeWindow(
  validity: TimeInterval,
  { previousStay, nextStay, earlyWindowMinutes, nowMs }: StayIntervalChange,
): TimeInterval | null {
  const earliestStartMs = nextStay.startMs - earlyWindowMinutes * MINUTE_MS;
  const startMs =
    validity.startMs === previousStay.startMs ? nextStay.startMs : Math.max(validity.startMs, earliestStartMs);
  const endMs = validity.endMs === previousStay.endMs ? nextStay.endMs : Math.min(validity.endMs, nextStay.endMs);
  return endMs > Math.max(startMs, nowMs) ? { startMs, endMs } : null;
}
