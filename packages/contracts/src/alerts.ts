import { ALERT_TYPES, DEVICE_TYPES, KEYCODE_ALERT_CAUSES, MESSAGE_CHANNELS, TEMPLATE_EVENTS } from "@innlatch/domain";
import { z } from "zod";
import { createPageSchema, idSchema, instantSchema } from "./primitives";

export const alertSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  type: z.enum(ALERT_TYPES),
  deviceId: idSchema.nullable(),
  stayId: idSchema.nullable(),
  raisedAt: instantSchema,
  /** Includes the space, such as "Room 203 door". */
  deviceName: z.string().nullable(),
  deviceType: z.enum(DEVICE_TYPES).nullable(),
  guestName: z.string().nullable(),
  roomName: z.string().nullable(),
  /** For keycode_suspended, the guest who is still in_house in the room. */
  occupantName: z.string().nullable(),
  /** How many keycodes or devices the alert covers. For gateway_offline, the keycodes that await a sync. */
  affectedCount: z.number(),
  /** The start of the outage or of the keycode's window, the requested time, or a low-battery room's next arrival. */
  referenceTime: instantSchema.nullable(),
  params: z.object({
    batteryPct: z.number().optional(),
    isRoomOccupied: z.boolean().optional(),
    cause: z.enum(KEYCODE_ALERT_CAUSES).optional(),
    messageEvent: z.enum(TEMPLATE_EVENTS).optional(),
    messageChannel: z.enum(MESSAGE_CHANNELS).optional(),
  }),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertPageSchema = createPageSchema(alertSchema);
