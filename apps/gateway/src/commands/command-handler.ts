import type { CommandMessage } from "@innlatch/contracts/gateway";
import PQueue from "p-queue";
import type { GatewayContext } from "../gateway-context";
import { executeDeviceCommand } from "./execute-device-command";
import { RelockScheduler } from "./relock-scheduler";

/** Executes the server's commands. A command is never stored, so none can start after a reconnect or a restart. */
export class CommandHandler {
  private readonly relocks: RelockScheduler;
  /** Concurrency is unlimited because each driver orders its own transmissions. */
  private readonly runningCommands = new PQueue();

  constructor(private readonly context: GatewayContext) {
    this.relocks = new RelockScheduler(context);
  }

  handleCommand(message: CommandMessage): void {
    const { operationId } = message;
    this.runningCommands
      .add(() => this.executeCommand(message))
      .catch((error: unknown) => this.context.logger.error({ err: error, operationId }, "Failed to handle a command"));
  }

  async stop(): Promise<void> {
    await Promise.all([this.relocks.stop(), this.runningCommands.onIdle()]);
  }

  private async executeCommand(message: CommandMessage): Promise<void> {
    const { operationId, gatewayDeviceId, command } = message;
    const error = await executeDeviceCommand(this.context, {
      gatewayDeviceId,
      command,
      expiresAtMs: Date.parse(message.expiresAt),
      onStart: () => this.scheduleRelockBeforeUnlock(message),
    });
    if (error === null && command.action === "unlock") {
      this.scheduleRelockAfterUnlock(message);
    }
    if (error === null && command.action === "lock") {
      this.relocks.cancelRelock(gatewayDeviceId);
    }
    this.context.outbox.appendEvent({ type: "command_result", operationId, error });
    this.context.logger.info({ operationId, gatewayDeviceId, action: command.action, error }, "Command finished");
  }

  /** Relocks an open door even if the process dies during the unlock or the lock's confirmation is lost. */
  private scheduleRelockBeforeUnlock({ gatewayDeviceId, relockDelayMs }: CommandMessage): void {
    const { clock, journal, logger } = this.context;
    if (relockDelayMs === null || this.relocks.findRelock(gatewayDeviceId)?.isConditional === false) {
      return;
    }
    const dueAtMs = clock.getTimeMs() + relockDelayMs;
    this.relocks.scheduleRelock(gatewayDeviceId, { dueAtMs, cause: "relock", isConditional: true });
    // The flush is faster than the lock's motor, so the unlock does not wait for it.
    journal.flush().catch((error: unknown) => logger.error({ err: error }, "Failed to flush a relock"));
  }

  private scheduleRelockAfterUnlock({ gatewayDeviceId, expiresAt, relockDelayMs }: CommandMessage): void {
    const nowMs = this.context.clock.getTimeMs();
    if (nowMs >= Date.parse(expiresAt)) {
      this.relocks.scheduleRelock(gatewayDeviceId, { dueAtMs: nowMs, cause: "late_unlock", isConditional: false });
    } else if (relockDelayMs === null) {
      this.relocks.cancelRelock(gatewayDeviceId);
    } else {
      const dueAtMs = nowMs + relockDelayMs;
      this.relocks.scheduleRelock(gatewayDeviceId, { dueAtMs, cause: "relock", isConditional: false });
    }
  }
}
