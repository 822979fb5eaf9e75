import type { Stay } from "@innlatch/contracts";
import { formatMaskedKeycode } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useApiQuery, useIsOnline } from "@/lib/api";
import { openIssueKeycode } from "@/lib/features/keycodes/keycode-navigation";
import { defineKeycodesQuery } from "@/lib/features/keycodes/keycode-queries";
import { useHotelNow } from "@/lib/time";
import { InlineNotice } from "@/lib/ui";
import { needsKeycode } from "./stay-state";

/** An extension does not revive an expired keycode, because the gateway has discarded its digits. */
export function ExpiredKeycodeNotice({ stay }: { stay: Stay }): ReactElement | null {
  const now = useHotelNow();
  const isOnline = useIsOnline();
  const keycode = useApiQuery(defineKeycodesQuery(stay.id)).data?.find(({ status }) => status === "expired");
  if (keycode === undefined || !needsKeycode(stay, now)) {
    return null;
  }
  return (
    <InlineNotice
      tone="warning"
      icon="key-outline"
      message={`Keycode ${formatMaskedKeycode(keycode.last2)} has expired. Issue a new one for the rest of the stay.`}
      onPress={isOnline ? () => openIssueKeycode(stay.id) : undefined}
    />
  );
}
