import { idParamsSchema, stayDetailSchema } from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { resetGuestLink } from "./guest-link-reset";

export function registerGuestLinkRoutes(app: HttpApp, context: ServerContext): void {
  app.post(
    "/stays/:id/guest-link/reset",
    { config: { access: "staff" }, schema: { params: idParamsSchema, response: { 200: stayDetailSchema } } },
    (request) => resetGuestLink(context, getMember(request), request.params.id),
  );
}
