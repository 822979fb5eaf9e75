import { dashboardSummarySchema } from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { getDashboardSummary } from "./dashboard-service";

export function registerDashboardRoutes(app: HttpApp, { database }: ServerContext): void {
  app.get(
    "/dashboard",
    { config: { access: "staff" }, schema: { response: { 200: dashboardSummarySchema } } },
    (request) => getDashboardSummary(database, getMember(request).property),
  );
}
