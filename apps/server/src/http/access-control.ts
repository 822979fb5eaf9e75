import { idSchema } from "@innlatch/contracts";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { verifyAccessToken, type Session } from "../features/auth/access-tokens";
import type { Member } from "../features/auth/actor";
import { authenticateMember, verifySession } from "../features/auth/authentication";
import type { ServerContext } from "../server-context";
import { ForbiddenError, HttpError, UnauthorizedError, ValidationError } from "./errors";
import type { HttpApp } from "./http-app";

/** `user`: any signed-in user. `staff`: any active member of the property. `admin`: an active admin of it. */
export type AccessLevel = "public" | "user" | "staff" | "admin";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: AccessLevel;
    /** Takes the property id from the `:id` path parameter instead of the X-Property-Id header. */
    hasPropertyIdInPath?: boolean;
  }
  interface FastifyRequest {
    session: Session | null;
    member: Member | null;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (token === undefined) {
    throw new UnauthorizedError("invalid_token", "The Authorization header has no bearer token");
  }
  return token;
}

export function getSession(request: FastifyRequest): Session {
  if (request.session === null) {
    throw new Error("getSession requires a route whose access is not public");
  }
  return request.session;
}

export function getMember(request: FastifyRequest): Member {
  if (request.member === null) {
    throw new Error("getMember requires a route whose access is staff or admin");
  }
  return request.member;
}

const pathIdSchema = z.object({ id: z.string() });

function getPropertyId(request: FastifyRequest): string {
  const value = request.routeOptions.config.hasPropertyIdInPath
    ? pathIdSchema.parse(request.params).id
    : request.headers["x-property-id"];
  if (value === undefined) {
    throw new ValidationError("The X-Property-Id header is required", { "x-property-id": "Choose a property." });
  }
  const propertyId = idSchema.safeParse(value);
  if (!propertyId.success) {
    throw new HttpError(404, "not_found", "The property id is malformed");
  }
  return propertyId.data;
}

/** Enforces `config.access` before the body is read. A route that does not declare it fails at startup. */
export function registerAccessControl(app: HttpApp, { database, settings }: ServerContext): void {
  app.decorateRequest("session", null);
  app.decorateRequest("member", null);

  app.addHook("onRoute", (route) => {
    if (route.config?.access === undefined) {
      throw new Error(`Route ${route.url} does not declare config.access`);
    }
  });

  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) {
      return;
    }
    request.session = await verifyAccessToken(getBearerToken(request), settings.secrets.accessToken);
    if (access === "user") {
      await verifySession(database, request.session);
      return;
    }
    request.member = await authenticateMember(database, request.session, getPropertyId(request));
    if (access === "admin" && request.member.role !== "admin") {
      throw new ForbiddenError(`The route requires role admin; member ${request.member.id} has role staff`);
    }
  });
}
