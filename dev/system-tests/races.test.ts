import { randomUUID } from "node:crypto";
import { countBy, range } from "es-toolkit";
import { describe, expect, vi } from "vitest";
import {
  createArrivingStay,
  createInHouseStay,
  createInstalledKeycode,
  createTestEarlyRequest,
  createTestMember,
  createTestStay,
  fetchKeycode,
  fetchMessageLogs,
  fetchOperations,
  getInstantInHours,
  openTestStream,
  sendEarlyDecision,
  waitForLockSyncStatus,
} from "../testing";
import { it as apiTest } from "../testing/api-test";
import { startServerProcess } from "../testing/server-process";
import { holdPropertyLock } from "./support/database-faults";
import { listLockCodes } from "./support/gateway-controls";
import { createRemoteClient } from "./support/remote-clients";

// The first test starts a server process, which is slow on a busy machine.
vi.setConfig({ testTimeout: 90_000 });

// The gateway is connected to `backend`. `remote` is the same admin on a second server process.
const it = apiTest
  .extend("serverProcess", { scope: "file" }, async ({ backend }, { onCleanup }) => {
    const serverProcess = await startServerProcess(backend.databaseUrl);
    onCleanup(() => serverProcess.stop());
    return serverProcess;
  })
  .extend("remote", ({ serverProcess, hotel }) => createRemoteClient(serverProcess, hotel));

/** Every request starts its transaction before any of them proceeds. The first one gets the property's lock first. */
async function raceRequests(hotel, [sendFirstRequest, ...otherSenders]) {
  const lock = await holdPropertyLock(hotel);
  const responses = [sendFirstRequest()];
  await lock.waitForBlockedSessions();
  responses.push(...otherSenders.map((sendRequest) => sendRequest()));
  await lock.waitForBlockedSessions(responses.length);
  await lock.commit();
  return Promise.all(responses);
}

/** Races three copies of a request from each process. */
function raceCopies(hotel, remote, sendRequest) {
  const owners = range(3).flatMap(() => [hotel, remote]);
  return raceRequests(
    hotel,
    owners.map((owner) => () => sendRequest(owner.client)),
  );
}

function countOutcomes(responses) {
  return countBy(responses, ({ status, data }) => (status < 300 ? "success" : data.code));
}

function issueKeycode(client, stay, headers = {}) {
  return client.post("/keycodes", { stayId: stay.id, spaceIds: [stay.roomId], channels: [] }, { headers });
}

describe("concurrent requests on two server processes", () => {
  it("create one of six overlapping stays", async ({ hotel, remote }) => {
    const guest = { guestName: "Elena Rossi", guestPhone: "+447700900142" };
    const body = {
      ...guest,
      roomId: hotel.room.id,
      checkInAt: getInstantInHours(1),
      checkOutAt: getInstantInHours(24),
    };

    const responses = await raceCopies(hotel, remote, (client) => client.post("/stays", body));

    expect(countOutcomes(responses)).toEqual({ success: 1, stay_overlap: 5 });
  });

  it("issue three of six keycodes", async ({ hotel, remote }) => {
    const stay = await createTestStay(hotel);

    const responses = await raceCopies(hotel, remote, (client) => issueKeycode(client, stay));

    expect(countOutcomes(responses)).toEqual({ success: 3, keycode_limit: 3 });
  });

  it("issue one keycode for one Idempotency-Key", async ({ hotel, remote }) => {
    const stay = await createTestStay(hotel);
    const headers = { "Idempotency-Key": randomUUID() };

    const responses = await raceCopies(hotel, remote, (client) => issueKeycode(client, stay, headers));

    expect(countOutcomes(responses)).toEqual({ success: 6 });
    expect(await fetchOperations(hotel, { action: "keycode_issue" })).toHaveLength(1);
  });

  it("replace a keycode once", async ({ hotel, remote }) => {
    const { id } = await createInstalledKeycode(hotel, await createTestStay(hotel));

    const responses = await raceCopies(hotel, remote, (client) =>
      client.post(`/keycodes/${id}/resend`, { channels: [] }),
    );

    expect(countOutcomes(responses)).toEqual({ success: 1, invalid_status: 5 });
  });

  it.for([
    ["issue", "checkOut"],
    ["checkOut", "issue"],
  ])("leave no working code after %s and %s", async (requestNames, { hotel, remote }) => {
    const stay = await createInHouseStay(hotel);
    const senders = {
      issue: () => issueKeycode(hotel.client, stay),
      checkOut: () => remote.client.post(`/stays/${stay.id}/check-out`),
    };

    const responses = await raceRequests(
      hotel,
      requestNames.map((name) => senders[name]),
    );

    expect(countOutcomes(responses)).toBeOneOf([{ success: 2 }, { success: 1, invalid_status: 1 }]);
    await expect
      .poll(async () => (await hotel.client.get("/keycodes")).data.items.filter(({ status }) => status !== "revoked"))
      .toEqual([]);
    expect(listLockCodes(hotel)).toEqual([]);
  });

  it("check one stay in once", async ({ hotel, remote }) => {
    const stay = await createTestStay(hotel);

    const responses = await raceCopies(hotel, remote, (client) => client.post(`/stays/${stay.id}/check-in`));

    expect(countOutcomes(responses)).toEqual({ success: 1, invalid_status: 5 });
  });

  it("check in one of two stays of a room", async ({ hotel, remote }) => {
    const lateStay = await createTestStay(hotel, {
      checkInAt: getInstantInHours(-48),
      checkOutAt: getInstantInHours(-2),
    });
    const stay = await createTestStay(hotel);

    const responses = await raceRequests(hotel, [
      () => hotel.client.post(`/stays/${lateStay.id}/check-in`),
      () => remote.client.post(`/stays/${stay.id}/check-in`),
    ]);

    expect(countOutcomes(responses)).toEqual({ success: 1, room_occupied: 1 });
  });

  it("apply and send one of two early check-in decisions", async ({ hotel, remote }) => {
    const stay = await createArrivingStay(hotel, 2);
    const request = await createTestEarlyRequest(hotel, stay);

    const responses = await raceRequests(hotel, [
      () => sendEarlyDecision(hotel, request),
      () => sendEarlyDecision(remote, request, { status: "declined", reason: "The room isn't ready." }),
    ]);

    expect(countOutcomes(responses)).toEqual({ success: 1, already_decided: 1 });
    expect(await fetchMessageLogs(hotel, stay)).toHaveLength(1);
  });

  it.for([{ active: false }, { role: "staff" }])(
    "leave one admin when the last two set %o on each other",
    async (change, { hotel, serverProcess }) => {
      const otherAdmin = await createTestMember(hotel, { role: "admin" });
      const { client: otherClient } = createRemoteClient(serverProcess, hotel, otherAdmin);

      const responses = await raceRequests(hotel, [
        () => hotel.client.patch(`/members/${otherAdmin.id}`, change),
        () => otherClient.patch(`/members/${hotel.admin.id}`, change),
      ]);

      expect(countOutcomes(responses)).toEqual({ success: 1, last_admin: 1 });
    },
  );
});

it("refuses a member change whose admin was deactivated while it waited for the lock", async ({ hotel }) => {
  const admin = await createTestMember(hotel, { role: "admin" });
  const deactivation = await holdPropertyLock(hotel, `UPDATE members SET active = false WHERE id = '${admin.id}'`);
  const reactivation = admin.client.patch(`/members/${admin.id}`, { active: true });
  await deactivation.waitForBlockedSessions();

  await deactivation.commit();

  expect(await reactivation).toMatchObject({ status: 403 });
});

describe("with the phone and the gateway on different processes", () => {
  it("executes a command and streams its result", async ({ hotel, remote }) => {
    const stream = await openTestStream(remote);

    const { data: operation } = await remote.client.post(`/devices/${hotel.lock.id}/commands`, { action: "unlock" });

    const resultEvent = { type: "operation", data: expect.objectContaining({ id: operation.id, result: "done" }) };
    await expect.poll(() => stream.events).toContainEqual(resultEvent);
    expect(hotel.gateway.driver.getDevice(hotel.lock.gatewayDeviceId).state.isLocked).toBe(false);
  });

  it("installs a keycode", async ({ hotel, remote }) => {
    const keycode = await createInstalledKeycode(remote, await createTestStay(hotel));

    expect(listLockCodes(hotel)).toEqual([keycode.code]);
  });

  it("removes a keycode", async ({ hotel, remote }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));

    await remote.client.delete(`/keycodes/${keycode.id}`);

    await waitForLockSyncStatus(remote, keycode, "removed");
    expect(listLockCodes(hotel)).toEqual([]);
    expect(await fetchKeycode(remote, keycode)).toMatchObject({ status: "revoked" });
  });

  it("closes the stream of a member who is deactivated on the other process", async ({ hotel, serverProcess }) => {
    const member = await createTestMember(hotel);
    const stream = await openTestStream(createRemoteClient(serverProcess, hotel, member));

    await hotel.client.patch(`/members/${member.id}`, { active: false });

    await expect.poll(() => stream.isClosed).toBe(true);
  });
});
