import { createGuestActor } from "@innlatch/server/features/auth/actor";
import type { StayRow } from "@innlatch/server/features/stays/stay-repository";
import {
  addMinutes,
  getDemoDevice,
  getDemoTime,
  getDeviceColumns,
  recordPastOperations,
  type DemoHotel,
  type TimedOperation,
} from "./demo-hotel";
import { MAIN_ENTRANCE_NAME } from "./demo-spaces";
import type { StayDefinition } from "./demo-stays";

interface GuestActivity {
  stay: StayRow;
  definition: StayDefinition;
  keycodeId: string;
  /** Shifts every time, so that guests do not act simultaneously. */
  offsetMinutes: number;
}

/** Records the guest's arrival, and each day's keypad entries and guest page commands. */
export async function seedGuestActivity(hotel: DemoHotel, activity: GuestActivity): Promise<void> {
  const { stay, definition, keycodeId, offsetMinutes } = activity;
  const { roomName, arrivalDay, departureDay, keycodeAreas = [] } = definition;
  const getTime = (day: number, time: string): Date => addMinutes(getDemoTime(day, time), offsetMinutes);
  const createEntry = (spaceName: string, at: Date): TimedOperation => ({
    ...getDeviceColumns(getDemoDevice(hotel, spaceName, "lock")),
    action: "keypad_entry",
    keycodeId,
    at,
  });

  const operations: TimedOperation[] = [
    createEntry(MAIN_ENTRANCE_NAME, getTime(arrivalDay, "14:20")),
    createEntry(roomName, getTime(arrivalDay, "14:26")),
    { action: "check_in", params: { cause: "keypad_entry" }, spaceId: stay.roomId, at: getTime(arrivalDay, "14:26") },
    {
      ...getDeviceColumns(getDemoDevice(hotel, roomName, "thermostat")),
      action: "set_temperature",
      params: { temperatureC: 21 },
      at: getTime(arrivalDay, "14:45"),
    },
  ];
  for (let day = arrivalDay; day < departureDay; day += 1) {
    operations.push(
      createEntry(MAIN_ENTRANCE_NAME, getTime(day, "20:05")),
      createEntry(roomName, getTime(day, "20:08")),
      { ...getDeviceColumns(getDemoDevice(hotel, roomName, "light")), action: "turn_off", at: getTime(day, "21:30") },
      ...keycodeAreas.slice(0, 1).map((areaName) => createEntry(areaName, getTime(day + 1, "06:00"))),
      createEntry(roomName, getTime(day + 1, "06:50")),
    );
  }

  const operationsDuringStay = operations
    .filter(({ at }) => at < stay.checkOutAt)
    .map((operation) => ({ ...operation, stayId: stay.id }));
  await recordPastOperations(hotel, createGuestActor(stay), operationsDuringStay);
}
