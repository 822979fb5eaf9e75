import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";
import { RADIUS, SIZE, useTheme } from "@/lib/theme";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Omit it for an indeterminate bar. */
  progress?: number;
  isOnHero?: boolean;
}

export function ProgressBar({ label, progress, isOnHero }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined}
        color={isOnHero ? colors.brass : colors.primary}
        style={[styles.bar, { backgroundColor: isOnHero ? colors.heroFill : colors.subtleFill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SIZE.progressBar, borderRadius: RADIUS.pill },
});
