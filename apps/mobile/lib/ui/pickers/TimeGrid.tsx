import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from "@/lib/theme";
import { Text } from "../content/Text";
import { Touchable } from "../controls/Touchable";
import { playHaptic } from "../feedback/haptics";
import { Column } from "../layout/Flex";
import { SectionHeader } from "../layout/SectionHeader";

const DEFAULT_COLUMN_COUNT = 6;
const CELL_PADDING = 3;

function createTwoDigitValues(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, "0"));
}

const HOURS = createTwoDigitValues(24, 1);
const MINUTES = createTwoDigitValues(12, 5);

interface ValueGridProps {
  label: string;
  values: string[];
  selectedValue: string;
  onSelect: (value: string) => void;
  columnCount?: number;
}

/** One choice among short values, as a grid of tiles under an overline. */
export function ValueGrid(props: ValueGridProps): ReactElement {
  const { label, values, selectedValue, onSelect, columnCount = DEFAULT_COLUMN_COUNT } = props;
  const { colors } = useTheme();
  // The basis is rounded down so that rounding never wraps the last column.
  const cellSize: ViewStyle = { flexBasis: `${Math.floor(99 / columnCount)}%`, maxWidth: `${100 / columnCount}%` };

  function selectValue(value: string): void {
    playHaptic("selection");
    onSelect(value);
  }

  return (
    <Column gap="sm">
      <SectionHeader variant="overline" title={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={`${label} ${value}`}
              aria-checked={isSelected}
              onPress={() => selectValue(value)}
              style={[styles.cell, cellSize]}
            >
              <View style={[styles.value, { backgroundColor: isSelected ? colors.primary : colors.subtleFill }]}>
                <Text
                  variant="bodyStrong"
                  color={isSelected ? "onPrimary" : "text"}
                  isTabular
                  maxFontSizeMultiplier={1.6}
                >
                  {value}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

/** Picks a time of day ("15:00") with one tap for the hour and one for the minute. */
export function TimeGrid({ value, onChange }: { value: string; onChange: (value: string) => void }): ReactElement {
  const [hour = "00", minute = "00"] = value.split(":");
  return (
    <Column>
      <ValueGrid label="Hour" values={HOURS} selectedValue={hour} onSelect={(next) => onChange(`${next}:${minute}`)} />
      <ValueGrid
        label="Minute"
        values={MINUTES}
        selectedValue={minute}
        onSelect={(next) => onChange(`${hour}:${next}`)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  value: { minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.badge },
});
