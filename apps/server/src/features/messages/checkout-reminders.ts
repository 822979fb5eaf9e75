import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { runPropertyStep } from "../../jobs/periodic-task";
import type { ServerContext } from "../../server-context";
import { isSameHotelDay } from "../../time/hotel-time";
import { updateStayRow, type StayRow } from "../stays/stay-repository";
import { queueStayMessages } from "./message-service";
import { listPropertiesWithDueReminders, listStayRowsWithDueReminders } from "./reminder-repository";

function hasReminderForDepartureDay({ remindedCheckOutAt, checkOutAt }: StayRow, timeZone: string): boolean {
  return remindedCheckOutAt !== null && isSameHotelDay(remindedCheckOutAt, checkOutAt, timeZone);
}

/** The due stays are read and marked under the property's lock, so concurrent processes queue one reminder. */
function queuePropertyReminders(database: Database, property: { id: string; timeZone: string }): Promise<void> {
  return runPropertyTransaction(database, property.id, async (transaction) => {
    for (const stay of await listStayRowsWithDueReminders(transaction, property.id)) {
      if (!hasReminderForDepartureDay(stay, property.timeZone)) {
        await queueStayMessages(transaction, stay, { event: "checkout_reminder" });
      }
      await updateStayRow(transaction, stay.id, { remindedCheckOutAt: stay.checkOutAt });
    }
  });
}

export async function queueCheckoutReminders(context: ServerContext): Promise<void> {
  for (const property of await listPropertiesWithDueReminders(context.database)) {
    await runPropertyStep(context, property.id, () => queuePropertyReminders(context.database, property));
  }
}
