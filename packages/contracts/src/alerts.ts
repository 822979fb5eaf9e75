import { z } from "zod";
import { createPageSchema, idSchema, instantSchema } from "./primitives";

export const alertTypeSchema = z.enum([
  "low_battery",
  "device_offline",
  "gateway_offline",
  "lock_jammed",
  "keycode_not_installed",
  "keycode_not_removed",
  "keycode_suspended",
  "message_failed",
  "early_request",
  "early_request_room_vacated",
]);
export type AlertType = z.infer<typeof alertTypeSchema>;

export const alertSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  type: alertTypeSchema,
  deviceId: idSchema.nullable(),
  stayId: idSchema.nullable(),
  raisedAt: instantSchema,
});
export type Alert = z.infer<typeof alertSchema>;

export const alertPageSchema = createPageSchema(alertSchema);
