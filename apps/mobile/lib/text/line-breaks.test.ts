import { applyLineBreakRules } from "./line-breaks";

it.each([
  ["Check-in and check-out", "Check\u2011in and check\u2011out"],
  ["Room 101 door", "Room\u00a0101 door"],
  ["until Sat 9 Jan, 11:00", "until Sat\u00a09\u00a0Jan, 11:00"],
  ["due yesterday 22:48", "due yesterday\u00a022:48"],
  ["booked 8–10 January", "booked 8–\ufeff10\u00a0January"],
  ["2 h 30 min at 21 °C", "2\u00a0h 30\u00a0min at 21\u00a0°C"],
])("prevents a line break inside the phrases of %j", (text, expectedText) => {
  expect(applyLineBreakRules(text)).toBe(expectedText);
});

it("allows a line break between the parts of a long e-mail address", () => {
  expect(applyLineBreakRules("Sent to maximiliana.stone@harbour.example")).toBe(
    "Sent to maximiliana\u200b.stone\u200b@harbour\u200b.example",
  );
});

it.each(["maya@example.com", "482 913", "3 stays in 2 hotels", "Ballroom 2"])("leaves %j unchanged", (text) => {
  expect(applyLineBreakRules(text)).toBe(text);
});
