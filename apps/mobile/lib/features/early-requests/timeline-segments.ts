import type { EarlyRequest } from "@innlatch/contracts";
import { countElapsedMinutes, formatTime, isBefore, toLocalDate } from "@/lib/time";

/** The length drawn for the first and last segments, which have no start or no end on the arrival day. */
const OPEN_SEGMENT_MINUTES = 45;

/** `conflict`: the preceding guest holds the room although the request or their own check-out time has begun. */
export type SegmentKind = "preceding" | "free" | "conflict" | "early" | "stay";

export interface TimelineSegment {
  kind: SegmentKind;
  durationMinutes: number;
  /** Describes the start of the segment. */
  label?: { title: string; caption: string };
}

interface Boundary {
  at: string;
  caption: string;
  kind: SegmentKind;
}

/** The preceding guest's actual or planned departure, if it is on the arrival day. */
function findDeparture({ precedingStay, stay }: EarlyRequest): Omit<Boundary, "kind"> | null {
  if (precedingStay === null) {
    return null;
  }
  const { endedAt, checkOutAt } = precedingStay;
  const departure = endedAt === null ? { at: checkOutAt, caption: "Due out" } : { at: endedAt, caption: "Left" };
  return toLocalDate(departure.at) === toLocalDate(stay.checkInAt) ? departure : null;
}

function listBoundaries(request: EarlyRequest): Boundary[] {
  const departure = findDeparture(request);
  const arrival: Boundary = { at: request.requestedTime, caption: "Asks for", kind: "early" };
  const checkIn: Boundary = { at: request.stay.checkInAt, caption: "Check-in", kind: "stay" };
  if (departure === null || departure.at === arrival.at) {
    return [arrival, checkIn];
  }
  if (isBefore(departure.at, arrival.at)) {
    return [{ ...departure, kind: "free" }, arrival, checkIn];
  }
  const overlap: Boundary = { ...arrival, kind: request.readiness === "vacated" ? "preceding" : "conflict" };
  return isBefore(departure.at, checkIn.at) ? [overlap, { ...departure, kind: "early" }, checkIn] : [overlap, checkIn];
}

function getFirstSegment(request: EarlyRequest, isOverdue: boolean): TimelineSegment {
  const durationMinutes = OPEN_SEGMENT_MINUTES;
  if (findDeparture(request) !== null) {
    return { kind: "preceding", durationMinutes };
  }
  const label = isOverdue ? { title: "Overdue", caption: "Still in" } : { title: "Free", caption: "Not booked" };
  return { kind: "free", durationMinutes, label };
}

/** The room's arrival day in order, from the preceding stay to the booked check-in. */
export function listTimelineSegments(request: EarlyRequest, now: string): TimelineSegment[] {
  const { readiness, precedingStay } = request;
  const isOverdue = readiness === "occupied" && precedingStay !== null && isBefore(precedingStay.checkOutAt, now);
  const segments = listBoundaries(request).map(({ at, caption, kind }, index, boundaries): TimelineSegment => {
    const nextBoundary = boundaries[index + 1];
    const durationMinutes = nextBoundary ? countElapsedMinutes(at, nextBoundary.at) : OPEN_SEGMENT_MINUTES;
    return { kind, durationMinutes, label: { title: formatTime(at), caption } };
  });
  return [getFirstSegment(request, isOverdue), ...segments].map((segment) =>
    isOverdue && (segment.kind === "free" || segment.kind === "early") ? { ...segment, kind: "conflict" } : segment,
  );
}
