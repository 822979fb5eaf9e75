import { publishIds } from "@innlatch/server/events/property-events";
import { createSystemActor, type Member } from "@innlatch/server/features/auth/actor";
import { findGatewayByProperty } from "@innlatch/server/features/gateways/gateway-repository";
import { encryptCode, generateCode, hashCode } from "@innlatch/server/features/keycodes/keycode-digits";
import type { StayRow } from "@innlatch/server/features/stays/stay-repository";
import { listEventTemplateRows } from "@innlatch/server/features/templates/template-repository";
import {
  addMinutes,
  getDeviceColumns,
  recordPastOperations,
  type DemoDevice,
  type DemoHotel,
  type TimedOperation,
} from "./demo-hotel";

interface PastKeycode {
  stay: StayRow;
  locks: DemoDevice[];
  issuer: Member;
  /** The gateway adopts this slot on each lock, so the installation is not recorded again at the time of seeding. */
  slotIndex: number;
}

function getIssueTime(stay: StayRow): Date {
  return addMinutes(stay.checkInAt, -200);
}

async function insertKeycodeRows({ context, property }: DemoHotel, keycode: PastKeycode): Promise<string> {
  const { database, settings } = context;
  const { stay, locks, issuer, slotIndex } = keycode;
  const isInUse = stay.endedAt === null;
  const gateway = await findGatewayByProperty(database, property.id);
  const code = generateCode();
  const validityWindow = { validFrom: stay.checkInAt, validTo: stay.checkOutAt };

  const { id } = await database
    .insertInto("keycodes")
    .values({
      ...validityWindow,
      propertyId: property.id,
      stayId: stay.id,
      spaceIds: locks.map((lock) => lock.spaceId),
      channels: ["sms"],
      codeHash: hashCode(code, property.id, settings.secrets.keycode),
      last2: code.slice(-2),
      encryptedCode: isInUse && gateway !== undefined ? await encryptCode(code, gateway.publicKey) : null,
      status: isInUse ? "active" : "revoked",
      revocationRequestedAt: stay.endedAt,
      isInUse,
      issuedBy: issuer.id,
      issuedAt: getIssueTime(stay),
    })
    .returning("id")
    .executeTakeFirstOrThrow();

  const syncState = isInUse
    ? ({ target: "present", status: "confirmed", slotIndex, isInstalled: true } as const)
    : ({ target: "absent", status: "removed" } as const);
  const lockSyncs = locks.map((lock) => ({
    ...validityWindow,
    ...syncState,
    keycodeId: id,
    deviceId: lock.id,
    gatewayDeviceId: lock.gatewayDeviceId,
    version: 1,
    statusChangedAt: stay.endedAt ?? stay.checkInAt,
  }));
  await database.insertInto("lockSyncs").values(lockSyncs).execute();
  await publishIds(database, property.id, "keycode_targets_changed", [id]);
  return id;
}

async function insertSentMessage(
  { context: { database } }: DemoHotel,
  stay: StayRow,
  keycodeId: string,
): Promise<void> {
  const templates = await listEventTemplateRows(database, stay.propertyId, "keycode_issued");
  const at = getIssueTime(stay);
  const messages = templates
    .filter(({ channel }) => channel === "sms")
    .map(({ id, channel }) => ({
      propertyId: stay.propertyId,
      stayId: stay.id,
      templateId: id,
      keycodeId,
      channel,
      recipient: stay.guestPhone,
      status: "sent" as const,
      at,
      expiresAt: at,
    }));
  await database.insertInto("messageLogs").values(messages).execute();
}

/** Inserts a keycode that was issued before the stay began, with its message and history. Returns its id. */
export async function seedPastKeycode(hotel: DemoHotel, keycode: PastKeycode): Promise<string> {
  const { stay, locks, issuer } = keycode;
  const keycodeId = await insertKeycodeRows(hotel, keycode);
  await insertSentMessage(hotel, stay, keycodeId);

  const columns = { keycodeId, stayId: stay.id, spaceId: stay.roomId };
  const interval = { startsAt: stay.checkInAt.toISOString(), endsAt: stay.checkOutAt.toISOString() };
  const repeatForLocks = (operation: TimedOperation): TimedOperation[] =>
    locks.map((lock) => ({ ...operation, ...getDeviceColumns(lock) }));

  const issue = { ...columns, at: getIssueTime(stay), params: { ...interval, cause: "issue" } } as const;
  await recordPastOperations(hotel, issuer, [
    { ...issue, action: "keycode_issue" },
    ...repeatForLocks({ ...issue, action: "keycode_add" }),
  ]);
  await recordPastOperations(
    hotel,
    createSystemActor(stay.propertyId),
    repeatForLocks({ ...columns, action: "keycode_add", at: stay.checkInAt, params: { cause: "schedule" } }),
  );
  if (stay.endedAt !== null) {
    const revocation = { ...columns, at: stay.endedAt, params: { cause: "check_out" } } as const;
    await recordPastOperations(hotel, issuer, [
      { ...revocation, action: "keycode_revoke" },
      ...repeatForLocks({ ...revocation, action: "keycode_remove" }),
    ]);
  }
  return keycodeId;
}
