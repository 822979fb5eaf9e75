import type { ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { goBack } from "@/lib/navigation/go-back";
import { ConfirmSheet, runAfterSheetsClose } from "@/lib/ui";
import type { MemberAction } from "./member-actions";

interface MemberActionSheetProps {
  /** Null closes the sheet. */
  action: MemberAction | null;
  onClose: () => void;
}

export function MemberActionSheet({ action, onClose }: MemberActionSheetProps): ReactElement {
  const mutation = useApiMutation({
    sendRequest: ({ request }: MemberAction) => apiClient.request(request),
    invalidates: ["members", "deletion_requests", "operations"],
    successMessage: (_member, { successMessage }) => successMessage,
    hasInlineError: true,
    onSuccess(_member, { isRemoval }) {
      onClose();
      if (isRemoval) {
        runAfterSheetsClose(goBack);
      }
    },
  });

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={action !== null}
      onClose={closeSheet}
      title={action?.title ?? ""}
      message={action?.message ?? ""}
      cancelLabel={action?.cancelLabel}
      isDestructive={action?.isDestructive}
      error={mutation.error}
      confirm={{
        label: action?.confirmLabel ?? "",
        isLoading: mutation.isPending,
        onPress: () => action && mutation.mutate(action),
      }}
    />
  );
}
