import { NODE_STATUS_DEAD, type NodeState, type ScalarValue, type ValueId, type ValueMetadata } from "./zwave-messages";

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
  /** True when the value may be such an assumption and should be polled. */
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
  isDead: boolean;
  isReady: boolean;
  slotCapabilities: SlotCapabilities | null = null;
  /** The thermostat mode that each endpoint had before the driver turned it off. */
  readonly resumeModesByEndpoint = new Map<number, number>();
  private readonly values = new Map<string, CachedValue>();

  constructor(homeId: number, state: NodeState) {
    this.nodeId = state.nodeId;
    this.deviceIdPrefix = `zwave-${homeId.toString(16).padStart(8, "0")}-${state.nodeId}`;
    this.canSleep = state.canSleep;
    this.isDead = state.status === NODE_STATUS_DEAD;
    this.isReady = state.ready;
    for (const { value, metadata, ...valueId } of state.values) {
      Object.assign(this.getOrCreateValue(valueId), { value, metadata });
    }
  }

  get isOnline(): boolean {
    return this.isReady && !this.isDead;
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
