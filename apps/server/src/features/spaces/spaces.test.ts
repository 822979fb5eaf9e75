import {
  createInHouseStay,
  createInstalledKeycode,
  createSpaceWithLock,
  createTestKeycode,
  createTestSpace,
  createTestStay,
  fetchOperations,
  setGrant,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

async function listSpaceNames(hotel, params = {}) {
  const response = await hotel.client.get("/spaces", { params });
  return response.data.items.map((space) => space.name);
}

function postRoom(hotel, name) {
  return hotel.client.post("/spaces", { name, kind: "room", capacity: 2 });
}

describe("POST /spaces", () => {
  it("creates every room of a range", async ({ hotel }) => {
    const response = await postRoom(hotel, "201-203");

    expect(response).toMatchObject({ status: 201, data: { name: "201", createdCount: 3 } });
    expect(await listSpaceNames(hotel)).toEqual(["101", "201", "202", "203"]);
  });

  it("creates no room of a range that contains a taken name", async ({ hotel }) => {
    const response = await postRoom(hotel, "100-103");

    expect(response).toMatchObject({ status: 409, data: { code: "space_name_taken", details: { names: ["101"] } } });
    expect(await listSpaceNames(hotel)).toEqual(["101"]);
  });

  it.for([
    ["Étoile", "étoile"],
    ["Étoile", "E\u0301toile"],
    ["Captain's suite", "Captain’s suite"],
    ["201", "Room 201"],
    ["room 201", "201"],
    ["B-12", "B–12"],
    ["B-12", "Ｂ－１２"],
  ])("treats %s and %s as one name", async ([existingName, name], { hotel }) => {
    await postRoom(hotel, existingName);

    expect(await postRoom(hotel, name)).toMatchObject({ status: 409, data: { details: { names: [existingName] } } });
  });

  it.for([
    [{ kind: "common" }, false],
    [{ kind: "common", isDefaultKeycodeSpace: true }, true],
    [{ kind: "room", isDefaultKeycodeSpace: true }, false],
  ])("for %j stores isDefaultKeycodeSpace as %s", async ([body, isDefaultKeycodeSpace], { hotel }) => {
    expect(await createTestSpace(hotel, { name: "Garden", ...body })).toMatchObject({ isDefaultKeycodeSpace });
  });

  it("returns 422 for a descending range", async ({ hotel }) => {
    expect(await postRoom(hotel, "220-201")).toMatchObject({
      status: 422,
      data: { fields: { name: expect.any(String) } },
    });
  });
});

describe("GET /spaces", () => {
  it("pages rooms in natural order before common areas", async ({ hotel }) => {
    await createTestSpace(hotel, { name: "1st lounge", kind: "common" });
    await postRoom(hotel, "10, 2, 1");
    const firstPage = await hotel.client.get("/spaces", { params: { limit: 1 } });

    expect(await listSpaceNames(hotel, { cursor: firstPage.data.nextCursor })).toEqual([
      "2",
      "10",
      "101",
      "1st lounge",
    ]);
  });

  it("continues after a stored name that is not normalized", async ({ backend, hotel }) => {
    await backend.context.pool.query("UPDATE spaces SET name = '１０１' WHERE id = $1", [hotel.room.id]);
    await postRoom(hotel, "102");

    const firstPage = await hotel.client.get("/spaces", { params: { limit: 1 } });

    expect(await listSpaceNames(hotel, { cursor: firstPage.data.nextCursor })).toEqual(["102"]);
  });

  it("names the guest in house rather than the next arrival", async ({ hotel }) => {
    await createTestStay(hotel, { checkInAt: "2047-06-10T14:00", checkOutAt: "2047-06-12T11:00" });
    const occupant = await createInHouseStay(hotel);

    const response = await hotel.client.get("/spaces");

    expect(response.data.items).toMatchObject([{ currentStay: { id: occupant.id }, lockCount: 1 }]);
  });
});

describe("PATCH /spaces/:id", () => {
  it("records the names of the changed fields", async ({ hotel }) => {
    const response = await hotel.client.patch(`/spaces/${hotel.room.id}`, { name: "Garden suite", capacity: 2 });

    expect(response.data).toMatchObject({ name: "Garden suite", floor: 1 });
    expect(await fetchOperations(hotel, { action: "space_update" })).toMatchObject([
      { params: { changedFields: ["name"] } },
    ]);
  });

  it("refuses to turn a common area that keycodes open into a room", async ({ hotel }) => {
    const gym = await createTestSpace(hotel, { name: "Gym", kind: "common" });
    await createTestKeycode(hotel, await createTestStay(hotel), { spaceIds: [gym.id] });

    const response = await hotel.client.patch(`/spaces/${gym.id}`, { kind: "room" });

    expect(response).toMatchObject({ status: 409, data: { code: "space_in_use" } });
  });
});

describe("DELETE /spaces/:id", () => {
  it("returns 409 space_in_use with the booked stay", async ({ hotel }) => {
    const stay = await createTestStay(hotel);

    const response = await hotel.client.delete(`/spaces/${hotel.room.id}`);

    expect(response).toMatchObject({ status: 409, data: { code: "space_in_use", details: { stay: { id: stay.id } } } });
  });

  it("returns 409 space_in_use when a grant has put a keycode on the area's lock", async ({ hotel }) => {
    const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
    const stay = await createInHouseStay(hotel);
    await createInstalledKeycode(hotel, stay);
    await setGrant(hotel, stay, gym.lock, true);

    const response = await hotel.client.delete(`/spaces/${gym.space.id}`);

    expect(response).toMatchObject({ status: 409, data: { code: "space_in_use", details: { keycodeCount: 1 } } });
  });

  it("deletes the space's devices and keeps their names in the history", async ({ hotel }) => {
    await hotel.client.delete(`/spaces/${hotel.room.id}`);

    expect((await hotel.client.get(`/devices/${hotel.lock.id}`)).status).toBe(404);
    expect(await fetchOperations(hotel, { action: "device_delete" })).toMatchObject([
      { spaceName: "101", deviceName: "Door" },
    ]);
  });

  it("frees the name", async ({ hotel }) => {
    await hotel.client.delete(`/spaces/${hotel.room.id}`);

    expect((await postRoom(hotel, "101")).status).toBe(201);
  });
});
