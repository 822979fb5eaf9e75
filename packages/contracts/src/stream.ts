import type { Alert } from "./alerts";
import type { Operation } from "./operations";

export const STREAM_PING_INTERVAL_MS = 15_000;

export const ENTITY_NAMES = [
  "alerts",
  "deletion_requests",
  // A device went online or offline. "devices" also covers its state and readings, which change far more often.
  "device_connections",
  "devices",
  "early_requests",
  "energy",
  "grants",
  "keycodes",
  "members",
  "messages",
  "property",
  "spaces",
  "stays",
  "templates",
  "verifications",
] as const;
export type EntityName = (typeof ENTITY_NAMES)[number];

/** The JSON data of each event type on GET /operations/stream. */
export interface StreamEventData {
  operation: Operation;
  /** A newly raised alert. */
  alert: Alert;
  entity_changed: { entities: EntityName[] };
  /** Sent when the stream opens and then every STREAM_PING_INTERVAL_MS. */
  ping: Record<string, never>;
  /** Sent before the server ends the stream. The client reconnects immediately. */
  reconnect: Record<string, never>;
}
