import { createJuneInstant, createStayFixture, EMPTY_STAY_WARNINGS } from "@/testing/stay-fixtures";
import { formatCheckOutConsequence, getCheckInQuestion, listStayEndNotices } from "./stay-transition-text";

const IN_HOUSE_STAY = createStayFixture({ status: "in_house", keycodeStatus: "sent" });
const WAITING_STAY = createStayFixture({ id: "stay-2", guestName: "Noah Berger" });
const ROOM_LOCK = {
  name: "Door",
  spaceId: "room-1",
  spaceName: "101",
  spaceKind: "room",
  mayHoldKeycode: true,
} as const;

describe("getCheckInQuestion", () => {
  it.each([
    [createJuneInstant(11, "14:59"), "Check in early?"],
    [createJuneInstant(11, "15:00"), undefined],
    [createJuneInstant(13, "11:00"), "Check in after check-out time?"],
  ])("at %s returns %j", (now, title) => {
    expect(getCheckInQuestion(createStayFixture(), EMPTY_STAY_WARNINGS, now)?.title).toBe(title);
  });

  it("returns a question for a punctual guest when an ended keycode may be on the lock", () => {
    const residualKeycodes = [{ id: "keycode-1", last2: "08", stayId: "stay-0", guestName: "Priya Nair" }];
    const warnings = { ...EMPTY_STAY_WARNINGS, residualKeycodes };

    expect(getCheckInQuestion(createStayFixture(), warnings, createJuneInstant(11, "15:00"))?.title).toBe(
      "An old code may still work",
    );
  });
});

describe("formatCheckOutConsequence", () => {
  it.each([
    [13, "This revokes Elena Rossi's keycodes and frees Room 101. It can't be undone."],
    [
      11,
      "Check-out isn't due until Sun 11:00. This revokes Elena Rossi's keycodes and frees Room 101. It can't be undone.",
    ],
  ])("on %d June returns %j", (day, message) => {
    expect(formatCheckOutConsequence(IN_HOUSE_STAY, createJuneInstant(day, "18:00"))).toBe(message);
  });
});

describe("listStayEndNotices", () => {
  it.each([
    { title: "nothing when every lock is reachable", warnings: {}, isGatewayConnected: true, expected: [] },
    {
      title: "the release of the next guest's code",
      warnings: { waitingStay: WAITING_STAY },
      isGatewayConnected: true,
      expected: ["Noah Berger's code for Room 101 is on hold. This releases it."],
    },
    {
      title: "both delays of an offline lock",
      warnings: { waitingStay: WAITING_STAY, offlineLocks: [ROOM_LOCK] },
      isGatewayConnected: true,
      expected: [
        "Room 101 door is offline, so the guest's code keeps working there until it's back.",
        "Noah Berger's code won't open Room 101 until the lock is back online.",
      ],
    },
    {
      title: "both delays of an offline gateway",
      warnings: { waitingStay: WAITING_STAY },
      isGatewayConnected: false,
      expected: [
        "The gateway is offline, so the guest's code may keep working until it's back.",
        "Noah Berger's code won't open Room 101 until the gateway is back online.",
      ],
    },
  ])("lists $title", ({ warnings, isGatewayConnected, expected }) => {
    const notices = listStayEndNotices(IN_HOUSE_STAY, { ...EMPTY_STAY_WARNINGS, ...warnings }, isGatewayConnected);

    expect(notices.map((notice) => notice.message)).toEqual(expected);
  });
});
