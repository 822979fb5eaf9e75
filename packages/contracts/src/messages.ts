import { MESSAGE_CHANNELS, TEMPLATE_EVENTS } from "@innlatch/domain";
import { z } from "zod";
import { createPageSchema, idSchema, instantSchema } from "./primitives";

export const messageErrorSchema = z.enum(["not_configured", "rejected", "unavailable", "interrupted"]);
export type MessageError = z.infer<typeof messageErrorSchema>;

export const messageLogSchema = z.object({
  id: idSchema,
  stayId: idSchema,
  templateId: idSchema,
  /** Set for `keycode_issued` messages. */
  keycodeId: idSchema.nullable(),
  event: z.enum(TEMPLATE_EVENTS),
  channel: z.enum(MESSAGE_CHANNELS),
  /** Null only after erasure. */
  to: z.string().nullable(),
  status: z.enum(["queued", "sent", "failed"]),
  error: messageErrorSchema.nullable(),
  at: instantSchema,
});
export type MessageLog = z.infer<typeof messageLogSchema>;

export const messageLogPageSchema = createPageSchema(messageLogSchema);
