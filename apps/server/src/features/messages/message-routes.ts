import { idParamsSchema, messageLogPageSchema, pageQuerySchema } from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { listStayMessages } from "./message-service";

export function registerMessageRoutes(app: HttpApp, { database }: ServerContext): void {
  app.get(
    "/stays/:id/messages",
    {
      config: { access: "staff" },
      schema: { params: idParamsSchema, querystring: pageQuerySchema, response: { 200: messageLogPageSchema } },
    },
    (request) =>
      listStayMessages(database, getMember(request).property, { ...request.query, stayId: request.params.id }),
  );
}
