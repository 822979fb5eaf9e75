import { foldFullWidth, foldPunctuation, normalizeLine, normalizeText } from "@innlatch/domain";
import { z } from "zod";

// Validation messages in this package are user-facing text: forms and the 422 field map show them under a field.

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const MAX_PHONE_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;

const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\n]/u;
/** Letters of any script are allowed, as in internationalized addresses. */
const EMAIL_PATTERN = /^[\p{L}\p{M}\d.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\d_-]+(\.[\p{L}\p{M}\d_-]+)+$/u;

function createNormalizedTextSchema(
  normalizeValue: (text: string) => string,
  maxLength: number,
  requiredMessage?: string,
): z.ZodString {
  return z
    .string(requiredMessage)
    .overwrite(normalizeValue)
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !CONTROL_CHARACTER_PATTERN.test(text), "Remove the hidden control characters.");
}

/** Trimmed text that may be empty or contain line breaks. */
export function createMultilineTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  return createNormalizedTextSchema(normalizeText, maxLength, requiredMessage);
}

/** Trimmed single-line text that may be empty. Runs of whitespace collapse to one space. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  return createNormalizedTextSchema(normalizeLine, maxLength, requiredMessage);
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string): z.ZodString {
  return createTextSchema(maxLength, requiredMessage).min(1, requiredMessage);
}

export const idSchema = z.guid("Choose one from the list.").toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Operation ids are 64-bit integers, serialized as decimal strings. */
export const operationIdSchema = z.string().regex(/^\d{1,18}$/);

function createEmailSchema(pattern: RegExp): z.ZodString {
  return createRequiredTextSchema(MAX_EMAIL_LENGTH, "Enter an e-mail address.")
    .overwrite((text) => foldPunctuation(foldFullWidth(text)).toLowerCase())
    .refine((text) => pattern.test(text), "Enter an e-mail address like name@example.com.");
}

export const emailSchema = createEmailSchema(EMAIL_PATTERN);
/** For finding an existing account, whose stored address may contain characters that emailSchema rejects. */
export const accountEmailSchema = createEmailSchema(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/);

/** An empty field gives null. */
export const optionalEmailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .transform((text) => (text === "" ? null : text))
  .pipe(emailSchema.nullable())
  .nullish();

export const timeOfDaySchema = z
  .string("Choose a time.")
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Choose a time like 14:00.");

/** An output instant: ISO 8601 with the property's UTC offset. */
export const instantSchema = z.string().meta({ format: "date-time" });

/**
 * An input instant: ISO 8601. Without an offset it is the property's local time.
 * The year is at most 2899, so that no offset moves it past 2999, the last year of the gateway protocol.
 */
export const instantInputSchema = z
  .string("Choose a date and time.")
  .trim()
  .regex(
    /^2[0-8]\d{2}-\d{2}-\d{2}T\d{2}:\d{2}(:\d{2}(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)?$/,
    "Choose a date and time.",
  );

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const idempotencyHeadersSchema = z.looseObject({ "idempotency-key": z.string().min(1).max(200).optional() });
