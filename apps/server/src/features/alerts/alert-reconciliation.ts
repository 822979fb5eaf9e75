import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange, publishIds } from "../../events/property-events";
import type { PropertyRow } from "../properties/property-repository";
import { enqueueAlertEmails } from "./alert-email";
import { hasAlertChanges, planAlertChanges, type AlertPlan } from "./alert-plan";
import { deleteAlerts, insertAlerts, updateAlertRow } from "./alert-repository";
import { loadAlertState } from "./alert-state";

async function loadAlertPlan(database: Database, property: PropertyRow): Promise<AlertPlan> {
  const now = new Date();
  return planAlertChanges(await loadAlertState(database, property, now), now);
}

async function applyAlertPlan(transaction: Transaction, property: PropertyRow, plan: AlertPlan): Promise<void> {
  await deleteAlerts(transaction, plan.clearedAlertIds);
  for (const { id, content } of plan.changedAlerts) {
    await updateAlertRow(transaction, id, content);
  }
  const raisedAlertIds = await insertAlerts(transaction, property.id, plan.raisedAlerts);
  await enqueueAlertEmails(transaction, property, raisedAlertIds);
  await publishIds(transaction, property.id, "alerts_raised", raisedAlertIds);
  await publishEntityChange(transaction, property.id, ["alerts"]);
}

/**
 * Raises, updates and clears alerts until they match the property's state. No other code writes an alert.
 * Returns the time at which the next alert becomes due.
 */
export async function reconcileAlerts(database: Database, property: PropertyRow): Promise<Date | null> {
  // Most runs find no difference, so the first comparison does not take the lock that the property's writes wait for.
  const unlockedPlan = await loadAlertPlan(database, property);
  if (!hasAlertChanges(unlockedPlan)) {
    return unlockedPlan.nextDueAt;
  }
  return runPropertyTransaction(database, property.id, async (transaction) => {
    const plan = await loadAlertPlan(transaction, property);
    await applyAlertPlan(transaction, property, plan);
    return plan.nextDueAt;
  });
}
