import type { ValueId } from "./zwave-messages";

export const COMMAND_CLASS = {
  binarySwitch: 37,
  multilevelSwitch: 38,
  multilevelSensor: 49,
  meter: 50,
  thermostatMode: 64,
  thermostatSetpoint: 67,
  doorLock: 98,
  userCode: 99,
  notification: 113,
  battery: 128,
  userCredential: 131,
};

/** A value id without its endpoint. */
export type ValueSelector = Omit<ValueId, "endpoint">;

export const VALUES = {
  currentLockMode: { commandClass: COMMAND_CLASS.doorLock, property: "currentMode" },
  targetLockMode: { commandClass: COMMAND_CLASS.doorLock, property: "targetMode" },
  lockState: { commandClass: COMMAND_CLASS.notification, property: "Access Control", propertyKey: "Lock state" },
  currentSwitchState: { commandClass: COMMAND_CLASS.binarySwitch, property: "currentValue" },
  targetSwitchState: { commandClass: COMMAND_CLASS.binarySwitch, property: "targetValue" },
  currentDimmerLevel: { commandClass: COMMAND_CLASS.multilevelSwitch, property: "currentValue" },
  targetDimmerLevel: { commandClass: COMMAND_CLASS.multilevelSwitch, property: "targetValue" },
  thermostatMode: { commandClass: COMMAND_CLASS.thermostatMode, property: "mode" },
  heatingSetpoint: { commandClass: COMMAND_CLASS.thermostatSetpoint, property: "setpoint", propertyKey: 1 },
  coolingSetpoint: { commandClass: COMMAND_CLASS.thermostatSetpoint, property: "setpoint", propertyKey: 2 },
  airTemperature: { commandClass: COMMAND_CLASS.multilevelSensor, property: "Air temperature" },
  consumedKwh: { commandClass: COMMAND_CLASS.meter, property: "value", propertyKey: 65537 },
  /** Version 1 meters report no rate type. */
  unspecifiedKwh: { commandClass: COMMAND_CLASS.meter, property: "value", propertyKey: 65536 },
  batteryLevel: { commandClass: COMMAND_CLASS.battery, property: "level" },
} satisfies Record<string, ValueSelector>;

export const LOCK_MODE = { unsecured: 0, unknown: 254, secured: 255 };
export const LOCK_STATE = { idle: 0, jammed: 11 };
export const THERMOSTAT_MODE = { off: 0, cool: 2 };
export const DIMMER_LEVEL = { off: 0, restorePrevious: 255 };
