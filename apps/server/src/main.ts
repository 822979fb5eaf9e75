import { pino } from "pino";
import { ConfigurationError, parseConfiguration, type Configuration } from "./configuration";
import { createServer } from "./create-server";
import { createPool } from "./database/database";
import { migrateDatabase } from "./database/migrate";
import { createKannelSmsSender } from "./integrations/kannel-sms-sender";
import { createSmtpMailer } from "./integrations/smtp-mailer";
import type { RateLimits, ServerDependencies, ServerSettings } from "./server-context";
import { loadTlsCredentials, verifyDatabaseConnection } from "./startup-checks";

const RATE_LIMITS: RateLimits = {
  perIpAddress: 6000,
  signInPerIpAddress: 60,
  signInPerAccount: 10,
  perGuestLink: 60,
  perGateway: 6000,
};

function createSettings(configuration: Configuration): ServerSettings {
  return {
    publicUrl: configuration.PUBLIC_URL,
    secrets: {
      accessToken: configuration.ACCESS_TOKEN_SECRET,
      keycode: configuration.KEYCODE_SECRET,
      guestLink: configuration.GUEST_LINK_SECRET,
      history: configuration.HISTORY_SECRET,
    },
    rateLimits: RATE_LIMITS,
    trustedProxies: configuration.TRUSTED_PROXIES,
    tls: loadTlsCredentials(configuration),
  };
}

function createSenders(configuration: Configuration): Pick<ServerDependencies, "smsSender" | "mailer"> {
  const { KANNEL_URL: url, KANNEL_USERNAME: username, KANNEL_PASSWORD: password, SMS_FROM: from } = configuration;
  const { SMTP_URL, MAIL_FROM } = configuration;
  return {
    smsSender: url && username && password && from ? createKannelSmsSender({ url, username, password, from }) : null,
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer({ url: SMTP_URL, from: MAIL_FROM }) : null,
  };
}

async function runServer(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const settings = createSettings(configuration);
  const logger = pino({ level: configuration.LOG_LEVEL });
  const pool = createPool(configuration.DATABASE_URL, logger);
  await verifyDatabaseConnection(pool);
  await migrateDatabase(pool, logger);
  const server = await createServer({ pool, logger, settings, ...createSenders(configuration) });
  await server.app.listen({ host: configuration.HOST, port: configuration.PORT });

  const signal = await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  logger.info({ signal }, "Shutting down");
  await server.stop();
  await pool.end();
}

try {
  await runServer();
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
