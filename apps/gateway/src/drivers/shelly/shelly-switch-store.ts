import type { ReportPublisher } from "../report-publisher";
import { getRelayType } from "../relay-type";
import type { DeviceStatus } from "./shelly-messages";

const WATT_HOURS_PER_KWH = 1000;

/** One relay of a device. Each is a separate Innlatch device. */
interface ShellySwitch {
  gatewayDeviceId: string;
  topicPrefix: string;
  channel: number;
  isOn?: boolean;
  energyWh?: number;
}

interface ShellyDevice {
  rssiDbm?: number;
  switchesByChannel: Map<number, ShellySwitch>;
}

/** Holds the state of the online devices and reports its changes. */
export class ShellySwitchStore {
  private readonly devicesByTopicPrefix = new Map<string, ShellyDevice>();
  private readonly switchesById = new Map<string, ShellySwitch>();

  constructor(private readonly publisher: ReportPublisher) {}

  isOnline(topicPrefix: string): boolean {
    return this.devicesByTopicPrefix.has(topicPrefix);
  }

  getSwitch(gatewayDeviceId: string): ShellySwitch {
    const shellySwitch = this.switchesById.get(gatewayDeviceId);
    if (!shellySwitch) {
      throw this.publisher.createUnavailableError(gatewayDeviceId);
    }
    return shellySwitch;
  }

  /** Marks the device as online and overlays `status`, which may be partial, on its known state. */
  applyStatus(topicPrefix: string, status: DeviceStatus): void {
    const device = this.devicesByTopicPrefix.get(topicPrefix) ?? this.addDevice(topicPrefix, status);
    device.rssiDbm = status.rssiDbm ?? device.rssiDbm;

    for (const [channel, shellySwitch] of device.switchesByChannel) {
      const change = status.switchesByChannel.get(channel);
      shellySwitch.isOn = change?.output ?? shellySwitch.isOn;
      shellySwitch.energyWh = change?.aenergy?.total ?? shellySwitch.energyWh;
      this.reportSwitch(shellySwitch, device);
    }
  }

  removeDevice(topicPrefix: string): void {
    const switches = this.devicesByTopicPrefix.get(topicPrefix)?.switchesByChannel.values() ?? [];
    this.devicesByTopicPrefix.delete(topicPrefix);
    for (const { gatewayDeviceId } of switches) {
      this.switchesById.delete(gatewayDeviceId);
      this.publisher.reportOffline([gatewayDeviceId]);
    }
  }

  private addDevice(topicPrefix: string, status: DeviceStatus): ShellyDevice {
    const device: ShellyDevice = { switchesByChannel: new Map() };
    for (const channel of status.switchesByChannel.keys()) {
      const gatewayDeviceId = `${topicPrefix}:${channel}`;
      const shellySwitch = { gatewayDeviceId, topicPrefix, channel };
      device.switchesByChannel.set(channel, shellySwitch);
      this.switchesById.set(gatewayDeviceId, shellySwitch);
    }
    this.devicesByTopicPrefix.set(topicPrefix, device);
    return device;
  }

  private reportSwitch({ gatewayDeviceId, isOn, energyWh }: ShellySwitch, { rssiDbm = 0 }: ShellyDevice): void {
    this.publisher.reportDevice({
      gatewayDeviceId,
      type: getRelayType(energyWh !== undefined),
      online: true,
      state: { isOn },
      batteryPct: null,
      // A device on Ethernet reports an RSSI of 0.
      rssiDbm: rssiDbm < 0 ? rssiDbm : null,
      energyKwh: energyWh === undefined ? null : energyWh / WATT_HOURS_PER_KWH,
      slotCount: null,
    });
  }
}
