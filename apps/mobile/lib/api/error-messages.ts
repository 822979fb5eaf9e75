import type { ErrorDetails, StayReference } from "@innlatch/contracts";
import { formatRoomName, MAX_ACTIVE_KEYCODES_PER_STAY } from "@innlatch/domain";
import { formatCount } from "@/lib/text";
import { formatDateRange, formatDateTime } from "@/lib/time";
import { ApiError, type ApiErrorCode } from "./api-error";

export const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  already_decided: "Someone else has already decided this request.",
  bad_request: "That didn't go through. Check the details and try again.",
  deactivated: "Your account has been deactivated. Ask your hotel's admin to restore it.",
  device_id_in_use: "Another device already has this ID.",
  forbidden: "Only an admin can do this.",
  gateway_not_paired: "This hotel has no gateway yet. An admin can pair one under More, then Gateway.",
  idempotency_key_reused: "This was already sent. Check the result before trying again.",
  internal_error: "Something went wrong on our side. Try again in a moment.",
  invalid_credentials: "That e-mail and password don't match.",
  invalid_status: "This has changed since you opened it. Check its latest status.",
  invalid_token: "Your session has ended. Sign in again. If you can't, ask your hotel's admin.",
  keycode_limit: `This stay already has ${MAX_ACTIVE_KEYCODES_PER_STAY} active keycodes. Revoke one first.`,
  last_admin: "A hotel needs at least one admin. Make someone else an admin first.",
  member_exists:
    "Someone with this e-mail address is already on the staff list. If they were deactivated, reactivate them there.",
  network_error: "Can't reach Innlatch. Check your connection and try again.",
  not_found: "This is no longer here. It may have been deleted.",
  offline: "You're offline, so nothing was sent. Try again when you're connected.",
  payload_too_large: "That's too much to send at once. Shorten it and try again.",
  property_in_use: "This property still has booked or in-house stays, or active keycodes.",
  rate_limited: "Too many attempts. Wait a few minutes and try again.",
  room_occupied: "Another guest is still in this room.",
  service_unavailable: "Innlatch is unavailable right now. Try again in a moment.",
  space_in_use: "A stay or an active keycode still uses this room or area.",
  space_name_taken: "A room or area already has this name.",
  stay_overlap: "This room is already booked on those dates.",
  template_disabled: "This message is switched off. An admin can switch it on under Templates.",
  timeout: "Innlatch didn't answer in time. Check your connection and try again.",
  token_expired: "Your session has ended. Sign in again.",
  validation_failed: "Check the details and try again.",
};

function formatUsageMessage(subject: string, { stayCount = 0, keycodeCount = 0 }: ErrorDetails): string | undefined {
  const usages = [
    ...(stayCount > 0 ? [formatCount(stayCount, "booked or in-house stay")] : []),
    ...(keycodeCount > 0 ? [formatCount(keycodeCount, "active keycode")] : []),
  ];
  const nextStep = stayCount > 0 ? "Check out or cancel each stay first." : "Revoke each keycode first.";
  return usages.length > 0 ? `${subject} still has ${usages.join(" and ")}. ${nextStep}` : undefined;
}

function formatUnremovedKeycodeMessage({ unremovedKeycodeCount = 0 }: ErrorDetails): string | undefined {
  return unremovedKeycodeCount > 0
    ? `${formatCount(unremovedKeycodeCount, "old keycode")} may still open a door. Get the gateway and locks online, then try again.`
    : undefined;
}

export function formatBookingMessage(stay: StayReference): string {
  const dateRange = formatDateRange(stay.checkInAt, stay.checkOutAt);
  return `${formatRoomName(stay.roomName)} is booked for ${stay.guestName}, ${dateRange}.`;
}

export function formatOccupantMessage(stay: StayReference): string {
  return `${stay.guestName} is still in ${formatRoomName(stay.roomName)}, due out ${formatDateTime(stay.checkOutAt)}.`;
}

function formatDetailedMessage({ code, details, fields }: ApiError): string | undefined {
  const { stay, names } = details;
  switch (code) {
    case "stay_overlap":
      return stay && formatBookingMessage(stay);
    case "room_occupied":
      return stay && formatOccupantMessage(stay);
    case "space_in_use":
      return stay ? formatBookingMessage(stay) : formatUsageMessage("This room or area", details);
    case "property_in_use":
      return formatUsageMessage("This property", details) ?? formatUnremovedKeycodeMessage(details);
    case "space_name_taken":
      return names && `${names.join(", ")} already ${names.length === 1 ? "exists" : "exist"}. Choose another name.`;
    case "validation_failed":
      return Object.values(fields)[0];
    default:
      return undefined;
  }
}

/** The user-facing text for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return "Something went wrong. Try again.";
  }
  return formatDetailedMessage(error) ?? ERROR_MESSAGES[error.code];
}
