import { MESSAGE_CHANNELS, TEMPLATE_EVENTS } from "@innlatch/domain";
import { z } from "zod";
import { createMultilineTextSchema, createPageSchema, createTextSchema, idSchema } from "./primitives";

const MAX_SUBJECT_LENGTH = 200;
const MAX_BODY_LENGTH = 5000;

const templateTextSchema = z.object({
  /** Null for SMS. */
  subject: z.string().nullable(),
  body: z.string(),
});

export const templateSchema = templateTextSchema.extend({
  id: idSchema,
  propertyId: idSchema,
  event: z.enum(TEMPLATE_EVENTS),
  channel: z.enum(MESSAGE_CHANNELS),
  enabled: z.boolean(),
  /** The text that a new property gets. Sending it to PATCH /templates/:id resets the template. */
  defaultText: templateTextSchema,
  /** Stands for the guest link in previews and in the length limit. */
  sampleGuestUrl: z.string(),
});
export type Template = z.infer<typeof templateSchema>;

/** Always one page, ordered by event and channel. */
export const templatePageSchema = createPageSchema(templateSchema);

/** Normalizes the fields. `validateTemplate` has the rules that depend on the template's event and channel. */
export const templateFieldsSchema = z.object({
  subject: createTextSchema(MAX_SUBJECT_LENGTH, "Enter a subject.").nullable(),
  body: createMultilineTextSchema(MAX_BODY_LENGTH, "Enter the message."),
  enabled: z.boolean("Choose on or off."),
});
export type TemplateFields = z.infer<typeof templateFieldsSchema>;

export const updateTemplateBodySchema = templateFieldsSchema.partial();
export type UpdateTemplateBody = z.infer<typeof updateTemplateBodySchema>;
