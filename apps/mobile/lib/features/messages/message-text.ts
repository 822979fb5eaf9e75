import type { MessageLog, Stay, StayMessagePreview } from "@innlatch/contracts";
import type { MessageChannel, TemplateEvent } from "@innlatch/domain";
import { formatGuestPhone } from "@/lib/features/stays/guest-phone";
import { formatList } from "@/lib/text";
import type { IconName, Pill } from "@/lib/ui";

export const CHANNEL_LABELS: Record<MessageChannel, string> = { sms: "SMS", email: "E-mail" };
/** For use inside a sentence. */
export const INLINE_CHANNEL_LABELS: Record<MessageChannel, string> = { sms: "SMS", email: "e-mail" };
export const RECIPIENT_LABELS: Record<MessageChannel, string> = { sms: "phone number", email: "e-mail address" };
export const CHANNEL_ICONS: Record<MessageChannel, IconName> = { sms: "chatbubble-outline", email: "mail-outline" };

export const MESSAGE_STATUS_PILLS: Record<MessageLog["status"], Pill> = {
  queued: { label: "Sending", tone: "warning" },
  sent: { label: "Sent", tone: "success" },
  failed: { label: "Failed", tone: "danger" },
};

const MESSAGE_TITLES: Record<TemplateEvent, string> = {
  keycode_issued: "Keycode",
  early_invitation: "Early check-in link",
  early_approved: "Early check-in approved",
  early_declined: "Early check-in declined",
  checkout_reminder: "Check-out reminder",
};

/** "SMS and e-mail" */
export function formatChannelNames(channels: readonly MessageChannel[]): string {
  return formatList(channels.map((channel) => INLINE_CHANNEL_LABELS[channel]));
}

/** "Keycode · SMS" */
export function formatMessageTitle({ event, channel }: MessageLog): string {
  return `${MESSAGE_TITLES[event]} · ${INLINE_CHANNEL_LABELS[channel]}`;
}

export function formatMessageFailure({ channel, error }: MessageLog): string | undefined {
  switch (error) {
    case "not_configured":
      return `Failed: ${INLINE_CHANNEL_LABELS[channel]} isn't set up`;
    case "rejected":
      return `Failed: ${channel === "sms" ? "number" : "address"} rejected`;
    case "unavailable":
      return `Failed: ${INLINE_CHANNEL_LABELS[channel]} service was down`;
    case "interrupted":
      return "Failed: sending was interrupted";
    case null:
      return undefined;
  }
}

/** Undefined when the channel is available. */
export function formatChannelProblem({ channel, availability }: StayMessagePreview): string | undefined {
  switch (availability) {
    case "no_recipient":
      return `This guest has no ${RECIPIENT_LABELS[channel]}. Add one under Change stay.`;
    case "template_disabled":
      return `The ${INLINE_CHANNEL_LABELS[channel]} template is switched off, so no ${INLINE_CHANNEL_LABELS[channel]} will be sent.`;
    case "not_configured":
      return `${CHANNEL_LABELS[channel]} isn't set up for this hotel, so it can't be sent.`;
    case "available":
      return undefined;
  }
}

export function formatRecipient(stay: Stay, channel: MessageChannel): string | null {
  return channel === "sms" ? formatGuestPhone(stay) : stay.guestEmail;
}

export function hasCurrentRecipient({ to }: MessageLog, stay: Stay): boolean {
  return to === stay.guestPhone || to === stay.guestEmail;
}
