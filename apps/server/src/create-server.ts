import PQueue from "p-queue";
import { createDatabase } from "./database/database";
import { EventBus } from "./events/event-bus";
import { startAlertMonitor } from "./features/alerts/alert-monitor";
import { createHttpApp } from "./http/create-http-app";
import type { HttpApp } from "./http/http-app";
import { BackgroundTasks } from "./jobs/background-tasks";
import { startJobRunner } from "./jobs/job-runner";
import { startPeriodicTask } from "./jobs/periodic-task";
import { JOBS, PERIODIC_TASKS } from "./jobs/registry";
import type { ServerContext, ServerDependencies } from "./server-context";

const MAX_GATEWAY_TRANSACTION_COUNT = 6;
const SHUTDOWN_GRACE_PERIOD_MS = 8000;

export interface Server {
  /** The caller starts it with `app.listen`. */
  app: HttpApp;
  context: ServerContext;
  /** Finishes the requests and jobs in progress. The caller still owns the pool. */
  stop(): Promise<void>;
}

/** After the grace period, closes what is still open: downloads, keep-alive connections and unresponsive gateways. */
async function closeHttpApp(app: HttpApp): Promise<void> {
  const deadlineTimer = setTimeout(() => {
    app.server.closeAllConnections();
    app.websocketServer.clients.forEach((socket) => socket.terminate());
  }, SHUTDOWN_GRACE_PERIOD_MS);
  await app.close().finally(() => clearTimeout(deadlineTimer));
}

/** Starts the event bus and the jobs on a migrated database. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { pool, logger } = dependencies;
  const context: ServerContext = {
    ...dependencies,
    database: createDatabase(pool),
    eventBus: new EventBus(pool, logger),
    backgroundTasks: new BackgroundTasks(logger),
    gatewayTransactionQueue: new PQueue({ concurrency: MAX_GATEWAY_TRANSACTION_COUNT }),
  };

  const app = await createHttpApp(context);
  await context.eventBus.start();
  const jobRunner = await startJobRunner(context, JOBS);
  const periodicTaskStoppers = PERIODIC_TASKS.map((task) => startPeriodicTask(context, task));
  const stopAlertMonitor = startAlertMonitor(context);

  return {
    app,
    context,
    async stop() {
      for (const stopPeriodicTask of periodicTaskStoppers) {
        stopPeriodicTask();
      }
      stopAlertMonitor();
      await closeHttpApp(app);
      await context.eventBus.stop();
      await jobRunner.stop();
      await context.backgroundTasks.waitForTasks();
    },
  };
}
