export const EARLY_REQUESTS_MIGRATION = /* sql */ `
CREATE TYPE early_request_status AS ENUM ('pending', 'approved', 'declined');
CREATE TYPE system_decline_cause AS ENUM ('check_in', 'cancellation', 'arrival_day_change', 'earlier_check_in');

CREATE TABLE early_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  stay_id uuid NOT NULL REFERENCES stays,
  requested_at timestamptz(3) NOT NULL DEFAULT now(),
  requested_time timestamptz(3) NOT NULL,
  -- Null when the guest submitted the request on the guest page.
  recorded_by uuid REFERENCES members,
  status early_request_status NOT NULL DEFAULT 'pending',
  approved_time timestamptz(3),
  -- Set when the approval moved the stay out of this room.
  previous_room_id uuid REFERENCES spaces,
  reason text,
  system_decline_cause system_decline_cause,
  -- Null when the system declined the request.
  decided_by uuid REFERENCES members,
  decided_at timestamptz(3),
  CHECK ((decided_at IS NULL) = (status = 'pending')),
  CHECK ((approved_time IS NOT NULL) = (status = 'approved'))
);
CREATE UNIQUE INDEX early_requests_one_pending_per_stay ON early_requests (stay_id) WHERE status = 'pending';
CREATE INDEX ON early_requests (stay_id, requested_at);
CREATE INDEX ON early_requests (property_id, requested_at, id);
CREATE INDEX ON early_requests (property_id, requested_time, id) WHERE status = 'pending';
CREATE INDEX ON early_requests (property_id, status, decided_at, id);
`;
