import { mkdir } from "node:fs/promises";
import { idSchema } from "@innlatch/contracts";
import { GATEWAY_PAIRING_PATH, GATEWAY_SOCKET_PATH } from "@innlatch/contracts/gateway";
import { createServer, type Server } from "@innlatch/server/create-server";
import { createPool } from "@innlatch/server/database/database";
import { migrateDatabase } from "@innlatch/server/database/migrate";
import { getMember } from "@innlatch/server/http/access-control";
import type { HttpApp } from "@innlatch/server/http/http-app";
import { createSmtpMailer } from "@innlatch/server/integrations/smtp-mailer";
import type { RateLimits, ServerDependencies } from "@innlatch/server/server-context";
import type { Logger } from "pino";
import { z } from "zod";
import type { NewFakeDevice } from "../fake-gateway/fake-device";
import { FakeSmsSender } from "../fakes/fake-sms-sender";
import { startSmtpInbox, type SmtpInbox } from "../fakes/smtp-inbox";
import { createDevSettings } from "./dev-settings";
import { FakeGatewayManager } from "./fake-gateway-manager";
import { getListeningPort } from "./listening-port";
import { allowCrossOriginRequests } from "./preview-cors";

export interface DevBackendOptions {
  databaseUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** The host in guest links and e-mails. */
  publicHost: string;
  /** Holds the fake gateways' files. */
  dataDirectory: string;
  logger: Logger;
  /** Set to false to leave new properties without a gateway. */
  shouldPairGateways?: boolean;
  /** The hardware that every gateway has before any device is added. */
  spareDevices?: NewFakeDevice[];
  /** Requests wait for it, except the gateways', so that no client sees a partly seeded database. */
  seedCompletion?: Promise<unknown>;
  rateLimits?: Partial<RateLimits>;
  senders?: Partial<Pick<ServerDependencies, "smsSender" | "mailer">>;
}

export interface DevBackend extends Server {
  url: string;
  databaseUrl: string;
  gateways: FakeGatewayManager;
  smsInbox: FakeSmsSender;
  emailInbox: SmtpInbox;
}

const createdPropertySchema = z.object({ id: idSchema });

/** Delays each response until its gateway or device is simulated, so that the client's next request finds it. */
function simulateCreatedHardware(app: HttpApp, gateways: FakeGatewayManager): void {
  app.addHook("preSerialization", async (request, reply, payload) => {
    if (reply.statusCode === 201 && request.routeOptions.url === "/properties") {
      await gateways.syncProperty(createdPropertySchema.parse(payload).id);
    } else if (reply.statusCode === 201 && request.routeOptions.url === "/devices") {
      await gateways.syncProperty(getMember(request).propertyId);
    }
    return payload;
  });
}

/** The real server with a fake SMS sender, a local SMTP inbox and fake gateways. */
export async function startDevBackend(options: DevBackendOptions): Promise<DevBackend> {
  const {
    databaseUrl,
    host,
    port,
    publicHost,
    dataDirectory,
    logger,
    shouldPairGateways = true,
    spareDevices = [],
  } = options;
  await mkdir(dataDirectory, { recursive: true });
  const pool = createPool(databaseUrl, logger);
  await migrateDatabase(pool, logger);

  const smsInbox = new FakeSmsSender();
  const emailInbox = await startSmtpInbox();
  const settings = createDevSettings(`http://${publicHost}:${port}`, options.rateLimits);
  const server = await createServer({
    pool,
    logger,
    smsSender: smsInbox,
    mailer: createSmtpMailer({ url: emailInbox.url, from: "Innlatch <no-reply@innlatch.example>" }),
    ...options.senders,
    settings,
  });

  const getServerUrl = (urlHost = "127.0.0.1"): string => `http://${urlHost}:${getListeningPort(server.app.server)}`;
  const gateways = new FakeGatewayManager(server.context, { getServerUrl, dataDirectory, spareDevices });
  allowCrossOriginRequests(server.app);
  server.app.addHook("onRequest", async (request) => {
    if (request.url !== GATEWAY_PAIRING_PATH && request.url !== GATEWAY_SOCKET_PATH) {
      await options.seedCompletion;
    }
  });
  if (shouldPairGateways) {
    simulateCreatedHardware(server.app, gateways);
  }
  await server.app.listen({ host, port });
  // With port 0, the real port is known only now.
  settings.publicUrl = getServerUrl(publicHost);

  return {
    ...server,
    url: getServerUrl(),
    databaseUrl,
    gateways,
    smsInbox,
    emailInbox,
    async stop() {
      await gateways.stop();
      await server.stop();
      await emailInbox.stop();
      await pool.end();
    },
  };
}
