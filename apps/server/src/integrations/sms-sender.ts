export interface SmsSender {
  /** Resolves once the SMS gateway has accepted the message, and otherwise rejects with a DeliveryError. */
  send(to: string, body: string): Promise<void>;
}
