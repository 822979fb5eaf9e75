import { z } from "zod";
import type { Job } from "../../jobs/job";
import { deleteExpiredAccountLinks } from "./account-link-repository";
import { deleteExpiredSessions } from "./session-repository";

export const SESSION_CLEANUP_JOB: Job = {
  name: "delete_expired_sessions",
  payloadSchema: z.unknown(),
  maxAttempts: 3,
  schedule: "30 4 * * *",
  async run({ database }) {
    await deleteExpiredSessions(database);
    await deleteExpiredAccountLinks(database);
  },
};
