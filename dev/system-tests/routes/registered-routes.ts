import { subscribe, unsubscribe } from "node:diagnostics_channel";
import type { AccessLevel } from "@innlatch/server/http/access-control";
import { createHttpApp } from "@innlatch/server/http/create-http-app";
import type { HttpApp } from "@innlatch/server/http/http-app";
import type { ServerContext } from "@innlatch/server/server-context";
import { z } from "zod";

export interface RegisteredRoute {
  access: AccessLevel | undefined;
  queryFields: string[];
  bodyFields: string[];
}

function listFieldNames(schema: unknown): string[] {
  if (schema instanceof z.ZodObject) {
    return Object.keys(schema.shape);
  }
  if (schema instanceof z.ZodUnion) {
    return schema.options.flatMap(listFieldNames);
  }
  if (schema !== undefined) {
    throw new Error("A query or body schema must be an object or a union of objects");
  }
  return [];
}

/** The routes of a production app, by their key in ROUTE_TABLE. A HEAD route counts as its GET route. */
export async function getRegisteredRoutes(context: ServerContext): Promise<Record<string, RegisteredRoute>> {
  const routes: Record<string, RegisteredRoute> = {};

  // Fastify publishes each new instance on this channel, before any route is added.
  function observeRoutes(message: unknown): void {
    (message as { fastify: HttpApp }).fastify.addHook("onRoute", ({ method, url, config, schema }) => {
      for (const methodName of [method].flat()) {
        const routeName = `${methodName} ${url}`.replace(/^HEAD /, "GET ").replace(/ \/assets\/[\w.-]+$/, " /assets/*");
        routes[routeName] = {
          access: config?.access,
          queryFields: listFieldNames(schema?.querystring),
          bodyFields: listFieldNames(schema?.body),
        };
      }
    });
  }

  subscribe("fastify.initialization", observeRoutes);
  const app = await createHttpApp(context).finally(() => unsubscribe("fastify.initialization", observeRoutes));
  await app.ready();
  await app.close();
  return routes;
}
