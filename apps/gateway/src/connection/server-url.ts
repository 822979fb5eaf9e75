import { SetupError } from "../setup-error";

const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Appends `endpointPath` to `serverUrl`, which can have a path prefix. Requires TLS except on loopback. */
export function resolveEndpointUrl(serverUrl: string, endpointPath: string): URL {
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : null;
  if (url === null || !["http:", "https:"].includes(url.protocol)) {
    throw new SetupError(`Server URL "${serverUrl}" is invalid; expected a URL such as https://innlatch.example.com`);
  }
  if (url.protocol === "http:" && !LOOPBACK_HOSTNAME_PATTERN.test(url.hostname)) {
    throw new SetupError(`Server URL "${serverUrl}" must use https://; http:// is allowed only on loopback`);
  }
  url.pathname = url.pathname.replace(/\/+$/, "") + endpointPath;
  url.hash = "";
  return url;
}
