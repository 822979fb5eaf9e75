export const LOW_BATTERY_PCT = 20;
/** Above LOW_BATTERY_PCT so that a reading that fluctuates around the threshold raises one alert. */
export const RECOVERED_BATTERY_PCT = 25;
export const WEAK_SIGNAL_DBM = -75;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

export function isSignalWeak(rssiDbm: number | null): boolean {
  return rssiDbm !== null && rssiDbm < WEAK_SIGNAL_DBM;
}
