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
const KIND_OPTIONS = SPACE_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));
const MIN_SEARCHABLE_SPACE_COUNT = 12;

function getFloorTitle({ floor }: Space): string {
  return floor === null ? "Other rooms" : formatFloorName(floor);
}

function compareFloors(first: Space, second: Space): number {
  return (first.floor ?? Number.MAX_SAFE_INTEGER) - (second.floor ?? Number.MAX_SAFE_INTEGER);
}

interface SpaceGroups {
  items: Space[];
  getGroupTitle?: (space: Space) => string;
}

function groupSpacesOfKind(spaces: readonly Space[], kind: SpaceKind): SpaceGroups {
  const items = spaces.filter((space) => space.kind === kind);
  const hasFloors = kind === "room" && items.some((space) => space.floor !== null);
  return hasFloors ? { items: items.sort(compareFloors), getGroupTitle: getFloorTitle } : { items };
}

/** A search covers both kinds, whichever one is selected. */
function groupSearchMatches(spaces: readonly Space[], search: string): SpaceGroups {
  return {
    items: spaces.filter((space) =>
      matchesSearch(`${formatSpaceName(space)} ${space.currentStay?.guestName ?? ""}`, search),
    ),
    getGroupTitle: (space) => KIND_LABELS[space.kind],
  };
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
  const isSearching = search !== "";
  const isInSetup = isAdmin && allSpaces.length > 0 && allSpaces.every((space) => space.deviceCount === 0);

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
          {(isSearching || allSpaces.length >= MIN_SEARCHABLE_SPACE_COUNT) && (
            <SearchField
              label="Search rooms and areas"
              placeholder="Room, area or guest"
              value={search}
              onChange={setSearch}
            />
          )}
          {!isSearching && <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />}
        </>
      }
      footer={isInSetup && <NextSetupStepButton />}
    >
      <GroupedList
        key={isSearching ? "search" : kind}
        query={query}
        {...(isSearching ? groupSearchMatches(allSpaces, search) : groupSpacesOfKind(allSpaces, kind))}
        getKey={(space) => space.id}
        renderItem={(space) => <SpaceRow space={space} />}
        empty={isSearching ? <NoMatchesState onClear={() => setSearch("")} /> : <NoSpacesState kind={kind} />}
      />
    </StackScreen>
  );
}
