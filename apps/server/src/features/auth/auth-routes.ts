import {
  accountSchema,
  changePasswordBodySchema,
  forgotPasswordBodySchema,
  refreshTokenBodySchema,
  signInBodySchema,
  signInResponseSchema,
  tokenPairSchema,
  updateProfileBodySchema,
} from "@innlatch/contracts";
import { z } from "zod";
import { getSession } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import { createRateLimitHook, getClientAddress, type RateLimitHook } from "../../http/rate-limit";
import type { RateLimits, ServerContext } from "../../server-context";
import { getAccount } from "./authentication";
import { requestPasswordReset } from "./password-reset-job";
import { changePassword } from "./password-service";
import { renameUser } from "./profile-service";
import { refreshSession, signIn, signOut } from "./session-service";

/** For a route whose body has an `email`. */
function createEmailRateLimitHooks(app: HttpApp, rateLimits: RateLimits): RateLimitHook[] {
  // The account limit runs first, so the attempts that it refuses do not use up the limit of a shared IP address.
  return [
    createRateLimitHook(
      app,
      rateLimits.signInPerAccount,
      (request) => `${getClientAddress(request)} ${forgotPasswordBodySchema.parse(request.body).email}`,
    ),
    createRateLimitHook(app, rateLimits.signInPerIpAddress),
  ];
}

export function registerAuthRoutes(app: HttpApp, context: ServerContext): void {
  const { rateLimits } = context.settings;

  app.post(
    "/auth/login",
    {
      config: { access: "public" },
      schema: { body: signInBodySchema, response: { 200: signInResponseSchema } },
      preHandler: createEmailRateLimitHooks(app, rateLimits),
    },
    (request) => signIn(context, request.body),
  );

  app.post(
    "/auth/forgot",
    {
      config: { access: "public" },
      schema: { body: forgotPasswordBodySchema, response: { 200: z.object({}) } },
      preHandler: createEmailRateLimitHooks(app, rateLimits),
    },
    async (request) => {
      await requestPasswordReset(context.database, request.body.email);
      return {};
    },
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

  app.patch(
    "/me",
    { config: { access: "user" }, schema: { body: updateProfileBodySchema, response: { 200: accountSchema } } },
    async (request) => {
      const { userId } = getSession(request);
      await renameUser(context.database, userId, request.body.name);
      return getAccount(context.database, userId);
    },
  );

  app.post(
    "/me/password",
    {
      config: { access: "user" },
      schema: { body: changePasswordBodySchema, response: { 200: z.object({}) } },
      preHandler: createRateLimitHook(app, rateLimits.signInPerAccount, (request) => getSession(request).userId),
    },
    async (request) => {
      await changePassword(context.database, getSession(request), request.body);
      return {};
    },
  );
}
