import type { EntityName } from "@innlatch/contracts";
import { MINUTE_MS } from "@innlatch/domain";
import type { Database } from "../../database/database";
import { startPeriodicTask } from "../../jobs/periodic-task";
import type { ServerContext } from "../../server-context";
import { addMilliseconds, getEarliestDate } from "../../time/date-arithmetic";
import { getPropertyRow } from "../properties/property-repository";
import { reconcileAlerts } from "./alert-reconciliation";
import {
  claimDueReconciliations,
  deleteReconciliation,
  releaseReconciliation,
  scheduleReconciliations,
} from "./alert-schedule-repository";

const SOURCE_ENTITIES = new Set<EntityName>(["devices", "early_requests", "keycodes", "messages", "property", "stays"]);
const POLL_INTERVAL_MS = 200;
/** Longer than POLL_INTERVAL_MS, so that a change that every process schedules causes one reconciliation. */
const DEBOUNCE_MS = 300;
/** Bounds the delay after an event that no process received. */
const MAX_RECONCILIATION_INTERVAL_MS = 15 * MINUTE_MS;
/** A reconciliation that failed, or whose process died, is repeated when its lease ends. */
const LEASE_DURATION_MS = 30_000;
const MAX_PROPERTIES_PER_RUN = 100;

async function reconcileProperty(database: Database, propertyId: string, leaseEndsAt: Date): Promise<void> {
  const property = await getPropertyRow(database, propertyId);
  if (property.deletedAt !== null) {
    await deleteReconciliation(database, propertyId);
    return;
  }
  const nextDueAt = await reconcileAlerts(database, property);
  const latestDueAt = addMilliseconds(new Date(), MAX_RECONCILIATION_INTERVAL_MS);
  const dueAt = getEarliestDate(nextDueAt ?? latestDueAt, latestDueAt);
  await releaseReconciliation(database, propertyId, { leaseEndsAt, dueAt });
}

async function reconcileDueProperties({ database, logger }: ServerContext): Promise<void> {
  const leaseEndsAt = addMilliseconds(new Date(), LEASE_DURATION_MS);
  for (const propertyId of await claimDueReconciliations(database, { leaseEndsAt, rowCount: MAX_PROPERTIES_PER_RUN })) {
    try {
      await reconcileProperty(database, propertyId, leaseEndsAt);
    } catch (error) {
      logger.error({ err: error, propertyId }, "Alert reconciliation failed; it is retried when its lease ends");
    }
  }
}

/**
 * Reconciles a property's alerts shortly after each relevant event and at each deadline. The schedule is stored in
 * the database, so server processes share the work and deadlines survive a restart. Returns the function that stops it.
 */
export function startAlertMonitor(context: ServerContext): () => void {
  const changedPropertyIds = new Set<string>();

  async function scheduleChangedProperties(): Promise<void> {
    if (changedPropertyIds.size === 0) {
      return;
    }
    const propertyIds = [...changedPropertyIds];
    changedPropertyIds.clear();
    await scheduleReconciliations(context.database, propertyIds, addMilliseconds(new Date(), DEBOUNCE_MS));
  }

  const stopFunctions = [
    context.eventBus.subscribeToAllProperties({
      onEvent(event) {
        if (event.type === "entities_changed" && event.entities.some((entity) => SOURCE_ENTITIES.has(entity))) {
          changedPropertyIds.add(event.propertyId);
        }
      },
      // MAX_RECONCILIATION_INTERVAL_MS covers lost events, without making every property due at once.
      onReconnect: () => undefined,
    }),
    startPeriodicTask(context, {
      name: "schedule_alerts",
      intervalMs: POLL_INTERVAL_MS,
      run: scheduleChangedProperties,
    }),
    startPeriodicTask(context, { name: "reconcile_alerts", intervalMs: POLL_INTERVAL_MS, run: reconcileDueProperties }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
