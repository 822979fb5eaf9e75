import {
  createArrivingStay,
  createInHouseStay,
  createTestHotel,
  fetchGuestPage,
  getGuestPageUrl,
  submitGuestCommand,
  submitGuestForm,
  type TestBackendOptions,
} from "@innlatch/dev/testing";
import { startScopedBackend } from "@innlatch/dev/testing/api-test";
import { pino } from "pino";
import { expect, it } from "vitest";

async function startHotel(options: TestBackendOptions) {
  return createTestHotel(await startScopedBackend(options));
}

it("answers with a 429 page once one link exceeds its rate limit", async () => {
  const hotel = await startHotel({ rateLimits: { perGuestLink: 1 } });
  const [stay, otherStay] = [await createInHouseStay(hotel), await createArrivingStay(hotel, 5)];
  await fetchGuestPage(stay);

  expect(await fetchGuestPage(stay)).toMatchObject({
    status: 429,
    headers: { "retry-after": expect.any(String), "cache-control": "no-store" },
    data: expect.stringContaining("One moment, please"),
  });
  expect((await fetchGuestPage(otherStay)).status).toBe(200);
});

it("keeps the token out of the log", async () => {
  const logLines: string[] = [];
  const hotel = await startHotel({ logger: pino({ level: "trace" }, { write: (line) => logLines.push(line) }) });
  const stay = await createInHouseStay(hotel);

  await fetchGuestPage(stay, "/unknown");
  await submitGuestCommand(stay, hotel.lock, { action: "unlock" });
  await submitGuestForm(stay, "early-request");

  expect(logLines.join("")).toContain("/g/:token");
  expect(logLines.join("")).not.toContain(getGuestPageUrl(stay).split("/").at(-1));
});
