import type { Stay } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { defineStaysQuery } from "@/lib/features/stays/stay-queries";
import { formatRelativeDateTime, formatTime, useHotelNow } from "@/lib/time";
import { OptionSheet, useOptionSearch, type Option } from "@/lib/ui";

function toStayOption({ id, guestName, roomName, checkInAt, pendingEarlyRequestTime }: Stay, now: string): Option {
  const arrival = `${formatRoomName(roomName)} · ${formatRelativeDateTime(checkInAt, now)}`;
  return {
    value: id,
    label: guestName,
    icon: "person-outline",
    description:
      pendingEarlyRequestTime === null ? arrival : `${arrival} · asks for ${formatTime(pendingEarlyRequestTime)}`,
  };
}

interface ArrivingStaySheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (stay: Stay | null) => void;
}

export function ArrivingStaySheet({ isOpen, onClose, onSelect }: ArrivingStaySheetProps): ReactElement {
  const now = useHotelNow();
  const searchProps = useOptionSearch({ isOpen, onClose }, (search) => defineStaysQuery({ status: "booked", search }));
  const stays = searchProps.query.data?.items ?? [];

  return (
    <OptionSheet
      isOpen={isOpen}
      title="Who is asking?"
      {...searchProps}
      options={stays.map((stay) => toStayOption(stay, now))}
      value={null}
      onChange={(stayId) => onSelect(stays.find((stay) => stay.id === stayId) ?? null)}
      emptyMessage="No upcoming stays. Add the stay first, under Stays."
    />
  );
}
