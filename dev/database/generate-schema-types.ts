import { execFileSync } from "node:child_process";
import { dropDatabase } from "./local-database";
import { createTemporaryDatabase } from "./temporary-database";

// Writes apps/server/src/database/generated-schema.ts from the migrations. With --verify it only compares.
const databaseUrl = await createTemporaryDatabase();
try {
  execFileSync("npx", ["kysely-codegen", "--url", databaseUrl, ...process.argv.slice(2)], {
    cwd: new URL("../../apps/server", import.meta.url),
    stdio: "inherit",
  });
} finally {
  await dropDatabase(databaseUrl);
}
