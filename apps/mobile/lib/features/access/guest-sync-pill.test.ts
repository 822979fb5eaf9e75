import { findGuestSyncPill } from "./guest-sync-pill";

describe("findGuestSyncPill", () => {
  it.each([
    [[], undefined],
    [["removing"], "Removing"],
    [["removing", "pending"], "Pending sync"],
    [["removing", "confirmed"], undefined],
    [["pending", "failed"], "Not on lock"],
  ] as const)("for %j returns %s", (statuses, expected) => {
    expect(findGuestSyncPill(statuses)?.label).toBe(expected);
  });
});
