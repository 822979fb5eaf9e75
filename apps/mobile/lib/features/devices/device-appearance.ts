import type { Device } from "@innlatch/contracts";
import { DEVICE_ICON_NAMES, type DeviceType } from "@innlatch/domain";
import type { Tone } from "@/lib/theme";
import type { IconName } from "@/lib/ui";

export const DEVICE_TYPE_LABELS: Record<DeviceType, string> = {
  lock: "Lock",
  thermostat: "Thermostat",
  light: "Light",
  ac: "Air conditioning",
  socket: "Socket",
};

export interface DeviceAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function getDeviceIcon(type: DeviceType): IconName {
  return `${DEVICE_ICON_NAMES[type]}-outline`;
}

/** The last reported state, whether or not the device is reachable now. */
export function getStateAppearance({ type, state }: Pick<Device, "type" | "state">): DeviceAppearance {
  const icon = DEVICE_ICON_NAMES[type];
  if (state.isJammed) {
    return { label: "Jammed", icon: "warning", tone: "danger" };
  }
  if (state.isLocked !== undefined) {
    return state.isLocked
      ? { label: "Locked", icon, tone: "success" }
      : { label: "Unlocked", icon: "lock-open", tone: "warning" };
  }
  if (type === "thermostat" && state.temperatureC !== undefined) {
    return { label: `Set to ${state.temperatureC} °C`, icon, tone: "primary" };
  }
  if (state.isOn) {
    return { label: "On", icon, tone: type === "light" ? "warning" : "primary" };
  }
  return { label: state.isOn === false ? "Off" : "State unknown", icon: getDeviceIcon(type), tone: "neutral" };
}

export function getDeviceAppearance(device: Device): DeviceAppearance {
  if (device.online) {
    return getStateAppearance(device);
  }
  return {
    label: device.lastSeenAt === null ? "Not seen yet" : "Offline",
    icon: "cloud-offline-outline",
    tone: "neutral",
  };
}

export function formatSignalStrength(rssiDbm: number): string {
  return `−${Math.abs(rssiDbm)} dBm`;
}
