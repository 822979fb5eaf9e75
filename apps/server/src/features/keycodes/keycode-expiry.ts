import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { runPropertyStep } from "../../jobs/periodic-task";
import type { ServerContext } from "../../server-context";
import { createSystemActor } from "../auth/actor";
import { syncRoomKeycodes } from "../lock-sync/lock-sync-service";
import { listPropertiesWithDueKeycodes, markDueKeycodesExpired } from "./keycode-repository";

function expirePropertyKeycodes(database: Database, propertyId: string): Promise<void> {
  return runPropertyTransaction(database, propertyId, async (transaction) => {
    const expiredKeycodes = await markDueKeycodesExpired(transaction, propertyId);
    const roomIds = expiredKeycodes.map((keycode) => keycode.roomId);
    await syncRoomKeycodes(transaction, createSystemActor(propertyId), roomIds, "expiry");
    await publishEntityChange(transaction, propertyId, ["keycodes"]);
  });
}

/** Updates the records only. The gateway removes a code from its locks at validTo without the server. */
export async function expireKeycodes(context: ServerContext): Promise<void> {
  for (const { propertyId } of await listPropertiesWithDueKeycodes(context.database)) {
    await runPropertyStep(context, propertyId, () => expirePropertyKeycodes(context.database, propertyId));
  }
}
