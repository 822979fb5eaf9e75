import type { Stay } from "@innlatch/contracts";
import { useProperty } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import type { GrantContext } from "./grant-text";

export function useGrantContext(stay: Stay): GrantContext {
  return { property: useProperty(), now: useHotelNow(), isBooked: stay.status === "booked" };
}
