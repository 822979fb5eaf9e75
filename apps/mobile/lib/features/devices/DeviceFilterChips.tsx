import { deviceFilterSchema, type DeviceFilter, type DevicePage } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { Chip, ChipRow } from "@/lib/ui";

const FILTER_LABELS: Record<DeviceFilter, string> = {
  all: "All",
  low_battery: "Low battery",
  weak_signal: "Weak Wi-Fi",
  offline: "Offline",
  has_keycodes: "With keycodes",
  uses_energy: "Energy",
};

interface DeviceFilterChipsProps {
  value: DeviceFilter;
  counts: DevicePage["counts"] | undefined;
  onChange: (filter: DeviceFilter) => void;
}

export function DeviceFilterChips({ value, counts, onChange }: DeviceFilterChipsProps): ReactElement {
  const filters = deviceFilterSchema.options;
  return (
    <ChipRow label="Filter" isScrollable visibleChipIndex={filters.indexOf(value)}>
      {filters.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={counts ? `${FILTER_LABELS[filter]} ${counts[filter]}` : FILTER_LABELS[filter]}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
