import { z } from "zod";

/** A problem with the developer's environment. Its message says what to do. */
export class StartupError extends Error {}

const addressInUseSchema = z.object({ code: z.literal("EADDRINUSE"), port: z.number() });
const argumentErrorSchema = z.object({ code: z.string().startsWith("ERR_PARSE_ARGS_"), message: z.string() });

function describeStartupError(error: unknown): string | undefined {
  if (error instanceof StartupError) {
    return error.message;
  }
  if (error instanceof z.ZodError) {
    return z.prettifyError(error);
  }
  const { data: addressInUse } = addressInUseSchema.safeParse(error);
  if (addressInUse !== undefined) {
    return `Port ${addressInUse.port} is in use. Stop the other program, or choose another port as docs/development.md describes.`;
  }
  return argumentErrorSchema.safeParse(error).data?.message;
}

/** Prints one line for a problem with the environment, and the stack trace for any other error. */
export function exitWithStartupError(error: unknown): never {
  console.error(describeStartupError(error) ?? error);
  process.exit(1);
}
