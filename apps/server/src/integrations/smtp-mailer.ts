import { createTransport } from "nodemailer";
import { z } from "zod";
import { isLoopbackUrl } from "../security/loopback";
import { DeliveryError } from "./delivery-error";
import type { Mailer } from "./mailer";

const SMTP_TIMEOUT_MS = 10_000;
/** The server refused this message. Other codes, such as EAUTH and ETLS, are faults of the connection. */
const MESSAGE_ERROR_CODES = ["EENVELOPE", "EMESSAGE"];

const smtpErrorSchema = z.object({ code: z.string().optional(), responseCode: z.number().optional() }).catch({});

/** Drops the server's reply text, which can quote the recipient or the message. */
function toDeliveryError(error: unknown): DeliveryError {
  const { code = "unknown", responseCode = 0 } = smtpErrorSchema.parse(error);
  const isPermanent = responseCode >= 500 && MESSAGE_ERROR_CODES.includes(code);
  return new DeliveryError(
    isPermanent ? "rejected" : "unavailable",
    `SMTP delivery failed with code ${code} and responseCode ${responseCode}`,
  );
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    // Messages carry keycodes, so they never leave the machine unencrypted.
    requireTLS: !isLoopbackUrl(new URL(url)),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(email) {
      try {
        await transport.sendMail({ from, ...email });
      } catch (error) {
        throw toDeliveryError(error);
      }
    },
  };
}
