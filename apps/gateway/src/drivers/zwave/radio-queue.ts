import PQueue from "p-queue";
import type { z } from "zod";
import { DriverError } from "../device-driver";
import type { ZwaveClient, ZwaveRequest } from "./zwave-client";

export const RADIO_PRIORITY = { healthCheck: 0, slotWrite: 1, slotClear: 2, command: 3, unlock: 4 };

interface TaskOptions {
  priority?: number;
  signal?: AbortSignal;
}

/** Unlike p-queue's own `signal`, which also abandons a running task, this one only removes a waiting task. */
export async function enqueueTask<Result>(
  queue: PQueue,
  task: () => Promise<Result>,
  { priority = 0, signal }: TaskOptions,
): Promise<Result> {
  const waitController = new AbortController();
  function abortWait(): void {
    waitController.abort(new DriverError("timeout", "The command expired before it was transmitted"));
  }

  if (signal?.aborted) {
    abortWait();
  }
  signal?.addEventListener("abort", abortWait);
  return queue.add(
    () => {
      signal?.removeEventListener("abort", abortWait);
      return task();
    },
    { priority, signal: waitController.signal },
  );
}

/**
 * Keeps one radio request in flight. A request cannot be withdrawn from Z-Wave JS's own queue, where an unlock behind
 * unreachable nodes would execute long after its expiry.
 */
export class RadioQueue {
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(private readonly client: ZwaveClient) {}

  sendRequest<Result>(request: ZwaveRequest, resultSchema: z.ZodType<Result>, options: TaskOptions): Promise<Result> {
    return enqueueTask(this.queue, () => this.client.sendRequest(request, resultSchema), options);
  }
}
