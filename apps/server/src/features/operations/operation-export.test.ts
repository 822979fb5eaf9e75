import { once } from "node:events";
import {
  createTestMember,
  fetchCsvRecords,
  fetchOperations,
  insertTestOperations,
  setGatewayConnected,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { range } from "es-toolkit";
import { describe, expect, onTestFinished } from "vitest";
import { createDatabase, createPool } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { EXPORT_BATCH_SIZE, MAX_OPEN_EXPORTS_PER_MEMBER, OperationExporter } from "./operation-exporter";

function insertSimultaneousOperations(hotel, count) {
  const at = new Date();
  return insertTestOperations(
    hotel,
    range(count).map(() => ({ action: "manual_lock", at })),
  );
}

it("sends a CSV attachment that starts with a UTF-8 byte order mark", async ({ hotel }) => {
  const response = await hotel.client.get("/operations.csv", { responseType: "arraybuffer" });

  expect(response.headers["content-type"]).toBe("text/csv; charset=utf-8");
  expect(response.headers["content-disposition"]).toMatch(/^attachment; filename="history-[\d-]+\.csv"$/);
  expect([...response.data.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it.for([0, 3 * EXPORT_BATCH_SIZE + 1])(
  "exports each of %i matching rows once, newest first",
  async (count, { hotel }) => {
    const ids = await insertSimultaneousOperations(hotel, count);

    const records = await fetchCsvRecords(hotel, { kind: "door_event" });

    expect(records.map((record) => record.Record)).toEqual(ids.toReversed());
  },
);

it("exports each row once across batches with several filters and outages", async ({ hotel }) => {
  const outageIds = await insertTestOperations(hotel, [{ action: "gateway_offline", at: "2025-06-10T12:00Z" }]);
  const ids = await insertSimultaneousOperations(hotel, EXPORT_BATCH_SIZE + 1);

  const records = await fetchCsvRecords(hotel, {
    kind: "door_event",
    result: "done",
    includeOutages: true,
    to: "2999-01-01",
  });

  const exportedIds = records.filter((record) => record.Action !== "gateway_pair").map((record) => record.Record);
  expect(exportedIds).toEqual([...outageIds, ...ids].toReversed());
});

it("records who exported which filter", async ({ hotel }) => {
  const staff = await createTestMember(hotel);

  await fetchCsvRecords(staff, { spaceId: hotel.room.id, from: "2025-06-10" });

  expect(await fetchOperations(hotel, { action: "history_export" })).toMatchObject([
    {
      actorId: staff.id,
      params: { startsAt: "2025-06-10T00:00:00.000+01:00", exportFilter: { spaceId: hotel.room.id } },
    },
  ]);
});

it("adds the gateway's outages to a room's rows with includeOutages", async ({ hotel }) => {
  await setGatewayConnected(hotel, false);
  await setGatewayConnected(hotel, true);

  const records = await fetchCsvRecords(hotel, { spaceId: hotel.room.id, result: "done", includeOutages: true });

  expect(records.map((record) => record.Action)).toEqual([
    "gateway_online",
    "gateway_offline",
    "device_create",
    "space_create",
  ]);
});

it.for([{}, { kind: "administration" }])(
  "counts the rows that the export of %j will have",
  async (filter, { hotel }) => {
    await setGatewayConnected(hotel, false);
    const params = { ...filter, includeOutages: true };

    const { data } = await hotel.client.get("/operations/count", { params });

    expect(await fetchCsvRecords(hotel, params)).toHaveLength(data.count);
  },
);

describe("unfinished downloads", () => {
  /** An exporter with its own pool, and as many started but unread exports as one member may have. */
  async function openStalledExports({ backend, admin, property }) {
    const pool = createPool(backend.databaseUrl, backend.context.logger);
    onTestFinished(() => pool.end());
    const exporter = new OperationExporter(createDatabase(pool));
    const member = { type: "member", id: admin.id, propertyId: property.id, property };
    const openExport = () => exporter.openExport(member, { includeOutages: false });
    const streams = await Promise.all(range(MAX_OPEN_EXPORTS_PER_MEMBER).map(openExport));
    for (const stream of streams) {
      // Reading the header makes the exporter fetch the first rows.
      await once(stream, "readable");
      stream.read();
      await expect.poll(() => stream.readableLength).toBeGreaterThan(0);
    }
    return { pool, openExport };
  }

  it("holds no database connection while clients do not read", async ({ hotel }) => {
    await insertSimultaneousOperations(hotel, EXPORT_BATCH_SIZE);

    const { pool } = await openStalledExports(hotel);

    expect(pool.totalCount - pool.idleCount).toBe(0);
  });

  it("refuses a member's export beyond the limit with 429", async ({ hotel }) => {
    await insertSimultaneousOperations(hotel, EXPORT_BATCH_SIZE);

    const { openExport } = await openStalledExports(hotel);

    await expect(openExport()).rejects.toMatchObject({ statusCode: 429, code: "rate_limited" });
  });

  it("releases the member's export slot when a download is aborted", async ({ hotel }) => {
    await insertSimultaneousOperations(hotel, 2 * EXPORT_BATCH_SIZE);
    async function abortDownload() {
      const response = await hotel.client.get("/operations.csv", { responseType: "stream" });
      response.data.destroy();
      return response.status;
    }

    for (let index = 0; index <= MAX_OPEN_EXPORTS_PER_MEMBER; index += 1) {
      await expect.poll(abortDownload).toBe(200);
    }
  });

  it("releases the member's export slot when the client disconnects before the response starts", async ({
    backend,
    hotel,
  }) => {
    const { database, pool } = backend.context;
    const countBlockedQueries = async () =>
      (await pool.query("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"))
        .rowCount;
    await insertSimultaneousOperations(hotel, EXPORT_BATCH_SIZE);

    await runPropertyTransaction(database, hotel.property.id, async () => {
      const controller = new AbortController();
      const requests = range(MAX_OPEN_EXPORTS_PER_MEMBER).map(() =>
        hotel.client.get("/operations.csv", { signal: controller.signal }),
      );
      await expect.poll(countBlockedQueries).toBeGreaterThanOrEqual(MAX_OPEN_EXPORTS_PER_MEMBER);
      controller.abort();
      await Promise.allSettled([...requests, hotel.client.get("/health")]);
    });

    await expect.poll(async () => (await hotel.client.get("/operations.csv")).status).toBe(200);
  });
});
