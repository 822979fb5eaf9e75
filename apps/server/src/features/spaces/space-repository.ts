import type { SpaceKind } from "@innlatch/domain";
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { DB, Spaces } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";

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

export function insertSpace(database: Database, space: Insertable<Spaces>): Promise<{ id: string }> {
  return database.insertInto("spaces").values(space).returning("id").executeTakeFirstOrThrow();
}
