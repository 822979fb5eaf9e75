import type { Logger } from "pino";
import { parseJson } from "../../parse-json";
import type { ShellyClient } from "./shelly-client";
import { deviceStatusSchema, type DeviceTopicSuffix, statusNotificationSchema } from "./shelly-messages";
import type { ShellySwitchStore } from "./shelly-switch-store";

/** One device's connection to the broker. A result that arrives after the session has ended is discarded. */
interface DeviceSession {
  isRefreshing: boolean;
  hasFailed: boolean;
}

/** Discovers devices and keeps the store current. A device is online from its answer to Shelly.GetStatus. */
export class ShellyStatusTracker {
  private readonly sessionsByTopicPrefix = new Map<string, DeviceSession>();

  constructor(
    private readonly client: ShellyClient,
    private readonly store: ShellySwitchStore,
    private readonly logger: Logger,
  ) {}

  handleDeviceMessage(topicPrefix: string, suffix: DeviceTopicSuffix, payload: string): void {
    if (suffix === "online") {
      if (payload === "true") {
        this.startSession(topicPrefix);
      } else {
        this.endSession(topicPrefix);
      }
    } else if (!this.sessionsByTopicPrefix.has(topicPrefix)) {
      this.startSession(topicPrefix);
    } else if (this.store.isOnline(topicPrefix)) {
      const notification = parseJson(payload, statusNotificationSchema);
      if (notification) {
        this.store.applyStatus(topicPrefix, notification.params);
      }
    }
  }

  refreshAllDevices(): void {
    for (const [topicPrefix, session] of this.sessionsByTopicPrefix) {
      if (!session.isRefreshing) {
        void this.refreshDevice(topicPrefix, session);
      }
    }
  }

  endAllSessions(): void {
    for (const topicPrefix of this.sessionsByTopicPrefix.keys()) {
      this.endSession(topicPrefix);
    }
  }

  private startSession(topicPrefix: string): void {
    const session = { isRefreshing: false, hasFailed: false };
    this.sessionsByTopicPrefix.set(topicPrefix, session);
    void this.refreshDevice(topicPrefix, session);
  }

  private endSession(topicPrefix: string): void {
    this.sessionsByTopicPrefix.delete(topicPrefix);
    this.store.removeDevice(topicPrefix);
  }

  private async refreshDevice(topicPrefix: string, session: DeviceSession): Promise<void> {
    session.isRefreshing = true;
    try {
      const status = await this.client.sendRequest(topicPrefix, { method: "Shelly.GetStatus" }, deviceStatusSchema);
      if (this.sessionsByTopicPrefix.get(topicPrefix) === session) {
        session.hasFailed = false;
        this.store.applyStatus(topicPrefix, status);
      }
    } catch (error) {
      if (this.sessionsByTopicPrefix.get(topicPrefix) === session && !session.hasFailed) {
        session.hasFailed = true;
        this.logger.warn({ err: error, topicPrefix }, "Failed to read a Shelly device's status");
        this.store.removeDevice(topicPrefix);
      }
    } finally {
      session.isRefreshing = false;
    }
  }
}
