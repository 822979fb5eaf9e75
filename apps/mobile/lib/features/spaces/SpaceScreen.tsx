import type { Space } from "@innlatch/contracts";
import { formatFloorName, formatSpaceName } from "@innlatch/domain";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { usePagedQuery } from "@/lib/api";
import { createDeviceGridRows } from "@/lib/features/devices/device-grid-rows";
import { openNewDevice } from "@/lib/features/devices/device-navigation";
import { defineDevicesQuery } from "@/lib/features/devices/device-queries";
import { DeviceTileRow, DeviceTileRowSkeleton } from "@/lib/features/devices/DeviceTileRow";
import { NoDevicesState } from "@/lib/features/devices/NoDevicesState";
import { openHistory } from "@/lib/features/history/history-navigation";
import { openStay } from "@/lib/features/stays/stay-navigation";
import { useIsAdmin } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import {
  Button,
  Column,
  HeroCard,
  ListRow,
  MenuRow,
  QueryContent,
  Row,
  RowGroup,
  ScrollContent,
  SectionHeader,
  SkeletonRows,
  SkeletonShape,
  StackScreen,
  StatusPill,
  Text,
} from "@/lib/ui";
import { DeleteSpaceSheet } from "./DeleteSpaceSheet";
import { useSpace } from "./space-queries";
import { DEFAULT_KEYCODE_SPACE_NOTE, formatNextTransition, getOccupancyPill, SPACE_NOUNS } from "./space-text";

const SKELETON = (
  <>
    <SkeletonShape shape="hero" />
    <SkeletonRows rowCount={3} hasHeader />
  </>
);

function SpaceHero({ space }: { space: Space }): ReactElement {
  const now = useHotelNow();
  const { floor, capacity, currentStay } = space;
  const caption = currentStay
    ? formatNextTransition(currentStay, now)
    : space.isDefaultKeycodeSpace && DEFAULT_KEYCODE_SPACE_NOTE;
  return (
    <HeroCard>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <Text variant="overline" color="onHeroMuted">
            {floor !== null && `${formatFloorName(floor)} · `}Holds {capacity}
          </Text>
          {space.kind === "room" && <StatusPill label={getOccupancyPill(space, now).label} tone="onHero" />}
        </Row>
        <Text variant="title" color="onHero">
          {formatSpaceName(space)}
        </Text>
        {caption && (
          <Text variant="caption" color="onHeroMuted">
            {caption}
          </Text>
        )}
      </Column>
      {currentStay && (
        <Button
          variant="onHeroTonal"
          size="compact"
          icon="person-outline"
          label={currentStay.guestName}
          onPress={() => openStay(currentStay.id)}
        />
      )}
    </HeroCard>
  );
}

function SpaceDevices({ spaceId }: { spaceId: string }): ReactElement {
  const query = usePagedQuery(defineDevicesQuery({ spaceId }));
  const canAddMore = useIsAdmin() && query.data !== undefined && query.data.items.length > 0;
  return (
    <>
      <SectionHeader
        title="Devices"
        action={canAddMore ? { label: "Add device", isWrite: true, onPress: () => openNewDevice(spaceId) } : undefined}
      />
      <QueryContent query={query} skeleton={<DeviceTileRowSkeleton />} isCompact>
        {({ items }) =>
          items.length === 0 ? (
            <NoDevicesState spaceId={spaceId} />
          ) : (
            createDeviceGridRows(items).map((row) => <DeviceTileRow key={row.first.id} row={row} />)
          )
        }
      </QueryContent>
    </>
  );
}

function SpaceActions({ space }: { space: Space }): ReactElement {
  const isAdmin = useIsAdmin();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const noun = SPACE_NOUNS[space.kind];
  return (
    <>
      <RowGroup>
        <MenuRow
          icon="time-outline"
          title="History"
          subtitle="Every opening, command and change"
          onPress={() => openHistory({ spaceId: space.id })}
        />
        {isAdmin && (
          <MenuRow
            icon="create-outline"
            title={`Edit ${noun}`}
            isWrite
            onPress={() => router.push(`/spaces/${space.id}/edit`)}
          />
        )}
        {isAdmin && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            titleColor="danger"
            title={`Delete ${noun}`}
            isWrite
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )}
      </RowGroup>
      <DeleteSpaceSheet space={space} isOpen={isDeleteSheetOpen} onClose={() => setIsDeleteSheetOpen(false)} />
    </>
  );
}

export function SpaceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSpace(id);
  return (
    <StackScreen title={query.data?.kind === "common" ? "Common area" : "Room"}>
      <ScrollContent isRefreshable>
        <QueryContent query={query} skeleton={SKELETON}>
          {(space) => (
            <>
              <SpaceHero space={space} />
              <SpaceDevices spaceId={space.id} />
              <SpaceActions space={space} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
