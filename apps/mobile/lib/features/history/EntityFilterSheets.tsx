import { formatDeviceName, formatRoomName, formatSpaceName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { getDeviceIcon } from "@/lib/features/devices/device-appearance";
import { defineDevicesQuery } from "@/lib/features/devices/device-queries";
import { getSpaceIcon } from "@/lib/features/spaces/space-icon";
import { defineSpacesQuery } from "@/lib/features/spaces/space-queries";
import { defineStaysQuery } from "@/lib/features/stays/stay-queries";
import { ROLE_LABELS } from "@/lib/session";
import { joinPhrases } from "@/lib/text";
import { formatDateRange } from "@/lib/time";
import { useOptionSearch } from "@/lib/ui";
import { FilterOptionSheet, type FilterOption, type FilterSheetProps } from "./FilterOptionSheet";
import { defineActorsQuery } from "./operation-queries";

const ACTOR_TYPE_OPTIONS: FilterOption[] = [
  { params: { actorType: "member" }, label: "All staff", icon: "people-outline" },
  { params: { actorType: "guest" }, label: "Guests", description: "Keycodes and guest pages", icon: "bed-outline" },
  {
    params: { actorType: "system" },
    label: "System",
    description: "Automatic, or by someone unknown",
    icon: "hardware-chip-outline",
  },
];

export function UserFilterSheet(props: FilterSheetProps): ReactElement {
  const query = useApiQuery({ ...defineActorsQuery(), enabled: props.isOpen });
  const memberOptions = query.data?.items.map((member): FilterOption => ({
    params: { actorId: member.id },
    label: member.name,
    description: member.active ? ROLE_LABELS[member.role] : "Deactivated",
    icon: "person-outline",
  }));
  const options = memberOptions && [...ACTOR_TYPE_OPTIONS, ...memberOptions];
  return <FilterOptionSheet {...props} anyLabel="Anyone" options={options} query={query} />;
}

export function SpaceFilterSheet(props: FilterSheetProps): ReactElement {
  const query = useApiQuery({ ...defineSpacesQuery(), enabled: props.isOpen });
  const options = query.data?.map((space): FilterOption => ({
    params: { spaceId: space.id },
    label: formatSpaceName(space),
    icon: getSpaceIcon(space),
  }));
  return <FilterOptionSheet {...props} anyLabel="Anywhere" options={options} query={query} />;
}

export function DeviceFilterSheet(props: FilterSheetProps): ReactElement {
  const searchProps = useOptionSearch(props, (search) => defineDevicesQuery({ search, spaceId: props.filter.spaceId }));
  const options = searchProps.query.data?.items.map((device): FilterOption => ({
    params: { deviceId: device.id },
    label: formatDeviceName(device),
    icon: getDeviceIcon(device.type),
  }));
  return <FilterOptionSheet {...props} anyLabel="Any device" options={options} {...searchProps} />;
}

export function StayFilterSheet(props: FilterSheetProps): ReactElement {
  const searchProps = useOptionSearch(props, (search) => defineStaysQuery({ search }));
  const options = searchProps.query.data?.items.map((stay): FilterOption => ({
    params: { stayId: stay.id },
    label: stay.guestName,
    description: joinPhrases([formatRoomName(stay.roomName), formatDateRange(stay.checkInAt, stay.checkOutAt)]),
    icon: "bed-outline",
  }));
  return <FilterOptionSheet {...props} anyLabel="Any stay" options={options} {...searchProps} />;
}
