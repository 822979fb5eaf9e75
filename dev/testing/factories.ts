import { randomUUID } from "node:crypto";
import type {
  CreateDeviceBody,
  CreateSpaceBody,
  CreateStayBody,
  Device,
  IssuedKeycode,
  IssueKeycodeBody,
  Property,
  Space,
  StayDetail,
} from "@innlatch/contracts";
import { getResponseData } from "./api-client";
import { fetchDevice, waitForLockSyncStatus, type ClientOwner, type Entity } from "./queries";
import { getInstantInHours, getLocalTimeInDays } from "./test-times";
import { waitUntil } from "./wait-until";

type TestKeycode = Required<IssuedKeycode>;
type RoomOwner = ClientOwner & { property: Property; room: Space };

/** The default kind is room. */
export function createTestSpace(
  { client }: ClientOwner,
  body: Partial<CreateSpaceBody> & { name: string },
): Promise<Space> {
  return getResponseData(client.post<Space>("/spaces", { kind: "room", capacity: 2, floor: 1, ...body }));
}

/** Resolves once the fake gateway has reported the device online. */
export async function createTestDevice(
  { client }: ClientOwner,
  body: Partial<CreateDeviceBody> & Pick<CreateDeviceBody, "spaceId" | "type">,
): Promise<Device> {
  const gatewayDeviceId = `${body.type}-${randomUUID().slice(0, 8)}`;
  const { id } = await getResponseData(client.post<Device>("/devices", { gatewayDeviceId, ...body }));
  return waitUntil(
    () => fetchDevice({ client }, { id }),
    (device) => device.online,
  );
}

/** A new space and its lock. The default kind is room. */
export async function createSpaceWithLock(
  owner: ClientOwner,
  body: Partial<CreateSpaceBody> & { name: string },
): Promise<{ space: Space; lock: Device }> {
  const space = await createTestSpace(owner, body);
  return { space, lock: await createTestDevice(owner, { spaceId: space.id, type: "lock" }) };
}

/** A booked stay in the hotel's room. By default it started an hour ago, so its keycodes are valid now. */
export function createTestStay(
  { client, room }: ClientOwner & { room: Space },
  overrides: Partial<CreateStayBody> = {},
): Promise<StayDetail> {
  return getResponseData(
    client.post<StayDetail>("/stays", {
      roomId: room.id,
      guestName: "Elena Rossi",
      guestPhone: "+447700900142",
      checkInAt: getInstantInHours(-1),
      checkOutAt: getInstantInHours(48),
      ...overrides,
    }),
  );
}

function checkInTestStay({ client }: ClientOwner, stay: Entity): Promise<StayDetail> {
  return getResponseData(client.post<StayDetail>(`/stays/${stay.id}/check-in`));
}

export async function createInHouseStay(
  hotel: ClientOwner & { room: Space },
  overrides: Partial<CreateStayBody> = {},
): Promise<StayDetail> {
  return checkInTestStay(hotel, await createTestStay(hotel, overrides));
}

/** An in_house stay that should have left two hours ago, so a stay with the default dates can follow it. */
export function createOverdueStay(
  hotel: ClientOwner & { room: Space },
  overrides: Partial<CreateStayBody> = {},
): Promise<StayDetail> {
  return createInHouseStay(hotel, {
    guestName: "Priya Nair",
    guestPhone: "+447700900377",
    checkInAt: getInstantInHours(-48),
    checkOutAt: getInstantInHours(-2),
    ...overrides,
  });
}

/** A booked two-night stay that starts at the standard check-in time, `dayCount` days from today. */
export function createArrivingStay(
  hotel: RoomOwner,
  dayCount: number,
  overrides: Partial<CreateStayBody> = {},
): Promise<StayDetail> {
  return createTestStay(hotel, {
    guestName: "Ines Carvalho",
    checkInAt: getLocalTimeInDays(hotel, dayCount, hotel.property.standardCheckIn),
    checkOutAt: getLocalTimeInDays(hotel, dayCount + 2, hotel.property.checkOut),
    ...overrides,
  });
}

/** A booked stay that began yesterday and ends at the standard check-out time, `dayCount` days from today. */
export function createPrecedingStay(
  hotel: RoomOwner,
  dayCount: number,
  overrides: Partial<CreateStayBody> = {},
): Promise<StayDetail> {
  return createTestStay(hotel, {
    guestName: "Priya Nair",
    guestPhone: "+447700900377",
    checkInAt: getLocalTimeInDays(hotel, -1, hotel.property.standardCheckIn),
    checkOutAt: getLocalTimeInDays(hotel, dayCount, hotel.property.checkOut),
    ...overrides,
  });
}

/** createPrecedingStay, checked in. */
export async function createOccupyingStay(
  hotel: RoomOwner,
  dayCount: number,
  overrides: Partial<CreateStayBody> = {},
): Promise<StayDetail> {
  return checkInTestStay(hotel, await createPrecedingStay(hotel, dayCount, overrides));
}

/** By default the keycode lists the stay's room and is not sent. */
export function createTestKeycode(
  { client }: ClientOwner,
  stay: { id: string; roomId: string },
  overrides: Partial<IssueKeycodeBody> = {},
): Promise<TestKeycode> {
  return getResponseData(
    client.post<TestKeycode>("/keycodes", { stayId: stay.id, spaceIds: [stay.roomId], channels: [], ...overrides }),
  );
}

/** createTestKeycode, resolving once every lock has confirmed the code. */
export async function createInstalledKeycode(
  owner: ClientOwner,
  stay: { id: string; roomId: string },
  overrides: Partial<IssueKeycodeBody> = {},
): Promise<TestKeycode> {
  const keycode = await createTestKeycode(owner, stay, overrides);
  return { ...(await waitForLockSyncStatus(owner, keycode, "confirmed")), code: keycode.code };
}
