import { expect, it } from "vitest";
import { getSetpointSteps } from "./setpoint-steps";

it.each([
  [21, 20, 22],
  [21.5, 21, 22],
  [22.2, 21, 23],
  [22.8, 22, 24],
  [18, null, 19],
  [25, 24, null],
  [28, 25, null],
  [16, null, 18],
  [undefined, 21, 22],
])("getSetpointSteps from %s within 18 to 25 returns %s and %s", (temperatureC, lowerC, higherC) => {
  expect(getSetpointSteps(temperatureC, { guestMinTemperatureC: 18, guestMaxTemperatureC: 25 })).toEqual({
    lowerC,
    higherC,
  });
});
