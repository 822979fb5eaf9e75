import { insertNoBreakSpaces } from "./no-break-spaces";

it.each([
  ["Room 101 door", "Room\u00a0101 door"],
  ["until Sat 9 Jan, 11:00", "until Sat\u00a09\u00a0Jan, 11:00"],
  ["due yesterday 22:48", "due yesterday\u00a022:48"],
  ["booked 8–10 January", "booked 8–10\u00a0January"],
  ["2 h 30 min at 21 °C", "2\u00a0h 30\u00a0min at 21\u00a0°C"],
])("inserts no-break spaces in %j", (text, expectedText) => {
  expect(insertNoBreakSpaces(text)).toBe(expectedText);
});

it.each(["482 913", "3 stays in 2 hotels", "Ballroom 2"])("leaves %j unchanged", (text) => {
  expect(insertNoBreakSpaces(text)).toBe(text);
});
