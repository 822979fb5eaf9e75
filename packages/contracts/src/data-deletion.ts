import { z } from "zod";
import { createPageSchema, idSchema, instantSchema } from "./primitives";
import { stayReferenceSchema } from "./stays";

/** A request that awaits an admin's confirmation. */
const deletionRequestSchema = z.object({
  /** A member id, or a stay id for a guest. */
  id: idSchema,
  name: z.string(),
  requestedAt: instantSchema,
  /** Null for a member's request. */
  stay: stayReferenceSchema.nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deletionRequestPageSchema = createPageSchema(deletionRequestSchema);
