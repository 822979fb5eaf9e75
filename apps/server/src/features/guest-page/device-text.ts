import type { OperationError } from "@innlatch/contracts";
import { DEVICE_ICON_NAMES, formatInlineDeviceName } from "@innlatch/domain";
import type { CommandRow } from "../commands/command-repository";
import type { DeviceRow } from "../devices/device-repository";
import type { RowContent } from "./row-content";
import type { TemperatureLimits } from "./setpoint-steps";

export function formatTemperature(temperatureC: number): string {
  return temperatureC.toLocaleString("en-US", { maximumFractionDigits: 1 });
}

function getStateCaption({ online, state }: DeviceRow): string | null {
  if (!online) {
    return "Offline";
  }
  if (state.ambientTemperatureC !== undefined) {
    return `Room is ${formatTemperature(state.ambientTemperatureC)} °C`;
  }
  if (state.isOn === undefined) {
    return null;
  }
  return state.isOn ? "On" : "Off";
}

function getCommandCaption({ action, params, result }: CommandRow): string {
  if (params.temperatureC !== undefined) {
    return result === "done" ? `Set to ${params.temperatureC} °C` : `Setting ${params.temperatureC} °C…`;
  }
  const position = action === "turn_on" ? "on" : "off";
  return result === "done" ? `Turned ${position}` : `Turning ${position}…`;
}

function getBadge({ type, online, state }: DeviceRow): Pick<RowContent, "iconName" | "tone"> {
  if (!online) {
    return { iconName: "cloud-offline-outline", tone: "neutral" };
  }
  if (type !== "thermostat" && !state.isOn) {
    return { iconName: `${DEVICE_ICON_NAMES[type]}-outline`, tone: "neutral" };
  }
  return { iconName: DEVICE_ICON_NAMES[type], tone: type === "light" ? "warning" : "primary" };
}

/** `command` is the guest's latest command for this device. */
export function describeDevice(device: DeviceRow, command: CommandRow | undefined): RowContent {
  const content = { ...getBadge(device), title: device.name, caption: getStateCaption(device) };
  if (command === undefined || command.result === "failed") {
    return content;
  }
  return {
    ...content,
    caption: getCommandCaption(command),
    statusTone: command.result === "done" ? "success" : "primary",
  };
}

function describeError(error: OperationError | null, limits: TemperatureLimits): string {
  switch (error) {
    case "timeout":
      return "It didn't answer in time.";
    case "device_offline":
    case "unknown_device":
      return "It's offline.";
    case "gateway_offline":
      return "The hotel's controls are offline.";
    case "out_of_range":
      return `Choose ${limits.guestMinTemperatureC} to ${limits.guestMaxTemperatureC} °C.`;
    default:
      return "It didn't accept the change.";
  }
}

export function describeFailure(device: DeviceRow, command: CommandRow, limits: TemperatureLimits): string {
  const { action, params, error } = command;
  const setpoint = params.temperatureC === undefined ? "the temperature" : `${params.temperatureC} °C`;
  const position = action === "turn_on" ? "on" : "off";
  const attempt =
    action === "set_temperature" ? `set ${setpoint}` : `turn ${position} the ${formatInlineDeviceName(device.name)}`;
  return `Couldn't ${attempt}. ${describeError(error, limits)}`;
}
