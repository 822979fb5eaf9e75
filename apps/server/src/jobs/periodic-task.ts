import type { ServerContext } from "../server-context";

/**
 * Work that every server process repeats, so it must be safe to run concurrently.
 * Deadlines use this instead of a Job, because a job held by a killed process stays locked for four hours.
 */
export interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(context: ServerContext): Promise<void>;
}

/** Returns the function that stops the task. An interval is skipped while the previous run is unfinished. */
export function startPeriodicTask(context: ServerContext, task: PeriodicTask): () => void {
  let isRunning = false;
  const timer = setInterval(() => {
    if (isRunning) {
      return;
    }
    isRunning = true;
    context.backgroundTasks.startTask(task.name, async () => {
      try {
        await task.run(context);
      } finally {
        isRunning = false;
      }
    });
  }, task.intervalMs);
  return () => clearInterval(timer);
}

/** Runs one property's part of a periodic task. A failure is logged, so that the task continues with the others. */
export async function runPropertyStep(
  { logger }: ServerContext,
  propertyId: string,
  runStep: () => Promise<unknown>,
): Promise<void> {
  try {
    await runStep();
  } catch (error) {
    logger.error({ err: error, propertyId }, "A periodic task failed for the property; its next run retries");
  }
}
