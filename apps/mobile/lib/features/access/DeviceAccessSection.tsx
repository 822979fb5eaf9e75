import type { Device } from "@innlatch/contracts";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { usePagedQuery } from "@/lib/api";
import { formatCount } from "@/lib/text";
import { ListRow, QueryContent, RowGroup, SectionHeader } from "@/lib/ui";
import { defineDeviceGuestsQuery } from "./access-queries";
import { DeviceGuestRow } from "./DeviceGuestRow";

const MAX_ROW_COUNT = 4;

export function DeviceAccessSection({ device }: { device: Device }): ReactElement {
  const query = usePagedQuery(defineDeviceGuestsQuery(device.id));
  const guestCount = query.data?.totalCount ?? 0;
  const seeAllAction = {
    label: "See all",
    accessibleName: "See all guests with access",
    onPress: () => router.push(`/devices/${device.id}/guests`),
  };

  return (
    <>
      <SectionHeader
        title="Who has access"
        detail={guestCount > 0 ? formatCount(guestCount, "guest") : undefined}
        action={guestCount > MAX_ROW_COUNT ? seeAllAction : undefined}
      />
      <QueryContent query={query} isCompact>
        {({ items }) => (
          <RowGroup label="Who has access">
            {items.length === 0 && (
              <ListRow
                icon="people-outline"
                tone="neutral"
                title="Staff only"
                subtitle="No guest can use this device now"
              />
            )}
            {items.slice(0, MAX_ROW_COUNT).map((guest) => (
              <DeviceGuestRow key={guest.stay.id} guest={guest} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </>
  );
}
