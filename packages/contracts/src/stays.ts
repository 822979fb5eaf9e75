import { SPACE_KINDS, STAY_STATUSES } from "@innlatch/domain";
import { z } from "zod";
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  MAX_PHONE_LENGTH,
  optionalEmailSchema,
  pageQuerySchema,
} from "./primitives";

/** Identifies a stay inside another entity or in error details. */
export const stayReferenceSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  roomName: z.string(),
  guestName: z.string(),
  checkInAt: instantSchema,
  checkOutAt: instantSchema,
  status: z.enum(STAY_STATUSES),
});
export type StayReference = z.infer<typeof stayReferenceSchema>;

/** The most urgent state among a stay's keycodes. */
const stayKeycodeStatusSchema = z.enum(["none", "failed", "pending", "sent", "issued", "removing"]);
export type StayKeycodeStatus = z.infer<typeof stayKeycodeStatusSchema>;

const staySchema = stayReferenceSchema.extend({
  propertyId: idSchema,
  roomFloor: z.number().nullable(),
  /** Null only after erasure. */
  guestPhone: z.string().nullable(),
  guestEmail: z.string().nullable(),
  roomChangedAt: instantSchema.nullable(),
  /** The actual time of the check-out or cancellation. */
  endedAt: instantSchema.nullable(),
  keycodeStatus: stayKeycodeStatusSchema,
  /** `requestedTime` of the stay's pending early request. */
  pendingEarlyRequestTime: instantSchema.nullable(),
  deletionRequestedAt: instantSchema.nullable(),
  erasedAt: instantSchema.nullable(),
});
export type Stay = z.infer<typeof staySchema>;

export const stayDetailSchema = staySchema.extend({
  guestUrl: z.string().nullable(),
  /** `guestPhone` with its digits grouped for reading. */
  formattedGuestPhone: z.string().nullable(),
});
export type StayDetail = z.infer<typeof stayDetailSchema>;

export const stayListQuerySchema = pageQuerySchema.extend({
  /** `past` matches checked_out and cancelled. */
  status: z.enum([...STAY_STATUSES, "past"]).optional(),
  search: createTextSchema(100).optional(),
});
export type StayListQuery = z.infer<typeof stayListQuerySchema>;

export const stayPageSchema = createPageSchema(staySchema).extend({
  counts: z.object({ booked: z.number(), inHouse: z.number() }),
});
export type StayPage = z.infer<typeof stayPageSchema>;

export const createStayBodySchema = z.object({
  roomId: z.guid("Choose a room.").toLowerCase(),
  guestName: createRequiredTextSchema(120, "Enter the guest's name."),
  guestPhone: createRequiredTextSchema(MAX_PHONE_LENGTH, "Enter the guest's phone number."),
  guestEmail: optionalEmailSchema,
  checkInAt: instantInputSchema,
  checkOutAt: instantInputSchema,
});
export type CreateStayBody = z.infer<typeof createStayBodySchema>;

export const changeStayBodySchema = createStayBodySchema.partial();
export type ChangeStayBody = z.infer<typeof changeStayBodySchema>;

export const overlappingStaysQuerySchema = z.object({
  /** Defaults to the current time. */
  checkInAt: instantInputSchema.optional(),
  checkOutAt: instantInputSchema,
  excludedStayId: idSchema.optional(),
});
export type OverlappingStaysQuery = z.infer<typeof overlappingStaysQuerySchema>;

/** The first overlapping stay of each room, always in one page. */
export const overlappingStayPageSchema = createPageSchema(stayReferenceSchema);

export const roomDepartureQuerySchema = overlappingStaysQuerySchema.pick({ checkInAt: true });
export type RoomDepartureQuery = z.infer<typeof roomDepartureQuerySchema>;

export const roomDepartureSchema = z.object({
  /** When the last guest left, if the room's readiness for the arrival is `vacated`. */
  vacatedAt: instantSchema.nullable(),
});
export type RoomDeparture = z.infer<typeof roomDepartureSchema>;

/** What staff need to know before they check a stay in or out, and after they change it. */
export const stayWarningsSchema = z.object({
  /** Another stay that is in_house in this stay's room. */
  occupant: stayReferenceSchema.nullable(),
  /** The next stay whose keycode is suspended on the room's lock until this stay leaves. */
  waitingStay: stayReferenceSchema.nullable(),
  /** Keycodes that no longer belong on the room's locks and whose removal is unconfirmed. */
  residualKeycodes: z.array(z.object({ id: idSchema, last2: z.string(), stayId: idSchema, guestName: z.string() })),
  /** Active keycodes that were sent to a phone number or address that has since been corrected. */
  misdirectedKeycodeIds: z.array(idSchema),
  /** The offline locks that are in the room or may hold one of the stay's keycodes. */
  offlineLocks: z.array(
    z.object({
      name: z.string(),
      spaceId: idSchema,
      spaceName: z.string(),
      spaceKind: z.enum(SPACE_KINDS),
      mayHoldKeycode: z.boolean(),
    }),
  ),
});
export type StayWarnings = z.infer<typeof stayWarningsSchema>;
