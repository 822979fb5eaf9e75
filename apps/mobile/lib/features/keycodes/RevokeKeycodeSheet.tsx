import type { Keycode, Stay } from "@innlatch/contracts";
import { formatMaskedKeycode } from "@innlatch/domain";
import type { ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { ConfirmSheet } from "@/lib/ui";
import { KEYCODE_WRITE_DEPENDENCIES } from "./keycode-queries";
import { RemovalDelayNotice } from "./RemovalDelayNotice";

interface RevokeKeycodeSheetProps {
  stay: Stay;
  /** The sheet is open while this is set. */
  keycode: Keycode | null;
  onClose: () => void;
}

export function RevokeKeycodeSheet({ stay, keycode, onClose }: RevokeKeycodeSheetProps): ReactElement {
  const mutation = useApiMutation({
    sendRequest: ({ id }: Keycode) => apiClient.delete<Keycode>(`/keycodes/${id}`),
    invalidates: KEYCODE_WRITE_DEPENDENCIES,
    successMessage: ({ status }) => (status === "revoked" ? "Keycode revoked" : "Removing the code from its locks"),
    hasInlineError: true,
    onSuccess: onClose,
  });

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={keycode !== null}
      onClose={closeSheet}
      title={`Revoke ${formatMaskedKeycode(keycode?.last2 ?? "")}?`}
      message={`${stay.guestName} can't use this code once the locks have removed it. This can't be undone.`}
      isDestructive
      error={mutation.error}
      confirm={{
        label: "Revoke keycode",
        isLoading: mutation.isPending,
        onPress: () => keycode && mutation.mutate(keycode),
      }}
    >
      {keycode && <RemovalDelayNotice keycode={keycode} />}
    </ConfirmSheet>
  );
}
