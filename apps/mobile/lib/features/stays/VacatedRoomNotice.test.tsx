import { fireEventAsync, screen } from "@testing-library/react-native";
import { TEST_ROOM } from "@/testing/hotel-fixtures";
import { setHotelHandlers } from "@/testing/hotel-responses";
import { renderApp } from "@/testing/render-app";
import { createJuneInstant, createStayFixture } from "@/testing/stay-fixtures";
import { createSignedInSession } from "@/testing/test-session";

const VACATED_ROOM = { ...TEST_ROOM, id: "room-2", name: "102", currentStay: null };
const FUTURE_STAY = createStayFixture({
  checkInAt: "2090-06-11T15:00:00.000+02:00",
  checkOutAt: "2090-06-13T11:00:00.000+02:00",
});

it.each(["/stays/new", "/stays/stay-1/change"])(
  "warns on %s that the selected room may need cleaning",
  async (path) => {
    const session = await createSignedInSession();
    setHotelHandlers(session.server);
    session.server.setHandler("GET /stays/stay-1", () => ({ body: FUTURE_STAY }));
    session.server.setHandler("GET /spaces", () => ({ body: { items: [TEST_ROOM, VACATED_ROOM], nextCursor: null } }));
    session.server.setHandler("GET /spaces/room-2/departure", () => ({
      body: { vacatedAt: createJuneInstant(11, "08:40") },
    }));
    await renderApp(session, path);

    await fireEventAsync.press(await screen.findByRole("radio", { name: "Room 102" }));

    expect(await screen.findByText("Room 102 was vacated at 08:40 and may need cleaning.")).toBeOnTheScreen();
  },
);
