import type { z } from "zod";
import { DriverError } from "./device-driver";

/** The error names the invalid fields but not their values, which may hold a code. */
export function parseResult<Result>(schema: z.ZodType<Result>, result: unknown, description: string): Result {
  const parsedResult = schema.safeParse(result);
  if (!parsedResult.success) {
    const paths = parsedResult.error.issues.map((issue) => ["result", ...issue.path].join("."));
    throw new DriverError("refused", `${description} returned an unexpected value at ${paths.join(", ")}`);
  }
  return parsedResult.data;
}
