import { zodResolver } from "@hookform/resolvers/zod";
import { createStayBodySchema, type CreateStayBody, type StayDetail } from "@innlatch/contracts";
import type { UseMutationResult } from "@tanstack/react-query";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { getErrorDetails, setFormErrors, useApiMutation } from "@/lib/api";
import { cacheStay, STAY_WRITE_DEPENDENCIES } from "./stay-queries";

export type StayFormValues = z.input<typeof createStayBodySchema>;
export type StayForm = UseFormReturn<StayFormValues, unknown, CreateStayBody>;

interface StayFormOptions {
  defaultValues: StayFormValues;
  /** Unedited fields follow `defaultValues`, so that an edit starts from a concurrent change instead of undoing it. */
  shouldFollowDefaults?: boolean;
  sendRequest: (body: CreateStayBody) => Promise<{ data: StayDetail }>;
  successMessage: string;
  onSaved: (stay: StayDetail) => void;
}

/** The form and the save of New stay and Change stay. */
export function useStayForm({
  defaultValues,
  shouldFollowDefaults,
  sendRequest,
  successMessage,
  onSaved,
}: StayFormOptions): {
  form: StayForm;
  mutation: UseMutationResult<StayDetail, Error, CreateStayBody>;
  /** Call it when the dates or the room change, since the last refusal was about the previous ones. */
  clearSaveError: () => void;
} {
  const form = useForm({
    resolver: zodResolver(createStayBodySchema),
    defaultValues,
    values: shouldFollowDefaults ? defaultValues : undefined,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const mutation = useApiMutation({
    sendRequest,
    successMessage,
    invalidates: STAY_WRITE_DEPENDENCIES,
    hasInlineError: true,
    onSuccess(stay) {
      cacheStay(stay);
      onSaved(stay);
    },
    onError(error) {
      // RoomConflictNotice shows an error that names another stay, with a link to it.
      if (getErrorDetails(error).stay === undefined) {
        setFormErrors(form, error);
      }
    },
  });

  function clearSaveError(): void {
    if (mutation.isError) {
      mutation.reset();
    }
  }

  return { form, mutation, clearSaveError };
}
