import { deviceFilterSchema, type Device, type DeviceFilter } from "@innlatch/contracts";
import { formatSpaceName } from "@innlatch/domain";
import { keepPreviousData } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { Fragment, useState, type ReactElement } from "react";
import { useIsOnline, usePagedQuery } from "@/lib/api";
import { EnergyChartCard } from "@/lib/features/dashboard/EnergyChartCard";
import { formatShortOccupancy } from "@/lib/features/spaces/space-text";
import { useIsAdmin } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import {
  Column,
  IconButton,
  NoMatchesState,
  QueryList,
  SearchField,
  SectionHeader,
  SkeletonShape,
  TabScreen,
  useDebouncedValue,
  useIsTextLarge,
} from "@/lib/ui";
import { createDeviceGridRows } from "./device-grid-rows";
import { openNewDevice } from "./device-navigation";
import { defineDevicesQuery } from "./device-queries";
import { DeviceFilterChips } from "./DeviceFilterChips";
import { DeviceTileRow, DeviceTileRowSkeleton } from "./DeviceTileRow";
import { NoDevicesState } from "./NoDevicesState";

const SKELETON = [1, 2].map((key) => (
  <Fragment key={key}>
    <SkeletonShape shape="title" width="40%" />
    <DeviceTileRowSkeleton />
    <DeviceTileRowSkeleton />
  </Fragment>
));

function selectFilter(filter: DeviceFilter): void {
  router.setParams({ filter });
}

function clearFilters(): void {
  router.setParams({ filter: "all", isSearching: "false" });
}

function SpaceHeader({ device: { spaceName, spaceKind, currentStay } }: { device: Device }): ReactElement {
  const now = useHotelNow();
  // With large text the detail wraps, and a line should not start with the separator.
  const separator = useIsTextLarge() ? "" : "· ";
  return (
    <SectionHeader
      title={formatSpaceName({ name: spaceName, kind: spaceKind })}
      detail={currentStay ? `${separator}${formatShortOccupancy(currentStay, now)}` : undefined}
    />
  );
}

export function DevicesScreen(): ReactElement {
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const params = useLocalSearchParams();
  const filter = deviceFilterSchema.catch("all").parse(params.filter);
  // A route parameter, so that a link to a filter closes the search.
  const isSearching = params.isSearching === "true";
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(isSearching ? searchText.trim() : "");
  const query = usePagedQuery({
    ...defineDevicesQuery({ filter, search: search === "" ? undefined : search }),
    // Offline, another filter's devices would stay on screen indefinitely.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  const hasNoDevices = query.data?.counts.all === 0;

  function toggleSearch(): void {
    setSearchText("");
    router.setParams({ isSearching: String(!isSearching) });
  }

  const actions = (
    <>
      {!hasNoDevices && (
        <IconButton
          variant="surface"
          icon={isSearching ? "close" : "search-outline"}
          label={isSearching ? "Close search" : "Search"}
          onPress={toggleSearch}
        />
      )}
      {isAdmin && (
        <IconButton variant="primary" icon="add" label="New device" isWrite onPress={() => openNewDevice()} />
      )}
    </>
  );
  const toolbar = !hasNoDevices && (
    <>
      {isSearching && (
        <SearchField
          label="Search devices"
          placeholder="Room, guest or device"
          value={searchText}
          onChange={setSearchText}
          autoFocus
        />
      )}
      <DeviceFilterChips value={filter} counts={query.data?.counts} onChange={selectFilter} />
    </>
  );

  return (
    <TabScreen title="Devices" actions={actions} toolbar={toolbar}>
      <QueryList
        key={filter}
        query={query}
        items={createDeviceGridRows(query.data?.items ?? [])}
        getKey={(row) => row.first.id}
        renderItem={(row) => (
          <Column>
            {row.isFirstOfSpace && <SpaceHeader device={row.first} />}
            <DeviceTileRow row={row} />
          </Column>
        )}
        header={filter === "uses_energy" && !hasNoDevices && <EnergyChartCard />}
        empty={hasNoDevices ? <NoDevicesState /> : <NoMatchesState onClear={clearFilters} />}
        skeleton={SKELETON}
        listProps={{ getItemType: (row) => Number(row.isFirstOfSpace) }}
      />
    </TabScreen>
  );
}
