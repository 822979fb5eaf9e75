import { DAY_MS, HOUR_MS } from "@innlatch/domain";
import { expect, it, vi } from "vitest";
import { waitUntil } from "../testing/test-environment";
import { startTestGateway } from "../testing/test-gateway";
import { CODE, createTestKeycode, LOCK_ID, reviseKeycode } from "../testing/test-keycodes";
import { ServerClock } from "../time/server-clock";
import { INITIAL_SNAPSHOT_TIMEOUT_MS } from "./keycode-synchronizer";

it.each([true, false])("schedules a keycode years ahead without a slot (lock online: %s)", async (online) => {
  const { server, gateway, driver } = await startTestGateway();
  driver.updateDevice(LOCK_ID, { online });
  const keycode = await createTestKeycode(server, { startsInMs: 1_000 * DAY_MS });

  await gateway.sendSnapshot([keycode]);
  await vi.advanceTimersByTimeAsync(1_000);

  await gateway.drainEvents();
  expect(gateway.listSyncEvents(keycode)).toMatchObject([{ status: "scheduled", slotIndex: null }]);
  expect(gateway.getSlots()).toEqual({});
});

it.each([0, -DAY_MS, 400 * DAY_MS])(
  "installs at validFrom and removes at validTo from disk, with no server and a system clock off by %i ms",
  async (systemErrorMs) => {
    const { server, gateway } = await startTestGateway();
    vi.setSystemTime(Date.now() + systemErrorMs);
    const keycode = await createTestKeycode(server, { startsInMs: HOUR_MS, endsInMs: 2 * HOUR_MS });
    await gateway.sendSnapshot([keycode]);
    await gateway.disconnect();
    await gateway.restart();

    await gateway.attemptConnection(HOUR_MS - 1);
    vi.advanceTimersByTime(1);
    await waitUntil(() => gateway.getSlots()[1] === CODE);
    await gateway.attemptConnection(HOUR_MS - 1);
    vi.advanceTimersByTime(1);
    await waitUntil(() => gateway.getSlots()[1] === undefined);

    await gateway.reconnect();
    await gateway.waitForSyncStatus(keycode, "removed");
    expect(server.listEvents().slice(-2)).toMatchObject([
      { occurredAt: keycode.validFrom, payload: { status: "confirmed" } },
      { occurredAt: keycode.validTo, payload: { status: "removed" } },
    ]);
  },
);

it("runs the schedule when a connected server sends no snapshot", async () => {
  const { server, gateway } = await startTestGateway();
  const keycode = await createTestKeycode(server, { endsInMs: 1_000 });
  await gateway.installKeycodes(keycode);
  await gateway.restart();

  await vi.advanceTimersByTimeAsync(INITIAL_SNAPSHOT_TIMEOUT_MS);

  await gateway.waitForSyncStatus(keycode, "removed");
  expect(gateway.getSlots()).toEqual({});
});

it("never installs a keycode that has ended", async () => {
  const { server, gateway } = await startTestGateway();
  const keycode = await createTestKeycode(server, { endsInMs: 0 });

  await gateway.sendSnapshot([keycode]);

  await gateway.drainEvents();
  expect(gateway.listSyncEvents(keycode)).toMatchObject([{ status: "removed" }]);
});

it("is removing when validTo passes while the lock is offline", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const keycode = await createTestKeycode(server, { endsInMs: 1_000 });
  await gateway.installKeycodes(keycode);
  driver.updateDevice(LOCK_ID, { online: false });

  await vi.advanceTimersByTimeAsync(1_000);

  expect(await gateway.waitForSyncStatus(keycode, "removing")).toMatchObject({ version: 1, slotIndex: 1 });
});

it("is removing and then scheduled when validFrom moves later while the lock is offline", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const keycode = await createTestKeycode(server);
  await gateway.installKeycodes(keycode);
  driver.updateDevice(LOCK_ID, { online: false });
  await gateway.sendSnapshot([{ ...reviseKeycode(keycode), validFrom: server.getInstant(HOUR_MS) }]);
  await gateway.waitForSyncStatus(keycode, "removing");

  driver.updateDevice(LOCK_ID, { online: true });

  await gateway.waitForSyncStatus(keycode, "scheduled");
  expect(gateway.getSlots()).toEqual({});
});

it("installs at validFrom when the clock moves back before it during a pass", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const keycode = await createTestKeycode(server, { startsInMs: 0 });
  const getTimeMs = vi.spyOn(ServerClock.prototype, "getTimeMs");
  vi.spyOn(driver.lockSlots, "isSlotOccupied").mockImplementationOnce(async () => {
    getTimeMs.mock.contexts[0].synchronize(Date.parse(keycode.validFrom) - 1_000, 0);
    return false;
  });
  await gateway.sendSnapshot([keycode]);
  await gateway.waitForSyncStatus(keycode, "scheduled");

  vi.advanceTimersByTime(1_000);

  await gateway.waitForSyncStatus(keycode, "confirmed");
  expect(gateway.getSlots()).toEqual({ 1: CODE });
});
