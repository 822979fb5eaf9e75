export const OPERATIONS_MIGRATION = /* sql */ `
CREATE TYPE actor_type AS ENUM ('member', 'guest', 'system');
CREATE TYPE operation_result AS ENUM ('pending', 'done', 'failed');
CREATE TYPE operation_kind AS ENUM ('door_event', 'command', 'keycode', 'access', 'stay', 'outage', 'administration');

CREATE FUNCTION get_operation_kind(action text) RETURNS operation_kind
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
  WHEN action IN ('keypad_entry', 'wrong_code', 'manual_unlock', 'manual_lock', 'jam') THEN 'door_event'
  WHEN action IN ('lock', 'unlock', 'turn_on', 'turn_off', 'set_temperature') THEN 'command'
  WHEN action IN ('gateway_offline', 'gateway_online', 'device_offline', 'device_online') THEN 'outage'
  WHEN split_part(action, '_', 1) = 'keycode' THEN 'keycode'
  WHEN split_part(action, '_', 1) = 'access' THEN 'access'
  WHEN split_part(action, '_', 1) IN ('check', 'stay', 'early') THEN 'stay'
  ELSE 'administration'::operation_kind
END;

-- The id columns have no foreign keys: their targets are never hard-deleted, and each key would add a row lock per insert.
CREATE TABLE operations (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  property_id uuid NOT NULL,
  actor_type actor_type NOT NULL,
  actor_id uuid,
  action text NOT NULL,
  kind operation_kind NOT NULL GENERATED ALWAYS AS (get_operation_kind(action)) STORED,
  params jsonb NOT NULL DEFAULT '{}',
  device_id uuid,
  space_id uuid,
  stay_id uuid,
  keycode_id uuid,
  result operation_result NOT NULL,
  error text,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  -- Set when a pending operation finishes.
  finished_at timestamptz(3),
  -- A command's deadline.
  expires_at timestamptz(3),
  idempotency_key_hash text
);
CREATE UNIQUE INDEX ON operations (property_id, idempotency_key_hash) WHERE idempotency_key_hash IS NOT NULL;
CREATE INDEX ON operations (expires_at) WHERE result = 'pending' AND expires_at IS NOT NULL;

-- A page with at most one filter reads consecutive entries of one of these.
CREATE INDEX ON operations (property_id, at, id);
CREATE INDEX ON operations (property_id, actor_type, at, id);
CREATE INDEX ON operations (property_id, actor_id, at, id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON operations (property_id, device_id, at, id) WHERE device_id IS NOT NULL;
CREATE INDEX ON operations (property_id, space_id, at, id) WHERE space_id IS NOT NULL;
CREATE INDEX ON operations (property_id, stay_id, at, id) WHERE stay_id IS NOT NULL;
CREATE INDEX ON operations (property_id, result, at, id);
CREATE INDEX ON operations (property_id, kind, at, id);

-- A page with several filters merges one index-only scan of these for each kind, result and actor type.
CREATE INDEX ON operations (property_id, kind, result, actor_type, at, id);
CREATE INDEX ON operations (property_id, actor_id, kind, result, actor_type, at, id) INCLUDE (device_id, space_id)
  WHERE actor_id IS NOT NULL;
CREATE INDEX ON operations (property_id, device_id, kind, result, actor_type, at, id) INCLUDE (actor_id, space_id)
  WHERE device_id IS NOT NULL;
CREATE INDEX ON operations (property_id, space_id, kind, result, actor_type, at, id) INCLUDE (actor_id, device_id)
  WHERE space_id IS NOT NULL;

-- The operations that start or end an outage, by device. The property id stands for the gateway.
CREATE INDEX ON operations (coalesce(device_id, property_id), at, id) INCLUDE (property_id, device_id, space_id, action)
  WHERE kind = 'outage' OR action IN ('gateway_pair', 'device_delete');

CREATE FUNCTION reject_operation_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  -- kind is generated after BEFORE triggers run, so it is null in NEW.
  ignored_columns CONSTANT text[] := ARRAY['result', 'error', 'finished_at', 'kind'];
BEGIN
  IF TG_OP = 'UPDATE' THEN
    IF OLD.result = 'pending' AND NEW.result <> 'pending'
      AND to_jsonb(NEW) - ignored_columns = to_jsonb(OLD) - ignored_columns THEN
      RETURN NEW;
    END IF;
  END IF;
  RAISE EXCEPTION 'operations is append-only: this % is not allowed', TG_OP;
END
$$;
CREATE TRIGGER operations_append_only BEFORE UPDATE OR DELETE ON operations
  FOR EACH ROW EXECUTE FUNCTION reject_operation_change();
CREATE TRIGGER operations_no_truncate BEFORE TRUNCATE ON operations
  FOR EACH STATEMENT EXECUTE FUNCTION reject_operation_change();
`;
