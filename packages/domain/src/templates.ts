export const TEMPLATE_EVENTS = [
  "keycode_issued",
  "early_invitation",
  "early_approved",
  "early_declined",
  "checkout_reminder",
] as const;
export type TemplateEvent = (typeof TEMPLATE_EVENTS)[number];

export const MESSAGE_CHANNELS = ["sms", "email"] as const;
export type MessageChannel = (typeof MESSAGE_CHANNELS)[number];

export const PLACEHOLDERS = ["guest_name", "room", "code", "valid_from", "valid_to", "property", "reason"] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];
export type PlaceholderValues = Record<Placeholder, string>;

export const MAX_SMS_LENGTH = 320;

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;
const TRUNCATABLE_PLACEHOLDERS = ["reason", "guest_name", "property", "room"] as const;
/** Three periods, because the ellipsis character is outside the GSM alphabet and would force UCS-2 encoding. */
const TRUNCATION_SUFFIX = "...";

export function formatPlaceholder(placeholder: Placeholder): string {
  return `{${placeholder}}`;
}

/** The value of `{code}` outside `keycode_issued`. Asterisks, because a bullet is outside the GSM alphabet. */
export function formatMessageMaskedCode(last2 = "**"): string {
  return `****${last2}`;
}

function isPlaceholder(name: string): name is Placeholder {
  return PLACEHOLDERS.some((placeholder) => placeholder === name);
}

/** Substitutes in one pass, so a value that contains a placeholder stays literal text. */
export function expandPlaceholders(text: string, values: PlaceholderValues): string {
  return text.replace(PLACEHOLDER_PATTERN, (match, name: string) => (isPlaceholder(name) ? values[name] : match));
}

/** Expands `body` and appends `guestUrl` as the last line. */
export function expandMessageBody(body: string, values: PlaceholderValues, guestUrl: string): string {
  return `${expandPlaceholders(body, values)}\n${guestUrl}`;
}

function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) {
    return text;
  }
  return characters.slice(0, maxLength - TRUNCATION_SUFFIX.length).join("") + TRUNCATION_SUFFIX;
}

/** expandMessageBody, which for SMS truncates the longest names and reasons until the result fits MAX_SMS_LENGTH. */
export function renderMessageBody(
  template: { channel: MessageChannel; body: string },
  values: PlaceholderValues,
  guestUrl: string,
): string {
  const truncatedValues = { ...values };
  let maxValueLength = Math.max(...TRUNCATABLE_PLACEHOLDERS.map((name) => values[name].length));
  for (;;) {
    const body = expandMessageBody(template.body, truncatedValues, guestUrl);
    if (template.channel === "email" || body.length <= MAX_SMS_LENGTH || maxValueLength <= TRUNCATION_SUFFIX.length) {
      return body;
    }
    maxValueLength -= 1;
    for (const name of TRUNCATABLE_PLACEHOLDERS) {
      truncatedValues[name] = truncateText(values[name], maxValueLength);
    }
  }
}
