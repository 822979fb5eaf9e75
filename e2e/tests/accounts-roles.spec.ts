import { createTestMember } from "@innlatch/dev/testing";
import { getAdminMenuRows } from "../support/actions/accounts";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("shows the four admin rows of More to an admin", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/more");

  await expect(getAdminMenuRows(page)).toHaveCount(4);
});

test("closes the Staff screen of an admin who is demoted", async ({ page, hotel }) => {
  const member = await createTestMember(hotel, { role: "admin" });
  await openApp(page, member, "/staff");
  await expect(page.getByText("Daniel Reyes (you)")).toBeVisible();

  await hotel.client.patch(`/members/${member.id}`, { role: "staff" });

  await expect(page.getByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
});
