import { randomUUID } from "node:crypto";
import { createDatabaseIfMissing, createDatabaseUrl, dropDatabase } from "@innlatch/dev/database/local-database";
import { pickBy } from "es-toolkit";
import { pino } from "pino";
import { expect, it, onTestFinished } from "vitest";
import { getRoomReadiness } from "../features/early-requests/room-readiness";
import { getPropertyRow } from "../features/properties/property-repository";
import { listStays } from "../features/stays/stay-service";
import { createDatabase, createPool } from "./database";
import { migrateDatabase, MIGRATION_SCRIPTS } from "./migrate";

const LOGGER = pino({ level: "silent" });
const FIRST_RELEASE_SCRIPTS = pickBy(MIGRATION_SCRIPTS, (_script, name) => name <= "010-energy");
const [PROPERTY_ID, PREVIOUS_ROOM_ID, ROOM_ID, STAY_ID] = Array.from({ length: 4 }, () => randomUUID());

/** An in_house stay that moved from room 101 to room 102. */
const FIRST_RELEASE_ROWS = `
  INSERT INTO properties (id, name, time_zone, standard_check_in, check_out)
  VALUES ('${PROPERTY_ID}', 'Harbour House', 'UTC', '14:00', '11:00');
  INSERT INTO spaces (id, property_id, name, kind, capacity)
  VALUES ('${PREVIOUS_ROOM_ID}', '${PROPERTY_ID}', '101', 'room', 2), ('${ROOM_ID}', '${PROPERTY_ID}', '102', 'room', 2);
  INSERT INTO stays (id, property_id, room_id, guest_name, status, check_in_at, check_out_at, room_changed_at)
  VALUES ('${STAY_ID}', '${PROPERTY_ID}', '${ROOM_ID}', 'Priya Nair', 'in_house',
    '2026-06-10T14:00Z', '2026-06-12T11:00Z', '2026-06-11T08:00Z');
  INSERT INTO operations (property_id, stay_id, space_id, actor_type, result, action, at, params) VALUES
    ('${PROPERTY_ID}', '${STAY_ID}', '${PREVIOUS_ROOM_ID}', 'member', 'done', 'check_in', '2026-06-10T15:00Z', '{}'),
    ('${PROPERTY_ID}', '${STAY_ID}', '${ROOM_ID}', 'member', 'done', 'stay_change', '2026-06-11T08:00Z',
      '{"changedFields": ["roomId"], "previousSpaceId": "${PREVIOUS_ROOM_ID}"}')`;

async function createFirstReleasePool() {
  const databaseUrl = createDatabaseUrl(`innlatch_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl);
  const pool = createPool(databaseUrl, LOGGER);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  await migrateDatabase(pool, LOGGER, FIRST_RELEASE_SCRIPTS);
  await pool.query(FIRST_RELEASE_ROWS);
  return pool;
}

function readTables(pool) {
  const tables = ["properties", "spaces", "stays", "operations"];
  return Promise.all(tables.map(async (table) => (await pool.query(`SELECT * FROM ${table} ORDER BY id`)).rows));
}

it("keeps the rows that version 1.0.0 stored", async () => {
  const pool = await createFirstReleasePool();
  const expectedTables = await readTables(pool);

  await migrateDatabase(pool, LOGGER);

  expect(await readTables(pool)).toMatchObject(expectedTables);
});

it("reports a room as vacated by a move that version 1.0.0 stored", async () => {
  const pool = await createFirstReleasePool();
  await migrateDatabase(pool, LOGGER);
  const database = createDatabase(pool);

  const result = await getRoomReadiness(database, await getPropertyRow(database, PROPERTY_ID), {
    roomId: PREVIOUS_ROOM_ID,
    requestedAt: new Date("2026-06-11T09:00Z"),
    requestedTime: new Date("2026-06-11T10:00Z"),
    checkInAt: new Date("2026-06-11T14:00Z"),
  });

  expect(result).toMatchObject({ readiness: "vacated", vacatedAt: new Date("2026-06-11T08:00Z") });
});

it.each(["oneill", "O'Neill", "a-102"])("matches the search %j to a stay that version 1.0.0 stored", async (search) => {
  const pool = await createFirstReleasePool();
  await pool.query(`UPDATE stays SET guest_name = 'Sean O’Neill'; UPDATE spaces SET name = 'A-' || name`);
  await migrateDatabase(pool, LOGGER);
  const database = createDatabase(pool);

  const { items } = await listStays(database, await getPropertyRow(database, PROPERTY_ID), { search, limit: 10 });

  expect(items).toMatchObject([{ guestName: "Sean O’Neill", roomName: "A-102" }]);
});
