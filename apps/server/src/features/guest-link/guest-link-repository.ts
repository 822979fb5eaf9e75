import type { Database } from "../../database/database";
import type { PropertyRow } from "../properties/property-repository";

/** The property and the stay id of a link. Undefined when the link is unknown or the property is deleted. */
export function findGuestLinkRow(
  database: Database,
  guestLinkHash: string,
): Promise<(PropertyRow & { stayId: string }) | undefined> {
  return database
    .selectFrom("stays")
    .innerJoin("properties", "properties.id", "stays.propertyId")
    .selectAll("properties")
    .select("stays.id as stayId")
    .where("guestLinkHash", "=", guestLinkHash)
    .where("properties.deletedAt", "is", null)
    .executeTakeFirst();
}
