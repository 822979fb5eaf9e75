import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from "@/lib/theme";
import { Text } from "../content/Text";
import { Touchable } from "../controls/Touchable";
import { playHaptic } from "../feedback/haptics";
import { Column } from "../layout/Flex";
import { SectionHeader } from "../layout/SectionHeader";

const COLUMN_COUNT = 6;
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
}

function ValueGrid({ label, values, selectedValue, onSelect }: ValueGridProps): ReactElement {
  const { colors } = useTheme();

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
              style={styles.cell}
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
  // The basis is rounded down so that rounding never wraps the last column.
  cell: { flexGrow: 1, flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`, padding: CELL_PADDING },
  value: { minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.badge },
});
