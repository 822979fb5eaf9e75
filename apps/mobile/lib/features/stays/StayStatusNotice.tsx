import type { Stay } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { formatOccupantMessage, useApiQuery } from "@/lib/api";
import { countCalendarDays, formatShortDateTime, useHotelNow } from "@/lib/time";
import { InlineNotice } from "@/lib/ui";
import { openStay } from "./stay-navigation";
import { defineStayWarningsQuery } from "./stay-queries";
import { isNoShow, isOverdue } from "./stay-state";

/** Marks an overdue departure, a no-show, or an arrival whose room is still occupied. */
export function StayStatusNotice({ stay }: { stay: Stay }): ReactElement | null {
  const now = useHotelNow();
  // A pending early request shows the room's state itself.
  const isArriving =
    stay.status === "booked" && countCalendarDays(now, stay.checkInAt) <= 0 && stay.pendingEarlyRequestTime === null;
  const occupant = useApiQuery({ ...defineStayWarningsQuery(stay.id), enabled: isArriving }).data?.occupant;

  if (isOverdue(stay, now)) {
    const message = `Overdue since ${formatShortDateTime(stay.checkOutAt, now)}. Check the guest out or extend the stay.`;
    return <InlineNotice tone="warning" icon="time-outline" message={message} />;
  }
  if (isNoShow(stay, now)) {
    const message = `No-show since ${formatShortDateTime(stay.checkInAt, now)}. Change the dates or cancel the stay.`;
    return <InlineNotice tone="warning" icon="time-outline" message={message} />;
  }
  if (isArriving && occupant) {
    return (
      <InlineNotice
        tone="warning"
        icon="bed-outline"
        message={formatOccupantMessage(occupant)}
        onPress={() => openStay(occupant.id)}
      />
    );
  }
  return null;
}
