import type { EarlyRequest } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACING, useTheme, type ColorName } from "@/lib/theme";
import { useHotelNow } from "@/lib/time";
import { Row, Text } from "@/lib/ui";
import { listTimelineSegments, type SegmentKind } from "./timeline-segments";

/** Keeps three labels side by side on the narrowest phone. */
const MAX_LABEL_FONT_SCALE = 1.2;

const SEGMENT_COLORS: Record<SegmentKind, ColorName> = {
  preceding: "outline",
  free: "divider",
  conflict: "danger",
  early: "brass",
  stay: "primary",
};

export function RoomTimeline({ request }: { request: EarlyRequest }): ReactElement {
  const { colors } = useTheme();
  const segments = listTimelineSegments(request, useHotelNow());
  const description = segments.flatMap(({ label }) => (label ? `${label.caption} ${label.title}` : [])).join(", ");

  return (
    <Row accessible role="img" aria-label={`The room that day: ${description}`} gap="xxs" align="flex-start">
      {segments.map(({ kind, durationMinutes, label }, index) => (
        // Each segment is at least as wide as its label, so labels never overlap.
        <View key={index} style={[styles.segment, { flexGrow: durationMinutes }]}>
          <View style={[styles.bar, { backgroundColor: colors[SEGMENT_COLORS[kind]] }]} />
          {label && (
            <View style={styles.label}>
              <Text variant="captionStrong" isTabular maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
                {label.title}
              </Text>
              <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
                {label.caption}
              </Text>
            </View>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: SPACING.card },
  bar: { height: SIZE.progressBar, borderRadius: RADIUS.pill },
  label: { paddingTop: SPACING.xs, paddingRight: SPACING.xs },
});
