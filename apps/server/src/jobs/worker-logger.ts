import { Logger as WorkerLogger } from "graphile-worker";
import type { Level, Logger } from "pino";

const PINO_LEVELS: Record<string, Level> = { error: "error", warning: "warn" };

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger((scope) => (level, message) => {
    logger[PINO_LEVELS[level] ?? "debug"](scope, message);
  });
}
