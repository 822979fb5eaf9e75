import fc from "fast-check";
import { FAKE_DRIVER_MODES } from "../../fake-gateway/fake-device-driver";

/** The random values of one step. Each index selects, modulo their count, among the options at that point. */
export const choicesArbitrary = fc.record({
  stayIndex: fc.nat(),
  keycodeIndex: fc.nat(),
  lockIndex: fc.nat(),
  startIndex: fc.nat(),
  endIndex: fc.nat(),
  setsStart: fc.constantFrom(false, false, true),
  setsEnd: fc.boolean(),
  /** Index 0 is the stay's room, and the others are the common areas. */
  spaceIndexes: fc.subarray([0, 1, 2], { minLength: 1 }),
  isEnabled: fc.boolean(),
  driverMode: fc.constantFrom(...FAKE_DRIVER_MODES),
});
export type Choices = typeof choicesArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function selectItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error("items must not be empty");
  }
  return item;
}
