import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/lib/api";
import { createTestAccount, OTHER_MEMBERSHIP, TEST_MEMBERSHIP } from "@/testing/fixtures";
import { setHotelHandlers } from "@/testing/hotel-responses";
import { listRouteFiles, renderApp } from "@/testing/render-app";
import { createJuneInstant } from "@/testing/stay-fixtures";
import { createSignedInSession, createSignedOutSession } from "@/testing/test-session";

/** The route file, a path that opens it, and a text that the screen shows only once it has its data. */
const ROUTE_CASES = [
  ["(app)/(tabs)/devices", "/devices", "Lamp"],
  ["(app)/(tabs)/history", "/history", "Failed"],
  ["(app)/(tabs)/index", "/", "1 arrival needs a keycode"],
  ["(app)/(tabs)/more", "/more", "1 waiting"],
  ["(app)/(tabs)/stays", "/stays", "Elena Rossi"],
  ["(app)/alerts", "/alerts", "Urgent"],
  ["(app)/devices/[id]/edit", "/devices/lock-1/edit", "lock-101"],
  ["(app)/devices/[id]/guests", "/devices/lock-1/guests", "Elena Rossi"],
  ["(app)/devices/[id]/index", "/devices/lock-1", "Staying in this room"],
  ["(app)/devices/[id]/index", "/devices/light-1", "Turn on"],
  ["(app)/devices/[id]/index", "/devices/thermostat-1", "Room is 19.5 °C"],
  ["(app)/devices/new", "/devices/new", "1 new device found"],
  ["(app)/early-requests", "/early-requests", "Approve 10:00"],
  ["(app)/gateway", "/gateway", "Connected"],
  ["(app)/keycodes/[id]", "/keycodes/keycode-1", "Already issued"],
  ["(app)/keycodes/new", "/keycodes/new?stayId=stay-1", "Issue and send"],
  ["(app)/operations", "/operations?deviceId=lock-1", "No gaps: nothing here went offline"],
  ["(app)/property", "/property", "Berlin (UTC+2)"],
  ["(app)/settings/index", "/settings", "Open with Face ID"],
  ["(app)/settings/password", "/settings/password", "Save password"],
  ["(app)/settings/profile", "/settings/profile", "maya@example.com"],
  ["(app)/spaces/[id]/edit", "/spaces/room-1/edit", "Edit room"],
  ["(app)/spaces/[id]/index", "/spaces/room-1", "Lamp"],
  ["(app)/spaces/index", "/spaces", "Arriving"],
  ["(app)/spaces/new", "/spaces/new", "The number of people it holds"],
  ["(app)/staff/[id]", "/staff/member-3", "Deactivate"],
  ["(app)/staff/index", "/staff", "Jonas Weber"],
  ["(app)/staff/new", "/staff/new", "Send invitation"],
  ["(app)/stays/[id]/change", "/stays/stay-1/change", "Save changes"],
  ["(app)/stays/[id]/index", "/stays/stay-1", "1 of 1 allowed"],
  ["(app)/stays/new", "/stays/new", "Room · 1 free"],
  ["(app)/templates/[id]", "/templates/template-1", "Dear {guest_name}, your code is {code}."],
  ["(app)/templates/index", "/templates", "Edited"],
  ["(auth)/forgot-password", "/forgot-password", "Send reset link"],
  ["(auth)/sign-in", "/sign-in", "Forgot password?"],
  ["(no-property)/properties/index", "/properties", "The Old Mill"],
  ["(no-property)/properties/new", "/properties/new", "Energy unit"],
  ["+not-found", "/unknown", "Screen not found"],
];

function createSessionForRoute(file) {
  if (file.startsWith("(auth)")) {
    return createSignedOutSession();
  }
  const memberships = file.startsWith("(no-property)") ? [TEST_MEMBERSHIP, OTHER_MEMBERSHIP] : [TEST_MEMBERSHIP];
  return createSignedInSession(createTestAccount(memberships));
}

async function renderRoute(file, path) {
  const session = await createSessionForRoute(file);
  setHotelHandlers(session.server);
  // An opened stream would refetch every query.
  session.server.setHandler("GET /operations/stream", () => "no_response");
  await renderApp(session, path);
}

/** React Native cannot display these, whereas a browser and the test renderer accept them. */
function listStringsOutsideText(node) {
  if (typeof node === "string") {
    return [node];
  }
  return node.type === "Text" ? [] : node.children.flatMap(listStringsOutsideText);
}

beforeAll(() => {
  const clockOffsetMs = Date.parse(createJuneInstant(11, "09:00")) - Date.now();
  jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + clockOffsetMs);
});

beforeEach(() => {
  jest.spyOn(console, "error");
});

afterEach(() => {
  jest.mocked(console.error).mockRestore();
});

it("has a case for each route file", () => {
  const screenFiles = listRouteFiles().filter((file) => !file.endsWith("_layout.tsx"));

  expect(new Set(ROUTE_CASES.map(([file]) => `${file}.tsx`))).toEqual(new Set(screenFiles));
});

it.each(ROUTE_CASES)("renders %s at %s", async (file, path, expectedText) => {
  await renderRoute(file, path);

  await waitFor(() => expect(screen.getByText(expectedText)).toBeOnTheScreen());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(listStringsOutsideText(screen.root)).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
});

it("renders the calendar inside a scrolling sheet without an error", async () => {
  await renderRoute("(app)/stays/new", "/stays/new");

  await fireEventAsync.press(await screen.findByRole("button", { name: /^Check-out:/ }));

  await waitFor(() => expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen());
  expect(console.error).not.toHaveBeenCalled();
});
