import { HOUR_MS } from "@innlatch/domain";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { setHotelHandlers } from "@/testing/hotel-responses";
import { pressButton } from "@/testing/press-button";
import { renderApp } from "@/testing/render-app";
import { createSignedInSession } from "@/testing/test-session";

it("returns from pairing to the gateway's status on a back action", async () => {
  const session = await createSignedInSession();
  const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
  setHotelHandlers(session.server);
  session.server.setHandler("POST /gateway/pairing-tokens", () => ({
    body: { token: "D333-847B-FE09-15C8-BCD8", serverUrl: session.server.url, expiresAt },
  }));
  await renderApp(session, "/gateway");
  await pressButton(/Replace gateway/);
  await pressButton("Get a pairing code");
  await screen.findByText("Waiting for the gateway");

  await act(async () => router.back());

  await waitFor(() => expect(screen.getByText("Replace gateway")).toBeOnTheScreen());
});
