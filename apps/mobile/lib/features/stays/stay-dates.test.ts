import { getDefaultStayDates, moveCheckIn } from "./stay-dates";

const PROPERTY = { standardCheckIn: "15:00", checkOut: "11:00" };
const TWO_NIGHTS = { checkInAt: "2027-06-11T15:00", checkOutAt: "2027-06-13T11:00" };

describe("getDefaultStayDates", () => {
  it.each([
    ["09:41", "2027-06-11T15:00", "2027-06-12T11:00"],
    ["18:20", "2027-06-11T18:20", "2027-06-12T11:00"],
    ["23:59", "2027-06-11T23:59", "2027-06-12T11:00"],
    ["01:30", "2027-06-11T01:30", "2027-06-11T11:00"],
    ["05:00", "2027-06-11T15:00", "2027-06-12T11:00"],
  ])("at %s returns %s to %s", (timeOfDay, checkInAt, checkOutAt) => {
    expect(getDefaultStayDates(`2027-06-11T${timeOfDay}:00.000+12:00`, PROPERTY)).toEqual({ checkInAt, checkOutAt });
  });
});

describe("moveCheckIn", () => {
  it("keeps the number of nights while check-out is a default", () => {
    expect(moveCheckIn(TWO_NIGHTS, "2027-06-12T15:00", { isCheckOutChosen: false }).checkOutAt).toBe(
      "2027-06-14T11:00",
    );
  });

  it("keeps a chosen check-out that is still after check-in", () => {
    expect(moveCheckIn(TWO_NIGHTS, "2027-06-12T15:00", { isCheckOutChosen: true }).checkOutAt).toBe("2027-06-13T11:00");
  });

  it("moves a chosen check-out when check-in passes it", () => {
    expect(moveCheckIn(TWO_NIGHTS, "2027-10-30T15:00", { isCheckOutChosen: true }).checkOutAt).toBe("2027-11-01T11:00");
  });

  it("moves the check-out of a day use to the next day when check-in passes it", () => {
    const dayUse = { checkInAt: "2027-06-11T08:00", checkOutAt: "2027-06-11T11:00" };

    expect(moveCheckIn(dayUse, "2027-06-11T15:00", { isCheckOutChosen: true }).checkOutAt).toBe("2027-06-12T11:00");
  });

  it.each([
    ["the standard time when only the day is picked", "2027-06-20T01:30", "2027-06-20T15:00", "2027-06-21T11:00"],
    ["a picked time", "2027-06-11T18:00", "2027-06-11T18:00", "2027-06-12T11:00"],
  ])("replaces a walk-in's time with %s", (_title, pickedValue, checkInAt, checkOutAt) => {
    const walkIn = { checkInAt: "2027-06-11T01:30", checkOutAt: "2027-06-11T11:00" };

    const dates = moveCheckIn(walkIn, pickedValue, { defaultTimeOfDay: "15:00", isCheckOutChosen: false });

    expect(dates).toEqual({ checkInAt, checkOutAt });
  });
});
