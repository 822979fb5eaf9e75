import { UNLOCK_REASON_PHRASES, type StayReference } from "@innlatch/contracts";
import { capitalizePhrase, formatRoomName, UNLOCK_REASONS, type UnlockReason } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { Chip, ChipRow, ConfirmSheet } from "@/lib/ui";

interface UnlockReasonSheetProps {
  occupant: StayReference;
  isOpen: boolean;
  onClose: () => void;
  onConfirm: (reason: UnlockReason) => void;
}

export function UnlockReasonSheet({ occupant, isOpen, onClose, onConfirm }: UnlockReasonSheetProps): ReactElement {
  // No reason is preselected, because a default would put a reason that nobody chose into the history.
  const [selectedReason, setSelectedReason] = useState<UnlockReason | null>(null);
  const roomName = formatRoomName(occupant.roomName);

  function closeSheet(): void {
    setSelectedReason(null);
    onClose();
  }

  function confirmUnlock(): void {
    if (selectedReason !== null) {
      onConfirm(selectedReason);
      closeSheet();
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Unlock an occupied room?"
      message={`${occupant.guestName} is staying in ${roomName}. Choose a reason. It goes in the history with your name.`}
      confirm={{
        label: `Unlock ${roomName}`,
        icon: "lock-open-outline",
        isDisabled: selectedReason === null,
        onPress: confirmUnlock,
      }}
    >
      <ChipRow label="Reason">
        {UNLOCK_REASONS.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={capitalizePhrase(UNLOCK_REASON_PHRASES[reason])}
            icon={reason === selectedReason ? "checkmark" : undefined}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ChipRow>
    </ConfirmSheet>
  );
}
