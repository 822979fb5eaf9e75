import type { MessagePreviewQuery, Page, StayMessagePreview } from "@innlatch/contracts";
import { KEYCODE_LENGTH } from "@innlatch/domain";
import type { ServerContext } from "../../server-context";
import { getGuestUrl } from "../guest-link/guest-link";
import { parseValidityWindow } from "../keycodes/keycode-validation";
import type { PropertyRow } from "../properties/property-repository";
import { getStayRow, type StayRow } from "../stays/stay-repository";
import { listEventTemplateRows, type TemplateRow } from "../templates/template-repository";
import { getRecipient } from "./message-delivery";
import { getMaskedCode, renderStayMessage, type MessageValues } from "./message-rendering";

function getAvailability(
  { smsSender, mailer }: ServerContext,
  stay: StayRow,
  { channel, enabled }: TemplateRow,
): StayMessagePreview["availability"] {
  if (getRecipient(stay, channel) === null) {
    return "no_recipient";
  }
  if (!enabled) {
    return "template_disabled";
  }
  const sender = channel === "sms" ? smsSender : mailer;
  return sender === null ? "not_configured" : "available";
}

/** Uses the renderer of real messages, so a preview has their text, truncation and length. */
export async function listMessagePreviews(
  context: ServerContext,
  property: PropertyRow,
  stayId: string,
  { event, ...window }: MessagePreviewQuery,
): Promise<Page<StayMessagePreview>> {
  const stay = await getStayRow(context.database, property.id, stayId);
  const hasOwnWindow = window.validFrom !== undefined || window.validTo !== undefined;
  const values: MessageValues = {
    property,
    stay,
    guestUrl: getGuestUrl(stay, context.settings) ?? "",
    code: event === "keycode_issued" ? "•".repeat(KEYCODE_LENGTH) : await getMaskedCode(context.database, stay),
    reason: "",
    validFrom: stay.checkInAt,
    validTo: stay.checkOutAt,
    ...(hasOwnWindow && parseValidityWindow(property, stay, window)),
  };
  const templates = await listEventTemplateRows(context.database, property.id, event);
  const items = templates.map((template) => ({
    channel: template.channel,
    availability: getAvailability(context, stay, template),
    ...renderStayMessage(template, values),
  }));
  return { items, nextCursor: null };
}
