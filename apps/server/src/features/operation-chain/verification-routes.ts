import { verificationSchema } from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { getVerification, verifyHistory } from "./verification-service";

export function registerVerificationRoutes(app: HttpApp, context: ServerContext): void {
  app.post(
    "/operations/verifications",
    { config: { access: "admin" }, schema: { response: { 201: verificationSchema, 202: verificationSchema } } },
    async (request, reply) => {
      const verification = await verifyHistory(context, getMember(request).property);
      return reply.code(verification.isRunning ? 202 : 201).send(verification);
    },
  );

  app.get(
    "/operations/verifications/latest",
    { config: { access: "staff" }, schema: { response: { 200: verificationSchema } } },
    (request) => getVerification(context.database, getMember(request).property),
  );
}
