import { isDeepStrictEqual } from "node:util";
import {
  CODE_ENCRYPTION_HEADER,
  type GatewayMessage,
  type KeycodeSnapshotMessage,
  type SnapshotKeycode,
} from "@innlatch/contracts/gateway";
import { KEYCODE_LENGTH } from "@innlatch/domain";
import { compactDecrypt } from "jose";
import type { Logger } from "pino";
import { z } from "zod";
import type { PrivateKey } from "../connection/credentials";
import type { StoredKeycode } from "./keycode-store";

const codeSchema = z.string().length(KEYCODE_LENGTH).regex(/^\d+$/);

type StoredKeycodes = ReadonlyMap<string, StoredKeycode>;

/** Returns the records that `snapshot` changes, by keycode id. Null marks a record to delete. */
export async function computeSnapshotChanges(
  snapshot: KeycodeSnapshotMessage,
  storedKeycodes: StoredKeycodes,
  privateKey: PrivateKey,
  logger: Logger,
): Promise<Map<string, StoredKeycode | null>> {
  const changes = new Map<string, StoredKeycode | null>();
  if (snapshot.isComplete) {
    storedKeycodes.forEach(({ id }) => changes.set(id, null));
  }
  for (const snapshotKeycode of snapshot.keycodes) {
    const { encryptedCode, ...desiredState } = snapshotKeycode;
    const { id, isActive, locks } = desiredState;
    const storedKeycode = storedKeycodes.get(id) ?? null;
    const code = isActive ? (storedKeycode?.code ?? (await decryptCode(snapshotKeycode, privateKey, logger))) : null;
    const keycode = isActive || locks.length > 0 ? { ...desiredState, code } : null;
    if (isDeepStrictEqual(keycode, storedKeycode)) {
      changes.delete(id);
    } else {
      changes.set(id, keycode);
    }
  }
  return changes;
}

/** `storedKeycodes` must already include the changes of `snapshot`. */
export function createSnapshotAck(snapshot: KeycodeSnapshotMessage, storedKeycodes: StoredKeycodes): GatewayMessage {
  const storedKeycodeIds: string[] = [];
  const missingKeycodeIds: string[] = [];
  for (const { id, encryptedCode } of snapshot.keycodes.filter((keycode) => keycode.isActive)) {
    if (storedKeycodes.get(id)?.code === null) {
      missingKeycodeIds.push(id);
    } else if (encryptedCode !== null) {
      storedKeycodeIds.push(id);
    }
  }
  return { type: "keycode_ack", revision: snapshot.revision, storedKeycodeIds, missingKeycodeIds };
}

async function decryptCode(keycode: SnapshotKeycode, privateKey: PrivateKey, logger: Logger): Promise<string | null> {
  if (keycode.encryptedCode === null) {
    return null;
  }
  try {
    const { plaintext } = await compactDecrypt(keycode.encryptedCode, privateKey, {
      keyManagementAlgorithms: [CODE_ENCRYPTION_HEADER.alg],
      contentEncryptionAlgorithms: [CODE_ENCRYPTION_HEADER.enc],
    });
    return codeSchema.parse(new TextDecoder().decode(plaintext));
  } catch (error) {
    logger.warn({ keycodeId: keycode.id, reason: String(error) }, "Cannot decrypt encryptedCode");
    return null;
  }
}
