import fastifyFormbody from "@fastify/formbody";
import type { FastifyError } from "fastify";
import { toHttpError } from "../http/error-handler";
import type { HttpApp } from "../http/http-app";
import { createMessagePage, sendPage, type PageMessage } from "./layout";

/** No scripts and no other origins. Helmet's default upgrade-insecure-requests would break an http origin on a LAN. */
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** An empty URL requests the current address with GET, so following the link never repeats a form submission. */
const RETRY_LINK = { label: "Try again", url: "" };

interface PageRouteOptions {
  /** The user-facing advice on the page for a 404 error. */
  invalidLinkMessage: string;
}

function getErrorMessage(statusCode: number, { invalidLinkMessage }: PageRouteOptions): PageMessage {
  if (statusCode === 404) {
    return {
      iconName: "unlink-outline",
      tone: "primary",
      heading: "This link doesn't work",
      message: invalidLinkMessage,
    };
  }
  if (statusCode === 429) {
    return {
      iconName: "hourglass-outline",
      tone: "warning",
      heading: "One moment, please",
      message: "That was a lot of requests in a short time. Wait a minute, then try again.",
      link: RETRY_LINK,
    };
  }
  return {
    iconName: "alert-circle-outline",
    tone: "danger",
    heading: "That didn't go through",
    message:
      statusCode < 500
        ? "We couldn't read what was sent, so nothing has changed."
        : "Something went wrong on our side. Try again in a moment.",
    link: RETRY_LINK,
  };
}

/** Registers routes that accept HTML forms, answer errors with a page, and are neither cached nor indexed. */
export function registerPageRoutes(
  app: HttpApp,
  options: PageRouteOptions,
  registerRoutes: (pages: HttpApp) => void,
): void {
  void app.register(async (pages: HttpApp) => {
    await pages.register(fastifyFormbody);
    // Unlike onRequest, onSend also runs when an outer hook has rejected the request.
    pages.addHook("onSend", (_request, reply, _payload, done) => {
      reply.helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY, referrerPolicy: { policy: "no-referrer" } });
      void reply.headers({ "Cache-Control": "no-store", "X-Robots-Tag": "noindex, nofollow" });
      done();
    });
    pages.setErrorHandler((error: FastifyError, request, reply) => {
      const { statusCode } = toHttpError(error, request);
      return sendPage(reply.code(statusCode), createMessagePage(getErrorMessage(statusCode, options)));
    });
    registerRoutes(pages);
  });
}
