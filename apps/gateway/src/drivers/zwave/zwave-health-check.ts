import { z } from "zod";
import { RADIO_PRIORITY } from "./radio-queue";
import type { ZwaveContext } from "./zwave-context";
import type { ZwaveNode } from "./zwave-node";
import { pollValue } from "./zwave-polling";

const pingResultSchema = z.object({ responded: z.boolean() });

/** Revives dead nodes, which Z-Wave JS does not retry by itself, and polls unverified values. */
export class ZwaveHealthCheck {
  private timer: NodeJS.Timeout | undefined;
  private isRunning = false;
  private lastPingedNodeId = 0;

  constructor(private readonly context: ZwaveContext) {}

  start(): void {
    this.timer = setInterval(() => void this.checkNodes(), this.context.timings.healthCheckIntervalMs);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  async checkNodes(): Promise<void> {
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    try {
      await this.pingDeadNodes();
      for (const node of this.listAddressableNodes()) {
        await this.pollUnverifiedValues(node);
      }
    } catch (error) {
      this.context.logger.warn({ err: error }, "The Z-Wave health check failed; it resumes at the next interval");
    } finally {
      this.isRunning = false;
    }
  }

  /** An unanswered ping occupies the radio for seconds, so a round ends at the first and the next starts after it. */
  private async pingDeadNodes(): Promise<void> {
    const deadNodeIds = this.listAddressableNodes()
      .filter((node) => node.isDead)
      .map((node) => node.nodeId)
      .sort((first, second) => first - second);
    const orderedNodeIds = [
      ...deadNodeIds.filter((nodeId) => nodeId > this.lastPingedNodeId),
      ...deadNodeIds.filter((nodeId) => nodeId <= this.lastPingedNodeId),
    ];

    for (const nodeId of orderedNodeIds) {
      this.lastPingedNodeId = nodeId;
      const { responded } = await this.context.radio.sendRequest({ command: "node.ping", nodeId }, pingResultSchema, {
        priority: RADIO_PRIORITY.healthCheck,
      });
      if (!responded) {
        return;
      }
    }
  }

  /** Never rejects, so that a node whose polls always fail does not end each round before the later nodes. */
  private async pollUnverifiedValues(node: ZwaveNode): Promise<void> {
    try {
      for (const cachedValue of node.listValues()) {
        if (cachedValue.isUnverified && node.isOnline) {
          await pollValue(this.context, node, cachedValue, RADIO_PRIORITY.healthCheck);
        }
      }
    } catch (error) {
      this.context.logger.warn({ err: error, nodeId: node.nodeId }, "Failed to poll a Z-Wave node's state");
    }
  }

  private listAddressableNodes(): ZwaveNode[] {
    return this.context.store.listNodes().filter((node) => !node.canSleep);
  }
}
