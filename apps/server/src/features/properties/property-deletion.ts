import type { Property } from "@innlatch/contracts";
import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { ConflictError } from "../../http/errors";
import type { Member } from "../auth/actor";
import { updateUserRow } from "../auth/user-repository";
import { completePendingErasures } from "../data-deletion/deletion-request-service";
import { deleteGateway, deletePairingToken } from "../gateways/gateway-repository";
import { recordOperation } from "../operations/record-operation";
import { updatePropertyRow } from "./property-repository";
import { getProperty } from "./property-service";
import { getPropertyUsage } from "./property-usage-repository";

export function deleteProperty(database: Database, admin: Member): Promise<Property> {
  const { propertyId } = admin;
  return runPropertyTransaction(database, propertyId, async (transaction) => {
    // Unremoved keycodes count as use, because nothing can clear them from a lock once the gateway is revoked.
    const usage = await getPropertyUsage(transaction, propertyId);
    if (usage.stayCount + usage.keycodeCount + usage.unremovedKeycodeCount > 0) {
      throw new ConflictError("property_in_use", `Property ${propertyId} is in use: ${JSON.stringify(usage)}`, usage);
    }

    const property = await updatePropertyRow(transaction, propertyId, { deletedAt: new Date() });
    await deleteGateway(transaction, propertyId);
    await deletePairingToken(transaction, propertyId);
    // An admin who deletes their only property can still create its replacement.
    await updateUserRow(transaction, admin.userId, { canCreateProperty: true });
    await completePendingErasures(transaction, admin);
    await recordOperation(transaction, admin, { action: "property_delete" });
    // This event also closes the gateway's socket and the members' streams.
    await publishEntityChange(transaction, propertyId, ["property"]);
    return getProperty(transaction, property);
  });
}
