import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SHADOW, SPACING, useTheme } from "@/lib/theme";
import { Text } from "../content/Text";
import { playHaptic } from "../feedback/haptics";
import { useIsNarrow } from "../layout/use-is-narrow";
import { Touchable } from "./Touchable";

const THUMB_INSET = 3;
/** Above this scale, three segments wrap onto a second line of a toolbar that does not scroll. */
const MAX_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  /** "tab" switches what the screen shows; "radio" is a choice in a form. */
  role?: "tab" | "radio";
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
  const { label, options, value, onChange, role = "tab" } = props;
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();

  function selectValue(nextValue: Value): void {
    playHaptic("selection");
    onChange(nextValue);
  }

  return (
    <View
      role={role === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.subtleFill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const enabledColor = isSelected ? "text" : "muted";
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === "tab" ? { "aria-selected": isSelected } : { "aria-checked": isSelected })}
            isDisabled={option.isDisabled}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, !isNarrow && styles.equalWidth]}
          >
            <View
              style={[styles.thumb, isSelected && { backgroundColor: colors.raisedSurface, boxShadow: SHADOW.raised }]}
            >
              <Text
                variant={isSelected ? "labelStrong" : "label"}
                color={option.isDisabled ? "disabled" : enabledColor}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.input },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: THUMB_INSET },
  equalWidth: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input - THUMB_INSET,
  },
});
