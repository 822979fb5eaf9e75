import { AppState } from "react-native";
import EventSource from "react-native-sse";
import { saveTokens } from "@/lib/session/tokens";
import { IDLE_TIMEOUT_MS, INITIAL_BACKOFF_MS, startEventStream } from "./event-stream";

let sources;
let stopStream;

function emitEvent(type) {
  sources.at(-1).dispatch(type, { type, data: "{}" });
  jest.advanceTimersByTime(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  sources = [];
  // The connections are driven by the test instead of a socket, so that they run on fake timers.
  jest.spyOn(EventSource.prototype, "open").mockImplementation(function recordSource() {
    sources.push(this);
  });
  stopStream = startEventStream({ onEvent: jest.fn(), onFailure: jest.fn() });
  jest.advanceTimersByTime(0);
});
afterEach(() => stopStream());

it("reconnects immediately after a reconnect event", () => {
  emitEvent("reconnect");

  expect(sources).toHaveLength(2);
});

it("reconnects with the current access token after an error", async () => {
  emitEvent("error");
  await saveTokens({ accessToken: "access-2", refreshToken: "refresh-2" });
  jest.advanceTimersByTime(INITIAL_BACKOFF_MS + 1);

  expect(sources[1].headers.Authorization).toBe("Bearer access-2");
});

it("increases the delay after consecutive errors", () => {
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
    emitEvent("error");
    jest.advanceTimersByTime(INITIAL_BACKOFF_MS * 2 ** attemptIndex + 1);
  }

  emitEvent("error");
  jest.advanceTimersByTime(3 * INITIAL_BACKOFF_MS);

  expect(sources).toHaveLength(4);
});

it("reconnects after the idle timeout", () => {
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS + INITIAL_BACKOFF_MS + 1);

  expect(sources).toHaveLength(2);
});

it("keeps a connection that receives pings", () => {
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  emitEvent("ping");
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(sources).toHaveLength(1);
});

it("reconnects when the app returns to the foreground", () => {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;

  listener("active");
  jest.advanceTimersByTime(0);

  expect(sources).toHaveLength(2);
});

it("does not reconnect after it is stopped", () => {
  emitEvent("error");

  stopStream();
  jest.advanceTimersByTime(2 * IDLE_TIMEOUT_MS);

  expect(sources).toHaveLength(1);
});
