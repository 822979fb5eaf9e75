import { randomUUID } from "node:crypto";
import type {
  CreateDeviceBody,
  CreateSpaceBody,
  CreateStayBody,
  Device,
  IssuedKeycode,
  IssueKeycodeBody,
  Space,
  StayDetail,
} from "@innlatch/contracts";
import { HOUR_MS } from "@innlatch/server/time/date-arithmetic";
import { getResponseData } from "./api-client";
import { fetchDevice, waitForLockSyncStatus, type ClientOwner } from "./queries";
import { waitUntil } from "./wait-until";

type TestKeycode = Required<IssuedKeycode>;

/** An ISO instant. Negative and fractional values are allowed. */
export function getInstantInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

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

export async function createInHouseStay(
  hotel: ClientOwner & { room: Space },
  overrides: Partial<CreateStayBody> = {},
): Promise<StayDetail> {
  const stay = await createTestStay(hotel, overrides);
  return getResponseData(hotel.client.post<StayDetail>(`/stays/${stay.id}/check-in`));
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
