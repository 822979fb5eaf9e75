import { parseCronItem, run, type Runner, type Task } from "graphile-worker";
import type { ServerContext } from "../server-context";
import type { Job } from "./job";
import { createWorkerLogger } from "./worker-logger";

const WORKER_CONCURRENCY = 4;

function createTask(context: ServerContext, job: Job): Task {
  return (payload, helpers) =>
    job.run(context, job.payloadSchema.parse(payload), {
      isLastAttempt: helpers.job.attempts >= helpers.job.max_attempts,
    });
}

export function startJobRunner(context: ServerContext, jobs: readonly Job[]): Promise<Runner> {
  return run({
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    parsedCronItems: jobs.flatMap(({ name, schedule, maxAttempts }) =>
      schedule === undefined ? [] : parseCronItem({ task: name, match: schedule, options: { maxAttempts } }),
    ),
  });
}
