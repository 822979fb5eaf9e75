import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "@/lib/theme";
import { Text } from "../content/Text";
import { playHaptic } from "../feedback/haptics";
import { Row } from "../layout/Flex";
import { IconButton } from "./IconButton";
import { useIsDisabled, type DisabledProps } from "./use-is-disabled";

interface StepperProps extends DisabledProps {
  /** Names the buttons "Decrease {label}" and "Increase {label}". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, value, onChange, min, max, step = 1, formatValue = String } = props;
  const isDisabled = useIsDisabled(props);

  function changeValue(delta: number): void {
    playHaptic("selection");
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <Row>
      <IconButton
        variant="tonal"
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={isDisabled || value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text accessibilityLiveRegion="polite" variant="section" align="center" isTabular style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        variant="tonal"
        icon="add"
        label={`Increase ${label}`}
        isDisabled={isDisabled || value >= max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: MIN_TOUCH_SIZE },
});
