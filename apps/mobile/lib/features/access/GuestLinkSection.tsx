import type { Stay, StayDetail } from "@innlatch/contracts";
import type { StayStatus } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { useStay } from "@/lib/features/stays/stay-queries";
import { usePlatformServices } from "@/lib/platform/platform-services";
import { useProperty } from "@/lib/session";
import { ConfirmSheet, MenuRow, RowGroup, SectionHeader, showToast } from "@/lib/ui";

const LINK_PURPOSES: Record<StayStatus, string> = {
  booked: "Lets the guest ask for early check-in",
  in_house: "Lets the guest control the room",
  checked_out: "Lets the guest request data deletion",
  cancelled: "Lets the guest request data deletion",
};

export function GuestLinkSection({ stay }: { stay: Stay }): ReactElement | null {
  const { shareLink } = usePlatformServices();
  const property = useProperty();
  const guestUrl = useStay(stay.id).data?.guestUrl;
  const [isConfirming, setIsConfirming] = useState(false);
  const resetMutation = useApiMutation({
    sendRequest: () => apiClient.post<StayDetail>(`/stays/${stay.id}/guest-link/reset`),
    invalidates: ["stays", "operations"],
    shouldAwaitRefetch: true,
    successMessage: "Link reset. Share the new one with the guest.",
    hasInlineError: true,
    onSuccess: () => setIsConfirming(false),
  });
  if (stay.erasedAt !== null) {
    return null;
  }

  function shareGuestUrl(url: string): void {
    shareLink({ introduction: `Your stay at ${property.name}:`, url }).catch(() =>
      showToast("Couldn't share the link. Try again.", "danger"),
    );
  }

  function openConfirmation(): void {
    resetMutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <SectionHeader title="Guest link" />
      <RowGroup>
        <MenuRow
          icon="share-outline"
          title="Share link"
          subtitle={LINK_PURPOSES[stay.status]}
          isDisabled={!guestUrl || resetMutation.isPending}
          onPress={() => guestUrl && shareGuestUrl(guestUrl)}
        />
        <MenuRow
          icon="refresh-outline"
          tone="neutral"
          title="Reset link"
          subtitle="If it reached the wrong person"
          isWrite
          onPress={openConfirmation}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Reset the guest link?"
        message={`Every link already sent to ${stay.guestName} stops working now. Keycodes don't change.`}
        confirm={{ label: "Reset link", isLoading: resetMutation.isPending, onPress: () => resetMutation.mutate() }}
        error={resetMutation.error}
        isDestructive
      />
    </>
  );
}
