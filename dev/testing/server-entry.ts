// The child process of startServerProcess. It sends its URL, and then answers each message with its resident set size.

import { once } from "node:events";
import { createKannelSmsSender } from "@innlatch/server/integrations/kannel-sms-sender";
import { pino } from "pino";
import { serverProcessOptionsSchema } from "./server-process";
import { startBackendOnDatabase } from "./test-backend";

const { databaseUrl, smsUrl } = serverProcessOptionsSchema.parse(JSON.parse(process.argv[2] ?? ""));
const disconnection = once(process, "disconnect");
const kannelAccount = { username: "innlatch", password: "kannel-test-password", from: "Innlatch" };
const backend = await startBackendOnDatabase(databaseUrl, {
  logger: pino({ level: "error" }, process.stderr),
  senders: smsUrl === undefined ? {} : { smsSender: createKannelSmsSender({ ...kannelAccount, url: smsUrl }) },
});

process.on("message", () => process.send?.(process.memoryUsage.rss()));
process.send?.(backend.url);

await disconnection;
await backend.stop();
