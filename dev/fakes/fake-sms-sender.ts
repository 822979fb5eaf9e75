import { DeliveryError } from "@innlatch/server/integrations/delivery-error";
import type { SmsSender } from "@innlatch/server/integrations/sms-sender";
import type { InboxMessage } from "../panel/panel-dependencies";

/** Records each message instead of sending it. */
export class FakeSmsSender implements SmsSender {
  readonly messages: InboxMessage[] = [];
  /** A message to one of these numbers fails with the mapped code. */
  readonly failuresByRecipient = new Map<string, DeliveryError["code"]>();

  send(to: string, body: string): Promise<void> {
    const failureCode = this.failuresByRecipient.get(to);
    if (failureCode !== undefined) {
      return Promise.reject(new DeliveryError(failureCode, `FakeSmsSender is set to fail with ${failureCode}`));
    }
    this.messages.push({ to, body });
    return Promise.resolve();
  }
}
