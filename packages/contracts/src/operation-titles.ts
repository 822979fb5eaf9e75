import {
  capitalizePhrase,
  DEFAULT_DEVICE_NAMES,
  formatDeviceName,
  formatMaskedKeycode,
  formatSpaceName,
} from "@innlatch/domain";
import type { Operation, OperationAction } from "./operations";

/** The fields from which the app and the CSV export format an operation. */
export type DescribedOperation = Pick<
  Operation,
  | "action"
  | "params"
  | "result"
  | "error"
  | "actorType"
  | "actorName"
  | "deviceName"
  | "spaceName"
  | "spaceKind"
  | "guestName"
  | "keycodeLast2"
  | "memberName"
>;

interface TitleTerms {
  /** "Room 203 door". Empty where the screen already names the device, like `door`. */
  device: string;
  /** "Room 203" for a lock with the default name, and otherwise the same as `device`. */
  door: string;
  /** Empty when the operation names no space. */
  space: string;
  guest: string;
  member: string;
  code: string;
}

type TitleFormatter = (terms: TitleTerms, operation: DescribedOperation) => string;

/** An action that is pending or failed reads as a request ("Unlock Room 203"), never as a fact. */
function selectByResult(formatDone: TitleFormatter, formatRequest: TitleFormatter): TitleFormatter {
  return (terms, operation) => (operation.result === "done" ? formatDone : formatRequest)(terms, operation);
}

function formatPhrase(preposition: string, term: string): string {
  return term === "" ? "" : `${preposition} ${term}`;
}

function formatSetpoint({ params }: DescribedOperation): string {
  return params.temperatureC === undefined ? "" : `to ${params.temperatureC} °C`;
}

function formatStayChange({ guest, space }: TitleTerms, { params }: DescribedOperation): string {
  if (params.previousSpaceId !== undefined) {
    return `${guest} moved ${formatPhrase("to", space)}`;
  }
  const hasNewDates = params.changedFields?.some((field) => field === "checkInAt" || field === "checkOutAt");
  return `${guest}'s ${hasNewDates ? "dates" : "stay"} changed`;
}

const TITLE_FORMATTERS: Record<OperationAction, TitleFormatter> = {
  lock: selectByResult(
    ({ door }) => `${door} locked`,
    ({ door }) => `Lock ${door}`,
  ),
  unlock: selectByResult(
    ({ door }) => `${door} unlocked`,
    ({ door }) => `Unlock ${door}`,
  ),
  turn_on: selectByResult(
    ({ device }) => `${device} turned on`,
    ({ device }) => `Turn on ${device}`,
  ),
  turn_off: selectByResult(
    ({ device }) => `${device} turned off`,
    ({ device }) => `Turn off ${device}`,
  ),
  set_temperature: selectByResult(
    ({ device }, operation) => `${device || "Temperature"} set ${formatSetpoint(operation)}`,
    ({ device }, operation) => `Set ${device || "temperature"} ${formatSetpoint(operation)}`,
  ),
  keypad_entry: ({ door, code }, { actorType }) =>
    `${door} opened with ${actorType === "system" ? "a code set on the lock" : code}`,
  wrong_code: ({ door }) => `Wrong code ${formatPhrase("at", door)}`,
  manual_unlock: ({ door }) => `${door} unlocked by hand`,
  manual_lock: ({ door }) => `${door} locked by hand`,
  jam: ({ device }) => `${device} jammed`,
  keycode_issue: ({ code, space }) => `Issued ${code} ${formatPhrase("for", space)}`,
  keycode_revoke: ({ code, space }) => `Asked to revoke ${code} ${formatPhrase("for", space)}`,
  keycode_add: selectByResult(
    ({ code, door }) => `Added ${code} ${formatPhrase("to", door)}`,
    ({ code, door }) => `Add ${code} ${formatPhrase("to", door)}`,
  ),
  keycode_update: selectByResult(
    ({ code, door }) => `Changed the dates of ${code} ${formatPhrase("at", door)}`,
    ({ code, door }) => `Change the dates of ${code} ${formatPhrase("at", door)}`,
  ),
  keycode_suspend: selectByResult(
    ({ code, door }) => `Held back ${code} ${formatPhrase("from", door)}`,
    ({ code, door }) => `Hold back ${code} ${formatPhrase("from", door)}`,
  ),
  keycode_remove: selectByResult(
    ({ code, door }) => `Removed ${code} ${formatPhrase("from", door)}`,
    ({ code, door }) => `Remove ${code} ${formatPhrase("from", door)}`,
  ),
  access_allow: ({ door }) => `${door} access on`,
  access_deny: ({ door }) => `${door} access off`,
  access_link_reset: (_terms, { guestName }) => `${guestName ? `${guestName}'s` : ""} guest link reset`,
  check_in: ({ guest, space }) => `${guest} checked in ${formatPhrase("to", space)}`,
  check_out: ({ guest, space }) => `${guest} checked out ${formatPhrase("of", space)}`,
  stay_create: ({ guest, space }) => `${space || "Room"} booked for ${guest}`,
  stay_change: formatStayChange,
  stay_cancel: ({ guest }) => `${guest}'s stay cancelled`,
  early_request: selectByResult(
    ({ guest }) => `Early check-in requested for ${guest}`,
    ({ guest }) => `Request early check-in for ${guest}`,
  ),
  early_approve: ({ guest }) => `Early check-in approved for ${guest}`,
  early_decline: ({ guest }, { actorType }) =>
    `Early check-in ${actorType === "system" ? "request closed" : "declined"} for ${guest}`,
  gateway_offline: () => "Gateway went offline",
  gateway_online: () => "Gateway came back online",
  device_offline: ({ device }) => `${device} went offline`,
  device_online: ({ device }) => `${device} came back online`,
  gateway_pair: () => "Gateway paired",
  property_create: () => "Property created",
  property_update: () => "Property settings changed",
  property_delete: () => "Property deleted",
  space_create: ({ space }) => `${space || "Room or area"} added`,
  space_update: ({ space }) => `${space || "Room or area"} edited`,
  space_delete: ({ space }) => `${space || "Room or area"} deleted`,
  device_create: ({ device }) => `${device || "Device"} added`,
  device_update: ({ device }) => `${device || "Device"} edited`,
  device_delete: ({ device }) => `${device || "Device"} deleted`,
  template_update: () => "Message template edited",
  member_invite: (_terms, { memberName }) => `${memberName ?? "Someone"} invited to the staff`,
  member_invitation_cancel: (_terms, { memberName }) => `Invitation ${memberName ? `for ${memberName} ` : ""}cancelled`,
  member_join: (_terms, { memberName }) => `${memberName ?? "Someone"} joined the staff`,
  member_update: ({ member }) => `${member}'s profile changed`,
  member_role_change: ({ member }, { params }) => `${member}'s role changed ${formatPhrase("to", params.role ?? "")}`,
  member_deactivate: ({ member }) => `${member} deactivated`,
  member_reactivate: ({ member }) => `${member} reactivated`,
  deletion_request: ({ member }, { guestName }) => `Data deletion requested for ${guestName ?? member}`,
  deletion_request_cancel: ({ member }, { guestName }) => `Data deletion cancelled for ${guestName ?? member}`,
  member_erase: () => "A staff member's personal data erased",
  guest_erase: () => "A guest's personal data erased",
  history_export: () => "History exported",
};

export function formatOperationSpace({ spaceName, spaceKind }: DescribedOperation): string | null {
  return spaceName === null || spaceKind === null ? null : formatSpaceName({ name: spaceName, kind: spaceKind });
}

export function formatOperationDevice({ deviceName, spaceName, spaceKind }: DescribedOperation): string | null {
  return deviceName === null || spaceName === null || spaceKind === null
    ? deviceName
    : formatDeviceName({ name: deviceName, spaceName, spaceKind });
}

function getTitleTerms(operation: DescribedOperation): TitleTerms {
  const { deviceName, guestName, memberName, keycodeLast2 } = operation;
  const device = formatOperationDevice(operation) ?? "a device";
  const space = formatOperationSpace(operation) ?? "";
  return {
    device,
    door: deviceName === DEFAULT_DEVICE_NAMES.lock ? space : device,
    space,
    guest: guestName ?? "a guest",
    member: memberName ?? "a staff member",
    code: keycodeLast2 === null ? "a keycode" : formatMaskedKeycode(keycodeLast2),
  };
}

function formatTitle(operation: DescribedOperation, terms: TitleTerms): string {
  // An installed app can be older than its server.
  return operation.action in TITLE_FORMATTERS
    ? capitalizePhrase(TITLE_FORMATTERS[operation.action](terms, operation).trim())
    : "Other activity";
}

/** The operation as a sentence, such as "Room 203 opened with ••••47". */
export function formatOperationTitle(operation: DescribedOperation): string {
  return formatTitle(operation, getTitleTerms(operation));
}

/** formatOperationTitle for the device's own screen, such as "Opened with ••••47". */
export function formatOperationTitleWithoutDevice(operation: DescribedOperation): string {
  return formatTitle(operation, { ...getTitleTerms(operation), device: "", door: "" });
}
