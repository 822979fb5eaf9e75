import { createDatabaseUrl } from "@innlatch/dev/database/local-database";
import { pino } from "pino";
import { describe, expect, it, onTestFinished } from "vitest";
import { createPool } from "./database/database";
import { loadTlsCredentials, verifyDatabaseConnection } from "./startup-checks";

const TEXT_FILE = import.meta.filename;
const MISSING_FILE = `${import.meta.filename}.missing`;

describe("loadTlsCredentials", () => {
  it.each([
    ["Cannot read the file in TLS_CERT_FILE: ENOENT", MISSING_FILE, TEXT_FILE],
    ["Cannot read the file in TLS_KEY_FILE: ENOENT", TEXT_FILE, MISSING_FILE],
    ["TLS_CERT_FILE must be a PEM certificate", TEXT_FILE, TEXT_FILE],
  ])("throws %j", (expectedMessage, TLS_CERT_FILE, TLS_KEY_FILE) => {
    expect(() => loadTlsCredentials({ TLS_CERT_FILE, TLS_KEY_FILE })).toThrow(expectedMessage);
  });
});

describe("verifyDatabaseConnection", () => {
  it("names DATABASE_URL and the cause when the database does not exist", async () => {
    const pool = createPool(createDatabaseUrl("innlatch_missing"), pino({ level: "silent" }));
    onTestFinished(() => pool.end());

    await expect(verifyDatabaseConnection(pool)).rejects.toThrow(/DATABASE_URL: .*innlatch_missing/);
  });
});
