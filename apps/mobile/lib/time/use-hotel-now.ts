import { MINUTE_MS } from "@innlatch/domain";
import { useSyncExternalStore } from "react";
import { useProperty } from "@/lib/session/property-context";
import { toHotelInstant } from "./hotel-time";

const CLOCK_POLL_INTERVAL_MS = 5000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The current minute as an instant in hotel time. The component renders again when the minute changes. */
export function useHotelNow(): string {
  const { utcOffsetMinutes } = useProperty();
  return toHotelInstant(useSyncExternalStore(subscribeToClock, getMinuteStartMs), utcOffsetMinutes);
}
