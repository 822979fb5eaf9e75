import {
  createApiClient,
  createArrivingStay,
  createInHouseStay,
  createInstalledKeycode,
  createOverdueStay,
  createSpaceWithLock,
  createTestDevice,
  createTestKeycode,
  createTestStay,
  fetchGuestPage,
  fetchOperations,
  fetchStay,
  getInstantInHours,
  getResponseData,
  setDeviceOnline,
  setGatewayConnected,
  setGrant,
  submitGuestCommand,
  submitGuestForm,
  waitForLockSyncStatus,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

describe("GET /g/:token", () => {
  it("is neither cached, indexed nor sent as a referrer", async ({ hotel }) => {
    const { headers } = await fetchGuestPage(await createTestStay(hotel));

    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "x-robots-tag": "noindex, nofollow",
      "referrer-policy": "no-referrer",
    });
  });

  it("allows only its own origin and does not upgrade http requests", async ({ hotel }) => {
    const { headers } = await fetchGuestPage(await createTestStay(hotel));

    expect(headers["content-security-policy"]).toContain("default-src 'none'");
    expect(headers["content-security-policy"]).not.toMatch(/upgrade-insecure-requests|https:/);
  });

  it("records no operation", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 1);

    await Promise.all(
      ["", "?view=times", "/early-request", "/deletion-request"].map((suffix) => fetchGuestPage(stay, suffix)),
    );

    expect(await fetchOperations(hotel, { actorId: stay.id })).toEqual([]);
  });

  it("escapes the names of the guest and of devices", async ({ hotel }) => {
    await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light", name: '"><b>Lamp' });
    const stay = await createInHouseStay(hotel, { guestName: "<b>Elena</b>" });

    const { data } = await fetchGuestPage(stay);

    expect(data).toContain("&lt;b&gt;Elena");
    expect(data).not.toContain("<b>");
  });

  it.for(["/", ".", ").", "?utm_source=mail", "?command=abc&view=other"])(
    "ignores the suffix %s",
    async (suffix, { hotel }) => {
      const response = await fetchGuestPage(await createInHouseStay(hotel), suffix);

      expect(response).toMatchObject({ status: 200, data: expect.stringContaining("Welcome, Elena") });
    },
  );

  it.for(["/g", "/g/", "/g/unknown", "/g/unknown/commands"])(
    "answers %s with the invalid link page",
    async (path, { backend }) => {
      const response = await createApiClient(backend.url).get(path);

      expect(response).toMatchObject({
        status: 404,
        data: expect.stringContaining("ask the front desk for a new one"),
      });
    },
  );
});

describe("the page of an in_house stay", () => {
  it("omits a denied device and a common device without a grant", async ({ hotel }) => {
    const { space: sauna } = await createSpaceWithLock(hotel, { name: "Sauna", kind: "common" });
    await createTestDevice(hotel, { spaceId: sauna.id, type: "socket", name: "Heater" });
    await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light", name: "Ceiling light" });
    const airConditioning = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "ac" });
    const stay = await createInHouseStay(hotel);
    await setGrant(hotel, stay, airConditioning, false);

    const { data } = await fetchGuestPage(stay);

    expect(data).toContain("Ceiling light");
    expect(data).not.toMatch(/Air conditioning|Heater/);
  });

  it("lists a door that holds the code, without the digits or a control", async ({ hotel }) => {
    const { space: gym } = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay, { spaceIds: [stay.roomId, gym.id] });

    const { data } = await fetchGuestPage(stay);

    expect(data).toContain(">Gym<");
    expect(data).not.toMatch(new RegExp(`\\b${keycode.code}\\b|<form`));
  });

  it("names in a warning a door whose offline lock has not received the code", async ({ hotel }) => {
    const { lock: gymLock } = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
    const stay = await createInHouseStay(hotel);
    await createInstalledKeycode(hotel, stay);
    await setDeviceOnline(hotel, gymLock, false);
    await setGrant(hotel, stay, gymLock, true);

    const { data } = await fetchGuestPage(stay);

    expect(data).toContain("open Gym yet");
    expect(data).not.toContain(">Gym<");
  });

  it.for([
    { allowed: false, hasWarning: true },
    { allowed: true, hasWarning: false },
  ])(
    "has a room warning ($hasWarning) when the room lock's grant has allowed $allowed",
    async ({ allowed, hasWarning }, { hotel }) => {
      const { space: gym } = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
      const stay = await createInHouseStay(hotel);
      await createInstalledKeycode(hotel, stay, { spaceIds: [stay.roomId, gym.id] });
      await setGrant(hotel, stay, hotel.lock, allowed);

      const { data } = await fetchGuestPage(stay);

      expect(data.includes("open Room 101 at the moment")).toBe(hasWarning);
    },
  );

  it("omits a door whose code starts later", async ({ hotel }) => {
    const { space: gym } = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
    const stay = await createInHouseStay(hotel);
    const keycode = await createTestKeycode(hotel, stay, { spaceIds: [gym.id], validFrom: getInstantInHours(5) });
    await waitForLockSyncStatus(hotel, keycode, "scheduled");

    expect((await fetchGuestPage(stay)).data).not.toContain(">Gym<");
  });

  it("warns when the gateway is disconnected", async ({ hotel }) => {
    await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light" });
    const stay = await createInHouseStay(hotel);
    await setGatewayConnected(hotel, false);

    expect((await fetchGuestPage(stay)).data).toContain("Room controls are offline");
  });

  it("keeps the controls and refers to the front desk after checkOutAt", async ({ hotel }) => {
    await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light", name: "Ceiling light" });

    const { data } = await fetchGuestPage(await createOverdueStay(hotel));

    expect(data).toContain("past your check-out time");
    expect(data).toContain("Ceiling light");
  });
});

describe("the page of an ended stay", () => {
  it.for(["check-out", "cancel"])("offers only data deletion after %s", async (transition, { hotel }) => {
    await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light", name: "Ceiling light" });
    const stay = await createInHouseStay(hotel);
    await hotel.client.post(`/stays/${stay.id}/${transition}`);

    const { data } = await fetchGuestPage(stay);

    expect(data).toContain("Request data deletion");
    expect(data).not.toMatch(/Ceiling light|Room 101/);
  });

  it("records one guest operation for a deletion request that is submitted twice", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    await hotel.client.post(`/stays/${stay.id}/check-out`);

    await Promise.all([submitGuestForm(stay, "deletion-request"), submitGuestForm(stay, "deletion-request")]);

    expect(await fetchOperations(hotel, { action: "deletion_request" })).toMatchObject([{ actorType: "guest" }]);
    expect((await fetchStay(hotel, stay)).deletionRequestedAt).not.toBeNull();
  });
});

describe("the front desk link", () => {
  function setFrontDeskPhone(hotel) {
    return hotel.client.patch(`/properties/${hotel.property.id}`, { frontDeskPhone: "020 7946 0123" });
  }

  it("is absent when the property has no frontDeskPhone", async ({ hotel }) => {
    const { data } = await fetchGuestPage(await createInHouseStay(hotel));

    expect(data).not.toMatch(/tel:|Need help/);
  });

  it.for([
    ["booked", []],
    ["in_house", ["check-in"]],
    ["checked_out", ["check-in", "check-out"]],
    ["cancelled", ["cancel"]],
  ])("dials frontDeskPhone for a stay with status %s", async ([, transitions], { hotel }) => {
    await setFrontDeskPhone(hotel);
    const stay = await createTestStay(hotel);
    for (const transition of transitions) {
      await getResponseData(hotel.client.post(`/stays/${stay.id}/${transition}`));
    }

    const { data } = await fetchGuestPage(stay);

    expect(data).toMatch(/href="tel:\+442079460123".*\+44 20 7946 0123/s);
  });

  it("follows the door section", async ({ hotel }) => {
    await setFrontDeskPhone(hotel);

    const { data } = await fetchGuestPage(await createInHouseStay(hotel));

    expect(data).toMatch(/no working door code.*Call the front desk/s);
  });

  it("precedes the sections after checkOutAt", async ({ hotel }) => {
    await setFrontDeskPhone(hotel);

    const { data } = await fetchGuestPage(await createOverdueStay(hotel));

    expect(data).toMatch(/past your check-out time.*Call the front desk.*Your door code/s);
  });

  it("precedes the sections after a denied command", async ({ hotel }) => {
    await setFrontDeskPhone(hotel);
    const light = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light" });
    const stay = await createInHouseStay(hotel);
    await setGrant(hotel, stay, light, false);

    const { data } = await submitGuestCommand(stay, light, { action: "turn_on" });

    expect(data).toMatch(/The front desk can help.*Call the front desk.*Your door code/s);
  });
});
