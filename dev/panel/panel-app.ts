import { createRequire } from "node:module";
import path from "node:path";
import express, { type Express } from "express";
import { createGatewayRouter } from "./gateway-routes";
import { createIconRouter } from "./icon-routes";
import { createPageRouter } from "./page-routes";
import type { PanelDependencies } from "./panel-dependencies";
import { createNotFoundError, handlePanelError } from "./panel-errors";

const require = createRequire(import.meta.url);
const PUBLIC_DIRECTORY = path.join(import.meta.dirname, "public");
const FONT_DIRECTORY = path.dirname(require.resolve("@fontsource/inter"));

/** The development panel: controls for the simulated gateways, the SMS and e-mail inboxes, and a page for both. */
export function createPanelApp({ gateways, smsInbox, emailInbox }: PanelDependencies): Express {
  const app = express();
  app.use((_request, response, next) => {
    response.set("Content-Security-Policy", "default-src 'self'");
    next();
  });
  app.use(express.json());

  app.use("/gateways", createGatewayRouter(gateways));
  app.get("/sms", (_request, response) => {
    response.json({ items: smsInbox.messages.map(({ to, body }) => ({ to, body })) });
  });
  app.get("/emails", (_request, response) => {
    response.json({ items: emailInbox.messages.map(({ to, subject = "", body }) => ({ to, subject, body })) });
  });

  app.use("/page/gateways", createPageRouter(gateways));
  app.use("/fonts", express.static(FONT_DIRECTORY));
  app.use("/icons", createIconRouter());
  app.use(express.static(PUBLIC_DIRECTORY));

  app.use((request) => {
    throw createNotFoundError(`No route matches ${request.method} ${request.path}`);
  });
  app.use(handlePanelError);
  return app;
}
