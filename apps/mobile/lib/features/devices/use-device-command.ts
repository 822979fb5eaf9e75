import type { CommandBody, Operation } from "@innlatch/contracts";
import { RELOCK_DELAY_MS } from "@innlatch/domain";
import { useEffect } from "react";
import {
  defineQuery,
  invalidateDependents,
  queryClient,
  useApiMutation,
  useApiQuery,
  useIdempotentPost,
  useStreamEvent,
  type QueryDefinition,
} from "@/lib/api";
import { playHaptic } from "@/lib/ui";

const POLL_INTERVAL_MS = 1000;

export interface DeviceCommand {
  send: (body: CommandBody) => void;
  /** The last command sent from this screen. */
  body: CommandBody | undefined;
  /** Its operation, once the server has accepted it. */
  operation: Operation | undefined;
  requestError: Error | null;
  isPending: boolean;
}

function defineCommandQuery(operationId: string): QueryDefinition<Operation> {
  return defineQuery({ path: `/operations/${operationId}`, dependsOn: [], isPersisted: false });
}

/** Refetches the device first, so that the result and the new state appear together. */
async function cacheCommandResult(operation: Operation): Promise<void> {
  const { queryKey } = defineCommandQuery(operation.id);
  await invalidateDependents(["devices", "operations"]);
  queryClient.setQueryData(queryKey, operation);
}

/** Sends a command and follows its operation on the stream. It also polls, so the result never depends on the stream. */
export function useDeviceCommand(deviceId: string): DeviceCommand {
  const post = useIdempotentPost(RELOCK_DELAY_MS);
  const mutation = useApiMutation({
    sendRequest: (body: CommandBody) => post<Operation>(`/devices/${deviceId}/commands`, body),
    invalidates: ["operations"],
    hasInlineError: true,
  });
  const { data: operation } = useApiQuery({
    ...defineCommandQuery(mutation.data?.id ?? ""),
    enabled: mutation.isSuccess,
    initialData: mutation.data,
    refetchInterval: ({ state }) => state.data?.result === "pending" && POLL_INTERVAL_MS,
  });

  useStreamEvent((event) => {
    // The result can arrive before the response that tells this screen its id.
    const isCommandEvent = event.type === "operation" && event.data.kind === "command";
    if (isCommandEvent && event.data.deviceId === deviceId && event.data.result !== "pending") {
      void cacheCommandResult(event.data);
    }
  });

  const result = mutation.isError ? "failed" : operation?.result;
  useEffect(() => {
    if (result === "done" || result === "failed") {
      playHaptic(result === "done" ? "success" : "failure");
      void invalidateDependents(["devices", "operations"]);
    }
  }, [result]);

  return {
    send: mutation.mutate,
    body: mutation.variables,
    operation,
    requestError: mutation.error,
    isPending: mutation.isPending || result === "pending",
  };
}
