import type { DeviceState } from "@innlatch/contracts";
import type { DeviceReport } from "@innlatch/contracts/gateway";
import type { DeviceType } from "@innlatch/domain";
import { getRelayType } from "../relay-type";
import type { ScalarValue } from "./zwave-messages";
import type { CachedValue, ZwaveNode } from "./zwave-node";
import { LOCK_MODE, LOCK_STATE, THERMOSTAT_MODE, VALUES, type ValueSelector } from "./zwave-values";

type DeviceKind = "lock" | "ac" | "thermostat" | "dimmer" | "switch";

/** One function of a node's endpoint. An air conditioner with a setpoint is two devices: `ac` and `thermostat`. */
export interface ZwaveDevice {
  gatewayDeviceId: string;
  kind: DeviceKind;
  node: ZwaveNode;
  endpoint: number;
  /** True for an endpoint's first device only, so that a shared meter is counted once. */
  ownsMeter: boolean;
}

type NodeEndpoint = Pick<ZwaveDevice, "node" | "endpoint">;

function findDeviceValue({ node, endpoint }: NodeEndpoint, selector: ValueSelector): CachedValue | undefined {
  return node.findValue({ ...selector, endpoint });
}

/** The setpoint that applies in the thermostat's current mode. */
export function findSetpoint(device: NodeEndpoint): CachedValue | undefined {
  const heatingSetpoint = findDeviceValue(device, VALUES.heatingSetpoint);
  const coolingSetpoint = findDeviceValue(device, VALUES.coolingSetpoint);
  const isCooling = getActiveThermostatMode(device) === THERMOSTAT_MODE.cool;
  return isCooling ? (coolingSetpoint ?? heatingSetpoint) : (heatingSetpoint ?? coolingSetpoint);
}

/** The current mode or, while the device is off, the mode that turning it on selects. */
export function getActiveThermostatMode(device: NodeEndpoint): number {
  const mode = findDeviceValue(device, VALUES.thermostatMode)?.value;
  if (typeof mode === "number" && mode !== THERMOSTAT_MODE.off) {
    return mode;
  }
  return device.node.resumeModesByEndpoint.get(device.endpoint) ?? THERMOSTAT_MODE.cool;
}

function listDeviceKinds(endpoint: NodeEndpoint): DeviceKind[] {
  const supportedModes = findDeviceValue(endpoint, VALUES.thermostatMode)?.metadata.states ?? {};
  const candidates: [DeviceKind, boolean][] = [
    ["lock", endpoint.endpoint === 0 && findDeviceValue(endpoint, VALUES.currentLockMode) !== undefined],
    ["ac", THERMOSTAT_MODE.cool in supportedModes],
    ["thermostat", findSetpoint(endpoint) !== undefined],
    ["dimmer", findDeviceValue(endpoint, VALUES.currentDimmerLevel) !== undefined],
    ["switch", findDeviceValue(endpoint, VALUES.currentSwitchState) !== undefined],
  ];
  return candidates.filter(([, isSupported]) => isSupported).map(([kind]) => kind);
}

export function listNodeDevices(node: ZwaveNode): ZwaveDevice[] {
  return node.listEndpoints().flatMap((endpoint) => {
    const endpointSuffix = endpoint === 0 ? "" : `.${endpoint}`;
    return listDeviceKinds({ node, endpoint }).map((kind, index) => ({
      gatewayDeviceId: `${node.deviceIdPrefix}${endpointSuffix}-${kind}`,
      kind,
      node,
      endpoint,
      ownsMeter: index === 0,
    }));
  });
}

/** Every mode other than `secured` and `unknown` is a variant of unsecured. */
export function parseIsLocked(mode: ScalarValue): boolean | undefined {
  return mode === undefined || mode === LOCK_MODE.unknown ? undefined : mode === LOCK_MODE.secured;
}

export function isFahrenheit({ metadata }: CachedValue): boolean {
  return metadata.unit === "°F";
}

function readNumber(cachedValue: CachedValue | undefined): number | null {
  return typeof cachedValue?.value === "number" ? cachedValue.value : null;
}

function readIsOn(cachedValue: CachedValue | undefined): boolean | undefined {
  return cachedValue?.value === undefined ? undefined : Boolean(cachedValue.value);
}

/** Fahrenheit readings are rounded to 0.5 °C, which is about their resolution. */
function readCelsius(cachedValue: CachedValue | undefined): number | undefined {
  if (typeof cachedValue?.value !== "number") {
    return undefined;
  }
  return isFahrenheit(cachedValue) ? Math.round(((cachedValue.value - 32) / 1.8) * 2) / 2 : cachedValue.value;
}

function readDeviceState(device: ZwaveDevice): DeviceState {
  switch (device.kind) {
    case "lock":
      return {
        isLocked: parseIsLocked(findDeviceValue(device, VALUES.currentLockMode)?.value),
        isJammed: findDeviceValue(device, VALUES.lockState)?.value === LOCK_STATE.jammed,
      };
    case "thermostat":
      return {
        temperatureC: readCelsius(findSetpoint(device)),
        ambientTemperatureC: readCelsius(findDeviceValue(device, VALUES.airTemperature)),
      };
    case "ac":
      return { isOn: readIsOn(findDeviceValue(device, VALUES.thermostatMode)) };
    case "dimmer":
      return { isOn: readIsOn(findDeviceValue(device, VALUES.currentDimmerLevel)) };
    case "switch":
      return { isOn: readIsOn(findDeviceValue(device, VALUES.currentSwitchState)) };
  }
}

function getDeviceType(kind: DeviceKind, hasMeter: boolean): DeviceType {
  if (kind === "switch") {
    return getRelayType(hasMeter);
  }
  return kind === "dimmer" ? "light" : kind;
}

export function createDeviceReport(device: ZwaveDevice): DeviceReport {
  const { gatewayDeviceId, kind, node } = device;
  const meter = findDeviceValue(device, VALUES.consumedKwh) ?? findDeviceValue(device, VALUES.unspecifiedKwh);
  return {
    gatewayDeviceId,
    type: getDeviceType(kind, meter !== undefined),
    online: node.isOnline,
    state: readDeviceState(device),
    batteryPct: readNumber(node.findValue({ ...VALUES.batteryLevel, endpoint: 0 })),
    rssiDbm: null,
    energyKwh: device.ownsMeter ? readNumber(meter) : null,
    slotCount: kind === "lock" ? (node.slotCapabilities?.slotCount ?? null) : null,
  };
}
