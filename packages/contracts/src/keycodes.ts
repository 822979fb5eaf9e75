import { MESSAGE_CHANNELS, SPACE_KINDS } from "@innlatch/domain";
import { z } from "zod";
import { createPageSchema, idSchema, instantInputSchema, instantSchema, pageQuerySchema } from "./primitives";

export const lockSyncStatusSchema = z.enum([
  "scheduled",
  "pending",
  "confirmed",
  "suspended",
  "removing",
  "removed",
  "failed",
]);
export type LockSyncStatus = z.infer<typeof lockSyncStatusSchema>;

/**
 * The last two follow a gateway's replacement or lost disk. `code_missing`: the gateway does not have the digits.
 * `slot_unknown`: the code may be in a slot that the gateway does not own, so it has to be deleted at the lock.
 */
export const lockSyncErrorSchema = z.enum(["no_free_slot", "refused", "code_missing", "slot_unknown"]);
export type LockSyncError = z.infer<typeof lockSyncErrorSchema>;

const lockSyncSchema = z.object({
  deviceId: idSchema,
  deviceName: z.string(),
  spaceId: idSchema,
  spaceName: z.string(),
  spaceKind: z.enum(SPACE_KINDS),
  isDeviceOnline: z.boolean(),
  status: lockSyncStatusSchema,
  error: lockSyncErrorSchema.nullable(),
});
export type LockSync = z.infer<typeof lockSyncSchema>;

export const keycodeSchema = z.object({
  id: idSchema,
  stayId: idSchema,
  spaceIds: z.array(idSchema),
  last2: z.string(),
  validFrom: instantSchema,
  validTo: instantSchema,
  /** Stays `active` after `revocationRequestedAt` until every lock confirms the removal. */
  status: z.enum(["active", "revoked", "expired"]),
  revocationRequestedAt: instantSchema.nullable(),
  channels: z.array(z.enum(MESSAGE_CHANNELS)),
  issuedBy: idSchema,
  issuedByName: z.string(),
  issuedAt: instantSchema,
  lockSyncs: z.array(lockSyncSchema),
});
export type Keycode = z.infer<typeof keycodeSchema>;

/** `code` is absent when the response answers a repeated Idempotency-Key. */
export const issuedKeycodeSchema = keycodeSchema.extend({ code: z.string().optional() });
export type IssuedKeycode = z.infer<typeof issuedKeycodeSchema>;

export const keycodeListQuerySchema = pageQuerySchema.extend({ stayId: idSchema.optional() });
export type KeycodeListQuery = z.infer<typeof keycodeListQuerySchema>;

export const keycodePageSchema = createPageSchema(keycodeSchema);

const channelsSchema = z
  .array(z.enum(MESSAGE_CHANNELS))
  .max(10)
  .overwrite((channels) => [...new Set(channels)]);

export const issueKeycodeBodySchema = z.object({
  stayId: idSchema,
  spaceIds: z
    .array(idSchema)
    .min(1, "Choose at least one room or area.")
    .max(100, "Choose at most 100 areas.")
    .overwrite((spaceIds) => [...new Set(spaceIds)]),
  channels: channelsSchema,
  validFrom: instantInputSchema.optional(),
  validTo: instantInputSchema.optional(),
});
export type IssueKeycodeBody = z.infer<typeof issueKeycodeBodySchema>;

export const resendKeycodeBodySchema = z.object({ channels: channelsSchema });
