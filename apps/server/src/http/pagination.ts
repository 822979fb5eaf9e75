import { idSchema, type Page, type PageQuery } from "@innlatch/contracts";
import { z } from "zod";
import { ValidationError } from "./errors";

export const cursorInstantSchema = z.iso.datetime().regex(/^[12]/);

/** The cursor of a list that is ordered by an instant and then by id. */
export const instantCursorSchema = z.object({ instant: cursorInstantSchema, id: idSchema });
export type InstantCursor = z.infer<typeof instantCursorSchema>;

export function encodeCursor(cursor: object): string {
  return Buffer.from(JSON.stringify(cursor)).toString("base64url");
}

export function parseCursor<Cursor>(cursor: string | undefined, cursorSchema: z.ZodType<Cursor>): Cursor | null {
  if (cursor === undefined) {
    return null;
  }
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ValidationError("cursor is not a nextCursor value of this list", { cursor: "Reload the list." });
  }
}

/** `rows` is the result of a query limited to `limit + 1` rows. The extra row shows that another page exists. */
export function createPage<Row, Item>(
  rows: readonly Row[],
  limit: number,
  { toItem, toCursor }: { toItem: (row: Row) => Item; toCursor: (row: Row) => object },
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: lastRow === undefined ? null : encodeCursor(toCursor(lastRow)),
  };
}

const offsetCursorSchema = z.object({ offset: z.int().min(0) });

/** Pages a bounded list that is computed in memory. */
export function createOffsetPage<Item>(items: readonly Item[], { cursor, limit }: PageQuery): Page<Item> {
  const offset = parseCursor(cursor, offsetCursorSchema)?.offset ?? 0;
  return createPage(items.slice(offset), limit, {
    toItem: (item) => item,
    toCursor: () => ({ offset: offset + limit }),
  });
}
