import type { FastifyReply } from "fastify";
import { BASE_STYLESHEET, FAVICON, type Asset } from "./assets";
import { compileTemplate, type Tone } from "./templates";

export interface WebPage {
  title: string;
  /** HTML from a compiled template. */
  body: string;
  /** Loaded after the base stylesheet. */
  stylesheet?: Asset;
  /** Makes the browser load `url` after the delay, without a script. */
  refresh?: { delaySeconds: number; url: string };
}

interface Hero {
  overline: string;
  heading: string;
  caption: string;
}

export interface PageMessage {
  iconName: string;
  tone: Tone;
  heading: string;
  message: string;
  link?: { label: string; url: string };
}

const renderDocumentTemplate = compileTemplate<WebPage>(/* html */ `<!doctype html>
  <html lang="en">
    <head>
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <meta name="robots" content="noindex, nofollow">
      <meta name="color-scheme" content="light dark">
      <title><%= it.title %></title>
      <link rel="icon" href="${FAVICON.url}">
      <link rel="stylesheet" href="${BASE_STYLESHEET.url}">
      <% if (it.stylesheet) { %><link rel="stylesheet" href="<%= it.stylesheet.url %>"><% } %>
    </head>
    <body><main><%~ it.body %></main></body>
  </html>
`);

export const renderHero = compileTemplate<Hero>(/* html */ `
  <header class="hero">
    <p class="overline"><%= it.overline %></p>
    <h1><%= it.heading %></h1>
    <p><%= it.caption %></p>
  </header>
`);

const renderMessageTemplate = compileTemplate<PageMessage>(/* html */ `
  <div class="message stack">
    <span class="halo tone-<%= it.tone %>"><%~ it.renderIcon(it.iconName) %></span>
    <h1><%= it.heading %></h1>
    <p class="muted"><%= it.message %></p>
    <% if (it.link) { %><a class="button" href="<%= it.link.url %>"><%= it.link.label %></a><% } %>
  </div>
`);

/** A page with one icon, one heading and one paragraph. */
export function createMessagePage(message: PageMessage): WebPage {
  return { title: message.heading, body: renderMessageTemplate(message) };
}

export function sendPage(reply: FastifyReply, page: WebPage): FastifyReply {
  if (page.refresh !== undefined) {
    void reply.header("Refresh", `${page.refresh.delaySeconds}; url=${page.refresh.url}`);
  }
  return reply.type("text/html; charset=utf-8").send(renderDocumentTemplate(page));
}
