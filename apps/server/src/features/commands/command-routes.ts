import { commandBodySchema, idempotencyHeadersSchema, idParamsSchema, operationSchema } from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import { getIdempotencyKeyHash } from "../../http/idempotency";
import type { ServerContext } from "../../server-context";
import { sendMemberCommand } from "./command-service";

export function registerCommandRoutes(app: HttpApp, { database }: ServerContext): void {
  app.post(
    "/devices/:id/commands",
    {
      config: { access: "staff" },
      schema: {
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: commandBodySchema,
        response: { 202: operationSchema },
      },
    },
    async (request, reply) => {
      const operation = await sendMemberCommand(database, getMember(request), {
        deviceId: request.params.id,
        body: request.body,
        idempotencyKeyHash: getIdempotencyKeyHash(request.headers),
      });
      return reply.code(202).send(operation);
    },
  );
}
