import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { waitForListeningPort } from "../backend/listening-port";
import type { InboxMessage } from "../panel/panel-dependencies";

/** The inbox answers 550 to a recipient in this domain, which simulates a mistyped address. */
export const REJECTED_EMAIL_DOMAIN = "rejected.example";

export interface SmtpInbox {
  url: string;
  messages: InboxMessage[];
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives in memory. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith(`@${REJECTED_EMAIL_DOMAIN}`) ? new Error("No such mailbox") : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text = "", html }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.push({ to: address, subject, body: text.trimEnd(), html: html || undefined });
        }
        callback();
      }, callback);
    },
  });
  const port = await waitForListeningPort(smtpServer.listen(0, "127.0.0.1"));
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
