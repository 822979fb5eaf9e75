import type { Space } from "@innlatch/contracts";
import { formatSpaceName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { apiClient, getErrorDetails, getErrorMessage, hasErrorCode, useApiMutation } from "@/lib/api";
import { DEVICE_WRITE_DEPENDENCIES } from "@/lib/features/devices/device-queries";
import { openStay } from "@/lib/features/stays/stay-navigation";
import { goBack } from "@/lib/navigation/go-back";
import { formatCount } from "@/lib/text";
import { BottomSheet, Button, ConfirmSheet, ErrorNotice, runAfterSheetsClose, Text } from "@/lib/ui";

interface DeleteSpaceSheetProps {
  space: Space;
  isOpen: boolean;
  onClose: () => void;
}

function formatConsequence({ deviceCount, lockCount }: Space): string {
  const sentences = [
    deviceCount > 0 && `This also removes its ${formatCount(deviceCount, "device")}.`,
    "Its history is kept.",
    lockCount > 0 && "Old codes may remain on a lock that can't be reached.",
  ];
  return sentences.filter((sentence) => sentence !== false).join(" ");
}

export function DeleteSpaceSheet({ space, isOpen, onClose }: DeleteSpaceSheetProps): ReactElement {
  const spaceName = formatSpaceName(space);
  const deletion = useApiMutation({
    sendRequest: () => apiClient.delete(`/spaces/${space.id}`),
    invalidates: DEVICE_WRITE_DEPENDENCIES,
    successMessage: `${spaceName} deleted`,
    hasInlineError: true,
    onSuccess() {
      onClose();
      runAfterSheetsClose(goBack);
    },
  });
  const isBlocked = hasErrorCode(deletion.error, "space_in_use");
  const { stay: blockingStay } = getErrorDetails(deletion.error);

  function closeSheet(): void {
    onClose();
    deletion.reset();
  }

  function openBlockingStay(stayId: string): void {
    closeSheet();
    runAfterSheetsClose(() => openStay(stayId));
  }

  return (
    <>
      <ConfirmSheet
        isOpen={isOpen && !isBlocked}
        onClose={closeSheet}
        title={`Delete ${spaceName}?`}
        message={formatConsequence(space)}
        isDestructive
        confirm={{ label: `Delete ${spaceName}`, isLoading: deletion.isPending, onPress: () => deletion.mutate() }}
        error={deletion.error}
      />
      <BottomSheet
        isOpen={isOpen && isBlocked}
        onClose={closeSheet}
        title={`${spaceName} is still in use`}
        footer={<Button variant="neutral" label="Keep it" onPress={closeSheet} />}
      >
        <ErrorNotice
          message={getErrorMessage(deletion.error)}
          onPress={blockingStay && (() => openBlockingStay(blockingStay.id))}
        />
        <Text color="muted">
          {blockingStay
            ? "Move, cancel or check out that stay first."
            : "You can also wait for them to end. Its lock shows who has access."}
        </Text>
      </BottomSheet>
    </>
  );
}
