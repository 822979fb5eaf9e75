import type { IssuedKeycode, Keycode, Stay } from "@innlatch/contracts";
import { formatMaskedKeycode, type MessageChannel } from "@innlatch/domain";
import { useState, type ReactElement, type ReactNode } from "react";
import { useApiMutation, useApiQuery, useIdempotentPost } from "@/lib/api";
import { defineMessagePreviewsQuery } from "@/lib/features/messages/message-queries";
import { RecipientList } from "@/lib/features/messages/RecipientList";
import { ConfirmSheet, InlineNotice, runAfterSheetsClose } from "@/lib/ui";
import { listAddressedChannels, listSendableChannels } from "./channel-choices";
import { ChannelPicker } from "./ChannelPicker";
import { openIssuedKeycode } from "./keycode-navigation";
import { KEYCODE_WRITE_DEPENDENCIES } from "./keycode-queries";
import { RemovalDelayNotice } from "./RemovalDelayNotice";
import { useRoomAccessNotice } from "./use-room-access-notice";

function RoomAccessNotice({ keycode }: { keycode: Keycode }): ReactNode {
  const notice = useRoomAccessNotice(keycode);
  return notice && <InlineNotice {...notice} />;
}

interface ResendKeycodeSheetProps {
  stay: Stay;
  /** The sheet is open while this is set. */
  keycode: Keycode | null;
  onClose: () => void;
  /** The screen with the new code replaces the current screen instead of opening over it. */
  shouldReplaceScreen?: boolean;
  children?: ReactNode;
}

export function ResendKeycodeSheet(props: ResendKeycodeSheetProps): ReactElement {
  const { stay, keycode, onClose, shouldReplaceScreen, children } = props;
  const { data: previews = [] } = useApiQuery({
    ...defineMessagePreviewsQuery(stay.id, { event: "keycode_issued" }),
    enabled: keycode !== null,
  });
  const [pickedChannels, setPickedChannels] = useState<MessageChannel[] | null>(null);
  const channels = pickedChannels ?? listAddressedChannels(stay, keycode?.channels ?? []);
  const sendableChannels = listSendableChannels(previews, channels);

  const post = useIdempotentPost();
  const mutation = useApiMutation({
    sendRequest: ({ id }: Keycode) =>
      post<IssuedKeycode>(`/keycodes/${id}/resend`, { channels: listAddressedChannels(stay, channels) }),
    invalidates: KEYCODE_WRITE_DEPENDENCIES,
    hasInlineError: true,
    onSuccess(newKeycode) {
      setPickedChannels(null);
      onClose();
      runAfterSheetsClose(() => openIssuedKeycode(newKeycode, { shouldReplaceScreen }));
    },
  });

  function closeSheet(): void {
    mutation.reset();
    setPickedChannels(null);
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={keycode !== null}
      onClose={closeSheet}
      title="Resend as a new code?"
      message={`Codes aren't stored, so ${stay.guestName} gets a new one for the same doors and times, and ${formatMaskedKeycode(keycode?.last2 ?? "")} is revoked.`}
      error={mutation.error}
      confirm={{
        label: sendableChannels.length > 0 ? "Send new code" : "Show new code",
        icon: "key",
        isLoading: mutation.isPending,
        // The reset drops the response, which holds the plain code.
        onPress: () => keycode && mutation.mutate(keycode, { onSuccess: mutation.reset }),
      }}
    >
      {keycode && <RoomAccessNotice keycode={keycode} />}
      {keycode && <RemovalDelayNotice keycode={keycode} hasReplacement />}
      <ChannelPicker previews={previews} value={channels} onChange={setPickedChannels} />
      <RecipientList stay={stay} channels={sendableChannels} />
      {children}
    </ConfirmSheet>
  );
}
