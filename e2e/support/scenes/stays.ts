import type { Page, Space, StayDetail } from "@innlatch/contracts";
import {
  createInstalledKeycode,
  createSpaceWithLock,
  createTestDevice,
  createTestStay,
  getLocalTimeInDays,
  getResponseData,
  type TestHotel,
} from "@innlatch/dev/testing";

export const LONG_GUEST_NAME = "Maximiliana Featherstonehaugh-Villanueva";

interface SceneStay {
  guestName: string;
  roomName: string;
  /** Days from today to the arrival and to the departure. */
  days: [number, number];
  transitions?: ("check-in" | "check-out" | "cancel")[];
}

export async function createSceneStay(
  hotel: TestHotel,
  { guestName, roomName, days, transitions = [] }: SceneStay,
): Promise<StayDetail> {
  const spaces = await getResponseData(hotel.client.get<Page<Space>>("/spaces"));
  const stay = await createTestStay(hotel, {
    guestName,
    guestEmail: `${guestName.toLowerCase().replace(/\W.*/, "")}@mail.example`,
    roomId: spaces.items.find((space) => space.name === roomName)?.id,
    checkInAt: getLocalTimeInDays(hotel, days[0], hotel.property.standardCheckIn),
    checkOutAt: getLocalTimeInDays(hotel, days[1], hotel.property.checkOut),
  });
  for (const transition of transitions) {
    await getResponseData(hotel.client.post(`/stays/${stay.id}/${transition}`));
  }
  return stay;
}

/** An in_house stay in Room 101 with devices, and a sent keycode that also opens the main entrance. */
export async function createInHouseSceneStay(hotel: TestHotel): Promise<StayDetail> {
  const entrance = await createSpaceWithLock(hotel, { name: "Main entrance", kind: "common" });
  await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" });
  const stay = await createSceneStay(hotel, {
    guestName: "Elena Rossi",
    roomName: "101",
    days: [-1, 2],
    transitions: ["check-in"],
  });
  await createInstalledKeycode(hotel, stay, { spaceIds: [stay.roomId, entrance.space.id], channels: ["sms"] });
  return stay;
}
