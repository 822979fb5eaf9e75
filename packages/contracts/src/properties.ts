import { z } from "zod";
import { temperatureSchema } from "./devices";
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_PHONE_LENGTH,
  timeOfDaySchema,
} from "./primitives";

export const propertySchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  /** The current offset of `timeZone`, from which the app derives hotel time without a time zone database. */
  utcOffsetMinutes: z.number(),
  countryCode: z.string().nullable(),
  /** E.164. The guest page links to it. */
  frontDeskPhone: z.string().nullable(),
  /** `frontDeskPhone` with its digits grouped for reading. */
  formattedFrontDeskPhone: z.string().nullable(),
  standardCheckIn: z.string(),
  checkOut: z.string(),
  earlyWindowMinutes: z.number(),
  guestMinTemperatureC: z.number(),
  guestMaxTemperatureC: z.number(),
  dailyBaselineKwh: z.number().nullable(),
  gatewayId: idSchema.nullable(),
  isGatewayConnected: z.boolean(),
  gatewayLastSeenAt: instantSchema.nullable(),
  /** The latest erasure of a guest or member. When it changes, a client's cached responses may hold an erased name. */
  lastErasedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Property = z.infer<typeof propertySchema>;

export const propertyPageSchema = createPageSchema(propertySchema);

export const createPropertyBodySchema = z.object({
  name: createRequiredTextSchema(80, "Enter the property's name."),
  timeZone: createRequiredTextSchema(64, "Choose a time zone."),
  standardCheckIn: timeOfDaySchema,
  checkOut: timeOfDaySchema,
  countryCode: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, "Choose a country.")
    .nullish(),
});
export type CreatePropertyBody = z.infer<typeof createPropertyBodySchema>;

export const MAX_EARLY_WINDOW_MINUTES = 1440;
const MAX_DAILY_BASELINE_KWH = 1_000_000;

export const propertySettingsSchema = createPropertyBodySchema.extend({
  /** Null or an empty string removes the number. */
  frontDeskPhone: createTextSchema(MAX_PHONE_LENGTH).nullish(),
  earlyWindowMinutes: z.int(`Choose 0 to ${MAX_EARLY_WINDOW_MINUTES} minutes.`).min(0).max(MAX_EARLY_WINDOW_MINUTES),
  guestMinTemperatureC: temperatureSchema,
  guestMaxTemperatureC: temperatureSchema,
  dailyBaselineKwh: z
    .number("Enter a number like 120 or 84.5.")
    .positive("Enter more than 0, or leave this empty.")
    .max(MAX_DAILY_BASELINE_KWH, `Enter at most ${MAX_DAILY_BASELINE_KWH} kWh.`)
    .nullable(),
});

export const updatePropertyBodySchema = propertySettingsSchema.partial();
export type UpdatePropertyBody = z.infer<typeof updatePropertyBodySchema>;

const timeZoneSchema = z.object({
  /** The IANA name. */
  name: z.string(),
  /** Every IANA name with the same country and rules, including `name` and outdated spellings. */
  aliases: z.array(z.string()),
  /** Such as "Central European Time". */
  commonName: z.string(),
  /** Of the zone's standard time, such as "CET". */
  abbreviation: z.string(),
  countryCode: z.string(),
  countryName: z.string(),
  mainCities: z.array(z.string()),
  utcOffsetMinutes: z.number(),
});
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const timeZonePageSchema = createPageSchema(timeZoneSchema);

const countrySchema = z.object({ code: z.string(), name: z.string(), callingCode: z.string() });
export type Country = z.infer<typeof countrySchema>;

export const countryPageSchema = createPageSchema(countrySchema);

export const pairingTokenSchema = z.object({ token: z.string(), serverUrl: z.string(), expiresAt: instantSchema });
export type PairingToken = z.infer<typeof pairingTokenSchema>;
