import { DAY_MS, HOUR_MS, MINUTE_MS } from "@innlatch/domain";
import { pino } from "pino";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { Journal } from "../storage/journal";
import { createTemporaryDirectory, useFakeClock } from "../testing/test-environment";
import { ServerClock } from "./server-clock";

const SERVER_TIME_MS = Date.parse("2027-06-10T12:00:00Z");

async function createSynchronizedClock({ systemErrorMs = 0 } = {}) {
  useFakeClock();
  vi.setSystemTime(SERVER_TIME_MS + systemErrorMs);
  const journal = await Journal.open(await createTemporaryDirectory(), pino({ enabled: false }));
  onTestFinished(() => journal.close());
  const clock = new ServerClock(journal);
  clock.synchronize(SERVER_TIME_MS, 0);

  function restartClock(systemTimeMs) {
    clock.stop();
    vi.setSystemTime(systemTimeMs);
    return new ServerClock(journal);
  }
  return { clock, restartClock };
}

it("ignores a step of the system clock once synchronized", async () => {
  const { clock } = await createSynchronizedClock();

  vi.setSystemTime(SERVER_TIME_MS + DAY_MS);
  vi.advanceTimersByTime(MINUTE_MS);

  expect(clock.getTimeMs()).toBe(SERVER_TIME_MS + MINUTE_MS);
});

it("is not set back by a delayed server_time", async () => {
  const { clock } = await createSynchronizedClock();
  vi.advanceTimersByTime(20_000);

  clock.synchronize(SERVER_TIME_MS, 20_000);

  expect(clock.getTimeMs()).toBe(SERVER_TIME_MS + 20_000);
});

describe("after a restart without the server", () => {
  it.each([-HOUR_MS, 400 * DAY_MS])(
    "applies the saved offset of a system clock that is off by %i ms",
    async (systemErrorMs) => {
      const { restartClock } = await createSynchronizedClock({ systemErrorMs });

      const clock = restartClock(SERVER_TIME_MS + systemErrorMs + HOUR_MS);

      expect(clock.getTimeMs()).toBe(SERVER_TIME_MS + HOUR_MS);
    },
  );

  it("does not apply an offset that NTP corrected before the restart", async () => {
    const { restartClock } = await createSynchronizedClock({ systemErrorMs: -DAY_MS });
    vi.setSystemTime(SERVER_TIME_MS);

    expect(restartClock(SERVER_TIME_MS + HOUR_MS).getTimeMs()).toBe(SERVER_TIME_MS + HOUR_MS);
  });

  it.each([DAY_MS, -400 * DAY_MS])(
    "detects that NTP corrected an error of %i ms during the downtime",
    async (systemErrorMs) => {
      const { restartClock } = await createSynchronizedClock({ systemErrorMs });

      expect(restartClock(SERVER_TIME_MS + HOUR_MS).getTimeMs()).toBe(SERVER_TIME_MS + HOUR_MS);
    },
  );

  it("continues from the checkpoint when the system clock boots in 1970", async () => {
    const { restartClock } = await createSynchronizedClock();

    expect(restartClock(0).getTimeMs()).toBe(SERVER_TIME_MS);
  });

  it("follows the system clock once NTP steps it", async () => {
    const { restartClock } = await createSynchronizedClock();
    const clock = restartClock(0);

    vi.setSystemTime(SERVER_TIME_MS + HOUR_MS);
    vi.advanceTimersByTime(MINUTE_MS);

    expect(clock.getTimeMs()).toBe(SERVER_TIME_MS + HOUR_MS + MINUTE_MS);
  });
});

describe("scheduleAt", () => {
  it("fires on time beyond the maximum delay of setTimeout", async () => {
    const { clock } = await createSynchronizedClock();
    // Ends the checkpoint interval, which would otherwise run for each simulated minute.
    clock.stop();
    const dueAtMs = SERVER_TIME_MS + 1_000 * DAY_MS;
    const callTimesMs = [];

    clock.scheduleAt(dueAtMs, () => callTimesMs.push(clock.getTimeMs()));
    vi.runAllTimers();

    expect(callTimesMs).toEqual([dueAtMs]);
  });

  it("fires when a correction moves the clock past dueAtMs", async () => {
    const { clock } = await createSynchronizedClock();
    const callback = vi.fn();
    clock.scheduleAt(SERVER_TIME_MS + HOUR_MS, callback);

    clock.synchronize(SERVER_TIME_MS + DAY_MS, 0);
    vi.advanceTimersByTime(1);

    expect(callback).toHaveBeenCalledOnce();
  });
});
