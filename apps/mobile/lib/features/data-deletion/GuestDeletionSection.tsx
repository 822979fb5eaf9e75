import type { Stay } from "@innlatch/contracts";
import { hasStayEnded } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { useIsAdmin } from "@/lib/session";
import { formatRelativeDateTime, useHotelNow } from "@/lib/time";
import { ConfirmSheet, ListRow, MenuRow, RowGroup } from "@/lib/ui";
import { GuestErasureSheet } from "./GuestErasureSheet";

type SheetName = "request" | "erasure";

function DeletionRow({ stay, onOpenSheet }: { stay: Stay; onOpenSheet: (name: SheetName) => void }): ReactElement {
  const isAdmin = useIsAdmin();
  const now = useHotelNow();
  if (stay.erasedAt !== null) {
    const subtitle = formatRelativeDateTime(stay.erasedAt, now);
    return <ListRow icon="shield-checkmark-outline" tone="neutral" title="Guest's data erased" subtitle={subtitle} />;
  }
  if (stay.deletionRequestedAt === null) {
    return (
      <MenuRow
        icon="shield-outline"
        tone="neutral"
        title="Request data deletion"
        subtitle="If the guest asks for it"
        isWrite
        onPress={() => onOpenSheet("request")}
      />
    );
  }
  return (
    <ListRow
      icon="shield-outline"
      tone="warning"
      title="Data deletion requested"
      subtitle={hasStayEnded(stay.status) ? "Waiting for an admin to confirm" : "An admin confirms after the stay"}
      {...(isAdmin && { trailingIcon: "chevron-forward", isWrite: true, onPress: () => onOpenSheet("erasure") })}
    />
  );
}

export function GuestDeletionSection({ stay }: { stay: Stay }): ReactElement {
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);
  const mutation = useApiMutation({
    sendRequest: () => apiClient.post(`/stays/${stay.id}/deletion-request`),
    invalidates: ["deletion_requests", "stays", "operations"],
    successMessage: "Request recorded",
    onSuccess: closeSheet,
  });

  return (
    <>
      <RowGroup>
        <DeletionRow stay={stay} onOpenSheet={setOpenSheetName} />
      </RowGroup>
      <ConfirmSheet
        isOpen={openSheetName === "request"}
        onClose={closeSheet}
        title="Request data deletion?"
        message={`Once the stay has ended, an admin confirms, and ${stay.guestName}'s name and contact details are erased.`}
        confirm={{ label: "Record request", isLoading: mutation.isPending, onPress: () => mutation.mutate() }}
      />
      <GuestErasureSheet stay={openSheetName === "erasure" ? stay : null} onClose={closeSheet} />
    </>
  );
}
