import { SPACE_KINDS } from "@innlatch/domain";
import { z } from "zod";
import { stayMessagePreviewSchema } from "./messages";
import { idSchema } from "./primitives";
import { stayDetailSchema, stayReferenceSchema } from "./stays";

const keycodeLockSchema = z.object({
  name: z.string(),
  online: z.boolean(),
  /** The stay's stored grant for this lock, or null when there is none. */
  grantAllowed: z.boolean().nullable(),
});
export type KeycodeLock = z.infer<typeof keycodeLockSchema>;

const keycodeSpaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(SPACE_KINDS),
  isDefaultKeycodeSpace: z.boolean(),
  locks: z.array(keycodeLockSchema),
});
export type KeycodeSpace = z.infer<typeof keycodeSpaceSchema>;

/** The facts that decide what a new keycode of a stay can open and how it can be sent. */
export const keycodeOptionsSchema = z.object({
  stay: stayDetailSchema,
  /** The stay's room, then the default common areas, then the others. */
  spaces: z.array(keycodeSpaceSchema),
  /** Another stay that is in_house in the room. */
  occupant: stayReferenceSchema.nullable(),
  activeKeycodeCount: z.number(),
  /** The `keycode_issued` messages for the stay's own window. */
  messagePreviews: z.array(stayMessagePreviewSchema),
});
export type KeycodeOptions = z.infer<typeof keycodeOptionsSchema>;
