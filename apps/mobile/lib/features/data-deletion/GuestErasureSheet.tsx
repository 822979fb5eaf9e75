import { ENTITY_NAMES, type StayReference } from "@innlatch/contracts";
import { hasStayEnded } from "@innlatch/domain";
import type { ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { Button, ConfirmSheet, InlineNotice } from "@/lib/ui";

interface GuestErasureSheetProps {
  /** A stay with a deletion request. Null closes the sheet. */
  stay: StayReference | null;
  onClose: () => void;
}

/** An admin's decision on a guest's deletion request. */
export function GuestErasureSheet({ stay, onClose }: GuestErasureSheetProps): ReactElement {
  const eraseMutation = useApiMutation({
    sendRequest: (stayId: string) => apiClient.post(`/stays/${stayId}/erase`),
    invalidates: [...ENTITY_NAMES, "operations"],
    successMessage: "Data erased",
    onSuccess: onClose,
  });
  const withdrawMutation = useApiMutation({
    sendRequest: (stayId: string) => apiClient.delete(`/stays/${stayId}/deletion-request`),
    invalidates: ["deletion_requests", "stays", "operations"],
    successMessage: "Request withdrawn",
    onSuccess: onClose,
  });
  const canErase = stay !== null && hasStayEnded(stay.status);

  return (
    <ConfirmSheet
      isOpen={stay !== null}
      onClose={onClose}
      title={`Erase ${stay?.guestName ?? ""}'s data?`}
      message={
        "Their name, phone number and e-mail address are removed from all their past stays here. " +
        "History will read “Deleted guest”. This can't be undone."
      }
      isDestructive
      cancelLabel="Not now"
      confirm={{
        label: "Erase data",
        isDisabled: !canErase || withdrawMutation.isPending,
        isLoading: eraseMutation.isPending,
        onPress: () => stay && eraseMutation.mutate(stay.id),
      }}
    >
      {!canErase && <InlineNotice tone="warning" message="You can erase this guest once their stay has ended." />}
      <Button
        variant="text"
        label="Asked by mistake? Withdraw it"
        isWrite
        isDisabled={eraseMutation.isPending}
        isLoading={withdrawMutation.isPending}
        onPress={() => stay && withdrawMutation.mutate(stay.id)}
      />
    </ConfirmSheet>
  );
}
