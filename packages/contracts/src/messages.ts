import { MESSAGE_CHANNELS, TEMPLATE_EVENTS } from "@innlatch/domain";
import { z } from "zod";
import { createPageSchema, idSchema, instantInputSchema, instantSchema } from "./primitives";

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
  /** The message failed, has not been resent and still applies. One with a `keycodeId` is resent with its keycode. */
  isResendable: z.boolean(),
});
export type MessageLog = z.infer<typeof messageLogSchema>;

export const messageLogPageSchema = createPageSchema(messageLogSchema);

/** The message that a stay's guest would get on one channel. A keycode's digits are masked. */
export const stayMessagePreviewSchema = z.object({
  channel: z.enum(MESSAGE_CHANNELS),
  availability: z.enum(["available", "no_recipient", "template_disabled", "not_configured"]),
  /** Empty for SMS. */
  subject: z.string(),
  body: z.string(),
});
export type StayMessagePreview = z.infer<typeof stayMessagePreviewSchema>;

export const messagePreviewQuerySchema = z.object({
  event: z.enum(TEMPLATE_EVENTS),
  /** A keycode's window, which defaults and is validated as in POST /keycodes. */
  validFrom: instantInputSchema.optional(),
  validTo: instantInputSchema.optional(),
});
export type MessagePreviewQuery = z.infer<typeof messagePreviewQuerySchema>;

/** Always one page, with an item for each channel. */
export const messagePreviewPageSchema = createPageSchema(stayMessagePreviewSchema);
