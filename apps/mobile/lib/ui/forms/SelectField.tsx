import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SIZE, SPACING, useTheme } from "@/lib/theme";
import { Icon, type IconName } from "../content/Icon";
import { Text } from "../content/Text";
import { Touchable } from "../controls/Touchable";
import { Column } from "../layout/Flex";
import { OptionSheet, type OptionListProps } from "../sheets/OptionSheet";
import { FieldError } from "./FieldError";

interface SelectFieldProps<Value extends string> extends OptionListProps<Value> {
  label: string;
  placeholder: string;
  icon?: IconName;
  errorMessage?: string;
}

/** Looks like a TextField and opens an OptionSheet. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { label, placeholder, icon, errorMessage, ...listProps } = props;
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = listProps.options.find((option) => option.value === listProps.value)?.label;
  const borderColor = errorMessage === undefined ? colors.outline : colors.danger;

  return (
    <Column gap="sm">
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${selectedLabel ?? placeholder}`}
        onPress={() => setIsOpen(true)}
        style={[styles.field, { backgroundColor: colors.surface, borderColor }]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Text color={selectedLabel === undefined ? "muted" : "text"} style={styles.value}>
          {selectedLabel ?? placeholder}
        </Text>
        <Icon name="chevron-down" size="sm" color="muted" />
      </Touchable>
      <FieldError message={errorMessage} />
      <OptionSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...listProps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm + SIZE.border,
    minHeight: SIZE.input,
    paddingHorizontal: SPACING.tile,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: SIZE.border,
  },
  value: { flex: 1 },
});
