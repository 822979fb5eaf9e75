import {
  createArrivingStay,
  createOccupyingStay,
  createPrecedingStay,
  createTestEarlyRequest,
  createTestHotel,
  createTestSpace,
  fetchAlerts,
  fetchEarlyRequest,
  getInstantInHours,
  getResponseData,
  getTimeZoneAtHour,
  patchStay,
  sendEarlyDecision,
} from "@innlatch/dev/testing";
import { it as baseTest } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

/** It is between 09:00 and 10:00 at this hotel. */
const it = baseTest.extend("morningHotel", ({ backend }) =>
  createTestHotel(backend, { timeZone: getTimeZoneAtHour(9) }),
);

/** Returns the time of the move. */
async function moveStay(hotel, stay, roomName = "102") {
  const room = await createTestSpace(hotel, { name: roomName });
  return (await getResponseData(patchStay(hotel, stay, { roomId: room.id }))).roomChangedAt;
}

/** Returns the time of the transition. */
async function endStay(hotel, stay, transition) {
  return (await getResponseData(hotel.client.post(`/stays/${stay.id}/${transition}`))).endedAt;
}

function fetchRoomDeparture(hotel, checkInAt?: string) {
  return getResponseData(hotel.client.get(`/spaces/${hotel.room.id}/departure`, { params: { checkInAt } }));
}

/** A stay's row and its operation are written a few milliseconds apart. */
function expectSameTime(actualInstant, expectedInstant) {
  expect(Math.abs(Date.parse(actualInstant) - Date.parse(expectedInstant))).toBeLessThan(5000);
}

describe.for([
  ["a check-out", (hotel, stay) => endStay(hotel, stay, "check-out")],
  ["a cancellation", (hotel, stay) => endStay(hotel, stay, "cancel")],
  ["a room move", moveStay],
])("a room that its in_house guest leaves by %s", ([, vacateRoom]) => {
  it("is vacated, with that time, on the arrival day", async ({ morningHotel: hotel }) => {
    const occupant = await createOccupyingStay(hotel, 0);
    const vacatedAt = await vacateRoom(hotel, occupant);

    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 0));

    expect(request).toMatchObject({ readiness: "vacated", precedingStay: { id: occupant.id } });
    expectSameTime(request.precedingStay.endedAt, vacatedAt);
  });

  it("is approved from that time when the requested time is earlier", async ({ morningHotel: hotel }) => {
    await vacateRoom(hotel, await createOccupyingStay(hotel, 0));
    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 0), "08:00");

    const { data } = await sendEarlyDecision(hotel, request);

    expect(data).toMatchObject({ status: "approved", approvedTime: request.precedingStay.endedAt });
  });

  it("is ready for an arrival on the next day", async ({ morningHotel: hotel }) => {
    await vacateRoom(hotel, await createOccupyingStay(hotel, 1));

    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 1));

    expect(request).toMatchObject({ readiness: "ready", precedingStay: null });
  });

  it.for([
    ["absent", undefined],
    ["later that day", 5],
    ["before the departure", -1],
  ])("returns that time as its departure when checkInAt is %s", async ([, hourCount], { morningHotel: hotel }) => {
    const expectedInstant = await vacateRoom(hotel, await createOccupyingStay(hotel, 1));

    const { vacatedAt } = await fetchRoomDeparture(hotel, hourCount && getInstantInHours(hourCount));

    expectSameTime(vacatedAt, expectedInstant);
  });

  it("returns no departure when checkInAt is on the next day", async ({ morningHotel: hotel }) => {
    await vacateRoom(hotel, await createOccupyingStay(hotel, 1));

    expect(await fetchRoomDeparture(hotel, getInstantInHours(29))).toEqual({ vacatedAt: null });
  });

  it.for([0, 1])("raises an alert for a blocked request %i days ahead", async (dayCount, { morningHotel: hotel }) => {
    const occupant = await createOccupyingStay(hotel, dayCount);
    await createTestEarlyRequest(hotel, await createArrivingStay(hotel, dayCount));

    await vacateRoom(hotel, occupant);

    await expect
      .poll(() => fetchAlerts(hotel))
      .toMatchObject([{ type: "early_request_room_vacated", roomName: "101" }, { type: "early_request" }]);
  });
});

it("keeps a room vacated after its guest moves a second time", async ({ morningHotel: hotel }) => {
  const occupant = await createOccupyingStay(hotel, 0);
  const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 0));

  await moveStay(hotel, occupant, "102");
  await moveStay(hotel, occupant, "103");

  expect(await fetchEarlyRequest(hotel, request)).toMatchObject({ readiness: "vacated" });
});

it("keeps a room ready when its guest was moved before checking in", async ({ morningHotel: hotel }) => {
  const movedStay = await createPrecedingStay(hotel, 0);
  const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 0));

  await moveStay(hotel, movedStay);
  await getResponseData(hotel.client.post(`/stays/${movedStay.id}/check-in`));

  expect(await fetchEarlyRequest(hotel, request)).toMatchObject({ readiness: "ready", precedingStay: null });
});

it("returns no departure for a stay that was cancelled before checking in", async ({ morningHotel: hotel }) => {
  await endStay(hotel, await createPrecedingStay(hotel, 0), "cancel");

  expect(await fetchRoomDeparture(hotel)).toEqual({ vacatedAt: null });
});

it("raises no early_request_room_vacated for a departure before the request", async ({ morningHotel: hotel }) => {
  await moveStay(hotel, await createOccupyingStay(hotel, 0));

  await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 0));

  await expect.poll(() => fetchAlerts(hotel)).toMatchObject([{ type: "early_request" }]);
});

it("lists a vacated alternative room after the ready ones", async ({ morningHotel: hotel }) => {
  const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 0));
  const room = await createTestSpace(hotel, { name: "201" });
  await createTestSpace(hotel, { name: "202" });
  await moveStay(hotel, await createOccupyingStay({ ...hotel, room }, 1));

  const { data } = await hotel.client.get(`/early-requests/${request.id}/alternative-rooms`);

  expect(data.items).toMatchObject([
    { name: "202", readiness: "ready" },
    { name: "201", readiness: "vacated" },
  ]);
});
