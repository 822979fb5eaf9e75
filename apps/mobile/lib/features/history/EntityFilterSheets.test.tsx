import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { setHotelHandlers } from "@/testing/hotel-responses";
import { pressButton } from "@/testing/press-button";
import { renderApp } from "@/testing/render-app";
import { createSignedInSession } from "@/testing/test-session";

it("reopens the Stay filter without the previous search, so that Any stay can clear it", async () => {
  const session = await createSignedInSession();
  setHotelHandlers(session.server);
  await renderApp(session, "/history");
  await pressButton("Stay");
  await fireEventAsync.changeText(await screen.findByLabelText("Search"), "rossi");
  await fireEventAsync.press(await screen.findByRole("radio", { name: /Elena Rossi/ }));

  await pressButton("Stay: Elena Rossi");

  await waitFor(() => expect(screen.getByRole("radio", { name: /Any stay/ })).toBeOnTheScreen());
});
