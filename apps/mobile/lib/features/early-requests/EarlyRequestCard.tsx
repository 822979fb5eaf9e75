import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/lib/theme";
import { formatTime, useHotelNow } from "@/lib/time";
import { Card, Column, IconButton, Row, SkeletonShape, StatusPill, Text, useIsNarrow } from "@/lib/ui";
import { DecidedRequestDetails } from "./DecidedRequestDetails";
import { PendingRequestDetails } from "./PendingRequestDetails";
import { formatTimeCaption, getRequestPill } from "./request-text";
import { RequestCardHeader } from "./RequestCardHeader";
import type { RequestProps } from "./use-request-actions";

export function EarlyRequestCard(props: RequestProps & { isOnStayDetail?: boolean }): ReactElement {
  const { request, actions, isOnStayDetail = false } = props;
  const now = useHotelNow();
  const isPending = request.status === "pending";
  const isNarrow = useIsNarrow();
  const pill = <StatusPill {...getRequestPill(request)} />;
  const timeCaption = (
    <Text variant="captionMedium" color="muted">
      {formatTimeCaption(request, now)}
    </Text>
  );

  return (
    <Card label={`Early check-in for ${request.stay.guestName}`}>
      <RequestCardHeader request={request} isOnStayDetail={isOnStayDetail} trailing={!isNarrow && pill} />
      <Column gap="none" style={styles.timeRow}>
        <Row>
          <Row align={isNarrow ? "center" : "baseline"} isFlexible isWrapping style={styles.time}>
            <Text variant="title" color={request.status === "declined" ? "muted" : "text"} isTabular>
              {formatTime(request.approvedTime ?? request.requestedTime)}
            </Text>
            {isNarrow ? pill : timeCaption}
          </Row>
          {isPending && (
            <View style={styles.optionsButton}>
              <IconButton
                icon="ellipsis-horizontal"
                color="muted"
                label="Other options"
                isWrite
                onPress={() => actions.openSheet("options", request)}
              />
            </View>
          )}
        </Row>
        {isNarrow && timeCaption}
      </Column>
      {isPending ? (
        <PendingRequestDetails request={request} actions={actions} />
      ) : (
        <DecidedRequestDetails request={request} />
      )}
    </Card>
  );
}

export function EarlyRequestCardSkeleton(): ReactElement {
  return (
    <Card gap="card">
      <Row gap="gap">
        <SkeletonShape shape="badge" />
        <Column gap="sm" isFlexible>
          <SkeletonShape width="55%" />
          <SkeletonShape width="35%" />
        </Column>
      </Row>
      <SkeletonShape shape="title" width="60%" />
      <SkeletonShape />
      <SkeletonShape width="70%" />
      <SkeletonShape shape="button" />
    </Card>
  );
}

const styles = StyleSheet.create({
  timeRow: { marginVertical: -SPACING.xs },
  time: { rowGap: 0 },
  // The button keeps its touch size without making the row taller than its text.
  optionsButton: { margin: -SPACING.sm },
});
