import { ENTITY_NAMES } from "@innlatch/contracts";
import { useEffect, useEffectEvent } from "react";
import { apiClient } from "./client";
import { startEventStream, type StreamEvent } from "./event-stream";
import { createInvalidationThrottle } from "./invalidation";
import type { QueryDependency } from "./query-client";

const listeners = new Set<(event: StreamEvent) => void>();

function getChangedDependencies(event: StreamEvent): readonly QueryDependency[] {
  switch (event.type) {
    case "open":
      return [...ENTITY_NAMES, "operations"];
    case "entity_changed":
      return event.data.entities;
    case "operation":
      return ["operations"];
    case "alert":
      return ["alerts"];
  }
}

/** Applies the property's event stream to the query cache. Returns the function that stops it. */
export function startLiveUpdates(propertyId: string): () => void {
  const throttle = createInvalidationThrottle();
  const stopEventStream = startEventStream({
    onEvent(event) {
      throttle.schedule(getChangedDependencies(event));
      listeners.forEach((listener) => listener(event));
    },
    // An ordinary request meets the same fault, and the client's interceptor then refreshes the token, signs out or
    // reports the app offline.
    onFailure: () => void Promise.allSettled([apiClient.get(`/properties/${propertyId}`)]),
  });

  return () => {
    stopEventStream();
    throttle.cancel();
  };
}

/** Calls `onEvent` for each stream event while the component is mounted. */
export function useStreamEvent(onEvent: (event: StreamEvent) => void): void {
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = (event: StreamEvent): void => handleEvent(event);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }, []);
}
