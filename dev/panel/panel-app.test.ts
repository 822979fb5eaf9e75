import { useFakeClock } from "@innlatch/gateway/testing/test-environment";
import axios from "axios";
import { expect, it, onTestFinished, vi } from "vitest";
import { waitForListeningPort } from "../backend/listening-port";
import { FakeDeviceDriver } from "../fake-gateway/fake-device-driver";
import { AUTO_LOCK_DELAY_MS } from "../fake-gateway/fake-hardware";
import { createPanelApp } from "./panel-app";

const GATEWAY_PATH = "/gateways/property-1";
const LOCK_PATH = `${GATEWAY_PATH}/devices/lock-1`;
const LIGHT_PATH = `${GATEWAY_PATH}/devices/${encodeURIComponent("floor 1/light:0")}`;

async function startTestPanel({ smsMessages = [], emailMessages = [] } = {}) {
  const driver = new FakeDeviceDriver();
  driver.addDevice({ gatewayDeviceId: "lock-1", type: "lock", slots: { 1: "048291" } });
  driver.addDevice({ gatewayDeviceId: "floor 1/light:0", type: "light", energyKwh: 2 });
  const gateway = {
    driver,
    isConnected: true,
    setConnected: (isConnected) => Object.assign(gateway, { isConnected }),
    waitUntilConnected: vi.fn(),
  };
  const devices = [
    { gatewayDeviceId: "lock-1", name: "Door", spaceName: "10" },
    { gatewayDeviceId: "floor 1/light:0", name: "Light", spaceName: "2" },
  ];
  const propertyGateways = [{ propertyId: "property-1", propertyName: "Harbour House", gateway, devices }];
  const server = createPanelApp({
    gateways: {
      list: async () => propertyGateways,
      find: async (propertyId) => propertyGateways.find((candidate) => candidate.propertyId === propertyId),
    },
    smsInbox: { messages: smsMessages },
    emailInbox: { messages: emailMessages },
  }).listen(0, "127.0.0.1");
  onTestFinished(() => server.close());
  const baseURL = `http://127.0.0.1:${await waitForListeningPort(server)}`;
  return { client: axios.create({ baseURL, proxy: false, validateStatus: null }), driver, gateway };
}

it("sets the mode without changing isConnected", async () => {
  const { client } = await startTestPanel();

  const response = await client.patch(GATEWAY_PATH, { mode: "timeout" });

  expect(response).toMatchObject({ status: 200, data: { mode: "timeout", isConnected: true } });
});

it("disconnects the gateway", async () => {
  const { client, gateway } = await startTestPanel();

  await client.patch(GATEWAY_PATH, { isConnected: false });

  expect(gateway.isConnected).toBe(false);
});

it("waits for the handshake when it connects the gateway", async () => {
  const { client, gateway } = await startTestPanel();

  await client.patch(GATEWAY_PATH, { isConnected: true });

  expect(gateway.waitUntilConnected).toHaveBeenCalledOnce();
});

it("returns the state of a device whose id needs URL encoding", async () => {
  const { client } = await startTestPanel();

  expect(await client.get(LIGHT_PATH)).toMatchObject({ status: 200, data: { online: true, state: { isOn: false } } });
});

it.each([{ online: false }, { batteryPct: 15 }, { batteryPct: 255 }, { rssiDbm: null }, { slotCount: 0 }])(
  "updates the device with %j",
  async (patch) => {
    const { client } = await startTestPanel();
    const { data: previousDevice } = await client.get(LOCK_PATH);

    const response = await client.patch(LOCK_PATH, patch);

    expect(response.data).toEqual({ ...previousDevice, ...patch });
  },
);

it.each([
  ["048291", true],
  [" 048 291 ", true],
  ["48291", false],
])("answers keypad code %j with isAccepted %s", async (code, isAccepted) => {
  const { client } = await startTestPanel();

  expect((await client.post(`${LOCK_PATH}/keypad`, { code })).data).toEqual({ isAccepted });
});

it("locks a door again after a keypad entry", async () => {
  const { client, driver } = await startTestPanel();
  useFakeClock();
  await client.post(`${LOCK_PATH}/keypad`, { code: "048291" });

  vi.advanceTimersByTime(AUTO_LOCK_DELAY_MS);

  expect(driver.getDevice("lock-1").state.isLocked).toBe(true);
});

it("does not lock a door that jammed after a keypad entry", async () => {
  const { client, driver } = await startTestPanel();
  useFakeClock();
  await client.post(`${LOCK_PATH}/keypad`, { code: "048291" });
  driver.jamLock("lock-1");

  vi.advanceTimersByTime(AUTO_LOCK_DELAY_MS);

  expect(driver.getDevice("lock-1").state.isLocked).toBe(false);
});

it.each([
  ["patch", GATEWAY_PATH, { mode: "silent" }, "mode"],
  ["patch", GATEWAY_PATH, { connected: false }, "body"],
  ["patch", LOCK_PATH, { battery: 15 }, "body"],
  ["patch", LOCK_PATH, { batteryPct: "low" }, "batteryPct"],
  ["patch", LOCK_PATH, { slotCount: -1 }, "slotCount"],
  ["patch", LIGHT_PATH, { slotCount: 5 }, "slotCount"],
  ["post", `${LOCK_PATH}/keypad`, { code: 48291 }, "code"],
  ["post", `${LIGHT_PATH}/keypad`, { code: "048291" }, "code"],
  ["post", `/page${LIGHT_PATH}/actions`, { action: "jam" }, "action"],
])("returns 422 for %s %s with %j", async (method, url, data, field) => {
  const { client } = await startTestPanel();

  const response = await client.request({ method, url, data });

  expect(response).toMatchObject({ status: 422, data: { fields: { [field]: expect.any(String) } } });
});

it.each(["application/json", "text/plain"])("returns 400 for a malformed %s body", async (contentType) => {
  const { client } = await startTestPanel();

  const response = await client.patch(GATEWAY_PATH, Buffer.from("{"), { headers: { "content-type": contentType } });

  expect(response).toMatchObject({ status: 400, data: { code: "bad_request" } });
});

it.each(["/gateways/unknown/devices/lock-1", `${GATEWAY_PATH}/devices/unknown`, "/unknown"])(
  "returns 404 for GET %s",
  async (url) => {
    const { client } = await startTestPanel();

    expect(await client.get(url)).toMatchObject({ status: 404, data: { code: "not_found" } });
  },
);

it("lists SMS messages oldest first", async () => {
  const smsMessages = ["First", "Second"].map((body) => ({ to: "+447700900318", body }));
  const { client } = await startTestPanel({ smsMessages });

  expect((await client.get("/sms")).data).toEqual({ items: smsMessages });
});

it("lists e-mails with their subject and text body", async () => {
  const email = { to: "amara@example.com", subject: "Your code", body: "Hello" };
  const { client } = await startTestPanel({ emailMessages: [{ ...email, html: "<p>Hello</p>" }] });

  expect((await client.get("/emails")).data).toEqual({ items: [email] });
});

it("sorts the page's devices naturally by space", async () => {
  const { client } = await startTestPanel();

  const { data } = await client.get(`/page${GATEWAY_PATH}/devices`);

  expect(data.items.map((device) => device.spaceName)).toEqual(["Room 2", "Room 10"]);
});

it("serves every asset of the page from its own origin", async () => {
  const { client } = await startTestPanel();

  const { data: html } = await client.get("/");

  const assetUrls = [...html.matchAll(/(?:href|src)="([^"]+)"/g)].map((match) => match[1]);
  expect(assetUrls.filter((url) => !/^\/\w/.test(url))).toEqual([]);
  const responses = await Promise.all(assetUrls.map((url) => client.get(url)));
  expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200]));
});
