import { NODE_STATUS_DEAD, type NodeState, type ScalarValue, type ValueId, type ValueMetadata } from "./zwave-messages";
import { VALUES } from "./zwave-values";

/** The values that a power cut, a new battery or a person can change while the node is unreachable. */
const VOLATILE_VALUES = [
  VALUES.currentLockMode,
  VALUES.currentSwitchState,
  VALUES.currentDimmerLevel,
  VALUES.thermostatMode,
  VALUES.heatingSetpoint,
  VALUES.coolingSetpoint,
  VALUES.batteryLevel,
];

export interface SlotCapabilities {
  slotCount: number;
  credentialType: number;
  /** True for the User Credential command class, false for the older User Code command class. */
  usesUserCredential: boolean;
}

export interface CachedValue {
  readonly valueId: ValueId;
  value: ScalarValue;
  metadata: ValueMetadata;
  /** True while a command runs. Z-Wave JS then emits the target as the current value, whether or not it is reached. */
  isIgnoringEvents: boolean;
  /** True when the value may be such an assumption, or outdated, and should be polled. */
  isUnverified: boolean;
}

function formatValueKey({ endpoint, commandClass, property, propertyKey = "" }: ValueId): string {
  return `${endpoint}/${commandClass}/${property}/${propertyKey}`;
}

/** The driver's copy of one node's state. It holds only numbers and booleans, never a code. */
export class ZwaveNode {
  readonly nodeId: number;
  /** Includes the home id, so that a replacement controller's node 2 is not taken for the old controller's node 2. */
  readonly deviceIdPrefix: string;
  readonly canSleep: boolean;
  isDead = false;
  isReady: boolean;
  slotCapabilities: SlotCapabilities | null = null;
  /** The thermostat mode that each endpoint had before the driver turned it off. */
  readonly resumeModesByEndpoint = new Map<number, number>();
  private readonly values = new Map<string, CachedValue>();

  constructor(homeId: number, state: NodeState) {
    this.nodeId = state.nodeId;
    this.deviceIdPrefix = `zwave-${homeId.toString(16).padStart(8, "0")}-${state.nodeId}`;
    this.canSleep = state.canSleep;
    this.isReady = state.ready;
    for (const { value, metadata, ...valueId } of state.values) {
      Object.assign(this.getOrCreateValue(valueId), { value, metadata });
    }
    if (state.status === NODE_STATUS_DEAD) {
      this.markDead();
    }
  }

  get isOnline(): boolean {
    return this.isReady && !this.isDead;
  }

  /** A node does not repeat the reports that were lost meanwhile, so its state is polled once it is alive again. */
  markDead(): void {
    this.isDead = true;
    for (const endpoint of this.listEndpoints()) {
      for (const cachedValue of VOLATILE_VALUES.flatMap(
        (selector) => this.findValue({ ...selector, endpoint }) ?? [],
      )) {
        cachedValue.isUnverified = true;
      }
    }
  }

  listEndpoints(): number[] {
    return [...new Set(this.listValues().map(({ valueId }) => valueId.endpoint))];
  }

  findValue(valueId: ValueId): CachedValue | undefined {
    return this.values.get(formatValueKey(valueId));
  }

  getOrCreateValue(valueId: ValueId): CachedValue {
    const cachedValue = this.findValue(valueId) ?? {
      valueId,
      value: undefined,
      metadata: {},
      isIgnoringEvents: false,
      isUnverified: false,
    };
    this.values.set(formatValueKey(valueId), cachedValue);
    return cachedValue;
  }

  listValues(): CachedValue[] {
    return [...this.values.values()];
  }
}
