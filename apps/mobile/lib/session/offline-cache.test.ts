import { QueryObserver } from "@tanstack/react-query";
import { queryClient } from "@/lib/api/query-client";
import { subscribeToStream } from "@/lib/api/live-updates";
import { prefetchGuestLists } from "@/lib/navigation/tab-prefetches";
import { PREFETCH_DELAY_MS, resetOfflineCache, startTabPrefetching } from "./offline-cache";

jest.mock("@/lib/api/live-updates", () => ({ subscribeToStream: jest.fn(() => jest.fn()) }));
jest.mock("@/lib/navigation/tab-prefetches", () => ({ prefetchGuestLists: jest.fn(), prefetchTabs: jest.fn() }));

let stopPrefetching;

function emitEntityChange(entityName) {
  const [listener] = subscribeToStream.mock.lastCall;
  listener({ type: "entity_changed", data: { entities: [entityName] } });
}

beforeEach(() => {
  jest.useFakeTimers();
  stopPrefetching = startTabPrefetching();
  prefetchGuestLists.mockClear();
});

afterEach(() => stopPrefetching());

it("prefetches once after several stay changes", () => {
  emitEntityChange("stays");
  emitEntityChange("stays");
  jest.advanceTimersByTime(PREFETCH_DELAY_MS);

  expect(prefetchGuestLists).toHaveBeenCalledTimes(1);
});

it("does not prefetch after a device report", () => {
  emitEntityChange("devices");
  jest.advanceTimersByTime(PREFETCH_DELAY_MS);

  expect(prefetchGuestLists).not.toHaveBeenCalled();
});

it("cancels a scheduled prefetch when it is stopped", () => {
  emitEntityChange("stays");

  stopPrefetching();
  jest.advanceTimersByTime(PREFETCH_DELAY_MS);

  expect(prefetchGuestLists).not.toHaveBeenCalled();
});

it("replaces the data of a visible, disabled query when the cache is reset", async () => {
  const queryKey = ["property-1", "/operations"];
  const options = { queryKey, queryFn: async () => "Deleted guest", initialData: "Elena Rossi", enabled: false };
  new QueryObserver(queryClient, options).subscribe(jest.fn());

  resetOfflineCache("property-1");
  await jest.advanceTimersByTimeAsync(0);

  expect(queryClient.getQueryData(queryKey)).toBe("Deleted guest");
});
