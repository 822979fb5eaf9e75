import { formatOperationDevice, formatOperationSpace, formatOperationTitle, type Operation } from "@innlatch/contracts";
import { router, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { getDeviceIcon } from "@/lib/features/devices/device-appearance";
import { useHotelNow } from "@/lib/time";
import {
  BottomSheet,
  DetailRow,
  InlineNotice,
  MenuRow,
  RowGroup,
  runAfterSheetsClose,
  Text,
  type IconName,
} from "@/lib/ui";
import { formatResultMessage, getOperationNote, listOperationFacts } from "./operation-facts";
import { RESULT_TONES } from "./operation-icons";

interface OperationLink {
  path: `/${"stays" | "devices" | "spaces"}/${string}`;
  title: string;
  subtitle: string;
  icon: IconName;
}

function listOperationLinks(operation: Operation): OperationLink[] {
  const { stayId, guestName, deviceId, deviceType, spaceId } = operation;
  const deviceName = formatOperationDevice(operation);
  const spaceName = formatOperationSpace(operation);
  const links: OperationLink[] = [];
  if (stayId !== null && guestName !== null) {
    links.push({ path: `/stays/${stayId}`, title: guestName, subtitle: "Go to the stay", icon: "bed-outline" });
  }
  if (deviceId !== null && deviceName !== null && deviceType !== null) {
    const icon = getDeviceIcon(deviceType);
    links.push({ path: `/devices/${deviceId}`, title: deviceName, subtitle: "Go to the device", icon });
  } else if (spaceId !== null && spaceName !== null) {
    const subtitle = operation.spaceKind === "room" ? "Go to the room" : "Go to the area";
    links.push({ path: `/spaces/${spaceId}`, title: spaceName, subtitle, icon: "business-outline" });
  }
  return links;
}

function OperationDetails({ operation, onClose }: { operation: Operation; onClose: () => void }): ReactElement {
  const now = useHotelNow();
  const pathname = usePathname();
  const resultMessage = formatResultMessage(operation);
  const note = getOperationNote(operation);
  const links = listOperationLinks(operation).filter((link) => link.path !== pathname);

  function openLink(path: OperationLink["path"]): void {
    onClose();
    runAfterSheetsClose(() => router.push(path));
  }

  return (
    <>
      {resultMessage !== null && <InlineNotice tone={RESULT_TONES[operation.result]} message={resultMessage} />}
      <RowGroup>
        {listOperationFacts(operation, now).map((fact) => (
          <DetailRow key={fact.label} {...fact} />
        ))}
      </RowGroup>
      {note !== undefined && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
      {links.length > 0 && (
        <RowGroup>
          {links.map(({ path, ...rowProps }) => (
            <MenuRow key={path} {...rowProps} onPress={() => openLink(path)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

interface OperationSheetProps {
  /** The sheet is open while this is not null. */
  operation: Operation | null;
  /** The list that the operation came from. Its copy is newer once a pending operation finishes. */
  operations: readonly Operation[] | undefined;
  onClose: () => void;
}

export function OperationSheet({ operation, operations, onClose }: OperationSheetProps): ReactElement {
  const latestOperation = operations?.find(({ id }) => id === operation?.id) ?? operation;
  return (
    <BottomSheet
      isOpen={latestOperation !== null}
      onClose={onClose}
      title={latestOperation ? formatOperationTitle(latestOperation) : ""}
    >
      {latestOperation && <OperationDetails operation={latestOperation} onClose={onClose} />}
    </BottomSheet>
  );
}
