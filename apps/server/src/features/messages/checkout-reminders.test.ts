import {
  createInHouseStay,
  createTestHotel,
  createTestKeycode,
  createTestStay,
  fetchMessageLogs,
  getInstantInHours,
  getLocalTimeInDays,
  getTimeZoneAtHour,
  patchStay,
  updateTestTemplate,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";
import { queueCheckoutReminders } from "./checkout-reminders";

async function runReminderTask(hotel, stay) {
  await queueCheckoutReminders(hotel.backend.context);
  return fetchMessageLogs(hotel, stay);
}

describe("queueCheckoutReminders", () => {
  it("sends the reminder on each channel within two hours of checkOutAt", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel, {
      checkOutAt: getInstantInHours(1.99),
      guestEmail: "elena@mail.example",
    });

    await runReminderTask(hotel, stay);

    const expectedLog = { event: "checkout_reminder", status: "sent" };
    expect(await waitForMessageResults(hotel, stay)).toMatchObject([expectedLog, expectedLog]);
  });

  it.for([
    ["more than two hours before checkOutAt", createInHouseStay, 2.1],
    ["after checkOutAt", createInHouseStay, -0.5],
    ["to a booked stay", createTestStay, 1],
  ] as const)("sends nothing %s", async ([, createStay, hourCount], { hotel }) => {
    const stay = await createStay(hotel, { checkOutAt: getInstantInHours(hourCount) });

    expect(await runReminderTask(hotel, stay)).toEqual([]);
  });

  it("queues one reminder when several runs are concurrent", async ({ backend, hotel }) => {
    const stay = await createInHouseStay(hotel, { checkOutAt: getInstantInHours(1) });

    await Promise.all([1, 2, 3, 4].map(() => queueCheckoutReminders(backend.context)));

    expect(await runReminderTask(hotel, stay)).toHaveLength(1);
  });

  it("does not repeat the reminder after an extension within the same day", async ({ backend }) => {
    const hotel = await createTestHotel(backend, { timeZone: getTimeZoneAtHour(9) });
    const stay = await createInHouseStay(hotel, { checkOutAt: getLocalTimeInDays(hotel, 0, "10:30") });
    await runReminderTask(hotel, stay);

    await patchStay(hotel, stay, { checkOutAt: getLocalTimeInDays(hotel, 0, "10:55") });

    expect(await runReminderTask(hotel, stay)).toHaveLength(1);
  });

  it("repeats the reminder when the previous one was for an earlier day", async ({ backend, hotel }) => {
    const stay = await createInHouseStay(hotel, { checkOutAt: getInstantInHours(1) });
    await runReminderTask(hotel, stay);

    await backend.context.database
      .updateTable("stays")
      .set({ remindedCheckOutAt: getInstantInHours(-25) })
      .where("id", "=", stay.id)
      .execute();

    expect(await runReminderTask(hotel, stay)).toHaveLength(2);
  });

  it("masks {code} in the reminder", async ({ backend, hotel }) => {
    await updateTestTemplate(hotel, "checkout_reminder", "sms", { body: "Code {code} ends soon." });
    const stay = await createTestStay(hotel, { checkOutAt: getInstantInHours(1) });
    const { last2 } = await createTestKeycode(hotel, stay);
    await hotel.client.post(`/stays/${stay.id}/check-in`);

    await runReminderTask(hotel, stay);
    await waitForMessageResults(hotel, stay);

    expect(backend.smsInbox.messages.map(({ body }) => body)).toContain(
      `Code ****${last2} ends soon.\n${stay.guestUrl}`,
    );
  });
});
