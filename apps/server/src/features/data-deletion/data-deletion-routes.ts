import {
  accountSchema,
  deletionRequestPageSchema,
  idParamsSchema,
  pageQuerySchema,
  stayDetailSchema,
} from "@innlatch/contracts";
import { z } from "zod";
import { getMember, getSession } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { getAccount } from "../auth/authentication";
import { MEMBER_ROUTE_OPTIONS } from "../members/member-routes";
import { runStayTransaction } from "../stays/stay-transaction";
import { listDeletionRequests } from "./deletion-request-service";
import { cancelGuestDeletion, confirmGuestDeletion, requestGuestDeletion } from "./guest-deletion";
import { confirmMemberDeletion, deleteOwnAccount, setUserDeletionRequest } from "./member-deletion";

const GUEST_ROUTES = [
  { method: "POST", url: "/stays/:id/deletion-request", access: "staff", applyChange: requestGuestDeletion },
  { method: "DELETE", url: "/stays/:id/deletion-request", access: "admin", applyChange: cancelGuestDeletion },
  { method: "POST", url: "/stays/:id/erase", access: "admin", applyChange: confirmGuestDeletion },
] as const;

export function registerDataDeletionRoutes(app: HttpApp, context: ServerContext): void {
  const { database } = context;

  app.get(
    "/deletion-requests",
    {
      config: { access: "admin" },
      schema: { querystring: pageQuerySchema, response: { 200: deletionRequestPageSchema } },
    },
    (request) => listDeletionRequests(database, getMember(request).property, request.query),
  );

  app.route({
    method: ["POST", "DELETE"],
    url: "/me/deletion-request",
    config: { access: "user" },
    schema: { response: { 200: accountSchema } },
    async handler(request) {
      const { userId } = getSession(request);
      await setUserDeletionRequest(database, userId, { isRequested: request.method === "POST" });
      return getAccount(database, userId);
    },
  });

  app.delete("/me", { config: { access: "user" }, schema: { response: { 200: z.object({}) } } }, async (request) => {
    await deleteOwnAccount(database, getSession(request).userId);
    return {};
  });

  app.post("/members/:id/erase", MEMBER_ROUTE_OPTIONS, (request) =>
    confirmMemberDeletion(database, getMember(request), request.params.id),
  );

  for (const { method, url, access, applyChange } of GUEST_ROUTES) {
    app.route({
      method,
      url,
      config: { access },
      schema: { params: idParamsSchema, response: { 200: stayDetailSchema } },
      handler(request) {
        const member = getMember(request);
        return runStayTransaction(context, member, request.params.id, (transaction, stay) =>
          applyChange(transaction, member, stay),
        );
      },
    });
  }
}
