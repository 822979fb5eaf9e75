import { operationIdSchema, operationListQuerySchema, operationPageSchema, operationSchema } from "@innlatch/contracts";
import { z } from "zod";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { getOperation, listOperations } from "./operation-service";

export function registerOperationRoutes(app: HttpApp, { database }: ServerContext): void {
  app.get(
    "/operations",
    {
      config: { access: "staff" },
      schema: { querystring: operationListQuerySchema, response: { 200: operationPageSchema } },
    },
    (request) => listOperations(database, getMember(request).property, request.query),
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
