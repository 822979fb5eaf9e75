import {
  backdateOutages,
  createArrivingStay,
  createInstalledKeycode,
  createOverdueStay,
  createTestEarlyRequest,
  createTestKeycode,
  createTestStay,
  enterKeypadCode,
  fetchAlerts,
  getInstantInHours,
  sendEarlyDecision,
  setDeviceOnline,
  setGatewayConnected,
  waitForAlerts,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { MINUTE_MS } from "@innlatch/domain";
import { describe, expect } from "vitest";

const UNREACHABLE_PHONE = "+447700900999";

/** The SMS channel works again when this resolves. */
async function raiseMessageAlert(hotel, stay, sendMessage) {
  const { failuresByRecipient } = hotel.backend.smsInbox;
  failuresByRecipient.set(stay.guestPhone, "rejected");
  const result = await sendMessage();
  await waitForAlerts(hotel, ["message_failed"]);
  failuresByRecipient.clear();
  return result;
}

describe("keycode alerts", () => {
  it("raises keycode_not_installed for a lock without a free slot", async ({ hotel }) => {
    hotel.gateway.driver.updateDevice(hotel.lock.gatewayDeviceId, { slotCount: 1, slots: { 1: "907153" } });
    const stay = await createTestStay(hotel);

    await createTestKeycode(hotel, stay);

    await expect
      .poll(() => fetchAlerts(hotel))
      .toMatchObject([
        { type: "keycode_not_installed", deviceId: hotel.lock.id, stayId: stay.id, params: { cause: "no_free_slot" } },
      ]);
  });

  it("raises keycode_not_removed five minutes after a revocation on an offline lock", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));
    await setDeviceOnline(hotel, hotel.lock, false);
    await hotel.client.delete(`/keycodes/${keycode.id}`);

    await backdateOutages(hotel, 5 * MINUTE_MS);

    await expect
      .poll(() => fetchAlerts(hotel))
      .toMatchObject([{ type: "keycode_not_removed", params: { cause: "lock_offline" } }, { type: "device_offline" }]);
  });

  it("counts the waiting keycodes in gateway_offline instead of raising an alert for each", async ({ hotel }) => {
    const stay = await createTestStay(hotel);
    await setGatewayConnected(hotel, false);
    await createTestKeycode(hotel, stay);
    await createTestKeycode(hotel, stay);

    await backdateOutages(hotel, 5 * MINUTE_MS);

    await expect.poll(() => fetchAlerts(hotel)).toMatchObject([{ type: "gateway_offline", affectedCount: 2 }]);
  });

  it("names both guests in keycode_suspended", async ({ hotel }) => {
    await createOverdueStay(hotel);

    await createTestKeycode(hotel, await createTestStay(hotel, { checkInAt: getInstantInHours(0.5) }));

    await expect
      .poll(() => fetchAlerts(hotel))
      .toMatchObject([{ type: "keycode_suspended", guestName: "Elena Rossi", occupantName: "Priya Nair" }]);
  });
});

describe("message_failed", () => {
  it.for([
    ["is resent", (hotel, keycode) => hotel.client.post(`/keycodes/${keycode.id}/resend`, { channels: ["sms"] })],
    ["opens the door", (hotel, keycode) => enterKeypadCode(hotel, keycode.code)],
    ["ends with its stay", (hotel, keycode) => hotel.client.post(`/stays/${keycode.stayId}/cancel`)],
  ])("clears when the keycode %s", async ([, resolveFailure], { hotel }) => {
    const stay = await createTestStay(hotel, { guestPhone: UNREACHABLE_PHONE });
    const keycode = await raiseMessageAlert(hotel, stay, () =>
      createInstalledKeycode(hotel, stay, { channels: ["sms"] }),
    );

    await resolveFailure(hotel, keycode);

    await expect.poll(() => fetchAlerts(hotel)).toEqual([]);
  });

  it("clears when a message without a keycode is sent again", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 2, { guestPhone: UNREACHABLE_PHONE });
    const sendInvitation = () => hotel.client.post(`/stays/${stay.id}/early-invitation`);
    await raiseMessageAlert(hotel, stay, sendInvitation);

    await sendInvitation();

    await expect.poll(() => fetchAlerts(hotel)).toEqual([]);
  });
});

describe("early check-in alerts", () => {
  it("clears early_request when the request is decided", async ({ hotel }) => {
    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 1));
    await waitForAlerts(hotel, ["early_request"]);

    await sendEarlyDecision(hotel, request);

    await expect.poll(() => fetchAlerts(hotel)).toEqual([]);
  });
});
