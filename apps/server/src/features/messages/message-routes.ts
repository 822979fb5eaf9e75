import {
  idParamsSchema,
  messageLogPageSchema,
  messageLogSchema,
  messagePreviewPageSchema,
  messagePreviewQuerySchema,
  pageQuerySchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { listMessagePreviews } from "./message-previews";
import { resendMessage } from "./message-resend";
import { listStayMessages } from "./message-service";

export function registerMessageRoutes(app: HttpApp, context: ServerContext): void {
  const { database } = context;

  app.get(
    "/stays/:id/messages",
    {
      config: { access: "staff" },
      schema: { params: idParamsSchema, querystring: pageQuerySchema, response: { 200: messageLogPageSchema } },
    },
    (request) =>
      listStayMessages(database, getMember(request).property, { ...request.query, stayId: request.params.id }),
  );

  app.get(
    "/stays/:id/message-previews",
    {
      config: { access: "staff" },
      schema: {
        params: idParamsSchema,
        querystring: messagePreviewQuerySchema,
        response: { 200: messagePreviewPageSchema },
      },
    },
    (request) => listMessagePreviews(context, getMember(request).property, request.params.id, request.query),
  );

  app.post(
    "/messages/:id/resend",
    { config: { access: "staff" }, schema: { params: idParamsSchema, response: { 201: messageLogSchema } } },
    async (request, reply) => {
      const message = await resendMessage(database, getMember(request).property, request.params.id);
      return reply.code(201).send(message);
    },
  );
}
