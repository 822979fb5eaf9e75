import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { ConflictError, ValidationError } from "../../http/errors";
import { queueStayMessages } from "../messages/message-service";
import type { PropertyRow } from "../properties/property-repository";
import { getStayRow } from "../stays/stay-repository";
import { assertStayStatus } from "../stays/stay-validation";
import { listRequestableTimes } from "./request-times";

/** Sends the `early_invitation` templates, whose link opens the guest page's request form. */
export async function sendEarlyInvitation(database: Database, property: PropertyRow, stayId: string): Promise<void> {
  await runPropertyTransaction(database, property.id, async (transaction) => {
    const stay = await getStayRow(transaction, property.id, stayId);
    assertStayStatus(stay, ["booked"]);
    if (listRequestableTimes(property, stay, new Date()).length === 0) {
      throw new ValidationError(`Stay ${stayId} has no requestable time in the future`, {
        stayId: "It's too close to check-in for the guest to pick an earlier time.",
      });
    }
    const messageIds = await queueStayMessages(transaction, stay, { event: "early_invitation" });
    if (messageIds.length === 0) {
      throw new ConflictError(
        "template_disabled",
        `No enabled early_invitation template has a recipient in stay ${stayId}`,
      );
    }
  });
}
