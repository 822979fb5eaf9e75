import {
  createStayBodySchema,
  idParamsSchema,
  stayDetailSchema,
  stayListQuerySchema,
  stayPageSchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { createStay, getStayDetail, listStays } from "./stay-service";
import { cancelStay, checkInStay, checkOutStay } from "./stay-transitions";

const STAY_ROUTE_OPTIONS = {
  config: { access: "staff" },
  schema: { params: idParamsSchema, response: { 200: stayDetailSchema } },
} as const;

export function registerStayRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    "/stays",
    { config: { access: "staff" }, schema: { querystring: stayListQuerySchema, response: { 200: stayPageSchema } } },
    (request) => listStays(context.database, getMember(request).property, request.query),
  );

  app.post(
    "/stays",
    { config: { access: "staff" }, schema: { body: createStayBodySchema, response: { 201: stayDetailSchema } } },
    async (request, reply) => reply.code(201).send(await createStay(context, getMember(request), request.body)),
  );

  app.get("/stays/:id", STAY_ROUTE_OPTIONS, (request) =>
    getStayDetail(context, getMember(request).property, request.params.id),
  );

  app.post("/stays/:id/check-in", STAY_ROUTE_OPTIONS, (request) =>
    checkInStay(context, getMember(request), request.params.id),
  );

  app.post("/stays/:id/check-out", STAY_ROUTE_OPTIONS, (request) =>
    checkOutStay(context, getMember(request), request.params.id),
  );

  app.post("/stays/:id/cancel", STAY_ROUTE_OPTIONS, (request) =>
    cancelStay(context, getMember(request), request.params.id),
  );
}
