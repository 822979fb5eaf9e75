export const DEVICES_MIGRATION = /* sql */ `
CREATE TYPE space_kind AS ENUM ('room', 'common');

CREATE TABLE spaces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  name text COLLATE natural_order NOT NULL,
  search_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  kind space_kind NOT NULL,
  floor integer,
  capacity integer NOT NULL,
  is_default_keycode_space boolean NOT NULL DEFAULT false,
  deleted_at timestamptz(3)
);
CREATE UNIQUE INDEX spaces_name_unique ON spaces (property_id, lower(name)) WHERE deleted_at IS NULL;
CREATE INDEX ON spaces (property_id, kind, name);

CREATE TYPE device_type AS ENUM ('lock', 'thermostat', 'light', 'ac', 'socket');

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  space_id uuid NOT NULL REFERENCES spaces,
  gateway_device_id text NOT NULL,
  type device_type NOT NULL,
  name text NOT NULL,
  search_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  deleted_at timestamptz(3)
);
CREATE UNIQUE INDEX devices_gateway_device_id_unique ON devices (property_id, gateway_device_id)
  WHERE deleted_at IS NULL;
CREATE INDEX ON devices (property_id, gateway_device_id);
CREATE INDEX ON devices (space_id, type, id);

-- The gateway's last report for each piece of hardware, whether or not it is assigned to a space.
CREATE TABLE device_reports (
  property_id uuid NOT NULL REFERENCES properties,
  gateway_device_id text NOT NULL,
  type device_type NOT NULL,
  online boolean NOT NULL,
  state jsonb NOT NULL,
  battery_pct integer,
  rssi_dbm integer,
  energy_kwh double precision,
  slot_count integer,
  reported_at timestamptz(3) NOT NULL,
  -- For an offline device, the time at which it went offline.
  last_seen_at timestamptz(3),
  PRIMARY KEY (property_id, gateway_device_id)
);

CREATE TABLE gateways (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL UNIQUE REFERENCES properties,
  secret_hash text NOT NULL UNIQUE,
  public_key jsonb NOT NULL,
  software_version text,
  -- Identifies the open socket. Null while disconnected.
  connection_id uuid,
  -- The gateway's event outbox, and the last event committed from it.
  store_id uuid,
  last_event_sequence bigint NOT NULL DEFAULT 0,
  paired_at timestamptz(3) NOT NULL DEFAULT now(),
  last_seen_at timestamptz(3)
);

CREATE TABLE pairing_tokens (
  property_id uuid PRIMARY KEY REFERENCES properties,
  token_hash text NOT NULL UNIQUE,
  created_by uuid NOT NULL REFERENCES members,
  expires_at timestamptz(3) NOT NULL
);
`;
