import type { CommandError } from "@innlatch/contracts";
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
    const { operationId, gatewayDeviceId, command } = message;
    const { outbox, logger } = this.context;
    this.runningCommands
      .add(async () => {
        const error = await (command.action === "unlock" ? this.executeUnlock(message) : this.executeCommand(message));
        if (command.action === "lock" && error === null) {
          this.relocks.cancelRelock(gatewayDeviceId);
        }
        outbox.appendEvent({ type: "command_result", operationId, error });
        logger.info({ operationId, gatewayDeviceId, action: command.action, error }, "Command finished");
      })
      .catch((error: unknown) => logger.error({ err: error, operationId }, "Failed to handle a command"));
  }

  async stop(): Promise<void> {
    await Promise.all([this.relocks.stop(), this.runningCommands.onIdle()]);
  }

  private executeCommand({ gatewayDeviceId, command, expiresAt }: CommandMessage): Promise<CommandError | null> {
    return executeDeviceCommand(this.context, gatewayDeviceId, command, Date.parse(expiresAt));
  }

  private async executeUnlock(message: CommandMessage): Promise<CommandError | null> {
    const { gatewayDeviceId, relockDelayMs } = message;
    const previousRelock = this.relocks.findRelock(gatewayDeviceId);
    if (relockDelayMs !== null && previousRelock?.isConditional !== false) {
      // Stored first, so that the door is relocked even if the process dies or the lock's confirmation is lost.
      const dueAtMs = this.context.clock.getTimeMs() + relockDelayMs;
      this.relocks.scheduleRelock(gatewayDeviceId, { dueAtMs, cause: "relock", isConditional: true });
    }
    const storedRelock = this.relocks.findRelock(gatewayDeviceId);

    // The flush is faster than the lock's motor, so it runs concurrently instead of delaying the unlock.
    const [error] = await Promise.all([this.executeCommand(message), this.context.journal.flush()]);

    const isRelockUnchanged = this.relocks.findRelock(gatewayDeviceId) === storedRelock;
    if (error === null) {
      this.scheduleRelockAfterUnlock(message);
    } else if (error !== "timeout" && previousRelock === undefined && isRelockUnchanged) {
      this.relocks.cancelRelock(gatewayDeviceId);
    }
    return error;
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
