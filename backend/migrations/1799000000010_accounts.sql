-- A guest has a device id and no address; an account has an address and no device id.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  device_id uuid UNIQUE,
  device_secret_hash text,
  display_name text NOT NULL DEFAULT '',
  language text NOT NULL,
  premium_until timestamptz,
  trial_started_at timestamptz,
  events_created integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((email IS NULL) <> (device_id IS NULL))
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE purchases (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON purchases (user_id);

-- What a deleted account had used up, so that signing up again does not give it back.
CREATE TABLE spent_offers (
  email_hash text PRIMARY KEY,
  trial_started_at timestamptz,
  events_created integer NOT NULL
);

CREATE UNLOGGED TABLE rate_counts (
  key text PRIMARY KEY,
  hits integer NOT NULL,
  resets_at timestamptz NOT NULL
);
