import { Children, useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { MIN_TOUCH_SIZE, OPACITY, RADIUS, SIZE, SPACING, useTheme, type ColorName, type Tone } from "@/lib/theme";
import { Icon, type IconName } from "../content/Icon";
import { Text } from "../content/Text";
import { playHaptic } from "../feedback/haptics";
import { useIsTextLarge } from "../layout/use-is-text-large";
import { Touchable } from "./Touchable";
import { useIsDisabled, type DisabledProps } from "./use-is-disabled";

interface ChipProps extends DisabledProps {
  label: string;
  onPress: () => void;
  /** "radio" for one choice of several, "checkbox" for any number, "button" for an action or a sheet. */
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  icon?: IconName;
  tone?: Tone;
  accessibleName?: string;
}

function getChipColors(isSelected: boolean, tone?: Tone): Record<"background" | "border" | "foreground", ColorName> {
  if (isSelected) {
    return { background: tone ?? "primary", border: "transparent", foreground: "onPrimary" };
  }
  if (tone) {
    return { background: `${tone}Container`, border: "transparent", foreground: tone };
  }
  return { background: "surface", border: "outline", foreground: "text" };
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, role = "button", isSelected = false, icon, tone, accessibleName = label } = props;
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(props);
  // A selected, disabled chip is tonal instead of dimmed, because onPrimary text loses its contrast at reduced opacity.
  const { background, border, foreground } =
    isSelected && isDisabled ? getChipColors(false, tone ?? "primary") : getChipColors(isSelected, tone);
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };

  function handlePress(): void {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === "button" ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.chip, colorStyle, isDisabled && !isSelected && styles.disabled]}>
        {icon && <Icon name={icon} size="xs" color={foreground} />}
        <Text variant="captionMedium" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** The accessible name of the group. */
  label: string;
  /** Keeps the chips on one line that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
  /** The chip that a scrollable row keeps in view. */
  visibleChipIndex?: number;
}

function ScrollingChips({
  children,
  visibleChipIndex,
}: Pick<ChipRowProps, "children" | "visibleChipIndex">): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  // The previous chip stays in view too, which shows that the row scrolls. Two chips of large text do not fit.
  const precedingChipCount = useIsTextLarge() ? 0 : 1;
  const scrollOffset =
    visibleChipIndex === undefined ? undefined : (chipOffsets[visibleChipIndex - precedingChipCount] ?? 0);

  useEffect(() => {
    if (scrollOffset !== undefined) {
      scrollViewRef.current?.scrollTo({ x: Math.max(0, scrollOffset - SPACING.gutter) });
    }
  }, [scrollOffset, windowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      {Children.map(
        children,
        (chip, index) =>
          chip && (
            <View
              onLayout={({ nativeEvent }) =>
                setChipOffsets((offsets) => ({ ...offsets, [index]: nativeEvent.layout.x }))
              }
            >
              {chip}
            </View>
          ),
      )}
    </ScrollView>
  );
}

export function ChipRow({ children, label, isScrollable, visibleChipIndex }: ChipRowProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={[styles.group, isScrollable ? styles.fullBleed : styles.wrapping]}>
      {isScrollable ? <ScrollingChips visibleChipIndex={visibleChipIndex}>{children}</ScrollingChips> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", paddingVertical: SPACING.xs, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: OPACITY.disabled },
  // Cancels the touch area above and below the visible chips.
  group: { marginVertical: (SIZE.chip - MIN_TOUCH_SIZE) / 2 },
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  fullBleed: { marginHorizontal: -SPACING.gutter },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
