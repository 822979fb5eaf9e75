import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import path from "node:path";
import { promisify } from "node:util";
import { createDatabaseIfMissing, createDatabaseUrl, dropDatabase } from "@innlatch/dev/database/local-database";
import { createApiClient, fetchAccountPage, NEW_TEST_PASSWORD, submitAccountForm } from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect, onTestFinished } from "vitest";
import { createAdminAccount } from "./features/auth/admin-account";
import { getPasswordPageUrl } from "./features/auth/password-service";

const PUBLIC_URL = "https://innlatch.example";

function runCreateAdmin(commandArguments, env) {
  const scriptPath = path.join(import.meta.dirname, "create-admin.ts");
  return promisify(execFile)(process.execPath, ["--import", "tsx", scriptPath, ...commandArguments], { env });
}

async function createAdminLink(backend, options) {
  return getPasswordPageUrl(backend.url, await createAdminAccount(backend.context.database, options));
}

describe("create-admin", () => {
  it("migrates an empty database and prints a link with only DATABASE_URL and PUBLIC_URL", async () => {
    const DATABASE_URL = createDatabaseUrl(`innlatch_test_${randomUUID().slice(0, 8)}`);
    await createDatabaseIfMissing(DATABASE_URL);
    onTestFinished(() => dropDatabase(DATABASE_URL));

    const { stdout } = await runCreateAdmin(["--email", " Maya@Hotel.example "], { DATABASE_URL, PUBLIC_URL });

    expect(stdout).toContain("maya@hotel.example");
    expect(stdout).toMatch(/^https:\/\/innlatch\.example\/set-password\/[0-9a-f]{64}$/m);
  });

  it.for([
    [["--email", "maya"], "--email: Enter an e-mail address like name@example.com.\nUsage:"],
    [["--email", "maya@hotel.example"], "DATABASE_URL must be set"],
  ])("exits with 1 and names the problem for %j without DATABASE_URL", async ([commandArguments, expectedText]) => {
    await expect(runCreateAdmin(commandArguments, { PUBLIC_URL })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedText),
    });
  });
});

describe("createAdminAccount", () => {
  it.for([
    [{ email: "maya.chen@hotel.example" }, "Maya Chen"],
    [{ email: "owner@hotel.example", name: "Zoë O'Neill" }, "Zoë O'Neill"],
  ])("creates an account that may create properties from %j", async ([options, expectedName], { backend }) => {
    await submitAccountForm(await createAdminLink(backend, options));

    const { data } = await createApiClient(backend.url).post("/auth/login", {
      ...options,
      password: NEW_TEST_PASSWORD,
    });

    expect(data).toMatchObject({ user: { name: expectedName, canCreateProperty: true }, members: [] });
  });

  it("replaces the link when it runs again", async ({ backend }) => {
    const firstUrl = await createAdminLink(backend, { email: "again@hotel.example" });
    const secondUrl = await createAdminLink(backend, { email: "again@hotel.example" });

    expect((await fetchAccountPage(firstUrl)).status).toBe(404);
    expect((await fetchAccountPage(secondUrl)).status).toBe(200);
  });
});
