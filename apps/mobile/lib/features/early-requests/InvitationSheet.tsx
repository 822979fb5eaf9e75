import type { Stay } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { ConfirmSheet } from "@/lib/ui";

interface InvitationSheetProps {
  stay: Stay;
  isOpen: boolean;
  onClose: () => void;
}

export function InvitationSheet({ stay, isOpen, onClose }: InvitationSheetProps): ReactElement {
  const mutation = useApiMutation({
    sendRequest: () => apiClient.post<undefined>(`/stays/${stay.id}/early-invitation`),
    invalidates: ["messages"],
    successMessage: "The link is on its way",
    hasInlineError: true,
    onSuccess: onClose,
  });

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Send early check-in link?"
      message={`${stay.guestName} can then pick an arrival time, and you decide.`}
      error={mutation.error}
      confirm={{
        label: "Send link",
        icon: "paper-plane-outline",
        isLoading: mutation.isPending,
        onPress: mutation.mutate,
      }}
    />
  );
}
