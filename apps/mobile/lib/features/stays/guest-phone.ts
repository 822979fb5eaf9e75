import type { Stay, StayDetail } from "@innlatch/contracts";

/** "+44 7700 900142", or the ungrouped number for a stay from a list. Null after erasure. */
export function formatGuestPhone(stay: Stay & Partial<StayDetail>): string | null {
  return stay.formattedGuestPhone ?? stay.guestPhone;
}
