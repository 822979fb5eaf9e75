export const EARLY_REQUESTS_MIGRATION = /* sql */ `
CREATE TYPE early_request_status AS ENUM ('pending', 'approved', 'declined');

CREATE TABLE early_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  stay_id uuid NOT NULL REFERENCES stays,
  requested_at timestamptz(3) NOT NULL DEFAULT now(),
  requested_time timestamptz(3) NOT NULL,
  status early_request_status NOT NULL DEFAULT 'pending',
  approved_time timestamptz(3),
  reason text,
  -- Null when the system declined the request.
  decided_by uuid REFERENCES members,
  decided_at timestamptz(3)
);
CREATE UNIQUE INDEX early_requests_one_pending_per_stay ON early_requests (stay_id) WHERE status = 'pending';
CREATE INDEX ON early_requests (stay_id, requested_at);
CREATE INDEX ON early_requests (property_id, status, requested_time, id);
`;
