import { HOUR_MS, isBatteryLow, MINUTE_MS, RECOVERED_BATTERY_PCT, type AlertType } from "@innlatch/domain";
import { minBy } from "es-toolkit";
import { addMilliseconds } from "../../time/date-arithmetic";
import { MIN_OUTAGE_DURATION_MS } from "../gateways/gateway-recovery-repository";
import type { GatewayRow } from "../gateways/gateway-repository";
import { isGatewayConnected } from "../gateways/gateway-status";
import type { StayRow } from "../stays/stay-repository";
import type { AlertContent, AlertRow } from "./alert-repository";
import type {
  DeviceHealthRow,
  FailedMessageRow,
  PendingEarlyRequestRow,
  UnsettledLockSyncRow,
} from "./alert-source-repository";

/** How long a lock may take to confirm a change, and a reconnected gateway to work through its backlog. */
export const SYNC_GRACE_PERIOD_MS = 5 * MINUTE_MS;
/** How long before validFrom staff learn of a keycode that will not work. */
const ADVANCE_WARNING_MS = HOUR_MS;
/** More offline devices than this share a cause, such as a failed access point, and therefore one alert. */
const MAX_OFFLINE_DEVICE_ALERT_COUNT = 5;
const IMMEDIATELY = new Date(0);

export interface AlertState {
  propertyId: string;
  openAlerts: AlertRow[];
  gateway: Pick<GatewayRow, "connectionId" | "lastSeenAt" | "pairedAt"> | undefined;
  gatewayRecoveredAt: Date | null;
  devices: DeviceHealthRow[];
  currentStays: Pick<StayRow, "roomId" | "status" | "checkInAt">[];
  lockSyncs: UnsettledLockSyncRow[];
  failedMessages: FailedMessageRow[];
  earlyRequests: (PendingEarlyRequestRow & { isRoomNewlyVacated: boolean })[];
}

/** A cause for an alert. Conditions with the same `type` and `subjectId` share one alert. */
export interface AlertCondition extends Omit<AlertContent, "affectedCount"> {
  /** The keycodes or devices that the alert's affectedCount counts. */
  affectedIds: string[];
  dueAt: Date;
  /** Whether a gateway outage would explain the condition. */
  dependsOnGateway: boolean;
}

function createCondition(type: AlertType, subjectId: string, values: Partial<AlertCondition>): AlertCondition {
  return {
    type,
    subjectId,
    deviceId: null,
    stayId: null,
    referenceTime: null,
    params: {},
    affectedIds: [subjectId],
    dueAt: IMMEDIATELY,
    dependsOnGateway: false,
    ...values,
  };
}

function createOutageValues(offlineSince: Date): Partial<AlertCondition> {
  return { referenceTime: offlineSince, dueAt: addMilliseconds(offlineSince, MIN_OUTAGE_DURATION_MS) };
}

function listGatewayConditions({ propertyId, gateway, lockSyncs }: AlertState): AlertCondition[] {
  const waitingSyncs = lockSyncs.filter(({ status }) => status === "pending" || status === "removing");
  // A property whose gateway was unpaired is in an outage only while keycodes wait for one.
  const oldestSync = minBy(waitingSyncs, (lockSync) => lockSync.statusChangedAt.getTime());
  const offlineSince = gateway?.lastSeenAt ?? gateway?.pairedAt ?? oldestSync?.statusChangedAt;
  if (isGatewayConnected(gateway) || offlineSince === undefined) {
    return [];
  }
  const affectedIds = waitingSyncs.map((lockSync) => lockSync.keycodeId);
  return [createCondition("gateway_offline", propertyId, { ...createOutageValues(offlineSince), affectedIds })];
}

function listBatteryConditions({ devices, openAlerts, currentStays }: AlertState): AlertCondition[] {
  const alertedIds = new Set(openAlerts.filter(({ type }) => type === "low_battery").map((alert) => alert.subjectId));
  const staysByRoomId = new Map(currentStays.map((stay) => [stay.roomId, stay]));
  return devices.flatMap(({ id, spaceId, batteryPct }) => {
    const hasRecovered = batteryPct !== null && batteryPct > RECOVERED_BATTERY_PCT;
    if (alertedIds.has(id) ? hasRecovered : !isBatteryLow(batteryPct)) {
      return [];
    }
    const stay = staysByRoomId.get(spaceId);
    return createCondition("low_battery", id, {
      deviceId: id,
      referenceTime: stay?.status === "booked" ? stay.checkInAt : null,
      params: { ...(batteryPct !== null && { batteryPct }), isRoomOccupied: stay?.status === "in_house" },
    });
  });
}

function listOfflineDeviceConditions({ propertyId, devices }: AlertState): AlertCondition[] {
  const conditions = devices.flatMap(({ id, offlineSince }) => {
    if (offlineSince === null) {
      return [];
    }
    const outageValues = createOutageValues(offlineSince);
    return createCondition("device_offline", id, { ...outageValues, deviceId: id, dependsOnGateway: true });
  });
  return conditions.length > MAX_OFFLINE_DEVICE_ALERT_COUNT
    ? conditions.map((condition) => ({ ...condition, subjectId: propertyId, deviceId: null }))
    : conditions;
}

function listJamConditions({ devices }: AlertState): AlertCondition[] {
  const jammedLocks = devices.filter((device) => device.isJammed);
  return jammedLocks.map(({ id }) => createCondition("lock_jammed", id, { deviceId: id }));
}

/** The subject is whatever staff must act on: the lock, or the stay whose keycode has to be resent. */
function createLockSyncConditions(lockSync: UnsettledLockSyncRow, isLockOffline: boolean): AlertCondition[] {
  const { keycodeId, stayId, deviceId, target, status, error, statusChangedAt, validFrom } = lockSync;
  const keycodeValues = { deviceId, stayId, referenceTime: validFrom, affectedIds: [keycodeId] };
  const advanceWarningAt = addMilliseconds(validFrom, -ADVANCE_WARNING_MS);
  const createSyncCondition = (type: AlertType, dueAt: Date): AlertCondition =>
    createCondition(type, error === "code_missing" ? stayId : deviceId, {
      ...keycodeValues,
      params: { cause: error ?? (isLockOffline ? "lock_offline" : "timeout") },
      dependsOnGateway: error === null,
      dueAt,
    });

  const conditions: AlertCondition[] = [];
  if (target === "suspended") {
    conditions.push(createCondition("keycode_suspended", stayId, { ...keycodeValues, dueAt: advanceWarningAt }));
  }
  if (status === "removing") {
    conditions.push(createSyncCondition("keycode_not_removed", addMilliseconds(statusChangedAt, SYNC_GRACE_PERIOD_MS)));
  } else if (status === "failed") {
    conditions.push(createSyncCondition("keycode_not_installed", advanceWarningAt));
  } else if (status === "pending") {
    const pendingSince = statusChangedAt > validFrom ? statusChangedAt : validFrom;
    conditions.push(createSyncCondition("keycode_not_installed", addMilliseconds(pendingSince, SYNC_GRACE_PERIOD_MS)));
  }
  return conditions;
}

function listKeycodeConditions({ devices, lockSyncs }: AlertState): AlertCondition[] {
  const offlineIds = new Set(devices.filter(({ offlineSince }) => offlineSince !== null).map(({ id }) => id));
  return lockSyncs.flatMap((lockSync) => createLockSyncConditions(lockSync, offlineIds.has(lockSync.deviceId)));
}

function listMessageConditions({ failedMessages }: AlertState): AlertCondition[] {
  return failedMessages.map(({ id, stayId, event, channel }) =>
    createCondition("message_failed", id, { stayId, params: { messageEvent: event, messageChannel: channel } }),
  );
}

function listEarlyRequestConditions({ earlyRequests }: AlertState): AlertCondition[] {
  return earlyRequests.flatMap(({ id, stayId, requestedTime, isRoomNewlyVacated }) => {
    const types: AlertType[] = isRoomNewlyVacated ? ["early_request", "early_request_room_vacated"] : ["early_request"];
    return types.map((type) => createCondition(type, id, { stayId, referenceTime: requestedTime }));
  });
}

/** Every condition that holds now, including those that are not yet due. */
export function listAlertConditions(state: AlertState): AlertCondition[] {
  return [
    ...listGatewayConditions(state),
    ...listBatteryConditions(state),
    ...listOfflineDeviceConditions(state),
    ...listJamConditions(state),
    ...listKeycodeConditions(state),
    ...listMessageConditions(state),
    ...listEarlyRequestConditions(state),
  ];
}
