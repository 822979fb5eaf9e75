import { createJuneInstant, createStayFixture } from "@/testing/stay-fixtures";
import { formatStaySubtitle, getStayGroupTitle, getStayPill, matchesStaySearch } from "./stay-list-text";

const NOW = createJuneInstant(11, "09:41");

describe("getStayPill", () => {
  it.each([
    ["No keycode", {}, NOW],
    ["Keycode sent", { keycodeStatus: "sent" }, NOW],
    ["Early request", { keycodeStatus: "sent", pendingEarlyRequestTime: createJuneInstant(11, "11:00") }, NOW],
    ["No keycode", {}, createJuneInstant(12, "04:59")],
    ["No-show", {}, createJuneInstant(12, "05:00")],
    ["No-show", { checkOutAt: createJuneInstant(11, "20:00") }, createJuneInstant(11, "20:00")],
    ["Overdue", { status: "in_house" }, createJuneInstant(13, "11:00")],
    ["Checked out", { status: "checked_out" }, NOW],
    ["Removing code", { status: "checked_out", keycodeStatus: "removing" }, NOW],
  ] as const)("returns %s for %j at %s", (label, overrides, now) => {
    expect(getStayPill(createStayFixture(overrides), now).label).toBe(label);
  });
});

describe("formatStaySubtitle", () => {
  it.each([
    ["2 nights · from 15:00", {}],
    ["2 nights · asks for 11:00", { pendingEarlyRequestTime: createJuneInstant(11, "11:00") }],
    ["1 night · from 01:30", { checkInAt: createJuneInstant(13, "01:30") }],
    ["Day use · from 08:00", { checkInAt: createJuneInstant(13, "08:00") }],
    ["2 nights · until 11:00", { status: "in_house" }],
  ] as const)("returns %j", (subtitle, overrides) => {
    expect(formatStaySubtitle(createStayFixture(overrides), NOW)).toBe(subtitle);
  });
});

describe("getStayGroupTitle", () => {
  it.each([
    ["Today", {}],
    ["Leaving Sun 13 June", { status: "in_house" }],
    ["Past check-out", { status: "in_house", checkOutAt: createJuneInstant(11, "09:00") }],
    ["Yesterday", { status: "cancelled", endedAt: createJuneInstant(10, "18:00") }],
  ] as const)("returns %j", (title, overrides) => {
    expect(getStayGroupTitle(createStayFixture(overrides), NOW)).toBe(title);
  });
});

describe("matchesStaySearch", () => {
  it.each([
    ["rossi élena", true],
    ["room 101", true],
    ["07700 900142", true],
    ["102", false],
  ])("for %j returns %s", (search, isMatch) => {
    expect(matchesStaySearch(createStayFixture(), search)).toBe(isMatch);
  });
});
