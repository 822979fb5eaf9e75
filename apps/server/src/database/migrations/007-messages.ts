export const MESSAGES_MIGRATION = /* sql */ `
CREATE TYPE template_event AS ENUM (
  'keycode_issued', 'early_invitation', 'early_approved', 'early_declined', 'checkout_reminder'
);
CREATE TYPE message_channel AS ENUM ('sms', 'email');

CREATE TABLE templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  event template_event NOT NULL,
  channel message_channel NOT NULL,
  subject text,
  body text NOT NULL,
  enabled boolean NOT NULL DEFAULT true,
  UNIQUE (property_id, event, channel)
);

CREATE TYPE message_status AS ENUM ('queued', 'sent', 'failed');
CREATE TYPE message_error AS ENUM ('not_configured', 'rejected', 'unavailable', 'interrupted');

-- The body is never stored, because it can contain a keycode.
CREATE TABLE message_logs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  stay_id uuid NOT NULL REFERENCES stays,
  template_id uuid NOT NULL REFERENCES templates,
  keycode_id uuid REFERENCES keycodes,
  early_request_id uuid REFERENCES early_requests,
  channel message_channel NOT NULL,
  recipient text,
  status message_status NOT NULL DEFAULT 'queued',
  error message_error,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  -- A message that is still queued at this time is marked failed.
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON message_logs (stay_id, at, id);
CREATE INDEX ON message_logs (expires_at) WHERE status = 'queued';
CREATE INDEX ON message_logs (stay_id) WHERE status = 'failed';

-- The last check_out_at that the reminder task has processed.
ALTER TABLE stays ADD COLUMN reminded_check_out_at timestamptz(3);
CREATE INDEX ON stays (check_out_at) WHERE status = 'in_house' AND reminded_check_out_at IS DISTINCT FROM check_out_at;
`;
