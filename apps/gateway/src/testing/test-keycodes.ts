import { randomUUID } from "node:crypto";
import type { SnapshotKeycode, SnapshotLock } from "@innlatch/contracts/gateway";
import { DAY_MS, HOUR_MS } from "@innlatch/domain";
import type { TestServer } from "./test-server";

export const LOCK_ID = "lock-101";
export const CODE = "048291";
export const OTHER_CODE = "730518";
export const MASTER_CODE = "905172";

interface TestKeycodeOptions {
  code?: string;
  startsInMs?: number;
  endsInMs?: number;
  lockIds?: string[];
}

/** By default the keycode is valid now on LOCK_ID. */
export async function createTestKeycode(
  server: TestServer,
  options: TestKeycodeOptions = {},
): Promise<SnapshotKeycode> {
  const { code = CODE, startsInMs = -HOUR_MS, endsInMs = startsInMs + DAY_MS, lockIds = [LOCK_ID] } = options;
  return {
    id: randomUUID(),
    isActive: true,
    validFrom: server.getInstant(startsInMs),
    validTo: server.getInstant(endsInMs),
    encryptedCode: await server.encryptCode(code),
    locks: lockIds.map((gatewayDeviceId) => ({ gatewayDeviceId, shouldInstall: true, version: 1, slotIndex: null })),
  };
}

/** Returns the next version of an acknowledged keycode. `lockChanges` applies to each of its locks. */
export function reviseKeycode(keycode: SnapshotKeycode, lockChanges: Partial<SnapshotLock> = {}): SnapshotKeycode {
  const locks = keycode.locks.map((lock) => ({ ...lock, version: lock.version + 1, ...lockChanges }));
  return { ...keycode, encryptedCode: null, locks };
}

export function revokeKeycode(keycode: SnapshotKeycode): SnapshotKeycode {
  return { ...reviseKeycode(keycode, { shouldInstall: false }), isActive: false };
}
