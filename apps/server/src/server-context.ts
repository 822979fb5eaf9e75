import type PQueue from "p-queue";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Database } from "./database/database";
import type { EventBus } from "./events/event-bus";
import type { Mailer } from "./integrations/mailer";
import type { SmsSender } from "./integrations/sms-sender";
import type { BackgroundTasks } from "./jobs/background-tasks";

/** HMAC keys. None of them is stored in the database. */
export interface ServerSecrets {
  accessToken: string;
  keycode: string;
  guestLink: string;
  history: string;
}

/** Maximum request counts per minute and server process. */
export interface RateLimits {
  perIpAddress: number;
  signInPerIpAddress: number;
  signInPerAccount: number;
  perGuestLink: number;
  /** Socket messages, over all of a gateway's connections. */
  perGateway: number;
}

export interface ServerSettings {
  /** The origin in guest links and e-mails, without a trailing slash. */
  publicUrl: string;
  secrets: ServerSecrets;
  rateLimits: RateLimits;
  /** Addresses or CIDR ranges whose X-Forwarded-* headers are trusted. */
  trustedProxies: string[];
  tls: { cert: Buffer; key: Buffer } | null;
}

/** What an entry point provides. A null sender means that the channel is not configured. */
export interface ServerDependencies {
  pool: Pool;
  smsSender: SmsSender | null;
  mailer: Mailer | null;
  logger: Logger;
  settings: ServerSettings;
}

export interface ServerContext extends ServerDependencies {
  database: Database;
  eventBus: EventBus;
  backgroundTasks: BackgroundTasks;
  /** Limits the gateways' share of the pool, so that a burst of reports waits instead of making requests time out. */
  gatewayTransactionQueue: PQueue;
}
