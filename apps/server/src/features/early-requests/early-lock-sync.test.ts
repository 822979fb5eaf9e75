import type { EarlyRequest } from "@innlatch/contracts";
import type { DevBackend } from "@innlatch/dev/backend/dev-backend";
import {
  createArrivingStay,
  createSpaceWithLock,
  createTestEarlyRequest,
  createTestHotel,
  createTestKeycode,
  enterKeypadCode,
  getResponseData,
  getTimeZoneAtHour,
  sendEarlyDecision,
  setDeviceOnline,
  setGatewayConnected,
  waitForLockSyncStatus,
  waitForOperations,
  type TestHotel,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

/** It is between 09:00 and 10:00 at the hotel, and the guest holds a keycode that starts at 14:00. */
async function createMorningArrival(backend: DevBackend) {
  const hotel = await createTestHotel(backend, { timeZone: getTimeZoneAtHour(9) });
  const stay = await createArrivingStay(hotel, 0);
  const keycode = await createTestKeycode(hotel, stay);
  await waitForLockSyncStatus(hotel, keycode, "scheduled");
  return { hotel, stay, keycode };
}

describe("the keypad after an approval", () => {
  it("refuses the code before the approved time", async ({ backend }) => {
    const { hotel, stay, keycode } = await createMorningArrival(backend);

    await getResponseData(sendEarlyDecision(hotel, await createTestEarlyRequest(hotel, stay, "11:00")));
    await waitForLockSyncStatus(hotel, keycode, "scheduled");

    expect(enterKeypadCode(hotel, keycode.code)).toBe(false);
  });

  it("starts to accept the same digits at the approved time", async ({ backend }) => {
    const { hotel, stay, keycode } = await createMorningArrival(backend);
    const requestedTime = new Date(Date.now() + 2000);
    const request = await getResponseData(
      hotel.client.post<EarlyRequest>("/early-requests", { stayId: stay.id, requestedTime }),
    );

    await sendEarlyDecision(hotel, request);

    await expect.poll(() => enterKeypadCode(hotel, keycode.code), { interval: 200 }).toBe(true);
    const [entry] = await waitForOperations(hotel, { action: "keypad_entry" });
    expect(Date.parse(entry?.at ?? "")).toBeGreaterThanOrEqual(requestedTime.getTime());
  });

  it.for([
    { part: "lock", setOnline: (hotel: TestHotel, isOnline: boolean) => setDeviceOnline(hotel, hotel.lock, isOnline) },
    { part: "gateway", setOnline: setGatewayConnected },
  ])("accepts the code once the offline $part reconnects", async ({ setOnline }, { backend }) => {
    const { hotel, stay, keycode } = await createMorningArrival(backend);
    await setOnline(hotel, false);
    const { data } = await sendEarlyDecision(hotel, await createTestEarlyRequest(hotel, stay, "08:30"));
    expect(data.roomKeycode?.syncStatuses).toEqual(["pending"]);
    expect(enterKeypadCode(hotel, keycode.code)).toBe(false);

    await setOnline(hotel, true);
    await waitForLockSyncStatus(hotel, keycode, "confirmed");

    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });

  it("accepts the code only in the new room after a move", async ({ backend }) => {
    const { hotel, stay, keycode } = await createMorningArrival(backend);
    const { space, lock } = await createSpaceWithLock(hotel, { name: "102" });

    await sendEarlyDecision(hotel, await createTestEarlyRequest(hotel, stay, "08:30"), { roomId: space.id });
    await waitForLockSyncStatus(hotel, keycode, "confirmed", lock);

    expect(enterKeypadCode(hotel, keycode.code, hotel.lock)).toBe(false);
    expect(enterKeypadCode(hotel, keycode.code, lock)).toBe(true);
  });
});
