import {
  accountSchema,
  refreshTokenBodySchema,
  signInBodySchema,
  signInResponseSchema,
  tokenPairSchema,
} from "@innlatch/contracts";
import { z } from "zod";
import { getSession } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import { createRateLimitHook } from "../../http/rate-limit";
import type { ServerContext } from "../../server-context";
import { getAccount } from "./authentication";
import { refreshSession, signIn, signOut } from "./session-service";

export function registerAuthRoutes(app: HttpApp, context: ServerContext): void {
  const { rateLimits } = context.settings;

  app.post(
    "/auth/login",
    {
      config: { access: "public" },
      schema: { body: signInBodySchema, response: { 200: signInResponseSchema } },
      // The account limit runs first, so the attempts that it refuses do not use up the limit of a shared IP address.
      preHandler: [
        createRateLimitHook(
          app,
          rateLimits.signInPerAccount,
          (request) => `${request.ip} ${signInBodySchema.parse(request.body).email}`,
        ),
        createRateLimitHook(app, rateLimits.signInPerIpAddress),
      ],
    },
    (request) => signIn(context, request.body),
  );

  app.post(
    "/auth/refresh",
    { config: { access: "public" }, schema: { body: refreshTokenBodySchema, response: { 200: tokenPairSchema } } },
    (request) => refreshSession(context, request.body.refreshToken),
  );

  app.post(
    "/auth/logout",
    { config: { access: "public" }, schema: { body: refreshTokenBodySchema, response: { 200: z.object({}) } } },
    async (request) => {
      await signOut(context, request.body.refreshToken);
      return {};
    },
  );

  app.get("/me", { config: { access: "user" }, schema: { response: { 200: accountSchema } } }, (request) =>
    getAccount(context.database, getSession(request).userId),
  );
}
