import { isRoomBlocked } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { openStay } from "@/lib/features/stays/stay-navigation";
import { formatCount } from "@/lib/text";
import { formatTime, useHotelNow } from "@/lib/time";
import { BottomSheet, Button, ErrorNotice, ListRow, MenuRow, RowGroup, runAfterSheetsClose, Text } from "@/lib/ui";
import { defineAlternativeRoomsQuery } from "./early-request-queries";
import { formatApproveLabel, formatConflictMessage } from "./request-text";
import { listLaterTimeOptions } from "./request-times";
import type { RequestProps } from "./use-request-actions";

function MoveRoomRow({ request, actions }: RequestProps): ReactElement {
  const { data: rooms } = useApiQuery(defineAlternativeRoomsQuery(request.id));
  if (rooms?.length === 0) {
    return (
      <ListRow
        icon="swap-horizontal-outline"
        tone="neutral"
        title="No room to move to"
        titleColor="muted"
        subtitle="None is free for the whole stay"
      />
    );
  }
  return (
    <MenuRow
      icon="swap-horizontal-outline"
      title="Move to a free room"
      subtitle={`${rooms ? formatCount(rooms.length, "room") : "Rooms"} free for the whole stay`}
      isWrite
      onPress={() => actions.openSheet("move", request)}
    />
  );
}

/** The alternatives to approving the requested time. It also opens when the server refuses that approval. */
export function RequestOptionsSheet({ request, actions }: RequestProps): ReactElement {
  const now = useHotelNow();
  const { openSheetName, openSheet, closeSheet } = actions;
  const conflictingStay = isRoomBlocked(request.readiness) ? request.precedingStay : null;
  const isOccupied = request.readiness === "occupied";
  const isRefusal = openSheetName === "refusal" && conflictingStay !== null;
  const [firstLaterTime] = listLaterTimeOptions(request, now);

  function openConflictingStay(stayId: string): void {
    closeSheet();
    runAfterSheetsClose(() => openStay(stayId));
  }

  const footer = (
    <>
      {/* The room can become free while the sheet is open. */}
      {openSheetName === "refusal" && conflictingStay === null && (
        <Button
          label={formatApproveLabel(request, now)}
          isWrite
          onPress={() => actions.approveRequestedTime(request)}
        />
      )}
      <Button variant="neutral" label="Decide later" onPress={closeSheet} />
    </>
  );
  return (
    <BottomSheet
      isOpen={openSheetName === "options" || openSheetName === "refusal"}
      onClose={closeSheet}
      title={isRefusal ? `Can't approve ${formatTime(request.requestedTime)} yet` : "Other options"}
      footer={footer}
    >
      {isRefusal && <ErrorNotice message={formatConflictMessage(request, now)} />}
      <RowGroup>
        {conflictingStay && (
          <MenuRow
            icon={isOccupied ? "log-out-outline" : "calendar-outline"}
            title={`Open ${conflictingStay.guestName}'s stay`}
            subtitle={isOccupied ? "Check them out if they have left" : "Shorten, move or cancel it"}
            onPress={() => openConflictingStay(conflictingStay.id)}
          />
        )}
        {firstLaterTime !== undefined && (
          <MenuRow
            icon="time-outline"
            title="Approve a later time"
            subtitle={`${firstLaterTime} or later, in the same room`}
            isWrite
            onPress={() => openSheet("later_time", request)}
          />
        )}
        <MoveRoomRow request={request} actions={actions} />
        {isRefusal ? (
          <MenuRow
            icon="close-circle-outline"
            tone="neutral"
            title="Decline"
            subtitle={`Check-in stays at ${formatTime(request.stay.checkInAt)}`}
            isWrite
            onPress={() => openSheet("decline", request)}
          />
        ) : (
          <MenuRow
            icon="create-outline"
            title="Change the request"
            subtitle="If the guest asks for another time"
            isWrite
            onPress={() => openSheet("change_time", request)}
          />
        )}
      </RowGroup>
      {isOccupied && (
        <Text variant="caption" color="muted" align="center">
          If you wait, you&apos;ll get an alert when the room is vacated. You can approve this time or a later one then.
        </Text>
      )}
    </BottomSheet>
  );
}
