import { pino, type Level, type Logger } from "pino";

export function createLogRecorder(level: Level): { logger: Logger; logLines: string[] } {
  const logLines: string[] = [];
  const logger = pino({ level, base: null, timestamp: false }, { write: (line) => logLines.push(line) });
  return { logger, logLines };
}
