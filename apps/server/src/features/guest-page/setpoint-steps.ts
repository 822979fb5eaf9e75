import { clamp } from "es-toolkit";
import type { PropertyRow } from "../properties/property-repository";

export type TemperatureLimits = Pick<PropertyRow, "guestMinTemperatureC" | "guestMaxTemperatureC">;

/** The setpoint that each thermostat button sends. Null disables the button. */
export interface SetpointSteps {
  lowerC: number | null;
  higherC: number | null;
}

/** A setpoint that staff have put outside the limits steps back to the nearest limit. */
export function getSetpointSteps(temperatureC: number | undefined, limits: TemperatureLimits): SetpointSteps {
  const { guestMinTemperatureC: minC, guestMaxTemperatureC: maxC } = limits;
  const currentC = temperatureC ?? (minC + maxC) / 2;
  // Rounding keeps the steps moving on a Fahrenheit thermostat, which reports 22 °C back as 22.2 °C.
  return {
    lowerC: currentC > minC ? clamp(Math.round(currentC) - 1, minC, maxC) : null,
    higherC: currentC < maxC ? clamp(Math.ceil(currentC + 0.5), minC, maxC) : null,
  };
}
