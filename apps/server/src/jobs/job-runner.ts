import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { parseCronItem, run, type Runner, type Task } from "graphile-worker";
import type { ServerContext } from "../server-context";
import type { Job } from "./job";
import { createWorkerLogger } from "./worker-logger";

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

function createTask(context: ServerContext, job: Job): Task {
  return (payload, helpers) =>
    job.run(context, job.payloadSchema.parse(payload), {
      isLastAttempt: helpers.job.attempts >= helpers.job.max_attempts,
    });
}

function startWorkers(context: ServerContext, jobs: readonly Job[]): Promise<Runner> {
  return run({
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to store a job's result is an unhandled rejection. With it, the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    parsedCronItems: jobs.flatMap(({ name, schedule, maxAttempts }) =>
      schedule === undefined ? [] : parseCronItem({ task: name, match: schedule, options: { maxAttempts } }),
    ),
  });
}

/** Runs `jobs`, and starts the runner again whenever a database failure stops it. */
export async function startJobRunner(context: ServerContext, jobs: readonly Job[]): Promise<{ stop(): Promise<void> }> {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, "abort").then(() => true);

  /** Returns null when `stop` is called before a start succeeds. */
  async function restartWorkers(): Promise<Runner | null> {
    while (!(await Promise.race([stopRequest, sleep(RESTART_DELAY_MS, false)]))) {
      try {
        return await startWorkers(context, jobs);
      } catch (error) {
        context.logger.warn({ err: error }, "The job runner could not be started; retrying");
      }
    }
    return null;
  }

  async function superviseWorkers(firstRunner: Runner): Promise<void> {
    for (let runner: Runner | null = firstRunner; runner !== null; runner = await restartWorkers()) {
      if (await Promise.race([runner.promise.then(() => false), stopRequest])) {
        return runner.stop();
      }
      context.logger.error("The job runner stopped; restarting it");
    }
  }

  const supervision = superviseWorkers(await startWorkers(context, jobs));
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
