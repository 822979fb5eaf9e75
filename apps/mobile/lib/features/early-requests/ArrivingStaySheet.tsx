import type { Stay } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import { keepPreviousData } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { usePagedQuery } from "@/lib/api";
import { defineStaysQuery } from "@/lib/features/stays/stay-queries";
import { formatRelativeDateTime, formatTime, useHotelNow } from "@/lib/time";
import { OptionSheet, useDebouncedValue, type Option } from "@/lib/ui";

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
  const [search, setSearch] = useState("");
  const debouncedSearch = useDebouncedValue(search);
  const query = usePagedQuery({
    ...defineStaysQuery({ status: "booked", search: debouncedSearch || undefined }),
    placeholderData: keepPreviousData,
    enabled: isOpen,
  });
  const stays = query.data?.items ?? [];

  function closeSheet(): void {
    setSearch("");
    onClose();
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Who is asking?"
      query={query}
      search={{ value: search, onChange: setSearch }}
      options={stays.map((stay) => toStayOption(stay, now))}
      value={null}
      onChange={(stayId) => onSelect(stays.find((stay) => stay.id === stayId) ?? null)}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      emptyMessage="No upcoming stays. Add the stay first, under Stays."
    />
  );
}
