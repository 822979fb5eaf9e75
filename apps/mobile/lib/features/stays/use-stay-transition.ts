import type { Stay, StayDetail } from "@innlatch/contracts";
import type { UseMutationResult } from "@tanstack/react-query";
import { apiClient, useApiMutation } from "@/lib/api";
import { cacheStay, STAY_WRITE_DEPENDENCIES } from "./stay-queries";

export type StayTransition = "check-in" | "check-out" | "cancel";

/** The caller shows the error. */
export function useStayTransition(stay: Stay, transition: StayTransition): UseMutationResult<StayDetail, Error, void> {
  const successMessages: Record<StayTransition, string> = {
    "check-in": `${stay.guestName} checked in`,
    "check-out": `${stay.guestName} checked out`,
    cancel: "Stay cancelled",
  };
  return useApiMutation({
    sendRequest: () => apiClient.post<StayDetail>(`/stays/${stay.id}/${transition}`),
    invalidates: STAY_WRITE_DEPENDENCIES,
    successMessage: successMessages[transition],
    hasInlineError: true,
    onSuccess: cacheStay,
  });
}
