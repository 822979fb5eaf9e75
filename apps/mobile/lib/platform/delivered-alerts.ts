import type { Alert } from "@innlatch/contracts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

const STORAGE_KEY = "innlatch.deliveredAlerts";
const MAX_ID_COUNT = 1000;

const recordSchema = z.object({ propertyId: z.string(), alertIds: z.array(z.string()) }).nullable();

let lastUpdate: Promise<unknown> = Promise.resolve();

/** The stream and a poll can report the same alert at once, so updates of the stored record must not interleave. */
function runExclusively<Result>(updateRecord: () => Promise<Result>): Promise<Result> {
  const update = Promise.allSettled([lastUpdate]).then(updateRecord);
  lastUpdate = update;
  return update;
}

/**
 * Records `alerts` as delivered and returns those that were not recorded before. The first poll of a property returns
 * none, because the user sees those alerts on the Dashboard.
 */
export function claimUndeliveredAlerts(
  propertyId: string,
  alerts: Alert[],
  source: "poll" | "stream",
): Promise<Alert[]> {
  return runExclusively(async () => {
    const record = recordSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "null"));
    const hasRecord = record?.propertyId === propertyId;
    const deliveredIds = hasRecord ? record.alertIds : [];
    // Open alerts move to the front on each poll, so the limit drops only cleared ones.
    const alertIds = [...new Set([...alerts.map((alert) => alert.id), ...deliveredIds])].slice(0, MAX_ID_COUNT);
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ propertyId, alertIds }));
    return source === "poll" && !hasRecord ? [] : alerts.filter((alert) => !deliveredIds.includes(alert.id));
  });
}

export function clearDeliveredAlerts(): Promise<void> {
  return runExclusively(() => AsyncStorage.removeItem(STORAGE_KEY));
}
