import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import type { ServerContext } from "../../server-context";
import { createSystemActor } from "../auth/actor";
import { syncRoomKeycodes } from "../lock-sync/lock-sync-service";
import { listPropertiesWithDueKeycodes, markDueKeycodesExpired } from "./keycode-repository";

/** Updates the records only. The gateway removes a code from its locks at validTo without the server. */
export async function expireKeycodes({ database }: ServerContext): Promise<void> {
  for (const { propertyId } of await listPropertiesWithDueKeycodes(database)) {
    await runPropertyTransaction(database, propertyId, async (transaction) => {
      const expiredKeycodes = await markDueKeycodesExpired(transaction, propertyId);
      const roomIds = expiredKeycodes.map((keycode) => keycode.roomId);
      await syncRoomKeycodes(transaction, createSystemActor(propertyId), roomIds, "expiry");
      await publishEntityChange(transaction, propertyId, ["keycodes"]);
    });
  }
}
