import { formatDeviceName } from "@innlatch/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { usePagedQuery } from "@/lib/api";
import { useDevice } from "@/lib/features/devices/device-queries";
import { EmptyState, GroupedList, StackScreen } from "@/lib/ui";
import { defineDeviceGuestsQuery } from "./access-queries";
import { DeviceGuestRow } from "./DeviceGuestRow";

export function DeviceGuestsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePagedQuery(defineDeviceGuestsQuery(id));
  const { data: device } = useDevice(id);

  return (
    <StackScreen title="Who has access">
      <GroupedList
        query={query}
        items={query.data?.items}
        getKey={(guest) => guest.stay.id}
        getGroupTitle={device && (() => formatDeviceName(device))}
        renderItem={(guest) => <DeviceGuestRow guest={guest} />}
        empty={<EmptyState icon="people-outline" title="Staff only" message="No guest can use this device now." />}
      />
    </StackScreen>
  );
}
