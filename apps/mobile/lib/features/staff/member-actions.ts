import type { PropertyMember } from "@innlatch/contracts";
import type { AxiosRequestConfig } from "axios";

export type MemberActionType =
  "make_admin" | "make_staff" | "deactivate" | "reactivate" | "resend" | "cancel" | "erase";

/** A change to a member, with the text of its confirmation. */
export interface MemberAction {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  successMessage: string;
  request: AxiosRequestConfig;
  isDestructive?: boolean;
  /** Whether the member leaves the staff list. */
  isRemoval?: boolean;
}

export function describeMemberAction(type: MemberActionType, member: PropertyMember, isSelf: boolean): MemberAction {
  const url = `/members/${member.id}`;
  const objectName = isSelf ? "yourself" : member.name;
  const pronoun = isSelf ? "You" : "They";
  switch (type) {
    case "make_admin":
      return {
        title: `Make ${member.name} an admin?`,
        message: "They'll be able to manage staff, rooms, devices and templates, and to change or delete the property.",
        confirmLabel: "Make admin",
        successMessage: "Role changed to Admin",
        request: { method: "PATCH", url, data: { role: "admin" } },
      };
    case "make_staff":
      return {
        title: `Change ${objectName} to Staff?`,
        message: `${pronoun}'ll keep the front desk, and lose the admin screens until an admin restores the role.`,
        confirmLabel: "Change to Staff",
        successMessage: "Role changed to Staff",
        request: { method: "PATCH", url, data: { role: "staff" } },
      };
    case "deactivate":
      return {
        title: `Deactivate ${objectName}?`,
        message:
          `${pronoun} lose access to this property straight away. The history stays, and an admin can undo this.` +
          (isSelf ? "" : " Keycodes they issued keep working: resend any they might remember."),
        confirmLabel: "Deactivate",
        successMessage: `${member.name} deactivated`,
        request: { method: "PATCH", url, data: { active: false } },
        isDestructive: true,
      };
    case "reactivate":
      return {
        title: `Reactivate ${member.name}?`,
        message: "They get their access to this property back, including its doors.",
        confirmLabel: "Reactivate",
        successMessage: `${member.name} reactivated`,
        request: { method: "PATCH", url, data: { active: true } },
      };
    case "resend":
      return {
        title: "Resend the invitation?",
        message: `${member.name} gets a new link by e-mail. Any earlier link stops working.`,
        confirmLabel: "Resend",
        successMessage: "Sending the invitation",
        request: { method: "POST", url: `${url}/resend` },
      };
    case "cancel":
      return {
        title: "Cancel the invitation?",
        message: `The link stops working, and ${member.name}'s name and e-mail address are removed.`,
        confirmLabel: "Cancel invitation",
        cancelLabel: "Keep invitation",
        successMessage: "Invitation cancelled",
        request: { method: "DELETE", url },
        isDestructive: true,
        isRemoval: true,
      };
    case "erase":
      return {
        title: isSelf ? "Erase your data?" : `Erase ${member.name}'s data?`,
        message:
          `${pronoun} lose access. The name and e-mail address are removed from this property. ` +
          "History will read “Deleted user”. This can't be undone.",
        confirmLabel: "Erase data",
        successMessage: "Data erased",
        request: { method: "POST", url: `${url}/erase` },
        isDestructive: true,
        isRemoval: true,
      };
  }
}
