import { idSchema, type Alert } from "@innlatch/contracts";
import { describeAlert } from "@innlatch/domain";
import { z } from "zod";
import type { Transaction } from "../../database/database";
import { deliverEmail } from "../../emails/deliver-email";
import type { EmailContent } from "../../emails/email-layout";
import { DeliveryError } from "../../integrations/delivery-error";
import { enqueueJob, type Job } from "../../jobs/job";
import { formatDisplayTime } from "../../time/hotel-time";
import { listActiveAdmins } from "../members/member-repository";
import { getPropertyRow, type PropertyRow } from "../properties/property-repository";
import { listAlertsById } from "./alert-service";

function canLockGuestOut({ type, deviceType }: Alert): boolean {
  return (
    type === "gateway_offline" || type === "keycode_not_installed" || (type === "low_battery" && deviceType === "lock")
  );
}

function createEmailContent({ name, timeZone }: PropertyRow, alerts: Alert[]): EmailContent {
  const texts = alerts.map((alert) =>
    describeAlert(alert, (instant) => formatDisplayTime(new Date(instant), timeZone)),
  );
  const onlyText = texts.length === 1 ? texts[0] : undefined;
  const descriptions = onlyText ? [onlyText.detail] : texts.map(({ headline, detail }) => `${headline}\n${detail}`);
  return {
    propertyName: name,
    heading: onlyText?.headline ?? `${texts.length} alerts need attention`,
    paragraphs: [...descriptions, "This could lock a guest out. Open Innlatch for the latest."],
    footnote: `You get this e-mail because you are an admin of ${name}.`,
  };
}

const payloadSchema = z.object({ propertyId: idSchema, memberId: idSchema, alertIds: z.array(idSchema) });

/** One job per recipient, so that a retry does not repeat the e-mail to the other admins. */
export const ALERT_EMAIL_JOB: Job<z.infer<typeof payloadSchema>> = {
  name: "send_alert_email",
  payloadSchema,
  maxAttempts: 8,
  async run(context, { propertyId, memberId, alertIds }, { isLastAttempt }) {
    const { database } = context;
    const property = await getPropertyRow(database, propertyId);
    const alerts = await listAlertsById(database, property, alertIds);
    const recipients = await listActiveAdmins(database, propertyId);
    const recipient = recipients.find((candidate) => candidate.id === memberId);
    if (recipient === undefined || alerts.length === 0) {
      return;
    }
    const content = createEmailContent(property, alerts);
    const subject = `${content.heading} · ${property.name}`;
    const result = await deliverEmail(context, { ...content, to: recipient.email, subject });
    if (result === "unavailable" && !isLastAttempt) {
      throw new DeliveryError(result, `The mail server is unavailable for the alert e-mail to member ${memberId}`);
    }
  },
};

/** Phones delay background work, so the admins also get an e-mail for the alerts that can lock a guest out. */
export async function enqueueAlertEmails(
  transaction: Transaction,
  property: PropertyRow,
  raisedAlertIds: readonly string[],
): Promise<void> {
  const alerts = await listAlertsById(transaction, property, raisedAlertIds);
  const alertIds = alerts.filter(canLockGuestOut).map((alert) => alert.id);
  if (alertIds.length === 0) {
    return;
  }
  for (const { id: memberId } of await listActiveAdmins(transaction, property.id)) {
    await enqueueJob(transaction, ALERT_EMAIL_JOB, { propertyId: property.id, memberId, alertIds });
  }
}
