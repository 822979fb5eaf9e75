import {
  createInstalledKeycode,
  createTestInvitation,
  createTestKeycode,
  createTestMember,
  createTestStay,
  fetchAccountPage,
  fetchOperations,
  listTablesContaining,
  openTestStream,
  setDeviceOnline,
  waitForLockSyncStatus,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

function patchProperty(hotel, body) {
  return hotel.client.patch(`/properties/${hotel.property.id}`, body);
}

function deleteProperty(hotel, { client } = hotel) {
  return client.delete(`/properties/${hotel.property.id}`);
}

it("lists time zones by their current names, with the outdated ones as aliases", async ({ hotel }) => {
  const { data } = await hotel.client.get("/time-zones");

  expect(data.items.find(({ aliases }) => aliases.includes("Asia/Calcutta"))).toMatchObject({
    name: "Asia/Kolkata",
    countryCode: "IN",
    utcOffsetMinutes: 330,
  });
});

it.for([
  { name: "America/New_York", commonName: "Eastern Time", abbreviation: "EST" },
  { name: "America/Los_Angeles", commonName: "Pacific Time", abbreviation: "PST" },
  { name: "Europe/Berlin", commonName: "Central European Time", abbreviation: "CET" },
])("lists the time zone $name with its common name and abbreviation", async (expectedZone, { hotel }) => {
  const { data } = await hotel.client.get("/time-zones");

  expect(data.items.find(({ name }) => name === expectedZone.name)).toMatchObject(expectedZone);
});

it("lists countries with their calling codes", async ({ hotel }) => {
  const { data } = await hotel.client.get("/countries");

  expect(data.items).toContainEqual({ code: "PT", name: "Portugal", callingCode: "351" });
});

describe("PATCH /properties/:id", () => {
  it("stores every setting", async ({ hotel }) => {
    const settings = {
      name: "Casa do Rio",
      timeZone: "Europe/Lisbon",
      countryCode: "PT",
      frontDeskPhone: "+442079460123",
      standardCheckIn: "16:00",
      checkOut: "12:00",
      earlyWindowMinutes: 0,
      guestMinTemperatureC: 18,
      guestMaxTemperatureC: 24,
      dailyBaselineKwh: 84.5,
    };

    await patchProperty(hotel, settings);

    expect((await hotel.client.get("/properties")).data.items).toMatchObject([settings]);
  });

  it("records only the names of the fields that changed", async ({ hotel }) => {
    await patchProperty(hotel, { ...hotel.property, name: "Casa do Rio" });
    await patchProperty(hotel, {});

    const operations = await fetchOperations(hotel, { action: "property_update" });

    expect(operations.map(({ params }) => params)).toEqual([{ changedFields: ["name"] }]);
  });

  it.for([
    ["name", { name: " " }],
    ["timeZone", { timeZone: "Europe/Atlantis" }],
    ["countryCode", { countryCode: "ZZ" }],
    ["frontDeskPhone", { frontDeskPhone: "020 79" }],
    ["checkOut", { checkOut: "25:00" }],
    ["earlyWindowMinutes", { earlyWindowMinutes: -1 }],
    ["guestMaxTemperatureC", { guestMaxTemperatureC: 31 }],
    ["guestMinTemperatureC", { guestMinTemperatureC: 25, guestMaxTemperatureC: 20 }],
    ["dailyBaselineKwh", { dailyBaselineKwh: -5 }],
  ])("returns 422 for an invalid %s", async ([field, body], { hotel }) => {
    const response = await patchProperty(hotel, body);

    expect(response).toMatchObject({ status: 422, data: { fields: { [field]: expect.stringMatching(/\.$/) } } });
  });
});

describe("frontDeskPhone", () => {
  it.for(["020 7946 0123", "+44 (0)20 7946-0123", "0044 20 7946 0123"])(
    "stores %j as E.164",
    async (frontDeskPhone, { hotel }) => {
      const { data } = await patchProperty(hotel, { frontDeskPhone });

      expect(data).toMatchObject({ frontDeskPhone: "+442079460123", formattedFrontDeskPhone: "+44 20 7946 0123" });
    },
  );

  it("reads a national number with the countryCode of the same request", async ({ hotel }) => {
    const { data } = await patchProperty(hotel, { countryCode: "US", frontDeskPhone: "(212) 555-0123" });

    expect(data.frontDeskPhone).toBe("+12125550123");
  });

  it.for([null, "", " "])("is removed by %j", async (frontDeskPhone, { hotel }) => {
    await patchProperty(hotel, { frontDeskPhone: "020 7946 0123" });

    const { data } = await patchProperty(hotel, { frontDeskPhone });

    expect(data).toMatchObject({ frontDeskPhone: null, formattedFrontDeskPhone: null });
  });

  it("is kept by a request that omits it", async ({ hotel }) => {
    await patchProperty(hotel, { frontDeskPhone: "020 7946 0123" });

    const { data } = await patchProperty(hotel, { countryCode: "US" });

    expect(data.frontDeskPhone).toBe("+442079460123");
  });

  it("records one change, without the digits, for one number in two formats", async ({ hotel }) => {
    await patchProperty(hotel, { frontDeskPhone: "020 7946 0123" });
    await patchProperty(hotel, { frontDeskPhone: "+44 20 7946 0123" });

    const operations = await fetchOperations(hotel, { action: "property_update" });

    expect(operations.map(({ params }) => params)).toEqual([{ changedFields: ["frontDeskPhone"] }]);
  });
});

describe("DELETE /properties/:id", () => {
  it("returns 409 property_in_use with the counts of stays and keycodes", async ({ hotel }) => {
    await createTestKeycode(hotel, await createTestStay(hotel));

    const { data } = await deleteProperty(hotel);

    expect(data).toMatchObject({ code: "property_in_use", details: { stayCount: 1, keycodeCount: 1 } });
  });

  it("is refused until an offline lock has removed a revoked keycode", async ({ hotel }) => {
    const stay = await createTestStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    await setDeviceOnline(hotel, hotel.lock, false);
    await hotel.client.post(`/stays/${stay.id}/cancel`);

    const responseWhileOffline = await deleteProperty(hotel);
    await setDeviceOnline(hotel, hotel.lock, true);
    await waitForLockSyncStatus(hotel, keycode, "removed");

    expect(responseWhileOffline).toMatchObject({ status: 409, data: { details: { unremovedKeycodeCount: 1 } } });
    expect((await deleteProperty(hotel)).status).toBe(200);
  });

  it("removes the gateway and the pairing token", async ({ backend, hotel }) => {
    await hotel.client.post("/gateway/pairing-tokens");
    const tablesBefore = await listTablesContaining(backend, [hotel.property.id]);

    await deleteProperty(hotel);

    const tablesAfter = await listTablesContaining(backend, [hotel.property.id]);
    const clearedTables = tablesBefore.filter((table) => !tablesAfter.includes(table));
    expect(clearedTables).toEqual(expect.arrayContaining(["gateways", "pairing_tokens"]));
  });

  it("ends the access of members and invited people", async ({ hotel }) => {
    const member = await createTestMember(hotel);
    const stream = await openTestStream(member);
    const invitation = await createTestInvitation(hotel);

    await deleteProperty(hotel);

    await expect.poll(() => stream.isClosed).toBe(true);
    expect((await member.client.get("/stays")).status).toBe(404);
    expect((await fetchAccountPage(invitation.url)).status).toBe(404);
  });

  it("completes a pending deletion request", async ({ backend, hotel }) => {
    const stay = await createTestStay(hotel, { guestName: "Ingrid Halvorsen" });
    await hotel.client.post(`/stays/${stay.id}/cancel`);
    await hotel.client.post(`/stays/${stay.id}/deletion-request`);

    await deleteProperty(hotel);

    expect(await listTablesContaining(backend, ["Halvorsen"])).toEqual([]);
  });

  it("lets an admin replace their only property", async ({ hotel }) => {
    const admin = await createTestMember(hotel, { role: "admin" });

    await deleteProperty(hotel, admin);

    expect((await admin.client.get("/me")).data).toMatchObject({ user: { canCreateProperty: true }, members: [] });
  });
});
