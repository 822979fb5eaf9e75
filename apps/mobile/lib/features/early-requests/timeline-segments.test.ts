import { createEarlyRequest, createInstant, createPrecedingStay } from "@/testing/early-request-fixtures";
import { listTimelineSegments } from "./timeline-segments";

describe("listTimelineSegments at 09:00", () => {
  it.each([
    ["ready", null, "free Free, early 10:00, stay 14:00"],
    [
      "vacated",
      createPrecedingStay("checked_out", createInstant("08:20")),
      "preceding, free 08:20, early 10:00, stay 14:00",
    ],
    ["ready", createPrecedingStay("booked", createInstant("10:00")), "preceding, early 10:00, stay 14:00"],
    [
      "occupied",
      createPrecedingStay("in_house", createInstant("11:00")),
      "preceding, conflict 10:00, early 11:00, stay 14:00",
    ],
    ["reserved", createPrecedingStay("booked", createInstant("14:00")), "preceding, conflict 10:00, stay 14:00"],
    [
      "occupied",
      createPrecedingStay("in_house", createInstant("11:00", 10)),
      "conflict Overdue, conflict 10:00, stay 14:00",
    ],
  ] as const)("lists the segments of a %s room (case %#)", (readiness, precedingStay, expected) => {
    const segments = listTimelineSegments(createEarlyRequest({ readiness, precedingStay }), createInstant("09:00"));

    expect(segments.map(({ kind, label }) => (label ? `${kind} ${label.title}` : kind)).join(", ")).toBe(expected);
  });
});
