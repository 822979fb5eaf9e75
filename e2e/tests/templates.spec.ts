import { fetchTemplate, updateTestTemplate } from "@innlatch/dev/testing";
import { confirmAction } from "../support/actions/controls";
import { getKeycodeTemplateRow, openKeycodeTemplate } from "../support/actions/templates";
import { expect, test } from "../support/fixtures";

test("saves a mistyped placeholder after its suggested correction", async ({ page, hotel }) => {
  const bodyField = await openKeycodeTemplate(page, hotel);
  await bodyField.fill("Hi {{Guest Name}}, use {code}.");

  await page.getByRole("button", { name: "Fix with {guest_name}" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(getKeycodeTemplateRow(page)).toContainText("Edited");
  expect(await fetchTemplate(hotel, "keycode_issued", "sms")).toMatchObject({ body: "Hi {guest_name}, use {code}." });
});

test("inserts a placeholder at the cursor and previews it", async ({ page, hotel }) => {
  const bodyField = await openKeycodeTemplate(page, hotel);
  await bodyField.fill("{code} opens.");
  await bodyField.press("ArrowLeft");

  await page.getByRole("button", { name: "Insert Room" }).click();
  await page.keyboard.type(" today");

  await expect(bodyField).toHaveValue("{code} opens {room} today.");
  await expect(page.getByText("482947 opens Room 203 today.")).toBeVisible();
});

test("inserts a placeholder into the subject when it has the focus", async ({ page, hotel }) => {
  await openKeycodeTemplate(page, hotel, "e-mail");
  const subjectField = page.getByRole("textbox", { name: "Subject" });
  await subjectField.clear();
  await subjectField.pressSequentially("Welcome,");

  await page.getByRole("button", { name: "Insert Guest name" }).click();

  await expect(subjectField).toHaveValue("Welcome, {guest_name}");
});

test("disables a template", async ({ page, hotel }) => {
  await openKeycodeTemplate(page, hotel);

  await page.getByRole("switch", { name: "Send this message" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(getKeycodeTemplateRow(page)).toContainText("Off");
});

test("resets saved and unsaved edits to the default text", async ({ page, hotel }) => {
  const { defaultText } = await updateTestTemplate(hotel, "keycode_issued", "sms", { body: "Use {code}." });
  const bodyField = await openKeycodeTemplate(page, hotel);
  await bodyField.fill("Use {pin}.");

  await page.getByRole("button", { name: "Reset to default" }).click();
  await page.getByRole("button", { name: "Reset template" }).click();

  await expect(bodyField).toHaveValue(defaultText.body);
  await expect(page.getByText("isn't a placeholder")).toHaveCount(0);
  expect(await fetchTemplate(hotel, "keycode_issued", "sms")).toMatchObject(defaultText);
});

test("keeps an unsaved change to the switch through a reset", async ({ page, hotel }) => {
  await updateTestTemplate(hotel, "keycode_issued", "sms", { body: "Use {code}." });
  await openKeycodeTemplate(page, hotel);
  await page.getByRole("switch", { name: "Send this message" }).click();

  await confirmAction(page, "Reset to default", "Reset template");
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(getKeycodeTemplateRow(page)).toContainText("Off");
});
