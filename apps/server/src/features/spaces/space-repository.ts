import type { SpaceKind } from "@innlatch/domain";
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type SqlBool, type Updateable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { DB, Spaces } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";
import { IS_ACTIVE_KEYCODE } from "../keycodes/keycode-repository";

export type SpaceRow = Selectable<Spaces> & { deviceCount: number; lockCount: number };

const SPACE_DEVICES = sql`devices WHERE devices.space_id = spaces.id AND devices.deleted_at IS NULL`;

function selectSpaces(database: Database, propertyId: string): SelectQueryBuilder<DB, "spaces", SpaceRow> {
  return database
    .selectFrom("spaces")
    .selectAll()
    .select([
      sql<number>`(SELECT count(*)::int FROM ${SPACE_DEVICES})`.as("deviceCount"),
      sql<number>`(SELECT count(*)::int FROM ${SPACE_DEVICES} AND devices.type = 'lock')`.as("lockCount"),
    ])
    .where("propertyId", "=", propertyId)
    .where("deletedAt", "is", null);
}

export function getSpaceRow(database: Database, propertyId: string, spaceId: string): Promise<SpaceRow> {
  return selectSpaces(database, propertyId)
    .where("id", "=", spaceId)
    .executeTakeFirstOrThrow(() => new NotFoundError("Space", spaceId));
}

export function listSpaceRowsById(database: Database, propertyId: string, spaceIds: string[]): Promise<SpaceRow[]> {
  return selectSpaces(database, propertyId).where(isAnyOf("id", spaceIds)).execute();
}

/** Rooms, then common areas, each in natural name order. */
export function listSpaceRows(
  database: Database,
  propertyId: string,
  { kind, cursor, rowCount }: { kind?: SpaceKind; cursor: { kind: SpaceKind; name: string } | null; rowCount: number },
): Promise<SpaceRow[]> {
  let query = selectSpaces(database, propertyId);
  if (kind !== undefined) {
    query = query.where("kind", "=", kind);
  }
  if (cursor !== null) {
    query = query.where(sql<SqlBool>`(kind, name) > (${cursor.kind}, ${cursor.name})`);
  }
  return query.orderBy("kind").orderBy("name").limit(rowCount).execute();
}

/** Every room of the property, in natural name order. */
export function listRoomRows(
  database: Database,
  propertyId: string,
): Promise<Pick<SpaceRow, "id" | "name" | "floor" | "capacity">[]> {
  return database
    .selectFrom("spaces")
    .select(["id", "name", "floor", "capacity"])
    .where("propertyId", "=", propertyId)
    .where("kind", "=", "room")
    .where("deletedAt", "is", null)
    .orderBy("name")
    .execute();
}

/** The spaces that a keycode of `stay` may list: its room, then the default common areas, then the others. */
export function listKeycodeSpaceRows(
  database: Database,
  stay: { propertyId: string; roomId: string },
): Promise<Selectable<Spaces>[]> {
  return database
    .selectFrom("spaces")
    .selectAll()
    .where("propertyId", "=", stay.propertyId)
    .where("deletedAt", "is", null)
    .where(sql<SqlBool>`(kind = 'common' OR id = ${stay.roomId})`)
    .orderBy("kind")
    .orderBy("isDefaultKeycodeSpace", "desc")
    .orderBy("name")
    .execute();
}

/** In natural name order. */
export function listSpaceNameRows(database: Database, propertyId: string): Promise<Pick<SpaceRow, "id" | "name">[]> {
  return database
    .selectFrom("spaces")
    .select(["id", "name"])
    .where("propertyId", "=", propertyId)
    .where("deletedAt", "is", null)
    .orderBy("name")
    .execute();
}

/** Counts the active keycodes that list the space or that a grant has put on one of its locks. */
export async function countSpaceKeycodes(database: Database, space: SpaceRow): Promise<number> {
  const { keycodeCount } = await database
    .selectFrom("keycodes")
    .select(sql<number>`count(*)::int`.as("keycodeCount"))
    .where("propertyId", "=", space.propertyId)
    .where(IS_ACTIVE_KEYCODE)
    .where(
      sql<SqlBool>`(${space.id} = ANY(space_ids) OR id IN (
        SELECT keycode_id FROM lock_syncs JOIN devices ON devices.id = lock_syncs.device_id
        WHERE devices.space_id = ${space.id} AND target = 'present' AND lock_syncs.status <> 'removed'
      ))`,
    )
    .executeTakeFirstOrThrow();
  return keycodeCount;
}

export async function insertSpaces(transaction: Transaction, spaces: Insertable<Spaces>[]): Promise<string[]> {
  const rows = await transaction.insertInto("spaces").values(spaces).returning("id").execute();
  return rows.map((row) => row.id);
}

export async function updateSpaceRow(
  transaction: Transaction,
  spaceId: string,
  changes: Updateable<Spaces>,
): Promise<void> {
  await transaction.updateTable("spaces").set(changes).where("id", "=", spaceId).execute();
}
