import {
  createArrivingStay,
  createTestEarlyRequest,
  fetchStay,
  getGuestPageUrl,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { confirmAction } from "../support/actions/controls";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("shows a request from the invitation's link in the open app", async ({ page, context, hotel, backend }) => {
  const stay = await createArrivingStay(hotel, 2);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await page.getByRole("button", { name: "Send early check-in link" }).click();
  await page.getByRole("button", { name: "Send link" }).click();
  await waitForMessageResults(hotel, stay);
  const guestPage = await context.newPage();
  await guestPage.goto(backend.smsInbox.messages.at(-1)?.body.split("\n").at(-1) ?? "");

  await guestPage.getByRole("radio", { name: "10:00" }).check();
  await guestPage.getByRole("button", { name: "Ask for 10:00" }).click();

  await expect(page.getByRole("button", { name: "Approve 10:00" })).toBeVisible();
});

test("requires a decline reason", async ({ page, hotel }) => {
  await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 2));
  await openApp(page, hotel.admin, "/early-requests");

  await confirmAction(page, "Decline", "Decline request");

  await expect(page.getByText("Choose a reason or write your own.")).toBeVisible();
});

test("shows the decline reason on the guest page", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 2);
  await createTestEarlyRequest(hotel, stay, "10:00");
  await openApp(page, hotel.admin, "/early-requests");

  await page.getByRole("button", { name: "Decline" }).click();
  await page.getByRole("radio", { name: "Fully booked" }).click();
  await page.getByRole("button", { name: "Decline request" }).click();

  await expect(page.getByText("Nobody is waiting")).toBeVisible();
  await page.goto(getGuestPageUrl(stay));
  await expect(page.getByRole("region", { name: "Early check-in" })).toContainText("Fully booked");
});

test.describe("with the phone in Los Angeles, the server in Kolkata and the property in Auckland", () => {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const year = new Date().getUTCFullYear() + 2;
  // DST starts in Auckland on the last Sunday of September.
  const dstStartDay = 30 - new Date(`${year}-09-30`).getUTCDay();
  const dstStartDate = `${year}-09-${dstStartDay}`;
  test.use({ hotelTimeZone: "Pacific/Auckland" });
  test.beforeEach(() => {
    process.env.TZ = "Asia/Kolkata";
  });
  test.afterEach(() => {
    process.env.TZ = originalTimeZone;
  });

  test("keeps hotel time from the guest page to the approval on the first day of DST", async ({ page, hotel }) => {
    const stay = await createArrivingStay(hotel, 0, {
      checkInAt: `${dstStartDate}T14:00`,
      checkOutAt: `${year}-10-01T11:00`,
    });
    await page.goto(getGuestPageUrl(stay));
    await page.getByRole("radio", { name: "10:00" }).check();
    await page.getByRole("button", { name: "Ask for 10:00" }).click();
    await expect(page.getByRole("region", { name: "Early check-in" })).toContainText("Pending");

    await openApp(page, hotel.admin, "/early-requests");
    await page.getByRole("button", { name: "Approve 10:00" }).click();

    await expect(page.getByRole("dialog")).toContainText(`has Room 101 from ${dstStartDay} Sept ${year}, 10:00`);
    expect(await fetchStay(hotel, stay)).toMatchObject({ checkInAt: `${dstStartDate}T10:00:00.000+13:00` });
    await page.goto(getGuestPageUrl(stay));
    await expect(page.getByRole("region", { name: "Early check-in" })).toContainText(
      /Approved.*10:00|10:00.*Approved/s,
    );
  });
});
