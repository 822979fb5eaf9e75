export const STAY_STATUSES = ["booked", "in_house", "checked_out", "cancelled"] as const;
export type StayStatus = (typeof STAY_STATUSES)[number];

export function hasStayEnded(status: StayStatus): boolean {
  return status === "checked_out" || status === "cancelled";
}
