import { createKannelSmsSender } from "@innlatch/server/integrations/kannel-sms-sender";
import { createSmtpMailer } from "@innlatch/server/integrations/smtp-mailer";
import { expect, it, vi } from "vitest";
import {
  createArrivingStay,
  createInstalledKeycode,
  createTestKeycode,
  createTestStay,
  waitForMessageResults,
} from "../testing";
import { startIsolatedHotel } from "./support/isolated-hotel";
import { startResettingServer, startSilentServer } from "./support/tcp-servers";

// Each test starts a backend, which is slow on a busy machine.
vi.setConfig({ testTimeout: 90_000 });

const BOTH_CHANNELS = { channels: ["sms", "email"] };
const GUEST = { guestEmail: "elena@guest.example" };
const FAILED_MESSAGE = { status: "failed", error: "unavailable", isResendable: true };

it.for([
  ["are down", startResettingServer],
  ["hang", startSilentServer],
])("installs a keycode and fails its messages when the SMS and SMTP servers %s", async ([, startServer]) => {
  const address = `127.0.0.1:${await startServer()}`;
  const smsSender = createKannelSmsSender({ url: `http://${address}`, username: "a", password: "b", from: "Hotel" });
  const mailer = createSmtpMailer({ url: `smtp://${address}`, from: "no-reply@innlatch.example" });
  const hotel = await startIsolatedHotel({ senders: { smsSender, mailer } });
  const stay = await createTestStay(hotel, GUEST);

  await createInstalledKeycode(hotel, stay, BOTH_CHANNELS);

  expect(await waitForMessageResults(hotel, stay)).toMatchObject([FAILED_MESSAGE, FAILED_MESSAGE]);
});

it("fails a keycode's messages when their senders throw an unexpected error", async () => {
  const smsSender = { send: () => Promise.reject(new TypeError("Injected fault")) };
  const mailer = {
    send() {
      throw new RangeError("Injected fault");
    },
  };
  const hotel = await startIsolatedHotel({ senders: { smsSender, mailer } });
  const stay = await createTestStay(hotel, GUEST);

  await createTestKeycode(hotel, stay, BOTH_CHANNELS);

  expect(await waitForMessageResults(hotel, stay)).toMatchObject([FAILED_MESSAGE, FAILED_MESSAGE]);
});

it("retries a queued message after an unexpected error", async () => {
  const smsSender = { send: vi.fn().mockRejectedValueOnce(new TypeError("Injected fault")).mockResolvedValue() };
  const hotel = await startIsolatedHotel({ senders: { smsSender } });
  const stay = await createArrivingStay(hotel, 2);

  await hotel.client.post(`/stays/${stay.id}/early-invitation`);

  expect(await waitForMessageResults(hotel, stay)).toMatchObject([{ status: "sent" }]);
  expect(smsSender.send).toHaveBeenCalledTimes(2);
});
