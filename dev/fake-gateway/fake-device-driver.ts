import { once } from "node:events";
import type { DeviceCommand } from "@innlatch/contracts/gateway";
import { isActionSupported, MINUTE_MS } from "@innlatch/domain";
import {
  DriverError,
  type DeviceDriver,
  type DriverListener,
  type LockSlotDriver,
} from "@innlatch/gateway/drivers/device-driver";
import { createDeviceReport, getCommandedState, type FakeDevice } from "./fake-device";
import { FakeHardware } from "./fake-hardware";

/** `timeout` never answers. `reject` answers reads and refuses every change. */
export const FAKE_DRIVER_MODES = ["respond", "timeout", "reject"] as const;
export type FakeDriverMode = (typeof FAKE_DRIVER_MODES)[number];

const METER_INTERVAL_MS = MINUTE_MS;

/** A DeviceDriver on simulated hardware. It can be started again after `stop`. */
export class FakeDeviceDriver extends FakeHardware implements DeviceDriver {
  readonly name = "fake";
  private currentMode: FakeDriverMode = "respond";
  private stopController = new AbortController();
  private meterInterval: NodeJS.Timeout | undefined;

  readonly lockSlots: LockSlotDriver = {
    isSlotOccupied: async (gatewayDeviceId, slotIndex) => slotIndex in (await this.queryLock(gatewayDeviceId)).slots,
    readCodeSuffix: async (gatewayDeviceId, slotIndex) =>
      (await this.queryLock(gatewayDeviceId)).slots[slotIndex]?.slice(-2) ?? null,
    writeSlot: async (gatewayDeviceId, slotIndex, code) => {
      const { slots, slotCount } = await this.queryLock(gatewayDeviceId);
      const isInRange = slotIndex >= 1 && slotIndex <= (slotCount ?? 0);
      const isDuplicate = slots[slotIndex] !== code && Object.values(slots).includes(code);
      this.assertAccepted(gatewayDeviceId, isInRange && !isDuplicate);
      this.setSlotCode(gatewayDeviceId, slotIndex, code);
    },
    clearSlot: async (gatewayDeviceId, slotIndex) => {
      await this.queryLock(gatewayDeviceId);
      this.assertAccepted(gatewayDeviceId);
      this.setSlotCode(gatewayDeviceId, slotIndex, null);
    },
  };

  get mode(): FakeDriverMode {
    return this.currentMode;
  }

  setMode(mode: FakeDriverMode): void {
    if (mode === this.currentMode) {
      return;
    }
    this.currentMode = mode;
    // Each lock leaves and rejoins the network, which ends the gateway's backoff.
    for (const lock of this.listDevices().filter((device) => device.type === "lock")) {
      this.listener?.onDeviceReport({ ...createDeviceReport(lock), online: false });
      this.publishDevice(lock);
    }
  }

  start(listener: DriverListener): void {
    this.listener = listener;
    this.stopController = new AbortController();
    this.meterInterval = setInterval(() => this.advanceMeters(METER_INTERVAL_MS), METER_INTERVAL_MS).unref();
    this.listDevices().forEach((device) => this.publishDevice(device));
  }

  stop(): Promise<void> {
    this.listener = null;
    this.stopController.abort();
    clearInterval(this.meterInterval);
    return Promise.resolve();
  }

  async executeCommand(gatewayDeviceId: string, command: DeviceCommand, signal: AbortSignal): Promise<void> {
    const { type, state } = this.getOnlineDevice(gatewayDeviceId);
    if (signal.aborted || this.mode === "timeout") {
      await waitForAbort(AbortSignal.any([signal, this.stopController.signal]));
      throw createTimeoutError(gatewayDeviceId);
    }
    this.assertAccepted(gatewayDeviceId, isActionSupported(type, command.action) && !state.isJammed);
    this.updateDevice(gatewayDeviceId, { state: getCommandedState(command) });
  }

  /** A slot request has no deadline to wait for, so in `timeout` mode it fails immediately. */
  private queryLock(gatewayDeviceId: string): Promise<FakeDevice> {
    const lock = this.getOnlineDevice(gatewayDeviceId);
    return this.mode === "timeout" ? Promise.reject(createTimeoutError(gatewayDeviceId)) : Promise.resolve(lock);
  }

  private getOnlineDevice(gatewayDeviceId: string): FakeDevice {
    const device = this.getDevice(gatewayDeviceId);
    if (!device.online) {
      throw new DriverError("device_offline", `Device ${gatewayDeviceId} is offline`);
    }
    return device;
  }

  private assertAccepted(gatewayDeviceId: string, isValidRequest = true): void {
    if (this.mode === "reject" || !isValidRequest) {
      throw new DriverError("refused", `Device ${gatewayDeviceId} refused the request`);
    }
  }
}

function createTimeoutError(gatewayDeviceId: string): DriverError {
  return new DriverError("timeout", `Device ${gatewayDeviceId} did not answer`);
}

async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) {
    await once(signal, "abort");
  }
}
