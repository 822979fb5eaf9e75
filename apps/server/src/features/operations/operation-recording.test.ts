import {
  createInHouseStay,
  createInstalledKeycode,
  enterKeypadCode,
  fetchOperations,
  insertTestOperations,
  setGatewayConnected,
  waitForLockSyncStatus,
  waitForOperations,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

describe("door events", () => {
  it("records a buffered keypad entry once, with its own time and keycode", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    await createInstalledKeycode(hotel, stay);
    const keycode = await createInstalledKeycode(hotel, stay);
    await setGatewayConnected(hotel, false);

    enterKeypadCode(hotel, keycode.code);
    // The revocation happens between the entry and its delivery.
    await hotel.client.delete(`/keycodes/${keycode.id}`);
    await hotel.gateway.restart();
    await setGatewayConnected(hotel, true);
    await waitForLockSyncStatus(hotel, keycode, "removed");

    const entries = await fetchOperations(hotel, { action: "keypad_entry" });
    const [reconnection] = await fetchOperations(hotel, { action: "gateway_online" });
    expect(entries).toMatchObject([
      { actorType: "guest", stayId: stay.id, keycodeId: keycode.id, keycodeLast2: keycode.last2, result: "done" },
    ]);
    expect(Date.parse(entries[0].at)).toBeLessThan(Date.parse(reconnection.at));
  });

  it("attributes entries on a reused slot to the keycode that held it each time", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    const firstKeycode = await createInstalledKeycode(hotel, stay);
    enterKeypadCode(hotel, firstKeycode.code);
    await hotel.client.delete(`/keycodes/${firstKeycode.id}`);
    await waitForLockSyncStatus(hotel, firstKeycode, "removed");
    const secondKeycode = await createInstalledKeycode(hotel, stay);

    enterKeypadCode(hotel, secondKeycode.code);

    await expect
      .poll(() => fetchOperations(hotel, { action: "keypad_entry" }))
      .toMatchObject([{ keycodeId: secondKeycode.id }, { keycodeId: firstKeycode.id }]);
  });

  it("records a wrong code as a failed system operation without its digits", async ({ hotel }) => {
    enterKeypadCode(hotel, "111111");

    const [operation] = await waitForOperations(hotel, { kind: "door_event" });

    expect(operation).toMatchObject({
      action: "wrong_code",
      actorType: "system",
      result: "failed",
      keycodeLast2: null,
    });
    expect(operation.params).toEqual({});
  });

  it("records a code that was set on the lock by its slot", async ({ hotel }) => {
    hotel.gateway.driver.setSlotCode(hotel.lock.gatewayDeviceId, 3, "908172");

    enterKeypadCode(hotel, "908172");

    expect(await waitForOperations(hotel, { kind: "door_event" })).toMatchObject([
      { action: "keypad_entry", actorType: "system", keycodeId: null, params: { slotIndex: 3 } },
    ]);
  });

  it("records a manual turn and a jam", async ({ hotel }) => {
    hotel.gateway.driver.turnLockManually(hotel.lock.gatewayDeviceId, false);
    hotel.gateway.driver.jamLock(hotel.lock.gatewayDeviceId);

    await expect
      .poll(() => fetchOperations(hotel, { kind: "door_event" }))
      .toMatchObject([
        { action: "jam", result: "failed", deviceId: hotel.lock.id },
        { action: "manual_unlock", result: "done", spaceId: hotel.room.id },
      ]);
  });
});

describe("the operations table", () => {
  it.for([
    ["a delete", false, "DELETE FROM operations"],
    ["a delete while pending", true, "DELETE FROM operations"],
    ["a second result", false, "UPDATE operations SET result = 'failed'"],
    ["a return to pending", false, "UPDATE operations SET result = 'pending'"],
    ["a change of time", false, "UPDATE operations SET at = now()"],
    ["a change of action together with the result", true, "UPDATE operations SET result = 'done', action = 'lock'"],
  ])("refuses %s", async ([, isPending, statement], { backend, hotel }) => {
    const [id] = await insertTestOperations(hotel, [{ action: "unlock", isPending }]);

    await expect(backend.context.pool.query(`${statement} WHERE id = ${id}`)).rejects.toThrow("append-only");
  });

  it("refuses a truncate", async ({ backend }) => {
    await expect(backend.context.pool.query("TRUNCATE operations")).rejects.toThrow("append-only");
  });
});
