import { groupBy, isEqual, minBy, partition } from "es-toolkit";
import { addMilliseconds } from "../../time/date-arithmetic";
import { isGatewayConnected } from "../gateways/gateway-status";
import { listAlertConditions, SYNC_GRACE_PERIOD_MS, type AlertCondition, type AlertState } from "./alert-conditions";
import type { AlertContent } from "./alert-repository";

export interface AlertPlan {
  raisedAlerts: AlertContent[];
  changedAlerts: { id: string; content: AlertContent }[];
  clearedAlertIds: string[];
  /** When the next condition becomes an alert if nothing changes. */
  nextDueAt: Date | null;
}

function getAlertKey({ type, subjectId }: Pick<AlertContent, "type" | "subjectId">): string {
  return `${type}:${subjectId}`;
}

/** gateway_offline stands in for what an outage explains, and a recovered gateway gets time to resolve it. */
function deferDuringGatewayOutage(state: AlertState, condition: AlertCondition): AlertCondition[] {
  if (!condition.dependsOnGateway) {
    return [condition];
  }
  if (!isGatewayConnected(state.gateway)) {
    return [];
  }
  const gracePeriodEnd = state.gatewayRecoveredAt && addMilliseconds(state.gatewayRecoveredAt, SYNC_GRACE_PERIOD_MS);
  return [gracePeriodEnd && gracePeriodEnd > condition.dueAt ? { ...condition, dueAt: gracePeriodEnd } : condition];
}

/** The first condition of each key describes its alert. */
function mergeConditions(conditions: AlertCondition[]): AlertContent[] {
  return Object.values(groupBy(conditions, getAlertKey)).flatMap((group) => {
    const affectedCount = new Set(group.flatMap((condition) => condition.affectedIds)).size;
    return group
      .slice(0, 1)
      .map(({ affectedIds, dueAt, dependsOnGateway, ...content }) => ({ ...content, affectedCount }));
  });
}

/** Compares the alerts that should be open at `now` with those that are. */
export function planAlertChanges(state: AlertState, now: Date): AlertPlan {
  const openAlertsByKey = new Map(state.openAlerts.map((alert) => [getAlertKey(alert), alert]));
  // An open alert outlasts a gateway outage, because clearing it would notify staff again afterwards.
  const conditions = listAlertConditions(state).flatMap((condition) =>
    openAlertsByKey.has(getAlertKey(condition)) ? condition : deferDuringGatewayOutage(state, condition),
  );
  const [dueConditions, futureConditions] = partition(conditions, ({ dueAt }) => dueAt <= now);
  const expectedAlerts = mergeConditions(dueConditions);
  const expectedKeys = new Set(expectedAlerts.map(getAlertKey));

  return {
    raisedAlerts: expectedAlerts.filter((content) => !openAlertsByKey.has(getAlertKey(content))),
    changedAlerts: expectedAlerts.flatMap((content) => {
      const alert = openAlertsByKey.get(getAlertKey(content));
      return alert === undefined || isEqual(alert, { ...alert, ...content }) ? [] : { id: alert.id, content };
    }),
    clearedAlertIds: state.openAlerts.filter((alert) => !expectedKeys.has(getAlertKey(alert))).map(({ id }) => id),
    nextDueAt: minBy(futureConditions, ({ dueAt }) => dueAt.getTime())?.dueAt ?? null,
  };
}

export function hasAlertChanges({ raisedAlerts, changedAlerts, clearedAlertIds }: AlertPlan): boolean {
  return raisedAlerts.length + changedAlerts.length + clearedAlertIds.length > 0;
}
