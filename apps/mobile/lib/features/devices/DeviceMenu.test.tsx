import { screen, waitFor } from "@testing-library/react-native";
import { setHotelHandlers } from "@/testing/hotel-responses";
import { pressButton } from "@/testing/press-button";
import { renderApp } from "@/testing/render-app";
import { createErrorResponse } from "@/testing/stub-server";
import { createSignedInSession } from "@/testing/test-session";

const SHEET_TITLE = "Remove Room 101 door?";
const ERROR_MESSAGE = "Only an admin can do this.";

async function openRemovalSheet() {
  await pressButton("More actions");
  await pressButton("Remove device");
  await screen.findByText(SHEET_TITLE);
}

it("reopens the removal sheet without the error of the previous attempt", async () => {
  const session = await createSignedInSession();
  setHotelHandlers(session.server);
  session.server.setHandler("DELETE /devices/lock-1", () => createErrorResponse(403, "forbidden"));
  await renderApp(session, "/devices/lock-1");
  await openRemovalSheet();
  await pressButton("Remove device");
  await screen.findByText(ERROR_MESSAGE);
  await pressButton("Cancel");
  await waitFor(() => expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen());

  await openRemovalSheet();

  expect(screen.queryByText(ERROR_MESSAGE)).not.toBeOnTheScreen();
});
