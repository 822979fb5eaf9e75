import type { Alert } from "@innlatch/contracts";
import { describeAlert, type AlertText } from "@innlatch/domain";
import { formatShortDateTime, useHotelNow } from "@/lib/time";

export function useAlertText(alert: Alert): AlertText {
  const now = useHotelNow();
  return describeAlert(alert, (instant) => formatShortDateTime(instant, now));
}
