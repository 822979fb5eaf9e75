import type { GatewayEvent, GatewayMessage } from "@innlatch/contracts/gateway";
import type { Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { isTransientDatabaseError } from "../../database/transient-errors";
import type { ServerContext } from "../../server-context";
import { listPendingCommandRows, type PendingCommandRow } from "../commands/command-repository";
import { markUnreportedDevicesOffline, storeDeviceReports } from "../devices/device-report-service";
import { updateKeycodeRows } from "../keycodes/keycode-repository";
import { applyEvent, deferEvent } from "./gateway-events";
import { advanceConnection, findGatewayByProperty, type ConnectionKey } from "./gateway-repository";
import { markGatewayConnected } from "./gateway-status";
import { ProtocolError, ReplacedConnectionError } from "./protocol-error";

/** Bounds how long a backlog holds the property lock. */
const MAX_UPDATES_PER_TRANSACTION = 25;

type HandshakeMessage = Extract<GatewayMessage, { type: "handshake" }>;
type UpdateMessage = Exclude<GatewayMessage, { type: "handshake" | "heartbeat" }>;
/** A message, or one event of an `events` message. */
type Update = Exclude<UpdateMessage, { type: "events" }> | { type: "event"; event: GatewayEvent };

function splitIntoUpdates(message: UpdateMessage): Update[] {
  switch (message.type) {
    case "device_states":
      return [message];
    case "keycode_ack":
      return message.storedKeycodeIds.length + message.missingKeycodeIds.length > 0 ? [message] : [];
    case "events":
      return message.events.map((event) => ({ type: "event", event }));
  }
}

interface ReceiverListener {
  onCommit(): void;
  /** Every event up to and including `sequence` is committed. */
  onEventsStored(sequence: number): void;
}

/** The gateway-to-server direction of one socket. The caller runs the asynchronous methods one at a time. */
export class GatewayReceiver {
  private readonly backlog: Update[] = [];
  private readonly connectedAt = new Date();
  /** A copy of the stored value, which only the current connection changes. */
  private lastEventSequence = 0;

  constructor(
    private readonly context: ServerContext,
    private readonly gatewayId: string,
    private readonly key: ConnectionKey,
    private readonly listener: ReceiverListener,
  ) {}

  /** Makes this the current connection. Returns the commands that were pending before it. */
  storeHandshake({ storeId, softwareVersion }: HandshakeMessage): Promise<PendingCommandRow[]> {
    const { propertyId, connectionId } = this.key;
    return this.enqueueTransaction(async (transaction) => {
      const gateway = await findGatewayByProperty(transaction, propertyId);
      if (gateway?.id !== this.gatewayId) {
        throw new ProtocolError("The gateway's secret has been revoked");
      }
      const lastEventSequence = storeId === gateway.storeId ? Number(gateway.lastEventSequence) : 0;
      await markGatewayConnected(transaction, gateway, { connectionId, storeId, softwareVersion, lastEventSequence });
      this.lastEventSequence = lastEventSequence;
      return listPendingCommandRows(transaction, propertyId);
    });
  }

  storeHeartbeat(): Promise<void> {
    return this.enqueueTransaction(async (transaction) => {
      await markUnreportedDevicesOffline(transaction, this.key.propertyId, this.connectedAt);
      await this.recordProgress(transaction, this.lastEventSequence);
    });
  }

  /** A transaction that is still open includes the message, so messages that arrive together share a commit. */
  addToBacklog(message: UpdateMessage): void {
    this.backlog.push(...splitIntoUpdates(message));
  }

  async storeBacklog(): Promise<void> {
    let batchSize = MAX_UPDATES_PER_TRANSACTION;
    while (this.backlog.length > 0) {
      try {
        await this.storeBatch(batchSize);
      } catch (error) {
        if (error instanceof ProtocolError || isTransientDatabaseError(error)) {
          throw error;
        }
        if (batchSize === 1) {
          await this.deferFailedEvent(error);
        }
        // Storing one update at a time isolates the one that fails.
        batchSize = 1;
      }
    }
  }

  /** The gateway would otherwise resend the event ahead of every later one. Rethrows `error` for any other update. */
  private async deferFailedEvent(error: unknown): Promise<void> {
    const [update] = this.backlog;
    if (update?.type !== "event") {
      throw error;
    }
    const { event } = update;
    this.context.logger.error({ gatewayId: this.gatewayId, event, err: error }, "A gateway event failed");
    await this.storeBatch(1, deferEvent);
  }

  /** Handles each event exactly once: the last sequence commits with the events, and a repeat is skipped. */
  private async storeBatch(batchSize: number, handleEvent = applyEvent): Promise<void> {
    const { propertyId } = this.key;
    let sequence = this.lastEventSequence;
    let updateCount = 0;
    await this.enqueueTransaction(async (transaction) => {
      for (const update of this.backlog) {
        if (update.type === "device_states") {
          await storeDeviceReports(transaction, propertyId, update.devices);
        } else if (update.type === "keycode_ack") {
          const keycodeIds = [...update.storedKeycodeIds, ...update.missingKeycodeIds];
          await updateKeycodeRows(transaction, propertyId, keycodeIds, { encryptedCode: null });
        } else if (update.event.sequence > sequence) {
          await handleEvent(transaction, propertyId, update.event);
          sequence = update.event.sequence;
        }
        updateCount += 1;
        if (updateCount === batchSize) {
          break;
        }
      }
      await this.recordProgress(transaction, sequence);
    });

    this.lastEventSequence = sequence;
    const storedUpdates = this.backlog.splice(0, updateCount);
    this.listener.onCommit();
    if (storedUpdates.some((update) => update.type === "event")) {
      this.listener.onEventsStored(sequence);
    }
  }

  /** Rolls the transaction back unless this is the current connection, so a replaced gateway changes nothing. */
  private async recordProgress(transaction: Transaction, sequence: number): Promise<void> {
    if (!(await advanceConnection(transaction, this.key, { previousSequence: this.lastEventSequence, sequence }))) {
      throw new ReplacedConnectionError();
    }
  }

  private enqueueTransaction<Result>(runStatements: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const { database, gatewayTransactionQueue } = this.context;
    return gatewayTransactionQueue.add(() => runPropertyTransaction(database, this.key.propertyId, runStatements));
  }
}
