export const STAY_STATUSES = ["booked", "in_house", "checked_out", "cancelled"] as const;
export type StayStatus = (typeof STAY_STATUSES)[number];

/** Until this hour of hotel time, an arrival belongs to the previous day's night. */
export const NIGHT_END_HOUR = 5;

/** The hour, on the morning after the arrival day, from which a stay that is still booked is a no-show. */
export const NO_SHOW_HOUR = 5;

export function hasStayEnded(status: StayStatus): boolean {
  return status === "checked_out" || status === "cancelled";
}
