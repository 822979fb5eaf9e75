import type { Stay } from "@innlatch/contracts";
import { formatRoomName, hasStayEnded } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { Linking } from "react-native";
import { useApiQuery } from "@/lib/api";
import { defineGrantsQuery } from "@/lib/features/access/access-queries";
import { openDevice } from "@/lib/features/devices/device-navigation";
import { openHistory } from "@/lib/features/history/history-navigation";
import { openSpace } from "@/lib/features/spaces/space-navigation";
import { ActionSheet, IconButton, showToast } from "@/lib/ui";
import { EndStaySheet } from "./EndStaySheet";
import { formatGuestPhone } from "./guest-phone";

function openExternalApp(url: string): Promise<void> {
  return Linking.openURL(url).catch(() => showToast("This phone has no app for that.", "danger"));
}

/** The header's overflow button and its actions. */
export function StayMenu({ stay }: { stay: Stay }): ReactElement {
  const [openSheetName, setOpenSheetName] = useState<"menu" | "cancel" | null>(null);
  const { guestPhone, guestEmail } = stay;
  const { data: grants } = useApiQuery(defineGrantsQuery(stay.id));
  const roomLockId = grants?.find((grant) => grant.spaceKind === "room" && grant.deviceType === "lock")?.deviceId;
  const closeSheet = (): void => setOpenSheetName(null);

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setOpenSheetName("menu")} />
      <ActionSheet
        isOpen={openSheetName === "menu"}
        onClose={closeSheet}
        title={stay.guestName}
        actions={[
          guestPhone !== null && {
            label: "Call guest",
            description: formatGuestPhone(stay) ?? undefined,
            icon: "call-outline",
            onPress: () => openExternalApp(`tel:${guestPhone}`),
          },
          guestEmail !== null && {
            label: "E-mail guest",
            description: guestEmail,
            icon: "mail-outline",
            onPress: () => openExternalApp(`mailto:${guestEmail.split("@").map(encodeURIComponent).join("@")}`),
          },
          stay.status === "in_house" &&
            roomLockId !== undefined && {
              label: "Go to the door",
              description: "Unlock it if the guest is locked out",
              icon: "lock-open-outline",
              onPress: () => openDevice(roomLockId),
            },
          !hasStayEnded(stay.status) && {
            label: `Go to ${formatRoomName(stay.roomName)}`,
            description: "Its devices and history",
            icon: "bed-outline",
            onPress: () => openSpace(stay.roomId),
          },
          { label: "View history", icon: "time-outline", onPress: () => openHistory({ stayId: stay.id }) },
          !hasStayEnded(stay.status) && {
            label: "Cancel stay",
            icon: "close-circle-outline",
            isDestructive: true,
            isWrite: true,
            onPress: () => setOpenSheetName("cancel"),
          },
        ]}
      />
      <EndStaySheet stay={stay} transition="cancel" isOpen={openSheetName === "cancel"} onClose={closeSheet} />
    </>
  );
}
