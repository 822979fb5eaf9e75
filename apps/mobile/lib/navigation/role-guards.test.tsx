import { screen, waitFor } from "@testing-library/react-native";
import { createTestAccount, TEST_MEMBERSHIP } from "@/testing/fixtures";
import { setHotelHandlers } from "@/testing/hotel-responses";
import { renderApp } from "@/testing/render-app";
import { createSignedInSession } from "@/testing/test-session";

async function renderAppAsStaff(path) {
  const session = await createSignedInSession(createTestAccount([{ ...TEST_MEMBERSHIP, role: "staff" }]));
  setHotelHandlers(session.server);
  await renderApp(session, path);
}

it.each([
  "/devices/lock-1/edit",
  "/devices/new",
  "/property",
  "/spaces/new",
  "/spaces/room-1/edit",
  "/staff",
  "/staff/member-3",
  "/staff/new",
  "/templates",
  "/templates/template-1",
])("opens the Dashboard for a staff member's deep link to %s", async (path) => {
  await renderAppAsStaff(path);

  await waitFor(() => expect(screen.getByRole("button", { name: "Harbour House, change property" })).toBeOnTheScreen());
  expect(screen.queryByRole("button", { name: /^(Back|Close)$/ })).toBeNull();
});

it("opens /gateway for a staff member, without the admin actions", async () => {
  await renderAppAsStaff("/gateway");

  await waitFor(() => expect(screen.getByText("Connected")).toBeOnTheScreen());
  expect(screen.queryByText("Replace gateway")).toBeNull();
});
