import { readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { snapshotKeycodeSchema } from "@innlatch/contracts/gateway";
import PQueue from "p-queue";
import type { Logger } from "pino";
import { z } from "zod";
import { parseJson } from "../parse-json";
import { createPrivateDirectory, PRIVATE_FILE_MODE, syncDirectory } from "../storage/durable-file";

const KEYCODE_DIRECTORY_NAME = "keycodes";
const FILE_EXTENSION = ".json";
const WRITE_CONCURRENCY = 8;

const storedKeycodeSchema = snapshotKeycodeSchema.omit({ encryptedCode: true }).extend({ code: z.string().nullable() });
export type StoredKeycode = z.infer<typeof storedKeycodeSchema>;

/**
 * The desired state and digits of each keycode, one file each.
 * They are not in the journal, which would retain the digits of a revoked keycode until its next compaction.
 */
export class KeycodeStore {
  private readonly keycodesById = new Map<string, StoredKeycode>();
  private readonly writeQueue = new PQueue({ concurrency: WRITE_CONCURRENCY });

  private constructor(private readonly directory: string) {}

  static async open(dataDirectory: string, logger: Logger): Promise<KeycodeStore> {
    const store = new KeycodeStore(path.join(dataDirectory, KEYCODE_DIRECTORY_NAME));
    await createPrivateDirectory(store.directory);
    for (const fileName of await readdir(store.directory)) {
      const filePath = path.join(store.directory, fileName);
      const keycode = parseJson(await readFile(filePath, "utf8"), storedKeycodeSchema);
      if (keycode !== null && fileName.endsWith(FILE_EXTENSION)) {
        store.keycodesById.set(keycode.id, keycode);
      } else {
        logger.warn({ filePath }, "Deleted a partially written keycode file");
        await rm(filePath);
      }
    }
    return store;
  }

  get keycodes(): ReadonlyMap<string, StoredKeycode> {
    return this.keycodesById;
  }

  /** Applies `changes` by keycode id, where null deletes. `keycodes` changes only after all of them are durable. */
  async saveChanges(changes: ReadonlyMap<string, StoredKeycode | null>): Promise<void> {
    if (changes.size === 0) {
      return;
    }
    try {
      await Promise.all([...changes].map(([id, keycode]) => this.writeQueue.add(() => this.saveFile(id, keycode))));
    } finally {
      await this.writeQueue.onIdle();
    }
    await syncDirectory(this.directory);
    for (const [id, keycode] of changes) {
      if (keycode === null) {
        this.keycodesById.delete(id);
      } else {
        this.keycodesById.set(id, keycode);
      }
    }
  }

  /** A plain rename, because write-file-atomic needs twice the system calls to preserve owners and symbolic links. */
  private async saveFile(id: string, keycode: StoredKeycode | null): Promise<void> {
    const filePath = path.join(this.directory, id + FILE_EXTENSION);
    if (keycode === null) {
      await rm(filePath, { force: true });
      return;
    }
    const temporaryPath = `${filePath}.tmp`;
    await writeFile(temporaryPath, JSON.stringify(keycode), { mode: PRIVATE_FILE_MODE, flush: true });
    await rename(temporaryPath, filePath);
  }
}
