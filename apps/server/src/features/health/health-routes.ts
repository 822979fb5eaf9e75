import { z } from "zod";
import { HttpError } from "../../http/errors";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";

export function registerHealthRoutes(app: HttpApp, { pool }: ServerContext): void {
  app.get(
    "/health",
    { config: { access: "public" }, logLevel: "warn", schema: { response: { 200: z.object({ status: z.string() }) } } },
    async (request) => {
      try {
        await pool.query("SELECT 1");
      } catch (error) {
        request.log.error({ err: error }, "Health check query failed");
        throw new HttpError(503, "service_unavailable", "The database did not answer");
      }
      return { status: "ok" };
    },
  );
}
