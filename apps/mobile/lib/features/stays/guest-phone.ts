import type { Stay } from "@innlatch/contracts";
import { formatIncompletePhoneNumber } from "libphonenumber-js";

/** Groups the digits as the number's country does: "+44 7700 900142". Null after erasure. */
export function formatGuestPhone({ guestPhone }: Stay): string | null {
  return guestPhone === null ? null : formatIncompletePhoneNumber(guestPhone);
}
