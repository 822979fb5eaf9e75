import type { OverlappingStaysQuery, Space } from "@innlatch/contracts";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { useApiQuery } from "@/lib/api";
import { defineSpacesQuery } from "@/lib/features/spaces/space-queries";
import { useHotelNow } from "@/lib/time";
import { listRoomAvailabilities, type RoomAvailability } from "./room-availability";
import { defineOverlappingStaysQuery } from "./stay-queries";

interface RoomAvailabilityResult {
  spacesQuery: UseQueryResult<Space[]>;
  rooms: RoomAvailability[];
  /** False until the overlapping stays first load, and when they fail to load. */
  isKnown: boolean;
}

export function useRoomAvailability(interval: OverlappingStaysQuery): RoomAvailabilityResult {
  const now = useHotelNow();
  const spacesQuery = useApiQuery(defineSpacesQuery());
  const overlapQuery = useApiQuery({ ...defineOverlappingStaysQuery(interval), placeholderData: keepPreviousData });
  const overlappingStays = overlapQuery.data?.items;
  return {
    spacesQuery,
    rooms: listRoomAvailabilities(spacesQuery.data ?? [], overlappingStays ?? [], interval, now),
    isKnown: overlappingStays !== undefined,
  };
}
