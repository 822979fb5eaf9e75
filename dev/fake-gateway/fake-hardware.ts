import type { DoorEventAction } from "@innlatch/contracts";
import { DriverError, type DoorEvent, type DriverListener } from "@innlatch/gateway/drivers/device-driver";
import {
  applyDevicePatch,
  computeConsumptionKwh,
  createDeviceReport,
  createFakeDevice,
  type FakeDevice,
  type FakeDevicePatch,
  type NewFakeDevice,
} from "./fake-device";
import { appendToHardwareFile, loadHardwareFile } from "./hardware-file";

export const AUTO_LOCK_DELAY_MS = 8000;

/** Simulated devices and the physical actions on them. They keep working while no gateway is listening. */
export class FakeHardware {
  protected listener: DriverListener | null = null;
  private readonly devices: Map<string, FakeDevice>;
  private readonly autoLockTimers = new Map<string, NodeJS.Timeout>();
  private bufferedEvents: DoorEvent[] = [];

  /** With `hardwareFile`, the devices and their slots survive a restart of the process. */
  constructor(private readonly options: { hardwareFile?: string } = {}) {
    const { hardwareFile } = options;
    this.devices = hardwareFile === undefined ? new Map<string, FakeDevice>() : loadHardwareFile(hardwareFile);
  }

  /** Keeps an existing device of the same id and type unchanged. */
  addDevice(device: NewFakeDevice): void {
    if (this.findDevice(device.gatewayDeviceId)?.type !== device.type) {
      this.saveDevice(createFakeDevice(device));
    }
  }

  findDevice(gatewayDeviceId: string): FakeDevice | undefined {
    return this.devices.get(gatewayDeviceId);
  }

  getDevice(gatewayDeviceId: string): FakeDevice {
    const device = this.findDevice(gatewayDeviceId);
    if (device === undefined) {
      throw new DriverError("unknown_device", `No simulated device has gatewayDeviceId ${gatewayDeviceId}`);
    }
    return device;
  }

  listDevices(): FakeDevice[] {
    return [...this.devices.values()];
  }

  updateDevice(gatewayDeviceId: string, patch: FakeDevicePatch): void {
    if (patch.state !== undefined) {
      clearTimeout(this.autoLockTimers.get(gatewayDeviceId));
    }
    this.saveDevice(applyDevicePatch(this.getDevice(gatewayDeviceId), patch));
  }

  /** Programs a slot at the lock itself, as a hotel does with a master code. Null clears the slot. */
  setSlotCode(gatewayDeviceId: string, slotIndex: number, code: string | null): void {
    const { [slotIndex]: previousCode, ...otherSlots } = this.getDevice(gatewayDeviceId).slots;
    this.updateDevice(gatewayDeviceId, { slots: code === null ? otherSlots : { ...otherSlots, [slotIndex]: code } });
  }

  /** Returns whether a slot holds `code`. */
  enterKeypadCode(gatewayDeviceId: string, code: string): boolean {
    const slot = Object.entries(this.getDevice(gatewayDeviceId).slots).find(([, slotCode]) => slotCode === code);
    if (slot === undefined) {
      this.emitDoorEvent(gatewayDeviceId, "wrong_code");
      return false;
    }
    this.updateDevice(gatewayDeviceId, { state: { isLocked: false, isJammed: false } });
    this.emitDoorEvent(gatewayDeviceId, "keypad_entry", Number(slot[0]));
    return true;
  }

  /** Locks the door after AUTO_LOCK_DELAY_MS, as a keypad lock does, unless its state changes before then. */
  scheduleAutoLock(gatewayDeviceId: string): void {
    const timer = setTimeout(
      () => this.updateDevice(gatewayDeviceId, { state: { isLocked: true } }),
      AUTO_LOCK_DELAY_MS,
    );
    this.autoLockTimers.set(gatewayDeviceId, timer.unref());
  }

  /** Also clears a jam. */
  turnLockManually(gatewayDeviceId: string, isLocked: boolean): void {
    this.updateDevice(gatewayDeviceId, { state: { isLocked, isJammed: false } });
    this.emitDoorEvent(gatewayDeviceId, isLocked ? "manual_lock" : "manual_unlock");
  }

  /** The lock refuses commands until it is turned manually or opened by keypad. */
  jamLock(gatewayDeviceId: string): void {
    this.updateDevice(gatewayDeviceId, { state: { isJammed: true } });
    this.emitDoorEvent(gatewayDeviceId, "jam");
  }

  resetMeter(gatewayDeviceId: string): void {
    this.updateDevice(gatewayDeviceId, { energyKwh: 0 });
  }

  /** Adds the energy that each switched-on device consumes in `durationMs`. */
  advanceMeters(durationMs: number): void {
    for (const device of this.listDevices()) {
      const consumptionKwh = computeConsumptionKwh(device, durationMs);
      if (device.energyKwh !== null && consumptionKwh > 0) {
        this.updateDevice(device.gatewayDeviceId, { energyKwh: device.energyKwh + consumptionKwh });
      }
    }
  }

  /** Sends the device's report, followed by the door events that it buffered while it was unreachable. */
  protected publishDevice(device: FakeDevice): void {
    this.listener?.onDeviceReport(createDeviceReport(device));
    this.deliverEvents(device);
  }

  private saveDevice(device: FakeDevice): void {
    this.devices.set(device.gatewayDeviceId, device);
    if (this.options.hardwareFile !== undefined) {
      appendToHardwareFile(this.options.hardwareFile, device);
    }
    this.publishDevice(device);
  }

  private emitDoorEvent(gatewayDeviceId: string, action: DoorEventAction, slotIndex: number | null = null): void {
    this.bufferedEvents.push({ gatewayDeviceId, action, slotIndex });
    this.deliverEvents(this.getDevice(gatewayDeviceId));
  }

  private deliverEvents({ gatewayDeviceId, online }: FakeDevice): void {
    if (this.listener === null || !online) {
      return;
    }
    const events = this.bufferedEvents.filter((event) => event.gatewayDeviceId === gatewayDeviceId);
    this.bufferedEvents = this.bufferedEvents.filter((event) => event.gatewayDeviceId !== gatewayDeviceId);
    for (const event of events) {
      this.listener.onDoorEvent(event);
    }
  }
}
