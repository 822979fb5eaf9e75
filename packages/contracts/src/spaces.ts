import { foldFullWidth, SPACE_KINDS } from "@innlatch/domain";
import { z } from "zod";
import { createPageSchema, createRequiredTextSchema, idSchema, pageQuerySchema } from "./primitives";
import { stayReferenceSchema } from "./stays";

export const spaceSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  name: z.string(),
  kind: z.enum(SPACE_KINDS),
  floor: z.number().nullable(),
  capacity: z.number(),
  isDefaultKeycodeSpace: z.boolean(),
  deviceCount: z.number(),
  lockCount: z.number(),
  /** The room's in_house stay, or else its next booked stay. */
  currentStay: stayReferenceSchema.nullable(),
});
export type Space = z.infer<typeof spaceSchema>;

export const spaceListQuerySchema = pageQuerySchema.extend({ kind: z.enum(SPACE_KINDS).optional() });
export type SpaceListQuery = z.infer<typeof spaceListQuerySchema>;

export const spacePageSchema = createPageSchema(spaceSchema);

export const createSpaceBodySchema = z.object({
  name: createRequiredTextSchema(60, "Enter a name.").overwrite(foldFullWidth),
  kind: z.enum(SPACE_KINDS, "Choose room or common area."),
  floor: z.int("Enter a whole number.").min(-20, "Use -20 or higher.").max(200, "Use 200 or lower.").nullish(),
  capacity: z.int("Enter a whole number.").min(1, "Use 1 or more.").max(10_000, "Use 10,000 or fewer."),
  isDefaultKeycodeSpace: z.boolean().optional(),
});
export type CreateSpaceBody = z.infer<typeof createSpaceBodySchema>;

/** A room name such as "101-120" creates a range of rooms. The response is the first of them. */
export const createdSpaceSchema = spaceSchema.extend({ createdCount: z.number() });
export type CreatedSpace = z.infer<typeof createdSpaceSchema>;

export const updateSpaceBodySchema = createSpaceBodySchema.partial();
export type UpdateSpaceBody = z.infer<typeof updateSpaceBodySchema>;
