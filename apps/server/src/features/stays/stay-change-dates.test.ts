import {
  createInHouseStay,
  createInstalledKeycode,
  createTestKeycode,
  createTestProperty,
  createTestSpace,
  createTestStay,
  enterKeypadCode,
  fetchKeycode,
  fetchOperations,
  getImminentInstant,
  getInstantInHours,
  patchStay,
  setGatewayConnected,
  waitForLockSyncStatus,
  waitUntil,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { afterEach, describe, expect, vi } from "vitest";

const JUNE_DATES = { checkInAt: "2047-06-10T14:00", checkOutAt: "2047-06-12T11:00" };

function waitForCodeRemoval(hotel, code) {
  return waitUntil(
    () => Object.values(hotel.gateway.driver.getDevice(hotel.lock.gatewayDeviceId).slots),
    (codes) => !codes.includes(code),
  );
}

describe("keycode windows", () => {
  it.for([
    ["an extension", { checkOutAt: "2047-06-14T11:00" }],
    ["a late check-out", { checkOutAt: "2047-06-12T15:30" }],
    ["a shortening", { checkOutAt: "2047-06-11T11:00" }],
    ["a later arrival", { checkInAt: "2047-06-11T18:00" }],
    ["a move to later dates", { checkInAt: "2047-07-01T14:00", checkOutAt: "2047-07-03T11:00" }],
    ["a move to earlier dates", { checkInAt: "2047-05-01T14:00", checkOutAt: "2047-05-03T11:00" }],
  ])("makes a keycode with the stay's window follow %s", async ([, changes], { hotel }) => {
    const stay = await createTestStay(hotel, JUNE_DATES);
    const keycode = await createTestKeycode(hotel, stay);

    await patchStay(hotel, stay, changes);

    const { checkInAt, checkOutAt } = { ...JUNE_DATES, ...changes };
    expect(await waitForLockSyncStatus(hotel, keycode, "scheduled")).toMatchObject({
      validFrom: `${checkInAt}:00.000+01:00`,
      validTo: `${checkOutAt}:00.000+01:00`,
      revocationRequestedAt: null,
    });
  });

  it("clamps a keycode with its own window to the early window and check-out", async ({ hotel }) => {
    const stay = await createTestStay(hotel, JUNE_DATES);
    const keycode = await createTestKeycode(hotel, stay, {
      validFrom: "2047-06-10T13:30",
      validTo: "2047-06-12T09:00",
    });

    await patchStay(hotel, stay, { checkInAt: "2047-06-10T18:00", checkOutAt: "2047-06-11T11:00" });

    expect(await fetchKeycode(hotel, keycode)).toMatchObject({
      validFrom: "2047-06-10T17:00:00.000+01:00",
      validTo: "2047-06-11T11:00:00.000+01:00",
    });
  });

  it("revokes only the keycode that is left with no window", async ({ hotel }) => {
    const stay = await createTestStay(hotel, JUNE_DATES);
    await createTestKeycode(hotel, stay);
    const lateKeycode = await createTestKeycode(hotel, stay, { validFrom: "2047-06-11T18:00" });

    await patchStay(hotel, stay, { checkOutAt: "2047-06-11T11:00" });

    expect(await waitForLockSyncStatus(hotel, lateKeycode, "removed")).toMatchObject({ status: "revoked" });
    expect(await fetchOperations(hotel, { action: "keycode_revoke" })).toMatchObject([
      { keycodeId: lateKeycode.id, params: { cause: "stay_change" } },
    ]);
  });

  it("does not extend a keycode that is being revoked", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    await setGatewayConnected(hotel, false);
    await hotel.client.delete(`/keycodes/${keycode.id}`);

    await patchStay(hotel, stay, { checkOutAt: getInstantInHours(72) });

    expect(await fetchKeycode(hotel, keycode)).toMatchObject({ validTo: keycode.validTo });
  });
});

describe("locks", () => {
  it("keeps the same digits on the lock past the previous check-out", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    await patchStay(hotel, stay, { checkOutAt: getImminentInstant() });

    await patchStay(hotel, stay, { checkOutAt: getInstantInHours(24) });

    // The gateway removes this keycode just after the previous check-out.
    const markerKeycode = await createInstalledKeycode(hotel, stay, { validTo: getImminentInstant() });
    await waitForCodeRemoval(hotel, markerKeycode.code);
    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });

  it("reinstalls the digits when the gateway learns of an extension after the previous check-out", async ({
    hotel,
  }) => {
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    await patchStay(hotel, stay, { checkOutAt: getImminentInstant() });
    await waitForLockSyncStatus(hotel, keycode, "confirmed");
    await setGatewayConnected(hotel, false);

    await patchStay(hotel, stay, { checkOutAt: getInstantInHours(24) });
    await waitForCodeRemoval(hotel, keycode.code);
    await setGatewayConnected(hotel, true);

    await waitForLockSyncStatus(hotel, keycode, "confirmed");
    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });

  it("removes the code at a shortened check-out and does not reinstall it on an extension", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    await patchStay(hotel, stay, { checkOutAt: getImminentInstant() });
    await waitUntil(
      () => fetchKeycode(hotel, keycode),
      ({ status, lockSyncs }) => status === "expired" && lockSyncs[0].status === "removed",
    );

    const response = await patchStay(hotel, stay, { checkOutAt: getInstantInHours(24) });

    expect(response.data.keycodeStatus).toBe("none");
    expect(enterKeypadCode(hotel, keycode.code)).toBe(false);
  });

  it("revokes the keycode when check-out moves into the past", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);

    await patchStay(hotel, stay, { checkOutAt: getInstantInHours(-0.5) });

    expect(await waitForLockSyncStatus(hotel, keycode, "removed")).toMatchObject({ status: "revoked" });
    expect(enterKeypadCode(hotel, keycode.code)).toBe(false);
  });

  it("takes an installed code off the lock when the arrival is postponed", async ({ hotel }) => {
    const stay = await createTestStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);

    await patchStay(hotel, stay, { checkInAt: getInstantInHours(24) });

    await waitForLockSyncStatus(hotel, keycode, "scheduled");
    expect(enterKeypadCode(hotel, keycode.code)).toBe(false);
  });
});

describe("hotel time", () => {
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it("keeps the local check-out time when an extension crosses a DST change", async ({ hotel }) => {
    const stay = await createTestStay(hotel, { checkInAt: "2047-03-29T14:00", checkOutAt: "2047-03-30T11:00" });
    const keycode = await createTestKeycode(hotel, stay);

    await patchStay(hotel, stay, { checkOutAt: "2047-03-31T11:00" });

    expect(await fetchKeycode(hotel, keycode)).toMatchObject({
      validFrom: "2047-03-29T14:00:00.000+00:00",
      validTo: "2047-03-31T11:00:00.000+01:00",
    });
  });

  it("returns 422 for a time that a DST change skips", async ({ hotel }) => {
    const stay = await createTestStay(hotel, JUNE_DATES);

    const response = await patchStay(hotel, stay, { checkInAt: "2047-03-31T01:30" });

    expect(response).toMatchObject({ status: 422, data: { fields: { checkInAt: expect.stringContaining("clocks") } } });
  });

  it("reads a time that occurs twice as the first for check-in and the second for check-out", async ({ hotel }) => {
    const stay = await createTestStay(hotel, JUNE_DATES);

    const response = await patchStay(hotel, stay, { checkInAt: "2047-10-27T01:30", checkOutAt: "2047-10-27T01:30" });

    expect(response.data).toMatchObject({
      checkInAt: "2047-10-27T01:30:00.000+01:00",
      checkOutAt: "2047-10-27T01:30:00.000+00:00",
    });
  });

  it.for([
    ["Pacific/Auckland", "2047-06-11T09:00:00.000+12:00", "2047-06-13T11:00:00.000+12:00"],
    ["Asia/Kathmandu", "2047-06-11T02:45:00.000+05:45", "2047-06-13T11:00:00.000+05:45"],
    ["Pacific/Honolulu", "2047-06-10T11:00:00.000-10:00", "2047-06-13T11:00:00.000-10:00"],
  ])(
    "uses %s when the server and the client are in other zones",
    async ([timeZone, checkInAt, checkOutAt], { backend }) => {
      vi.stubEnv("TZ", "Asia/Tokyo");
      const owner = await createTestProperty(backend, { timeZone });
      const stay = await createTestStay({ ...owner, room: await createTestSpace(owner, { name: "101" }) }, JUNE_DATES);

      const response = await patchStay(owner, stay, {
        checkInAt: "2047-06-10T14:00-07:00",
        checkOutAt: "2047-06-13T11:00",
      });

      expect(response.data).toMatchObject({ checkInAt, checkOutAt });
    },
  );
});
