import { createStayFixture } from "@/testing/stay-fixtures";
import { getChangeConfirmation } from "./change-confirmation";

const IN_HOUSE_STAY = createStayFixture({ status: "in_house", keycodeStatus: "sent" });
const MOVE = { stay: createStayFixture(), newRoomName: "207", keycodeEffects: [], grants: [] };

describe("getChangeConfirmation", () => {
  it.each([
    ["a move of a booked stay without a keycode", {}],
    ["an in_house stay that keeps its room", { stay: IN_HOUSE_STAY, newRoomName: undefined }],
    ["a move with a denied amenity", { grants: [{ spaceKind: "common", grantAllowed: false }] }],
  ] as const)("returns null for %s", (_title, overrides) => {
    expect(getChangeConfirmation({ ...MOVE, ...overrides })).toBeNull();
  });

  it.each([
    ["code stops opening Room 101", { stay: IN_HOUSE_STAY }],
    ["No message is sent", { stay: createStayFixture({ keycodeStatus: "sent" }) }],
    ["will be on in the new room", { grants: [{ spaceKind: "room", grantAllowed: false }] }],
  ] as const)("warns %j before a move", (expected, overrides) => {
    expect(getChangeConfirmation({ ...MOVE, ...overrides })?.message).toContain(expected);
  });

  it("keeps the warnings of a move that also revokes a keycode", () => {
    const keycodeEffects = [
      { keycodeId: "keycode-1", isRevocation: true, tone: "warning", message: "Revoked." },
    ] as const;

    expect(getChangeConfirmation({ ...MOVE, stay: IN_HOUSE_STAY, keycodeEffects })).toMatchObject({
      title: "Save and revoke?",
      message: expect.stringMatching(/^Revoked\..*No message is sent/),
    });
  });
});
