import { act, screen } from "@testing-library/react-native";
import { TEST_ALERT } from "@/testing/hotel-fixtures";
import { setHotelHandlers } from "@/testing/hotel-responses";
import { renderApp } from "@/testing/render-app";
import { createSignedInSession } from "@/testing/test-session";

const BANNER_LABEL = "New alert";

async function renderAppAndEmitAlert(path, type) {
  const { server, services } = await createSignedInSession();
  setHotelHandlers(server);
  const onAlert = jest.fn(() => jest.fn());
  await renderApp({ services: { ...services, pushService: { ...services.pushService, onAlert } } }, path);

  const [emitAlert] = onAlert.mock.lastCall;
  await act(async () => emitAlert({ ...TEST_ALERT, type }));
}

it.each([
  ["early_request", "/more"],
  ["low_battery", "/early-requests"],
])("shows a banner for the alert type %s at %s", async (type, path) => {
  await renderAppAndEmitAlert(path, type);

  expect(screen.getByLabelText(BANNER_LABEL)).toBeOnTheScreen();
});

it("shows no banner for the alert type early_request at /early-requests", async () => {
  await renderAppAndEmitAlert("/early-requests", "early_request");

  expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
});
