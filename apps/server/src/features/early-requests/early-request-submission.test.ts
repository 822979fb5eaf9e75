import type { EarlyRequestPage } from "@innlatch/contracts";
import {
  createArrivingStay,
  createInHouseStay,
  createTestEarlyRequest,
  createTestMember,
  disableTemplates,
  fetchEarlyRequest,
  fetchMessageLogs,
  fetchOperations,
  fetchStay,
  getLocalTimeInDays,
  getResponseData,
  sendEarlyDecision,
  setDeviceReading,
  waitForMessageResults,
  type TestHotel,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

function fetchRequestPage({ client }: TestHotel, params: object = {}) {
  return getResponseData(client.get<EarlyRequestPage>("/early-requests", { params }));
}

describe("POST /early-requests", () => {
  it("records a pending request in the name of the staff member", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 3);
    const staff = await createTestMember(hotel, { name: "Daniel Reyes" });

    const request = await createTestEarlyRequest(staff, stay);

    expect(request).toMatchObject({ status: "pending", readiness: "ready", recordedByName: "Daniel Reyes" });
    expect(await fetchStay(hotel, stay)).toMatchObject({ pendingEarlyRequestTime: request.requestedTime });
  });

  it("changes the time of the stay's pending request", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 3);
    const { id } = await createTestEarlyRequest(hotel, stay, "10:00");

    const { requestedTime } = await createTestEarlyRequest(hotel, stay, "12:30");

    expect(requestedTime).toContain("T12:30");
    expect((await fetchRequestPage(hotel)).items).toMatchObject([{ id, requestedTime }]);
  });

  it("records one operation when the same time is submitted twice", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 3);

    await Promise.all([createTestEarlyRequest(hotel, stay), createTestEarlyRequest(hotel, stay)]);

    expect(await fetchOperations(hotel, { action: "early_request" })).toHaveLength(1);
  });

  it.for([
    { checkIn: "14:00", requestedTime: "2031-06-10T10:00", expected: "Choose a time on the arrival day, Wed 11 June." },
    {
      checkIn: "18:00",
      requestedTime: "2031-06-11T14:00",
      expected: "Choose a time before 14:00, the standard check-in time.",
    },
    {
      checkIn: "11:00",
      requestedTime: "2031-06-11T11:00",
      expected: "Check-in is already from 11:00. Choose an earlier time.",
    },
  ])(
    "returns 422 for $requestedTime when check-in is at $checkIn",
    async ({ checkIn, requestedTime, expected }, { hotel }) => {
      const stay = await createArrivingStay(hotel, 0, {
        checkInAt: `2031-06-11T${checkIn}`,
        checkOutAt: "2031-06-13T11:00",
      });

      const response = await hotel.client.post("/early-requests", { stayId: stay.id, requestedTime });

      expect(response).toMatchObject({ status: 422, data: { fields: { requestedTime: expected } } });
    },
  );

  it("returns 409 invalid_status when the stay is in_house", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);

    const response = await hotel.client.post("/early-requests", { stayId: stay.id, requestedTime: stay.checkInAt });

    expect(response).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });
});

describe("GET /early-requests", () => {
  it("pages through the pending requests in order of requestedTime", async ({ hotel }) => {
    const laterRequest = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 9));
    const earlierRequest = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 6));
    await sendEarlyDecision(hotel, await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 3)));

    const firstPage = await fetchRequestPage(hotel, { status: "pending", limit: 1 });
    const secondPage = await fetchRequestPage(hotel, { status: "pending", cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: earlierRequest.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: laterRequest.id }], nextCursor: null });
  });

  it("includes the state and battery of the room's lock", async ({ hotel }) => {
    await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 3));

    await setDeviceReading(hotel, hotel.lock, "batteryPct", 42);

    expect((await fetchRequestPage(hotel)).items).toMatchObject([
      { roomLocks: [{ id: hotel.lock.id, batteryPct: 42, state: { isLocked: true } }] },
    ]);
  });
});

describe("POST /stays/:id/early-invitation", () => {
  it("sends the guest link", async ({ hotel, backend }) => {
    const stay = await createArrivingStay(hotel, 3);

    await hotel.client.post(`/stays/${stay.id}/early-invitation`);

    expect(await waitForMessageResults(hotel, stay)).toMatchObject([{ event: "early_invitation", status: "sent" }]);
    expect(backend.smsInbox.messages.at(-1)?.body).toContain(stay.guestUrl);
  });

  it("returns 409 template_disabled when no message would be sent", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 3);
    await disableTemplates(hotel, "early_invitation");

    const response = await hotel.client.post(`/stays/${stay.id}/early-invitation`);

    expect(response).toMatchObject({ status: 409, data: { code: "template_disabled" } });
  });

  it("returns 422 when the guest page would offer no time", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, -1);

    expect(await hotel.client.post(`/stays/${stay.id}/early-invitation`)).toMatchObject({ status: 422 });
  });
});

describe("system decline", () => {
  it.for([
    { path: "check-in", expected: "check_in" },
    { path: "cancel", expected: "cancellation" },
  ])("has cause $expected and sends no message", async ({ path, expected }, { hotel }) => {
    const stay = await createArrivingStay(hotel, 1);
    const request = await createTestEarlyRequest(hotel, stay);

    await hotel.client.post(`/stays/${stay.id}/${path}`);

    expect(await fetchEarlyRequest(hotel, request)).toMatchObject({
      status: "declined",
      systemDeclineCause: expected,
      decidedBy: null,
    });
    expect(await fetchMessageLogs(hotel, stay)).toEqual([]);
  });

  it.for([
    { dayCount: 4, checkIn: "14:00", status: "declined", systemDeclineCause: "arrival_day_change" },
    { dayCount: 3, checkIn: "10:00", status: "declined", systemDeclineCause: "earlier_check_in" },
    { dayCount: 3, checkIn: "12:00", status: "pending", systemDeclineCause: null },
    { dayCount: 3, checkIn: "16:00", status: "pending", systemDeclineCause: null },
  ])(
    "leaves a request for day 3 at 10:00 $status when checkInAt changes to day $dayCount at $checkIn",
    async ({ dayCount, checkIn, ...expected }, { hotel }) => {
      const stay = await createArrivingStay(hotel, 3);
      const request = await createTestEarlyRequest(hotel, stay, "10:00");

      await getResponseData(
        hotel.client.patch(`/stays/${stay.id}`, { checkInAt: getLocalTimeInDays(hotel, dayCount, checkIn) }),
      );

      expect(await fetchEarlyRequest(hotel, request)).toMatchObject({ ...expected, decisionMessages: [] });
    },
  );
});
