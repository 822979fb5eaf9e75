import { it as apiTest } from "@innlatch/dev/testing/api-test";
import { sql } from "kysely";
import pg from "pg";
import { expect } from "vitest";
import { createDatabase } from "./database";
import { MAX_STATEMENT_COUNT } from "./prepared-statements";
import { isTransientDatabaseError } from "./transient-errors";

const it = apiTest
  .extend("pool", ({ backend }, { onCleanup }) => {
    const pool = new pg.Pool({ connectionString: backend.databaseUrl, max: 1 });
    onCleanup(() => pool.end());
    return pool;
  })
  .extend("database", ({ pool }) => createDatabase(pool));

async function listPreparedStatements(database) {
  const { rows } = await sql`SELECT statement FROM pg_prepared_statements`.execute(database);
  return rows.map((row) => row.statement);
}

it("prepares a repeated statement once", async ({ database }) => {
  await sql`SELECT ${1}::int`.execute(database);
  await sql`SELECT ${2}::int`.execute(database);

  expect(await listPreparedStatements(database)).toEqual(["SELECT $1::int"]);
});

it("gives distinct names to the statements of two databases on one pool", async ({ pool, database }) => {
  await sql`SELECT ${1}::int`.execute(database);
  await sql`SELECT ${1}::text`.execute(createDatabase(pool));

  expect(await listPreparedStatements(database)).toHaveLength(2);
});

it("does not prepare a statement with a LIMIT parameter", async ({ database }) => {
  await database.selectFrom("operations").select("id").limit(10).execute();

  expect(await listPreparedStatements(database)).toEqual([]);
});

it("replaces a connection that exceeds MAX_STATEMENT_COUNT", async ({ database }) => {
  for (let index = 0; index <= MAX_STATEMENT_COUNT; index += 1) {
    await sql`SELECT ${1} + ${sql.lit(index)}`.execute(database);
  }

  expect(await listPreparedStatements(database)).toEqual([]);
});

it("fails once with a transient error after a migration changes a statement's columns", async ({ database }) => {
  const query = sql`SELECT * FROM samples WHERE id = ${1}`;
  await sql`CREATE TABLE samples AS SELECT 1 AS id`.execute(database);
  await query.execute(database);

  await sql`ALTER TABLE samples ADD COLUMN name text`.execute(database);

  await expect(query.execute(database)).rejects.toSatisfy(isTransientDatabaseError);
  expect((await query.execute(database)).rows).toEqual([{ id: 1, name: null }]);
});
