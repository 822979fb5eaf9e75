import type { DiscoveredDevice } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { useProperty } from "@/lib/session";
import { formatCount } from "@/lib/text";
import { InlineNotice, MenuRow, OptionSheet, RowGroup } from "@/lib/ui";
import { DEVICE_TYPE_LABELS, getDeviceIcon, getStateAppearance } from "./device-appearance";
import { defineDiscoveredDevicesQuery } from "./device-queries";

interface DiscoveredDevicePickerProps {
  gatewayDeviceId: string;
  /** The selected space's display name. The sheet covers its field, so the title repeats it. */
  spaceName: string | undefined;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onPick: (device: DiscoveredDevice) => void;
}

/** The options show live state, so an installer can identify a device by operating it by hand. */
export function DiscoveredDevicePicker(props: DiscoveredDevicePickerProps): ReactElement {
  const { gatewayDeviceId, spaceName, isOpen, onOpenChange, onPick } = props;
  const { gatewayId } = useProperty();
  const query = useApiQuery(defineDiscoveredDevicesQuery());
  const devices = query.data ?? [];

  function pickDevice(pickedId: string): void {
    const device = devices.find((candidate) => candidate.gatewayDeviceId === pickedId);
    if (device !== undefined) {
      onPick(device);
    }
  }

  if (gatewayId === null) {
    return (
      <InlineNotice message="Once a gateway is paired, you can pick from the devices it finds. Until then, type the ID." />
    );
  }
  if (query.data?.length === 0) {
    return (
      <InlineNotice message="The gateway hasn't found any new devices. One appears here once the installer has joined it to the gateway's network. You can still type an ID." />
    );
  }
  return (
    <>
      <RowGroup>
        <MenuRow
          icon="radio-outline"
          tone="success"
          title="Pick from the gateway"
          subtitle={
            query.data ? `${formatCount(devices.length, "new device")} found` : "Devices that aren't in a room yet"
          }
          onPress={() => onOpenChange(true)}
        />
      </RowGroup>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => onOpenChange(false)}
        title={spaceName === undefined ? "Found by the gateway" : `Which one is in ${spaceName}?`}
        query={query}
        options={devices.map((device) => ({
          value: device.gatewayDeviceId,
          label: device.gatewayDeviceId,
          description: `${DEVICE_TYPE_LABELS[device.type]} · ${device.online ? getStateAppearance(device).label : "Offline"}`,
          icon: getDeviceIcon(device.type),
        }))}
        value={gatewayDeviceId}
        onChange={pickDevice}
      />
    </>
  );
}
