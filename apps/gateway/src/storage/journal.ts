import { appendFileSync, closeSync, fdatasync, openSync, readFileSync } from "node:fs";
import path from "node:path";
import { setImmediate } from "node:timers/promises";
import { promisify } from "node:util";
import PQueue from "p-queue";
import type { Logger } from "pino";
import writeFileAtomic from "write-file-atomic";
import { z } from "zod";
import { parseJson } from "../parse-json";
import { PRIVATE_FILE_MODE, syncDirectory } from "./durable-file";

const JOURNAL_FILE_NAME = "journal.jsonl";
const MIN_COMPACTION_LINE_COUNT = 5_000;

/** An entry without `value` deletes `key`. */
const journalEntrySchema = z.object({ table: z.string(), key: z.string(), value: z.unknown().optional() });
type JournalEntry = z.infer<typeof journalEntrySchema>;

const syncFileData = promisify(fdatasync);

export interface JournalTable<Value> {
  /** In insertion order. */
  readonly rows: ReadonlyMap<string, Value>;
  set(key: string, value: Value): void;
  delete(key: string): void;
}

/**
 * In-memory tables backed by one append-only file, so changes to different tables persist in the order they were made.
 * A change survives a process crash immediately, and a power failure after `flush`.
 */
export class Journal {
  private readonly tables = new Map<string, Map<string, unknown>>();
  private readonly flushQueue = new PQueue({ concurrency: 1 });
  private fileDescriptor: number;
  private lineCount = 0;
  private compactionLineCount = 0;
  private isDirty = false;

  private constructor(private readonly filePath: string) {
    this.fileDescriptor = openSync(filePath, "a", PRIVATE_FILE_MODE);
  }

  static async open(dataDirectory: string, logger: Logger): Promise<Journal> {
    const journal = new Journal(path.join(dataDirectory, JOURNAL_FILE_NAME));
    journal.replayEntries(logger);
    await journal.compactFile();
    return journal;
  }

  /** Call at most once for each `table`. */
  openTable<Value>(table: string, schema: z.ZodType<Value>): JournalTable<Value> {
    const rows = new Map<string, Value>();
    for (const [key, value] of this.tables.get(table) ?? []) {
      rows.set(key, schema.parse(value));
    }
    this.tables.set(table, rows);
    return {
      rows,
      set: (key, value) => {
        this.appendEntry({ table, key, value });
        rows.set(key, value);
      },
      delete: (key) => {
        if (rows.has(key)) {
          this.appendEntry({ table, key });
          rows.delete(key);
        }
      },
    };
  }

  /** Resolves when every earlier change is on disk. Concurrent calls share one fdatasync. */
  flush(): Promise<void> {
    return this.flushQueue.add(async () => {
      if (!this.isDirty) {
        return;
      }
      // The other changes of this event loop iteration, such as a keycode's second lock, then share the fdatasync.
      await setImmediate();
      this.isDirty = false;
      try {
        await (this.lineCount >= this.compactionLineCount ? this.compactFile() : syncFileData(this.fileDescriptor));
      } catch (error) {
        // Linux discards the pages of a failed fdatasync and lets the next one succeed, so the retry rewrites the file.
        this.compactionLineCount = 0;
        this.isDirty = true;
        throw error;
      }
    });
  }

  async close(): Promise<void> {
    await this.flush();
    closeSync(this.fileDescriptor);
  }

  private appendEntry(entry: JournalEntry): void {
    appendFileSync(this.fileDescriptor, serializeEntry(entry));
    this.lineCount += 1;
    this.isDirty = true;
  }

  private replayEntries(logger: Logger): void {
    for (const line of readFileSync(this.filePath, "utf8").split("\n").filter(Boolean)) {
      const entry = parseJson(line, journalEntrySchema);
      if (entry === null) {
        logger.warn({ filePath: this.filePath }, "Discarded a partially written journal entry");
        continue;
      }
      const rows = this.tables.get(entry.table) ?? new Map<string, unknown>();
      this.tables.set(entry.table, rows);
      if (entry.value === undefined) {
        rows.delete(entry.key);
      } else {
        rows.set(entry.key, entry.value);
      }
    }
  }

  /** Runs each time the file doubles in length, so the amortized cost of a change is constant. */
  private async compactFile(): Promise<void> {
    const lines = [...this.tables].flatMap(([table, rows]) =>
      [...rows].map(([key, value]) => serializeEntry({ table, key, value })),
    );
    // Synchronous, so that no entry is appended to the file that is being replaced.
    writeFileAtomic.sync(this.filePath, lines.join(""), { mode: PRIVATE_FILE_MODE });
    closeSync(this.fileDescriptor);
    this.fileDescriptor = openSync(this.filePath, "a");
    this.lineCount = lines.length;
    this.compactionLineCount = Math.max(MIN_COMPACTION_LINE_COUNT, 2 * lines.length);
    await syncDirectory(path.dirname(this.filePath));
  }
}

/** The newline comes first so that a partially written entry cannot corrupt its successor. */
function serializeEntry(entry: JournalEntry): string {
  return `\n${JSON.stringify(entry)}`;
}
