import type { Invitation, MessageError, PropertyMember, Role } from "@innlatch/contracts";
import { ROLE_LABELS } from "@/lib/session";
import { formatCount } from "@/lib/text";
import { formatDate } from "@/lib/time";
import type { Notice, Pill } from "@/lib/ui";

export const MEMBER_GROUPS = ["Invited", "Active", "Deactivated"] as const;

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  staff: "Runs stays, issues keycodes and operates devices",
  admin: "Also manages staff, rooms, devices and templates",
};

const INVITATION_PILLS: Record<Invitation["status"], Pill> = {
  queued: { label: "Sending", tone: "neutral" },
  sent: { label: "Invited", tone: "warning" },
  failed: { label: "Not sent", tone: "danger" },
  expired: { label: "Expired", tone: "neutral" },
};

const INVITATION_ERROR_MESSAGES: Record<MessageError, string> = {
  not_configured: "The invitation wasn't sent because e-mail isn't set up on your Innlatch server.",
  rejected: "The mail server refused this address. If it's mistyped, cancel the invitation and invite them again.",
  unavailable: "The invitation wasn't sent because the mail server didn't answer. Resend it in a moment.",
  interrupted: "The invitation may not have been sent. Resend it to be sure.",
};

export function getMemberGroup({ active, invitation }: PropertyMember): (typeof MEMBER_GROUPS)[number] {
  if (!active) {
    return "Deactivated";
  }
  return invitation === null ? "Active" : "Invited";
}

/** The role of an active member, and otherwise why they have no access. */
export function getMemberPill({ active, invitation, role }: PropertyMember): Pill {
  if (!active) {
    return { label: "No access", tone: "neutral" };
  }
  if (invitation !== null) {
    return INVITATION_PILLS[invitation.status];
  }
  return { label: ROLE_LABELS[role], tone: role === "admin" ? "primary" : "neutral" };
}

export function describeInvitation({ status, error, expiresAt }: Invitation): Notice {
  switch (status) {
    case "queued":
      return { tone: "neutral", message: "Sending the invitation…" };
    case "sent":
      return { tone: "primary", message: `Invitation sent. They can accept it until ${formatDate(expiresAt)}.` };
    case "expired":
      return {
        tone: "warning",
        message: `The invitation expired on ${formatDate(expiresAt)}. Resend it for a new link.`,
      };
    case "failed":
      return { tone: "danger", message: INVITATION_ERROR_MESSAGES[error ?? "interrupted"] };
  }
}

/** "6 active · 1 invited". Anything that needs an admin replaces the invitation count. */
export function summarizeStaff(
  members: readonly PropertyMember[],
  deletionRequestCount: number,
): { text: string; needsAttention: boolean } {
  const activeText = `${members.filter((member) => getMemberGroup(member) === "Active").length} active`;
  const invitedMembers = members.filter((member) => getMemberGroup(member) === "Invited");
  const failedCount = invitedMembers.filter(({ invitation }) => invitation?.status === "failed").length;
  if (failedCount > 0) {
    return { text: `${activeText} · ${formatCount(failedCount, "invitation")} not sent`, needsAttention: true };
  }
  if (deletionRequestCount > 0) {
    return { text: `${activeText} · ${formatCount(deletionRequestCount, "deletion request")}`, needsAttention: true };
  }
  const text = invitedMembers.length > 0 ? `${activeText} · ${invitedMembers.length} invited` : activeText;
  return { text, needsAttention: false };
}
