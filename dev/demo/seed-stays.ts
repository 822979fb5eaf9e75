import { runPropertyTransaction } from "@innlatch/server/database/property-transaction";
import { createGuestActor } from "@innlatch/server/features/auth/actor";
import { decideEarlyRequest } from "@innlatch/server/features/early-requests/early-request-decisions";
import { submitEarlyRequest } from "@innlatch/server/features/early-requests/early-request-submission";
import { generateGuestLinkColumns } from "@innlatch/server/features/guest-link/guest-link";
import { issueKeycode } from "@innlatch/server/features/keycodes/keycode-issuance";
import { getStayRow, type StayRow } from "@innlatch/server/features/stays/stay-repository";
import { getEarliestDate } from "@innlatch/server/time/date-arithmetic";
import {
  addMinutes,
  getDemoDevice,
  getDemoSpace,
  getDemoTime,
  recordPastOperations,
  type DemoHotel,
  type TimedOperation,
} from "./demo-hotel";
import { MAIN_ENTRANCE_NAME } from "./demo-spaces";
import { listStayDefinitions, type StayDefinition } from "./demo-stays";
import { seedGuestActivity } from "./seed-guest-activity";
import { seedPastKeycode } from "./seed-past-keycode";

function getEndTime({ status, departureDay }: StayDefinition, index: number): Date | null {
  if (status === "cancelled") {
    return getDemoTime(-1, "16:12");
  }
  const departureTime = getEarliestDate(getDemoTime(departureDay, "10:20"), addMinutes(new Date(), -20));
  return status === "checked_out" ? addMinutes(departureTime, -9 * index) : null;
}

async function insertDemoStay(hotel: DemoHotel, definition: StayDefinition, index: number): Promise<StayRow> {
  const { database, settings } = hotel.context;
  const { guestName, status } = definition;
  const endedAt = getEndTime(definition, index);
  const mailboxName = guestName
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z ]/g, "")
    .replaceAll(" ", ".");
  const { id } = await database
    .insertInto("stays")
    .values({
      ...generateGuestLinkColumns(settings),
      propertyId: hotel.property.id,
      roomId: getDemoSpace(hotel, definition.roomName).id,
      guestName,
      // Ofcom reserves 07700 900000 to 900999 for fiction.
      guestPhone: `+447700900${400 + index * 13}`,
      guestEmail: index % 4 === 1 ? null : `${mailboxName}@mail.example`,
      checkInAt: getDemoTime(definition.arrivalDay, hotel.property.standardCheckIn),
      checkOutAt:
        status === "checked_out" && endedAt ? endedAt : getDemoTime(definition.departureDay, hotel.property.checkOut),
      status,
      endedAt,
      createdAt: addMinutes(getDemoTime(-9 - (index % 5), "09:30"), index * 17),
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  return getStayRow(database, hotel.property.id, id);
}

function listStayOperations(stay: StayRow): TimedOperation[] {
  const columns = { stayId: stay.id, spaceId: stay.roomId };
  const params = { startsAt: stay.checkInAt.toISOString(), endsAt: stay.checkOutAt.toISOString() };
  const operations: TimedOperation[] = [{ ...columns, action: "stay_create", params, at: stay.createdAt }];
  if (stay.endedAt !== null) {
    operations.push({
      ...columns,
      action: stay.status === "cancelled" ? "stay_cancel" : "check_out",
      at: stay.endedAt,
    });
  }
  return operations;
}

async function seedEarlyRequest(
  hotel: DemoHotel,
  stay: StayRow,
  { earlyRequest, arrivalDay }: StayDefinition,
): Promise<void> {
  if (earlyRequest === undefined) {
    return;
  }
  const { database } = hotel.context;
  const requestId = await runPropertyTransaction(database, hotel.property.id, (transaction) =>
    submitEarlyRequest(
      transaction,
      createGuestActor(stay),
      hotel.property,
      stay,
      getDemoTime(arrivalDay, earlyRequest.time),
    ),
  );
  if (earlyRequest.decision === "approved") {
    await decideEarlyRequest(database, hotel.receptionist, requestId, { status: "approved" });
  } else if (earlyRequest.decision === "declined") {
    await decideEarlyRequest(database, hotel.admin, requestId, {
      status: "declined",
      reason: "The room is still occupied",
    });
  }
}

async function seedStay(hotel: DemoHotel, definition: StayDefinition, index: number): Promise<void> {
  const member = index % 3 === 0 ? hotel.admin : hotel.receptionist;
  const stay = await insertDemoStay(hotel, definition, index);
  await recordPastOperations(hotel, member, listStayOperations(stay));

  if (definition.keycodeAreas !== undefined) {
    const spaceNames = [definition.roomName, MAIN_ENTRANCE_NAME, ...definition.keycodeAreas];
    const locks = spaceNames.map((spaceName) => getDemoDevice(hotel, spaceName, "lock"));
    if (stay.status === "booked") {
      const spaceIds = locks.map((lock) => lock.spaceId);
      await issueKeycode(hotel.context, member, {
        stayId: stay.id,
        spaceIds,
        channels: ["sms"],
        idempotencyKeyHash: null,
      });
    } else {
      const keycodeId = await seedPastKeycode(hotel, { stay, locks, issuer: member, slotIndex: index + 1 });
      await seedGuestActivity(hotel, { stay, definition, keycodeId, offsetMinutes: (index * 37) % 140 });
    }
  }
  await seedEarlyRequest(hotel, stay, definition);
}

/** Past events are inserted with their own times. Upcoming stays get their keycodes and requests from the services. */
export async function seedStays(hotel: DemoHotel): Promise<void> {
  for (const [index, definition] of listStayDefinitions().entries()) {
    await seedStay(hotel, definition, index);
  }
}
