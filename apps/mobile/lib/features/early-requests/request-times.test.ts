import { createEarlyRequest, createInstant } from "@/testing/early-request-fixtures";
import { getDefaultApprovalTime, listLaterTimeOptions, listRequestTimeOptions } from "./request-times";

describe("getDefaultApprovalTime", () => {
  it.each([
    ["vacated", "10:40"],
    ["reserved", "10:00"],
  ] as const)("for a %s room that is free from 10:40 returns %s", (readiness, expected) => {
    const request = createEarlyRequest({ readiness, earliestApprovalTime: createInstant("10:40") });

    expect(getDefaultApprovalTime(request)).toBe(createInstant(expected));
  });
});

describe("listRequestTimeOptions", () => {
  it("lists the half hours between now and standardCheckIn", () => {
    expect(listRequestTimeOptions(createInstant("18:00"), "14:00", createInstant("12:40"))).toEqual(["13:00", "13:30"]);
  });
});

describe("listLaterTimeOptions", () => {
  it("starts at the end of the preceding booking", () => {
    const request = createEarlyRequest({ readiness: "reserved", earliestApprovalTime: createInstant("12:45") });

    expect(listLaterTimeOptions(request, createInstant("09:00"))).toEqual(["12:45", "13:00", "13:30"]);
  });

  it("omits the half hours that have passed", () => {
    expect(listLaterTimeOptions(createEarlyRequest(), createInstant("13:10"))).toEqual(["13:30"]);
  });

  it("is empty for an occupied room", () => {
    const request = createEarlyRequest({ readiness: "occupied", earliestApprovalTime: null });

    expect(listLaterTimeOptions(request, createInstant("09:00"))).toEqual([]);
  });
});
