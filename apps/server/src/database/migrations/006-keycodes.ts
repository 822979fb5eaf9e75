export const KEYCODES_MIGRATION = /* sql */ `
CREATE TYPE keycode_status AS ENUM ('active', 'revoked', 'expired');

CREATE TABLE keycodes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  stay_id uuid NOT NULL REFERENCES stays,
  space_ids uuid[] NOT NULL,
  channels text[] NOT NULL,
  code_hash text NOT NULL,
  last2 text NOT NULL,
  -- A JWE that only the gateway can decrypt. Deleted when the gateway acknowledges it.
  encrypted_code text,
  valid_from timestamptz(3) NOT NULL,
  valid_to timestamptz(3) NOT NULL,
  status keycode_status NOT NULL DEFAULT 'active',
  revocation_requested_at timestamptz(3),
  -- True while the keycode is active or any lock may still hold it. Its digits stay reserved until then.
  is_in_use boolean NOT NULL DEFAULT true,
  issued_by uuid NOT NULL REFERENCES members,
  issued_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  idempotency_key_hash text,
  CHECK (valid_from < valid_to)
);
CREATE UNIQUE INDEX ON keycodes (property_id, code_hash) WHERE is_in_use;
CREATE UNIQUE INDEX keycodes_idempotency_key_unique ON keycodes (property_id, idempotency_key_hash)
  WHERE idempotency_key_hash IS NOT NULL;
CREATE INDEX ON keycodes (stay_id);
CREATE INDEX ON keycodes (property_id, issued_at, id);
CREATE INDEX ON keycodes (valid_to) WHERE status = 'active' AND revocation_requested_at IS NULL;

CREATE TYPE lock_sync_target AS ENUM ('present', 'suspended', 'absent');
CREATE TYPE lock_sync_status AS ENUM ('scheduled', 'pending', 'confirmed', 'suspended', 'removing', 'removed', 'failed');
CREATE TYPE lock_sync_error AS ENUM ('no_free_slot', 'refused', 'code_missing', 'slot_unknown');

-- One keycode on one physical lock. The key is the hardware id, which survives deleting and re-adding the device.
CREATE TABLE lock_syncs (
  keycode_id uuid NOT NULL REFERENCES keycodes,
  gateway_device_id text NOT NULL,
  device_id uuid NOT NULL REFERENCES devices,
  -- The desired state. version increments with each change to it.
  target lock_sync_target NOT NULL,
  valid_from timestamptz(3) NOT NULL,
  valid_to timestamptz(3) NOT NULL,
  version integer NOT NULL,
  -- The last known state.
  status lock_sync_status NOT NULL,
  error lock_sync_error,
  status_changed_at timestamptz(3) NOT NULL,
  slot_index integer,
  -- An earlier gateway may have written the code without reporting the slot. Set at each pairing.
  is_slot_unknown boolean NOT NULL DEFAULT false,
  is_installed boolean NOT NULL DEFAULT false,
  pending_operation_id bigint,
  PRIMARY KEY (keycode_id, gateway_device_id)
);
CREATE INDEX ON lock_syncs (device_id) WHERE status <> 'removed';
CREATE INDEX ON lock_syncs (status_changed_at) WHERE status IN ('pending', 'removing', 'failed', 'suspended');
`;
