import { COMMAND_ACTIONS, DEVICE_TYPES, SPACE_KINDS, UNLOCK_REASONS } from "@innlatch/domain";
import { z } from "zod";
import { roleSchema } from "./auth";
import { lockSyncErrorSchema } from "./keycodes";
import {
  createPageSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  operationIdSchema,
  pageQuerySchema,
} from "./primitives";

export const DOOR_EVENT_ACTIONS = ["keypad_entry", "wrong_code", "manual_unlock", "manual_lock", "jam"] as const;
export type DoorEventAction = (typeof DOOR_EVENT_ACTIONS)[number];

/** The SQL function get_operation_kind maps each action to its kind, and operation-titles.ts to its sentence. */
export const operationActionSchema = z.enum([
  ...COMMAND_ACTIONS,
  ...DOOR_EVENT_ACTIONS,
  "keycode_issue",
  "keycode_revoke",
  "keycode_add",
  "keycode_update",
  "keycode_suspend",
  "keycode_remove",
  "access_allow",
  "access_deny",
  "access_link_reset",
  "check_in",
  "check_out",
  "stay_create",
  "stay_change",
  "stay_cancel",
  "early_request",
  "early_approve",
  "early_decline",
  "gateway_offline",
  "gateway_online",
  "device_offline",
  "device_online",
  "gateway_pair",
  "property_create",
  "property_update",
  "property_delete",
  "space_create",
  "space_update",
  "space_delete",
  "device_create",
  "device_update",
  "device_delete",
  "template_update",
  "member_invite",
  "member_invitation_cancel",
  "member_join",
  "member_update",
  "member_role_change",
  "member_deactivate",
  "member_reactivate",
  "deletion_request",
  "deletion_request_cancel",
  "member_erase",
  "guest_erase",
  "history_export",
]);
export type OperationAction = z.infer<typeof operationActionSchema>;

export const operationKindSchema = z.enum([
  "door_event",
  "command",
  "keycode",
  "access",
  "stay",
  "outage",
  "administration",
]);
export type OperationKind = z.infer<typeof operationKindSchema>;

export const commandErrorSchema = z.enum(["timeout", "refused", "device_offline", "unknown_device"]);
export type CommandError = z.infer<typeof commandErrorSchema>;

const operationErrorSchema = z.enum([
  ...commandErrorSchema.options,
  ...lockSyncErrorSchema.options,
  "gateway_offline",
  "superseded",
  "device_deleted",
  "access_denied",
  "out_of_range",
]);
export type OperationError = z.infer<typeof operationErrorSchema>;

/** Why an operation happened, where the action and the actor do not say. */
const operationCauseSchema = z.enum([
  "issue",
  "resend",
  "revocation",
  "expiry",
  "schedule",
  "recovery",
  "check_in",
  "check_out",
  "cancellation",
  "stay_change",
  "early_approval",
  "grant",
  "device_change",
  "keypad_entry",
  "relock",
  "late_unlock",
  "late_result",
]);
export type OperationCause = z.infer<typeof operationCauseSchema>;

/** Ids, numbers, UTC instants and enumerated values only. Operations are immutable, so they hold no personal text. */
const operationParamsSchema = z.object({
  cause: operationCauseSchema.optional(),
  temperatureC: z.number().optional(),
  reason: z.enum(UNLOCK_REASONS).optional(),
  /** The timed-out command that a `late_result` operation belongs to. */
  operationId: operationIdSchema.optional(),
  /** The lock slot of a keypad entry that matches no keycode, such as a master code. */
  slotIndex: z.number().optional(),
  /** The member that an administration action applies to. */
  memberId: idSchema.optional(),
  role: roleSchema.optional(),
  templateId: idSchema.optional(),
  previousSpaceId: idSchema.optional(),
  /** Names of the changed fields, never their values. */
  changedFields: z.array(z.string()).optional(),
  /** The resulting interval of a stay or keycode, or the time of an early request. */
  startsAt: instantSchema.optional(),
  endsAt: instantSchema.optional(),
  outageDurationMs: z.number().optional(),
  /** The filters of an export, except its date range, which is `startsAt` and `endsAt`. */
  exportFilter: z.record(z.string(), z.string()).optional(),
});
export type OperationParams = z.infer<typeof operationParamsSchema>;

export const actorTypeSchema = z.enum(["member", "guest", "system"]);

export const operationResultSchema = z.enum(["pending", "done", "failed"]);
export type OperationResult = z.infer<typeof operationResultSchema>;

export const operationSchema = z.object({
  id: operationIdSchema,
  propertyId: idSchema,
  action: operationActionSchema,
  kind: operationKindSchema,
  params: operationParamsSchema,
  result: operationResultSchema,
  error: operationErrorSchema.nullable(),
  at: instantSchema,
  finishedAt: instantSchema.nullable(),
  actorType: actorTypeSchema,
  /** A member id, a stay id for a guest, or null for the system. */
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  deviceId: idSchema.nullable(),
  deviceName: z.string().nullable(),
  deviceType: z.enum(DEVICE_TYPES).nullable(),
  spaceId: idSchema.nullable(),
  spaceName: z.string().nullable(),
  spaceKind: z.enum(SPACE_KINDS).nullable(),
  stayId: idSchema.nullable(),
  guestName: z.string().nullable(),
  keycodeId: idSchema.nullable(),
  keycodeLast2: z.string().nullable(),
  /** The name for `params.memberId`. */
  memberName: z.string().nullable(),
  /** The name for `params.previousSpaceId`. */
  previousSpaceName: z.string().nullable(),
});
export type Operation = z.infer<typeof operationSchema>;

/** An export stores its range as ISO text, which PostgreSQL cannot cast for the years 0 and 10000. */
const rangeDateSchema = z.iso.date("Choose a date.").regex(/^(19|2\d)/, "Choose a date.");

/** Inclusive. A date without a time means that whole hotel day. */
const rangeBoundSchema = z.union([rangeDateSchema, instantInputSchema], "Choose a date.");

const operationFilterSchema = z.object({
  from: rangeBoundSchema.optional(),
  to: rangeBoundSchema.optional(),
  actorType: actorTypeSchema.optional(),
  actorId: idSchema.optional(),
  deviceId: idSchema.optional(),
  spaceId: idSchema.optional(),
  stayId: idSchema.optional(),
  result: operationResultSchema.optional(),
  kind: operationKindSchema.optional(),
});
export type OperationFilter = z.infer<typeof operationFilterSchema>;

export const operationListQuerySchema = operationFilterSchema.extend(pageQuerySchema.shape);
export type OperationListQuery = z.infer<typeof operationListQuerySchema>;

export const operationPageSchema = createPageSchema(operationSchema);

export const operationExportQuerySchema = operationFilterSchema.extend({
  /** Adds the start and end of each outage that GET /operations/outages lists for the same filter. */
  includeOutages: z.stringbool().default(false),
});
export type OperationExportQuery = z.infer<typeof operationExportQuerySchema>;

export const operationCountSchema = z.object({ count: z.number() });
export type OperationCount = z.infer<typeof operationCountSchema>;

/** A current or former member, as every member may see them. */
const operationActorSchema = z.object({ id: idSchema, name: z.string(), role: roleSchema, active: z.boolean() });
export type OperationActor = z.infer<typeof operationActorSchema>;

export const operationActorPageSchema = createPageSchema(operationActorSchema);

export const outageFilterSchema = operationFilterSchema.pick({ from: true, to: true, deviceId: true, spaceId: true });
export type OutageFilter = z.infer<typeof outageFilterSchema>;

const outageSchema = z.object({
  startOperationId: operationIdSchema,
  /** Null for the gateway. */
  deviceName: z.string().nullable(),
  startedAt: instantSchema,
  /** Null while the outage lasts. */
  endedAt: instantSchema.nullable(),
});
export type Outage = z.infer<typeof outageSchema>;

export const outageSummarySchema = z.object({
  /** The newest outages. The counts cover all of them. */
  items: z.array(outageSchema),
  gatewayOutageCount: z.number(),
  deviceOutageCount: z.number(),
});
export type OutageSummary = z.infer<typeof outageSummarySchema>;
