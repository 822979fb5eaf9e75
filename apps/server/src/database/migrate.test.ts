import { randomUUID } from "node:crypto";
import { emailSchema } from "@innlatch/contracts";
import { dropDatabase } from "@innlatch/dev/database/local-database";
import { createUnmigratedDatabase } from "@innlatch/dev/database/temporary-database";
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
  const databaseUrl = await createUnmigratedDatabase();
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

it("converts each e-mail address that version 1.0.0 stored as emailSchema does", async () => {
  const storedEmail = "zoë–o’neill@ｅｘ\u00adample.com\u200d";
  const pool = await createFirstReleasePool();
  await pool.query(`
    INSERT INTO users (email, name) VALUES ('${storedEmail}', 'Zoë');
    INSERT INTO members (property_id, role, name, invited_email) VALUES ('${PROPERTY_ID}', 'staff', 'Zoë', '${storedEmail}');
    UPDATE stays SET guest_email = '${storedEmail}';
    INSERT INTO templates (property_id, event, channel, body) VALUES ('${PROPERTY_ID}', 'keycode_issued', 'email', '{code}');
    INSERT INTO message_logs (property_id, stay_id, template_id, channel, recipient, expires_at)
    SELECT property_id, '${STAY_ID}', id, channel, '${storedEmail}', now() FROM templates`);

  await migrateDatabase(pool, LOGGER);

  const { rows } = await pool.query(`
    SELECT email FROM users UNION ALL SELECT invited_email FROM members
    UNION ALL SELECT guest_email FROM stays UNION ALL SELECT recipient FROM message_logs`);
  expect(rows).toEqual(Array(4).fill({ email: emailSchema.parse(storedEmail) }));
});

it.each([
  ["o'neill@example.com", ["o’neill@example.com", "o'neill@example.com"]],
  ["o‘neill@example.com", ["o'neill@example.com", "o‘neill@example.com"]],
])("keeps both accounts when o’neill@example.com collides with a later %s", async (laterEmail, expectedEmails) => {
  const pool = await createFirstReleasePool();
  await pool.query(
    `INSERT INTO users (email, name, created_at)
    VALUES ('o’neill@example.com', 'Sean', '2026-06-01'), ($1, 'Sean', '2026-06-02')`,
    [laterEmail],
  );

  await migrateDatabase(pool, LOGGER);

  const { rows } = await pool.query("SELECT email FROM users ORDER BY created_at");
  expect(rows.map(({ email }) => email)).toEqual(expectedEmails);
});
