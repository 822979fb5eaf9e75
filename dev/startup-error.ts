import { z } from "zod";
import { DatabaseUnreachableError } from "./database/local-database";

const addressInUseSchema = z.object({ code: z.literal("EADDRINUSE"), port: z.number() });

/** Prints one line for a problem with the environment, and the stack trace for any other error. */
export function exitWithStartupError(error: unknown): never {
  const addressInUse = addressInUseSchema.safeParse(error);
  if (addressInUse.success) {
    console.error(`Port ${addressInUse.data.port} is in use. Stop the other program, or set PORT and DEV_PANEL_PORT.`);
  } else if (error instanceof z.ZodError) {
    console.error(z.prettifyError(error));
  } else {
    console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  }
  process.exit(1);
}
