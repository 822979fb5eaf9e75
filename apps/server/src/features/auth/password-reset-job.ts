import { idSchema } from "@innlatch/contracts";
import { HOUR_MS } from "@innlatch/domain";
import { z } from "zod";
import type { Database } from "../../database/database";
import { deliverEmail, type AddressedEmail } from "../../emails/deliver-email";
import { DeliveryError } from "../../integrations/delivery-error";
import { enqueueJob, type Job } from "../../jobs/job";
import { addMilliseconds } from "../../time/date-arithmetic";
import { countUnexpiredPasswordLinks, deleteAccountLink, insertAccountLink } from "./account-link-repository";
import { getPasswordPageUrl } from "./password-service";
import { findUserByEmail, lockUserRow, type UserRow } from "./user-repository";

const RESET_LINK_LIFETIME_MS = HOUR_MS;
/** Limits the e-mails to one address per hour, across all IP addresses and server processes. */
const MAX_UNEXPIRED_LINK_COUNT = 5;

function createResetEmail(user: UserRow, url: string): AddressedEmail {
  return {
    to: user.email,
    subject: "Reset your Innlatch password",
    heading: "Reset your password",
    paragraphs: [
      `Hi ${user.name},`,
      "Use this link to choose a new password for Innlatch. It works once, for the next hour.",
    ],
    action: { label: "Choose a new password", url },
    footnote: "If you didn't ask for this, ignore this e-mail. Your password stays as it is.",
  };
}

/** Returns null when the user has been deleted or has reached the link limit. */
function createResetLink(database: Database, userId: string): Promise<{ user: UserRow; token: string } | null> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUserRow(transaction, userId);
    if (user === undefined || (await countUnexpiredPasswordLinks(transaction, userId)) >= MAX_UNEXPIRED_LINK_COUNT) {
      return null;
    }
    const expiresAt = addMilliseconds(new Date(), RESET_LINK_LIFETIME_MS);
    return { user, token: await insertAccountLink(transaction, { userId }, expiresAt) };
  });
}

/** Creates the token itself, so that the payload never holds it. */
export const PASSWORD_RESET_JOB: Job<{ userId: string | null }> = {
  name: "send_password_reset",
  payloadSchema: z.object({ userId: idSchema.nullable() }),
  maxAttempts: 6,
  async run(context, { userId }, { isLastAttempt }) {
    const link = userId === null ? null : await createResetLink(context.database, userId);
    if (link === null) {
      return;
    }
    const url = getPasswordPageUrl(context.settings.publicUrl, link.token);
    const result = await deliverEmail(context, createResetEmail(link.user, url));
    if (result !== "sent") {
      await deleteAccountLink(context.database, link.token);
    }
    if (result === "unavailable" && !isLastAttempt) {
      throw new DeliveryError(result, `The mail server is unavailable for the password reset of user ${link.user.id}`);
    }
  },
};

/** Runs the same statements for an unknown address, so the response time does not reveal which accounts exist. */
export async function requestPasswordReset(database: Database, email: string): Promise<void> {
  const user = await findUserByEmail(database, email);
  await enqueueJob(database, PASSWORD_RESET_JOB, { userId: user?.id ?? null });
}
