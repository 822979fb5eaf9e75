import {
  createArrivingStay,
  createTestEarlyRequest,
  createTestHotel,
  createTestStay,
  fetchGuestPage,
  fetchOperations,
  fetchStay,
  getLocalTimeInDays,
  getTimeZoneAtHour,
  sendEarlyDecision,
  submitGuestForm,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

function listTileTimes(html: string) {
  return html.match(/(?<=Ask for )\d\d:\d\d/g);
}

describe("the early check-in form", () => {
  it("offers the last six whole hours before check-in", async ({ hotel }) => {
    const { data } = await fetchGuestPage(await createArrivingStay(hotel, 2));

    expect(listTileTimes(data)).toEqual(["08:00", "09:00", "10:00", "11:00", "12:00", "13:00"]);
  });

  it("omits times that have passed in the property's time zone", async ({ backend }) => {
    const hotel = await createTestHotel(backend, { timeZone: getTimeZoneAtHour(10) });

    const { data } = await fetchGuestPage(await createArrivingStay(hotel, 0));

    expect(listTileTimes(data)).toContain("13:00");
    expect(listTileTimes(data)).not.toContain("10:00");
  });

  it("is absent once checkInAt has passed", async ({ hotel }) => {
    expect((await fetchGuestPage(await createTestStay(hotel))).data).not.toContain("<form");
  });

  it("creates a request that is attributed to the guest", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 2);

    const { data } = await submitGuestForm(stay, "early-request", {
      requestedTime: getLocalTimeInDays(hotel, 2, "10:30"),
    });

    expect(data).toMatch(/Pending.+10:30/s);
    expect(await fetchOperations(hotel, { action: "early_request" })).toMatchObject([
      { actorId: stay.id, result: "done" },
    ]);
  });

  it("shows the cause when the time is refused", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 2);

    const response = await submitGuestForm(stay, "early-request", {
      requestedTime: getLocalTimeInDays(hotel, 1, "10:00"),
    });

    expect(response).toMatchObject({ status: 422, data: expect.stringMatching(/on the arrival day.+<form/s) });
    expect((await fetchStay(hotel, stay)).pendingEarlyRequestTime).toBeNull();
  });

  it("refuses a time that has passed since the page was opened", async ({ backend }) => {
    const hotel = await createTestHotel(backend, { timeZone: getTimeZoneAtHour(10) });
    const stay = await createArrivingStay(hotel, 0);

    const response = await submitGuestForm(stay, "early-request", {
      requestedTime: getLocalTimeInDays(hotel, 0, "09:00"),
    });

    expect(response).toMatchObject({ status: 422, data: expect.stringContaining("That time has passed") });
  });

  it("records a failed operation when the stay was cancelled meanwhile", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 2);
    await hotel.client.post(`/stays/${stay.id}/cancel`);

    const { data } = await submitGuestForm(stay, "early-request", {
      requestedTime: getLocalTimeInDays(hotel, 2, "10:00"),
    });

    expect(data).toContain("This stay was cancelled");
    expect(await fetchOperations(hotel, { action: "early_request" })).toMatchObject([{ error: "access_denied" }]);
  });
});

describe("the early check-in decision", () => {
  it("shows an approved time that is later than the requested one", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 2);
    const request = await createTestEarlyRequest(hotel, stay, "10:00");

    await sendEarlyDecision(hotel, request, { approvedTime: getLocalTimeInDays(hotel, 2, "12:00") });

    expect((await fetchGuestPage(stay)).data).toMatch(/Approved.+manage 10:00, but you can check in from 12:00/s);
  });

  it("shows the reason for a decline as text", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 2);
    const request = await createTestEarlyRequest(hotel, stay);

    await sendEarlyDecision(hotel, request, { status: "declined", reason: "<b>Fully booked" });

    expect((await fetchGuestPage(stay)).data).toMatch(/Declined.+&lt;b&gt;Fully booked/s);
  });

  it("is replaced by the form after the arrival moves to another day", async ({ hotel }) => {
    const stay = await createArrivingStay(hotel, 2);
    await sendEarlyDecision(hotel, await createTestEarlyRequest(hotel, stay));

    await hotel.client.patch(`/stays/${stay.id}`, { checkInAt: getLocalTimeInDays(hotel, 3, "14:00") });

    expect((await fetchGuestPage(stay)).data).toContain("Arriving earlier?");
  });
});
