import type { OverlappingStaysQuery } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import { useImperativeHandle, useState, type ReactElement, type Ref } from "react";
import { formatCount } from "@/lib/text";
import { formatDateRange } from "@/lib/time";
import {
  Chip,
  ChipRow,
  FieldError,
  OptionSheet,
  QueryContent,
  SectionHeader,
  SkeletonShape,
  type Option,
} from "@/lib/ui";
import { isRoomFree, listSuggestedRooms, type RoomAvailability } from "./room-availability";
import { useRoomAvailability } from "./use-room-availability";

const BOOKED_PILL = { label: "Booked", tone: "danger", icon: "alert-circle" } as const;
const OCCUPIED_PILL = { label: "Occupied", tone: "warning", icon: "bed" } as const;

interface RoomPickerProps {
  /** When the room is needed. Without `checkInAt`, from now. */
  interval: OverlappingStaysQuery;
  /** The selected room's id, or "". */
  value: string;
  onChange: (roomId: string) => void;
  errorMessage?: string;
  /** A form focuses its first invalid field. That opens the sheet, since the chips may be below the visible area. */
  ref?: Ref<{ focus: () => void }>;
}

function getUnavailabilityPill({
  overlappingStay,
  occupant,
}: RoomAvailability): typeof BOOKED_PILL | typeof OCCUPIED_PILL | undefined {
  return overlappingStay ? BOOKED_PILL : occupant && OCCUPIED_PILL;
}

function toRoomOption(availability: RoomAvailability): Option {
  const { room, overlappingStay, occupant } = availability;
  const stay = overlappingStay ?? occupant;
  return {
    value: room.id,
    label: formatRoomName(room.name),
    description: stay
      ? `${stay.guestName} · ${formatDateRange(stay.checkInAt, stay.checkOutAt)}`
      : `Up to ${formatCount(room.capacity, "guest")}`,
    pill: getUnavailabilityPill(availability),
  };
}

/** Chips for the first free rooms, and a searchable sheet of all rooms. A busy room is marked and stays selectable. */
export function RoomPicker({ interval, value, onChange, errorMessage, ref }: RoomPickerProps): ReactElement {
  const { spacesQuery, rooms, isKnown } = useRoomAvailability(interval);
  const [initialValue] = useState(value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => setIsSheetOpen(true) }), []);
  const suggestedRooms = listSuggestedRooms(rooms, [initialValue, value]);
  const freeRoomCount = rooms.filter(isRoomFree).length;
  const sheetAction = { label: `All ${rooms.length} rooms`, onPress: () => setIsSheetOpen(true) };

  function renderChip(availability: RoomAvailability): ReactElement {
    const { id, name } = availability.room;
    const pill = getUnavailabilityPill(availability);
    return (
      <Chip
        key={id}
        role="radio"
        label={name}
        accessibleName={pill ? `${formatRoomName(name)}, ${pill.label.toLowerCase()}` : formatRoomName(name)}
        icon={pill?.icon}
        tone={pill?.tone}
        isSelected={id === value}
        onPress={() => onChange(id)}
      />
    );
  }

  return (
    <>
      <SectionHeader
        variant="overline"
        title={isKnown && rooms.length > 0 ? `Room · ${freeRoomCount || "none"} free` : "Room"}
        action={rooms.length > suggestedRooms.length ? sheetAction : undefined}
      />
      <QueryContent query={spacesQuery} isCompact skeleton={<SkeletonShape shape="title" />}>
        {() => <ChipRow label="Room">{suggestedRooms.map(renderChip)}</ChipRow>}
      </QueryContent>
      <FieldError message={errorMessage} />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Choose a room"
        options={isSheetOpen ? rooms.map(toRoomOption) : []}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
