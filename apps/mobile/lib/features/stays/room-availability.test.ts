import { createJuneInstant, createStayFixture } from "@/testing/stay-fixtures";
import { isRoomFree, listRoomAvailabilities, listSuggestedRooms } from "./room-availability";

const NOW = createJuneInstant(13, "18:00");
const CHECK_OUT_AT = "2027-06-20T11:00";

function createRooms(roomCount: number) {
  return Array.from({ length: roomCount }, (_, index) => ({
    id: `room-${index + 1}`,
    name: `${index + 1}`,
    kind: "room" as const,
    capacity: 2,
    currentStay: null,
  }));
}

function listSuggestedNames(roomCount: number, pinnedRoomIds: string[]) {
  const overlappingStays = [createStayFixture({ roomId: "room-1" }), createStayFixture({ roomId: "room-2" })];
  const rooms = listRoomAvailabilities(createRooms(roomCount), overlappingStays, { checkOutAt: CHECK_OUT_AT }, NOW);
  return listSuggestedRooms(rooms, pinnedRoomIds).map(({ room }) => room.name);
}

describe("listRoomAvailabilities", () => {
  it.each([
    ["busy from now", {}, false],
    ["free from tomorrow", { checkInAt: "2027-06-14T15:00" }, true],
    ["free for that guest", { excludedStayId: "stay-1" }, true],
  ])("marks the room of an overdue guest as %s", (_title, interval, isFree) => {
    const spaces = createRooms(1).map((room) => ({ ...room, currentStay: createStayFixture({ status: "in_house" }) }));

    const rooms = listRoomAvailabilities(spaces, [], { checkOutAt: CHECK_OUT_AT, ...interval }, NOW);

    expect(rooms.map(isRoomFree)).toEqual([isFree]);
  });
});

describe("listSuggestedRooms", () => {
  it("includes the busy rooms of a small property", () => {
    expect(listSuggestedNames(3, [])).toEqual(["1", "2", "3"]);
  });

  it("omits the busy rooms when not all rooms fit", () => {
    expect(listSuggestedNames(11, [])).toEqual(["3", "4", "5", "6", "7", "8", "9", "10", "11"]);
  });

  it("takes the pinned rooms and the first free ones of 500", () => {
    expect(listSuggestedNames(500, ["room-2", "room-480"])).toEqual([
      "2",
      "3",
      "4",
      "5",
      "6",
      "7",
      "8",
      "9",
      "10",
      "480",
    ]);
  });
});
