import type { MessageLog } from "@innlatch/contracts";
import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { ConflictError } from "../../http/errors";
import { validateChannels } from "../keycodes/keycode-validation";
import type { PropertyRow } from "../properties/property-repository";
import { getStayRow } from "../stays/stay-repository";
import { getMessageRow } from "./message-repository";
import { queueStayMessages, toMessageLog } from "./message-service";

/** Queues a failed message again, as a new log entry addressed to the guest's current phone number or address. */
export function resendMessage(database: Database, property: PropertyRow, messageId: string): Promise<MessageLog> {
  return runPropertyTransaction(database, property.id, async (transaction) => {
    const message = await getMessageRow(transaction, property.id, messageId);
    if (message.event === "keycode_issued") {
      throw new ConflictError("invalid_status", `Message ${messageId} has a keycode; use POST /keycodes/:id/resend`);
    }
    if (!message.isResendable) {
      throw new ConflictError("invalid_status", `Message ${messageId} has not failed, was resent or no longer applies`);
    }
    const stay = await getStayRow(transaction, property.id, message.stayId);
    validateChannels(stay, [message.channel]);

    const [queuedMessageId] = await queueStayMessages(transaction, stay, {
      event: message.event,
      channels: [message.channel],
      earlyRequestId: message.earlyRequestId ?? undefined,
    });
    if (queuedMessageId === undefined) {
      throw new ConflictError("template_disabled", `Template ${message.templateId} is disabled`);
    }
    return toMessageLog(await getMessageRow(transaction, property.id, queuedMessageId), property.timeZone);
  });
}
