export const OPERATION_CHAIN_MIGRATION = /* sql */ `
-- The signing queue. A row commits with the operation's result, so neither commit order nor a long wait can hide it.
CREATE TABLE unsigned_operations (
  property_id uuid NOT NULL,
  operation_id bigint NOT NULL,
  PRIMARY KEY (property_id, operation_id)
);

CREATE FUNCTION enqueue_finished_operations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unsigned_operations
  SELECT property_id, id FROM written_operations WHERE result <> 'pending'
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
CREATE TRIGGER operations_enqueue_inserted AFTER INSERT ON operations
  REFERENCING NEW TABLE AS written_operations FOR EACH STATEMENT EXECUTE FUNCTION enqueue_finished_operations();
CREATE TRIGGER operations_enqueue_updated AFTER UPDATE ON operations
  REFERENCING NEW TABLE AS written_operations FOR EACH STATEMENT EXECUTE FUNCTION enqueue_finished_operations();

CREATE TABLE chain_entries (
  property_id uuid NOT NULL,
  -- The signing order, from 1 and without gaps.
  sequence integer NOT NULL,
  operation_id bigint NOT NULL,
  -- Identifies an operation that was removed together with its entry.
  previous_operation_id bigint,
  signature bytea NOT NULL,
  PRIMARY KEY (property_id, sequence)
);

CREATE FUNCTION reject_chain_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'chain_entries is append-only: % is not allowed', TG_OP;
END
$$;
CREATE TRIGGER chain_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON chain_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_chain_change();

-- A signed copy of each chain's newest entry. Without it, a chain that lost its end would still be valid.
CREATE TABLE chain_heads (
  property_id uuid PRIMARY KEY,
  sequence integer NOT NULL,
  operation_id bigint,
  signature bytea NOT NULL,
  head_signature bytea NOT NULL
);

CREATE TYPE chain_violation AS ENUM ('altered', 'removed');

CREATE TABLE chain_verifications (
  property_id uuid PRIMARY KEY REFERENCES properties,
  -- The run that is requested or in progress. Another process restarts it once the lease expires.
  requested_at timestamptz(3),
  lease_expires_at timestamptz(3),
  progress double precision NOT NULL DEFAULT 0,
  -- The last result.
  verified_at timestamptz(3),
  checked_count integer NOT NULL DEFAULT 0,
  invalid_count integer NOT NULL DEFAULT 0,
  violation chain_violation,
  first_invalid_operation_id bigint,
  preceding_operation_id bigint,
  -- The head at the last valid result. Every later chain must contain it.
  checkpoint_sequence integer NOT NULL DEFAULT 0,
  checkpoint_signature bytea NOT NULL DEFAULT ''
);
CREATE INDEX ON chain_verifications (requested_at) WHERE requested_at IS NOT NULL;
`;
