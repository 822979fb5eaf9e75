import { MESSAGE_CHANNELS, ROOM_READINESS_VALUES } from "@innlatch/domain";
import { z } from "zod";
import { deviceSchema } from "./devices";
import { keycodeSchema, lockSyncStatusSchema } from "./keycodes";
import { messageLogSchema } from "./messages";
import {
  createPageSchema,
  createRequiredTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  pageQuerySchema,
} from "./primitives";
import { spaceSchema } from "./spaces";
import { stayReferenceSchema } from "./stays";

const earlyRequestStatusSchema = z.enum(["pending", "approved", "declined"]);
export type EarlyRequestStatus = z.infer<typeof earlyRequestStatusSchema>;

const systemDeclineCauseSchema = z.enum(["check_in", "cancellation", "arrival_day_change", "earlier_check_in"]);
export type SystemDeclineCause = z.infer<typeof systemDeclineCauseSchema>;

const roomLockSchema = deviceSchema.pick({ id: true, name: true, online: true, batteryPct: true, state: true });
export type RoomLock = z.infer<typeof roomLockSchema>;

const precedingStaySchema = stayReferenceSchema.extend({
  /** When the guest left the room, by a check-out, a cancellation or a move. After a move, `roomId` is the new room. */
  endedAt: instantSchema.nullable(),
});
export type PrecedingStay = z.infer<typeof precedingStaySchema>;

const roomAvailabilitySchema = z.object({
  readiness: z.enum(ROOM_READINESS_VALUES),
  /** The stay that causes `readiness`. For `ready`, the booked stay that leaves before the requested time, if any. */
  precedingStay: precedingStaySchema.nullable(),
  /**
   * The first time, from `requestedTime` on, that can be approved.
   * Null when the room is occupied, or is reserved until the stay's `checkInAt`.
   */
  earliestApprovalTime: instantSchema.nullable(),
});
export type RoomAvailability = z.infer<typeof roomAvailabilitySchema>;

const channelsSchema = z.array(z.enum(MESSAGE_CHANNELS));

export const earlyRequestSchema = roomAvailabilitySchema.extend({
  id: idSchema,
  stayId: idSchema,
  stay: stayReferenceSchema,
  requestedAt: instantSchema,
  requestedTime: instantSchema,
  /** Null when the guest submitted the request on the guest page. */
  recordedByName: z.string().nullable(),
  status: earlyRequestStatusSchema,
  approvedTime: instantSchema.nullable(),
  /** Set when the approval moved the stay out of this room. */
  previousRoomName: z.string().nullable(),
  /** Null for a system decline and after erasure. */
  reason: z.string().nullable(),
  systemDeclineCause: systemDeclineCauseSchema.nullable(),
  decidedBy: idSchema.nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
  roomLocks: z.array(roomLockSchema),
  /** Of the stay's active keycodes that list its room, the one that starts first, with its status on `roomLocks`. */
  roomKeycode: keycodeSchema
    .pick({ last2: true, validFrom: true })
    .extend({ syncStatuses: z.array(lockSyncStatusSchema) })
    .nullable(),
  /** The channels that have an enabled template for the decision and a recipient. */
  approvalChannels: channelsSchema,
  declineChannels: channelsSchema,
  /** The latest message about the decision on each channel. */
  decisionMessages: z.array(messageLogSchema.pick({ channel: true, status: true })),
});
export type EarlyRequest = z.infer<typeof earlyRequestSchema>;

export const earlyRequestListQuerySchema = pageQuerySchema.extend({
  status: earlyRequestStatusSchema.optional(),
  stayId: idSchema.optional(),
});
export type EarlyRequestListQuery = z.infer<typeof earlyRequestListQuerySchema>;

export const earlyRequestPageSchema = createPageSchema(earlyRequestSchema);
export type EarlyRequestPage = z.infer<typeof earlyRequestPageSchema>;

export const earlyRequestCountsSchema = z.object({ pending: z.number() });
export type EarlyRequestCounts = z.infer<typeof earlyRequestCountsSchema>;

/** Another room in which a pending request can be approved. */
const alternativeRoomSchema = spaceSchema
  .pick({ id: true, name: true, floor: true, capacity: true })
  .extend({ ...roomAvailabilitySchema.shape, earliestApprovalTime: instantSchema, roomLocks: z.array(roomLockSchema) });
export type AlternativeRoom = z.infer<typeof alternativeRoomSchema>;

export const alternativeRoomPageSchema = createPageSchema(alternativeRoomSchema);

export const createEarlyRequestBodySchema = z.object({ stayId: idSchema, requestedTime: instantInputSchema });
export type CreateEarlyRequestBody = z.infer<typeof createEarlyRequestBodySchema>;

const approveEarlyRequestBodySchema = z.object({
  status: z.literal("approved"),
  /** Defaults to `requestedTime`, or to the preceding guest's check-out if that happened later. */
  approvedTime: instantInputSchema.optional(),
  /** Moves the stay to this room in the same transaction. */
  roomId: idSchema.optional(),
});
export type ApproveEarlyRequestBody = z.infer<typeof approveEarlyRequestBodySchema>;

export const declineEarlyRequestBodySchema = z.object({
  status: z.literal("declined"),
  reason: createRequiredTextSchema(200, "Choose a reason or write your own."),
});

export const decideEarlyRequestBodySchema = z.discriminatedUnion(
  "status",
  [approveEarlyRequestBodySchema, declineEarlyRequestBodySchema],
  "Choose approve or decline.",
);
export type DecideEarlyRequestBody = z.infer<typeof decideEarlyRequestBodySchema>;
