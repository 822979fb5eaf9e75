import { idSchema, type IssuedKeycode, type MessageError } from "@innlatch/contracts";
import type { MessageChannel } from "@innlatch/domain";
import { z } from "zod";
import { publishEntityChange } from "../../events/property-events";
import { attemptDelivery, DeliveryError } from "../../integrations/delivery-error";
import type { Job } from "../../jobs/job";
import type { ServerContext } from "../../server-context";
import { getGuestUrl } from "../guest-link/guest-link";
import { getPropertyRow } from "../properties/property-repository";
import { getStayRow, type StayRow } from "../stays/stay-repository";
import { getMaskedCode, renderMessageHtml, renderStayMessage, type MessageValues } from "./message-rendering";
import {
  findQueuedMessageRow,
  listKeycodeMessageRows,
  markExpiredMessagesFailed,
  updateMessageResult,
  type MessageRow,
} from "./message-repository";

/** The window defaults to the stay's dates. */
type CodeValues = Pick<MessageValues, "code"> & Partial<Pick<MessageValues, "validFrom" | "validTo">>;

export function getRecipient(stay: StayRow, channel: MessageChannel): string | null {
  return channel === "sms" ? stay.guestPhone : stay.guestEmail;
}

/** Returns null when the SMS gateway or mail server accepted the message. */
async function transmitMessage(
  { database, settings, smsSender, mailer, logger }: ServerContext,
  message: MessageRow,
  codeValues: CodeValues,
): Promise<MessageError | null> {
  const property = await getPropertyRow(database, message.propertyId);
  const stay = await getStayRow(database, message.propertyId, message.stayId);
  const guestUrl = getGuestUrl(stay, settings);
  const to = getRecipient(stay, message.channel);
  // After a correction or an erasure, the logged recipient may be a stranger.
  if (guestUrl === null || to === null || to !== message.recipient) {
    return "interrupted";
  }

  const values: MessageValues = {
    property,
    stay,
    guestUrl,
    validFrom: stay.checkInAt,
    validTo: stay.checkOutAt,
    reason: message.declineReason ?? "",
    ...codeValues,
  };
  const { subject, body } = renderStayMessage(message, values);
  let error: DeliveryError | null;
  if (message.channel === "sms" && smsSender !== null) {
    error = await attemptDelivery(() => smsSender.send(to, body));
  } else if (message.channel === "email" && mailer !== null) {
    const html = renderMessageHtml(message.event, { subject, body }, values);
    error = await attemptDelivery(() => mailer.send({ to, subject, text: body, html }));
  } else {
    return "not_configured";
  }
  if (error === null) {
    return null;
  }
  logger.warn({ messageId: message.id, channel: message.channel }, error.message);
  return error.code;
}

async function finishMessage(
  { database }: ServerContext,
  message: MessageRow,
  error: MessageError | null,
): Promise<void> {
  await updateMessageResult(database, message.id, error);
  await publishEntityChange(database, message.propertyId, ["messages"]);
}

/** Sends from memory after the commit and never retries, because the plain code must not be stored in a job. */
export function sendKeycodeMessages(context: ServerContext, keycode: IssuedKeycode): void {
  const { code } = keycode;
  if (code === undefined || keycode.channels.length === 0) {
    return;
  }
  const codeValues = { code, validFrom: new Date(keycode.validFrom), validTo: new Date(keycode.validTo) };
  context.backgroundTasks.startTask("send_keycode_messages", async () => {
    const messages = await listKeycodeMessageRows(context.database, keycode);
    await Promise.all(
      messages.map(async (message) =>
        finishMessage(context, message, await transmitMessage(context, message, codeValues)),
      ),
    );
  });
}

export const MESSAGE_DELIVERY_JOB: Job<{ messageId: string }> = {
  name: "deliver_message",
  payloadSchema: z.object({ messageId: idSchema }),
  maxAttempts: 5,
  async run(context, { messageId }, { isLastAttempt }) {
    const message = await findQueuedMessageRow(context.database, messageId);
    if (message === undefined) {
      return;
    }
    const code = await getMaskedCode(context.database, { id: message.stayId, propertyId: message.propertyId });
    const error = await transmitMessage(context, message, { code });
    if (error === "unavailable" && !isLastAttempt) {
      throw new DeliveryError(error, `The ${message.channel} channel is unavailable for message ${messageId}`);
    }
    await finishMessage(context, message, error);
  },
};

/** Fails the messages whose server process died before it recorded a result. */
export async function failExpiredMessages({ database }: ServerContext): Promise<void> {
  const messages = await markExpiredMessagesFailed(database);
  for (const propertyId of new Set(messages.map((message) => message.propertyId))) {
    await publishEntityChange(database, propertyId, ["messages"]);
  }
}
