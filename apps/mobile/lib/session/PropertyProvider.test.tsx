import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/lib/api";
import { useConnectivityStore } from "@/lib/api/connectivity-store";
import { TEST_PROPERTY } from "@/testing/fixtures";
import { renderApp } from "@/testing/render-app";
import { createErrorResponse } from "@/testing/stub-server";
import { createSignedInSession } from "@/testing/test-session";

const PROPERTY_ROUTE = `GET /properties/${TEST_PROPERTY.id}`;

it("shows the gateway banner when the stream reports that the property changed", async () => {
  const session = await createSignedInSession();
  await renderApp(session);
  // The second request is the refetch that follows the opening of the stream.
  await waitFor(() => expect(session.server.getRequests(PROPERTY_ROUTE)).toHaveLength(2));

  session.server.setHandler(PROPERTY_ROUTE, () => ({ body: { ...TEST_PROPERTY, isGatewayConnected: false } }));
  session.server.sendEvent("entity_changed", { entities: ["property"] });

  await waitFor(() => expect(screen.getByText(/^Gateway offline/)).toBeOnTheScreen());
});

it("starts from the persisted cache when there is no network", async () => {
  const session = await createSignedInSession();
  await renderApp(session);
  await waitFor(async () => expect(await AsyncStorage.getItem("innlatch.cache")).toContain(TEST_PROPERTY.name));
  await screen.unmountAsync();
  queryClient.clear();

  useConnectivityStore.setState({ hasNetwork: false });
  await renderApp(session);

  await waitFor(() => expect(screen.getByText(/^Offline · last updated .*\d\d:\d\d$/)).toBeOnTheScreen());
});

it("returns a deactivated member to Sign in with a notice", async () => {
  const session = await createSignedInSession();
  session.server.setHandler(PROPERTY_ROUTE, () => createErrorResponse(401, "deactivated"));

  await renderApp(session);

  await waitFor(() => expect(screen.getByText(/^Your account has been deactivated/)).toBeOnTheScreen());
  await waitFor(() => expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen());
});
