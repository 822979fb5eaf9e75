import { DEVICE_TYPES, SPACE_KINDS } from "@innlatch/domain";
import { z } from "zod";
import { lockSyncErrorSchema, lockSyncStatusSchema } from "./keycodes";
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from "./primitives";
import { stayReferenceSchema } from "./stays";

const MAX_DEVICES_PER_UPDATE = 1000;

/** One stay's access to one device of its room or of a common area. */
const grantSchema = z.object({
  /** Null, like `grantAllowed` and the `updated` fields, until staff change the default. */
  id: idSchema.nullable(),
  stayId: idSchema,
  deviceId: idSchema,
  deviceName: z.string(),
  deviceType: z.enum(DEVICE_TYPES),
  isDeviceOnline: z.boolean(),
  spaceId: idSchema,
  spaceName: z.string(),
  spaceKind: z.enum(SPACE_KINDS),
  /** The effective value. On a booked stay it is the value that applies from check-in. */
  allowed: z.boolean(),
  /** The stored value. */
  grantAllowed: z.boolean().nullable(),
  updatedBy: idSchema.nullable(),
  updatedByName: z.string().nullable(),
  updatedAt: instantSchema.nullable(),
  /** The guest's last keypad entry or successful command. */
  lastUsedAt: instantSchema.nullable(),
  /** The most urgent state of the stay's keycodes on a lock. Null when none is on it or due on it. */
  lockSyncStatus: lockSyncStatusSchema.nullable(),
  lockSyncError: lockSyncErrorSchema.nullable(),
});
export type Grant = z.infer<typeof grantSchema>;

export const grantListQuerySchema = pageQuerySchema.extend({ stayId: idSchema });
export type GrantListQuery = z.infer<typeof grantListQuerySchema>;

export const grantPageSchema = createPageSchema(grantSchema);

export const updateGrantsBodySchema = z.object({
  stayId: idSchema,
  deviceIds: z
    .array(idSchema, "Choose at least one device.")
    .min(1, "Choose at least one device.")
    .max(MAX_DEVICES_PER_UPDATE, `Choose at most ${MAX_DEVICES_PER_UPDATE} devices.`)
    .overwrite((deviceIds) => [...new Set(deviceIds)]),
  allowed: z.boolean("Choose on or off."),
});
export type UpdateGrantsBody = z.infer<typeof updateGrantsBodySchema>;

/** A guest who can use a device now. */
const deviceGuestSchema = z.object({
  stay: stayReferenceSchema,
  /** The member who allowed the device. Null when access follows from the room or from a keycode's spaces. */
  grantedByName: z.string().nullable(),
  /** The stay's keycodes that a lock holds, may still hold or should hold now. Empty for other device types. */
  keycodes: z.array(z.object({ id: idSchema, last2: z.string(), lockSyncStatus: lockSyncStatusSchema })),
});
export type DeviceGuest = z.infer<typeof deviceGuestSchema>;

export const deviceGuestPageSchema = createPageSchema(deviceGuestSchema).extend({ totalCount: z.number() });
export type DeviceGuestPage = z.infer<typeof deviceGuestPageSchema>;
