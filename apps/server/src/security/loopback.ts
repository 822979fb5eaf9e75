const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Traffic to such a URL stays on the machine, so it needs no TLS. */
export function isLoopbackUrl(url: URL): boolean {
  return LOOPBACK_HOSTNAMES.includes(url.hostname);
}
