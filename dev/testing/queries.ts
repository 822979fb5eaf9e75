import type {
  Device,
  Keycode,
  LockSyncStatus,
  MessageLog,
  Operation,
  OperationFilter,
  Page,
  StayDetail,
} from "@innlatch/contracts";
import type { AxiosInstance } from "axios";
import { getResponseData } from "./api-client";
import { waitUntil } from "./wait-until";

/** A TestHotel or a TestMember. */
export interface ClientOwner {
  client: AxiosInstance;
}

export interface Entity {
  id: string;
}

export function fetchStay({ client }: ClientOwner, stay: Entity): Promise<StayDetail> {
  return getResponseData(client.get<StayDetail>(`/stays/${stay.id}`));
}

export function fetchDevice({ client }: ClientOwner, device: Entity): Promise<Device> {
  return getResponseData(client.get<Device>(`/devices/${device.id}`));
}

export function fetchKeycode({ client }: ClientOwner, keycode: Entity): Promise<Keycode> {
  return getResponseData(client.get<Keycode>(`/keycodes/${keycode.id}`));
}

/** Newest first. */
export async function fetchMessageLogs({ client }: ClientOwner, stay: Entity): Promise<MessageLog[]> {
  const page = await getResponseData(client.get<Page<MessageLog>>(`/stays/${stay.id}/messages`));
  return page.items;
}

/** The first page, newest first. `action` narrows that page. */
export async function fetchOperations(
  { client }: ClientOwner,
  { action, ...filter }: OperationFilter & { action?: Operation["action"] } = {},
): Promise<Operation[]> {
  const page = await getResponseData(client.get<Page<Operation>>("/operations", { params: { ...filter, limit: 200 } }));
  return page.items.filter((operation) => action === undefined || operation.action === action);
}

/** fetchOperations, resolving once at least one operation matches. */
export function waitForOperations(...fetchArguments: Parameters<typeof fetchOperations>): Promise<Operation[]> {
  return waitUntil(
    () => fetchOperations(...fetchArguments),
    (operations) => operations.length > 0,
  );
}

export function waitForOperationResult({ client }: ClientOwner, operation: Entity): Promise<Operation> {
  return waitUntil(
    () => getResponseData(client.get<Operation>(`/operations/${operation.id}`)),
    ({ result }) => result !== "pending",
  );
}

/** Waits until the keycode has `status` on `lock`, or on all its locks when `lock` is omitted. */
export function waitForLockSyncStatus(
  owner: ClientOwner,
  keycode: Entity,
  status: LockSyncStatus,
  lock?: Entity,
): Promise<Keycode> {
  return waitUntil(
    () => fetchKeycode(owner, keycode),
    ({ lockSyncs }) => {
      const matchingSyncs = lockSyncs.filter(({ deviceId }) => lock === undefined || deviceId === lock.id);
      return matchingSyncs.length > 0 && matchingSyncs.every((lockSync) => lockSync.status === status);
    },
  );
}

/** Waits until the stay has a message log and none of its entries is queued. */
export function waitForMessageResults(owner: ClientOwner, stay: Entity): Promise<MessageLog[]> {
  return waitUntil(
    () => fetchMessageLogs(owner, stay),
    (messages) => messages.length > 0 && messages.every((message) => message.status !== "queued"),
  );
}
