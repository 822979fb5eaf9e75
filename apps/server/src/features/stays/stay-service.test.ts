import { createInHouseStay, createTestSpace, createTestStay, getInstantInHours } from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

const JUNE_DATES = { checkInAt: "2047-06-10T14:00", checkOutAt: "2047-06-12T11:00" };

function postStay(hotel, overrides = {}) {
  const body = { roomId: hotel.room.id, guestName: "Omar Haddad", guestPhone: "+447700900271", ...JUNE_DATES };
  return hotel.client.post("/stays", { ...body, ...overrides });
}

async function listGuestNames(hotel, params) {
  const response = await hotel.client.get("/stays", { params });
  return response.data.items.map((stay) => stay.guestName);
}

describe("POST /stays", () => {
  it("reads times without an offset as hotel time", async ({ hotel }) => {
    const response = await postStay(hotel);

    expect(response).toMatchObject({
      status: 201,
      data: { status: "booked", checkInAt: "2047-06-10T14:00:00.000+01:00" },
    });
  });

  it("normalizes the guest's details", async ({ hotel }) => {
    const response = await postStay(hotel, {
      guestName: "  Omar   Haddad ",
      guestPhone: "\u202a07700 900271\u202c",
      guestEmail: " Omar@Mail.example ",
    });

    expect(response.data).toMatchObject({
      guestName: "Omar Haddad",
      guestPhone: "+447700900271",
      guestEmail: "omar@mail.example",
    });
  });

  it("returns 409 stay_overlap with the conflicting stay", async ({ hotel }) => {
    const existingStay = await createTestStay(hotel, JUNE_DATES);

    const response = await postStay(hotel, { checkInAt: "2047-06-11T14:00", checkOutAt: "2047-06-13T11:00" });

    expect(response).toMatchObject({
      status: 409,
      data: { code: "stay_overlap", details: { stay: { id: existingStay.id, guestName: "Elena Rossi" } } },
    });
  });

  it("accepts a stay that starts when the previous one ends", async ({ hotel }) => {
    await createTestStay(hotel, JUNE_DATES);

    const response = await postStay(hotel, { checkInAt: JUNE_DATES.checkOutAt, checkOutAt: "2047-06-13T11:00" });

    expect(response.status).toBe(201);
  });

  it("ignores cancelled stays in the overlap check", async ({ hotel }) => {
    const cancelledStay = await createTestStay(hotel, JUNE_DATES);
    await hotel.client.post(`/stays/${cancelledStay.id}/cancel`);

    const response = await postStay(hotel);

    expect(response.status).toBe(201);
  });

  it.for([
    ["guestName", "  "],
    ["guestName", "Omar\u0000"],
    ["guestPhone", "123"],
    ["guestEmail", "omar@"],
    ["checkInAt", "tomorrow"],
    ["checkInAt", "2999-12-31T23:00"],
    ["checkOutAt", JUNE_DATES.checkInAt],
  ])("returns 422 on %s for the value %j", async ([field, value], { hotel }) => {
    const response = await postStay(hotel, { [field]: value });

    expect(response.status).toBe(422);
    expect(Object.keys(response.data.fields)).toEqual([field]);
  });

  it("returns 422 when roomId is a common area", async ({ hotel }) => {
    const gym = await createTestSpace(hotel, { name: "Gym", kind: "common" });

    const response = await postStay(hotel, { roomId: gym.id });

    expect(response).toMatchObject({ status: 422, data: { fields: { roomId: expect.any(String) } } });
  });
});

describe("GET /stays", () => {
  it("filters by status and counts the open stays", async ({ hotel }) => {
    await createInHouseStay(hotel);
    await postStay(hotel);

    const response = await hotel.client.get("/stays", { params: { status: "in_house" } });

    expect(response.data).toMatchObject({ items: [{ guestName: "Elena Rossi" }], counts: { booked: 1, inHouse: 1 } });
  });

  it.for(["wojcik", "ŁUKASZ", "wójcik, lukasz", "204", "Room 204", "07700 900555", "+44 (0)7700 9005", "0555"])(
    "finds the stay for the search %j",
    async (search, { hotel }) => {
      const room = await createTestSpace(hotel, { name: "204" });
      await createTestStay(hotel, { roomId: room.id, guestName: "Łukasz Wójcik", guestPhone: "+447700900555" });
      await createTestStay(hotel);

      expect(await listGuestNames(hotel, { search })).toEqual(["Łukasz Wójcik"]);
    },
  );

  it.for([
    "O'Neill",
    "o’neill",
    "Anne–Zoe\u0308",
    "\u200eanne\u00a0o'neill\r\n",
    "２０４",
    "０７７００ ９００５５５",
    "tel:+447700900555",
    "\u202a+44 7700\u2011900555\u202c",
  ])("finds the stay for the pasted search %j", async (search, { hotel }) => {
    const room = await createTestSpace(hotel, { name: "204" });
    await createTestStay(hotel, { roomId: room.id, guestName: "Anne-Zoë O’Neill", guestPhone: "+447700900555" });
    await createTestStay(hotel);

    expect(await listGuestNames(hotel, { search })).toEqual(["Anne-Zoë O’Neill"]);
  });

  it.for([
    ["oneill", "Sean O'Neill"],
    ["oneill", "Sean O’Neill"],
    ["o neill", "Sean O'Neill"],
    ["o´neill", "Sean O'Neill"],
    ["o'neill", "Sean ONeill"],
    ["annemarie", "Anne-Marie Roux"],
    ["anne marie", "Anne-Marie Roux"],
    ["anne - marie", "Anne-Marie Roux"],
    ["anne-marie", "Annemarie Roux"],
    ["anne-marie", "Anne Marie Roux"],
  ])("matches the search %j to the name %j", async ([search, guestName], { hotel }) => {
    const room = await createTestSpace(hotel, { name: "204" });
    await createTestStay(hotel, { roomId: room.id, guestName });
    await createTestStay(hotel);

    expect(await listGuestNames(hotel, { search })).toEqual([guestName]);
  });

  it.for(["E-1", "e1"])("matches the search %j only to the room E-1", async (search, { hotel }) => {
    const room = await createTestSpace(hotel, { name: "E-1" });
    await createTestStay(hotel, { roomId: room.id, guestName: "Omar Haddad" });
    await createTestStay(hotel, { guestName: "Elena Rossi" });

    expect(await listGuestNames(hotel, { search })).toEqual(["Omar Haddad"]);
  });

  it.for(["%", "_", "\\"])("treats %j in a search as text", async (search, { hotel }) => {
    await createTestStay(hotel);

    expect(await listGuestNames(hotel, { search })).toEqual([]);
  });

  it("pages upcoming stays in arrival order", async ({ hotel }) => {
    for (const hourCount of [3, 1, 2]) {
      const dates = { checkInAt: getInstantInHours(hourCount), checkOutAt: getInstantInHours(hourCount + 0.5) };
      await createTestStay(hotel, { guestName: `Guest ${hourCount}`, ...dates });
    }
    const firstPage = await hotel.client.get("/stays", { params: { status: "booked", limit: 1 } });

    const remainingNames = await listGuestNames(hotel, { status: "booked", cursor: firstPage.data.nextCursor });

    expect(remainingNames).toEqual(["Guest 2", "Guest 3"]);
  });

  it("pages stays with the same arrival time in name order", async ({ hotel }) => {
    for (const guestName of ["Zoe Hart", "Émile Roux", "amara Okafor"]) {
      const room = await createTestSpace(hotel, { name: guestName });
      await postStay(hotel, { guestName, roomId: room.id });
    }
    const firstPage = await hotel.client.get("/stays", { params: { status: "booked", limit: 1 } });

    const remainingNames = await listGuestNames(hotel, { status: "booked", cursor: firstPage.data.nextCursor });

    expect(remainingNames).toEqual(["Émile Roux", "Zoe Hart"]);
  });
});
