import { randomBytes } from "node:crypto";
import mqtt, { type MqttClient } from "mqtt";
import type { Logger } from "pino";
import type { z } from "zod";
import { parseJson } from "../../parse-json";
import { DriverError } from "../device-driver";
import { OutageLogger } from "../outage-logger";
import { parseResult } from "../parse-result";
import { PendingRequests } from "../pending-requests";
import { DEVICE_TOPIC_SUFFIXES, type DeviceTopicSuffix, responseFrameSchema } from "./shelly-messages";
import type { ShellyTimings } from "./shelly-timings";

const KEEPALIVE_SECONDS = 15;
const BROADCAST_TOPIC = "shellies/command";
/** Every device repeats its announcement here, so `shellies` is not a device's prefix. */
const SHARED_ANNOUNCE_TOPIC = "shellies/announce";
/** Topic prefixes of up to three levels, such as `hotel/101/light`. */
const PREFIX_FILTERS = ["+", "+/+", "+/+/+"];
const DEVICE_TOPIC_FILTERS = PREFIX_FILTERS.flatMap((prefix) =>
  DEVICE_TOPIC_SUFFIXES.map((suffix) => `${prefix}/${suffix}`),
);

interface ShellyClientOptions {
  url: string;
  logger: Logger;
  timings: ShellyTimings;
}

interface ShellyClientListener {
  onDeviceMessage(topicPrefix: string, suffix: DeviceTopicSuffix, payload: string): void;
  onDisconnect(): void;
}

interface ShellyRequest {
  method: string;
  params?: Record<string, unknown>;
}

/** Shelly's RPC protocol over a reconnecting MQTT client. It never logs `url`, which holds the broker's password. */
export class ShellyClient {
  /** Unique per process, so that a response to a previous process never matches a new request id. */
  private readonly clientId = `innlatch-${randomBytes(6).toString("hex")}`;
  private readonly responseTopic = `${this.clientId}/rpc`;
  private readonly pendingRequests: PendingRequests;
  private readonly outageLogger: OutageLogger;
  private mqttClient: MqttClient | undefined;

  constructor(private readonly options: ShellyClientOptions) {
    this.pendingRequests = new PendingRequests(options.timings.requestTimeoutMs);
    this.outageLogger = new OutageLogger(options.logger, "the MQTT broker");
  }

  connect(listener: ShellyClientListener): void {
    const mqttClient = mqtt.connect(this.options.url, {
      clientId: this.clientId,
      keepalive: KEEPALIVE_SECONDS,
      reconnectPeriod: this.options.timings.reconnectDelayMs,
      reconnectOnConnackError: true,
      resubscribe: false,
      // Requests use QoS 0, so neither this client nor the broker holds one for delivery after an outage.
      queueQoSZero: false,
    });
    this.mqttClient = mqttClient;

    mqttClient.on("connect", () => {
      this.discoverDevices(mqttClient).catch((error: unknown) => this.outageLogger.logFailure(error));
    });
    mqttClient.on("message", (topic, payload) => this.handleMessage(topic, payload.toString(), listener));
    mqttClient.on("error", (error) => this.outageLogger.logFailure(error));
    mqttClient.on("close", () => {
      this.pendingRequests.handleConnectionLoss();
      if (!mqttClient.disconnecting) {
        this.outageLogger.logDisconnect();
      }
      listener.onDisconnect();
    });
  }

  async stop(): Promise<void> {
    this.pendingRequests.handleConnectionLoss();
    await this.mqttClient?.endAsync(true);
  }

  async sendRequest<Result>(
    topicPrefix: string,
    request: ShellyRequest,
    resultSchema: z.ZodType<Result>,
  ): Promise<Result> {
    const { mqttClient } = this;
    const description = `${request.method} on ${topicPrefix}`;
    if (!mqttClient?.connected || mqttClient.disconnecting) {
      throw new DriverError("device_offline", `${description} was not sent: the MQTT broker is unreachable`);
    }
    const result = await this.pendingRequests.sendRequest(description, (id) => {
      mqttClient.publish(`${topicPrefix}/rpc`, JSON.stringify({ id, src: this.clientId, ...request }));
    });
    return parseResult(resultSchema, result, description);
  }

  /** The announce command finds the devices whose `online` message the broker did not retain. */
  private async discoverDevices(mqttClient: MqttClient): Promise<void> {
    await mqttClient.subscribeAsync(this.responseTopic);
    await mqttClient.subscribeAsync(DEVICE_TOPIC_FILTERS);
    await mqttClient.publishAsync(BROADCAST_TOPIC, "announce");
    this.outageLogger.logConnect();
  }

  private handleMessage(topic: string, payload: string, listener: ShellyClientListener): void {
    if (topic === this.responseTopic) {
      this.handleResponse(payload);
      return;
    }
    const suffix = DEVICE_TOPIC_SUFFIXES.find((candidate) => topic.endsWith(`/${candidate}`));
    if (suffix && topic !== SHARED_ANNOUNCE_TOPIC) {
      listener.onDeviceMessage(topic.slice(0, -`/${suffix}`.length), suffix, payload);
    }
  }

  private handleResponse(payload: string): void {
    const frame = parseJson(payload, responseFrameSchema);
    if (frame?.error) {
      const message = `The Shelly device returned error ${frame.error.code}: ${frame.error.message}`;
      this.pendingRequests.rejectRequest(frame.id, new DriverError("refused", message));
    } else if (frame) {
      this.pendingRequests.resolveRequest(frame.id, frame.result);
    }
  }
}
