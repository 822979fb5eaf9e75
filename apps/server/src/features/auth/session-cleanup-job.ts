import { z } from "zod";
import type { Job } from "../../jobs/job";
import { deleteExpiredSessions } from "./session-repository";

export const SESSION_CLEANUP_JOB: Job = {
  name: "delete_expired_sessions",
  payloadSchema: z.unknown(),
  maxAttempts: 3,
  schedule: "30 4 * * *",
  run: ({ database }) => deleteExpiredSessions(database),
};
