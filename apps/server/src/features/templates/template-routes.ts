import {
  idParamsSchema,
  pageQuerySchema,
  templatePageSchema,
  templateSchema,
  updateTemplateBodySchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import { createOffsetPage } from "../../http/pagination";
import type { ServerContext } from "../../server-context";
import { listTemplates, updateTemplate } from "./template-service";

export function registerTemplateRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    "/templates",
    { config: { access: "admin" }, schema: { querystring: pageQuerySchema, response: { 200: templatePageSchema } } },
    async (request) => createOffsetPage(await listTemplates(context, getMember(request).propertyId), request.query),
  );

  app.patch(
    "/templates/:id",
    {
      config: { access: "admin" },
      schema: { params: idParamsSchema, body: updateTemplateBodySchema, response: { 200: templateSchema } },
    },
    (request) => updateTemplate(context, getMember(request), request.params.id, request.body),
  );
}
