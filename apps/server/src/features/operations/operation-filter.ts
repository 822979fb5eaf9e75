import type { OperationFilter } from "@innlatch/contracts";
import { DateTime } from "luxon";
import type { Database } from "../../database/database";
import { NotFoundError, ValidationError } from "../../http/errors";
import { parseInstant } from "../../time/hotel-time";
import type { PropertyRow } from "../properties/property-repository";
import { belongsToProperty } from "./operation-repository";
import type { OperationCriteria } from "./operation-selection";

const ID_FILTERS = [
  { field: "actorId", entityName: "Actor", tables: ["members", "stays"] },
  { field: "deviceId", entityName: "Device", tables: ["devices"] },
  { field: "spaceId", entityName: "Space", tables: ["spaces"] },
  { field: "stayId", entityName: "Stay", tables: ["stays"] },
] as const;

async function assertIdsExist(database: Database, propertyId: string, filter: OperationFilter): Promise<void> {
  for (const { field, entityName, tables } of ID_FILTERS) {
    const id = filter[field];
    if (id !== undefined) {
      const matches = await Promise.all(tables.map((table) => belongsToProperty(database, propertyId, table, id)));
      if (!matches.includes(true)) {
        throw new NotFoundError(entityName, id);
      }
    }
  }
}

function parseRangeBound(text: string | undefined, field: "from" | "to", timeZone: string): Date | undefined {
  if (text === undefined) {
    return undefined;
  }
  if (text.includes("T")) {
    return parseInstant(text, { timeZone, field, edge: field === "from" ? "start" : "end" });
  }
  const day = DateTime.fromISO(text, { zone: timeZone });
  return (field === "from" ? day.startOf("day") : day.endOf("day")).toJSDate();
}

/** Converts the date range from hotel time, and throws NotFoundError for an id that is not the property's. */
export async function resolveOperationFilter(
  database: Database,
  property: PropertyRow,
  filter: OperationFilter,
): Promise<OperationCriteria> {
  const from = parseRangeBound(filter.from, "from", property.timeZone);
  const to = parseRangeBound(filter.to, "to", property.timeZone);
  if (from !== undefined && to !== undefined && from > to) {
    throw new ValidationError(`from (${from.toISOString()}) must not be after to (${to.toISOString()})`, {
      to: "Choose an end that isn't before the start.",
    });
  }
  await assertIdsExist(database, property.id, filter);
  return { ...filter, from, to };
}
