import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/lib/theme";
import { formatRelativeDateTime, useHotelNow } from "@/lib/time";
import { Text } from "../content/Text";
import { Card } from "../layout/Card";
import type { DateLimits } from "./Calendar";
import { DateTimeSheet, TimeSheet } from "./PickerSheets";

interface TileProps {
  label: string;
  value: string;
  /** Outlines the tile in red. Its FieldError goes under the TileRow, where it has the full width. */
  isInvalid?: boolean;
}

interface PickerFieldProps extends TileProps {
  onChange: (value: string) => void;
}

/** A tile with a label over its value. Without `onPress` it is read-only. */
export function ValueTile({ label, value, isInvalid, onPress }: TileProps & { onPress?: () => void }): ReactElement {
  const { colors } = useTheme();
  const errorStyle = isInvalid && { borderColor: colors.danger };
  return (
    <Card variant="tile" gap="none" label={`${label}: ${value}`} onPress={onPress} style={[styles.tile, errorStyle]}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="bodyStrong" color={onPress ? "text" : "muted"}>
        {value}
      </Text>
    </Card>
  );
}

/** Shows any time value, and reports the picked one as a local date-time. */
export function DateTimeField({ minDate, maxDate, ...props }: PickerFieldProps & DateLimits): ReactElement {
  const now = useHotelNow();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueTile {...props} value={formatRelativeDateTime(props.value, now)} onPress={() => setIsOpen(true)} />
      <DateTimeSheet
        {...props}
        title={props.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        minDate={minDate}
        maxDate={maxDate}
      />
    </>
  );
}

/** Shows and picks a time of day, "15:00". */
export function TimeField(props: PickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueTile {...props} onPress={() => setIsOpen(true)} />
      <TimeSheet {...props} title={props.label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { paddingRight: 0 },
});
