import { z } from "zod";
import { instantSchema, operationIdSchema } from "./primitives";

/** The hour of the nightly verification, in hotel time. */
export const NIGHTLY_VERIFICATION_HOUR = 3;

/** The last result of verifying a property's history, and the run in progress. */
export const verificationSchema = z.object({
  /** Null while there is no result. */
  isValid: z.boolean().nullable(),
  verifiedAt: instantSchema.nullable(),
  checkedCount: z.number(),
  /** A lower bound on the number of altered or removed operations. */
  invalidCount: z.number(),
  /** What happened to the first invalid operation. */
  violation: z.enum(["altered", "removed"]).nullable(),
  /** Null when the history is valid, or when no remaining record names the removed operation. */
  firstInvalidOperationId: operationIdSchema.nullable(),
  /** The last valid operation that was signed before the first invalid one. */
  precedingOperationId: operationIdSchema.nullable(),
  isRunning: z.boolean(),
  /** From 0 to 1 while `isRunning`. */
  progress: z.number(),
});
export type Verification = z.infer<typeof verificationSchema>;
