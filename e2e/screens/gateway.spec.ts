import { setGatewayConnected } from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { pairWithDisplayedToken } from "../support/actions/gateway";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("connected and offline gateway", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/gateway");
  await expect(page.getByText("Connected")).toBeVisible();
  await captureScreen(page, "gateway-connected");

  await setGatewayConnected(hotel, false);
  await expect(page.getByText("Until it's back")).toBeVisible();
  await captureScreen(page, "gateway-offline");

  await page.getByRole("button", { name: "Replace gateway" }).click();
  await captureScreen(page, "gateway-replacement");
});

test("pairing the first gateway", async ({ page, backend, hotel }) => {
  await backend.gateways.stopGateway(hotel.property.id);
  await backend.context.database.deleteFrom("gateways").where("propertyId", "=", hotel.property.id).execute();
  await openApp(page, hotel.admin, "/gateway");
  await expect(page.getByText("Not paired")).toBeVisible();
  await captureScreen(page, "gateway-unpaired");

  await getButton(page, "Pair gateway").click();
  await expect(page.getByText("Waiting for the gateway")).toBeVisible();
  await captureScreen(page, "gateway-pairing");

  await pairWithDisplayedToken(page, hotel);
  await expect(page.getByText("Not started")).toBeVisible();
  await captureScreen(page, "gateway-not-started");
});
