import type { DeviceType } from "./devices";
import type { SpaceKind } from "./spaces";

// The names in this module are Ionicons names without the "-outline" suffix.

export const DEVICE_ICON_NAMES = {
  lock: "lock-closed",
  thermostat: "thermometer",
  light: "bulb",
  ac: "snow",
  socket: "power",
} as const satisfies Record<DeviceType, string>;

/** The first matching pattern applies. */
const COMMON_AREA_ICONS = [
  { iconName: "barbell", namePattern: /\b(gym|fitness)/i },
  { iconName: "flame", namePattern: /\b(sauna|steam)/i },
  { iconName: "water", namePattern: /pool\b|\b(spa|hot tub)\b/i },
  { iconName: "bicycle", namePattern: /\b(bike|bicycle|cycle)/i },
  { iconName: "car", namePattern: /\b(garage|parking|car park)/i },
  { iconName: "shirt", namePattern: /\blaundry/i },
  { iconName: "briefcase", namePattern: /\b(luggage|meeting|office)/i },
  { iconName: "restaurant", namePattern: /\b(kitchen|restaurant|dining|breakfast)/i },
  { iconName: "cafe", namePattern: /\b(lounge|bar\b|caf[eé])/i },
  { iconName: "leaf", namePattern: /\b(garden|terrace|courtyard|roof)/i },
] as const;

export type SpaceIconName = (typeof COMMON_AREA_ICONS)[number]["iconName"] | "bed" | "business";

export function getSpaceIconName(space: { name: string; kind: SpaceKind }): SpaceIconName {
  if (space.kind === "room") {
    return "bed";
  }
  return COMMON_AREA_ICONS.find(({ namePattern }) => namePattern.test(space.name))?.iconName ?? "business";
}
