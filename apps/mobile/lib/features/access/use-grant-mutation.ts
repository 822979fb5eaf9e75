import type { Grant, UpdateGrantsBody } from "@innlatch/contracts";
import type { UseMutationResult } from "@tanstack/react-query";
import { apiClient, useApiMutation } from "@/lib/api";

/** Allows or denies every device of `grants`. It stays pending until the list shows the result. */
export function useGrantMutation(stayId: string, grants: Grant[]): UseMutationResult<unknown, Error, boolean> {
  const deviceIds = grants.map((grant) => grant.deviceId);
  return useApiMutation({
    sendRequest: (allowed: boolean) =>
      apiClient.patch<unknown>("/grants", { stayId, deviceIds, allowed } satisfies UpdateGrantsBody),
    invalidates: ["grants", "keycodes", "operations"],
    shouldAwaitRefetch: true,
    hasInlineError: true,
  });
}
