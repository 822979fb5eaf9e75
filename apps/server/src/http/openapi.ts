import fastifySwagger from "@fastify/swagger";
import { errorResponseSchema } from "@innlatch/contracts";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import packageJson from "../../package.json" with { type: "json" };
import type { AccessLevel } from "./access-control";
import type { HttpApp } from "./http-app";

const MEMBER_SECURITY = [{ accessToken: [], propertyId: [] }];
const SECURITY_BY_ACCESS_LEVEL: Record<AccessLevel, Record<string, string[]>[]> = {
  public: [],
  user: [{ accessToken: [] }],
  staff: MEMBER_SECURITY,
  admin: MEMBER_SECURITY,
};

/** The `response` schema of a route that streams text, which is not validated. */
export function createStreamResponseSchema(contentType: string, description: string): object {
  return { 200: { description, content: { [contentType]: { schema: z.string() } } } };
}

export async function registerOpenApi(app: HttpApp): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Innlatch API", version: packageJson.version },
      components: {
        securitySchemes: {
          accessToken: { type: "http", scheme: "bearer" },
          propertyId: { type: "apiKey", in: "header", name: "X-Property-Id" },
        },
      },
    },
    transform: (input) => {
      const access = input.route.config?.access ?? "public";
      const schema = {
        ...input.schema,
        description: access === "admin" ? "Requires the admin role." : undefined,
        security: SECURITY_BY_ACCESS_LEVEL[access],
        response: Object.assign({ "4xx": errorResponseSchema }, input.route.schema?.response),
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });

  app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, () => app.swagger());
}
