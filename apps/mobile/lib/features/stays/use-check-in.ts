import type { Stay, StayReference, StayWarnings } from "@innlatch/contracts";
import { useState } from "react";
import { apiClient, formatOccupantMessage, getErrorDetails, getErrorMessage } from "@/lib/api";
import { useProperty } from "@/lib/session";
import { toHotelInstant } from "@/lib/time";
import { showToast } from "@/lib/ui";
import { getCheckInQuestion } from "./stay-transition-text";
import { useStayTransition } from "./use-stay-transition";

export interface CheckIn {
  /** Set while the check-in waits for confirmation. */
  question: ({ title: string; message: string } & Pick<StayWarnings, "residualKeycodes">) | null;
  /** Set when another stay holds the room. */
  conflict: { message: string; stay: StayReference } | null;
  isPending: boolean;
  startCheckIn: () => Promise<void>;
  submitCheckIn: () => void;
  dismissPrompt: () => void;
}

/** Loads the room's current warnings, then checks in at once, asks first, or names the stay that holds the room. */
export function useCheckIn(stay: Stay): CheckIn {
  const { utcOffsetMinutes } = useProperty();
  const mutation = useStayTransition(stay, "check-in");
  const [isLoadingWarnings, setIsLoadingWarnings] = useState(false);
  const [question, setQuestion] = useState<CheckIn["question"]>(null);
  const [conflict, setConflict] = useState<CheckIn["conflict"]>(null);

  function dismissPrompt(): void {
    setQuestion(null);
    setConflict(null);
  }

  function showError(error: unknown): void {
    const { stay: conflictingStay } = getErrorDetails(error);
    setQuestion(null);
    if (conflictingStay === undefined) {
      showToast(getErrorMessage(error), "danger");
    } else {
      setConflict({ message: getErrorMessage(error), stay: conflictingStay });
    }
  }

  function submitCheckIn(): void {
    mutation.mutate(undefined, { onSuccess: dismissPrompt, onError: showError });
  }

  function handleWarnings(warnings: StayWarnings): void {
    const { occupant, residualKeycodes } = warnings;
    // Not useHotelNow: it is the start of the minute, which precedes the checkInAt of a walk-in.
    const nextQuestion = getCheckInQuestion(stay, warnings, toHotelInstant(Date.now(), utcOffsetMinutes));
    if (occupant !== null) {
      setConflict({ message: formatOccupantMessage(occupant), stay: occupant });
    } else if (nextQuestion !== null) {
      setQuestion({ ...nextQuestion, residualKeycodes });
    } else {
      submitCheckIn();
    }
  }

  async function startCheckIn(): Promise<void> {
    setIsLoadingWarnings(true);
    // Not a query: one that pauses while offline would send the check-in when the connection returns.
    await apiClient.get<StayWarnings>(`/stays/${stay.id}/warnings`).then(({ data }) => handleWarnings(data), showError);
    setIsLoadingWarnings(false);
  }

  return {
    question,
    conflict,
    isPending: isLoadingWarnings || mutation.isPending,
    startCheckIn,
    submitCheckIn,
    dismissPrompt,
  };
}
