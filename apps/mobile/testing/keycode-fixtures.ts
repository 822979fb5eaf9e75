import type { Keycode, LockSync } from "@innlatch/contracts";
import { createJuneInstant } from "./stay-fixtures";

/** An active keycode ending in 47, confirmed on the gym's door and valid from 10 to 13 June. */
export function createKeycodeFixture(lockSync: Partial<LockSync> = {}, overrides: Partial<Keycode> = {}): Keycode {
  const lock = { deviceId: "lock-1", deviceName: "Door", spaceId: "gym", spaceName: "Gym", isDeviceOnline: true };
  return {
    id: "keycode-1",
    stayId: "stay-1",
    spaceIds: ["gym"],
    last2: "47",
    validFrom: createJuneInstant(10, "15:00"),
    validTo: createJuneInstant(13, "11:00"),
    status: "active",
    revocationRequestedAt: null,
    channels: [],
    issuedBy: "member-1",
    issuedByName: "Maya Chen",
    issuedAt: createJuneInstant(10, "09:00"),
    lockSyncs: [{ ...lock, spaceKind: "common", status: "confirmed", error: null, ...lockSync }],
    ...overrides,
  };
}
