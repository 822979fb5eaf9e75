import { REJECTED_EMAIL_DOMAIN } from "@innlatch/dev/fakes/smtp-inbox";
import {
  createArrivingStay,
  createInstalledKeycode,
  createOccupyingStay,
  createOverdueStay,
  createSpaceWithLock,
  createTestKeycode,
  createTestSpace,
  setDeviceOnline,
  setGrant,
  updateTestTemplate,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { scrollToHeading } from "../support/actions/controls";
import { getKeycodeCard, openIssueScreen, pickStartHour, submitIssueForm } from "../support/actions/keycodes";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";
import { LONG_GUEST_NAME } from "../support/scenes/stays";

const ARRIVING_GUEST = { guestName: "Amara Okafor", guestPhone: "+447700900318" };
const LONG_NAME_GUEST = {
  guestName: LONG_GUEST_NAME,
  guestEmail: `maximiliana.featherstonehaugh@${REJECTED_EMAIL_DOMAIN}`,
};

async function createCommonAreas(hotel) {
  const createArea = (name, isDefaultKeycodeSpace = false) =>
    createSpaceWithLock(hotel, { name, kind: "common", isDefaultKeycodeSpace });
  await createTestSpace(hotel, { name: "Bike store", kind: "common" });
  await createArea("Sauna");
  return {
    entrance: await createArea("Main entrance", true),
    gym: await createArea("Gym"),
    pool: await createArea("Pool"),
  };
}

test("issue and reveal", async ({ page, hotel }) => {
  await createCommonAreas(hotel);
  await openIssueScreen(page, hotel, await createArrivingStay(hotel, 0, ARRIVING_GUEST));
  await expect(page.getByText("SMS preview")).toBeVisible();
  await captureScreen(page, "keycodes-issue");

  await submitIssueForm(page);
  await expect(page.getByText("Scheduled")).toHaveCount(2);
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Done" })).toBeEnabled();
  await captureScreen(page, "keycodes-issued");

  await page.reload();
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Done" })).toBeEnabled();
  await captureScreen(page, "keycodes-already-issued");
});

test("issue with grants, an offline lock and a rejected address", async ({ page, hotel }) => {
  const { entrance, gym, pool } = await createCommonAreas(hotel);
  const stay = await createOccupyingStay(hotel, 2, LONG_NAME_GUEST);
  await setGrant(hotel, stay, gym.lock, true);
  await setGrant(hotel, stay, pool.lock, false);
  await setDeviceOnline(hotel, entrance.lock, false);
  hotel.gateway.driver.updateDevice(gym.lock.gatewayDeviceId, { slotCount: 0 });
  await openIssueScreen(page, hotel, stay);
  await page.getByRole("radio", { name: "Both" }).click();
  await captureScreen(page, "keycodes-issue-grants");

  await submitIssueForm(page);
  await expect(page.getByText("Failed", { exact: true })).toHaveCount(2);
  await captureScreen(page, "keycodes-issued-problems");
});

test("issue while the room's lock is offline", async ({ page, hotel }) => {
  await setDeviceOnline(hotel, hotel.lock, false);
  await openIssueScreen(page, hotel, await createOccupyingStay(hotel, 2, ARRIVING_GUEST));
  await submitIssueForm(page);
  await expect(page.getByText("until its lock is back online")).toBeVisible();
  await expect(page.getByRole("button", { name: "Done" })).toBeEnabled();
  await captureScreen(page, "keycodes-issued-door-offline");
});

test("issue with warnings", async ({ page, hotel }) => {
  await createCommonAreas(hotel);
  await createOccupyingStay(hotel, 0);
  await updateTestTemplate(hotel, "keycode_issued", "sms", { enabled: false });
  await openIssueScreen(page, hotel, await createArrivingStay(hotel, 0, ARRIVING_GUEST));
  await page.getByRole("checkbox", { name: "Bike store" }).click();
  await pickStartHour(page, "10");
  await expect(page.getByText(/^The code can't start before/)).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen(page, "keycodes-issue-warnings");
});

test("issue at the limit", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 0, ARRIVING_GUEST);
  await Promise.all([1, 2, 3].map(() => createTestKeycode(hotel, stay)));
  await openIssueScreen(page, hotel, stay);
  await expect(page.getByText("Keycode limit reached")).toBeVisible();
  await captureScreen(page, "keycodes-issue-limit");
});

test("issue after check-out time and without a gateway", async ({ page, backend, hotel }) => {
  await openIssueScreen(page, hotel, await createOverdueStay(hotel));
  await expect(page.getByText("Check-out time has passed")).toBeVisible();
  await captureScreen(page, "keycodes-issue-overdue");

  const unpairedProperty = { ...hotel.property, gatewayId: null };
  await page.route(`${backend.url}/properties/${hotel.property.id}`, (route) =>
    route.fulfill({ json: unpairedProperty }),
  );
  await openApp(page, hotel.admin, page.url());
  await expect(page.getByRole("heading", { name: "No gateway yet" })).toBeVisible();
  await captureScreen(page, "keycodes-issue-unpaired");
});

test("issue request states", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 0, ARRIVING_GUEST);
  await captureRequestStates(page, {
    name: "keycodes-issue",
    member: hotel.admin,
    screenPath: `/keycodes/new?stayId=${stay.id}`,
    requestPath: `/stays/${stay.id}/keycode-options`,
  });
});

test("keycodes section and its sheets", async ({ page, hotel }) => {
  const { entrance, gym } = await createCommonAreas(hotel);
  const stay = await createOccupyingStay(hotel, 2, { guestName: "Elena Rossi", guestEmail: "elena@mail.example" });
  const spaceIds = [stay.roomId, entrance.space.id];
  const { code } = await createInstalledKeycode(hotel, stay, { spaceIds, channels: ["sms", "email"] });
  await setDeviceOnline(hotel, gym.lock, false);
  await setGrant(hotel, stay, gym.lock, true);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  const card = getKeycodeCard(page, code);
  await expect(card).toContainText("pending sync");
  await captureScreen(page, "keycodes-section");

  await card.getByRole("button", { name: "Resend" }).click();
  await captureScreen(page, "keycodes-resend");
  await page.getByRole("button", { name: "Cancel" }).click();

  await setDeviceOnline(hotel, entrance.lock, false);
  await card.getByRole("button", { name: "Revoke" }).click();
  await expect(page.getByRole("dialog", { name: "Revoke" })).toBeVisible();
  await captureScreen(page, "keycodes-revoke");

  await page.getByRole("dialog").getByRole("button", { name: "Revoke keycode" }).click();
  await expect(card).toContainText("no longer opens");
  await captureScreen(page, "keycodes-revoking");
});

test("messages section and its sheets", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 1, LONG_NAME_GUEST);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(page.getByText("No messages yet")).toBeVisible();
  await scrollToHeading(page, "Keycodes");
  await captureScreen(page, "messages-empty");

  const keycode = await createTestKeycode(hotel, stay);
  await hotel.client.post(`/stays/${stay.id}/early-invitation`);
  await hotel.client.post(`/keycodes/${keycode.id}/resend`, { channels: ["sms", "email"] });
  await waitForMessageResults(hotel, stay);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(page.getByText("Failed: address rejected")).toHaveCount(2);
  await scrollToHeading(page, "Keycodes");
  await captureScreen(page, "keycodes-section-scheduled");
  await scrollToHeading(page, "Messages");
  await captureScreen(page, "messages-section");

  await page.getByRole("button", { name: "Resend Early check-in link" }).click();
  await captureScreen(page, "messages-resend");
});
