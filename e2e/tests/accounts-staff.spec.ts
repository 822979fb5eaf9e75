import { createTestMember, createTestStay, NEW_TEST_PASSWORD, waitForAccountLink } from "@innlatch/dev/testing";
import { fillPasswordPage, signInThroughForm } from "../support/actions/accounts";
import { confirmAction } from "../support/actions/controls";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("lists an invited person as active once they accept the e-mailed link", async ({ page, backend, hotel }) => {
  await openApp(page, hotel.admin, "/staff");
  await page.getByRole("button", { name: "Invite staff" }).click();
  await page.getByLabel("Name").fill("Sofia Marchetti");
  await page.getByLabel("E-mail").fill(" Sofia@Invited.example ");
  await page.getByRole("button", { name: "Send invitation" }).click();
  await expect(page.getByRole("button", { name: /^Sofia Marchetti.+Invited$/ })).toBeVisible();

  const invitationPage = await page.context().newPage();
  await invitationPage.goto(await waitForAccountLink(backend, "sofia@invited.example"));
  await fillPasswordPage(invitationPage);
  await invitationPage.getByRole("button", { name: "Accept invitation" }).click();

  await expect(page.getByRole("button", { name: /^Sofia Marchetti.+Staff$/ })).toBeVisible();
});

test("signs in with a password from Forgot password", async ({ page, backend, hotel }) => {
  await page.goto("/");
  await page.getByLabel("E-mail").fill(hotel.admin.email);
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("button", { name: "Send reset link" }).click();
  await page.goto(await waitForAccountLink(backend, hotel.admin.email));
  await fillPasswordPage(page);
  await page.getByRole("button", { name: "Save password" }).click();
  await expect(page.getByRole("heading", { name: "Password saved" })).toBeVisible();

  await signInThroughForm(page, hotel.admin.email, NEW_TEST_PASSWORD);

  await expect(page.getByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
});

test("makes a member an admin", async ({ page, hotel }) => {
  const member = await createTestMember(hotel);
  await openApp(page, hotel.admin, `/staff/${member.id}`);

  await page.getByRole("radio", { name: /^Admin/ }).click();
  await page.getByRole("button", { name: "Make admin" }).click();

  await expect(page.getByRole("radio", { name: /^Admin/ })).toBeChecked();
});

test("deactivates a member", async ({ page, hotel }) => {
  const member = await createTestMember(hotel);
  await openApp(page, hotel.admin, `/staff/${member.id}`);

  await confirmAction(page, "Deactivate");

  await expect(page.getByRole("button", { name: "Reactivate" })).toBeVisible();
  expect(await member.client.get("/stays")).toMatchObject({ status: 401, data: { code: "deactivated" } });
});

test("records a member's deletion request from Settings", async ({ page, hotel }) => {
  await openApp(page, await createTestMember(hotel), "/settings");

  await confirmAction(page, "Request data deletion", "Send request");

  await expect(page.getByText("Waiting for an admin")).toBeVisible();
});

test("erases a member from the request under Staff", async ({ page, hotel }) => {
  const member = await createTestMember(hotel);
  await member.client.post("/me/deletion-request");
  await openApp(page, hotel.admin, "/staff");
  await page.getByRole("button", { name: /^Daniel Reyes.+Confirm$/ }).click();

  await confirmAction(page, "Erase personal data", "Erase data");

  await expect(page.getByRole("heading", { name: "Just you so far" })).toBeVisible();
  await expect(page.getByText("Daniel Reyes")).toHaveCount(0);
});

test("erases a guest from a request recorded on Stay detail", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel);
  await hotel.client.post(`/stays/${stay.id}/cancel`);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await confirmAction(page, /^Request data deletion/, "Record request");

  await confirmAction(page, /^Data deletion requested Waiting/, "Erase data");

  await expect(page.getByRole("heading", { name: "Deleted guest" }).first()).toBeVisible();
  await expect(page.getByText(stay.guestName)).toHaveCount(0);
});
