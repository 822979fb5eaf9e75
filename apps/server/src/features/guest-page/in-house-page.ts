import { formatRoomName } from "@innlatch/domain";
import type { Database } from "../../database/database";
import type { Notice } from "../../web-pages/templates";
import type { CommandRow } from "../commands/command-repository";
import { findGatewayByProperty } from "../gateways/gateway-repository";
import { isGatewayConnected } from "../gateways/gateway-status";
import { listStayDeviceAccess } from "../grants/stay-access";
import { renderDeviceSections } from "./device-sections";
import { renderDoorSection } from "./door-section";
import type { Guest } from "./guest-authentication";
import type { GuestPageContent } from "./guest-page-content";
import { formatHotelDateTime } from "./guest-text";

const COMMAND_REFRESH_DELAY_SECONDS = 1;

const OVERDUE_NOTICE: Notice = {
  tone: "primary",
  message: "It's past your check-out time. To stay longer, please talk to the front desk.",
};
const GATEWAY_OFFLINE_NOTICE: Notice = {
  tone: "warning",
  message: "Room controls are offline at the moment. Please use the switches in the room.",
};
const ACCESS_DENIED_NOTICE: Notice = {
  tone: "danger",
  message: "That device isn't available to you, so nothing has changed. The front desk can help.",
};

/** The URL differs each time, because a browser only scrolls when it is sent to a fragment of the current URL. */
function getCommandRefresh({ pagePath }: Guest, command: CommandRow): GuestPageContent["refresh"] {
  return {
    delaySeconds: COMMAND_REFRESH_DELAY_SECONDS,
    url: `${pagePath}?command=${command.id}&time=${Date.now()}#${command.deviceId ?? ""}`,
  };
}

export async function createInHouseContent(
  database: Database,
  guest: Guest,
  command: CommandRow | undefined,
): Promise<GuestPageContent> {
  const { property, stay } = guest;
  const [accessList, gateway] = await Promise.all([
    listStayDeviceAccess(database, stay),
    findGatewayByProperty(database, property.id),
  ]);
  const devices = accessList.filter((access) => access.isOperable).map((access) => access.device);
  const isOverdue = stay.checkOutAt <= new Date();
  const isDenied = command?.error === "access_denied";
  const checkOutTime = formatHotelDateTime(stay.checkOutAt, property.timeZone);

  return {
    greeting: isOverdue ? "Hello" : "Welcome",
    caption: `${formatRoomName(stay.roomName)} · ${isOverdue ? "check-out was" : "until"} ${checkOutTime}`,
    notices: [
      isDenied ? ACCESS_DENIED_NOTICE : null,
      isOverdue ? OVERDUE_NOTICE : null,
      devices.length > 0 && !isGatewayConnected(gateway) ? GATEWAY_OFFLINE_NOTICE : null,
    ],
    hasFrontDeskNotice: isDenied || isOverdue,
    sections: [renderDeviceSections(guest, devices, isDenied ? undefined : command), renderDoorSection(accessList)],
    refresh: command?.result === "pending" ? getCommandRefresh(guest, command) : undefined,
  };
}
