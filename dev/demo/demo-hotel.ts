import type { Devices, Spaces } from "@innlatch/server/database/generated-schema";
import type { Actor, Member } from "@innlatch/server/features/auth/actor";
import { recordOperations, type NewOperation } from "@innlatch/server/features/operations/record-operation";
import type { PropertyRow } from "@innlatch/server/features/properties/property-repository";
import type { ServerContext } from "@innlatch/server/server-context";
import type { Selectable } from "kysely";
import { DateTime } from "luxon";

export const DEMO_TIME_ZONE = "Europe/London";

export type DemoDevice = Selectable<Devices>;
export type DemoSpace = Selectable<Spaces> & { devices: DemoDevice[] };

export interface DemoProperty {
  context: ServerContext;
  property: PropertyRow;
  admin: Member;
  receptionist: Member;
}

export interface DemoHotel extends DemoProperty {
  spaces: DemoSpace[];
}

/** The hotel time `time` ("HH:mm") on the day that is `dayOffset` days from today. */
export function getDemoTime(dayOffset: number, time: string): Date {
  return DateTime.fromFormat(time, "HH:mm", { zone: DEMO_TIME_ZONE }).plus({ days: dayOffset }).toJSDate();
}

export function addMinutes(date: Date, minuteCount: number): Date {
  return DateTime.fromJSDate(date).plus({ minutes: minuteCount }).toJSDate();
}

export function getDemoSpace({ spaces }: DemoHotel, spaceName: string): DemoSpace {
  const space = spaces.find(({ name }) => name === spaceName);
  if (space === undefined) {
    throw new Error(`The demo hotel has no space named ${spaceName}`);
  }
  return space;
}

export function getDemoDevice(hotel: DemoHotel, spaceName: string, deviceType: DemoDevice["type"]): DemoDevice {
  const device = getDemoSpace(hotel, spaceName).devices.find(({ type }) => type === deviceType);
  if (device === undefined) {
    throw new Error(`The demo space ${spaceName} has no device of type ${deviceType}`);
  }
  return device;
}

export function getDeviceColumns(device: DemoDevice): { deviceId: string; spaceId: string } {
  return { deviceId: device.id, spaceId: device.spaceId };
}

export type TimedOperation = NewOperation & { at: Date };

/** Omits the operations whose time has not come, so the history is plausible at any time of day. */
export async function recordPastOperations(
  { context }: DemoProperty,
  actor: Actor,
  operations: TimedOperation[],
): Promise<void> {
  const pastOperations = operations.filter(({ at }) => at < new Date());
  await context.database.transaction().execute((transaction) => recordOperations(transaction, actor, pastOperations));
}
