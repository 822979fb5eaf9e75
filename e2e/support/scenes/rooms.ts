import { createSpaceWithLock, type TestHotel } from "@innlatch/dev/testing";

/** Adds a room with a lock, and returns `hotel` with them as its `room` and `lock`. The first digit is the floor. */
export async function addRoom(hotel: TestHotel, name: string): Promise<TestHotel> {
  const { space, lock } = await createSpaceWithLock(hotel, { name, floor: Number(name[0]) });
  return { ...hotel, room: space, lock };
}

/** Fills each floor with numbered rooms, around the existing Room 101. */
export async function createSceneRooms(hotel: TestHotel, { floorCount = 3, roomsPerFloor = 8 } = {}): Promise<void> {
  const rooms = Array.from({ length: floorCount * roomsPerFloor }, (_, index) => {
    const floor = Math.floor(index / roomsPerFloor) + 1;
    const name = String(floor * 100 + (index % roomsPerFloor) + 1);
    return { propertyId: hotel.property.id, kind: "room", capacity: 2, floor, name } as const;
  });
  await hotel.backend.context.database.insertInto("spaces").values(rooms.slice(1)).execute();
}
