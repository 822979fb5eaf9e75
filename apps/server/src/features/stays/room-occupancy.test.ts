import { createInHouseStay, createTestSpace, createTestStay, getInstantInHours } from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

const JUNE_DATES = { checkInAt: "2047-06-10T14:00", checkOutAt: "2047-06-12T11:00" };

async function listOverlappingGuests(hotel, params) {
  const response = await hotel.client.get("/stays/overlapping", { params });
  return response.data.items.map((stay) => stay.guestName).sort();
}

describe("GET /stays/overlapping", () => {
  it("lists the first overlapping stay of each room", async ({ hotel }) => {
    const room = await createTestSpace(hotel, { name: "102" });
    await createTestStay(hotel, {
      guestName: "Kenji Mori",
      checkInAt: "2047-06-12T14:00",
      checkOutAt: "2047-06-13T11:00",
    });
    await createTestStay(hotel, JUNE_DATES);
    await createTestStay(hotel, { ...JUNE_DATES, roomId: room.id, guestName: "Omar Haddad" });

    const guestNames = await listOverlappingGuests(hotel, { ...JUNE_DATES, checkOutAt: "2047-06-20T11:00" });

    expect(guestNames).toEqual(["Elena Rossi", "Omar Haddad"]);
  });

  it.for([
    ["starts when the stay ends", { checkInAt: JUNE_DATES.checkOutAt, checkOutAt: "2047-06-13T11:00" }],
    ["ends when the stay starts", { checkInAt: "2047-06-09T14:00", checkOutAt: JUNE_DATES.checkInAt }],
    ["ends before it starts", { checkInAt: "2047-06-11T14:00", checkOutAt: "2047-06-11T11:00" }],
  ])("lists nothing for an interval that %s", async ([, interval], { hotel }) => {
    await createTestStay(hotel, JUNE_DATES);

    expect(await listOverlappingGuests(hotel, interval)).toEqual([]);
  });

  it("omits excludedStayId", async ({ hotel }) => {
    const stay = await createTestStay(hotel, JUNE_DATES);

    expect(await listOverlappingGuests(hotel, { ...JUNE_DATES, excludedStayId: stay.id })).toEqual([]);
  });

  it("starts at the current time without checkInAt, so a room is free right after its check-out", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    await hotel.client.post(`/stays/${stay.id}/check-out`);

    expect(await listOverlappingGuests(hotel, { checkOutAt: getInstantInHours(24) })).toEqual([]);
  });
});
