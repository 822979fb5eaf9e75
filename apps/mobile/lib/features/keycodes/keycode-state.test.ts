import type { Keycode, LockSync } from "@innlatch/contracts";
import { createKeycodeFixture } from "@/testing/keycode-fixtures";
import { createJuneInstant } from "@/testing/stay-fixtures";
import { getKeycodeState } from "./keycode-state";

const NOW = createJuneInstant(11, "09:41");
const EARLIER = createJuneInstant(11, "09:00");
const LATER = createJuneInstant(11, "15:00");

describe("getKeycodeState", () => {
  it.each<[string, LockSync["status"], Partial<Keycode>]>([
    ["active", "scheduled", { validFrom: LATER }],
    ["revoking", "removing", { revocationRequestedAt: EARLIER }],
    ["revoked", "removed", { revocationRequestedAt: EARLIER, status: "revoked" }],
    ["expiring", "removing", { validTo: EARLIER, status: "expired" }],
    ["expired", "removed", { validTo: EARLIER, status: "expired" }],
  ])("returns %s while the lock is %s", (expected, status, overrides) => {
    expect(getKeycodeState(createKeycodeFixture({ status }, overrides), NOW)).toBe(expected);
  });
});
