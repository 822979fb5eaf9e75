import { z } from "zod";
import { createRequiredTextSchema, idSchema, instantSchema, timeOfDaySchema } from "./primitives";

export const propertySchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  /** The current offset of `timeZone`, from which the app derives hotel time without a time zone database. */
  utcOffsetMinutes: z.number(),
  countryCode: z.string().nullable(),
  standardCheckIn: z.string(),
  checkOut: z.string(),
  earlyWindowMinutes: z.number(),
  guestMinTemperatureC: z.number(),
  guestMaxTemperatureC: z.number(),
  dailyBaselineKwh: z.number().nullable(),
  gatewayId: idSchema.nullable(),
  isGatewayConnected: z.boolean(),
  gatewayLastSeenAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Property = z.infer<typeof propertySchema>;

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

export const pairingTokenSchema = z.object({ token: z.string(), serverUrl: z.string(), expiresAt: instantSchema });
export type PairingToken = z.infer<typeof pairingTokenSchema>;
