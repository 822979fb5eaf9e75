import type { Page, Space, SpaceListQuery } from "@innlatch/contracts";
import { SPACE_KINDS } from "@innlatch/domain";
import { z } from "zod";
import type { Database } from "../../database/database";
import { createPage, parseCursor } from "../../http/pagination";
import type { PropertyRow } from "../properties/property-repository";
import { getCurrentStaysByRoom } from "../stays/room-occupancy";
import { getSpaceRow, listSpaceRows } from "./space-repository";

/** `name` is a stored value, so normalizing it would move the cursor. PostgreSQL rejects text that contains NUL. */
export const spaceCursorSchema = z.object({
  kind: z.enum(SPACE_KINDS),
  name: z.string().refine((name) => !name.includes("\0")),
});

export async function getSpace(database: Database, property: PropertyRow, spaceId: string): Promise<Space> {
  const row = await getSpaceRow(database, property.id, spaceId);
  const currentStays = await getCurrentStaysByRoom(database, property, [spaceId]);
  return { ...row, currentStay: currentStays.get(spaceId) ?? null };
}

export async function listSpaces(
  database: Database,
  property: PropertyRow,
  { kind, cursor, limit }: SpaceListQuery,
): Promise<Page<Space>> {
  const rows = await listSpaceRows(database, property.id, {
    kind,
    cursor: parseCursor(cursor, spaceCursorSchema),
    rowCount: limit + 1,
  });
  const spaceIds = rows.map((row) => row.id);
  const currentStays = await getCurrentStaysByRoom(database, property, spaceIds);
  return createPage(rows, limit, {
    toItem: (row) => ({ ...row, currentStay: currentStays.get(row.id) ?? null }),
    toCursor: (row) => ({ kind: row.kind, name: row.name }),
  });
}
