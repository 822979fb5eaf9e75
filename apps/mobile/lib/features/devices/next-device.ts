import type { Device, Space } from "@innlatch/contracts";

type AddedDevice = Pick<Device, "gatewayDeviceId" | "type" | "spaceId" | "spaceName">;
type SpaceSummary = Pick<Space, "id" | "name" | "lockCount">;

/** "lock-101" in room 101 gives "lock-102" for room 102. An id that does not contain the room's number gives "". */
function deriveGatewayDeviceId({ gatewayDeviceId, spaceName }: AddedDevice, nextSpaceName: string): string {
  const tokens = gatewayDeviceId.split(/(\d+)/);
  const matchCount = tokens.filter((token) => token === spaceName).length;
  if (matchCount !== 1 || !/^\d+$/.test(nextSpaceName)) {
    return "";
  }
  return tokens.map((token) => (token === spaceName ? nextSpaceName : token)).join("");
}

/** The form values for a device of the same type in the following space. Spaces with a lock are skipped for a lock. */
export function suggestNextDevice(
  addedDevice: AddedDevice,
  spaces: readonly SpaceSummary[],
): Pick<Device, "spaceId" | "gatewayDeviceId"> {
  const spaceIndex = spaces.findIndex((space) => space.id === addedDevice.spaceId);
  const nextSpace = spaces.slice(spaceIndex + 1).find((space) => addedDevice.type !== "lock" || space.lockCount === 0);
  return nextSpace === undefined
    ? { spaceId: "", gatewayDeviceId: "" }
    : { spaceId: nextSpace.id, gatewayDeviceId: deriveGatewayDeviceId(addedDevice, nextSpace.name) };
}
