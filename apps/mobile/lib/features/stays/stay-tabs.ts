import type { StayListQuery } from "@innlatch/contracts";
import type { StayStatus } from "@innlatch/domain";

/** The values of the `tab` route parameter. */
export const STAY_TABS = ["upcoming", "in_house", "past"] as const;
export type StayTab = (typeof STAY_TABS)[number];

export const STAY_TAB_LABELS: Record<StayTab, string> = { upcoming: "Upcoming", in_house: "In house", past: "Past" };

export const LIST_STATUS_BY_TAB: Record<StayTab, StayListQuery["status"]> = {
  upcoming: "booked",
  in_house: "in_house",
  past: "past",
};

export const TAB_BY_STAY_STATUS: Record<StayStatus, StayTab> = {
  booked: "upcoming",
  in_house: "in_house",
  checked_out: "past",
  cancelled: "past",
};
