import { formatDeviceName, formatFloorName, formatRoomName, formatSpaceName, getSpaceIconName } from "@innlatch/domain";
import { partition } from "es-toolkit";
import { compileTemplate, type Notice } from "../../web-pages/templates";
import type { StayDeviceAccess } from "../grants/stay-access";
import { renderRowList, type RowContent } from "./row-content";

const renderSection = compileTemplate<{ heading: string; doorList: string; notice: Notice | null }>(/* html */ `
  <section class="stack" aria-label="<%= it.heading %>">
    <h2><%= it.heading %></h2>
    <%~ it.renderNotice(it.notice) %>
    <%~ it.doorList %>
  </section>
`);

function hasInstalledKeycode({ keycodeIds, lockKeycodes }: StayDeviceAccess): boolean {
  return lockKeycodes.some(({ keycodeId, isInstalled }) => isInstalled && keycodeIds.includes(keycodeId));
}

/** The name of the door's space, unless `locks` has several doors in that space. */
function formatDoorName({ device }: StayDeviceAccess, locks: StayDeviceAccess[]): string {
  const hasSeveralDoors = locks.filter((lock) => lock.device.spaceId === device.spaceId).length > 1;
  return hasSeveralDoors
    ? formatDeviceName(device)
    : formatSpaceName({ name: device.spaceName, kind: device.spaceKind });
}

/** The name of the stay's room, if it has locks and no keycode is meant to open any of them. */
function findExcludedRoomName(locks: StayDeviceAccess[]): string | undefined {
  const roomLocks = locks.filter(({ device }) => device.spaceKind === "room");
  return roomLocks.every(({ keycodeIds }) => keycodeIds.length === 0) ? roomLocks[0]?.device.spaceName : undefined;
}

function getDoorNotice(
  readyCount: number,
  waitingDoorNames: string[],
  excludedRoomName: string | undefined,
): Notice | null {
  if (waitingDoorNames.length > 0) {
    const doorNames = new Intl.ListFormat("en-GB", { type: "disjunction" }).format(waitingDoorNames);
    return { tone: "warning", message: `Your code doesn't open ${doorNames} yet. The front desk can let you in.` };
  }
  if (readyCount === 0) {
    return { tone: "warning", message: "You have no working door code at the moment. Please ask at the front desk." };
  }
  if (excludedRoomName !== undefined) {
    const message = `Your code doesn't open ${formatRoomName(excludedRoomName)} at the moment. Please ask at the front desk.`;
    return { tone: "warning", message };
  }
  return null;
}

/** Lists only the doors that the guest may open and whose lock has confirmed the code. */
export function renderDoorSection(accessList: StayDeviceAccess[]): string {
  const locks = accessList.filter(({ device }) => device.type === "lock");
  if (locks.length === 0) {
    return "";
  }
  const allowedLocks = locks.filter(({ keycodeIds }) => keycodeIds.length > 0);
  const [readyLocks, waitingLocks] = partition(allowedLocks, hasInstalledKeycode);

  const doors = readyLocks.map((lock): RowContent => ({
    iconName: `${getSpaceIconName({ name: lock.device.spaceName, kind: lock.device.spaceKind })}-outline`,
    tone: "primary",
    title: formatDoorName(lock, locks),
    caption: lock.floor === null ? null : formatFloorName(lock.floor),
  }));
  const waitingDoorNames = waitingLocks.map((lock) => formatDoorName(lock, locks));
  return renderSection({
    heading: doors.length > 0 ? "Your code opens" : "Your door code",
    doorList: renderRowList(doors),
    notice: getDoorNotice(doors.length, waitingDoorNames, findExcludedRoomName(locks)),
  });
}
