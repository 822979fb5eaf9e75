import {
  idParamsSchema,
  inviteMemberBodySchema,
  pageQuerySchema,
  propertyMemberPageSchema,
  propertyMemberSchema,
  updateMemberBodySchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { cancelInvitation, inviteMember, resendInvitation } from "./invitation-service";
import { listMembers, updateMember } from "./member-service";

export const MEMBER_ROUTE_OPTIONS = {
  config: { access: "admin" },
  schema: { params: idParamsSchema, response: { 200: propertyMemberSchema } },
} as const;

export function registerMemberRoutes(app: HttpApp, { database }: ServerContext): void {
  app.get(
    "/members",
    {
      config: { access: "admin" },
      schema: { querystring: pageQuerySchema, response: { 200: propertyMemberPageSchema } },
    },
    (request) => listMembers(database, getMember(request).property, request.query),
  );

  app.post(
    "/members",
    { config: { access: "admin" }, schema: { body: inviteMemberBodySchema, response: { 201: propertyMemberSchema } } },
    async (request, reply) => reply.code(201).send(await inviteMember(database, getMember(request), request.body)),
  );

  app.patch(
    "/members/:id",
    { config: { access: "admin" }, schema: { ...MEMBER_ROUTE_OPTIONS.schema, body: updateMemberBodySchema } },
    (request) => updateMember(database, getMember(request), request.params.id, request.body),
  );

  app.post("/members/:id/resend", MEMBER_ROUTE_OPTIONS, (request) =>
    resendInvitation(database, getMember(request), request.params.id),
  );

  app.delete("/members/:id", MEMBER_ROUTE_OPTIONS, (request) =>
    cancelInvitation(database, getMember(request), request.params.id),
  );
}
