import { MAX_PAGE_SIZE, type Alert, type Page } from "@innlatch/contracts";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { apiClient, ApiError } from "@/lib/api";
import { subscribeToStream } from "@/lib/api/live-updates";
import { loadStoredSession, useSessionStore } from "@/lib/session";
import { getTokens } from "@/lib/session/tokens";
import {
  createAlertChannel,
  presentAlertNotification,
  setForegroundNotificationBehavior,
  subscribeToNotificationTaps,
} from "./alert-notifications";
import { claimUndeliveredAlerts, clearDeliveredAlerts } from "./delivered-alerts";
import type { PlatformServices } from "./platform-services";
import type { PushService } from "./push-service";

const POLL_TASK_NAME = "innlatch.poll-alerts";
/** The minimum that Android allows. Both systems may wait much longer. */
const POLL_INTERVAL_MINUTES = 15;

type SessionServices = Pick<PlatformServices, "apiBaseUrl" | "tokenStorage">;

/** Least urgent first, so that the most urgent notification ends up on top. */
async function fetchUndeliveredAlerts(): Promise<Alert[]> {
  const { propertyId } = useSessionStore.getState();
  if (propertyId === null) {
    return [];
  }
  try {
    const { data } = await apiClient.get<Page<Alert>>("/alerts", { params: { limit: MAX_PAGE_SIZE } });
    return await claimUndeliveredAlerts(propertyId, data.items.reverse(), "poll");
  } catch (error) {
    // The API client has already reported the outage or ended the session, and the next poll catches up.
    if (error instanceof ApiError) {
      return [];
    }
    throw error;
  }
}

async function deliverAlerts(pendingAlerts: Promise<Alert[]>, callback?: (alert: Alert) => void): Promise<void> {
  for (const alert of await pendingAlerts) {
    callback?.(alert);
    await presentAlertNotification(alert);
  }
}

async function runBackgroundPoll(sessionServices: SessionServices): Promise<BackgroundTask.BackgroundTaskResult> {
  // When the system relaunches a closed app for the task, no component mounts to restore the session.
  if (getTokens() === null) {
    await loadStoredSession(sessionServices);
  }
  await deliverAlerts(fetchUndeliveredAlerts());
  return BackgroundTask.BackgroundTaskResult.Success;
}

/**
 * A PushService without a vendor: local notifications from the event stream, and from a background poll while the app
 * is closed. Call it at the entry point's module scope, where expo-task-manager requires tasks to be defined.
 */
export function createLocalPushService(sessionServices: SessionServices): PushService {
  TaskManager.defineTask(POLL_TASK_NAME, () => runBackgroundPoll(sessionServices));
  setForegroundNotificationBehavior();
  // Notifications name guests, so they leave the phone when the user signs out or switches property.
  useSessionStore.subscribe((state, previousState) => {
    if (previousState.propertyId !== null && state.propertyId !== previousState.propertyId) {
      void Promise.all([Notifications.dismissAllNotificationsAsync(), clearDeliveredAlerts()]);
    }
  });

  return {
    async register() {
      await createAlertChannel();
      await BackgroundTask.registerTaskAsync(POLL_TASK_NAME, { minimumInterval: POLL_INTERVAL_MINUTES });
      // No vendor issues a token. The system identifies the registration by its task name.
      return POLL_TASK_NAME;
    },
    onAlert: (callback) =>
      subscribeToStream((event) => {
        if (event.type === "alert") {
          void deliverAlerts(claimUndeliveredAlerts(event.data.propertyId, [event.data], "stream"), callback);
        } else if (event.type === "open") {
          void deliverAlerts(fetchUndeliveredAlerts(), callback);
        }
      }),
    onAlertOpen: subscribeToNotificationTaps,
  };
}
