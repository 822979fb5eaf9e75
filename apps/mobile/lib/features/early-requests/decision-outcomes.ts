import type { EarlyRequest, LockSyncStatus, MessageLog } from "@innlatch/contracts";
import { formatMaskedKeycode, formatRoomName, type StayStatus } from "@innlatch/domain";
import { formatChannelNames } from "@/lib/features/messages/message-text";
import { formatShortDateTime, isBefore } from "@/lib/time";
import type { RequestCheck } from "./request-checks";

/** A consequence of a decision. `label` is its short form, for a pill. */
export interface Outcome extends RequestCheck {
  label: string;
}

interface OutcomeContext {
  now: string;
  isGatewayConnected: boolean;
}

const STAY_STATUS_CHECKS: Record<Exclude<StayStatus, "booked">, RequestCheck> = {
  in_house: { tone: "success", text: "The guest has checked in" },
  checked_out: { tone: "neutral", text: "The guest has checked out" },
  cancelled: { tone: "neutral", text: "The stay was cancelled later" },
};

/** Whether the arriving guest has no keycode that opens the room at check-in. */
export function isKeycodeMissing({ roomKeycode, stay }: EarlyRequest): boolean {
  return stay.status === "booked" && (roomKeycode === null || isBefore(stay.checkInAt, roomKeycode.validFrom));
}

function formatPendingSyncText(code: string, isGatewayConnected: boolean, isLockOffline: boolean): string {
  if (!isGatewayConnected) {
    return `${code} gets its new time when the gateway is back online`;
  }
  return isLockOffline ? `${code} reaches the door when it's back online` : `${code} is on its way to the door`;
}

export function getKeycodeOutcome(request: EarlyRequest, { now, isGatewayConnected }: OutcomeContext): Outcome {
  const { roomKeycode, roomLocks, stay } = request;
  if (roomKeycode === null) {
    return { tone: "warning", label: "No keycode", text: "The guest has no code for this room yet" };
  }
  const code = `Code ${formatMaskedKeycode(roomKeycode.last2)}`;
  const startTime = formatShortDateTime(roomKeycode.validFrom, now);
  const isLockOffline = roomLocks.some((lock) => !lock.online);
  const hasStatus = (status: LockSyncStatus): boolean => roomKeycode.syncStatuses.includes(status);

  if (isBefore(stay.checkInAt, roomKeycode.validFrom)) {
    return { tone: "warning", label: "Starts later", text: `${code} only works from ${startTime}` };
  }
  if (roomLocks.length === 0) {
    return { tone: "warning", label: "No lock", text: "This room has no lock, so the guest needs a key" };
  }
  if (hasStatus("failed")) {
    return { tone: "danger", label: "Failed", text: `${code} didn't reach the door. Open the stay to fix it` };
  }
  if (hasStatus("suspended")) {
    return { tone: "warning", label: "On hold", text: `${code} waits until the room's current guest checks out` };
  }
  if (hasStatus("pending")) {
    return {
      tone: "warning",
      label: "Pending sync",
      text: formatPendingSyncText(code, isGatewayConnected, isLockOffline),
    };
  }
  if (hasStatus("scheduled")) {
    return isLockOffline && isGatewayConnected
      ? { tone: "warning", label: "Door offline", text: `${code} works from ${startTime} if the door is back online` }
      : { tone: "success", label: "Scheduled", text: `${code} opens the door from ${startTime}` };
  }
  return hasStatus("confirmed")
    ? { tone: "success", label: "Active", text: `${code} opens the door now` }
    : { tone: "warning", label: "Not on the door", text: `${code} isn't on the door` };
}

export function getMessageOutcome({ decisionMessages }: EarlyRequest): Outcome {
  const formatChannels = (status: MessageLog["status"]): string =>
    formatChannelNames(decisionMessages.filter((message) => message.status === status).map(({ channel }) => channel));
  const sentChannels = formatChannels("sent");
  const queuedChannels = formatChannels("queued");
  const failedChannels = formatChannels("failed");

  if (queuedChannels !== "") {
    return { tone: "neutral", label: "Sending", text: `Telling the guest by ${queuedChannels}` };
  }
  if (failedChannels !== "") {
    return sentChannels === ""
      ? { tone: "danger", label: "Failed", text: `The ${failedChannels} failed, so the guest wasn't told` }
      : { tone: "warning", label: "Partly sent", text: `Guest told by ${sentChannels} · the ${failedChannels} failed` };
  }
  return sentChannels === ""
    ? { tone: "warning", label: "Not sent", text: "The message was switched off, so the guest wasn't told" }
    : { tone: "success", label: "Sent", text: `Guest told by ${sentChannels}` };
}

function listApprovalChecks(request: EarlyRequest, context: OutcomeContext): RequestCheck[] {
  const { stay, previousRoomName, approvedTime } = request;
  const checks: RequestCheck[] = [];
  if (previousRoomName !== null) {
    checks.push({ tone: "neutral", text: `Moved from ${formatRoomName(previousRoomName)}` });
  }
  if (stay.status !== "booked") {
    return [...checks, STAY_STATUS_CHECKS[stay.status]];
  }
  if (stay.checkInAt !== approvedTime) {
    checks.push({
      tone: "neutral",
      text: `Check-in has since changed to ${formatShortDateTime(stay.checkInAt, context.now)}`,
    });
  }
  return [...checks, getKeycodeOutcome(request, context), getMessageOutcome(request)];
}

export function listDecisionChecks(request: EarlyRequest, context: OutcomeContext): RequestCheck[] {
  if (request.status === "approved") {
    return listApprovalChecks(request, context);
  }
  return request.systemDeclineCause === null
    ? [getMessageOutcome(request)]
    : [{ tone: "neutral", text: "No message was sent" }];
}
