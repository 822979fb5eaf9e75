import type { Keycode, KeycodeListQuery, Page } from "@innlatch/contracts";
import type { Database } from "../../database/database";
import { createPage, instantCursorSchema, parseCursor } from "../../http/pagination";
import { formatInstant, formatOptionalInstant } from "../../time/hotel-time";
import { listKeycodeLockSyncs, type KeycodeLockSync } from "../lock-sync/lock-sync-repository";
import type { PropertyRow } from "../properties/property-repository";
import { getStayRow } from "../stays/stay-repository";
import { getKeycodeRow, listKeycodeRows, type KeycodeRow } from "./keycode-repository";

function toKeycode(row: KeycodeRow, lockSyncs: KeycodeLockSync[], timeZone: string): Keycode {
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
    lockSyncs: lockSyncs.filter((lockSync) => lockSync.keycodeId === row.id),
  };
}

export async function getKeycode(database: Database, property: PropertyRow, keycodeId: string): Promise<Keycode> {
  const row = await getKeycodeRow(database, property.id, keycodeId);
  return toKeycode(row, await listKeycodeLockSyncs(database, [keycodeId]), property.timeZone);
}

export async function listKeycodes(
  database: Database,
  property: PropertyRow,
  { stayId, cursor, limit }: KeycodeListQuery,
): Promise<Page<Keycode>> {
  const stay = stayId === undefined ? undefined : await getStayRow(database, property.id, stayId);
  const rows = await listKeycodeRows(database, property.id, {
    stayId: stay?.id,
    cursor: parseCursor(cursor, instantCursorSchema),
    rowCount: limit + 1,
  });
  const keycodeIds = rows.map((row) => row.id);
  const lockSyncs = await listKeycodeLockSyncs(database, keycodeIds);
  return createPage(rows, limit, {
    toItem: (row) => toKeycode(row, lockSyncs, property.timeZone),
    toCursor: (row) => ({ instant: row.issuedAt, id: row.id }),
  });
}
