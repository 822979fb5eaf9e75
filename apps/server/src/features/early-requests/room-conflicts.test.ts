import type { AlternativeRoom, Page } from "@innlatch/contracts";
import {
  createArrivingStay,
  createOccupyingStay,
  createPrecedingStay,
  createTestEarlyRequest,
  createTestKeycode,
  createTestSpace,
  fetchEarlyRequest,
  fetchKeycode,
  fetchMessageLogs,
  fetchOperations,
  getLocalTimeInDays,
  getResponseData,
  sendEarlyDecision,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

describe("approval with a preceding stay", () => {
  it.for([
    { createStay: createOccupyingStay, readiness: "occupied", code: "room_occupied" },
    { createStay: createPrecedingStay, readiness: "reserved", code: "stay_overlap" },
  ])("returns 409 $code with that stay and changes nothing", async ({ createStay, readiness, code }, { hotel }) => {
    const precedingStay = await createStay(hotel, 3);
    const stay = await createArrivingStay(hotel, 3);
    await createTestKeycode(hotel, stay);
    const request = await createTestEarlyRequest(hotel, stay, "10:00");

    const response = await sendEarlyDecision(hotel, request);

    expect(response).toMatchObject({ status: 409, data: { code, details: { stay: { id: precedingStay.id } } } });
    expect(await fetchEarlyRequest(hotel, request)).toMatchObject({
      status: "pending",
      readiness,
      stay: { checkInAt: stay.checkInAt },
      roomKeycode: { validFrom: stay.checkInAt },
    });
    expect(await fetchMessageLogs(hotel, stay)).toEqual([]);
  });

  it("returns 409 room_occupied for a time after the in_house stay's checkOutAt", async ({ hotel }) => {
    await createOccupyingStay(hotel, 3);
    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 3), "12:30");

    expect(await sendEarlyDecision(hotel, request)).toMatchObject({ status: 409, data: { code: "room_occupied" } });
  });

  it("accepts the end of the booked stay as approvedTime", async ({ hotel }) => {
    const { checkOutAt } = await createPrecedingStay(hotel, 3);
    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 3), "10:00");

    const { data } = await sendEarlyDecision(hotel, request, { approvedTime: checkOutAt });

    expect(request.earliestApprovalTime).toBe(checkOutAt);
    expect(data.stay.checkInAt).toBe(checkOutAt);
  });

  it("ignores today's guest when another stay lies before next month's arrival", async ({ hotel }) => {
    await createOccupyingStay(hotel, 1);
    await createArrivingStay(hotel, 10);
    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 30));

    expect(await sendEarlyDecision(hotel, request)).toMatchObject({ status: 200, data: { readiness: "ready" } });
  });

  it("ignores a cancelled stay", async ({ hotel }) => {
    const precedingStay = await createPrecedingStay(hotel, 3);
    await hotel.client.post(`/stays/${precedingStay.id}/cancel`);

    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 3));

    expect(request).toMatchObject({ readiness: "ready", precedingStay: null });
  });
});

describe("approval with roomId", () => {
  it("moves the stay and its keycode out of the occupied room", async ({ hotel }) => {
    await createOccupyingStay(hotel, 3);
    const stay = await createArrivingStay(hotel, 3);
    const keycode = await createTestKeycode(hotel, stay);
    const request = await createTestEarlyRequest(hotel, stay);
    const room = await createTestSpace(hotel, { name: "102" });

    const { data } = await sendEarlyDecision(hotel, request, { roomId: room.id });

    expect(data).toMatchObject({
      previousRoomName: "101",
      stay: { roomId: room.id, checkInAt: request.requestedTime },
    });
    expect(await fetchKeycode(hotel, keycode)).toMatchObject({ spaceIds: [room.id], validFrom: request.requestedTime });
  });

  it("rolls the move back when the new room is reserved at the requested time", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 3);
    const keycode = await createTestKeycode(hotel, stay);
    const request = await createTestEarlyRequest(hotel, stay, "10:00");
    const room = await createTestSpace(hotel, { name: "102" });
    await createPrecedingStay({ ...hotel, room }, 3);

    const response = await sendEarlyDecision(hotel, request, { roomId: room.id });

    expect(response).toMatchObject({ status: 409, data: { code: "stay_overlap" } });
    expect(await fetchEarlyRequest(hotel, request)).toMatchObject({ status: "pending", stay: { roomName: "101" } });
    expect(await fetchKeycode(hotel, keycode)).toMatchObject({ spaceIds: [hotel.room.id] });
    expect(await fetchOperations(hotel, { action: "stay_change" })).toEqual([]);
  });
});

describe("GET /early-requests/:id/alternative-rooms", () => {
  it("lists only the rooms that are free from the requested time to checkOutAt", async ({ hotel }) => {
    const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 3), "10:00");
    const addRoom = async (name: string) => ({ ...hotel, room: await createTestSpace(hotel, { name }) });
    await addRoom("Empty");
    await createPrecedingStay(await addRoom("Free at 10:00"), 3, { checkOutAt: getLocalTimeInDays(hotel, 3, "10:00") });
    await createPrecedingStay(await addRoom("Reserved"), 3);
    await createOccupyingStay(await addRoom("Occupied"), 1);
    await createArrivingStay(await addRoom("Booked on the second night"), 4);
    await createTestSpace(hotel, { name: "Gym", kind: "common" });

    const page = await getResponseData(
      hotel.client.get<Page<AlternativeRoom>>(`/early-requests/${request.id}/alternative-rooms`),
    );

    expect(page.items.map((room) => room.name)).toEqual(["Empty", "Free at 10:00"]);
  });
});
