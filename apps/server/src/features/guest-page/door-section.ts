import { formatDeviceName, formatFloorName, formatSpaceName, getSpaceIconName } from "@innlatch/domain";
import { partition } from "es-toolkit";
import { compileTemplate, type Notice } from "../../web-pages/templates";
import type { StayDeviceAccess } from "../grants/stay-access";
import { renderRowList, type RowContent } from "./row-content";

const renderSection = compileTemplate<{ heading: string; doorList: string; notice: Notice | null }>(/* html */ `
  <section class="stack" aria-label="<%= it.heading %>">
    <h2><%= it.heading %></h2>
    <%~ it.doorList %>
    <%~ it.renderNotice(it.notice) %>
  </section>
`);

function hasInstalledKeycode({ keycodeIds, lockKeycodes }: StayDeviceAccess): boolean {
  return lockKeycodes.some(({ keycodeId, isInstalled }) => isInstalled && keycodeIds.includes(keycodeId));
}

function getDoorNotice(readyCount: number, waitingCount: number): Notice | null {
  if (readyCount === 0) {
    const message =
      waitingCount === 0
        ? "You have no working door code at the moment. Please ask at the front desk."
        : "Your code isn't ready yet. The front desk can let you in until it is.";
    return { tone: "warning", message };
  }
  if (waitingCount === 0) {
    return null;
  }
  const doors = waitingCount === 1 ? "One more door isn't" : `${waitingCount} more doors aren't`;
  return { tone: "neutral", message: `${doors} ready for your code yet.` };
}

/** Lists only the doors that the guest may open and whose lock has confirmed the code. */
export function renderDoorSection(accessList: StayDeviceAccess[]): string {
  const locks = accessList.filter(({ device }) => device.type === "lock");
  if (locks.length === 0) {
    return "";
  }
  const allowedLocks = locks.filter(({ keycodeIds }) => keycodeIds.length > 0);
  const [readyLocks, waitingLocks] = partition(allowedLocks, hasInstalledKeycode);

  const doors = readyLocks.map(({ device, floor }): RowContent => {
    const space = { name: device.spaceName, kind: device.spaceKind };
    const hasSeveralDoors = locks.filter((lock) => lock.device.spaceId === device.spaceId).length > 1;
    return {
      iconName: `${getSpaceIconName(space)}-outline`,
      tone: "primary",
      title: hasSeveralDoors ? formatDeviceName(device) : formatSpaceName(space),
      caption: floor === null ? null : formatFloorName(floor),
    };
  });
  return renderSection({
    heading: doors.length > 0 ? "Your code opens" : "Your door code",
    doorList: renderRowList(doors),
    notice: getDoorNotice(doors.length, waitingLocks.length),
  });
}
