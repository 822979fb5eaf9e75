import { MINUTE_MS } from "@innlatch/domain";
import { sql, type SqlBool } from "kysely";
import type { Database } from "../../database/database";

/** A shorter outage, such as a server restart, raises no alert and leaves no gap in the energy readings. */
export const MIN_OUTAGE_DURATION_MS = 5 * MINUTE_MS;

/** When the gateway last reconnected after an outage of MIN_OUTAGE_DURATION_MS or more, if that was after `since`. */
export async function findGatewayRecoveryTime(
  database: Database,
  propertyId: string,
  since: Date,
): Promise<Date | null> {
  const operation = await database
    .selectFrom("operations")
    .select("at")
    .where("propertyId", "=", propertyId)
    .where("kind", "=", "outage")
    .where("action", "=", "gateway_online")
    .where(sql<SqlBool>`(params->>'outageDurationMs')::numeric >= ${MIN_OUTAGE_DURATION_MS}`)
    .where("at", ">", since)
    .orderBy("at", "desc")
    .limit(1)
    .executeTakeFirst();
  return operation?.at ?? null;
}
