import type { Grant, Property } from "@innlatch/contracts";
import { formatInlineDeviceName } from "@innlatch/domain";
import { SYNC_ERROR_TEXTS } from "@/lib/features/keycodes/lock-sync-text";
import { formatCount, formatList } from "@/lib/text";
import { formatShortDateTime } from "@/lib/time";

export interface GrantContext {
  property: Pick<Property, "isGatewayConnected" | "guestMinTemperatureC" | "guestMaxTemperatureC">;
  isBooked: boolean;
  now: string;
}

export interface GrantDescription {
  status: string;
  /** Set while a lock does not match its switch. */
  problemTone?: "warning" | "danger";
  /** Further lines, such as who changed the grant. */
  details: string[];
}

function formatPendingStatus(grant: Grant, { property }: GrantContext): string {
  if (!property.isGatewayConnected) {
    return "Pending sync · gateway is offline";
  }
  return grant.isDeviceOnline ? "Pending sync" : "Pending sync · lock is offline";
}

function describeSyncProblem(grant: Grant, context: GrantContext): GrantDescription | undefined {
  switch (grant.lockSyncStatus) {
    case "failed":
      return {
        status: `Code not added · ${SYNC_ERROR_TEXTS[grant.lockSyncError ?? "refused"]}`,
        problemTone: "danger",
        details: [],
      };
    case "pending":
      return { status: formatPendingStatus(grant, context), problemTone: "warning", details: [] };
    case "removing":
      return {
        status: formatPendingStatus(grant, context),
        problemTone: "warning",
        details: ["The code may still open it"],
      };
    case "suspended":
      return { status: "On hold · room is occupied", problemTone: "warning", details: [] };
    default:
      return undefined;
  }
}

function findLatestGrant(grants: Grant[], field: "updatedAt" | "lastUsedAt"): Grant | undefined {
  const getTimeMs = (grant: Grant): number => (grant[field] === null ? 0 : Date.parse(grant[field]));
  return [...grants].sort((first, second) => getTimeMs(second) - getTimeMs(first))[0];
}

/** "Maya Chen, 08:15" */
function formatLastChange(grants: Grant[], now: string): string | undefined {
  const { updatedAt, updatedByName } = findLatestGrant(grants, "updatedAt") ?? {};
  return updatedAt && updatedByName ? `${updatedByName}, ${formatShortDateTime(updatedAt, now)}` : undefined;
}

function formatLastUse(grants: Grant[], now: string): string | undefined {
  const { lastUsedAt, deviceType } = findLatestGrant(grants, "lastUsedAt") ?? {};
  const verb = deviceType === "lock" ? "opened" : "used";
  return lastUsedAt ? `Last ${verb} ${formatShortDateTime(lastUsedAt, now)}` : undefined;
}

/** "Door", "Door and heater" or "3 devices" */
function formatDeviceList(grants: Grant[]): string {
  if (grants.length > 2) {
    return formatCount(grants.length, "device");
  }
  return formatList(
    grants.map(({ deviceName }, index) => (index === 0 ? deviceName : formatInlineDeviceName(deviceName))),
  );
}

function formatAllowedStatus(grant: Grant, { property, isBooked }: GrantContext): string | undefined {
  if (grant.deviceType === "thermostat") {
    return `Guest can set ${property.guestMinTemperatureC}–${property.guestMaxTemperatureC} °C`;
  }
  if (grant.deviceType !== "lock") {
    return grant.lastUsedAt === null ? "Not used yet" : undefined;
  }
  if (grant.lockSyncStatus !== null) {
    return grant.lockSyncStatus === "scheduled" ? "Opens once the keycode starts" : "Opens with the keycode";
  }
  return isBooked && grant.spaceKind === "common" ? "Applies from check-in" : "Needs a keycode";
}

function formatAllowedSummary(grants: Grant[], context: GrantContext): string | undefined {
  const allowedGrants = grants.filter((grant) => grant.allowed);
  const [firstGrant] = allowedGrants;
  if (grants.length === 1 && firstGrant !== undefined) {
    return formatAllowedStatus(firstGrant, context);
  }
  const deviceList = formatDeviceList(allowedGrants) + (allowedGrants.length < grants.length ? " only" : "");
  const lacksKeycode = allowedGrants.some((grant) => grant.deviceType === "lock" && grant.lockSyncStatus === null);
  return lacksKeycode && !context.isBooked ? `${deviceList} · needs a keycode` : deviceList;
}

function listStateLines(
  grants: Grant[],
  problem: GrantDescription | undefined,
  context: GrantContext,
): (string | undefined)[] {
  const lastChange = formatLastChange(grants, context.now);
  const changeLine = lastChange && `Set by ${lastChange}`;
  if (problem !== undefined) {
    return [problem.status, ...problem.details, changeLine];
  }
  if (grants.some((grant) => grant.allowed)) {
    return [formatAllowedSummary(grants, context), changeLine];
  }
  if (lastChange === undefined) {
    return [grants.length > 1 ? formatDeviceList(grants) : "No access"];
  }
  return context.isBooked ? ["Off from check-in", changeLine] : [`Access off · ${lastChange}`];
}

/** Describes one device, or all the devices of an amenity. */
export function describeGrants(grants: Grant[], context: GrantContext): GrantDescription {
  const problem = grants.map((grant) => describeSyncProblem(grant, context)).find((item) => item !== undefined);
  const lines = [...listStateLines(grants, problem, context), formatLastUse(grants, context.now)];
  const [status = "", ...details] = lines.filter((line) => line !== undefined);
  return { status, problemTone: problem?.problemTone, details };
}
