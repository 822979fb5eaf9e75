import { sql } from "kysely";
import type { z } from "zod";
import type { Database } from "../database/database";
import type { ServerContext } from "../server-context";

/** A durable job. The payload is stored as plain JSON, so it holds ids and never a code, token or personal text. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A job that throws is retried with exponential backoff. */
  maxAttempts: number;
  /** A crontab schedule in UTC, for a job that runs by itself on one server process. */
  schedule?: string;
  run(context: ServerContext, payload: Payload, attempt: { isLastAttempt: boolean }): Promise<void>;
}

/** Inside a transaction, the job becomes visible to workers at commit. */
export async function enqueueJob<Payload>(database: Database, job: Job<Payload>, payload: Payload): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${job.maxAttempts})
  `.execute(database);
}
