import type { Stay } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { BottomSheet, Button, ConfirmSheet, InlineNotice, runAfterSheetsClose, Text } from "@/lib/ui";
import { openChangeStay, openStay } from "./stay-navigation";
import { formatResidualKeycodeMessage } from "./stay-transition-text";
import type { CheckIn } from "./use-check-in";

export function CheckInSheets({ stay, checkIn }: { stay: Stay; checkIn: CheckIn }): ReactElement {
  const { question, conflict, isPending, submitCheckIn, dismissPrompt } = checkIn;

  function closeAndNavigate(navigate: () => void): void {
    dismissPrompt();
    runAfterSheetsClose(navigate);
  }

  return (
    <>
      <ConfirmSheet
        isOpen={question !== null && stay.status === "booked"}
        onClose={dismissPrompt}
        title={question?.title ?? ""}
        message={question?.message ?? ""}
        confirm={{ label: "Check in now", isLoading: isPending, onPress: submitCheckIn }}
        cancelLabel="Not now"
      >
        {question?.residualKeycodes.map((keycode) => (
          <InlineNotice
            key={keycode.id}
            tone="warning"
            message={formatResidualKeycodeMessage(keycode, stay.roomName)}
            onPress={keycode.stayId === stay.id ? undefined : () => closeAndNavigate(() => openStay(keycode.stayId))}
          />
        ))}
      </ConfirmSheet>
      <BottomSheet
        isOpen={conflict !== null}
        onClose={dismissPrompt}
        title={`${formatRoomName(stay.roomName)} isn't free`}
        footer={
          conflict && (
            <>
              <Button label="Open their stay" onPress={() => closeAndNavigate(() => openStay(conflict.stay.id))} />
              <Button
                variant="tonal"
                label="Choose another room"
                isWrite
                onPress={() => closeAndNavigate(() => openChangeStay(stay.id))}
              />
            </>
          )
        }
      >
        <Text role="alert" color="muted">
          {conflict?.message}
        </Text>
      </BottomSheet>
    </>
  );
}
