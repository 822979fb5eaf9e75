import { ENTITY_NAMES } from "@innlatch/contracts";
import { useEffect, useEffectEvent } from "react";
import { hasErrorCode } from "./api-error";
import { apiClient } from "./client";
import { startEventStream, type StreamEvent } from "./event-stream";
import { createInvalidationThrottle, invalidateDependents } from "./invalidation";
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

/**
 * An ordinary request meets the same fault as the stream, and the client's interceptor then refreshes the token, signs
 * out or reports the app offline.
 */
async function diagnoseStreamFailure(propertyId: string): Promise<void> {
  const [result] = await Promise.allSettled([apiClient.get(`/properties/${propertyId}`)]);
  // The property was deleted or the membership erased. Refetching the account closes it.
  if (result.status === "rejected" && hasErrorCode(result.reason, "not_found")) {
    await invalidateDependents(["members"]);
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
    onFailure: () => void diagnoseStreamFailure(propertyId),
  });

  return () => {
    stopEventStream();
    throttle.cancel();
  };
}

/** Returns the function that unsubscribes. */
export function subscribeToStream(listener: (event: StreamEvent) => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** Calls `onEvent` for each stream event while the component is mounted. */
export function useStreamEvent(onEvent: (event: StreamEvent) => void): void {
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => subscribeToStream((event) => handleEvent(event)), []);
}
