import { INVITATION_LIFETIME_DAYS, type Invitation } from "@innlatch/contracts";
import { DAY_MS, MINUTE_MS } from "@innlatch/domain";
import { addMilliseconds } from "../../time/date-arithmetic";
import type { MemberRow } from "./member-repository";

/** Longer than every attempt of INVITATION_JOB. */
const DELIVERY_TIMEOUT_MS = 5 * MINUTE_MS;

interface InvitationColumns {
  invitedAt: Date;
  invitationDelivery: NonNullable<MemberRow["invitationDelivery"]>;
}

export type InvitedMemberRow = MemberRow & InvitationColumns & { invitedEmail: string };

export function hasOpenInvitation(member: MemberRow): member is InvitedMemberRow {
  return member.invitedEmail !== null && member.invitedAt !== null && member.invitationDelivery !== null;
}

export function computeInvitationExpiry(invitedAt: Date): Date {
  return addMilliseconds(invitedAt, INVITATION_LIFETIME_DAYS * DAY_MS);
}

export function computeInvitationStatus(
  { invitedAt, invitationDelivery }: InvitationColumns,
  now: Date,
): Pick<Invitation, "status" | "error"> {
  switch (invitationDelivery) {
    case "queued":
      // The server process died before it recorded a result.
      return now > addMilliseconds(invitedAt, DELIVERY_TIMEOUT_MS)
        ? { status: "failed", error: "interrupted" }
        : { status: "queued", error: null };
    case "sent":
      return { status: now < computeInvitationExpiry(invitedAt) ? "sent" : "expired", error: null };
    default:
      return { status: "failed", error: invitationDelivery };
  }
}
