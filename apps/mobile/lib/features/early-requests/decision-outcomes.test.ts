import { createEarlyRequest, createInstant, ROOM_LOCK } from "@/testing/early-request-fixtures";
import { getKeycodeOutcome, getMessageOutcome, isKeycodeMissing } from "./decision-outcomes";

describe("getKeycodeOutcome", () => {
  it.each([
    [["confirmed"], null, "opens the door now"],
    [["scheduled"], null, "opens the door from 14:00"],
    [["scheduled"], "lock", "works from 14:00 if the door is back online"],
    [["confirmed", "pending"], null, "is on its way to the door"],
    [["pending"], "lock", "reaches the door when it's back online"],
    [["pending"], "gateway", "gets its new time when the gateway is back online"],
    [["suspended"], null, "waits until the room's current guest checks out"],
    [["confirmed", "failed"], null, "didn't reach the door. Open the stay to fix it"],
  ] as const)("describes syncStatuses %j with offline part %s", (syncStatuses, offlinePart, expected) => {
    const request = createEarlyRequest({
      roomKeycode: { last2: "07", validFrom: createInstant("14:00"), syncStatuses: [...syncStatuses] },
      roomLocks: [{ ...ROOM_LOCK, online: offlinePart === null }],
    });

    const outcome = getKeycodeOutcome(request, {
      now: createInstant("09:00"),
      isGatewayConnected: offlinePart !== "gateway",
    });

    expect(outcome.text).toBe(`Code ••••07 ${expected}`);
  });
});

describe("isKeycodeMissing", () => {
  it.each([
    ["14:00", false],
    ["18:00", true],
  ])("for a 14:00 check-in and a keycode from %s returns %s", (validFrom, expected) => {
    const roomKeycode = { last2: "07", validFrom: createInstant(validFrom), syncStatuses: [] };

    expect(isKeycodeMissing(createEarlyRequest({ roomKeycode }))).toBe(expected);
  });
});

describe("getMessageOutcome", () => {
  it.each([
    ["sent", "sent", "Guest told by SMS and e-mail"],
    ["sent", "queued", "Telling the guest by e-mail"],
    ["sent", "failed", "Guest told by SMS · the e-mail failed"],
    ["failed", "failed", "The SMS and e-mail failed, so the guest wasn't told"],
  ] as const)("describes a %s SMS and a %s e-mail", (smsStatus, emailStatus, expected) => {
    const request = createEarlyRequest({
      decisionMessages: [
        { channel: "sms", status: smsStatus },
        { channel: "email", status: emailStatus },
      ],
    });

    expect(getMessageOutcome(request).text).toBe(expected);
  });
});
