import { z } from "zod";
import { stayReferenceSchema } from "./stays";

/** Codes of 409 responses. */
const CONFLICT_CODES = [
  "already_decided",
  "device_id_in_use",
  "gateway_not_paired",
  "idempotency_key_reused",
  "invalid_status",
  "keycode_limit",
  "last_admin",
  "member_exists",
  "property_in_use",
  "room_occupied",
  "space_in_use",
  "space_name_taken",
  "stay_overlap",
  "template_disabled",
] as const;
export type ConflictCode = (typeof CONFLICT_CODES)[number];

/** Codes of 401 responses. */
const UNAUTHORIZED_CODES = ["deactivated", "invalid_credentials", "invalid_token", "token_expired"] as const;
export type UnauthorizedCode = (typeof UNAUTHORIZED_CODES)[number];

const errorCodeSchema = z.enum([
  ...CONFLICT_CODES,
  ...UNAUTHORIZED_CODES,
  "bad_request",
  "forbidden",
  "internal_error",
  "not_found",
  "payload_too_large",
  "rate_limited",
  "service_unavailable",
  "validation_failed",
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

const errorDetailsSchema = z.object({
  /** The conflicting stay, for `stay_overlap`, `room_occupied` and `space_in_use`. */
  stay: stayReferenceSchema.optional(),
  /** The duplicate names, for `space_name_taken`. */
  names: z.array(z.string()).optional(),
  stayCount: z.number().optional(),
  keycodeCount: z.number().optional(),
  /** Revoked or expired keycodes that a lock may still hold, for `property_in_use`. */
  unremovedKeycodeCount: z.number().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  /** Technical English for developers. The app never shows it. */
  message: z.string(),
  /** On 422: the dotted path of each invalid field and its user-facing text. */
  fields: z.record(z.string(), z.string()).optional(),
  details: errorDetailsSchema.optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
