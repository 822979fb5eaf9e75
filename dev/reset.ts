import { rm } from "node:fs/promises";
import { getDevDataDirectory } from "./backend/dev-data-directory";
import { dropDatabase, getDatabaseName, getDevDatabaseUrl, isExistingDatabase } from "./database/local-database";
import { assertDemoDatabase } from "./demo/demo-database";
import { exitWithStartupError } from "./startup-error";

async function resetDevEnvironment(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  if (await isExistingDatabase(databaseUrl)) {
    await assertDemoDatabase(databaseUrl);
    await dropDatabase(databaseUrl);
  }
  await rm(getDevDataDirectory(databaseUrl), { recursive: true, force: true });
  console.log(`Deleted the database ${getDatabaseName(databaseUrl)}. The next \`npm run dev\` seeds a new demo hotel.`);
}

await resetDevEnvironment().catch(exitWithStartupError);
