import { alertSchema, type Alert, type Page, type PageQuery } from "@innlatch/contracts";
import { formatDeviceName } from "@innlatch/domain";
import { z } from "zod";
import type { Database } from "../../database/database";
import { createPage, instantCursorSchema, parseCursor } from "../../http/pagination";
import { formatInstant, formatOptionalInstant } from "../../time/hotel-time";
import type { PropertyRow } from "../properties/property-repository";
import { listNamedAlertRows, listNamedAlertRowsById, type NamedAlertRow } from "./alert-repository";

const alertCursorSchema = instantCursorSchema.extend({ type: alertSchema.shape.type, urgency: z.int32() });

function toAlert(
  { deviceName: name, spaceName, spaceKind, subjectId, ...row }: NamedAlertRow,
  timeZone: string,
): Alert {
  const hasDevice = name !== null && spaceName !== null && spaceKind !== null;
  return {
    ...row,
    deviceName: hasDevice ? formatDeviceName({ name, spaceName, spaceKind }) : null,
    referenceTime: formatOptionalInstant(row.referenceTime, timeZone),
    raisedAt: formatInstant(row.raisedAt, timeZone),
  };
}

export async function listAlerts(
  database: Database,
  property: PropertyRow,
  { cursor, limit }: PageQuery,
): Promise<Page<Alert>> {
  const rows = await listNamedAlertRows(database, property.id, {
    cursor: parseCursor(cursor, alertCursorSchema),
    rowCount: limit + 1,
  });
  return createPage(rows, limit, {
    toItem: (row) => toAlert(row, property.timeZone),
    toCursor: ({ type, urgency, raisedAt, id }) => ({ type, urgency, instant: raisedAt, id }),
  });
}

/** Alerts that have been cleared are omitted. */
export async function listAlertsById(
  database: Database,
  property: PropertyRow,
  alertIds: readonly string[],
): Promise<Alert[]> {
  const rows = await listNamedAlertRowsById(database, property.id, alertIds);
  return rows.map((row) => toAlert(row, property.timeZone));
}
