import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY, useTheme } from "@/lib/theme";
import { Icon } from "../content/Icon";
import { IconButton } from "../controls/IconButton";

/** The longest `search` parameter that the API accepts. */
const MAX_SEARCH_LENGTH = 100;
/** The placeholder, which is the only visible label, is clipped above this scale. */
const MAX_FONT_SCALE = 1.6;

interface SearchFieldProps {
  /** The accessible name. */
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text, backgroundColor: colors.subtleFill, outlineColor: colors.primary }]}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size="button" color="muted" />
      </View>
      {value !== "" && (
        <View style={styles.clearButton}>
          <IconButton icon="close-circle" color="muted" label="Clear search" onPress={() => onChange("")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xxs,
    paddingHorizontal: MIN_TOUCH_SIZE - SPACING.xxs,
    borderRadius: RADIUS.input,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  icon: { position: "absolute", left: SPACING.tile, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 0 },
});
