import type { Logger } from "pino";

/** A host name with several addresses, such as localhost, fails with an AggregateError whose message is empty. */
function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join("; ");
  }
  return error instanceof Error ? error.message : String(error);
}

/** Logs a driver's connection state. Each cause is logged once per outage instead of on every attempt. */
export class OutageLogger {
  private lastCause: string | null = null;

  constructor(
    private readonly logger: Logger,
    private readonly peerName: string,
  ) {}

  logConnect(): void {
    this.lastCause = null;
    this.logger.info(`Connected to ${this.peerName}`);
  }

  logFailure(error: unknown): void {
    this.logCause(describeError(error));
  }

  logDisconnect(): void {
    this.logCause(this.lastCause ?? "The connection closed");
  }

  private logCause(cause: string): void {
    if (cause !== this.lastCause) {
      this.lastCause = cause;
      this.logger.warn({ cause }, `Not connected to ${this.peerName}; retrying`);
    }
  }
}
