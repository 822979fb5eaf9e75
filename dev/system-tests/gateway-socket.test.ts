import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { GATEWAY_SOCKET_PATH, GATEWAY_SUBPROTOCOL, gatewayMessageSchema } from "@innlatch/contracts/gateway";
import { range } from "es-toolkit";
import fc from "fast-check";
import { describe, expect } from "vitest";
import { WebSocket } from "ws";
import {
  createApiClient,
  createTestHotel,
  createTestKeycode,
  createTestStay,
  fetchOperations,
  insertTestOperations,
  setGatewayConnected,
} from "../testing";
import { createApiTest } from "../testing/api-test";
import { rejectRows } from "./support/database-faults";
import { createEventsMessage, createGatewaySecret, createLockReport, GatewaySocket } from "./support/gateway-socket";
import { createLogRecorder } from "./support/log-recorder";
import { createMutationArbitrary, getFuzzParameters } from "./support/malformed-values";

const POLICY_VIOLATION = 1008;
const { logger, logLines: errorLines } = createLogRecorder("error");

const it = createApiTest({ logger });

function createDoorEvent({ lock }, action) {
  return { type: "door_event", gatewayDeviceId: lock.gatewayDeviceId, action, slotIndex: null, keycodeId: null };
}

/** Disconnects the hotel's gateway, and returns a valid message of each kind about its lock, a keycode and a command. */
async function createSampleMessages(hotel) {
  await setGatewayConnected(hotel, false);
  const { id: deviceId, spaceId, gatewayDeviceId } = hotel.lock;
  const { id: keycodeId } = await createTestKeycode(hotel, await createTestStay(hotel));
  const command = { action: "lock", deviceId, spaceId, isPending: true, expiresAt: new Date("2999-01-01") };
  const [operationId] = await insertTestOperations(hotel, [command]);
  const payloads = [
    { type: "command_result", operationId, error: null },
    { type: "automatic_lock", gatewayDeviceId, cause: "relock", error: null },
    { type: "door_event", gatewayDeviceId, action: "keypad_entry", slotIndex: 1, keycodeId },
    { type: "lock_sync", keycodeId, gatewayDeviceId, version: 1, status: "confirmed", slotIndex: 1, error: null },
  ];
  return [
    { type: "device_states", devices: [{ ...createLockReport(gatewayDeviceId), batteryPct: 50, energyKwh: 1 }] },
    { type: "keycode_ack", revision: 1, storedKeycodeIds: [keycodeId], missingKeycodeIds: [keycodeId] },
    ...payloads.map((payload) => createEventsMessage([payload])),
  ];
}

describe("malformed input", () => {
  it("closes the socket exactly when a generated message is invalid", { timeout: 600_000 }, async ({ hotel }) => {
    const samples = await createSampleMessages(hotel);
    const secret = await createGatewaySecret(hotel);
    errorLines.length = 0;

    await fc.assert(
      fc.asyncProperty(fc.oneof(...samples.map(createMutationArbitrary)), async (message = null) => {
        const gateway = await GatewaySocket.connect(hotel, secret);
        await gateway.deliverMessages(message);
        expect(gateway.closeCode).toBe(gatewayMessageSchema.safeParse(message).success ? null : POLICY_VIOLATION);
      }),
      getFuzzParameters(120, GATEWAY_SOCKET_PATH),
    );

    for (const path of [
      "/devices",
      "/devices/discovered",
      "/dashboard",
      "/keycodes",
      "/operations",
      "/operations.csv",
    ]) {
      expect((await hotel.client.get(path)).status, path).toBe(200);
    }
    expect(errorLines).toEqual([]);
  });

  it.for([
    ["truncated JSON", '{"type":"heart'],
    ["an empty message", ""],
    ["binary data", Buffer.from([0xff, 0x00, 0xfe])],
    ["deeply nested JSON", "[".repeat(100_000) + "]".repeat(100_000)],
    ["a second handshake", JSON.stringify({ type: "handshake", storeId: randomUUID(), softwareVersion: "test" })],
  ])("closes the socket for %s", async ([, data], { hotel }) => {
    const gateway = await GatewaySocket.connect(hotel);

    gateway.socket.send(data);

    await expect.poll(() => gateway.closeCode).toBe(POLICY_VIOLATION);
  });

  it("closes the socket for a message before the handshake, without sending anything", async ({ hotel }) => {
    const gateway = await GatewaySocket.open(hotel, await createGatewaySecret(hotel));

    await gateway.deliverMessages({ type: "heartbeat" });

    expect(gateway).toMatchObject({ closeCode: POLICY_VIOLATION, messages: [] });
  });

  it("refuses an access token as the gateway's secret", async ({ hotel }) => {
    await expect(GatewaySocket.open(hotel, hotel.admin.session.accessToken)).rejects.toThrow("401");
  });

  it.for(["GET", "HEAD"])("returns 404 for %s without an upgrade", async (method, { backend, hotel }) => {
    const client = createApiClient(backend.url, { accessToken: await createGatewaySecret(hotel) });
    const headers = { "Sec-WebSocket-Protocol": GATEWAY_SUBPROTOCOL };

    expect(await client.request({ method, url: GATEWAY_SOCKET_PATH, headers })).toMatchObject({ status: 404 });
  });

  it("refuses an upgrade on any other route", async ({ backend }) => {
    await expect(once(new WebSocket(`${backend.url}/health`), "open")).rejects.toThrow("400");
  });
});

it("changes nothing at another property whose ids a gateway names", async ({ backend, hotel }) => {
  const otherHotel = await createTestHotel(backend);
  const messages = await createSampleMessages(otherHotel);
  const secret = await createGatewaySecret(hotel);
  async function readOtherRows() {
    const { rows } = await backend.context.pool.query(
      `SELECT keycodes::text, stays::text, lock_syncs::text, device_reports::text, operations::text
       FROM keycodes JOIN stays ON stays.id = stay_id JOIN lock_syncs ON keycode_id = keycodes.id, device_reports, operations
       WHERE $1 = ALL(ARRAY[keycodes.property_id, device_reports.property_id, operations.property_id])
       ORDER BY operations.id`,
      [otherHotel.property.id],
    );
    return rows;
  }
  const expectedRows = await readOtherRows();

  for (const message of messages) {
    const gateway = await GatewaySocket.connect(hotel, secret);
    await gateway.deliverMessages(message);
    expect(gateway.closeCode).toBeNull();
  }

  expect(expectedRows).not.toEqual([]);
  expect(await readOtherRows()).toEqual(expectedRows);
});

it("sends a gateway no keycode or command of another property", async ({ backend, hotel }) => {
  const otherHotel = await createTestHotel(backend);
  const otherStay = await createTestStay(otherHotel);
  await createTestKeycode(otherHotel, otherStay);
  const gateway = await GatewaySocket.connect(hotel);

  await createTestKeycode(otherHotel, otherStay);
  await otherHotel.client.post(`/devices/${otherHotel.lock.id}/commands`, { action: "unlock" });
  const ownKeycode = await createTestKeycode(hotel, await createTestStay(hotel));

  const listKeycodeIds = () => new Set(gateway.messages.flatMap(({ keycodes = [] }) => keycodes.map(({ id }) => id)));
  await expect.poll(listKeycodeIds).toEqual(new Set([ownKeycode.id]));
  expect(gateway.messages.filter(({ type }) => type === "command")).toEqual([]);
});

describe("events", () => {
  it("are recorded once when they are sent twice", async ({ hotel }) => {
    const gateway = await GatewaySocket.connect(hotel);
    const message = createEventsMessage([createDoorEvent(hotel, "jam")]);

    await gateway.deliverMessages(message, message);

    expect(await fetchOperations(hotel, { kind: "door_event" })).toHaveLength(1);
  });

  it("from a fast clock are not recorded in the future", async ({ hotel }) => {
    const gateway = await GatewaySocket.connect(hotel);

    await gateway.deliverMessages(createEventsMessage([createDoorEvent(hotel, "jam")], new Date("2999-01-01")));

    const [operation] = await fetchOperations(hotel, { kind: "door_event" });
    expect(Date.parse(operation.at)).toBeLessThanOrEqual(Date.now());
  });

  it("after one that always fails are recorded, and that one is recorded once its fault ends", async ({
    backend,
    hotel,
  }) => {
    const listActions = async () => (await fetchOperations(hotel, { kind: "door_event" })).map(({ action }) => action);
    const acceptRows = await rejectRows(backend, "operations", "action = 'jam'");
    const gateway = await GatewaySocket.connect(hotel);
    const payloads = ["manual_unlock", "jam", "manual_lock"].map((action) => createDoorEvent(hotel, action));

    await gateway.deliverMessages(createEventsMessage(payloads));
    const actionsDuringFault = await listActions();
    await acceptRows();

    expect(gateway.messages).toContainEqual({ type: "events_ack", sequence: 3 });
    expect(actionsDuringFault).toEqual(["manual_lock", "manual_unlock"]);
    await expect.poll(listActions).toEqual(["jam", "manual_lock", "manual_unlock"]);
  });
});

describe("while a heartbeat waits behind a backlog", () => {
  it("the gateway gets an acknowledgement for each transaction", async ({ hotel }) => {
    const gateway = await GatewaySocket.connect(hotel);

    await gateway.deliverMessages(createEventsMessage(range(60).map(() => createDoorEvent(hotel, "wrong_code"))));

    const acknowledgements = gateway.messages.filter(({ type }) => type === "events_ack");
    expect(acknowledgements.map(({ sequence }) => sequence)).toEqual([25, 50, 60]);
  });

  it("device reports keep the gateway online", async ({ backend, hotel }) => {
    const gateway = await GatewaySocket.connect(hotel);
    const queryGateway = (statement) =>
      backend.context.pool.query(`${statement} WHERE property_id = $1`, [hotel.property.id]);
    await queryGateway("UPDATE gateways SET last_seen_at = now() - interval '16 seconds'");
    const sentAtMs = Date.now();

    gateway.sendMessage({ type: "device_states", devices: [createLockReport(hotel.lock.gatewayDeviceId)] });

    await expect
      .poll(async () => (await queryGateway("SELECT last_seen_at FROM gateways")).rows[0].last_seen_at.getTime())
      .toBeGreaterThanOrEqual(sentAtMs);
  });
});
