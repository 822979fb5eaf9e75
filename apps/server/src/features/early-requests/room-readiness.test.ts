import type { StayStatus } from "@innlatch/domain";
import { describe, expect, it } from "vitest";
import { computeRoomReadiness } from "./room-readiness";

/** "11T08:20" is 11 June 2027 at 08:20 in Auckland, where the morning is on the previous UTC date. */
function createDate(dayAndTime: string) {
  return new Date(`2027-06-${dayAndTime}+12:00`);
}

function createRoomStay(status: StayStatus, checkOutAt: string, vacatedAt?: string) {
  return { status, checkOutAt: createDate(checkOutAt), vacatedAt: vacatedAt ? createDate(vacatedAt) : null };
}

const ARRIVAL = { requestedTime: createDate("11T10:00"), checkInAt: createDate("11T14:00") };

describe("computeRoomReadiness", () => {
  it.each([
    { condition: "the room has no other stay", stays: [], expected: "ready" },
    {
      condition: "the last guest left the day before",
      stays: [createRoomStay("checked_out", "10T23:30", "10T23:30")],
      expected: "ready",
    },
    {
      condition: "a booked stay ends at the requested time",
      stays: [createRoomStay("booked", "11T10:00")],
      expected: "ready",
    },
    {
      condition: "the in_house stay follows the arrival",
      stays: [createRoomStay("in_house", "20T11:00")],
      expected: "ready",
    },
    {
      condition: "the last guest left that morning",
      stays: [createRoomStay("checked_out", "11T08:20", "11T08:20")],
      expected: "vacated",
    },
    {
      condition: "an overdue guest left that morning",
      stays: [createRoomStay("checked_out", "10T11:00", "11T07:00")],
      expected: "vacated",
    },
    {
      condition: "an in_house guest moved out that morning",
      stays: [createRoomStay("in_house", "20T11:00", "11T07:00")],
      expected: "vacated",
    },
    {
      condition: "an in_house guest moved out the day before",
      stays: [createRoomStay("in_house", "11T11:00", "10T18:00")],
      expected: "ready",
    },
    {
      condition: "a guest moved out and back in",
      stays: [createRoomStay("in_house", "11T11:00", "11T07:00"), createRoomStay("in_house", "11T11:00")],
      expected: "occupied",
    },
    {
      condition: "a booked stay ends after the requested time",
      stays: [createRoomStay("booked", "11T11:00")],
      expected: "reserved",
    },
    {
      condition: "the in_house stay ends after the requested time",
      stays: [createRoomStay("in_house", "11T11:00")],
      expected: "occupied",
    },
    {
      condition: "the in_house stay ends before the requested time",
      stays: [createRoomStay("in_house", "11T09:30")],
      expected: "occupied",
    },
    {
      condition: "only a no-show lies between an overdue guest and the arrival",
      stays: [createRoomStay("in_house", "09T11:00"), createRoomStay("booked", "10T11:00")],
      expected: "occupied",
    },
    {
      condition: "an overdue guest is in the room during another booking",
      stays: [createRoomStay("in_house", "10T11:00"), createRoomStay("booked", "11T09:30")],
      expected: "occupied",
    },
  ])("returns $expected on the arrival day when $condition", ({ stays, expected }) => {
    const result = computeRoomReadiness(ARRIVAL, stays, { timeZone: "Pacific/Auckland", now: createDate("11T09:00") });

    expect(result.readiness).toBe(expected);
  });

  it("ignores the in_house stay when an upcoming stay lies between it and the arrival", () => {
    const bookedStay = createRoomStay("booked", "08T11:00");
    const stays = [createRoomStay("in_house", "02T11:00"), bookedStay];

    const result = computeRoomReadiness(ARRIVAL, stays, { timeZone: "Pacific/Auckland", now: createDate("01T09:00") });

    expect(result).toEqual({ readiness: "ready", precedingStay: bookedStay, vacatedAt: null });
  });
});
