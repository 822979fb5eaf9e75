import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { HttpApp } from "../http/http-app";
import { BASE_STYLES } from "./base-styles";
import { renderIcon } from "./icons";

export interface Asset {
  path: string;
  /** `path` with a hash of the content, so that browsers can cache the asset indefinitely. */
  url: string;
  contentType: string;
  content: string | Buffer;
}

/** Each weight adds 24 KB to a page. */
const FONT_WEIGHTS = [400, 600];

function createAsset(fileName: string, contentType: string, content: string | Buffer): Asset {
  const path = `/assets/${fileName}`;
  const version = createHash("sha256").update(content).digest("hex").slice(0, 12);
  return { path, url: `${path}?v=${version}`, contentType, content };
}

export function createStylesheet(fileName: string, styles: string): Asset {
  return createAsset(fileName, "text/css; charset=utf-8", styles);
}

function loadFont(weight: number): { asset: Asset; fontFaceRule: string } {
  const fileName = `inter-latin-${weight}-normal.woff2`;
  const filePath = createRequire(import.meta.url).resolve(`@fontsource/inter/files/${fileName}`);
  const asset = createAsset(fileName, "font/woff2", readFileSync(filePath));
  return {
    asset,
    fontFaceRule: `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url("${asset.url}"); }`,
  };
}

const FONTS = FONT_WEIGHTS.map(loadFont);

export const BASE_STYLESHEET = createStylesheet(
  "base.css",
  [...FONTS.map((font) => font.fontFaceRule), BASE_STYLES].join("\n"),
);

export const FAVICON = createAsset(
  "icon.svg",
  "image/svg+xml",
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">
    <rect width="32" height="32" rx="8" fill="#1e40af"/>
    <g transform="translate(6.4 6.4) scale(0.6)" fill="#e3c16f">${renderIcon("key")}</g>
  </svg>`,
);

export function registerAssetRoute(app: HttpApp, { path, contentType, content }: Asset): void {
  app.get(path, { config: { access: "public" }, schema: { hide: true } }, (_request, reply) =>
    reply.type(contentType).header("Cache-Control", "public, max-age=31536000, immutable").send(content),
  );
}

/** Serves the assets that the page layout refers to. */
export function registerLayoutAssetRoutes(app: HttpApp): void {
  for (const asset of [BASE_STYLESHEET, FAVICON, ...FONTS.map((font) => font.asset)]) {
    registerAssetRoute(app, asset);
  }
}
