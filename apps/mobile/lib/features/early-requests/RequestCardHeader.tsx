import type { EarlyRequest, EarlyRequestStatus } from "@innlatch/contracts";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { openStay } from "@/lib/features/stays/stay-navigation";
import { MIN_TOUCH_SIZE, type Tone } from "@/lib/theme";
import { useHotelNow } from "@/lib/time";
import { Column, IconBadge, RoomBadge, Row, Text, Touchable, useIsTextLarge } from "@/lib/ui";
import { formatAttribution } from "./request-text";

const STATUS_HEADINGS: Record<EarlyRequestStatus, { title: string; tone: Tone }> = {
  pending: { title: "Needs an answer", tone: "warning" },
  approved: { title: "Early arrival", tone: "success" },
  declined: { title: "Early arrival", tone: "neutral" },
};

interface RequestCardHeaderProps {
  request: EarlyRequest;
  /** On Stay detail, the header shows the request's status instead of the guest and the room. */
  isOnStayDetail: boolean;
  trailing: ReactNode;
}

export function RequestCardHeader({ request, isOnStayDetail, trailing }: RequestCardHeaderProps): ReactElement {
  const now = useHotelNow();
  const isTextLarge = useIsTextLarge();
  const { title, tone } = STATUS_HEADINGS[request.status];

  const content = (
    <Row gap="gap" isWrapping={isTextLarge} style={styles.header}>
      {isOnStayDetail ? <IconBadge icon="alarm-outline" tone={tone} /> : <RoomBadge name={request.stay.roomName} />}
      <Column gap="none" isFlexible style={isTextLarge && styles.fullWidth}>
        <Text variant="bodyStrong">{isOnStayDetail ? title : request.stay.guestName}</Text>
        <Text variant="caption" color="muted">
          {formatAttribution(request, now)}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
  if (isOnStayDetail) {
    return content;
  }
  return (
    <Touchable accessibilityHint="Opens the stay" onPress={() => openStay(request.stayId)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  fullWidth: { minWidth: "100%" },
});
