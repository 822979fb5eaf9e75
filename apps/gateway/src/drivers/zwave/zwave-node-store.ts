import { LOW_BATTERY_PCT } from "@innlatch/domain";
import type { Logger } from "pino";
import { z } from "zod";
import type { ReportPublisher } from "../report-publisher";
import type { ZwaveClient } from "./zwave-client";
import { createDeviceReport, listNodeDevices, type ZwaveDevice } from "./zwave-devices";
import { parseDoorEvent } from "./zwave-door-events";
import type { NetworkState, NodeEvent, NodeState, NotificationArgs, ScalarValue, ValueId } from "./zwave-messages";
import { type CachedValue, ZwaveNode } from "./zwave-node";
import { fetchSlotCapabilities } from "./zwave-slot-capabilities";
import { COMMAND_CLASS, LOCK_MODE, LOCK_STATE, VALUES } from "./zwave-values";

const LOCK_MODE_ID = { ...VALUES.currentLockMode, endpoint: 0 };
const LOCK_STATE_ID = { ...VALUES.lockState, endpoint: 0 };
const BATTERY_LEVEL_ID = { ...VALUES.batteryLevel, endpoint: 0 };

function findLock(node: ZwaveNode): ZwaveDevice | undefined {
  return listNodeDevices(node).find((device) => device.kind === "lock");
}

/** Mirrors the nodes of the connected Z-Wave JS server and reports their changes. It is empty while disconnected. */
export class ZwaveNodeStore {
  private readonly nodes = new Map<number, ZwaveNode>();
  private readonly devices = new Map<string, ZwaveDevice>();
  /** Locks whose first report waits for their slot count. */
  private readonly initializingLocks = new Set<ZwaveNode>();
  private homeId = 0;

  constructor(
    private readonly client: ZwaveClient,
    private readonly publisher: ReportPublisher,
    private readonly logger: Logger,
  ) {}

  listNodes(): ZwaveNode[] {
    return [...this.nodes.values()];
  }

  getOnlineDevice(gatewayDeviceId: string): ZwaveDevice {
    const device = this.devices.get(gatewayDeviceId);
    if (!device?.node.isOnline || !this.isCurrent(device.node)) {
      throw this.publisher.createUnavailableError(gatewayDeviceId);
    }
    return device;
  }

  loadNetwork({ controller, nodes }: NetworkState): void {
    this.homeId = controller.homeId;
    for (const nodeState of nodes) {
      this.addNode(nodeState);
    }
  }

  removeAllNodes(): void {
    this.nodes.clear();
    this.publisher.reportOffline();
  }

  addNode(state: NodeState): void {
    const node = new ZwaveNode(this.homeId, state);
    this.nodes.set(node.nodeId, node);
    if (findLock(node)) {
      void this.initializeLock(node);
    } else {
      this.reportNode(node);
    }
  }

  removeNode(nodeId: number): void {
    const devices = [...this.devices.values()].filter(({ node }) => node.nodeId === nodeId);
    this.nodes.delete(nodeId);
    this.publisher.reportOffline(devices.map((device) => device.gatewayDeviceId));
  }

  applyNodeEvent(event: NodeEvent): void {
    const node = this.nodes.get(event.nodeId);
    if (!node) {
      return;
    }

    switch (event.event) {
      case "dead":
        node.markDead();
        break;
      case "alive":
        node.isDead = false;
        break;
      case "interview started":
        node.isReady = false;
        break;
      case "metadata updated": {
        const { metadata, ...valueId } = event.args;
        node.getOrCreateValue(valueId).metadata = metadata;
        break;
      }
      case "notification":
        this.applyNotification(node, event.ccId, event.args);
        break;
      default: {
        const { newValue, ...valueId } = event.args;
        this.applyValueEvent(node, valueId, newValue);
      }
    }
    this.reportNode(node);
  }

  storeValue(node: ZwaveNode, cachedValue: CachedValue, value: ScalarValue): void {
    const hasChanged = cachedValue.value !== undefined && cachedValue.value !== value;
    cachedValue.value = value;
    if (hasChanged && cachedValue === node.findValue(LOCK_MODE_ID) && value === LOCK_MODE.secured) {
      this.clearJam(node);
    }
    this.reportNode(node);
  }

  private async initializeLock(node: ZwaveNode): Promise<void> {
    node.getOrCreateValue(LOCK_MODE_ID).isUnverified = true;
    this.initializingLocks.add(node);
    try {
      node.slotCapabilities = await fetchSlotCapabilities(this.client, node.nodeId);
    } catch (error) {
      this.logger.warn({ err: error, nodeId: node.nodeId }, "Failed to read the lock's slot capabilities");
    }
    this.initializingLocks.delete(node);
    this.reportNode(node);
  }

  private applyValueEvent(node: ZwaveNode, valueId: ValueId, value: ScalarValue): void {
    const cachedValue = node.getOrCreateValue(valueId);
    if (cachedValue.isIgnoringEvents) {
      return;
    }
    this.storeValue(node, cachedValue, value);

    const isJam = cachedValue === node.findValue(LOCK_STATE_ID) && value === LOCK_STATE.jammed;
    const lock = findLock(node);
    if (isJam && lock) {
      this.publisher.reportDoorEvent({ gatewayDeviceId: lock.gatewayDeviceId, action: "jam", slotIndex: null });
    }
  }

  private applyNotification(node: ZwaveNode, commandClass: number, notification: NotificationArgs): void {
    if (commandClass === COMMAND_CLASS.battery) {
      // A low-battery warning carries no level, and Z-Wave JS keeps the previous one.
      const battery = node.getOrCreateValue(BATTERY_LEVEL_ID);
      battery.value = Math.min(Number(battery.value ?? LOW_BATTERY_PCT), LOW_BATTERY_PCT);
    } else if (commandClass === COMMAND_CLASS.notification) {
      const lock = findLock(node);
      const doorEvent = lock && parseDoorEvent(lock.gatewayDeviceId, notification);
      if (doorEvent) {
        this.publisher.reportDoorEvent(doorEvent);
      }
    }
  }

  /** Many locks never report the end of a jam. Z-Wave JS's cache is reset too, or a reconnect would restore it. */
  private clearJam(node: ZwaveNode): void {
    const lockState = node.findValue(LOCK_STATE_ID);
    if (lockState?.value !== LOCK_STATE.jammed) {
      return;
    }
    lockState.value = LOCK_STATE.idle;
    const { nodeId } = node;
    this.client
      .sendRequest({ command: "node.manually_idle_notification_value", nodeId, valueId: LOCK_STATE_ID }, z.unknown())
      .catch((error: unknown) => this.logger.warn({ err: error, nodeId }, "Failed to reset the jam in Z-Wave JS"));
  }

  /** False for a node that was replaced or removed while a request to it was in flight. */
  private isCurrent(node: ZwaveNode): boolean {
    return this.nodes.get(node.nodeId) === node;
  }

  private reportNode(node: ZwaveNode): void {
    if (!this.isCurrent(node) || this.initializingLocks.has(node)) {
      return;
    }
    for (const device of listNodeDevices(node)) {
      this.devices.set(device.gatewayDeviceId, device);
      this.publisher.reportDevice(createDeviceReport(device));
    }
  }
}
