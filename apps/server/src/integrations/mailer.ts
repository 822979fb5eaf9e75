interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message, and otherwise rejects with a DeliveryError. */
  send(email: Email): Promise<void>;
}
