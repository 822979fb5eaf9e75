import {
  operationActorPageSchema,
  operationCountSchema,
  operationExportQuerySchema,
  operationIdSchema,
  operationListQuerySchema,
  operationPageSchema,
  operationSchema,
  outageFilterSchema,
  outageSummarySchema,
} from "@innlatch/contracts";
import { MINUTE_MS } from "@innlatch/domain";
import { z } from "zod";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import { createStreamResponseSchema } from "../../http/openapi";
import type { ServerContext } from "../../server-context";
import { toHotelTime } from "../../time/hotel-time";
import { OperationExporter } from "./operation-exporter";
import { getOperation, getOutageSummary, listOperationActors, listOperations } from "./operation-service";

const EXPORT_IDLE_TIMEOUT_MS = MINUTE_MS;

export function registerOperationRoutes(app: HttpApp, { database }: ServerContext): void {
  const exporter = new OperationExporter(database);

  app.get(
    "/operations",
    {
      config: { access: "staff" },
      schema: { querystring: operationListQuerySchema, response: { 200: operationPageSchema } },
    },
    (request) => listOperations(database, getMember(request).property, request.query),
  );

  app.get(
    "/operations.csv",
    {
      config: { access: "staff" },
      schema: {
        querystring: operationExportQuerySchema,
        response: createStreamResponseSchema("text/csv", "The matching operations, newest first."),
      },
      // A HEAD request would record an export that never happened.
      exposeHeadRoute: false,
    },
    async (request, reply) => {
      const member = getMember(request);
      const date = toHotelTime(new Date(), member.property.timeZone).toISODate();
      const csvStream = await exporter.openExport(member, request.query);
      reply.raw.setTimeout(EXPORT_IDLE_TIMEOUT_MS, () => reply.raw.destroy());
      return reply
        .type("text/csv; charset=utf-8")
        .header("Content-Disposition", `attachment; filename="history-${date}.csv"`)
        .send(csvStream);
    },
  );

  app.get(
    "/operations/count",
    {
      config: { access: "staff" },
      schema: { querystring: operationExportQuerySchema, response: { 200: operationCountSchema } },
    },
    async (request) => ({ count: await exporter.countRows(getMember(request).property, request.query) }),
  );

  app.get(
    "/operations/actors",
    { config: { access: "staff" }, schema: { response: { 200: operationActorPageSchema } } },
    (request) => listOperationActors(database, getMember(request).propertyId),
  );

  app.get(
    "/operations/outages",
    {
      config: { access: "staff" },
      schema: { querystring: outageFilterSchema, response: { 200: outageSummarySchema } },
    },
    (request) => getOutageSummary(database, getMember(request).property, request.query),
  );

  app.get(
    "/operations/:id",
    {
      config: { access: "staff" },
      schema: { params: z.object({ id: operationIdSchema }), response: { 200: operationSchema } },
    },
    (request) => getOperation(database, getMember(request).property, request.params.id),
  );
}
