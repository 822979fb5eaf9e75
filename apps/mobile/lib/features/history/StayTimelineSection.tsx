import { formatOperationTitle, type Operation, type Stay } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { joinPhrases } from "@/lib/text";
import { SIZE, SPACING, useTheme } from "@/lib/theme";
import { formatRelativeDateTime, useHotelNow } from "@/lib/time";
import { Card, Column, IconBadge, StatusPill, Text, Touchable, useIsTextLarge } from "@/lib/ui";
import { getOperationIcon, getOperationTone, RESULT_TONES } from "./operation-icons";
import { formatOperationSubtitle, formatResultLabel } from "./operation-text";
import { OperationSection } from "./OperationSection";

const TITLE = "Timeline";
const OPERATION_COUNT = 8;

interface TimelineEntryProps {
  operation: Operation;
  isLast: boolean;
  onPress: () => void;
}

function TimelineEntry({ operation, isLast, onPress }: TimelineEntryProps): ReactElement {
  const { colors } = useTheme();
  const now = useHotelNow();
  const hasIcon = !useIsTextLarge();
  // The screen already names the guest.
  const subtitle = formatOperationSubtitle({ ...operation, guestName: null });
  return (
    <Touchable onPress={onPress} style={styles.entry}>
      {hasIcon && (
        <Column gap="none" align="center">
          <IconBadge icon={getOperationIcon(operation)} tone={getOperationTone(operation)} />
          {!isLast && <View style={[styles.connector, { backgroundColor: colors.outline }]} />}
        </Column>
      )}
      <Column gap="xxs" align="flex-start" isFlexible style={isLast ? styles.lastTexts : styles.texts}>
        <Text variant="bodyStrong">{formatOperationTitle(operation)}</Text>
        <Text variant="caption" color="muted">
          {joinPhrases([formatRelativeDateTime(operation.at, now), subtitle])}
        </Text>
        {operation.result !== "done" && (
          <View style={styles.pill}>
            <StatusPill label={formatResultLabel(operation)} tone={RESULT_TONES[operation.result]} />
          </View>
        )}
      </Column>
    </Touchable>
  );
}

export function StayTimelineSection({ stay }: { stay: Stay }): ReactElement {
  return (
    <OperationSection title={TITLE} filter={{ stayId: stay.id }} limit={OPERATION_COUNT}>
      {(operations, openOperation) => (
        <Card label={TITLE} gap="none">
          {operations.map((operation, index) => (
            <TimelineEntry
              key={operation.id}
              operation={operation}
              isLast={index === operations.length - 1}
              onPress={() => openOperation(operation)}
            />
          ))}
        </Card>
      )}
    </OperationSection>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: SPACING.gap },
  connector: { flex: 1, width: 2 * SIZE.border },
  texts: { paddingBottom: SPACING.gutter },
  pill: { marginTop: SPACING.xs },
  lastTexts: { paddingBottom: SPACING.xs },
});
