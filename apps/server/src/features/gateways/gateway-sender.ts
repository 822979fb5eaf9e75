import { deviceCommandSchema, type CommandMessage, type ServerMessage } from "@innlatch/contracts/gateway";
import { RELOCK_DELAY_MS } from "@innlatch/domain";
import type { WebSocket } from "@fastify/websocket";
import type { Database } from "../../database/database";
import { listPendingCommandRows, type PendingCommandRow } from "../commands/command-repository";
import { listSnapshotKeycodes } from "./snapshot-repository";

function toCommandMessage(row: PendingCommandRow): CommandMessage {
  return {
    type: "command",
    operationId: row.id,
    gatewayDeviceId: row.gatewayDeviceId,
    command: deviceCommandSchema.parse({ action: row.action, temperatureC: row.params.temperatureC }),
    expiresAt: row.expiresAt.toISOString(),
    relockDelayMs: row.action === "unlock" && row.spaceKind === "room" ? RELOCK_DELAY_MS : null,
  };
}

/** The server-to-gateway direction of one socket. The caller runs the asynchronous methods one at a time. */
export class GatewaySender {
  private revision = 0;
  private readonly changedKeycodeIds = new Set<string>();
  private handledCommandIds = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly propertyId: string,
    private readonly socket: WebSocket,
  ) {}

  sendMessage(message: ServerMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  sendServerTime(): void {
    this.sendMessage({ type: "server_time", serverTime: new Date().toISOString() });
  }

  /** Commands are not carried over from an earlier connection, where they may already have run. */
  skipCommands(commands: readonly PendingCommandRow[]): void {
    this.handledCommandIds = new Set(commands.map((command) => command.id));
  }

  async sendNewCommands(): Promise<void> {
    const commands = await listPendingCommandRows(this.database, this.propertyId);
    for (const command of commands.filter(({ id }) => !this.handledCommandIds.has(id))) {
      this.sendMessage(toCommandMessage(command));
    }
    this.skipCommands(commands);
  }

  markKeycodesChanged(keycodeIds: readonly string[]): void {
    for (const keycodeId of keycodeIds) {
      this.changedKeycodeIds.add(keycodeId);
    }
  }

  /** Coalesces every change marked since the previous call into one snapshot. */
  async sendChangedKeycodes(): Promise<void> {
    const keycodeIds = [...this.changedKeycodeIds];
    this.changedKeycodeIds.clear();
    if (keycodeIds.length > 0) {
      await this.sendSnapshot(keycodeIds);
    }
  }

  sendCompleteSnapshot(): Promise<void> {
    return this.sendSnapshot(null);
  }

  private async sendSnapshot(keycodeIds: string[] | null): Promise<void> {
    const keycodes = await listSnapshotKeycodes(this.database, this.propertyId, keycodeIds);
    this.revision += 1;
    this.sendMessage({ type: "keycode_snapshot", revision: this.revision, isComplete: keycodeIds === null, keycodes });
  }
}
