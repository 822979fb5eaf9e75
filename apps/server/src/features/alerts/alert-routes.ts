import { alertPageSchema, pageQuerySchema } from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { listAlerts } from "./alert-service";

export function registerAlertRoutes(app: HttpApp, { database }: ServerContext): void {
  app.get(
    "/alerts",
    { config: { access: "staff" }, schema: { querystring: pageQuerySchema, response: { 200: alertPageSchema } } },
    (request) => listAlerts(database, getMember(request).property, request.query),
  );
}
