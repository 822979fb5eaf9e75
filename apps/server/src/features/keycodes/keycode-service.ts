import type { Keycode, KeycodeListQuery, Page } from "@innlatch/contracts";
import type { Database } from "../../database/database";
import { createPage, instantCursorSchema, parseCursor } from "../../http/pagination";
import { formatInstant, formatOptionalInstant } from "../../time/hotel-time";
import type { PropertyRow } from "../properties/property-repository";
import { getStayRow } from "../stays/stay-repository";
import { getKeycodeDetailRow, listKeycodeDetailRows, type KeycodeDetailRow } from "./keycode-repository";

function toKeycode(row: KeycodeDetailRow, timeZone: string): Keycode {
  return {
    id: row.id,
    stayId: row.stayId,
    spaceIds: row.spaceIds,
    last2: row.last2,
    validFrom: formatInstant(row.validFrom, timeZone),
    validTo: formatInstant(row.validTo, timeZone),
    status: row.status,
    revocationRequestedAt: formatOptionalInstant(row.revocationRequestedAt, timeZone),
    channels: row.channels,
    issuedBy: row.issuedBy,
    issuedByName: row.issuedByName,
    issuedAt: formatInstant(row.issuedAt, timeZone),
    lockSyncs: row.lockSyncs,
  };
}

export async function getKeycode(database: Database, property: PropertyRow, keycodeId: string): Promise<Keycode> {
  return toKeycode(await getKeycodeDetailRow(database, property.id, keycodeId), property.timeZone);
}

export async function listKeycodes(
  database: Database,
  property: PropertyRow,
  { stayId, cursor, limit }: KeycodeListQuery,
): Promise<Page<Keycode>> {
  const stay = stayId === undefined ? undefined : await getStayRow(database, property.id, stayId);
  const rows = await listKeycodeDetailRows(database, property.id, {
    stayId: stay?.id,
    cursor: parseCursor(cursor, instantCursorSchema),
    rowCount: limit + 1,
  });
  return createPage(rows, limit, {
    toItem: (row) => toKeycode(row, property.timeZone),
    toCursor: (row) => ({ instant: row.issuedAt, id: row.id }),
  });
}
