import type { Logger } from "pino";

/** In-process work that outlives its request. Failures are logged, and shutdown waits for completion. */
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<void>>();

  constructor(private readonly logger: Logger) {}

  startTask(taskName: string, runTask: () => Promise<void>): void {
    const task = runTask()
      .catch((error: unknown) => this.logger.error({ err: error, taskName }, "Background task failed"))
      .finally(() => this.runningTasks.delete(task));
    this.runningTasks.add(task);
  }

  async waitForTasks(): Promise<void> {
    while (this.runningTasks.size > 0) {
      await Promise.all(this.runningTasks);
    }
  }
}
