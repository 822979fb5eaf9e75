import { sortBy } from "es-toolkit";
import { describe, expect, it, vi } from "vitest";
import {
  createArrivingStay,
  createInstalledKeycode,
  createTestHotel,
  createTestKeycode,
  createTestStay,
  fetchKeycode,
  fetchOperations,
  openTestStream,
  waitForLockSyncStatus,
} from "../testing";
import {
  connectClient,
  holdLock,
  holdPropertyLock,
  rejectRows,
  startProxiedHotel,
  terminateOtherSessions,
} from "./support/database-faults";
import { listLockCodes } from "./support/gateway-controls";
import { createLogRecorder } from "./support/log-recorder";

// Each test starts a backend, which is slow on a busy machine.
vi.setConfig({ testTimeout: 90_000 });

const UNAVAILABLE_RESPONSE = { status: 503, data: { code: "service_unavailable" } };

function addRoom({ client }) {
  return client.post("/spaces", { name: "102", kind: "room", capacity: 2 });
}

describe("while the database is unreachable", () => {
  it("returns 503", async () => {
    const { hotel, proxy } = await startProxiedHotel();

    proxy.setAvailable(false);

    const responses = [await addRoom(hotel), await hotel.client.get("/stays"), await hotel.client.get("/health")];
    expect(responses).toMatchObject([UNAVAILABLE_RESPONSE, UNAVAILABLE_RESPONSE, UNAVAILABLE_RESPONSE]);
  });

  it("accepts a refused write again once the database returns", async () => {
    const { hotel, proxy } = await startProxiedHotel();
    proxy.setAvailable(false);
    await addRoom(hotel);

    proxy.setAvailable(true);

    await expect.poll(() => addRoom(hotel)).toMatchObject({ status: 201 });
  });

  it("loses and repeats no door event", async () => {
    const { hotel, proxy } = await startProxiedHotel();
    const { driver } = hotel.gateway;
    const [gatewaySocket] = hotel.backend.app.websocketServer.clients;

    proxy.setAvailable(false);
    driver.turnLockManually(hotel.lock.gatewayDeviceId, false);
    await expect.poll(() => gatewaySocket.readyState).toBe(gatewaySocket.CLOSED);
    proxy.setAvailable(true);
    driver.turnLockManually(hotel.lock.gatewayDeviceId, true);

    await expect
      .poll(() => fetchOperations(hotel, { kind: "door_event" }))
      .toMatchObject([{ action: "manual_lock" }, { action: "manual_unlock" }]);
  });

  it("survives a job that cannot record its result, and runs later jobs", async () => {
    const smsSender = { send: vi.fn().mockResolvedValue() };
    const { logger, logLines } = createLogRecorder("error");
    const { hotel, proxy } = await startProxiedHotel({ logger, senders: { smsSender } });
    const stay = await createArrivingStay(hotel, 2);
    const sendInvitation = () => hotel.client.post(`/stays/${stay.id}/early-invitation`);
    smsSender.send.mockImplementationOnce(async () => proxy.setAvailable(false));
    await sendInvitation();
    await expect.poll(() => logLines.join()).toContain("The job runner stopped");

    proxy.setAvailable(true);
    await expect.poll(async () => (await sendInvitation()).status).toBeLessThan(300);

    await expect.poll(() => smsSender.send).toHaveBeenCalledTimes(2);
  });
});

describe("when PostgreSQL terminates every connection", () => {
  it("returns 503 for a transaction in progress and stores none of it", async () => {
    const { hotel } = await startProxiedHotel();
    const lock = await holdLock(hotel.backend, "LOCK TABLE operations IN SHARE MODE");
    const response = addRoom(hotel);
    await lock.waitForBlockedSessions();

    await terminateOtherSessions(lock.client);

    expect(await response).toMatchObject(UNAVAILABLE_RESPONSE);
    await lock.commit();
    await expect.poll(() => hotel.client.get("/spaces")).toMatchObject({ data: { items: [{ name: "101" }] } });
  });

  it("ends the streams, so that their clients refetch", async () => {
    const { hotel } = await startProxiedHotel();
    const stream = await openTestStream(hotel);

    await terminateOtherSessions(await connectClient(hotel.backend));

    await expect.poll(() => stream.events.at(-1).type).toBe("reconnect");
  });
});

it("delivers a revocation that was published to a half-open LISTEN connection", async () => {
  const { hotel, proxy } = await startProxiedHotel();
  const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));
  expect(proxy.freezeConnections("LISTEN innlatch_events")).toBe(1);

  await hotel.client.delete(`/keycodes/${keycode.id}`);

  await expect.poll(() => listLockCodes(hotel), { timeout: 40_000 }).toEqual([]);
  await waitForLockSyncStatus(hotel, keycode, "removed");
});

describe("when a stalled process holds a property's lock", () => {
  it("has a limit on lock waits, statements and idle transactions", async () => {
    const { hotel } = await startProxiedHotel();

    const { rows } = await hotel.backend.context.pool.query(`
      SELECT current_setting('lock_timeout') AS lock, current_setting('statement_timeout') AS statement,
        current_setting('idle_in_transaction_session_timeout') AS idle
    `);

    expect(rows).toEqual([{ lock: "8s", statement: "2min", idle: "15s" }]);
  });

  it("returns 503 for a write after lock_timeout", async () => {
    const { hotel } = await startProxiedHotel({ databaseSettings: { lock_timeout: "3000" } });
    await holdPropertyLock(hotel);

    expect(await addRoom(hotel)).toMatchObject(UNAVAILABLE_RESPONSE);
  });
});

it.for([0, 1])("expires the keycodes of other properties when property %i of two fails", async (failingIndex) => {
  const { hotel } = await startProxiedHotel();
  const hotels = sortBy([hotel, await createTestHotel(hotel.backend)], [({ property }) => property.id]);
  const keycodes = await Promise.all(
    hotels.map(async (owner) => createTestKeycode(owner, await createTestStay(owner))),
  );
  await rejectRows(hotel.backend, "keycodes", `id = '${keycodes[failingIndex].id}' AND status = 'expired'`);

  await hotel.backend.context.pool.query("UPDATE keycodes SET valid_to = now()");

  const otherIndex = 1 - failingIndex;
  await expect.poll(() => fetchKeycode(hotels[otherIndex], keycodes[otherIndex])).toMatchObject({ status: "expired" });
});
