import type { Space } from "@innlatch/contracts";
import { formatFloorName, formatSpaceName, SPACE_KINDS, type SpaceKind } from "@innlatch/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { useIsAdmin, useProperty } from "@/lib/session";
import { matchesSearch } from "@/lib/text";
import { Button, GroupedList, IconButton, NoMatchesState, SearchField, SegmentedControl, StackScreen } from "@/lib/ui";
import { NoSpacesState } from "./NoSpacesState";
import { openNewSpace } from "./space-navigation";
import { defineSpacesQuery } from "./space-queries";
import { SPACE_NOUNS } from "./space-text";
import { SpaceRow } from "./SpaceRow";

const KIND_LABELS: Record<SpaceKind, string> = { room: "Rooms", common: "Common areas" };
const MIN_SEARCHABLE_SPACE_COUNT = 12;

function getFloorTitle({ floor }: Space): string {
  return floor === null ? "Other rooms" : formatFloorName(floor);
}

function compareFloors(first: Space, second: Space): number {
  return (first.floor ?? Number.MAX_SAFE_INTEGER) - (second.floor ?? Number.MAX_SAFE_INTEGER);
}

/** Leads from Rooms setup to the next step while the property has no device. */
function NextSetupStepButton(): ReactElement {
  return useProperty().gatewayId === null ? (
    <Button label="Next: pair the gateway" onPress={() => router.replace("/gateway")} />
  ) : (
    <Button label="Next: add a lock" isWrite onPress={() => router.replace("/devices/new")} />
  );
}

export function SpacesScreen(): ReactElement {
  const isAdmin = useIsAdmin();
  const query = useApiQuery(defineSpacesQuery());
  const [kind, setKind] = useState<SpaceKind>("room");
  const [search, setSearch] = useState("");

  const allSpaces = query.data ?? [];
  const spaces = allSpaces.filter(
    (space) =>
      space.kind === kind && matchesSearch(`${formatSpaceName(space)} ${space.currentStay?.guestName ?? ""}`, search),
  );
  const isGroupedByFloor = kind === "room" && spaces.some((space) => space.floor !== null);
  const isInSetup = isAdmin && allSpaces.length > 0 && allSpaces.every((space) => space.deviceCount === 0);
  const kindOptions = SPACE_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));

  return (
    <StackScreen
      title="Rooms & areas"
      actions={
        isAdmin && (
          <IconButton icon="add" label={`New ${SPACE_NOUNS[kind]}`} isWrite onPress={() => openNewSpace(kind)} />
        )
      }
      toolbar={
        <>
          {allSpaces.length >= MIN_SEARCHABLE_SPACE_COUNT && (
            <SearchField
              label="Search rooms and areas"
              placeholder="Room, area or guest"
              value={search}
              onChange={setSearch}
            />
          )}
          <SegmentedControl label="Kind" options={kindOptions} value={kind} onChange={setKind} />
        </>
      }
      footer={isInSetup && <NextSetupStepButton />}
    >
      <GroupedList
        key={kind}
        query={query}
        items={isGroupedByFloor ? [...spaces].sort(compareFloors) : spaces}
        getKey={(space) => space.id}
        getGroupTitle={isGroupedByFloor ? getFloorTitle : undefined}
        renderItem={(space) => <SpaceRow space={space} />}
        empty={search === "" ? <NoSpacesState kind={kind} /> : <NoMatchesState onClear={() => setSearch("")} />}
      />
    </StackScreen>
  );
}
