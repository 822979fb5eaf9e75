export const ALERTS_MIGRATION = /* sql */ `
-- In ascending order of urgency, by which the list is sorted.
CREATE TYPE alert_type AS ENUM (
  'early_request', 'device_offline', 'early_request_room_vacated', 'message_failed', 'keycode_suspended',
  'low_battery', 'keycode_not_removed', 'keycode_not_installed', 'lock_jammed', 'gateway_offline'
);

-- Open alerts only: clearing deletes the row. Names are joined on read, so no row holds personal text.
CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  type alert_type NOT NULL,
  -- The device, stay, message, early request or property that has at most one alert of this type.
  subject_id uuid NOT NULL,
  device_id uuid REFERENCES devices,
  stay_id uuid REFERENCES stays,
  affected_count integer NOT NULL,
  reference_time timestamptz(3),
  params jsonb NOT NULL,
  raised_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (property_id, type, subject_id)
);

-- When each property's alerts are next compared with its state.
CREATE TABLE alert_reconciliations (
  property_id uuid PRIMARY KEY REFERENCES properties,
  due_at timestamptz(3) NOT NULL
);
CREATE INDEX ON alert_reconciliations (due_at);
`;
