import type { EarlyRequest, EarlyRequestStatus } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { openStay } from "@/lib/features/stays/stay-navigation";
import { MIN_TOUCH_SIZE, type Tone } from "@/lib/theme";
import { useHotelNow } from "@/lib/time";
import { Column, IconBadge, RoomBadge, Row, StatusPill, Text, Touchable, useIsNarrow } from "@/lib/ui";
import { formatAttribution, getRequestPill } from "./request-text";

const STATUS_HEADINGS: Record<EarlyRequestStatus, { title: string; tone: Tone }> = {
  pending: { title: "Needs an answer", tone: "warning" },
  approved: { title: "Early arrival", tone: "success" },
  declined: { title: "Early arrival", tone: "neutral" },
};

interface RequestCardHeaderProps {
  request: EarlyRequest;
  /** On Stay detail, the header shows the request's status instead of the guest and the room. */
  isOnStayDetail: boolean;
}

export function RequestCardHeader({ request, isOnStayDetail }: RequestCardHeaderProps): ReactElement {
  const now = useHotelNow();
  const isNarrow = useIsNarrow();
  const { title, tone } = STATUS_HEADINGS[request.status];
  const pill = <StatusPill {...getRequestPill(request)} />;

  const content = (
    <Row gap="gap" style={styles.header}>
      {isOnStayDetail ? <IconBadge icon="alarm-outline" tone={tone} /> : <RoomBadge name={request.stay.roomName} />}
      <Column gap="xs" isFlexible>
        <Column gap="none">
          <Text variant="bodyStrong">{isOnStayDetail ? title : request.stay.guestName}</Text>
          <Text variant="caption" color="muted">
            {formatAttribution(request, now)}
          </Text>
        </Column>
        {isNarrow && <Row>{pill}</Row>}
      </Column>
      {!isNarrow && pill}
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
});
