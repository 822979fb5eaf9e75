import { focusManager } from "@tanstack/react-query";
import { queryClient } from "@/lib/api";
import { subscribeToStream } from "@/lib/api/live-updates";
import { prefetchGuestLists, prefetchTabs } from "@/lib/navigation/tab-prefetches";

/** Merges the changes of a busy desk, so that the hidden tabs cost few requests. */
export const PREFETCH_DELAY_MS = 20_000;

/**
 * Prefetches the tabs now and on each return to the foreground, and the guest lists after stays change, so that the
 * app does not go offline with outdated guests. Returns the function that stops it.
 */
export function startTabPrefetching(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleTimeout(): void {
    timer = undefined;
    prefetchGuestLists();
  }

  prefetchTabs();
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) {
      prefetchTabs();
    }
  });
  const unsubscribeFromStream = subscribeToStream((event) => {
    if (event.type === "entity_changed" && event.data.entities.includes("stays")) {
      timer ??= setTimeout(handleTimeout, PREFETCH_DELAY_MS);
    }
  });

  return () => {
    unsubscribeFromFocus();
    unsubscribeFromStream();
    clearTimeout(timer);
  };
}

/** Refetches the property's data that is on screen, removes the rest, and prefetches the tabs again. */
export function resetOfflineCache(propertyId: string): void {
  const queryKey = [propertyId];
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  // refetchQueries would skip a disabled query, such as that of a scrolled History.
  const visibleQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: ({ state }) => state.data !== undefined });
  void Promise.allSettled(visibleQueries.map((query) => query.fetch()));
  prefetchTabs();
}
