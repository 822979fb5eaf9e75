import type { AlertParams, AlertType, KeycodeAlertCause } from "./alerts";
import { formatRoomName } from "./spaces";
import type { TemplateEvent } from "./templates";

/** The fields of an Alert that its wording uses. */
export interface AlertValues {
  type: AlertType;
  deviceName: string | null;
  guestName: string | null;
  roomName: string | null;
  occupantName: string | null;
  affectedCount: number;
  referenceTime: string | null;
  params: AlertParams;
}

export interface AlertText {
  /** Heads a list row, beside the icon of the alert's type. */
  title: string;
  /** Stands alone, as the title of a notification or the subject of an e-mail. */
  headline: string;
  detail: string;
}

const CAUSE_TEXTS: Record<KeycodeAlertCause, string> = {
  no_free_slot: "the lock is full",
  refused: "the lock refused",
  code_missing: "resend the keycode",
  slot_unknown: "delete it at the lock",
  lock_offline: "the lock is offline",
  timeout: "the lock isn't answering",
};

const MESSAGE_NAMES: Record<TemplateEvent, string> = {
  keycode_issued: "Keycode",
  early_invitation: "Early check-in",
  early_approved: "Approval",
  early_declined: "Decline",
  checkout_reminder: "Reminder",
};

function createText(headline: string, detailParts: (string | false)[], title = headline): AlertText {
  return { title, headline, detail: detailParts.filter(Boolean).join(" · ") };
}

/** The wording of an alert in the app, in notifications and in e-mail. `formatTime` receives `referenceTime`. */
export function describeAlert(alert: AlertValues, formatTime: (instant: string) => string): AlertText {
  const { affectedCount, params } = alert;
  const device = alert.deviceName ?? "A device";
  const guest = alert.guestName ?? "A guest";
  const room = formatRoomName(alert.roomName ?? "");
  const time = alert.referenceTime === null ? "" : formatTime(alert.referenceTime);
  const keycodes = affectedCount === 1 ? "Keycode" : `${affectedCount} keycodes`;
  const keycodeDetail = [affectedCount === 1 ? guest : `Including ${guest}'s`, CAUSE_TEXTS[params.cause ?? "timeout"]];

  switch (alert.type) {
    case "low_battery": {
      const level = params.batteryPct === undefined ? "Battery low" : `Battery ${params.batteryPct}%`;
      const occupancy = params.isRoomOccupied ? "guest in house" : time !== "" && `guest arrives ${time}`;
      return createText(`Low battery: ${device}`, [level, occupancy], device);
    }
    case "device_offline": {
      const headline = affectedCount === 1 ? `${device} is offline` : `${affectedCount} devices are offline`;
      return createText(headline, [`Since ${time}`]);
    }
    case "gateway_offline": {
      const syncStatus = affectedCount > 0 && `${affectedCount === 1 ? "1 keycode" : keycodes} waiting`;
      return createText("Gateway is offline", [`Since ${time}`, syncStatus]);
    }
    case "lock_jammed":
      return createText(`${device} is jammed`, ["Check the bolt at the door"]);
    case "keycode_not_installed":
      return createText(`${keycodes} not on ${device}`, keycodeDetail);
    case "keycode_not_removed": {
      const oldKeycodes = affectedCount === 1 ? "Old keycode" : `${affectedCount} old keycodes`;
      return createText(`${oldKeycodes} still on ${device}`, keycodeDetail);
    }
    case "keycode_suspended":
      return createText(`${room} is still occupied`, [
        `${guest}'s keycode won't open it until ${alert.occupantName ?? "the previous guest"} is checked out`,
      ]);
    case "message_failed": {
      const messageName = params.messageEvent === undefined ? "Guest" : MESSAGE_NAMES[params.messageEvent];
      return createText(`${messageName} ${params.messageChannel === "email" ? "e-mail" : "SMS"} failed`, [guest, room]);
    }
    case "early_request":
      return createText(`Early check-in · ${room}`, [`${guest} asks for ${time}`]);
    case "early_request_room_vacated":
      return createText(`${room} is now vacated`, [`${guest} asks for ${time}`]);
  }
}
