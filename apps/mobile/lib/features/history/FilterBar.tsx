import { useState, type ComponentType, type ReactElement } from "react";
import { Chip, ChipRow } from "@/lib/ui";
import { DateFilterSheet } from "./DateFilterSheet";
import { DeviceFilterSheet, SpaceFilterSheet, StayFilterSheet, UserFilterSheet } from "./EntityFilterSheets";
import { KindFilterSheet, ResultFilterSheet } from "./EnumFilterSheets";
import type { FilterSheetProps } from "./FilterOptionSheet";
import {
  FILTER_NAMES,
  FILTER_TITLES,
  listSelectedFilterNames,
  toOperationFilter,
  type FilterName,
  type FilterSelection,
  type FilterSelections,
} from "./history-filters";
import { useFilterLabel } from "./use-filter-label";

const FILTER_SHEETS: Record<FilterName, ComponentType<FilterSheetProps>> = {
  date: DateFilterSheet,
  space: SpaceFilterSheet,
  device: DeviceFilterSheet,
  user: UserFilterSheet,
  kind: KindFilterSheet,
  result: ResultFilterSheet,
  stay: StayFilterSheet,
};

interface FilterChipProps {
  name: FilterName;
  selection: FilterSelection | undefined;
  onPress: () => void;
}

function FilterChip({ name, selection, onPress }: FilterChipProps): ReactElement {
  const title = FILTER_TITLES[name];
  const label = useFilterLabel(name, selection);
  return (
    <Chip
      label={label ?? title}
      accessibleName={label === undefined ? title : `${title}: ${label}`}
      icon={name === "date" ? "calendar-outline" : undefined}
      isSelected={selection !== undefined}
      onPress={onPress}
    />
  );
}

interface FilterBarProps {
  selections: FilterSelections;
  onChange: (selections: FilterSelections) => void;
}

export function FilterBar({ selections, onChange }: FilterBarProps): ReactElement {
  const [openName, setOpenName] = useState<FilterName | null>(null);
  const selectedNames = listSelectedFilterNames(selections);
  const otherNames = FILTER_NAMES.filter((name) => !selectedNames.includes(name));

  return (
    <>
      {/* The filters in use come first and the key resets the scroll position, so that none is out of sight. */}
      <ChipRow key={selectedNames.join()} label="Filters" isScrollable>
        {selectedNames.length > 0 && (
          <Chip label="Clear" accessibleName="Clear all filters" icon="close" onPress={() => onChange({})} />
        )}
        {[...selectedNames, ...otherNames].map((name) => (
          <FilterChip key={name} name={name} selection={selections[name]} onPress={() => setOpenName(name)} />
        ))}
      </ChipRow>
      {FILTER_NAMES.map((name) => {
        const FilterSheet = FILTER_SHEETS[name];
        return (
          <FilterSheet
            key={name}
            title={FILTER_TITLES[name]}
            isOpen={openName === name}
            onClose={() => setOpenName(null)}
            selection={selections[name]}
            filter={toOperationFilter(selections)}
            onChange={(selection) => onChange({ ...selections, [name]: selection })}
          />
        );
      })}
    </>
  );
}
