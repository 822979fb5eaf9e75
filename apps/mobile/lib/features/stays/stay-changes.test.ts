import { createJuneInstant, createStayFixture } from "@/testing/stay-fixtures";
import { getKeycodeEffect, getStayChanges, isSentToReplacedRecipient, toStayFormValues } from "./stay-changes";

const STAY = createStayFixture({ checkInAt: "2027-06-11T09:41:27.315+02:00", guestEmail: "elena@mail.example" });
const KEYCODE = {
  id: "keycode-1",
  last2: "47",
  spaceIds: [STAY.roomId],
  validFrom: STAY.checkInAt,
  validTo: STAY.checkOutAt,
};

describe("getStayChanges", () => {
  it("returns nothing for an unchanged form, although it shows check-in without seconds", () => {
    expect(getStayChanges(STAY, toStayFormValues(STAY))).toEqual({});
  });

  it("returns only the edited field", () => {
    const values = { ...toStayFormValues(STAY), checkOutAt: "2027-06-14T11:00" };

    expect(getStayChanges(STAY, values)).toEqual({ checkOutAt: "2027-06-14T11:00" });
  });

  it("returns an empty address for a removed one", () => {
    expect(getStayChanges(STAY, { ...toStayFormValues(STAY), guestEmail: null })).toEqual({ guestEmail: "" });
  });
});

describe("isSentToReplacedRecipient", () => {
  it.each([
    ["sms", true],
    ["email", false],
  ] as const)("for a keycode sent by %s returns %s after a phone correction", (channel, isReplaced) => {
    const correctedStay = { ...STAY, guestPhone: "+447700900999" };

    expect(isSentToReplacedRecipient({ channels: [channel] }, STAY, correctedStay)).toBe(isReplaced);
  });
});

describe("getKeycodeEffect", () => {
  it.each([
    ["keeps its digits and will work until Mon 14 June, 11:00", {}, { checkOutAt: "2027-06-14T11:00" }],
    ["keeps its digits and will open the new room until Sun 13 June, 11:00", {}, { roomId: "room-2" }],
    ["keeps its digits and will work until Sun 13 June, 11:00", { spaceIds: ["gym"] }, { roomId: "room-2" }],
    [
      "has its own times and will work only from Fri 11 June, 09:41 until Sat 12 June, 18:00",
      { validTo: createJuneInstant(12, "18:00") },
      { checkOutAt: "2027-06-14T11:00" },
    ],
    [
      "has no time left in the new dates and will be revoked",
      { validFrom: createJuneInstant(12, "18:00") },
      { checkOutAt: "2027-06-12T11:00" },
    ],
  ])("says that a keycode %s", (outcome, keycodeOverrides, changes) => {
    const pendingChange = { stay: STAY, changes, earlyWindowMinutes: 60, now: createJuneInstant(11, "12:00") };

    const effect = getKeycodeEffect({ ...KEYCODE, ...keycodeOverrides }, pendingChange);

    expect(effect.message).toBe(`Keycode ••••47 ${outcome}.`);
  });
});
