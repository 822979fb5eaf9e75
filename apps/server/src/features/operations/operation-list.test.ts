import {
  createInHouseStay,
  createSpaceWithLock,
  createTestMember,
  createTestProperty,
  fetchOperations,
  getInstantInHours,
  insertTestOperations,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { pick, range } from "es-toolkit";
import { describe, expect } from "vitest";

async function fetchAllIds({ client }, params, onPage = async () => {}) {
  const ids = [];
  let cursor;
  do {
    const { data } = await client.get("/operations", { params: { ...params, cursor } });
    ids.push(...data.items.map((item) => item.id));
    cursor = data.nextCursor;
    await onPage();
  } while (cursor !== null);
  return ids;
}

describe("paging", () => {
  it.for([
    ["no filter", {}],
    ["one filter", { kind: "door_event" }],
    ["several filters", { kind: "door_event", actorType: "system", to: "2999-01-01" }],
  ])("neither repeats nor skips a row during inserts, with %s", async ([, filter], { hotel }) => {
    const instants = [-3, -2, -1].map(getInstantInHours);
    const createOperation = (index) => ({
      action: "jam",
      at: instants[index % 3],
      error: index % 2 ? "refused" : null,
    });
    await insertTestOperations(hotel, range(30).map(createOperation));
    const existingIds = (await fetchOperations(hotel, filter)).map((operation) => operation.id);

    const ids = await fetchAllIds(hotel, { ...filter, limit: 7 }, async () => {
      await insertTestOperations(hotel, [{ action: "jam" }, ...range(3).map(createOperation)]);
    });

    expect(ids.filter((id) => existingIds.includes(id))).toEqual(existingIds);
    expect(new Set(ids).size).toBe(ids.length);
  });
});

describe("filters", () => {
  it("returns exactly the matching rows for every combination of filters", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
    const operations = range(16).map((bits) => ({
      action: bits & 1 ? "unlock" : "keycode_add",
      error: bits & 2 ? "timeout" : null,
      stayId: bits & 4 ? stay.id : null,
      deviceId: bits & 8 ? hotel.lock.id : gym.lock.id,
      spaceId: bits & 8 ? hotel.room.id : gym.space.id,
    }));
    await insertTestOperations(hotel, operations);
    await insertTestOperations(hotel, operations, { type: "member", id: hotel.admin.id });
    const allOperations = await fetchOperations(hotel);
    const fields = ["actorType", "actorId", "deviceId", "spaceId", "stayId", "result", "kind"];

    for (const bits of range(2 ** fields.length)) {
      const selectedFields = fields.filter((_, index) => bits & (1 << index));
      const filter = pick(allOperations[0], selectedFields);
      const expected = allOperations.filter((operation) =>
        selectedFields.every((field) => operation[field] === filter[field]),
      );

      expect(await fetchOperations(hotel, filter), selectedFields.join()).toEqual(expected);
    }
  });

  it("reads a date as that whole day in hotel time, also when the day has 25 hours", async ({ backend }) => {
    const owner = await createTestProperty(backend, { timeZone: "America/New_York" });
    const instants = ["11-02T03:59:59.999", "11-02T04:00:00.000", "11-03T04:59:59.999", "11-03T05:00:00.000"];
    await insertTestOperations(
      owner,
      instants.map((instant) => ({ action: "jam", at: `2025-${instant}Z` })),
    );

    const operations = await fetchOperations(owner, { from: "2025-11-02", to: "2025-11-02" });

    expect(operations.map(({ at }) => at)).toEqual(["2025-11-02T23:59:59.999-05:00", "2025-11-02T00:00:00.000-04:00"]);
  });

  it.for([
    ["from", { from: "yesterday" }],
    ["from", { from: "2027-02-30" }],
    ["from", { from: "0001-01-01" }],
    ["to", { to: "9999-12-31" }],
    ["to", { to: "2027-06-10T25:00" }],
    ["to", { from: "2027-06-11", to: "2027-06-10" }],
    ["deviceId", { deviceId: "101" }],
    ["result", { result: "ok" }],
    ["kind", { kind: "door" }],
  ])("returns 422 naming %s for %j", async ([field, params], { hotel }) => {
    for (const path of ["/operations", "/operations.csv"]) {
      const response = await hotel.client.get(path, { params });

      expect(response).toMatchObject({ status: 422, data: { fields: { [field]: expect.any(String) } } });
    }
  });

  it.for([
    "not JSON",
    '{"at":"2027-06-10T10:00:00.000Z"}',
    '{"at":"2027-02-30T10:00:00.000Z","id":"1"}',
    '{"at":"2027-06-10T10:00:00.000Z","id":"99999999999999999999"}',
  ])("returns 422 for a cursor that encodes %s", async (text, { hotel }) => {
    const cursor = Buffer.from(text).toString("base64url");

    const response = await hotel.client.get("/operations", { params: { cursor } });

    expect(response).toMatchObject({ status: 422, data: { fields: { cursor: expect.any(String) } } });
  });

  it("returns 404 for the ids of another property", async ({ backend, hotel }) => {
    const [operation] = await fetchOperations(hotel);
    const { client } = await createTestProperty(backend);

    const responses = await Promise.all([
      client.get(`/operations/${operation.id}`),
      client.get(`/operations?actorId=${hotel.admin.id}`),
      client.get(`/operations.csv?deviceId=${hotel.lock.id}`),
      client.get(`/operations/outages?spaceId=${hotel.room.id}`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});

it("lists the actors to staff without their e-mail addresses", async ({ hotel }) => {
  const staff = await createTestMember(hotel, { name: "Ana Silva" });

  const { data } = await staff.client.get("/operations/actors");

  expect(data.items).toEqual([
    { id: staff.id, name: "Ana Silva", role: "staff", active: true },
    { id: hotel.admin.id, name: hotel.admin.session.user.name, role: "admin", active: true },
  ]);
});
