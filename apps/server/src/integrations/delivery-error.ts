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

/** Returns null when `sendMessage` succeeds. An unexpected error is reduced to its name, because it can quote a code. */
export async function attemptDelivery(sendMessage: () => Promise<void>): Promise<DeliveryError | null> {
  try {
    await sendMessage();
    return null;
  } catch (error) {
    if (error instanceof DeliveryError) {
      return error;
    }
    return new DeliveryError(
      "unavailable",
      `The sender threw an unexpected ${error instanceof Error ? error.name : typeof error}`,
    );
  }
}
