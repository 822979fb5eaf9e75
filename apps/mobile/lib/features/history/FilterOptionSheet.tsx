import type { OperationFilter } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { OptionSheet, type Option, type OptionListProps, type SheetProps } from "@/lib/ui";
import type { FilterSelection } from "./history-filters";

export interface FilterSheetProps extends SheetProps {
  selection: FilterSelection | undefined;
  /** All the filters in use, by which a sheet may narrow its options. */
  filter: OperationFilter;
  /** Receives undefined when the user clears the filter. */
  onChange: (selection: FilterSelection | undefined) => void;
}

export type FilterOption = Omit<Option, "value"> & Partial<Pick<FilterSelection, "params">>;

interface FilterOptionSheetProps
  extends FilterSheetProps, Pick<OptionListProps<string>, "query" | "search" | "onEndReached"> {
  /** The label of the first option, which clears the filter. */
  anyLabel: string;
  /** Undefined while `query` has no data. */
  options: readonly FilterOption[] | undefined;
}

function getOptionValue({ params = {} }: Pick<FilterOption, "params"> = {}): string {
  return JSON.stringify(params);
}

export function FilterOptionSheet(props: FilterOptionSheetProps): ReactElement {
  const { anyLabel, options, selection, onChange, ...sheetProps } = props;
  const anyOptions: FilterOption[] = props.search?.value ? [] : [{ label: anyLabel, icon: "list-outline" }];
  const allOptions = options === undefined ? [] : [...anyOptions, ...options];

  function selectValue(value: string): void {
    const option = allOptions.find((candidate) => getOptionValue(candidate) === value);
    onChange(option?.params && { params: option.params, label: option.label });
  }

  return (
    <OptionSheet
      {...sheetProps}
      options={allOptions.map((option) => ({ ...option, value: getOptionValue(option) }))}
      value={getOptionValue(selection)}
      onChange={selectValue}
    />
  );
}
