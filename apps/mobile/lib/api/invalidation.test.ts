import { QueryObserver } from "@tanstack/react-query";
import { createInvalidationThrottle, invalidateDependents } from "./invalidation";
import { queryClient } from "./query-client";

function createDeviceObserver(queryFn) {
  const meta = { dependsOn: ["devices", "keycodes"], isPersisted: false };
  return new QueryObserver(queryClient, { queryKey: ["devices"], queryFn, initialData: "initial", meta });
}

beforeEach(() => jest.useFakeTimers());

it("refetches at most 3 times for 500 events in 4 seconds, and ends with the latest data", async () => {
  let eventCount = 0;
  const queryFn = jest.fn(async () => eventCount);
  createDeviceObserver(queryFn).subscribe(jest.fn());
  const throttle = createInvalidationThrottle();

  while (eventCount < 500) {
    eventCount += 1;
    throttle.schedule(["devices"]);
    await jest.advanceTimersByTimeAsync(8);
  }
  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryFn.mock.calls.length).toBeLessThanOrEqual(3);
  expect(queryClient.getQueryData(["devices"])).toBe(500);
});

it("refetches once for a burst of events that lasts one second", async () => {
  const queryFn = jest.fn(async () => "updated");
  createDeviceObserver(queryFn).subscribe(jest.fn());
  const throttle = createInvalidationThrottle();

  for (let eventCount = 0; eventCount < 10; eventCount += 1) {
    throttle.schedule(["devices"]);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it("refetches within 500 ms of a keycode change that follows another refetch", async () => {
  const queryFn = jest.fn(async () => "updated");
  createDeviceObserver(queryFn).subscribe(jest.fn());
  const throttle = createInvalidationThrottle();
  throttle.schedule(["devices"]);
  await jest.advanceTimersByTimeAsync(300);

  throttle.schedule(["keycodes"]);
  await jest.advanceTimersByTimeAsync(500);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it("ignores a change to an entity that the query does not depend on", async () => {
  const queryFn = jest.fn();
  createDeviceObserver(queryFn).subscribe(jest.fn());

  await invalidateDependents(["templates"]);

  expect(queryFn).not.toHaveBeenCalled();
});

it("defers the refetch of an unobserved query until it is observed", async () => {
  const queryFn = jest.fn(async () => "updated");
  const observer = createDeviceObserver(queryFn);

  await invalidateDependents(["devices"]);
  expect(queryFn).not.toHaveBeenCalled();
  observer.subscribe(jest.fn());

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it("refetches after a request that was in flight when the entity changed", async () => {
  const queryFn = jest.fn().mockResolvedValueOnce("outdated").mockResolvedValueOnce("updated");
  const observer = createDeviceObserver(queryFn);
  observer.subscribe(jest.fn());

  await Promise.all([observer.refetch(), invalidateDependents(["devices"])]);

  expect(queryClient.getQueryData(["devices"])).toBe("updated");
});
