import type { MessageChannel, TemplateEvent, TemplateText } from "@innlatch/domain";

function createEmailText(subject: string, ...paragraphs: string[]): TemplateText {
  return { subject, body: ["Dear {guest_name},", ...paragraphs].join("\n\n") };
}

/** The guest link follows each body as its last line. */
export const DEFAULT_TEMPLATES: Record<TemplateEvent, Record<MessageChannel, TemplateText>> = {
  keycode_issued: {
    sms: {
      subject: null,
      body: "Hi {guest_name}, your code for {room} at {property} is {code}. It works from {valid_from} to {valid_to}.",
    },
    email: createEmailText(
      "Your door code for {property}",
      "Your code for {room} is {code}. Type it on the keypad at the door.",
      "It works from {valid_from} to {valid_to}. Please keep it to yourself.",
      "Everything about your stay at {property} is on your guest page:",
    ),
  },
  early_invitation: {
    sms: {
      subject: null,
      body: "Hi {guest_name}, check-in at {property} is from {valid_from}. Arriving earlier? Ask for a time here:",
    },
    email: createEmailText(
      "Arriving early at {property}?",
      "Check-in at {property} is from {valid_from}.",
      "If you will be here sooner, pick a time and we will see whether your room can be ready:",
    ),
  },
  early_approved: {
    sms: {
      subject: null,
      body: "Good news, {guest_name}: {room} at {property} is yours from {valid_from}. If you have a door code, it stays the same.",
    },
    email: createEmailText(
      "Your early check-in at {property} is confirmed",
      "Good news: {room} is yours from {valid_from}. If you have a door code, it stays the same.",
      "We look forward to welcoming you to {property}. Your guest page has the details:",
    ),
  },
  early_declined: {
    sms: {
      subject: null,
      body: "Sorry, {guest_name}, {property} can't offer an early check-in. Your room is ready from {valid_from}.\nReason: {reason}",
    },
    email: createEmailText(
      "About your early check-in at {property}",
      "We are sorry that we can't offer an early check-in this time.",
      "Reason: {reason}",
      "Your room is ready from {valid_from}. Your guest page has the details:",
    ),
  },
  checkout_reminder: {
    sms: {
      subject: null,
      body: "Hi {guest_name}, check-out from {room} is at {valid_to}. Thank you for staying at {property}!",
    },
    email: createEmailText(
      "Your check-out from {property}",
      "Check-out from {room} is at {valid_to}. Your door code stops working then.",
      "Thank you for staying at {property}. We wish you a safe journey.",
    ),
  },
};
