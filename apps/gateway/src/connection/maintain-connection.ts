import type { Logger } from "pino";
import { computeBackoffDelayMs, type BackoffPolicy } from "../time/backoff";
import {
  ServerConnection,
  type ConnectionClosure,
  type ConnectionListener,
  type ServerConnectionOptions,
} from "./server-connection";

const DEFAULT_RECONNECT_BACKOFF: BackoffPolicy = { initialDelayMs: 500, maxDelayMs: 15_000 };
/** A connection that closes sooner counts as a failure, so a server that accepts and then drops it is not flooded. */
const STABLE_CONNECTION_MS = 10_000;
/** A 401 can come from a misconfigured proxy, so the gateway keeps retrying at a low rate. */
const UNAUTHORIZED_RETRY_DELAY_MS = 60_000;

interface MaintainConnectionOptions extends ServerConnectionOptions {
  reconnectBackoff: BackoffPolicy | undefined;
  logger: Logger;
}

/** Connects, and reconnects with backoff until `stop`. `listener` is not called after `stop`. */
export function maintainConnection(options: MaintainConnectionOptions, listener: ConnectionListener): { stop(): void } {
  const { logger, reconnectBackoff = DEFAULT_RECONNECT_BACKOFF } = options;
  const serverOrigin = options.url.origin;
  let reconnectTimeout: NodeJS.Timeout | undefined;
  let readyAtMs: number | null = null;
  let loggedReason: string | null = null;
  let failureCount = 0;
  let isStopped = false;
  let connection = openConnection();

  function openConnection(): ServerConnection {
    return new ServerConnection(options, { ...listener, onReady: handleReady, onClose: handleClose });
  }

  function handleReady(): void {
    readyAtMs = performance.now();
    loggedReason = null;
    logger.info({ serverOrigin }, "Connected to the server");
    listener.onReady(connection);
  }

  function handleClose(closure: ConnectionClosure): void {
    if (isStopped) {
      return;
    }
    const wasStable = readyAtMs !== null && performance.now() - readyAtMs >= STABLE_CONNECTION_MS;
    failureCount = wasStable ? 1 : failureCount + 1;
    readyAtMs = null;
    if (closure.reason !== loggedReason) {
      loggedReason = closure.reason;
      logger.warn({ serverOrigin, reason: closure.reason }, "No connection to the server; retrying with backoff");
    }
    const delayMs = closure.isUnauthorized
      ? UNAUTHORIZED_RETRY_DELAY_MS
      : computeBackoffDelayMs(reconnectBackoff, failureCount);
    reconnectTimeout = setTimeout(() => {
      connection = openConnection();
    }, delayMs);
    listener.onClose(closure);
  }

  return {
    stop() {
      isStopped = true;
      clearTimeout(reconnectTimeout);
      connection.close("Gateway stopped");
    },
  };
}
