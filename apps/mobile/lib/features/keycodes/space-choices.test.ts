import type { KeycodeSpace } from "@innlatch/contracts";
import type { StayStatus } from "@innlatch/domain";
import { getDefaultSpaceIds, getSpaceChoice, listSpaceNotices, type SpaceOptions } from "./space-choices";

const LOCK_NAMES = ["Door", "Locker"];

function createGym(...grants: (boolean | null)[]): KeycodeSpace {
  const locks = grants.map((grantAllowed, index) => ({ name: LOCK_NAMES[index] ?? "", online: true, grantAllowed }));
  return { id: "gym", name: "Gym", kind: "common", isDefaultKeycodeSpace: false, locks };
}

function createOptions(status: StayStatus, space: KeycodeSpace): SpaceOptions {
  return { stay: { status, roomId: "room", roomName: "101" }, spaces: [space], occupant: null };
}

describe("getSpaceChoice", () => {
  it.each<[StayStatus, (boolean | null)[], string[], boolean, boolean]>([
    ["in_house", [null], ["gym"], true, false],
    ["in_house", [], ["gym"], true, false],
    ["in_house", [false], ["gym"], false, true],
    ["in_house", [true], [], true, true],
    ["in_house", [false, null], ["gym"], true, false],
    ["booked", [false], ["gym"], true, false],
    ["booked", [true], [], false, false],
  ])("for a %s stay with grants %j and spaceIds %j", (status, grants, spaceIds, isSelected, isDecidedByGrants) => {
    const choice = getSpaceChoice({ status, roomId: "room" }, createGym(...grants), spaceIds);

    expect(choice).toEqual({ isSelected, isDecidedByGrants });
  });
});

describe("getDefaultSpaceIds", () => {
  it("lists the room when a grant denies its door", () => {
    const room = { ...createGym(false), id: "room", kind: "room" } as const;

    expect(getDefaultSpaceIds(createOptions("in_house", room))).toEqual(["room"]);
  });
});

describe("listSpaceNotices", () => {
  it.each<[StayStatus, (boolean | null)[], string[], string]>([
    ["in_house", [null, false], ["gym"], "Won't open Gym locker:"],
    ["in_house", [null, true], [], "Always opens Gym locker:"],
    ["booked", [false], ["gym"], "Won't open Gym door after check-in:"],
    ["booked", [true], [], "Always opens Gym door after check-in:"],
    ["booked", [], ["gym"], "Gym has no lock"],
  ])("explains a %s stay with grants %j and spaceIds %j", (status, grants, spaceIds, expected) => {
    const notices = listSpaceNotices(createOptions(status, createGym(...grants)), spaceIds, {
      isGatewayConnected: true,
    });

    expect(notices).toMatchObject([{ message: expect.stringContaining(expected) }]);
  });

  it("names the occupant of a listed room", () => {
    const options = { ...createOptions("booked", createGym(null)), occupant: { guestName: "Priya Nair" } };

    expect(listSpaceNotices(options, ["room"], { isGatewayConnected: true })).toMatchObject([
      { message: "Priya Nair is still in Room 101. This code won't open it until they check out." },
    ]);
  });
});
