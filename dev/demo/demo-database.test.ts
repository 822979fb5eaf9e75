import { describe, expect, it, onTestFinished } from "vitest";
import { dropDatabase } from "../database/local-database";
import { createUnmigratedDatabase } from "../database/temporary-database";
import { createTestProperty } from "../testing";
import { startScopedBackend } from "../testing/api-test";
import { assertDemoDatabase } from "./demo-database";
import { DEMO_LOGINS } from "./demo-logins";

async function createDatabaseWithProperty(adminEmail) {
  const backend = await startScopedBackend({ shouldPairGateways: false });
  await createTestProperty(backend, { adminEmail });
  return backend.databaseUrl;
}

describe("assertDemoDatabase", () => {
  it("accepts a database without tables", async () => {
    const databaseUrl = await createUnmigratedDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    await expect(assertDemoDatabase(databaseUrl)).resolves.toBeUndefined();
  });

  it("accepts a database with a demo account other than the admin", async () => {
    const databaseUrl = await createDatabaseWithProperty(DEMO_LOGINS.newOwner.email);

    await expect(assertDemoDatabase(databaseUrl)).resolves.toBeUndefined();
  });

  it("rejects a database with a property and no demo account", async () => {
    const databaseUrl = await createDatabaseWithProperty("owner@hotel.example");

    await expect(assertDemoDatabase(databaseUrl)).rejects.toThrow("has a property and no demo account");
  });
});
