import { createTestMember } from "@innlatch/dev/testing";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

const ADMIN_ROW_PATTERN = /^(Staff|Templates|Property|Gateway)/;

test.describe("acceptance check 11: role limit", () => {
  for (const [role, expectedRowCount] of [
    ["admin", 4],
    ["staff", 0],
  ] as const) {
    test(`More shows ${expectedRowCount} admin rows to the role ${role}`, async ({ page, hotel }) => {
      await openApp(page, await createTestMember(hotel, { role }), "/more");

      await expect(page.getByRole("button", { name: /^Settings/ })).toBeVisible();
      await expect(page.getByRole("button", { name: ADMIN_ROW_PATTERN })).toHaveCount(expectedRowCount);
    });
  }

  for (const route of [
    "/staff",
    "/staff/new",
    "/staff/:memberId",
    "/templates",
    "/templates/:templateId",
    "/property",
  ]) {
    test(`a deep link to ${route} opens the Dashboard for staff`, async ({ page, hotel }) => {
      const { data: templates } = await hotel.client.get("/templates");
      const path = route.replace(":memberId", hotel.admin.id).replace(":templateId", templates.items[0].id);

      await openApp(page, await createTestMember(hotel), path);

      await expect(page.getByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
      await expect(page).toHaveURL(({ pathname }) => pathname === "/");
    });
  }
});

test("closes the Staff screen of an admin who is demoted", async ({ page, hotel }) => {
  const member = await createTestMember(hotel, { role: "admin" });
  await openApp(page, member, "/staff");
  await expect(page.getByText("Daniel Reyes (you)")).toBeVisible();

  await hotel.client.patch(`/members/${member.id}`, { role: "staff" });

  await expect(page.getByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
});

test("signs out a member who is deactivated", async ({ page, hotel }) => {
  const member = await createTestMember(hotel);
  await openApp(page, member, "/more");
  await expect(page.getByText("1 room")).toBeVisible();

  await hotel.client.patch(`/members/${member.id}`, { active: false });

  await expect(page.getByText(/^Your account has been deactivated/)).toBeVisible();
});
