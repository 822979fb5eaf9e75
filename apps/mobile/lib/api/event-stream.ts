import type { StreamEventData } from "@innlatch/contracts";
import { AppState } from "react-native";
import EventSource from "react-native-sse";
import { apiClient, getSessionHeaders } from "./client";

/** More than two missed pings. */
export const IDLE_TIMEOUT_MS = 35_000;
export const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

const DATA_EVENT_TYPES = ["operation", "alert", "entity_changed"] as const;
type DataEventType = (typeof DATA_EVENT_TYPES)[number];

export type StreamEvent =
  | { [Type in DataEventType]: { type: Type; data: StreamEventData[Type] } }[DataEventType]
  /** The stream connected. Events from before this moment may have been missed. */
  | { type: "open" };

interface StreamHandlers {
  onEvent: (event: StreamEvent) => void;
  /** Called when a connection is refused, breaks or stays idle, before the next attempt. */
  onFailure: () => void;
}

/**
 * Keeps GET /operations/stream open until the returned function is called. react-native-sse does not reconnect after
 * a socket error, detect an idle connection or renew its headers, so its own reconnection is turned off.
 */
export function startEventStream({ onEvent, onFailure }: StreamHandlers): () => void {
  let source: EventSource<keyof StreamEventData> | undefined;
  /** The idle timer while connected, and the backoff timer while not. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeConnection(): void {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
  }

  function handleFailure(): void {
    closeConnection();
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    failureCount += 1;
    // Jitter spreads out the phones that reconnect after a server restart.
    timer = setTimeout(openConnection, backoffMs * (0.5 + Math.random() / 2));
    onFailure();
  }

  function restartIdleTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(handleFailure, IDLE_TIMEOUT_MS);
  }

  function openConnection(): void {
    closeConnection();
    restartIdleTimer();
    source = new EventSource(apiClient.getUri({ url: "/operations/stream" }), {
      headers: getSessionHeaders(),
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
      lineEndingCharacter: "\n",
    });
    source.addEventListener("open", () => {
      failureCount = 0;
      onEvent({ type: "open" });
    });
    source.addEventListener("ping", restartIdleTimer);
    source.addEventListener("reconnect", openConnection);
    source.addEventListener("error", handleFailure);
    for (const type of DATA_EVENT_TYPES) {
      source.addEventListener(type, (event) => {
        restartIdleTimer();
        const data: unknown = JSON.parse(event.data ?? "null");
        // Like response bodies, event data is typed by the contract that the server serializes it with.
        onEvent({ type, data } as StreamEvent);
      });
    }
  }

  openConnection();
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      openConnection();
    }
  });

  return () => {
    appStateSubscription.remove();
    closeConnection();
  };
}
