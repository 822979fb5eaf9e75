import { DriverError } from "./device-driver";

interface PendingRequest {
  resolve(result: unknown): void;
  reject(error: DriverError): void;
}

/** Matches the responses on a shared connection to their requests by id. */
export class PendingRequests {
  private readonly requests = new Map<number, PendingRequest>();
  private nextRequestId = 1;

  constructor(private readonly timeoutMs: number) {}

  /** Calls `transmit` with a new request id and resolves with that request's result. */
  async sendRequest(description: string, transmit: (requestId: number) => void): Promise<unknown> {
    const requestId = this.nextRequestId++;
    const timer = setTimeout(() => {
      const message = `${description} got no response within ${this.timeoutMs} ms`;
      this.rejectRequest(requestId, new DriverError("timeout", message));
    }, this.timeoutMs);

    try {
      return await new Promise((resolve, reject) => {
        this.requests.set(requestId, { resolve, reject });
        transmit(requestId);
      });
    } finally {
      clearTimeout(timer);
      this.requests.delete(requestId);
    }
  }

  resolveRequest(requestId: number, result: unknown): void {
    this.requests.get(requestId)?.resolve(result);
  }

  rejectRequest(requestId: number, error: DriverError): void {
    this.requests.get(requestId)?.reject(error);
  }

  /** The requests reject with `timeout` because the device may have executed them. */
  handleConnectionLoss(): void {
    for (const request of this.requests.values()) {
      request.reject(new DriverError("timeout", "The connection closed before the response arrived"));
    }
  }
}
