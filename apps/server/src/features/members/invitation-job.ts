import { idSchema, INVITATION_LIFETIME_DAYS, type Role } from "@innlatch/contracts";
import { z } from "zod";
import { deliverEmail, type AddressedEmail } from "../../emails/deliver-email";
import { publishEntityChange } from "../../events/property-events";
import { DeliveryError } from "../../integrations/delivery-error";
import type { Job } from "../../jobs/job";
import { insertAccountLink } from "../auth/account-link-repository";
import { getPropertyRow } from "../properties/property-repository";
import { computeInvitationExpiry, hasOpenInvitation, type InvitedMemberRow } from "./invitation-status";
import { findMemberRow, updateInvitationDelivery } from "./member-repository";

export const INVITATION_PAGE_PATH = "/invitation";

export const ROLE_PHRASES: Record<Role, string> = { admin: "an admin", staff: "a member of staff" };

function createInvitationEmail(
  member: InvitedMemberRow,
  { propertyName, inviterName, url }: { propertyName: string; inviterName: string; url: string },
): AddressedEmail {
  return {
    to: member.invitedEmail,
    subject: `Join ${propertyName} on Innlatch`,
    propertyName,
    heading: "Join the team",
    paragraphs: [
      `Hi ${member.name},`,
      `${inviterName} has invited you to join ${propertyName} as ${ROLE_PHRASES[member.role]}. ` +
        "The team uses the Innlatch app to run stays, issue keycodes and operate doors.",
      `This link works once, for the next ${INVITATION_LIFETIME_DAYS} days.`,
    ],
    action: { label: "Accept invitation", url },
    footnote: "Not expecting this? You can ignore it.",
  };
}

/** Creates the token itself, so that the payload never holds it. */
export const INVITATION_JOB: Job<{ memberId: string; inviterId: string }> = {
  name: "send_invitation",
  payloadSchema: z.object({ memberId: idSchema, inviterId: idSchema }),
  maxAttempts: 4,
  async run(context, { memberId, inviterId }, { isLastAttempt }) {
    const { database, settings } = context;
    const member = await findMemberRow(database, memberId);
    if (member === undefined || !hasOpenInvitation(member) || member.invitationDelivery !== "queued") {
      return;
    }
    const property = await getPropertyRow(database, member.propertyId);
    const inviter = await findMemberRow(database, inviterId);
    const token = await insertAccountLink(database, { memberId }, computeInvitationExpiry(member.invitedAt));
    const email = createInvitationEmail(member, {
      propertyName: property.name,
      inviterName: inviter?.name ?? "An admin",
      url: `${settings.publicUrl}${INVITATION_PAGE_PATH}/${token}`,
    });

    const result = await deliverEmail(context, email);
    if (result === "unavailable" && !isLastAttempt) {
      throw new DeliveryError(result, `The mail server is unavailable for the invitation of member ${memberId}`);
    }
    await updateInvitationDelivery(database, member, result);
    await publishEntityChange(database, member.propertyId, ["members"]);
  },
};
