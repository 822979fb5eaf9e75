import { EventEmitter, once } from "node:events";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { pino } from "pino";
import { PinoPretty } from "pino-pretty";
import { z } from "zod";
import { startDevBackend } from "./backend/dev-backend";
import { getDevDataDirectory } from "./backend/dev-data-directory";
import { portSchema, waitForListeningPort } from "./backend/listening-port";
import { createDatabaseIfMissing, getDevDatabaseUrl } from "./database/local-database";
import { assertDemoDatabase } from "./demo/demo-database";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./demo/demo-logins";
import { SPARE_LOCKS } from "./demo/demo-spaces";
import { seedDemoHotel } from "./demo/seed-demo-hotel";
import { startExpo } from "./expo-process";
import { createPanelApp } from "./panel/panel-app";
import { exitWithStartupError, StartupError } from "./startup-error";
import { waitForStopSignal } from "./stop-signal";

const environmentSchema = z.object({
  PORT: portSchema.default(4000),
  DEV_PANEL_PORT: portSchema.default(4100),
  APP_PORT: portSchema.default(8081),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error"]).default("warn"),
});

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address;
  if (lanAddress === undefined) {
    throw new StartupError("--lan requires a network interface with an IPv4 address");
  }
  return lanAddress;
}

async function runDevEnvironment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { lan: { type: "boolean", default: false }, "server-only": { type: "boolean", default: false } },
  });
  const { PORT, DEV_PANEL_PORT, APP_PORT, LOG_LEVEL } = environmentSchema.parse(process.env);
  const databaseUrl = getDevDatabaseUrl();

  await createDatabaseIfMissing(databaseUrl);
  await assertDemoDatabase(databaseUrl);
  const startup = new EventEmitter();
  const backend = await startDevBackend({
    seedCompletion: once(startup, "ready"),
    databaseUrl,
    host: flags.lan ? "0.0.0.0" : "127.0.0.1",
    port: PORT,
    publicHost: flags.lan ? getLanAddress() : "127.0.0.1",
    dataDirectory: getDevDataDirectory(databaseUrl),
    spareDevices: SPARE_LOCKS,
    logger: pino({ level: LOG_LEVEL }, PinoPretty({ ignore: "pid,hostname" })),
  });
  const apiUrl = backend.context.settings.publicUrl;
  // Listening before the seed keeps an early Ctrl-C from leaving half a demo hotel.
  const stopSignal = waitForStopSignal();
  await seedDemoHotel(backend);
  await backend.gateways.list();
  const panelServer = createPanelApp(backend).listen(DEV_PANEL_PORT, "127.0.0.1");
  await waitForListeningPort(panelServer);
  startup.emit("ready");

  console.log(`
Innlatch is running. Ctrl-C stops it.
${flags["server-only"] ? "" : `\n  App preview         http://localhost:${APP_PORT}`}
  Locks and inboxes   http://127.0.0.1:${DEV_PANEL_PORT}
  API                 ${apiUrl}/openapi.json

  Admin               ${DEMO_LOGINS.admin.email}
  Front desk          ${DEMO_LOGINS.staff.email}
  No property yet     ${DEMO_LOGINS.newOwner.email}
  Password            ${DEMO_PASSWORD}
`);

  const expo = flags["server-only"] ? null : startExpo({ apiUrl, port: APP_PORT, isLan: flags.lan });
  // Expo puts the terminal in raw mode and handles Ctrl-C itself, so its exit also stops everything else.
  await (expo === null ? stopSignal : Promise.race([stopSignal, once(expo, "exit")]));
  expo?.kill();
  panelServer.close().closeAllConnections();
  await backend.stop();
}

await runDevEnvironment().catch(exitWithStartupError);
