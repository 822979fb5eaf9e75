import { formatSpaceName, type SpaceKind } from "./spaces";

export const DEVICE_TYPES = ["lock", "thermostat", "light", "ac", "socket"] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export const DEFAULT_DEVICE_NAMES: Record<DeviceType, string> = {
  lock: "Door",
  thermostat: "Thermostat",
  light: "Light",
  ac: "Air conditioning",
  socket: "Socket",
};

/** A capitalized word, as opposed to an acronym such as "TV". */
const CAPITALIZED_WORD_PATTERN = /^\p{Lu}\p{Ll}+(?= |$)/u;

/** Returns a device's name as it reads after other words: "ceiling light", but "TV socket". */
export function formatInlineDeviceName(name: string): string {
  return name.replace(CAPITALIZED_WORD_PATTERN, (word) => word.toLowerCase());
}

/** Returns "Room 203 door" or "Gym door". A name that already contains the name of its space is unchanged. */
export function formatDeviceName(device: { name: string; spaceName: string; spaceKind: SpaceKind }): string {
  const spaceName = formatSpaceName({ name: device.spaceName, kind: device.spaceKind });
  const hasSpaceName = ` ${device.name} `.toLowerCase().includes(` ${spaceName} `.toLowerCase());
  return hasSpaceName ? device.name : `${spaceName} ${formatInlineDeviceName(device.name)}`;
}

/** A relay cannot report which load it switches, so any of these types fits it. */
const RELAY_DEVICE_TYPES: readonly DeviceType[] = ["light", "ac", "socket"];

export function listCompatibleDeviceTypes(reportedType: DeviceType): readonly DeviceType[] {
  return RELAY_DEVICE_TYPES.includes(reportedType) ? RELAY_DEVICE_TYPES : [reportedType];
}
