export const ACCOUNTS_MIGRATION = /* sql */ `
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Sorts "2" before "10".
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

-- Names are schema-qualified because pg_restore evaluates this with an empty search_path.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN lower(public.unaccent('public.unaccent', value) COLLATE public.natural_order) COLLATE "default";

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL,
  password_hash text,
  -- Set by create-admin. An active admin of any property may create properties too.
  can_create_property boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  predecessor_hash text
);
CREATE INDEX ON refresh_tokens (session_id);

CREATE TABLE properties (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  time_zone text NOT NULL,
  country_code text,
  standard_check_in text NOT NULL,
  check_out text NOT NULL,
  early_window_minutes integer NOT NULL DEFAULT 60,
  guest_min_temperature_c double precision NOT NULL DEFAULT 16,
  guest_max_temperature_c double precision NOT NULL DEFAULT 30,
  daily_baseline_kwh double precision,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);

CREATE TYPE member_role AS ENUM ('admin', 'staff');
CREATE TYPE invitation_delivery AS ENUM ('queued', 'sent', 'not_configured', 'rejected', 'unavailable');

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  -- Null until the invitation is accepted, and after erasure.
  user_id uuid REFERENCES users,
  role member_role NOT NULL,
  name text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Null until the invitation is accepted.
  joined_at timestamptz(3),
  -- These three are set only while the invitation is open.
  invited_email text,
  invited_at timestamptz(3),
  invitation_delivery invitation_delivery,
  deletion_requested_at timestamptz(3),
  erased_at timestamptz(3),
  CONSTRAINT members_user_unique UNIQUE (user_id, property_id)
);
CREATE UNIQUE INDEX ON members (property_id, invited_email);

-- A single-use link that either sets a user's password or accepts a member's invitation.
CREATE TABLE account_links (
  token_hash text PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  member_id uuid REFERENCES members,
  expires_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(user_id, member_id) = 1)
);
CREATE INDEX ON account_links (user_id);
CREATE INDEX ON account_links (member_id);
`;
