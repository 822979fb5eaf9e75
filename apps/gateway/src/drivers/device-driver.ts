import type { CommandError, DoorEventAction } from "@innlatch/contracts";
import type { DeviceCommand, DeviceReport } from "@innlatch/contracts/gateway";

/** An expected hardware failure. `message` must not contain a keycode. */
export class DriverError extends Error {
  constructor(
    readonly code: CommandError,
    message: string,
  ) {
    super(message);
    this.name = "DriverError";
  }
}

export interface DoorEvent {
  gatewayDeviceId: string;
  action: DoorEventAction;
  /** The slot whose code was entered, for `keypad_entry`. */
  slotIndex: number | null;
}

export interface DriverListener {
  /** Called with the device's complete state on discovery and after each change. */
  onDeviceReport(report: DeviceReport): void;
  onDoorEvent(event: DoorEvent): void;
}

/** Each method resolves only after the lock has answered, and otherwise rejects with a DriverError. */
export interface LockSlotDriver {
  isSlotOccupied(gatewayDeviceId: string, slotIndex: number): Promise<boolean>;
  /** The last two digits of the slot's code, "" when the lock does not reveal them, or null for an empty slot. */
  readCodeSuffix(gatewayDeviceId: string, slotIndex: number): Promise<string | null>;
  /** Overwrites the slot, so the caller must own it. Repeating a write with the same code succeeds. */
  writeSlot(gatewayDeviceId: string, slotIndex: number, code: string): Promise<void>;
  /** Clearing an empty slot succeeds. */
  clearSlot(gatewayDeviceId: string, slotIndex: number): Promise<void>;
}

/** One hardware protocol. The gateway routes each gatewayDeviceId to the driver that reported it. */
export interface DeviceDriver {
  /** Identifies the driver in logs. */
  readonly name: string;
  /** Null when the protocol has no locks. */
  readonly lockSlots: LockSlotDriver | null;
  /** Returns immediately. The driver connects and reconnects in the background until `stop`. */
  start(listener: DriverListener): void;
  stop(): Promise<void>;
  /**
   * Resolves after the device has confirmed the new state and that state has been reported to the listener.
   * `signal` aborts at the command's expiry: a command that has not been transmitted by then is dropped and rejects
   * with `timeout`, while one that has been transmitted settles with its real outcome, however late.
   */
  executeCommand(gatewayDeviceId: string, command: DeviceCommand, signal: AbortSignal): Promise<void>;
}
