import { Readable } from "node:stream";
import { STREAM_PING_INTERVAL_MS, type StreamEventData } from "@innlatch/contracts";
import { MINUTE_MS } from "@innlatch/domain";
import type { Session } from "../auth/access-tokens";

/** react-native-sse buffers the whole response, so each stream is kept short. */
const MAX_STREAM_DURATION_MS = 4 * MINUTE_MS;
/** A client that falls this far behind is disconnected. It refetches when it reconnects. */
const MAX_BUFFERED_EVENT_COUNT = 2000;

/** The events for one connected phone. */
export class EventStream {
  readonly messages = new Readable({
    objectMode: true,
    highWaterMark: MAX_BUFFERED_EVENT_COUNT,
    read: () => undefined,
  });
  private hasEnded = false;

  constructor(readonly session: Session) {
    const pingTimer = setInterval(() => this.sendEvent("ping", {}), STREAM_PING_INTERVAL_MS);
    const durationTimer = setTimeout(() => this.end(), MAX_STREAM_DURATION_MS);
    this.messages.once("close", () => {
      clearInterval(pingTimer);
      clearTimeout(durationTimer);
    });
    this.sendEvent("ping", {});
  }

  sendEvent<Type extends keyof StreamEventData>(event: Type, data: StreamEventData[Type]): void {
    if (!this.hasEnded && !this.messages.push({ event, data })) {
      this.end();
    }
  }

  /** The client reconnects, which authenticates it again. */
  end(): void {
    if (!this.hasEnded) {
      this.hasEnded = true;
      this.messages.push({ event: "reconnect", data: {} });
      this.messages.push(null);
    }
  }
}
