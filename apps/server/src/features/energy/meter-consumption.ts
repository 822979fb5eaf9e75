import { HOUR_MS } from "@innlatch/domain";
import type { MeterRow } from "./energy-repository";

/** Above the rating of any relay or plug. */
const MAX_POWER_KW = 50;
/** A meter that loses power can fall back to a slightly older total. Only a larger drop is a reset to zero. */
const RESET_RATIO = 0.9;

type MeterValue = Pick<MeterRow, "totalKwh" | "readAt">;

/** The energy used between two values of a cumulative meter, or null when no device could have used that much. */
export function computeConsumptionKwh(previous: MeterValue, current: MeterValue): number | null {
  const hasReset = current.totalKwh < previous.totalKwh * RESET_RATIO;
  const consumptionKwh = hasReset ? current.totalKwh : Math.max(0, current.totalKwh - previous.totalKwh);
  // A value can be older than its report, so a short interval gets the allowance of a full hour.
  const hourCount = Math.max(1, (current.readAt.getTime() - previous.readAt.getTime()) / HOUR_MS);
  return consumptionKwh <= MAX_POWER_KW * hourCount ? consumptionKwh : null;
}
