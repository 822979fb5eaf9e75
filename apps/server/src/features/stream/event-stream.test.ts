import { MINUTE_MS } from "@innlatch/domain";
import { expect, it, onTestFinished, vi } from "vitest";
import { EventStream } from "./event-stream";

it("ends with a reconnect event after four minutes", async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const stream = new EventStream({ id: "session", userId: "user" });

  vi.advanceTimersByTime(4 * MINUTE_MS);

  expect((await stream.messages.toArray()).at(-1)).toEqual({ event: "reconnect", data: {} });
});
