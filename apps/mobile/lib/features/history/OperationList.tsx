import { formatOperationTitleWithoutDevice, type Operation, type OperationFilter } from "@innlatch/contracts";
import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SHADOW, SIZE, SPACING } from "@/lib/theme";
import { formatDayHeading, formatTime, useHotelNow } from "@/lib/time";
import { Button, Column, EmptyState, GroupedList, InlineNotice, NoMatchesState } from "@/lib/ui";
import { hasLocationFilter } from "./history-filters";
import { OperationRow } from "./OperationRow";
import { OperationSheet } from "./OperationSheet";
import { OutageNotice } from "./OutageNotice";
import { useLiveOperations } from "./use-live-operations";
import { VerificationNotice } from "./VerificationNotice";

const MAX_TOP_OFFSET = SIZE.row / 2;

function EmptyHistory(): ReactElement {
  return (
    <EmptyState
      icon="time-outline"
      title="No history yet"
      message="Every door opening, keycode and command will be recorded here."
      action={{ label: "Go to Devices", onPress: () => router.navigate("/devices") }}
    />
  );
}

interface OperationListProps {
  filter: OperationFilter;
  onClearFilters: () => void;
  onClearKind: () => void;
}

export function OperationList({ filter, onClearFilters, onClearKind }: OperationListProps): ReactElement {
  const now = useHotelNow();
  const listRef = useRef<FlashListRef<Operation>>(null);
  const [selectedOperation, setSelectedOperation] = useState<Operation | null>(null);
  const { query, newCount, setIsAtTop } = useLiveOperations(filter);
  const operations = query.data?.items;

  return (
    <>
      <GroupedList
        query={query}
        items={operations}
        getKey={(operation) => operation.id}
        getGroupTitle={(operation) => formatDayHeading(operation.at, now)}
        renderItem={(operation) => (
          <OperationRow
            operation={operation}
            title={filter.deviceId && formatOperationTitleWithoutDevice(operation)}
            time={formatTime(operation.at)}
            onPress={() => setSelectedOperation(operation)}
          />
        )}
        header={
          <Column gap="sm">
            <VerificationNotice />
            {hasLocationFilter(filter) && <OutageNotice filter={filter} />}
            {filter.kind === "door_event" && (
              <InlineNotice
                tone="warning"
                message="Remote unlocks by staff aren't in this list."
                action={{ label: "Show all", onPress: onClearKind }}
              />
            )}
          </Column>
        }
        empty={Object.keys(filter).length > 0 ? <NoMatchesState onClear={onClearFilters} /> : <EmptyHistory />}
        listProps={{
          ref: listRef,
          onScroll: ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= MAX_TOP_OFFSET),
        }}
      />
      {newCount > 0 && (
        <Button
          label={`${newCount} new`}
          icon="arrow-up"
          size="compact"
          style={styles.newButton}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: true })}
        />
      )}
      <OperationSheet
        operation={selectedOperation}
        operations={operations}
        onClose={() => setSelectedOperation(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  newButton: {
    position: "absolute",
    top: SPACING.sm,
    alignSelf: "center",
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.hero,
  },
});
