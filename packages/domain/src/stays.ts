export const STAY_STATUSES = ["booked", "in_house", "checked_out", "cancelled"] as const;
export type StayStatus = (typeof STAY_STATUSES)[number];

/** Until this hour of hotel time, an arrival belongs to the previous day's night. */
export const NIGHT_END_HOUR = 5;

export function hasStayEnded(status: StayStatus): boolean {
  return status === "checked_out" || status === "cancelled";
}
