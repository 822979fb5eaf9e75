import {
  createArrivingStay,
  createTestKeycode,
  fetchTemplate,
  updateTestTemplate,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("template list", async ({ page, hotel }) => {
  await updateTestTemplate(hotel, "keycode_issued", "sms", {
    body: "Welcome, {guest_name}! Your door code is {code}.",
  });
  await updateTestTemplate(hotel, "early_invitation", "email", { enabled: false });
  await openApp(page, hotel.admin, "/templates");
  await expect(page.getByText("Edited")).toBeVisible();
  await captureScreen(page, "templates-list");
});

test("template list request states", async ({ page, hotel }) => {
  await captureRequestStates(page, {
    name: "templates-list",
    member: hotel.admin,
    screenPath: "/templates",
    requestPath: "/templates",
  });
});

test("SMS editor", async ({ page, hotel }) => {
  const template = await fetchTemplate(hotel, "keycode_issued", "sms");
  await openApp(page, hotel.admin, `/templates/${template.id}`);
  await page.getByRole("textbox", { name: "Message" }).fill(template.body.replace("{room}", "{roomnumber}"));
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "templates-editor-invalid");

  await page.getByRole("button", { name: "Reset to default" }).click();
  await captureScreen(page, "templates-reset");
});

test("e-mail editor", async ({ page, hotel }) => {
  const template = await fetchTemplate(hotel, "early_declined", "email");
  await openApp(page, hotel.admin, `/templates/${template.id}`);
  await page.getByRole("textbox", { name: "Message" }).focus();
  await captureScreen(page, "templates-editor-email");
});

test("keycode e-mail", async ({ page, backend, hotel }) => {
  const stay = await createArrivingStay(hotel, 1, { guestEmail: "ines@mail.example" });
  await createTestKeycode(hotel, stay, { channels: ["email"] });
  await waitForMessageResults(hotel, stay);
  await page.setContent(backend.emailInbox.messages.at(-1)?.html ?? "");
  await expect(page.getByRole("link", { name: "Open your guest page" })).toBeVisible();
  await captureScreen(page, "templates-guest-email");
});
