import type { Logger } from "pino";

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

  logFailure(cause: string): void {
    if (cause !== this.lastCause) {
      this.lastCause = cause;
      this.logger.warn({ cause }, `Not connected to ${this.peerName}; retrying`);
    }
  }

  logDisconnect(): void {
    this.logFailure(this.lastCause ?? "The connection closed");
  }
}
