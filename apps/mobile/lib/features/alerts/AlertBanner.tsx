import type { Alert } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { DURATION_MS, RADIUS, SHADOW, SIZE, SPACING, useTheme } from "@/lib/theme";
import { Column, IconButton, ListRow, useAnnouncement, useIsTextLarge } from "@/lib/ui";
import { ALERT_APPEARANCES } from "./alert-appearance";
import { openAlertSubject } from "./alert-navigation";
import { useAlertText } from "./use-alert-text";

/** A new alert, floating under the header of the current screen. */
export function AlertBanner({ alert, onClose }: { alert: Alert; onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const { headline, detail } = useAlertText(alert);
  const isTextLarge = useIsTextLarge();
  const themedStyle = { backgroundColor: colors.surface, borderColor: colors.outline };

  useAnnouncement(`${headline}. ${detail}`);

  function openSubject(): void {
    onClose();
    openAlertSubject(alert);
  }

  return (
    <Animated.View
      role="status"
      aria-label="New alert"
      entering={FadeInUp.duration(DURATION_MS.normal)}
      exiting={FadeOutUp.duration(DURATION_MS.fast)}
      style={[styles.banner, themedStyle]}
    >
      <ListRow
        {...ALERT_APPEARANCES[alert.type]}
        title={headline}
        subtitle={detail}
        subtitleLineCount={isTextLarge ? 2 : undefined}
        onPress={openSubject}
        control={
          <Column style={styles.dismissButton}>
            <IconButton icon="close" color="muted" label="Dismiss" onPress={onClose} />
          </Column>
        }
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: 0,
    left: SPACING.gap,
    right: SPACING.gap,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.border,
    boxShadow: SHADOW.floating,
  },
  dismissButton: { marginHorizontal: -SPACING.sm },
});
