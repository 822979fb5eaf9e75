import type { MessageLog, Stay } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { apiClient, useApiMutation, useApiQuery } from "@/lib/api";
import { defineKeycodesQuery, findKeycode } from "@/lib/features/keycodes/keycode-queries";
import { ResendKeycodeSheet } from "@/lib/features/keycodes/ResendKeycodeSheet";
import { openChangeStay } from "@/lib/features/stays/stay-navigation";
import { ConfirmSheet, InlineNotice, runAfterSheetsClose } from "@/lib/ui";
import { hasCurrentRecipient, INLINE_CHANNEL_LABELS, RECIPIENT_LABELS } from "./message-text";
import { RecipientList } from "./RecipientList";

interface ResendMessageSheetsProps {
  stay: Stay;
  /** A sheet is open while this is set. */
  message: MessageLog | null;
  onClose: () => void;
}

/** A message that carried a keycode is resent by replacing the keycode. Any other is sent again as it was. */
export function ResendMessageSheets({ stay, message, onClose }: ResendMessageSheetsProps): ReactElement {
  const keycodes = useApiQuery(defineKeycodesQuery(stay.id)).data;
  const channel = message?.channel ?? "sms";
  const mutation = useApiMutation({
    sendRequest: ({ id }: MessageLog) => apiClient.post<MessageLog>(`/messages/${id}/resend`),
    invalidates: ["messages"],
    successMessage: "The message is on its way",
    hasInlineError: true,
    onSuccess: onClose,
  });

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  function correctRecipient(): void {
    closeSheet();
    runAfterSheetsClose(() => openChangeStay(stay.id));
  }

  const rejectionNotice = message?.error === "rejected" && hasCurrentRecipient(message, stay) && (
    <InlineNotice
      tone="warning"
      message={`This ${RECIPIENT_LABELS[channel]} was rejected. Check it with the guest.`}
      action={{ label: "Edit", isWrite: true, onPress: correctRecipient }}
    />
  );

  return (
    <>
      <ResendKeycodeSheet stay={stay} keycode={findKeycode(keycodes, message?.keycodeId ?? null)} onClose={onClose}>
        {rejectionNotice}
      </ResendKeycodeSheet>
      <ConfirmSheet
        isOpen={message?.keycodeId === null}
        onClose={closeSheet}
        title="Resend this message?"
        message={`${stay.guestName} didn't get it. It will be sent again by ${INLINE_CHANNEL_LABELS[channel]}.`}
        error={mutation.error}
        confirm={{
          label: "Resend message",
          icon: "paper-plane-outline",
          isLoading: mutation.isPending,
          onPress: () => message && mutation.mutate(message),
        }}
      >
        <RecipientList stay={stay} channels={[channel]} />
        {rejectionNotice}
      </ConfirmSheet>
    </>
  );
}
