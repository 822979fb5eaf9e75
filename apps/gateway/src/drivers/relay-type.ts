import type { DeviceType } from "@innlatch/domain";

/** A relay cannot know its load, so this is only a default: the admin may add it as a light, a socket or an ac. */
export function getRelayType(hasMeter: boolean): DeviceType {
  return hasMeter ? "socket" : "light";
}
