import { fdatasync } from "node:fs";
import { stat, truncate } from "node:fs/promises";
import path from "node:path";
import { pino } from "pino";
import { expect, it, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { createTemporaryDirectory } from "../testing/test-environment";
import { Journal } from "./journal";

vi.mock("node:fs", async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, fdatasync: vi.fn(original.fdatasync) };
});

/** Opening a directory again without closing its journal is equivalent to a restart after SIGKILL. */
async function openTestJournal(directory) {
  const journal = await Journal.open(directory, pino({ enabled: false }));
  onTestFinished(() => journal.close());
  return { journal, table: journal.openTable("counts", z.number()), filePath: path.join(directory, "journal.jsonl") };
}

async function readRows(directory) {
  return Object.fromEntries((await openTestJournal(directory)).table.rows);
}

it("replays updates and deletions", async () => {
  const directory = await createTemporaryDirectory();
  const { table } = await openTestJournal(directory);

  table.set("updated", 1);
  table.set("deleted", 1);
  table.set("updated", 2);
  table.delete("deleted");

  expect(await readRows(directory)).toEqual({ updated: 2 });
});

it.each([1, 2, 20])("discards only the entry whose last %i bytes were not written", async (lostByteCount) => {
  const directory = await createTemporaryDirectory();
  const { table, filePath } = await openTestJournal(directory);
  table.set("earlier", 1);
  table.set("torn", 25);

  await truncate(filePath, (await stat(filePath)).size - lostByteCount);
  table.set("later", 3);

  expect(await readRows(directory)).toEqual({ earlier: 1, later: 3 });
});

it("compacts superseded entries and keeps appending", async () => {
  const directory = await createTemporaryDirectory();
  const { journal, table, filePath } = await openTestJournal(directory);
  for (let count = 1; count <= 5_000; count += 1) {
    table.set("compacted", count);
  }

  await journal.flush();
  table.set("appended", 1);

  expect((await stat(filePath)).size).toBeLessThan(200);
  expect(await readRows(directory)).toEqual({ compacted: 5_000, appended: 1 });
});

it("keeps a table that an intermediate run did not open", async () => {
  const directory = await createTemporaryDirectory();
  (await openTestJournal(directory)).journal.openTable("other", z.number()).set("key", 1);
  await openTestJournal(directory);

  const { journal } = await openTestJournal(directory);

  expect(journal.openTable("other", z.number()).rows.get("key")).toBe(1);
});

it("shares one fdatasync between the flushes of an event loop iteration", async () => {
  const { journal, table } = await openTestJournal(await createTemporaryDirectory());
  fdatasync.mockClear();

  const flushes = ["first", "second"].map((key) => {
    table.set(key, 1);
    return journal.flush();
  });
  await Promise.all(flushes);

  expect(fdatasync).toHaveBeenCalledOnce();
});

it("rewrites the entries that a failed fdatasync lost", async () => {
  const directory = await createTemporaryDirectory();
  const { journal, table, filePath } = await openTestJournal(directory);
  table.set("key", 1);
  fdatasync.mockImplementationOnce((_fileDescriptor, callback) => callback(new Error("EIO")));
  await expect(journal.flush()).rejects.toThrow("EIO");
  await truncate(filePath);

  await journal.flush();

  expect(await readRows(directory)).toEqual({ key: 1 });
});
