import { randomUUID } from "node:crypto";
import {
  gatewayEventSchema,
  MAX_GATEWAY_BATCH_SIZE,
  type GatewayEvent,
  type GatewayEventPayload,
} from "@innlatch/contracts/gateway";
import type { Logger } from "pino";
import { z } from "zod";
import type { MessageSender } from "../connection/server-connection";
import type { Journal, JournalTable } from "../storage/journal";
import type { ServerClock } from "../time/server-clock";

const STORE_ID_KEY = "storeId";

/** Stores each event until the server acknowledges it. The server deduplicates by `storeId` and sequence. */
export class EventOutbox {
  readonly storeId: string;
  private readonly events: JournalTable<GatewayEvent>;
  private sender: MessageSender | null = null;
  private lastSequence: number;
  /** Only flushed events are sent: after a power failure, the sequence of an unflushed event is assigned again. */
  private flushedSequence: number;
  private sentSequence = 0;

  constructor(
    private readonly journal: Journal,
    private readonly clock: ServerClock,
    private readonly logger: Logger,
  ) {
    this.events = journal.openTable("events", gatewayEventSchema);
    this.lastSequence = [...this.events.rows.values()].at(-1)?.sequence ?? 0;
    this.flushedSequence = this.lastSequence;

    // An empty outbox starts a new store, so a data directory restored from a backup does not reuse sequences.
    const metadata = journal.openTable("outbox", z.string());
    const previousStoreId = this.lastSequence > 0 ? metadata.rows.get(STORE_ID_KEY) : undefined;
    this.storeId = previousStoreId ?? randomUUID();
    metadata.set(STORE_ID_KEY, this.storeId);
  }

  appendEvent(payload: GatewayEventPayload): void {
    const sequence = this.lastSequence + 1;
    const occurredAt = new Date(this.clock.getTimeMs()).toISOString();
    const event = gatewayEventSchema.safeParse({ sequence, occurredAt, payload });
    if (!event.success) {
      // The server closes the connection on an invalid event, which would block every later one.
      this.logger.error({ type: payload.type, issues: event.error.issues }, "Discarded an invalid event");
      return;
    }
    this.events.set(String(sequence), event.data);
    this.lastSequence = sequence;
    queueMicrotask(() => void this.flushEvents());
  }

  /** Restarts delivery from the oldest unacknowledged event. */
  setSender(sender: MessageSender): void {
    this.sender = sender;
    this.sentSequence = 0;
    void this.flushEvents();
  }

  acknowledgeEvents(sequence: number): void {
    for (const [key, event] of this.events.rows) {
      if (event.sequence > sequence) {
        break;
      }
      this.events.delete(key);
    }
    this.sendEvents();
  }

  private async flushEvents(): Promise<void> {
    const sequence = this.lastSequence;
    try {
      await this.journal.flush();
      this.flushedSequence = sequence;
    } catch (error) {
      this.logger.error({ err: error, sequence }, "Failed to flush the event outbox");
    }
    this.sendEvents();
  }

  /** Keeps at most MAX_GATEWAY_BATCH_SIZE events in flight. */
  private sendEvents(): void {
    const window: GatewayEvent[] = [];
    for (const event of this.events.rows.values()) {
      if (window.length === MAX_GATEWAY_BATCH_SIZE || event.sequence > this.flushedSequence) {
        break;
      }
      window.push(event);
    }
    const events = window.filter((event) => event.sequence > this.sentSequence);
    const lastEvent = events.at(-1);
    if (lastEvent !== undefined) {
      this.sender?.send({ type: "events", events });
      this.sentSequence = lastEvent.sequence;
    }
  }
}
