import { waitFor } from "@testing-library/react-native";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { apiClient } from "@/lib/api";
import { startLiveUpdates } from "@/lib/api/live-updates";
import { signOut } from "@/lib/session";
import { loadTokens } from "@/lib/session/tokens";
import { TEST_PROPERTY, TEST_TOKENS } from "@/testing/fixtures";
import { createSignedInSession } from "@/testing/test-session";
import { createLocalPushService } from "./local-push-service";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({ registerTaskAsync: jest.fn(), BackgroundTaskResult: { Success: 1 } }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = {
  id: "alert-1",
  propertyId: TEST_PROPERTY.id,
  type: "low_battery",
  deviceId: "6f8f19c5-9c78-4ae1-ac5f-62a306017193",
  deviceName: "Room 101 door",
  stayId: null,
  affectedCount: 1,
  referenceTime: null,
  params: { batteryPct: 15 },
};

let stopLiveUpdates;
afterEach(() => stopLiveUpdates?.());

async function createTestService({ isGranted = true, initialAlerts = [] } = {}) {
  const { server, services } = await createSignedInSession();
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: isGranted });
  const pushService = createLocalPushService(services);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;

  async function pollAlerts(items) {
    server.setHandler("GET /alerts", () => ({ body: { items, nextCursor: null } }));
    await runTask();
  }

  /** Resolves with the alert that onAlert reports. */
  async function streamAlert(alert) {
    const reportedAlert = new Promise((resolve) => {
      const unsubscribe = pushService.onAlert((value) => {
        unsubscribe();
        resolve(value);
      });
    });
    stopLiveUpdates = startLiveUpdates(TEST_PROPERTY.id);
    await waitFor(() => expect(server.getRequests("GET /alerts")).toHaveLength(2));
    server.sendEvent("alert", alert);
    return reportedAlert;
  }

  await pollAlerts(initialAlerts);
  return { server, services, pushService, taskName, pollAlerts, streamAlert };
}

function listNotifications() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.content);
}

describe("createLocalPushService", () => {
  it("registers the task that it defined", async () => {
    const { pushService, taskName } = await createTestService();

    await pushService.register();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  it("notifies once for an alert that concurrent polls return", async () => {
    const { pollAlerts } = await createTestService();

    await Promise.all([pollAlerts([ALERT]), pollAlerts([ALERT])]);

    expect(listNotifications()).toMatchObject([{ title: "Low battery: Room 101 door", body: "Battery 15%" }]);
  });

  it("notifies once for an alert that both the stream and a poll report", async () => {
    const { pollAlerts, streamAlert } = await createTestService();

    await streamAlert(ALERT);
    await pollAlerts([ALERT]);

    expect(listNotifications()).toHaveLength(1);
  });

  it("does not notify for alerts that were open at sign-in", async () => {
    const { pollAlerts } = await createTestService({ initialAlerts: [ALERT] });

    await pollAlerts([ALERT]);

    expect(listNotifications()).toEqual([]);
  });

  it("reports an alert to the app without notification permission", async () => {
    const { streamAlert } = await createTestService({ isGranted: false });

    expect(await streamAlert(ALERT)).toEqual(ALERT);
  });

  it("loads the tokens and the API address when the task runs in a new process", async () => {
    const { server, services, pollAlerts } = await createTestService();
    await loadTokens({ ...services.tokenStorage, read: () => Promise.resolve(null) });
    apiClient.defaults.baseURL = `${server.url}/unconfigured`;

    await pollAlerts([ALERT]);

    expect(server.getRequests("GET /alerts")[1].headers).toMatchObject({
      authorization: `Bearer ${TEST_TOKENS.accessToken}`,
      "x-property-id": TEST_PROPERTY.id,
    });
  });

  it("sends no request after sign-out", async () => {
    const { server, pollAlerts } = await createTestService();
    await signOut();

    await pollAlerts([ALERT]);

    expect(server.getRequests("GET /alerts")).toHaveLength(1);
  });

  it("dismisses its notifications at sign-out", async () => {
    await createTestService();

    await signOut();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it("reports the tap that launched the app", async () => {
    const { pushService } = await createTestService();
    const data = { ...ALERT, propertyId: "44019fbf-96ce-4d02-b28e-8422d0d62290" };
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
    const handleOpen = jest.fn();

    pushService.onAlertOpen(handleOpen);

    expect(handleOpen.mock.calls).toMatchObject([[{ type: "low_battery", deviceId: ALERT.deviceId }]]);
  });
});
