import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Pool, PoolClient } from "pg";
import type { Logger } from "pino";
import { EVENT_CHANNEL, type PropertyEvent } from "./property-events";

const RECONNECT_DELAY_MS = 250;
const PROBE_INTERVAL_MS = 5000;
const ALL_PROPERTIES = "*";

export interface EventSubscriber {
  onEvent(event: PropertyEvent): void;
  /** Called after the LISTEN connection is restored. Events published while it was down are lost. */
  onReconnect(): void;
}

/** Receives PropertyEvents over one LISTEN connection and distributes them within the process. */
export class EventBus {
  private readonly events = new EventEmitter<Record<string, [PropertyEvent]>>().setMaxListeners(0);
  private readonly lifecycle = new EventEmitter<{ reconnect: [] }>().setMaxListeners(0);
  private client: PoolClient | null = null;
  private probeTimer: NodeJS.Timeout | undefined;
  private reconnection = Promise.resolve();
  private isStopped = false;

  constructor(
    private readonly pool: Pool,
    private readonly logger: Logger,
  ) {}

  async start(): Promise<void> {
    const client = await this.pool.connect();
    client.on("notification", ({ payload = "" }) => {
      // Only publishEvent writes to the channel.
      const event = JSON.parse(payload) as PropertyEvent;
      this.events.emit(event.propertyId, event);
      this.events.emit(ALL_PROPERTIES, event);
    });
    try {
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
    } catch (error) {
      client.release(true);
      throw error;
    }
    this.client = client;
    client.once("error", () => this.replaceClient(client));
    this.startProbes(client);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.reconnection;
    this.releaseClient();
  }

  /** Returns the function that unsubscribes. */
  subscribe(propertyId: string, subscriber: EventSubscriber): () => void {
    const handleEvent = (event: PropertyEvent): void => subscriber.onEvent(event);
    const handleReconnect = (): void => subscriber.onReconnect();
    this.events.on(propertyId, handleEvent);
    this.lifecycle.on("reconnect", handleReconnect);
    return () => {
      this.events.off(propertyId, handleEvent);
      this.lifecycle.off("reconnect", handleReconnect);
    };
  }

  subscribeToAllProperties(subscriber: EventSubscriber): () => void {
    return this.subscribe(ALL_PROPERTIES, subscriber);
  }

  /** A connection that only listens gets no error when the network drops it silently. */
  private startProbes(client: PoolClient): void {
    let isProbePending = false;
    this.probeTimer = setInterval(() => {
      if (isProbePending) {
        this.logger.warn(`LISTEN connection did not answer within ${PROBE_INTERVAL_MS} ms; reconnecting`);
        this.replaceClient(client);
        return;
      }
      isProbePending = true;
      client.query("SELECT 1").then(
        () => (isProbePending = false),
        () => this.replaceClient(client),
      );
    }, PROBE_INTERVAL_MS);
  }

  /** Changes nothing when `client` has already been released. */
  private replaceClient(client: PoolClient): void {
    if (this.client === client) {
      this.releaseClient();
      this.reconnection = this.reconnect();
    }
  }

  private releaseClient(): void {
    clearInterval(this.probeTimer);
    this.client?.release(true);
    this.client = null;
  }

  private async reconnect(): Promise<void> {
    while (!this.isStopped) {
      try {
        await this.start();
        this.lifecycle.emit("reconnect");
        return;
      } catch (error) {
        this.logger.warn({ err: error }, "LISTEN connection could not be restored; retrying");
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }
}
