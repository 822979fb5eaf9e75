import { expandPlaceholders, formatRoomName, renderMessageBody, type PlaceholderValues } from "@innlatch/domain";
import { formatDisplayTime } from "../../time/hotel-time";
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

export function renderMessage(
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
