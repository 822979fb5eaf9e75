import { MINUTE_MS } from "@innlatch/domain";
import { uniqBy } from "es-toolkit";
import { ValidationError } from "../../http/errors";
import { addMilliseconds } from "../../time/date-arithmetic";
import { formatHotelTime, isSameHotelDay, parseInstant, toHotelTime } from "../../time/hotel-time";
import type { PropertyRow } from "../properties/property-repository";
import type { StayRow } from "../stays/stay-repository";

const REQUESTABLE_TIME_STEP_MS = 30 * MINUTE_MS;

type CheckInRules = Pick<PropertyRow, "timeZone" | "standardCheckIn">;
type Arrival = Pick<StayRow, "checkInAt">;

export function parseRequestedTime(text: string, timeZone: string): Date {
  return parseInstant(text, { timeZone, field: "requestedTime", edge: "start" });
}

export function isOnArrivalDay({ timeZone }: Pick<PropertyRow, "timeZone">, stay: Arrival, time: Date): boolean {
  return isSameHotelDay(time, stay.checkInAt, timeZone);
}

function isBeforeStandardCheckIn({ timeZone, standardCheckIn }: CheckInRules, time: Date): boolean {
  return formatHotelTime(time, timeZone) < standardCheckIn;
}

/** Every half hour after `now` that the guest may request, ascending. A local time that occurs twice is listed once. */
export function listRequestableTimes(property: CheckInRules, stay: Arrival, now: Date): Date[] {
  const times: Date[] = [];
  let time = toHotelTime(stay.checkInAt, property.timeZone).startOf("day").toJSDate();
  while (time < stay.checkInAt && isBeforeStandardCheckIn(property, time)) {
    times.push(time);
    time = addMilliseconds(time, REQUESTABLE_TIME_STEP_MS);
  }
  return uniqBy(times, (candidate) => formatHotelTime(candidate, property.timeZone)).filter(
    (candidate) => candidate > now,
  );
}

function validateEarlyArrival(property: CheckInRules, stay: Arrival, field: string, time: Date): void {
  const { timeZone } = property;
  const checkInAt = stay.checkInAt.toISOString();
  if (!isOnArrivalDay(property, stay, time)) {
    const arrivalDay = formatHotelTime(stay.checkInAt, timeZone, "ccc d LLLL");
    throw new ValidationError(
      `${field} (${time.toISOString()}) must be on the day of checkInAt (${checkInAt}) in ${timeZone}`,
      { [field]: `Choose a time on the arrival day, ${arrivalDay}.` },
    );
  }
  if (time >= stay.checkInAt) {
    throw new ValidationError(`${field} (${time.toISOString()}) must be before checkInAt (${checkInAt})`, {
      [field]: `Check-in is already from ${formatHotelTime(stay.checkInAt, timeZone)}. Choose an earlier time.`,
    });
  }
}

export function validateRequestedTime(property: CheckInRules, stay: Arrival, requestedTime: Date): void {
  validateEarlyArrival(property, stay, "requestedTime", requestedTime);
  if (!isBeforeStandardCheckIn(property, requestedTime)) {
    throw new ValidationError(
      `requestedTime (${requestedTime.toISOString()}) must be before standardCheckIn (${property.standardCheckIn})`,
      { requestedTime: `Choose a time before ${property.standardCheckIn}, the standard check-in time.` },
    );
  }
}

export function validateApprovedTime(
  property: CheckInRules,
  stay: Arrival,
  { requestedTime, approvedTime }: { requestedTime: Date; approvedTime: Date },
): void {
  validateEarlyArrival(property, stay, "approvedTime", approvedTime);
  if (approvedTime < requestedTime) {
    const requestedTimeOfDay = formatHotelTime(requestedTime, property.timeZone);
    throw new ValidationError(
      `approvedTime (${approvedTime.toISOString()}) must not be before requestedTime (${requestedTime.toISOString()})`,
      { approvedTime: `The guest is asking for ${requestedTimeOfDay}. Approve that time or a later one.` },
    );
  }
}
