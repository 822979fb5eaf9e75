import {
  createInHouseStay,
  createTestDevice,
  createTestKeycode,
  fetchGuestPage,
  fetchOperations,
  submitGuestCommand,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

describe("POST /stays/:id/guest-link/reset", () => {
  it("replaces the link", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);

    const { data: resetStay } = await hotel.client.post(`/stays/${stay.id}/guest-link/reset`);

    expect((await fetchGuestPage(stay)).status).toBe(404);
    expect((await fetchGuestPage(resetStay)).status).toBe(200);
  });

  it("stops commands from a page that is still open", async ({ hotel }) => {
    const light = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light" });
    const stay = await createInHouseStay(hotel);
    await hotel.client.post(`/stays/${stay.id}/guest-link/reset`);

    const response = await submitGuestCommand(stay, light, { action: "turn_on" });

    expect(response.status).toBe(404);
    expect(hotel.gateway.driver.getDevice(light.gatewayDeviceId).state.isOn).toBe(false);
  });

  it("records an operation by the member", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);

    await hotel.client.post(`/stays/${stay.id}/guest-link/reset`);

    expect(await fetchOperations(hotel, { action: "access_link_reset" })).toMatchObject([
      { actorId: hotel.admin.id, stayId: stay.id },
    ]);
  });

  it("puts the new link in later messages", async ({ hotel, backend }) => {
    const stay = await createInHouseStay(hotel);
    const { data: resetStay } = await hotel.client.post(`/stays/${stay.id}/guest-link/reset`);

    await createTestKeycode(hotel, stay, { channels: ["sms"] });
    await waitForMessageResults(hotel, stay);

    expect(backend.smsInbox.messages.at(-1)?.body).toContain(resetStay.guestUrl);
  });
});
