import type { KeycodeOptions, KeycodeSpace } from "@innlatch/contracts";
import type { Database } from "../../database/database";
import type { ServerContext } from "../../server-context";
import { listStayDeviceAccess } from "../grants/stay-access";
import { listMessagePreviews } from "../messages/message-previews";
import type { PropertyRow } from "../properties/property-repository";
import { listKeycodeSpaceRows } from "../spaces/space-repository";
import { toStayReference } from "../stays/room-occupancy";
import { findInHouseStayRow, getStayRow, type StayRow } from "../stays/stay-repository";
import { getStayDetail } from "../stays/stay-service";
import { listActiveKeycodeRows } from "./keycode-repository";

async function listKeycodeSpaces(database: Database, stay: StayRow): Promise<KeycodeSpace[]> {
  const spaces = await listKeycodeSpaceRows(database, stay);
  const deviceAccess = await listStayDeviceAccess(database, stay);
  return spaces.map((space) => ({
    ...space,
    locks: deviceAccess
      .filter(({ device }) => device.type === "lock" && device.spaceId === space.id)
      .map(({ device, grant }) => ({ name: device.name, online: device.online, grantAllowed: grant?.allowed ?? null })),
  }));
}

export async function getKeycodeOptions(
  context: ServerContext,
  property: PropertyRow,
  stayId: string,
): Promise<KeycodeOptions> {
  const { database } = context;
  const stay = await getStayRow(database, property.id, stayId);
  const inHouseStay = await findInHouseStayRow(database, property.id, stay.roomId);
  const activeKeycodes = await listActiveKeycodeRows(database, stay);
  const previewPage = await listMessagePreviews(context, property, stayId, { event: "keycode_issued" });
  return {
    stay: await getStayDetail(context, property, stayId),
    spaces: await listKeycodeSpaces(database, stay),
    occupant: inHouseStay && inHouseStay.id !== stay.id ? toStayReference(inHouseStay, property.timeZone) : null,
    activeKeycodeCount: activeKeycodes.length,
    messagePreviews: previewPage.items,
  };
}
