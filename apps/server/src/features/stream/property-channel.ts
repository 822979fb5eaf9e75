import { alertSchema, operationSchema, type StreamEventData } from "@innlatch/contracts";
import PQueue from "p-queue";
import type { PropertyEvent } from "../../events/property-events";
import { HttpError } from "../../http/errors";
import type { ServerContext } from "../../server-context";
import { listAlertsById } from "../alerts/alert-service";
import { authenticateMember } from "../auth/authentication";
import { listOperationsById } from "../operations/operation-service";
import type { PropertyRow } from "../properties/property-repository";
import type { EventStream } from "./event-stream";

/** Delivers one property's events, in order, to its open streams. Each entity is loaded once for all of them. */
export class PropertyChannel {
  readonly streams = new Set<EventStream>();
  readonly unsubscribe: () => void;
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly context: ServerContext,
    private property: PropertyRow,
  ) {
    this.unsubscribe = context.eventBus.subscribe(property.id, {
      onEvent: (event) => {
        context.backgroundTasks.startTask("deliver_stream_event", () =>
          this.queue
            .add(() => this.deliverEvent(event))
            .catch((error: unknown) => {
              this.endStreams();
              throw error;
            }),
        );
      },
      onReconnect: () => this.endStreams(),
    });
  }

  /** Also the recovery from a lost event, because a client refetches when it reconnects. */
  endStreams(): void {
    for (const stream of this.streams) {
      stream.end();
    }
  }

  private broadcastEvent<Type extends keyof StreamEventData>(event: Type, data: StreamEventData[Type]): void {
    for (const stream of this.streams) {
      stream.sendEvent(event, data);
    }
  }

  private async deliverEvent(event: PropertyEvent): Promise<void> {
    if (event.type === "operations_changed") {
      const operations = await listOperationsById(this.context.database, this.property, event.ids);
      for (const operation of operations.toReversed()) {
        this.broadcastEvent("operation", operationSchema.parse(operation));
      }
    } else if (event.type === "alerts_raised") {
      const alerts = await listAlertsById(this.context.database, this.property, event.ids);
      for (const alert of alerts.toReversed()) {
        this.broadcastEvent("alert", alertSchema.parse(alert));
      }
    } else if (event.type === "entities_changed") {
      if (event.entities.includes("members") || event.entities.includes("property")) {
        await this.reauthenticateStreams();
      }
      this.broadcastEvent("entity_changed", { entities: event.entities });
    }
  }

  private async reauthenticateStreams(): Promise<void> {
    for (const stream of this.streams) {
      try {
        const member = await authenticateMember(this.context.database, stream.session, this.property.id);
        this.property = member.property;
      } catch (error) {
        if (!(error instanceof HttpError)) {
          throw error;
        }
        stream.end();
      }
    }
  }
}
