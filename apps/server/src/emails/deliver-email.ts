import { attemptDelivery, type DeliveryError } from "../integrations/delivery-error";
import type { ServerContext } from "../server-context";
import { renderEmailHtml, renderEmailText, type EmailContent } from "./email-layout";

export type EmailDeliveryResult = "sent" | "not_configured" | DeliveryError["code"];

export interface AddressedEmail extends EmailContent {
  to: string;
  subject: string;
}

/** Sends the content as HTML and as plain text. Only `unavailable` is worth a retry. */
export async function deliverEmail(
  { mailer, logger }: ServerContext,
  { to, subject, ...content }: AddressedEmail,
): Promise<EmailDeliveryResult> {
  if (mailer === null) {
    logger.warn("An e-mail was not sent because SMTP_URL is not set");
    return "not_configured";
  }
  const email = { to, subject, text: renderEmailText(content), html: renderEmailHtml(content) };
  const error = await attemptDelivery(() => mailer.send(email));
  if (error === null) {
    return "sent";
  }
  logger.warn(error.message);
  return error.code;
}
