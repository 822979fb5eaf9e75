import type { Template } from "@innlatch/contracts";
import { PLACEHOLDERS, type Placeholder, type TemplateEvent } from "@innlatch/domain";
import { INLINE_CHANNEL_LABELS } from "@/lib/features/messages/message-text";

export const EVENT_LABELS: Record<TemplateEvent, { title: string; trigger: string }> = {
  keycode_issued: { title: "Keycode issued", trigger: "When a keycode is issued" },
  early_invitation: { title: "Early check-in link", trigger: "When staff send the link" },
  early_approved: { title: "Early check-in approved", trigger: "When a request is approved" },
  early_declined: { title: "Early check-in declined", trigger: "When a request is declined" },
  checkout_reminder: { title: "Check-out reminder", trigger: "Two hours before check-out" },
};

const PLACEHOLDER_LABELS: Record<Placeholder, string> = {
  guest_name: "Guest name",
  room: "Room",
  code: "Code",
  valid_from: "Valid from",
  valid_to: "Valid to",
  property: "Property",
  reason: "Reason",
};

/** Outside `keycode_issued`, the window is the stay's. */
const STAY_PLACEHOLDER_LABELS = { ...PLACEHOLDER_LABELS, valid_from: "Check-in", valid_to: "Check-out" };

const EVENT_BY_EXCLUSIVE_PLACEHOLDER: Partial<Record<Placeholder, TemplateEvent>> = {
  code: "keycode_issued",
  reason: "early_declined",
};

/** "Keycode issued · SMS" */
export function formatTemplateTitle({ event, channel }: Template): string {
  return `${EVENT_LABELS[event].title} · ${INLINE_CHANNEL_LABELS[channel]}`;
}

/** The placeholders that have a useful value in the event's messages. */
export function listPlaceholderOptions(event: TemplateEvent): { placeholder: Placeholder; label: string }[] {
  const labels = event === "keycode_issued" ? PLACEHOLDER_LABELS : STAY_PLACEHOLDER_LABELS;
  return PLACEHOLDERS.filter((placeholder) => (EVENT_BY_EXCLUSIVE_PLACEHOLDER[placeholder] ?? event) === event).map(
    (placeholder) => ({ placeholder, label: labels[placeholder] }),
  );
}
