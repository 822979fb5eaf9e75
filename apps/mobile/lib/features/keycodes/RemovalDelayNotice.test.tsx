import { render, screen } from "@testing-library/react-native";
import { PropertyContext } from "@/lib/session/property-context";
import { TEST_PROPERTY } from "@/testing/fixtures";
import { createKeycodeFixture } from "@/testing/keycode-fixtures";
import { RemovalDelayNotice } from "./RemovalDelayNotice";

// A sync is also pending when the lock holds the code and a change of its window has not arrived.
it.each(["confirmed", "pending"])("warns that a %s code may still open while the gateway is offline", (status) => {
  render(
    <PropertyContext value={{ ...TEST_PROPERTY, isGatewayConnected: false }}>
      <RemovalDelayNotice keycode={createKeycodeFixture({ status })} />
    </PropertyContext>,
  );

  expect(screen.getByText(/47 may still open Gym door until the gateway is back online/)).toBeOnTheScreen();
});
