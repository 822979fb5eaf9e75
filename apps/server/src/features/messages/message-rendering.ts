import {
  expandPlaceholders,
  formatMessageMaskedCode,
  formatRoomName,
  renderMessageBody,
  type PlaceholderValues,
  type TemplateEvent,
} from "@innlatch/domain";
import type { Database } from "../../database/database";
import { renderEmailHtml } from "../../emails/email-layout";
import { formatDisplayTime } from "../../time/hotel-time";
import { listActiveKeycodeRows } from "../keycodes/keycode-repository";
import type { PropertyRow } from "../properties/property-repository";
import type { StayRow } from "../stays/stay-repository";
import type { TemplateRow } from "../templates/template-repository";

export interface MessageValues {
  property: PropertyRow;
  stay: StayRow;
  guestUrl: string;
  code: string;
  validFrom: Date;
  validTo: Date;
  reason: string;
}

export interface RenderedMessage {
  subject: string;
  body: string;
}

/** The value of `{code}` outside `keycode_issued`. */
export async function getMaskedCode(database: Database, stay: Pick<StayRow, "id" | "propertyId">): Promise<string> {
  const [keycode] = await listActiveKeycodeRows(database, stay);
  return formatMessageMaskedCode(keycode?.last2);
}

export function renderStayMessage(
  template: Pick<TemplateRow, "channel" | "subject" | "body">,
  { property, stay, guestUrl, code, validFrom, validTo, reason }: MessageValues,
): RenderedMessage {
  const values: PlaceholderValues = {
    guest_name: stay.guestName,
    room: formatRoomName(stay.roomName),
    code,
    valid_from: formatDisplayTime(validFrom, property.timeZone),
    valid_to: formatDisplayTime(validTo, property.timeZone),
    property: property.name,
    reason,
  };
  return {
    subject: expandPlaceholders(template.subject ?? "", values),
    body: renderMessageBody(template, values, guestUrl),
  };
}

/** The HTML part of an e-mail, in which a button replaces the guest link on the last line of `body`. */
export function renderMessageHtml(
  event: TemplateEvent,
  { subject, body }: RenderedMessage,
  { property, guestUrl, code }: MessageValues,
): string {
  return renderEmailHtml({
    propertyName: property.name,
    heading: subject,
    code: event === "keycode_issued" ? code : undefined,
    paragraphs: body
      .slice(0, -guestUrl.length)
      .trim()
      .split(/\n\s*\n/),
    action: { label: "Open your guest page", url: guestUrl },
  });
}
