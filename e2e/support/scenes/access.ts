import type { CreateStayBody, Device, StayDetail } from "@innlatch/contracts";
import {
  createInHouseStay,
  createInstalledKeycode,
  createSpaceWithLock,
  createTestDevice,
  getLocalTimeInDays,
  setGrant,
  type TestHotel,
} from "@innlatch/dev/testing";

export interface AccessScene {
  stay: StayDetail;
  code: string;
  devices: Record<"thermostat" | "light" | "heater" | "entranceLock" | "gymLock", Device>;
}

/** An equipped room and three amenities. The guest's code opens the room, the entrance and the gym. */
export async function createAccessScene(
  hotel: TestHotel,
  overrides: Partial<CreateStayBody> = {},
): Promise<AccessScene> {
  const spaceId = hotel.room.id;
  const [entrance, gym, sauna, thermostat, light, airConditioning] = await Promise.all([
    createSpaceWithLock(hotel, { name: "Main entrance", kind: "common", floor: 0, isDefaultKeycodeSpace: true }),
    createSpaceWithLock(hotel, { name: "Gym", kind: "common" }),
    createSpaceWithLock(hotel, { name: "Sauna", kind: "common" }),
    createTestDevice(hotel, { spaceId, type: "thermostat" }),
    createTestDevice(hotel, { spaceId, type: "light", name: "Ceiling light" }),
    createTestDevice(hotel, { spaceId, type: "ac" }),
    createTestDevice(hotel, { spaceId, type: "socket", name: "Bedside socket" }),
  ]);
  const heater = await createTestDevice(hotel, { spaceId: sauna.space.id, type: "socket", name: "Heater" });

  const stay = await createInHouseStay(hotel, { checkOutAt: getLocalTimeInDays(hotel, 2, "11:00"), ...overrides });
  const { code } = await createInstalledKeycode(hotel, stay, { spaceIds: [spaceId, entrance.space.id, gym.space.id] });
  await setGrant(hotel, stay, airConditioning, false);
  return { stay, code, devices: { thermostat, light, heater, entranceLock: entrance.lock, gymLock: gym.lock } };
}
