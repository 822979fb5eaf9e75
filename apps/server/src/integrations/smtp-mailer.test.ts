import { REJECTED_EMAIL_DOMAIN, startSmtpInbox } from "@innlatch/dev/fakes/smtp-inbox";
import { expect, it, onTestFinished, vi } from "vitest";
import * as loopback from "../security/loopback";
import { createSmtpMailer } from "./smtp-mailer";

/** The inbox does not offer STARTTLS. */
async function sendTestEmail(to) {
  const inbox = await startSmtpInbox();
  onTestFinished(() => inbox.stop());
  return createSmtpMailer({ url: inbox.url, from: "desk@hotel.example" }).send({ to, subject: "Hello", text: "Hello" });
}

it("throws rejected for a recipient that the server refuses", async () => {
  await expect(sendTestEmail(`elena@${REJECTED_EMAIL_DOMAIN}`)).rejects.toMatchObject({ code: "rejected" });
});

it("throws unavailable instead of sending plain text to a server that is not on loopback", async () => {
  vi.spyOn(loopback, "isLoopbackUrl").mockReturnValueOnce(false);

  await expect(sendTestEmail("elena@mail.example")).rejects.toMatchObject({
    code: "unavailable",
    message: expect.stringContaining("ETLS"),
  });
});
