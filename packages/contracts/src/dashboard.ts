import { z } from "zod";
import { alertSchema } from "./alerts";
import { instantSchema } from "./primitives";
import { stayReferenceSchema } from "./stays";

const energyReadingSchema = z.object({
  /** A hotel day, such as 2027-06-11. */
  date: z.string(),
  /** The daily baseline, prorated to the metered part of the day. Null without a baseline or without readings. */
  kwhBaseline: z.number().nullable(),
  /** Null for a day without readings. */
  kwhActual: z.number().nullable(),
  /** max(0, kwhBaseline − kwhActual), or null when either is null. */
  kwhSaved: z.number().nullable(),
});
export type EnergyReading = z.infer<typeof energyReadingSchema>;

/** The total `count` and the first few `items`. */
const stayPreviewSchema = z.object({ count: z.number(), items: z.array(stayReferenceSchema) });
export type StayPreview = z.infer<typeof stayPreviewSchema>;

export const dashboardSummarySchema = z.object({
  /** The hotel day that the counts describe. */
  date: z.string(),
  roomCount: z.number(),
  hasStay: z.boolean(),
  /** Booked stays that are still expected today. */
  arrivalCount: z.number(),
  inHouseCount: z.number(),
  /** In-house stays that end today or are overdue. */
  departureCount: z.number(),
  arrivalsWithoutKeycode: stayPreviewSchema,
  overdueDepartures: stayPreviewSchema,
  noShows: stayPreviewSchema,
  pendingEarlyRequestCount: z.number(),
  nextEarlyRequest: z.object({ roomName: z.string(), requestedTime: instantSchema }).nullable(),
  deviceCount: z.number(),
  offlineDeviceCount: z.number(),
  lowBatteryLockCount: z.number(),
  weakSignalDeviceCount: z.number(),
  activeKeycodeCount: z.number(),
  issuedTodayKeycodeCount: z.number(),
  /** The sum of `kwhSaved`, to one decimal. Null without a baseline or without readings. */
  energySavedKwh: z.number().nullable(),
  /** Today and the six days before, oldest first. */
  energyReadings: z.array(energyReadingSchema),
  alertCount: z.number(),
  /** The most urgent open alerts. */
  alerts: z.array(alertSchema),
});
export type DashboardSummary = z.infer<typeof dashboardSummarySchema>;
