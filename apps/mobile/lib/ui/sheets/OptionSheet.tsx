import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { matchesSearch } from "@/lib/text";
import { SPACING } from "@/lib/theme";
import type { IconName } from "../content/Icon";
import { StatusPill, type Pill } from "../content/StatusPill";
import { Text } from "../content/Text";
import { QueryContent, type QueryState } from "../feedback/QueryContent";
import { SearchField } from "../forms/SearchField";
import { ListRow } from "../lists/ListRow";
import { SheetBody } from "./BottomSheet";
import { SheetFrame, type SheetProps } from "./SheetFrame";
import { VirtualList } from "../lists/VirtualList";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  pill?: Pill;
}

export interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** The query that loads `options`, for its loading, offline and error states. */
  query?: QueryState<unknown>;
  /** Set when the server searches: `options` are then shown unfiltered. */
  search?: { value: string; onChange: (value: string) => void };
  onEndReached?: () => void;
  emptyMessage?: string;
}

interface OptionRowProps<Value extends string> extends Pick<OptionListProps<Value>, "value" | "onChange"> {
  option: Option<Value>;
}

function OptionRow<Value extends string>({ option, value, onChange }: OptionRowProps<Value>): ReactElement {
  const isSelected = option.value === value;
  return (
    <ListRow
      title={option.label}
      titleColor={isSelected ? "primary" : undefined}
      subtitle={option.description}
      icon={option.icon}
      trailing={option.pill && <StatusPill {...option.pill} />}
      trailingIcon={isSelected ? "checkmark-circle" : "ellipse-outline"}
      accessibility={{ role: "radio", "aria-checked": isSelected }}
      onPress={() => onChange(option.value)}
    />
  );
}

function SearchableOptions<Value extends string>(props: OptionListProps<Value>): ReactElement {
  const { options, value, onChange, query, onEndReached, emptyMessage = "Nothing to choose from yet." } = props;
  const [localSearch, setLocalSearch] = useState("");
  const search = props.search ?? { value: localSearch, onChange: setLocalSearch };
  const matches = options.filter(({ label, description = "" }) =>
    matchesSearch(`${label} ${description}`, localSearch),
  );
  const emptyText = (
    <Text color="muted" align="center">
      {search.value === "" ? emptyMessage : "No matches. Try another search."}
    </Text>
  );

  return (
    <>
      <View style={styles.padded}>
        <SearchField label="Search" {...search} />
      </View>
      {matches.length === 0 ? (
        <View style={styles.padded}>
          {query ? <QueryContent query={query}>{() => emptyText}</QueryContent> : emptyText}
        </View>
      ) : (
        <VirtualList
          // A new search starts at the top.
          key={search.value}
          data={matches}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => <OptionRow option={item} value={value} onChange={onChange} />}
          onEndReached={onEndReached}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

/** Picks one option and closes. A long or loaded list is searchable and virtualised. */
export function OptionSheet<Value extends string>(props: SheetProps & OptionListProps<Value>): ReactElement {
  const { isOpen, onClose, title, ...listProps } = props;
  const { options, value, query, search } = listProps;
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH || query !== undefined || search !== undefined;

  function selectValue(nextValue: Value): void {
    onClose();
    listProps.onChange(nextValue);
  }

  return (
    <SheetFrame isOpen={isOpen} onClose={onClose} title={title} isTall={isSearchable}>
      {isSearchable ? (
        <SearchableOptions {...listProps} onChange={selectValue} />
      ) : (
        <SheetBody>
          <View style={styles.rows}>
            {options.map((option) => (
              <OptionRow key={option.value} option={option} value={value} onChange={selectValue} />
            ))}
          </View>
        </SheetBody>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  list: { paddingHorizontal: SPACING.gutter - SPACING.card, paddingBottom: SPACING.card },
  rows: { marginHorizontal: -SPACING.card },
});
