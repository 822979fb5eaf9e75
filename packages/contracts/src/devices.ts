import {
  COMMAND_ACTIONS,
  DEVICE_TYPES,
  MAX_TEMPERATURE_C,
  MIN_TEMPERATURE_C,
  SPACE_KINDS,
  UNLOCK_REASONS,
} from "@innlatch/domain";
import { z } from "zod";
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from "./primitives";
import { stayReferenceSchema } from "./stays";

export const gatewayDeviceIdSchema = createRequiredTextSchema(120, "Enter the device ID.");

/** A field is absent when the device type lacks it or the device has not reported it. */
export const deviceStateSchema = z.object({
  isLocked: z.boolean().optional(),
  isJammed: z.boolean().optional(),
  isOn: z.boolean().optional(),
  /** The thermostat's setpoint. */
  temperatureC: z.number().optional(),
  ambientTemperatureC: z.number().optional(),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  spaceId: idSchema,
  spaceName: z.string(),
  spaceKind: z.enum(SPACE_KINDS),
  gatewayDeviceId: z.string(),
  name: z.string(),
  type: z.enum(DEVICE_TYPES),
  online: z.boolean(),
  batteryPct: z.number().nullable(),
  rssiDbm: z.number().nullable(),
  state: deviceStateSchema,
  /** Null until the gateway first reports the device online. */
  lastSeenAt: instantSchema.nullable(),
  activeKeycodeCount: z.number(),
  /** The in_house stay of the device's room, or else its next booked stay. */
  currentStay: stayReferenceSchema.nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceFilterSchema = z.enum([
  "all",
  "low_battery",
  "weak_signal",
  "offline",
  "has_keycodes",
  "uses_energy",
]);
export type DeviceFilter = z.infer<typeof deviceFilterSchema>;

export const deviceListQuerySchema = pageQuerySchema.extend({
  filter: deviceFilterSchema.default("all"),
  spaceId: idSchema.optional(),
  search: createTextSchema(100).optional(),
});
export type DeviceListQuery = z.infer<typeof deviceListQuerySchema>;

export const devicePageSchema = createPageSchema(deviceSchema).extend({
  /** The property's device count for each filter. */
  counts: z.record(deviceFilterSchema, z.number()),
});
export type DevicePage = z.infer<typeof devicePageSchema>;

export const createDeviceBodySchema = z.object({
  spaceId: z.guid("Choose a room or area.").toLowerCase(),
  gatewayDeviceId: gatewayDeviceIdSchema,
  type: z.enum(DEVICE_TYPES, "Choose a device type."),
  name: createTextSchema(60).optional(),
});
export type CreateDeviceBody = z.infer<typeof createDeviceBodySchema>;

export const updateDeviceBodySchema = createDeviceBodySchema.pick({ name: true, spaceId: true }).partial();
export type UpdateDeviceBody = z.infer<typeof updateDeviceBodySchema>;

/** Hardware that the gateway reports and that is not assigned to a space. */
const discoveredDeviceSchema = deviceSchema.pick({
  gatewayDeviceId: true,
  type: true,
  online: true,
  state: true,
});
export type DiscoveredDevice = z.infer<typeof discoveredDeviceSchema>;

export const discoveredDevicePageSchema = createPageSchema(discoveredDeviceSchema);

const TEMPERATURE_RANGE_MESSAGE = `Choose ${MIN_TEMPERATURE_C} to ${MAX_TEMPERATURE_C} °C.`;
export const temperatureSchema = z
  .number(TEMPERATURE_RANGE_MESSAGE)
  .min(MIN_TEMPERATURE_C, TEMPERATURE_RANGE_MESSAGE)
  .max(MAX_TEMPERATURE_C, TEMPERATURE_RANGE_MESSAGE);

export const commandBodySchema = z.object({
  action: z.enum(COMMAND_ACTIONS),
  params: z
    .object({
      temperatureC: temperatureSchema.optional(),
      reason: z.enum(UNLOCK_REASONS, "Choose a reason.").optional(),
    })
    .optional(),
});
export type CommandBody = z.infer<typeof commandBodySchema>;
