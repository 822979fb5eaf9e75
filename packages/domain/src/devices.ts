export const DEVICE_TYPES = ["lock", "thermostat", "light", "ac", "socket"] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export const DEFAULT_DEVICE_NAMES: Record<DeviceType, string> = {
  lock: "Door",
  thermostat: "Thermostat",
  light: "Light",
  ac: "Air conditioning",
  socket: "Socket",
};
