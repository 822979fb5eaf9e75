import { subscribeToStream } from "@/lib/api/live-updates";
import { prefetchTabs } from "@/lib/navigation/tab-prefetches";
import { PREFETCH_DELAY_MS, startTabPrefetching } from "./offline-cache";

jest.mock("@/lib/api/live-updates", () => ({ subscribeToStream: jest.fn(() => jest.fn()) }));
jest.mock("@/lib/navigation/tab-prefetches", () => ({ prefetchTabs: jest.fn() }));

let stopPrefetching;

function emitEntityChange(entityName) {
  const [listener] = subscribeToStream.mock.lastCall;
  listener({ type: "entity_changed", data: { entities: [entityName] } });
}

beforeEach(() => {
  jest.useFakeTimers();
  stopPrefetching = startTabPrefetching();
  prefetchTabs.mockClear();
});

afterEach(() => stopPrefetching());

it("prefetches once after several stay changes", () => {
  emitEntityChange("stays");
  emitEntityChange("stays");
  jest.advanceTimersByTime(PREFETCH_DELAY_MS);

  expect(prefetchTabs).toHaveBeenCalledTimes(1);
});

it("does not prefetch after a device report", () => {
  emitEntityChange("devices");
  jest.advanceTimersByTime(PREFETCH_DELAY_MS);

  expect(prefetchTabs).not.toHaveBeenCalled();
});

it("cancels a scheduled prefetch when it is stopped", () => {
  emitEntityChange("stays");

  stopPrefetching();
  jest.advanceTimersByTime(PREFETCH_DELAY_MS);

  expect(prefetchTabs).not.toHaveBeenCalled();
});
