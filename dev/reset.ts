import { rm } from "node:fs/promises";
import { getDevDataDirectory } from "./backend/dev-data-directory";
import { dropDatabase, getDatabaseName, getDevDatabaseUrl } from "./database/local-database";
import { exitWithStartupError } from "./startup-error";

const databaseUrl = getDevDatabaseUrl();
await dropDatabase(databaseUrl).catch(exitWithStartupError);
await rm(getDevDataDirectory(databaseUrl), { recursive: true, force: true });
console.log(`Deleted the database ${getDatabaseName(databaseUrl)}. The next \`npm run dev\` seeds a new demo hotel.`);
