import { propertyFormSchema } from "./property-form";

const baselineSchema = propertyFormSchema.shape.dailyBaselineKwh;

it.each([
  ["", null],
  [" 120 ", 120],
  ["84.5", 84.5],
  ["84,5", 84.5],
  ["1,200", 1200],
  ["1 200 kWh", 1200],
])("parses the baseline %j as %p", (text, expected) => {
  expect(baselineSchema.parse(text)).toBe(expected);
});

it.each(["0", "-5", "1.200", "1e3", "kWh", "many"])("rejects the baseline %j", (text) => {
  expect(baselineSchema.safeParse(text).error?.issues[0].message).toMatch(/^Enter /);
});
