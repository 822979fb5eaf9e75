/** A failed SMS or e-mail. `rejected` is permanent and `unavailable` is retryable. `message` is safe to log. */
export class DeliveryError extends Error {
  constructor(
    readonly code: "rejected" | "unavailable",
    message: string,
  ) {
    super(message);
    this.name = "DeliveryError";
  }
}
