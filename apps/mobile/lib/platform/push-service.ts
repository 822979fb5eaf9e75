import type { Alert } from "@innlatch/contracts";

/** The fields of an alert that identify the screen of its subject. */
export type AlertTarget = Pick<Alert, "propertyId" | "type" | "deviceId" | "stayId" | "affectedCount">;

/** Each `on…` function returns the function that unsubscribes. */
export interface PushService {
  /** Enables the delivery of alerts while the app is closed, and resolves with the token of that registration. */
  register: () => Promise<string>;
  /** Reports each new alert once while the app runs, with or without notification permission. */
  onAlert: (callback: (alert: Alert) => void) => () => void;
  /** Reports each tap on a notification, including the one that launched the app. */
  onAlertOpen: (callback: (target: AlertTarget) => void) => () => void;
}

/** `blocked`: the system no longer shows its prompt, so only the phone's settings can grant the permission. */
export type NotificationPermissionStatus = "granted" | "requestable" | "blocked";

export interface NotificationPermission {
  getStatus: () => Promise<NotificationPermissionStatus>;
  /** Shows the system prompt, or opens the phone's settings when the status is `blocked`. */
  requestPermission: () => Promise<void>;
}
