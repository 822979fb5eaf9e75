import type { AlternativeRoom } from "@innlatch/contracts";
import { formatFloorName, formatRoomName } from "@innlatch/domain";
import { useState, type ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { formatCount } from "@/lib/text";
import { formatTime, useHotelNow } from "@/lib/time";
import { ConfirmSheet, OptionSheet, type Option } from "@/lib/ui";
import { DisabledMessageNotice } from "./DisabledMessageNotice";
import { defineAlternativeRoomsQuery } from "./early-request-queries";
import { listRoomChecks } from "./request-checks";
import { getReadinessPill } from "./request-text";
import { RequestCheckList } from "./RequestCheckList";
import type { RequestProps } from "./use-request-actions";

function toRoomOption(room: AlternativeRoom): Option {
  const capacity = formatCount(room.capacity, "guest");
  return {
    value: room.id,
    label: formatRoomName(room.name),
    description: room.floor === null ? `Up to ${capacity}` : `${formatFloorName(room.floor)} · up to ${capacity}`,
    icon: "bed-outline",
    pill: getReadinessPill(room),
  };
}

function MoveConfirmationSheet({ request, actions, room }: RequestProps & { room: AlternativeRoom }): ReactElement {
  const now = useHotelNow();
  const { stay, roomKeycode, approvalChannels } = request;
  const roomName = formatRoomName(room.name);
  const approvedTime = room.earliestApprovalTime;
  const consequence = `${stay.guestName} gets ${roomName} instead of ${formatRoomName(stay.roomName)}, from ${formatTime(approvedTime)} and for the whole stay.`;

  return (
    <ConfirmSheet
      isOpen={actions.openSheetName === "move_confirmation"}
      onClose={() => actions.openSheet("move", request)}
      title={`Move to ${roomName}?`}
      message={roomKeycode === null ? consequence : `${consequence} Their code keeps its digits.`}
      cancelLabel="Choose another room"
      error={actions.decisionError}
      confirm={{
        label: "Move and approve",
        isLoading: actions.decidingRequestId === request.id,
        onPress: () => actions.sendDecision(request, { status: "approved", roomId: room.id, approvedTime }),
      }}
    >
      <RequestCheckList checks={listRoomChecks(room, now)} />
      <DisabledMessageNotice decision="approval" channels={approvalChannels} />
    </ConfirmSheet>
  );
}

export function MoveRoomSheet({ request, actions }: RequestProps): ReactElement {
  const isOpen = actions.openSheetName === "move";
  const [selectedRoom, setSelectedRoom] = useState<AlternativeRoom>();
  const query = useApiQuery({ ...defineAlternativeRoomsQuery(request.id), enabled: isOpen });
  const rooms = query.data ?? [];

  function selectRoom(roomId: string): void {
    setSelectedRoom(rooms.find((room) => room.id === roomId));
    actions.openSheet("move_confirmation", request);
  }

  return (
    <>
      <OptionSheet
        isOpen={isOpen}
        onClose={actions.closeSheet}
        title="Move to a free room"
        query={query}
        options={rooms.map(toRoomOption)}
        value={selectedRoom?.id}
        onChange={selectRoom}
        emptyMessage="No other room is free for the whole stay."
      />
      {selectedRoom && <MoveConfirmationSheet request={request} actions={actions} room={selectedRoom} />}
    </>
  );
}
