import type {
  Country,
  DeviceGuestPage,
  DevicePage,
  DiscoveredDevice,
  EarlyRequestCounts,
  KeycodeOptions,
  OutageSummary,
  Page,
  RoomDeparture,
  StayPage,
  TimeZone,
} from "@innlatch/contracts";
import { createEarlyRequest } from "./early-request-fixtures";
import { TEST_PROPERTY } from "./fixtures";
import {
  TEST_ALERT,
  TEST_DASHBOARD_SUMMARY,
  TEST_DEVICES,
  TEST_GRANT,
  TEST_MEMBER,
  TEST_MESSAGE,
  TEST_OPERATION,
  TEST_ROOM,
  TEST_STAY,
  TEST_TEMPLATE,
  TEST_VERIFICATION,
} from "./hotel-fixtures";
import { createKeycodeFixture } from "./keycode-fixtures";
import type { StubServer } from "./stub-server";

function createPage<Item>(...items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

const BODY_BY_PATH: Record<string, unknown> = {
  "/alerts": createPage(TEST_ALERT),
  "/countries": createPage<Country>({ code: "DE", name: "Germany", callingCode: "49" }),
  "/dashboard": TEST_DASHBOARD_SUMMARY,
  "/deletion-requests": createPage(),
  "/devices": {
    ...createPage(...TEST_DEVICES),
    counts: { all: 3, low_battery: 1, weak_signal: 3, offline: 0, has_keycodes: 1, uses_energy: 1 },
  } satisfies DevicePage,
  ...Object.fromEntries(TEST_DEVICES.map((device) => [`/devices/${device.id}`, device])),
  "/devices/discovered": createPage<DiscoveredDevice>({
    gatewayDeviceId: "lock-102",
    type: "lock",
    online: true,
    state: {},
  }),
  "/devices/lock-1/guests": {
    ...createPage({ stay: TEST_STAY, grantedByName: null, keycodes: [] }),
    totalCount: 1,
  } satisfies DeviceGuestPage,
  "/early-requests": createPage(createEarlyRequest()),
  "/early-requests/counts": { pending: 1 } satisfies EarlyRequestCounts,
  "/grants": createPage(TEST_GRANT),
  "/keycodes": createPage(createKeycodeFixture()),
  "/keycodes/keycode-1": createKeycodeFixture(),
  "/members": createPage(TEST_MEMBER),
  "/operations": createPage(TEST_OPERATION),
  "/operations/outages": { items: [], gatewayOutageCount: 0, deviceOutageCount: 0 } satisfies OutageSummary,
  "/operations/verifications/latest": TEST_VERIFICATION,
  "/spaces": createPage(TEST_ROOM),
  "/spaces/room-1": TEST_ROOM,
  "/spaces/room-1/departure": { vacatedAt: null } satisfies RoomDeparture,
  "/stays": { ...createPage(TEST_STAY), counts: { booked: 1, inHouse: 0 } } satisfies StayPage,
  "/stays/overlapping": createPage(),
  "/stays/stay-1": TEST_STAY,
  "/stays/stay-1/keycode-options": {
    stay: TEST_STAY,
    spaces: [{ ...TEST_ROOM, locks: [{ name: "Door", online: true, grantAllowed: null }] }],
    occupant: null,
    activeKeycodeCount: 0,
    messagePreviews: [{ channel: "sms", availability: "available", subject: "", body: "Hi Elena" }],
  } satisfies KeycodeOptions,
  "/stays/stay-1/messages": createPage(TEST_MESSAGE),
  "/templates": createPage(TEST_TEMPLATE),
  "/time-zones": createPage<TimeZone>({
    name: TEST_PROPERTY.timeZone,
    aliases: [TEST_PROPERTY.timeZone],
    commonName: "Central European Time",
    abbreviation: "CET",
    countryCode: "DE",
    countryName: "Germany",
    mainCities: ["Berlin", "Hamburg"],
    utcOffsetMinutes: TEST_PROPERTY.utcOffsetMinutes,
  }),
};

/** Answers every screen's GET requests for a one-room hotel on the morning of 11 June 2027. */
export function setHotelHandlers(server: StubServer): void {
  for (const [path, body] of Object.entries(BODY_BY_PATH)) {
    server.setHandler(`GET ${path}`, () => ({ body }));
  }
}
