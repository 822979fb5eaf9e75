import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/lib/theme";
import { formatTime, useHotelNow } from "@/lib/time";
import { Card, Column, IconButton, Row, SkeletonShape, Text } from "@/lib/ui";
import { DecidedRequestDetails } from "./DecidedRequestDetails";
import { PendingRequestDetails } from "./PendingRequestDetails";
import { formatTimeCaption } from "./request-text";
import { RequestCardHeader } from "./RequestCardHeader";
import type { RequestProps } from "./use-request-actions";

export function EarlyRequestCard(props: RequestProps & { isOnStayDetail?: boolean }): ReactElement {
  const { request, actions, isOnStayDetail = false } = props;
  const now = useHotelNow();
  const isPending = request.status === "pending";

  return (
    <Card label={`Early check-in for ${request.stay.guestName}`}>
      <RequestCardHeader request={request} isOnStayDetail={isOnStayDetail} />
      <Row style={styles.timeRow}>
        <Row align="baseline" isFlexible isWrapping style={styles.time}>
          <Text variant="title" color={request.status === "declined" ? "muted" : "text"} isTabular>
            {formatTime(request.approvedTime ?? request.requestedTime)}
          </Text>
          <Text variant="captionMedium" color="muted">
            {formatTimeCaption(request, now)}
          </Text>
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
