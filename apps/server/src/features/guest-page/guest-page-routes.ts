import { instantInputSchema, operationIdSchema } from "@innlatch/contracts";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { HttpError, ValidationError } from "../../http/errors";
import type { HttpApp } from "../../http/http-app";
import { createRateLimitHook } from "../../http/rate-limit";
import type { ServerContext } from "../../server-context";
import { registerAssetRoute } from "../../web-pages/assets";
import { sendPage } from "../../web-pages/layout";
import { registerPageRoutes } from "../../web-pages/page-routes";
import { getGuestPagePath, GUEST_PAGE_PATH } from "../guest-link/guest-link";
import { guestCommandSchema, sendGuestCommand } from "./guest-commands";
import { GUEST_PAGE_VIEWS } from "./guest-page-content";
import { getGuestPage, submitGuestDeletionRequest, submitGuestEarlyRequest } from "./guest-page-service";
import { GUEST_PAGE_STYLESHEET } from "./guest-page-styles";

const INVALID_LINK_MESSAGE =
  "It may be incomplete, or the hotel may have replaced it. Open the link in your latest message, or ask the front desk for a new one.";
const PAGE_ROUTE = getGuestPagePath(":token");
const PUBLIC_CONFIG = { access: "public" } as const;

/** A link that is copied out of a sentence often ends with its punctuation. */
const tokenParamsSchema = z.object({
  token: z
    .string()
    .overwrite((text) => text.replace(/[^\w-]{1,5}$/, ""))
    .regex(/^[\w-]+$/),
});

/** Mail and chat apps add to or cut off a link's query, so an invalid value is ignored. */
const pageQuerySchema = z.object({
  view: z.enum(GUEST_PAGE_VIEWS).optional().catch(undefined),
  command: operationIdSchema.optional().catch(undefined),
});

const BASE_SCHEMA = { hide: true, params: tokenParamsSchema };

/** Reads and writes count separately, so a guest who has sent too many commands can still see the page. */
function getRateLimitKey(request: FastifyRequest): string {
  return `${request.method === "POST" ? "write" : "read"} ${tokenParamsSchema.safeParse(request.params).data?.token ?? request.ip}`;
}

function registerReadRoutes(pages: HttpApp, context: ServerContext): void {
  pages.get(
    PAGE_ROUTE,
    { config: PUBLIC_CONFIG, schema: { ...BASE_SCHEMA, querystring: pageQuerySchema } },
    async ({ params, query }, reply) =>
      sendPage(reply, await getGuestPage(context, params.token, { view: query.view, commandId: query.command })),
  );

  // After an error, the address bar holds a form's action.
  pages.get(`${PAGE_ROUTE}/*`, { config: PUBLIC_CONFIG, schema: BASE_SCHEMA }, ({ params }, reply) =>
    reply.redirect(getGuestPagePath(params.token)),
  );

  pages.get(GUEST_PAGE_PATH, { config: PUBLIC_CONFIG, schema: { hide: true } }, () => {
    throw new HttpError(404, "not_found", "The path has no token");
  });
}

/** Each form is answered with a redirect, so that reloading the page does not submit it again. */
function registerFormRoutes(pages: HttpApp, context: ServerContext): void {
  const { database } = context;

  pages.post(
    `${PAGE_ROUTE}/commands`,
    { config: PUBLIC_CONFIG, schema: { ...BASE_SCHEMA, body: guestCommandSchema } },
    async ({ params, body }, reply) => {
      const commandId = await sendGuestCommand(database, params.token, body);
      return reply.redirect(`${getGuestPagePath(params.token)}?command=${commandId}#${body.deviceId}`, 303);
    },
  );

  pages.post(
    `${PAGE_ROUTE}/early-request`,
    { config: PUBLIC_CONFIG, schema: { ...BASE_SCHEMA, body: z.object({ requestedTime: instantInputSchema }) } },
    async ({ params, body }, reply) => {
      try {
        await submitGuestEarlyRequest(database, params.token, body.requestedTime);
      } catch (error) {
        if (!(error instanceof ValidationError)) {
          throw error;
        }
        const errorMessage = error.extras.fields?.requestedTime;
        return sendPage(reply.code(422), await getGuestPage(context, params.token, { view: "times", errorMessage }));
      }
      return reply.redirect(getGuestPagePath(params.token), 303);
    },
  );

  pages.post(
    `${PAGE_ROUTE}/deletion-request`,
    { config: PUBLIC_CONFIG, schema: BASE_SCHEMA },
    async ({ params }, reply) => {
      await submitGuestDeletionRequest(database, params.token);
      return reply.redirect(getGuestPagePath(params.token), 303);
    },
  );
}

export function registerGuestPageRoutes(app: HttpApp, context: ServerContext): void {
  registerAssetRoute(app, GUEST_PAGE_STYLESHEET);
  registerPageRoutes(app, { invalidLinkMessage: INVALID_LINK_MESSAGE }, (pages) => {
    pages.addHook("onRequest", createRateLimitHook(pages, context.settings.rateLimits.perGuestLink, getRateLimitKey));
    registerReadRoutes(pages, context);
    registerFormRoutes(pages, context);
  });
}
