import mqtt, { type MqttClient } from "mqtt";
import { z } from "zod";

const requestFrameSchema = z.object({
  id: z.union([z.number(), z.string()]),
  src: z.string(),
  method: z.string(),
  params: z.object({ id: z.int(), on: z.boolean() }).partial().default({}),
});
type RequestFrame = z.infer<typeof requestFrameSchema>;

type ResponseBody = { result: object } | { error: { code: number; message: string } };

interface Relay {
  output: boolean;
  /** Absent on models without a meter. */
  energyWh?: number;
}

interface ShellyDeviceOptions {
  brokerUrl: string;
  /** Such as shellyplus1pm-a8032abe54dc. */
  deviceId: string;
  relays: Relay[];
  topicPrefix?: string;
  shouldRetainOnline?: boolean;
}

/** A Shelly Gen2 relay or plug as its API documentation describes it: RPC frames over MQTT. */
export class SimulatedShellyDevice {
  /** `reject` answers Switch.Set with an error. `overload` accepts it and switches the relay off again. */
  mode: "respond" | "timeout" | "reject" | "overload" = "respond";
  rssiDbm = -58;
  readonly relays: Relay[];
  readonly receivedRequests: RequestFrame[] = [];
  private readonly topicPrefix: string;
  private client: MqttClient | undefined;

  constructor(private readonly options: ShellyDeviceOptions) {
    this.relays = options.relays;
    this.topicPrefix = options.topicPrefix ?? options.deviceId;
  }

  async powerOn(): Promise<void> {
    const { brokerUrl, deviceId, shouldRetainOnline: retain = true } = this.options;
    const onlineTopic = `${this.topicPrefix}/online`;
    const client = await mqtt.connectAsync(brokerUrl, {
      clientId: deviceId,
      reconnectPeriod: 0,
      will: { topic: onlineTopic, payload: "false", qos: 1, retain },
    });
    this.client = client;
    client.on("error", () => client.end(true));
    client.on("message", (topic, payload) => this.handleMessage(topic, payload.toString()));
    await client.subscribeAsync([`${this.topicPrefix}/rpc`, "shellies/command"], { qos: 1 });
    await client.publishAsync(onlineTopic, "true", { qos: 1, retain });
  }

  /** Drops the connection without a DISCONNECT packet, so the broker publishes the last will. */
  async powerOff(): Promise<void> {
    await this.client?.endAsync(true);
    this.client = undefined;
  }

  /** Applies a local change, such as a wall switch or a meter tick, and notifies only the changed attributes. */
  updateRelay(channel: number, change: Partial<Relay>): void {
    this.relays[channel] = { output: false, ...this.relays[channel], ...change };
    this.publishFrame(`${this.topicPrefix}/events/rpc`, {
      dst: `${this.topicPrefix}/events`,
      method: "NotifyStatus",
      params: { ts: Date.now() / 1000, [`switch:${channel}`]: formatSwitchStatus(channel, change) },
    });
  }

  async publishText(topicSuffix: string, payload: string): Promise<void> {
    await this.client?.publishAsync(`${this.topicPrefix}/${topicSuffix}`, payload, { qos: 1 });
  }

  private handleMessage(topic: string, payload: string): void {
    if (topic === "shellies/command") {
      const deviceInfo = JSON.stringify({ id: this.options.deviceId, gen: 2 });
      if (payload === "announce") {
        this.client?.publish("shellies/announce", deviceInfo).publish(`${this.topicPrefix}/announce`, deviceInfo);
      }
      return;
    }

    const request = requestFrameSchema.parse(JSON.parse(payload));
    this.receivedRequests.push(request);
    if (this.mode !== "timeout") {
      this.publishFrame(`${request.src}/rpc`, { id: request.id, dst: request.src, ...this.executeRequest(request) });
    }
  }

  private executeRequest({ method, params }: RequestFrame): ResponseBody {
    if (method === "Shelly.GetStatus") {
      return { result: this.getStatus() };
    }
    if (method !== "Switch.GetStatus" && method !== "Switch.Set") {
      return { error: { code: 404, message: `No handler for ${method}` } };
    }
    if (params.id === undefined) {
      return { error: { code: -103, message: "Missing required 'id'" } };
    }
    const relay = this.relays[params.id];
    if (!relay) {
      return { error: { code: -105, message: `Bad id=${params.id}` } };
    }
    if (method === "Switch.GetStatus") {
      return { result: formatSwitchStatus(params.id, relay) };
    }
    if (params.on === undefined) {
      return { error: { code: -103, message: "Missing required 'on'" } };
    }
    if (this.mode === "reject") {
      return { error: { code: -109, message: "Overtemp condition present" } };
    }
    this.updateRelay(params.id, { output: params.on && this.mode !== "overload" });
    return { result: { was_on: relay.output } };
  }

  private getStatus(): object {
    const switches = this.relays.map(
      (relay, channel) => [`switch:${channel}`, formatSwitchStatus(channel, relay)] as const,
    );
    return {
      "input:0": { id: 0, state: false },
      mqtt: { connected: true },
      wifi: { sta_ip: "192.0.2.10", status: "got ip", ssid: "hotel-devices", rssi: this.rssiDbm },
      ...Object.fromEntries(switches),
    };
  }

  private publishFrame(topic: string, frame: object): void {
    this.client?.publish(topic, JSON.stringify({ src: this.options.deviceId, ...frame }), { qos: 1 });
  }
}

function formatSwitchStatus(channel: number, { output, energyWh }: Partial<Relay>): object {
  const minuteTimestamp = Math.floor(Date.now() / 60_000) * 60;
  return {
    id: channel,
    ...(output !== undefined && { source: "MQTT", output }),
    ...(energyWh !== undefined && { aenergy: { total: energyWh, by_minute: [0, 0, 0], minute_ts: minuteTimestamp } }),
  };
}
