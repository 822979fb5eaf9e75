import { REJECTED_EMAIL_DOMAIN } from "@innlatch/dev/fakes/smtp-inbox";
import {
  createArrivingStay,
  createTestEarlyRequest,
  createTestMember,
  createTestSpace,
  inviteTestMember,
  type TestHotel,
} from "@innlatch/dev/testing";
import type { Page } from "@playwright/test";
import { confirmAction } from "../support/actions/controls";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

async function createMembersInEachState(hotel: TestHotel): Promise<void> {
  await createTestMember(hotel, { name: "Daniel Reyes", email: "daniel@harbour.example" });
  const requester = await createTestMember(hotel, {
    name: "Maximiliana Featherstonehaugh-Villanueva",
    email: "maximiliana.featherstonehaugh@harbour.example",
  });
  await requester.client.post("/me/deletion-request");
  const formerMember = await createTestMember(hotel, { name: "Tom Ellery", email: "tom@harbour.example" });
  await hotel.client.patch(`/members/${formerMember.id}`, { active: false });
  await inviteTestMember(hotel, { email: "sofia@harbour.example" });
  await inviteTestMember(hotel, { name: "Jonas Weber", email: `jonas@${REJECTED_EMAIL_DOMAIN}` });
}

async function openAndCaptureSheet(page: Page, buttonName: string | RegExp, name: string): Promise<void> {
  await page.getByRole("button", { name: buttonName }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, name);
  await page.getByRole("button", { name: "Dismiss", exact: true }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("more and staff", async ({ page, hotel }) => {
  await createMembersInEachState(hotel);
  await createTestSpace(hotel, { name: "Gym", kind: "common" });
  const stay = await createArrivingStay(hotel, 2);
  await createTestEarlyRequest(hotel, stay);
  await hotel.client.post(`/stays/${stay.id}/deletion-request`);

  await openApp(page, hotel.admin, "/more");
  await expect(page.getByText("3 active")).toBeVisible();
  await captureScreen(page, "more-admin");

  await page.getByRole("button", { name: /^Staff/ }).click();
  await expect(page.getByText("Data deletion requests")).toBeVisible();
  await captureScreen(page, "staff-list");
  await openAndCaptureSheet(page, /Ines Carvalho/, "staff-guest-erasure");

  await page.getByRole("button", { name: /Jonas Weber/ }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "staff-member-not-sent");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /Maximiliana.+Confirm/ }).click();
  await expect(page.getByText(/^Asked for data deletion/)).toBeVisible();
  await captureScreen(page, "staff-member-deletion");
  await openAndCaptureSheet(page, "Erase personal data", "staff-member-erasure");
});

test("more for staff", async ({ page, hotel }) => {
  await openApp(page, await createTestMember(hotel), "/more");
  await expect(page.getByText("1 room")).toBeVisible();
  await captureScreen(page, "more-staff");
});

test("deactivation", async ({ page, hotel }) => {
  const member = await createTestMember(hotel);
  await openApp(page, hotel.admin, `/staff/${member.id}`);
  await openAndCaptureSheet(page, "Deactivate", "staff-member-deactivation");

  await hotel.client.patch(`/members/${member.id}`, { active: false });
  await expect(page.getByText("No access")).toBeVisible();
  await captureScreen(page, "staff-member-deactivated");

  await page.goto(`/staff/${hotel.admin.id}`);
  await confirmAction(page, "Deactivate");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "staff-member-last-admin");
});

test("a member's pending deletion request", async ({ page, hotel }) => {
  const member = await createTestMember(hotel);
  await member.client.post("/me/deletion-request");
  await openApp(page, member, "/settings");
  await expect(page.getByText("Waiting for an admin")).toBeVisible();
  await captureScreen(page, "settings-deletion-requested");
});

test("invite staff", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/staff/new");
  await page.getByLabel("Name").fill("Maya Chen");
  await page.getByLabel("E-mail").fill(hotel.admin.email);
  await page.getByRole("button", { name: "Send invitation" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "staff-invite-error");
});

test("staff request states", async ({ page, hotel }) => {
  await captureRequestStates(page, {
    name: "staff",
    member: hotel.admin,
    screenPath: "/staff",
    requestPath: "/members",
  });
});
