import { hashKey, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";
import { playHaptic } from "@/lib/ui/feedback/haptics";
import { showToast } from "@/lib/ui/feedback/toast-store";
import { ApiError } from "./api-error";
import { getIsOnline } from "./connectivity-store";
import { getErrorMessage } from "./error-messages";
import { invalidateDependents } from "./invalidation";
import type { QueryDependency } from "./query-client";

interface ApiMutationOptions<Data, Variables> {
  sendRequest: (variables: Variables) => Promise<{ data: Data }>;
  /** Invalidated after a failure too, because a conflict means that the cached data is out of date. */
  invalidates: readonly QueryDependency[];
  /** Keeps the mutation pending until the visible queries have refetched. */
  shouldAwaitRefetch?: boolean;
  successMessage?: string | ((data: Data, variables: Variables) => string);
  /** Set when the screen shows the error itself. Otherwise it appears as a toast. */
  hasInlineError?: boolean;
  onSuccess?: (data: Data, variables: Variables) => unknown;
  onError?: (error: Error, variables: Variables) => void;
}

/** useMutation for a write: refused offline, never queued or repeated, with haptics, a toast and invalidation. */
export function useApiMutation<Data, Variables = void>(
  options: ApiMutationOptions<Data, Variables>,
): UseMutationResult<Data, Error, Variables> {
  const { sendRequest, invalidates, shouldAwaitRefetch, successMessage, hasInlineError, onSuccess, onError } = options;
  const pendingVariablesKey = useRef<string>(null);
  const mutation = useMutation<Data, Error, Variables>({
    async mutationFn(variables) {
      if (!getIsOnline()) {
        throw new ApiError({ code: "offline", message: "The request was not sent because the app is offline" });
      }
      const response = await sendRequest(variables);
      return response.data;
    },
    onSuccess(data, variables) {
      playHaptic("success");
      if (successMessage !== undefined) {
        showToast(typeof successMessage === "string" ? successMessage : successMessage(data, variables));
      }
      return onSuccess?.(data, variables);
    },
    onError(error, variables) {
      playHaptic("failure");
      if (!hasInlineError) {
        showToast(getErrorMessage(error), "danger");
      }
      onError?.(error, variables);
    },
    onSettled() {
      pendingVariablesKey.current = null;
      const refetch = invalidateDependents(invalidates);
      return shouldAwaitRefetch ? refetch : undefined;
    },
  });

  return {
    ...mutation,
    // The second press of a double tap can arrive before the render that disables the control.
    mutate(...mutateArguments) {
      const variablesKey = hashKey([mutateArguments[0]]);
      if (pendingVariablesKey.current !== variablesKey) {
        pendingVariablesKey.current = variablesKey;
        mutation.mutate(...mutateArguments);
      }
    },
  };
}
