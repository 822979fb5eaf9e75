import { insertAccountLink } from "@innlatch/server/features/auth/account-link-repository";
import type { DevBackend } from "../../backend/dev-backend";
import {
  createArrivingStay,
  createInHouseStay,
  createTestDevice,
  createTestEarlyRequest,
  createTestHotel,
  createTestInvitation,
  createTestKeycode,
  createTestUser,
  fetchMessageLogs,
  fetchOperations,
  fetchTemplate,
  getGuestPageUrl,
  getInstantInHours,
  type TestHotel,
} from "../../testing";
import { createPairingToken } from "../support/gateway-controls";
import type { RouteSample } from "./route-table";

/** One property's ids and tokens, by placeholder name. */
export type RouteValues = Record<string, string | undefined>;

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

export function getUrlToken(url: string): string {
  return url.slice(url.lastIndexOf("/") + 1);
}

/** Creates one entity of each kind in the hotel. */
async function createRouteValues(hotel: TestHotel): Promise<RouteValues> {
  const [stay, inHouseStay, thermostat, invitation, template, user] = await Promise.all([
    createArrivingStay(hotel, 2),
    createInHouseStay(hotel, { checkOutAt: getInstantInHours(1) }),
    createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" }),
    createTestInvitation(hotel),
    fetchTemplate(hotel, "early_approved", "email"),
    createTestUser(hotel.backend),
  ]);
  const earlyRequest = await createTestEarlyRequest(hotel, stay);
  const keycode = await createTestKeycode(hotel, stay, { channels: ["sms"] });
  const [message] = await fetchMessageLogs(hotel, stay);
  const [operation] = await fetchOperations(hotel);
  const linkExpiry = new Date(getInstantInHours(1));

  return {
    propertyId: hotel.property.id,
    roomId: hotel.room.id,
    deviceId: hotel.lock.id,
    thermostatId: thermostat.id,
    stayId: stay.id,
    memberId: invitation.id,
    templateId: template.id,
    earlyRequestId: earlyRequest.id,
    keycodeId: keycode.id,
    messageId: message?.id,
    operationId: operation?.id,
    requestedTime: earlyRequest.requestedTime,
    guestToken: getUrlToken(getGuestPageUrl(stay)),
    inHouseGuestToken: getUrlToken(getGuestPageUrl(inHouseStay)),
    invitationToken: getUrlToken(invitation.url),
    passwordToken: await insertAccountLink(hotel.backend.context.database, { userId: user.id }, linkExpiry),
    pairingToken: await createPairingToken(hotel),
  };
}

export async function createPopulatedHotel(backend: DevBackend): Promise<TestHotel & { values: RouteValues }> {
  const hotel = await createTestHotel(backend);
  return { ...hotel, values: await createRouteValues(hotel) };
}

export function listPlaceholderNames(sample: RouteSample): string[] {
  return [...JSON.stringify(sample).matchAll(PLACEHOLDER_PATTERN)].flatMap(([, name]) => name ?? []);
}

export function fillPlaceholders(sample: RouteSample, values: RouteValues): RouteSample {
  const json = JSON.stringify(sample).replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) => {
    const value = values[name];
    if (value === undefined) {
      throw new Error(`The placeholder {${name}} has no value`);
    }
    return value;
  });
  return JSON.parse(json) as RouteSample;
}
