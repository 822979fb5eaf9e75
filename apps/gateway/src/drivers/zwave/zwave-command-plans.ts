import type { DeviceCommand } from "@innlatch/contracts/gateway";
import { findSetpoint, getActiveThermostatMode, isFahrenheit, parseIsLocked, type ZwaveDevice } from "./zwave-devices";
import { DIMMER_LEVEL, LOCK_MODE, THERMOSTAT_MODE, VALUES, type ValueSelector } from "./zwave-values";

/** In the thermostat's own unit. */
const SETPOINT_TOLERANCE = 0.5;

/** The value that a command writes, and the value that shows whether the device executed it. */
export interface CommandPlan {
  target: ValueSelector;
  targetValue: number | boolean;
  current: ValueSelector;
  isConfirmed(currentValue: number | boolean): boolean;
}

function planLockCommand(shouldLock: boolean): CommandPlan {
  return {
    target: VALUES.targetLockMode,
    targetValue: shouldLock ? LOCK_MODE.secured : LOCK_MODE.unsecured,
    current: VALUES.currentLockMode,
    isConfirmed: (mode) => parseIsLocked(mode) === shouldLock,
  };
}

function planPowerCommand(device: ZwaveDevice, shouldTurnOn: boolean): CommandPlan | null {
  function isConfirmed(currentValue: number | boolean): boolean {
    return Boolean(currentValue) === shouldTurnOn;
  }

  switch (device.kind) {
    case "switch":
      return {
        target: VALUES.targetSwitchState,
        targetValue: shouldTurnOn,
        current: VALUES.currentSwitchState,
        isConfirmed,
      };
    case "dimmer": {
      const targetValue = shouldTurnOn ? DIMMER_LEVEL.restorePrevious : DIMMER_LEVEL.off;
      return { target: VALUES.targetDimmerLevel, targetValue, current: VALUES.currentDimmerLevel, isConfirmed };
    }
    case "ac": {
      const targetValue = shouldTurnOn ? getActiveThermostatMode(device) : THERMOSTAT_MODE.off;
      return { target: VALUES.thermostatMode, targetValue, current: VALUES.thermostatMode, isConfirmed };
    }
    default:
      return null;
  }
}

function planSetpointCommand(device: ZwaveDevice, temperatureC: number): CommandPlan | null {
  const setpoint = findSetpoint(device);
  if (device.kind !== "thermostat" || !setpoint) {
    return null;
  }
  const targetValue = isFahrenheit(setpoint) ? Math.round(temperatureC * 1.8 + 32) : temperatureC;
  return {
    target: setpoint.valueId,
    targetValue,
    current: setpoint.valueId,
    isConfirmed: (currentValue) => Math.abs(Number(currentValue) - targetValue) < SETPOINT_TOLERANCE,
  };
}

/** Returns null when the device does not support the command. */
export function planCommand(device: ZwaveDevice, command: DeviceCommand): CommandPlan | null {
  switch (command.action) {
    case "lock":
    case "unlock":
      return device.kind === "lock" ? planLockCommand(command.action === "lock") : null;
    case "turn_on":
    case "turn_off":
      return planPowerCommand(device, command.action === "turn_on");
    case "set_temperature":
      return planSetpointCommand(device, command.temperatureC);
  }
}
