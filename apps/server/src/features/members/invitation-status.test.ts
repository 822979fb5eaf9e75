import { DAY_MS, MINUTE_MS } from "@innlatch/domain";
import { expect, it } from "vitest";
import { addMilliseconds } from "../../time/date-arithmetic";
import { computeInvitationStatus } from "./invitation-status";

it.for([
  ["queued", MINUTE_MS, { status: "queued", error: null }],
  ["queued", 6 * MINUTE_MS, { status: "failed", error: "interrupted" }],
  ["sent", 7 * DAY_MS - 1, { status: "sent", error: null }],
  ["sent", 7 * DAY_MS, { status: "expired", error: null }],
  ["unavailable", 8 * DAY_MS, { status: "failed", error: "unavailable" }],
])("maps delivery %s after %i ms to %j", ([invitationDelivery, elapsedMs, expected]) => {
  const invitedAt = new Date("2027-06-11T09:00Z");

  expect(computeInvitationStatus({ invitedAt, invitationDelivery }, addMilliseconds(invitedAt, elapsedMs))).toEqual(
    expected,
  );
});
