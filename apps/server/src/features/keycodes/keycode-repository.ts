import type { LockSync } from "@innlatch/contracts";
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type SqlBool, type Updateable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { DB, Keycodes } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";
import type { InstantCursor } from "../../http/pagination";
import { KEYCODE_LOCK_SYNCS } from "../lock-sync/lock-sync-repository";

export type KeycodeRow = Selectable<Keycodes> & { isActive: boolean; issuedByName: string };
/** Read in one statement, so that `status` and `lockSyncs` come from the same snapshot. */
export type KeycodeDetailRow = KeycodeRow & { lockSyncs: LockSync[] };

/** Also true between validTo and the next run of the expiry task. */
export const IS_UNREVOKED_KEYCODE = sql<boolean>`(keycodes.status = 'active' AND keycodes.revocation_requested_at IS NULL)`;

/**
 * Neither being revoked nor past validTo. A keycode whose window has not started is active.
 * Without coalesce, the planner treats these correlated conditions as independent, expects one row and rescans them all.
 */
export const IS_ACTIVE_KEYCODE = sql<boolean>`(
  keycodes.is_in_use AND coalesce(${IS_UNREVOKED_KEYCODE} AND keycodes.valid_to > statement_timestamp(), false)
)`;

function selectKeycodes(
  database: Database,
  propertyId: string,
): SelectQueryBuilder<DB, "keycodes" | "members", KeycodeRow> {
  return database
    .selectFrom("keycodes")
    .innerJoin("members", "members.id", "keycodes.issuedBy")
    .selectAll("keycodes")
    .select([IS_ACTIVE_KEYCODE.as("isActive"), "members.name as issuedByName"])
    .where("keycodes.propertyId", "=", propertyId);
}

export function findKeycodeRow(
  database: Database,
  propertyId: string,
  keycodeId: string,
): Promise<KeycodeRow | undefined> {
  return selectKeycodes(database, propertyId).where("keycodes.id", "=", keycodeId).executeTakeFirst();
}

export function getKeycodeRow(database: Database, propertyId: string, keycodeId: string): Promise<KeycodeRow> {
  return selectKeycodes(database, propertyId)
    .where("keycodes.id", "=", keycodeId)
    .executeTakeFirstOrThrow(() => new NotFoundError("Keycode", keycodeId));
}

export function getKeycodeDetailRow(
  database: Database,
  propertyId: string,
  keycodeId: string,
): Promise<KeycodeDetailRow> {
  return selectKeycodes(database, propertyId)
    .select(KEYCODE_LOCK_SYNCS.as("lockSyncs"))
    .where("keycodes.id", "=", keycodeId)
    .executeTakeFirstOrThrow(() => new NotFoundError("Keycode", keycodeId));
}

export function findKeycodeByIdempotencyKey(
  transaction: Transaction,
  propertyId: string,
  idempotencyKeyHash: string,
): Promise<KeycodeRow | undefined> {
  return selectKeycodes(transaction, propertyId)
    .where("idempotencyKeyHash", "=", idempotencyKeyHash)
    .executeTakeFirst();
}

/** Newest first. */
export function listActiveKeycodeRows(
  database: Database,
  stay: { id: string; propertyId: string },
): Promise<KeycodeRow[]> {
  return selectKeycodes(database, stay.propertyId)
    .where("stayId", "=", stay.id)
    .where(IS_ACTIVE_KEYCODE)
    .orderBy("issuedAt", "desc")
    .execute();
}

/** Newest first. */
export function listKeycodeDetailRows(
  database: Database,
  propertyId: string,
  { stayId, cursor, rowCount }: { stayId?: string; cursor: InstantCursor | null; rowCount: number },
): Promise<KeycodeDetailRow[]> {
  let query = selectKeycodes(database, propertyId).select(KEYCODE_LOCK_SYNCS.as("lockSyncs"));
  if (stayId !== undefined) {
    query = query.where("stayId", "=", stayId);
  }
  if (cursor !== null) {
    query = query.where(sql<SqlBool>`(issued_at, keycodes.id) < (${cursor.instant}, ${cursor.id})`);
  }
  return query.orderBy("issuedAt", "desc").orderBy("keycodes.id", "desc").limit(rowCount).execute();
}

/** Returns undefined when another keycode of the property has the same digits and is still in use. */
export function insertKeycodeIfUnique(
  transaction: Transaction,
  keycode: Insertable<Keycodes>,
): Promise<{ id: string } | undefined> {
  return transaction
    .insertInto("keycodes")
    .values(keycode)
    .onConflict((conflict) =>
      conflict
        .columns(["propertyId", "codeHash"])
        .where(sql<SqlBool>`is_in_use`)
        .doNothing(),
    )
    .returning("id")
    .executeTakeFirst();
}

export async function updateKeycodeRows(
  transaction: Transaction,
  propertyId: string,
  keycodeIds: readonly string[],
  changes: Updateable<Keycodes>,
): Promise<void> {
  await transaction
    .updateTable("keycodes")
    .set(changes)
    .where(isAnyOf("id", keycodeIds))
    .where("propertyId", "=", propertyId)
    .execute();
}

/** Sets `validFrom` on each active keycode that starts between `validFrom` and `stay.checkInAt`. */
export async function advanceKeycodeStarts(
  transaction: Transaction,
  stay: { id: string; checkInAt: Date },
  validFrom: Date,
): Promise<void> {
  await transaction
    .updateTable("keycodes")
    .set({ validFrom })
    .where("stayId", "=", stay.id)
    .where(IS_ACTIVE_KEYCODE)
    .where("validFrom", ">", validFrom)
    .where("validFrom", "<=", stay.checkInAt)
    .execute();
}

const IS_DUE_TO_EXPIRE = sql<SqlBool>`${IS_UNREVOKED_KEYCODE} AND keycodes.valid_to <= statement_timestamp()`;

export function listPropertiesWithDueKeycodes(database: Database): Promise<{ propertyId: string }[]> {
  return database
    .selectFrom("keycodes")
    .innerJoin("properties", "properties.id", "keycodes.propertyId")
    .select("propertyId")
    .distinct()
    .where(IS_DUE_TO_EXPIRE)
    .where("properties.deletedAt", "is", null)
    .execute();
}

export function markDueKeycodesExpired(transaction: Transaction, propertyId: string): Promise<{ roomId: string }[]> {
  return transaction
    .updateTable("keycodes")
    .from("stays")
    .set({ status: "expired", encryptedCode: null })
    .whereRef("stays.id", "=", "keycodes.stayId")
    .where("keycodes.propertyId", "=", propertyId)
    .where(IS_DUE_TO_EXPIRE)
    .returning("stays.roomId")
    .execute();
}
