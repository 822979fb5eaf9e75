export const STAYS_MIGRATION = /* sql */ `
CREATE TYPE stay_status AS ENUM ('booked', 'in_house', 'checked_out', 'cancelled');

CREATE TABLE stays (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  room_id uuid NOT NULL REFERENCES spaces,
  guest_name text NOT NULL,
  guest_search_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(guest_name)) STORED,
  guest_phone text,
  guest_email text,
  check_in_at timestamptz(3) NOT NULL,
  check_out_at timestamptz(3) NOT NULL,
  room_changed_at timestamptz(3),
  -- The half-open interval for which the stay holds its current room.
  room_interval tstzrange NOT NULL
    GENERATED ALWAYS AS (tstzrange(least(coalesce(room_changed_at, check_in_at), check_out_at), check_out_at)) STORED,
  status stay_status NOT NULL DEFAULT 'booked',
  -- The actual time of the check-out or cancellation.
  ended_at timestamptz(3),
  -- The guest link's token is an HMAC of the nonce, so the database alone cannot produce it.
  guest_link_nonce uuid,
  guest_link_hash text,
  deletion_requested_at timestamptz(3),
  erased_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (check_in_at <= check_out_at),
  CHECK ((ended_at IS NOT NULL) = (status IN ('checked_out', 'cancelled'))),
  CONSTRAINT stays_no_overlap EXCLUDE USING gist (room_id WITH =, room_interval WITH &&) WHERE (status <> 'cancelled')
);
CREATE UNIQUE INDEX stays_one_in_house_per_room ON stays (room_id) WHERE status = 'in_house';
CREATE INDEX ON stays (guest_link_hash) WHERE guest_link_hash IS NOT NULL;
CREATE INDEX ON stays (room_id, status DESC, check_in_at) WHERE status IN ('booked', 'in_house');
CREATE INDEX ON stays (property_id, check_in_at, guest_search_name, id) WHERE status = 'booked';
CREATE INDEX ON stays (property_id, check_out_at, guest_search_name, id) WHERE status = 'in_house';
CREATE INDEX ON stays (property_id, ended_at, id) WHERE status IN ('checked_out', 'cancelled');
CREATE INDEX ON stays (property_id, check_out_at, id);
CREATE INDEX ON stays (room_id, check_out_at);
CREATE INDEX ON stays USING gin (guest_search_name gin_trgm_ops, guest_phone gin_trgm_ops);
CREATE INDEX ON stays (property_id) WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;

CREATE TABLE access_grants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  stay_id uuid NOT NULL REFERENCES stays,
  device_id uuid NOT NULL REFERENCES devices,
  allowed boolean NOT NULL,
  updated_by uuid NOT NULL REFERENCES members,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (stay_id, device_id)
);
CREATE INDEX ON access_grants (device_id);
`;
