export const ROOM_DEPARTURES_MIGRATION = /* sql */ `
-- The cancellations and room moves, by the room that they free.
CREATE INDEX operations_room_departures ON operations (coalesce((params ->> 'previousSpaceId')::uuid, space_id), at)
  WHERE action = 'stay_cancel' OR (action = 'stay_change' AND params ? 'previousSpaceId');

-- For a property's lastErasedAt.
CREATE INDEX ON stays (property_id, erased_at) WHERE erased_at IS NOT NULL;
`;
