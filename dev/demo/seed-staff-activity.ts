import { MINUTE_MS, RELOCK_DELAY_MS, type UnlockReason } from "@innlatch/domain";
import { createSystemActor, type Member } from "@innlatch/server/features/auth/actor";
import { selectStays, type StayRow } from "@innlatch/server/features/stays/stay-repository";
import { addMilliseconds } from "@innlatch/server/time/date-arithmetic";
import { getDemoDevice, getDemoTime, getDeviceColumns, recordPastOperations, type DemoHotel } from "./demo-hotel";

function getOccupant({ context, property }: DemoHotel, roomName: string): Promise<StayRow> {
  return selectStays(context.database, property.id)
    .where("spaces.name", "=", roomName)
    .where("status", "=", "in_house")
    .executeTakeFirstOrThrow();
}

async function seedUnlock(
  hotel: DemoHotel,
  member: Member,
  roomName: string,
  reason: UnlockReason,
  at: Date,
): Promise<void> {
  const columns = getDeviceColumns(getDemoDevice(hotel, roomName, "lock"));
  const { id: stayId } = await getOccupant(hotel, roomName);
  await recordPastOperations(hotel, member, [{ ...columns, action: "unlock", params: { reason }, stayId, at }]);
  await recordPastOperations(hotel, createSystemActor(hotel.property.id), [
    { ...columns, action: "lock", params: { cause: "relock" }, at: addMilliseconds(at, RELOCK_DELAY_MS) },
  ]);
}

/** Room 203 gets one of each kind of record, for tracing a complaint in the history. */
async function seedRoom203Activity(hotel: DemoHotel): Promise<void> {
  const { context, admin, property } = hotel;
  const { id: stayId } = await getOccupant(hotel, "203");
  const lock = getDeviceColumns(getDemoDevice(hotel, "203", "lock"));
  const thermostat = { ...getDeviceColumns(getDemoDevice(hotel, "203", "thermostat")), stayId };
  const airConditioner = { ...getDeviceColumns(getDemoDevice(hotel, "203", "ac")), stayId };

  const deniedAt = getDemoTime(-1, "08:15");
  await context.database
    .insertInto("accessGrants")
    .values({ stayId, deviceId: airConditioner.deviceId, allowed: false, updatedBy: admin.id, updatedAt: deniedAt })
    .execute();
  const setTemperature = { ...thermostat, action: "set_temperature", params: { temperatureC: 22 } } as const;
  await recordPastOperations(hotel, admin, [
    { ...airConditioner, action: "access_deny", at: deniedAt },
    { ...setTemperature, error: "timeout", at: getDemoTime(-1, "18:40") },
    { ...setTemperature, at: getDemoTime(-1, "18:41") },
  ]);
  await recordPastOperations(hotel, createSystemActor(property.id), [
    { ...lock, action: "manual_unlock", at: getDemoTime(-1, "09:12") },
    { ...lock, action: "manual_lock", at: getDemoTime(-1, "09:13") },
    { ...lock, action: "wrong_code", error: "refused", at: getDemoTime(-1, "15:47") },
  ]);
  await seedUnlock(hotel, hotel.receptionist, "203", "housekeeping", getDemoTime(-1, "11:35"));
}

export async function seedStaffActivity(hotel: DemoHotel): Promise<void> {
  await seedRoom203Activity(hotel);
  await seedUnlock(hotel, hotel.receptionist, "206", "maintenance", getDemoTime(-2, "13:05"));
  await seedUnlock(hotel, hotel.admin, "305", "guest_locked_out", getDemoTime(-1, "23:14"));
  await recordPastOperations(hotel, createSystemActor(hotel.property.id), [
    { action: "gateway_offline", at: getDemoTime(-3, "03:02") },
    { action: "gateway_online", params: { outageDurationMs: 12 * MINUTE_MS }, at: getDemoTime(-3, "03:14") },
  ]);
}
