import path from "node:path";
import { waitForListeningPort } from "@innlatch/dev/backend/listening-port";
import express from "express";

/** Written by `npm run export:web`. */
const BUNDLE_DIRECTORY = path.join(import.meta.dirname, "../../dev/mobile/dist");

/** Serves the exported web bundle as a single-page app. */
export async function startAppServer(): Promise<{ url: string; stop: () => void }> {
  const server = express()
    .use(express.static(BUNDLE_DIRECTORY))
    .use((_request, response) => response.sendFile("index.html", { root: BUNDLE_DIRECTORY }))
    .listen(0, "127.0.0.1");
  const port = await waitForListeningPort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
