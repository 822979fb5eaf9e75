import type { Device } from "@innlatch/contracts";
import { formatDeviceName, formatSpaceName } from "@innlatch/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { apiClient, useApiMutation } from "@/lib/api";
import { openHistory } from "@/lib/features/history/history-navigation";
import { getSpaceIcon } from "@/lib/features/spaces/space-icon";
import { openSpace } from "@/lib/features/spaces/space-navigation";
import { goBack } from "@/lib/navigation/go-back";
import { useIsAdmin, useProperty } from "@/lib/session";
import { ActionSheet, ConfirmSheet, IconButton, InlineNotice, runAfterSheetsClose } from "@/lib/ui";
import { DEVICE_WRITE_DEPENDENCIES } from "./device-queries";

export function DeviceMenu({ device }: { device: Device }): ReactElement {
  const isAdmin = useIsAdmin();
  const { isGatewayConnected } = useProperty();
  const [openSheetName, setOpenSheetName] = useState<"menu" | "removal" | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);
  const deviceName = formatDeviceName(device);
  const space = { name: device.spaceName, kind: device.spaceKind };
  const isLock = device.type === "lock";

  const mutation = useApiMutation({
    sendRequest: () => apiClient.delete(`/devices/${device.id}`),
    invalidates: DEVICE_WRITE_DEPENDENCIES,
    successMessage: `${deviceName} removed`,
    hasInlineError: true,
    onSuccess() {
      closeSheet();
      runAfterSheetsClose(goBack);
    },
  });

  function openRemovalSheet(): void {
    mutation.reset();
    setOpenSheetName("removal");
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setOpenSheetName("menu")} />
      <ActionSheet
        isOpen={openSheetName === "menu"}
        onClose={closeSheet}
        title={deviceName}
        actions={[
          {
            label: `Go to ${formatSpaceName(space)}`,
            icon: getSpaceIcon(space),
            onPress: () => openSpace(device.spaceId),
          },
          { label: "View history", icon: "time-outline", onPress: () => openHistory({ deviceId: device.id }) },
          isAdmin && {
            label: "Rename or move",
            icon: "create-outline",
            isWrite: true,
            onPress: () => router.push(`/devices/${device.id}/edit`),
          },
          isAdmin && {
            label: "Remove device",
            icon: "trash-outline",
            isWrite: true,
            isDestructive: true,
            onPress: openRemovalSheet,
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheetName === "removal"}
        onClose={closeSheet}
        title={`Remove ${deviceName}?`}
        message={`${isLock ? "Innlatch will try to take guests' keycodes off this lock." : "Staff and guests won't be able to operate it."} Its history is kept.`}
        isDestructive
        confirm={{ label: "Remove device", isLoading: mutation.isPending, onPress: () => mutation.mutate() }}
        error={mutation.error}
      >
        {isLock && device.currentStay?.status === "in_house" && (
          <InlineNotice
            tone="warning"
            message={`${device.currentStay.guestName} is staying in this room and will need a key for this door.`}
          />
        )}
        {isLock && device.lastSeenAt !== null && !(device.online && isGatewayConnected) && (
          <InlineNotice
            tone="warning"
            message="This lock can't be reached, so codes may remain on it. They are cleared if it comes back. Otherwise, reset the lock by hand."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
