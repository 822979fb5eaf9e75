import {
  BatteryCCGet,
  BatteryCCReport,
  NotificationCCGet,
  NotificationCCReport,
  ThermostatMode,
  ThermostatSetpointCCGet,
  ThermostatSetpointCCReport,
  ThermostatSetpointCCSet,
  ThermostatSetpointType,
} from "@zwave-js/cc";
import { CommandClasses } from "@zwave-js/core";
import { ccCaps, type MockNodeBehavior, type MockNodeOptions, type PartialCCCapabilities } from "@zwave-js/testing";

export const ACCESS_CONTROL_NOTIFICATION_TYPE = 6;
export const ACCESS_CONTROL_EVENTS = {
  manualLock: 0x01,
  manualUnlock: 0x02,
  remoteUnlock: 0x04,
  keypadUnlock: 0x06,
  jam: 0x0b,
  userCodeUnlock: 0x22,
  credentialUnlock: 0x24,
  invalidCredential: 0x32,
};

export interface ZwaveNodeProfile {
  capabilities: MockNodeOptions["capabilities"];
  /** Handlers for the commands that Z-Wave JS's default mock behaviors lack. */
  createBehavior?: () => MockNodeBehavior;
}

const VERSION = CommandClasses.Version;
const BINARY_SWITCH = ccCaps({ ccId: CommandClasses["Binary Switch"], version: 2 });

function createLockBehavior(): MockNodeBehavior {
  return {
    handleCC({ ownNodeId: nodeId }, _node, command) {
      if (command instanceof BatteryCCGet) {
        return { action: "sendCC", cc: new BatteryCCReport({ nodeId, level: 80 }) };
      }
      if (command instanceof NotificationCCGet) {
        const { notificationType } = command;
        return { action: "sendCC", cc: new NotificationCCReport({ nodeId, notificationType, notificationEvent: 0 }) };
      }
      return undefined;
    },
  };
}

/** The default behavior refuses every setpoint above the minimum. */
function createSetpointBehavior(): MockNodeBehavior {
  const setpoints = new Map<ThermostatSetpointType, { value: number; scale: number }>();
  return {
    handleCC({ ownNodeId: nodeId }, _node, command) {
      if (command instanceof ThermostatSetpointCCSet) {
        setpoints.set(command.setpointType, { value: command.value, scale: command.scale });
        return { action: "ok" };
      }
      if (command instanceof ThermostatSetpointCCGet) {
        const type = command.setpointType;
        const setpoint = setpoints.get(type);
        return setpoint && { action: "sendCC", cc: new ThermostatSetpointCCReport({ nodeId, type, ...setpoint }) };
      }
      return undefined;
    },
  };
}

function createLockProfile(codeCommandClasses: PartialCCCapabilities[]): ZwaveNodeProfile {
  const commandClasses = [
    VERSION,
    CommandClasses.Battery,
    ccCaps({ ccId: CommandClasses["Door Lock"], version: 4 }),
    ccCaps({
      ccId: CommandClasses.Notification,
      version: 8,
      notificationTypesAndEvents: { [ACCESS_CONTROL_NOTIFICATION_TYPE]: Object.values(ACCESS_CONTROL_EVENTS) },
    }),
    ...codeCommandClasses,
  ];
  return { capabilities: { commandClasses }, createBehavior: createLockBehavior };
}

const THERMOSTAT_COMMAND_CLASSES = [
  VERSION,
  ccCaps({
    ccId: CommandClasses["Thermostat Mode"],
    version: 3,
    supportedModes: [ThermostatMode.Off, ThermostatMode.Heat],
  }),
  ccCaps({
    ccId: CommandClasses["Thermostat Setpoint"],
    version: 3,
    setpoints: { [ThermostatSetpointType.Heating]: { minValue: 5, maxValue: 35, defaultValue: 20, scale: "°C" } },
  }),
  ccCaps({
    ccId: CommandClasses["Multilevel Sensor"],
    version: 11,
    sensors: { 1: { supportedScales: [0] } },
    getValue: () => 19.4,
  }),
];

export const ZWAVE_NODE_PROFILES = {
  userCodeLock: createLockProfile([ccCaps({ ccId: CommandClasses["User Code"], version: 1, numUsers: 30 })]),
  userCodeV2Lock: createLockProfile([
    ccCaps({ ccId: CommandClasses["User Code"], version: 2, numUsers: 20, supportedASCIIChars: "0123456789#*" }),
  ]),
  userCredentialLock: createLockProfile([CommandClasses["User Credential"]]),
  lockWithoutKeypad: createLockProfile([]),
  dimmer: {
    capabilities: {
      commandClasses: [VERSION, ccCaps({ ccId: CommandClasses["Multilevel Switch"], version: 4, defaultValue: 0 })],
    },
  },
  meteredPlug: {
    capabilities: {
      commandClasses: [
        VERSION,
        BINARY_SWITCH,
        ccCaps({ ccId: CommandClasses.Meter, version: 4, getValue: () => 12.5 }),
      ],
    },
  },
  dualRelay: {
    capabilities: {
      commandClasses: [VERSION, BINARY_SWITCH, { ccId: CommandClasses["Multi Channel"], version: 4 }],
      endpoints: [{ commandClasses: [BINARY_SWITCH] }, { commandClasses: [BINARY_SWITCH] }],
    },
  },
  thermostat: { capabilities: { commandClasses: THERMOSTAT_COMMAND_CLASSES }, createBehavior: createSetpointBehavior },
  sleepingThermostat: { capabilities: { isListening: false, commandClasses: THERMOSTAT_COMMAND_CLASSES } },
  fahrenheitAirConditioner: {
    capabilities: {
      commandClasses: [
        VERSION,
        ccCaps({
          ccId: CommandClasses["Thermostat Mode"],
          version: 3,
          supportedModes: [ThermostatMode.Off, ThermostatMode.Heat, ThermostatMode.Cool],
        }),
        ccCaps({
          ccId: CommandClasses["Thermostat Setpoint"],
          version: 3,
          setpoints: {
            [ThermostatSetpointType.Heating]: { minValue: 40, maxValue: 95, defaultValue: 68, scale: "°F" },
            [ThermostatSetpointType.Cooling]: { minValue: 40, maxValue: 95, defaultValue: 77, scale: "°F" },
          },
        }),
      ],
    },
    createBehavior: createSetpointBehavior,
  },
} satisfies Record<string, ZwaveNodeProfile>;

export type ZwaveNodeName = keyof typeof ZWAVE_NODE_PROFILES;
