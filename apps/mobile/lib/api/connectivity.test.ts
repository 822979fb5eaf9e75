import NetInfo from "@react-native-community/netinfo";
import { waitFor } from "@testing-library/react-native";
import { createErrorResponse } from "@/testing/stub-server";
import { createSignedInSession } from "@/testing/test-session";
import { apiClient } from "./client";
import { startConnectivityMonitor } from "./connectivity-monitor";
import { getIsOnline } from "./connectivity-store";

let stopMonitor;
beforeEach(() => {
  stopMonitor = startConnectivityMonitor();
});
afterEach(() => stopMonitor());

it.each([
  [false, false],
  [true, true],
  [true, null],
])("has isOnline %s when NetInfo reports isConnected %s", (expectedIsOnline, isConnected) => {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  listener({ isConnected });

  expect(getIsOnline()).toBe(expectedIsOnline);
});

it.each([
  ["a dropped connection", "disconnect"],
  ["a proxy's 502", { status: 502, body: "Bad Gateway" }],
])("goes offline after %s", async (_description, response) => {
  const { server } = await createSignedInSession();
  server.setHandler("GET /stays", () => response);

  await expect(apiClient.get("/stays")).rejects.toMatchObject({ code: "network_error" });

  expect(getIsOnline()).toBe(false);
});

it("goes offline after a timeout", async () => {
  const { server } = await createSignedInSession();
  server.setHandler("GET /stays", () => "no_response");

  await expect(apiClient.get("/stays", { timeout: 20 })).rejects.toMatchObject({ code: "timeout" });

  expect(getIsOnline()).toBe(false);
});

it("stays online after an error response", async () => {
  const { server } = await createSignedInSession();
  server.setHandler("GET /stays", () => createErrorResponse(500, "internal_error"));

  await expect(apiClient.get("/stays")).rejects.toMatchObject({ code: "internal_error" });

  expect(getIsOnline()).toBe(true);
});

it("recovers when GET /health answers", async () => {
  const { server } = await createSignedInSession();
  server.setHandler("GET /stays", () => "disconnect");

  await Promise.allSettled([apiClient.get("/stays")]);

  await waitFor(() => expect(getIsOnline()).toBe(true));
  expect(server.getRequests("GET /health")).not.toHaveLength(0);
});
