import type { HttpApp } from "@innlatch/server/http/http-app";

/** Lets the browser preview, which has its own origin, call the API. A phone needs no CORS. */
export function allowCrossOriginRequests(app: HttpApp): void {
  app.server.prependListener("request", (_request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Access-Control-Expose-Headers", "*");
  });
  app.options("*", { config: { access: "public" }, schema: { hide: true } }, (_request, reply) =>
    reply
      .code(204)
      .headers({
        "Access-Control-Allow-Methods": "*",
        "Access-Control-Allow-Headers": "Authorization, *",
        "Access-Control-Max-Age": 3600,
      })
      .send(),
  );
}
