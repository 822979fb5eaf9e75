import { DIAL_SIZE, getDialPoint, getDialTemperature } from "./dial-geometry";

describe("getDialTemperature", () => {
  it.each([16, 19, 23, 30])("inverts getDialPoint for %i °C", (temperatureC) => {
    expect(getDialTemperature(getDialPoint(temperatureC))).toBe(temperatureC);
  });

  it.each([
    [-1, 16],
    [1, 30],
  ])("clamps a point %i to the side of the arc's opening to %i °C", (offset, expected) => {
    expect(getDialTemperature({ x: DIAL_SIZE / 2 + offset, y: DIAL_SIZE })).toBe(expected);
  });
});
