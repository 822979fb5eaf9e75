import { useState, type ReactElement } from "react";
import { toLocalDate, useHotelNow } from "@/lib/time";
import { DateRangeSheet, OptionSheet, type Option } from "@/lib/ui";
import type { FilterSheetProps } from "./FilterOptionSheet";
import { formatDateFilter, listDatePresets } from "./history-filters";

const ANY_VALUE = "any";
const CUSTOM_VALUE = "custom";

export function DateFilterSheet({ selection, onChange, ...sheetProps }: FilterSheetProps): ReactElement {
  const now = useHotelNow();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const presets = listDatePresets(now);
  const label = selection && formatDateFilter(selection.params, now);
  const isCustom = label !== undefined && !presets.some((preset) => preset.label === label);
  const options: Option[] = [
    { value: ANY_VALUE, label: "Any date" },
    ...presets.map((preset) => ({ value: preset.label, label: preset.label })),
    { value: CUSTOM_VALUE, label: "Choose dates", description: isCustom ? label : undefined },
  ];

  function selectValue(value: string): void {
    if (value === CUSTOM_VALUE) {
      setIsCalendarOpen(true);
    } else {
      onChange(presets.find((preset) => preset.label === value));
    }
  }

  return (
    <>
      <OptionSheet
        {...sheetProps}
        options={options}
        value={isCustom ? CUSTOM_VALUE : (label ?? ANY_VALUE)}
        onChange={selectValue}
      />
      <DateRangeSheet
        title="Choose dates"
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        value={selection && isCustom ? selection.params : {}}
        maxDate={toLocalDate(now)}
        onChange={(params) => onChange({ params })}
      />
    </>
  );
}
