import { screen, waitFor } from "@testing-library/react-native";
import { setHotelHandlers } from "@/testing/hotel-responses";
import { pressButton } from "@/testing/press-button";
import { renderApp } from "@/testing/render-app";
import { EMPTY_STAY_WARNINGS } from "@/testing/stay-fixtures";
import { createSignedInSession } from "@/testing/test-session";

it("warns of a previous guest's code on the lock before it sends the check-in", async () => {
  const session = await createSignedInSession();
  const residualKeycodes = [{ id: "keycode-0", last2: "08", stayId: "stay-0", guestName: "Priya Nair" }];
  setHotelHandlers(session.server);
  session.server.setHandler("GET /stays/stay-1/warnings", () => ({
    body: { ...EMPTY_STAY_WARNINGS, residualKeycodes },
  }));
  await renderApp(session, "/stays/stay-1");

  await pressButton("Check in");

  await waitFor(() => expect(screen.getByText("Priya Nair's code ••••08 may still open Room 101.")).toBeOnTheScreen());
  expect(session.server.getRequests("POST /stays/stay-1/check-in")).toEqual([]);
});
