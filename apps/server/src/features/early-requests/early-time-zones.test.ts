import {
  createTestEarlyRequest,
  createTestHotel,
  createTestKeycode,
  createTestStay,
  sendEarlyDecision,
  waitForMessageResults,
  type TestHotel,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { afterAll, beforeAll, describe, expect, vi } from "vitest";

function createStayOn(hotel: TestHotel, date: string) {
  return createTestStay(hotel, { checkInAt: `${date}T14:00`, checkOutAt: "2098-01-01T11:00" });
}

describe("with the server process in Asia/Kolkata", () => {
  beforeAll(() => {
    vi.stubEnv("TZ", "Asia/Kolkata");
    expect(new Date().getTimezoneOffset()).toBe(-330);
  });
  afterAll(() => {
    vi.unstubAllEnvs();
  });

  it.for([
    { day: "a day ahead of UTC", timeZone: "Pacific/Auckland", date: "2097-06-11", time: "10:00", offset: "+12:00" },
    {
      day: "a day whose check-in is on the next UTC date",
      timeZone: "Pacific/Honolulu",
      date: "2097-06-11",
      time: "10:00",
      offset: "-10:00",
    },
    { day: "the first day of DST", timeZone: "Europe/Berlin", date: "2097-03-31", time: "10:00", offset: "+02:00" },
    { day: "the first day of DST", timeZone: "Europe/Berlin", date: "2097-03-31", time: "01:30", offset: "+01:00" },
    { day: "the last day of DST", timeZone: "Europe/Berlin", date: "2097-10-27", time: "13:30", offset: "+01:00" },
    { day: "the last day of DST", timeZone: "Europe/Berlin", date: "2097-10-27", time: "02:30", offset: "+02:00" },
  ])("approves $time in hotel time on $day", async ({ timeZone, date, time, offset }, { backend }) => {
    const hotel = await createTestHotel(backend, { timeZone });
    const stay = await createStayOn(hotel, date);
    await createTestKeycode(hotel, stay);

    const { data } = await sendEarlyDecision(hotel, await createTestEarlyRequest(hotel, stay, time));
    await waitForMessageResults(hotel, stay);

    const expectedInstant = `${date}T${time}:00.000${offset}`;
    expect(data).toMatchObject({ stay: { checkInAt: expectedInstant }, roomKeycode: { validFrom: expectedInstant } });
    expect(backend.smsInbox.messages.at(-1)?.body).toContain(time);
  });

  it("returns 422 for a requestedTime that the start of DST skips", async ({ backend }) => {
    const hotel = await createTestHotel(backend, { timeZone: "Europe/Berlin" });
    const stay = await createStayOn(hotel, "2097-03-31");

    const response = await hotel.client.post("/early-requests", { stayId: stay.id, requestedTime: "2097-03-31T02:30" });

    expect(response.data).toHaveProperty("fields.requestedTime", expect.stringContaining("The clocks go forward"));
  });
});
