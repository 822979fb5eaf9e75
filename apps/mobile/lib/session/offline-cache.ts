import { focusManager } from "@tanstack/react-query";
import { queryClient } from "@/lib/api";
import { subscribeToStream } from "@/lib/api/live-updates";
import { prefetchTabs } from "@/lib/navigation/tab-prefetches";

/** Merges the changes of a busy desk, so that the hidden tabs cost few requests. */
export const PREFETCH_DELAY_MS = 20_000;

/**
 * Prefetches the tabs now, on each return to the foreground and after stays change, so that the app does not go
 * offline with outdated guests in its lists. Returns the function that stops it.
 */
export function startTabPrefetching(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleTimeout(): void {
    timer = undefined;
    prefetchTabs();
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

/** Removes the property's cached data that no visible screen uses, and prefetches the tabs again. */
export function resetOfflineCache(propertyId: string): void {
  queryClient.removeQueries({ queryKey: [propertyId], type: "inactive" });
  prefetchTabs();
}
