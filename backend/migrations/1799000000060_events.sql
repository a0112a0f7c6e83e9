-- Times are milliseconds since 1970, as phones give them: a score's id and a time slip depend on the exact number.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  organiser_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  free boolean NOT NULL,
  version integer NOT NULL DEFAULT 1,
  -- Checkpoints, stages, zones, categories and penalties are checked, versioned and read as one.
  plan jsonb NOT NULL,
  targets jsonb NOT NULL,
  finished_at bigint,
  spectators boolean NOT NULL DEFAULT false,
  slip_secret uuid NOT NULL DEFAULT gen_random_uuid(),
  last_number integer NOT NULL DEFAULT 0
);
CREATE INDEX ON events (organiser_id);

CREATE TABLE event_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  -- Not unique with the event: a guest who signs in keeps their entry even if the account has one.
  competitor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  number integer NOT NULL,
  driver_name text NOT NULL,
  vehicle_label text NOT NULL,
  category_id uuid NOT NULL,
  course_version integer NOT NULL DEFAULT 0,
  has_map boolean NOT NULL DEFAULT false,
  synced_at bigint,
  finished_at bigint,
  -- The spans of time in which a rescore has replaced the phone's scores.
  rescored jsonb NOT NULL DEFAULT '[]',
  tally jsonb NOT NULL,
  -- Goes up with every change that the leaderboard shows.
  revision integer NOT NULL DEFAULT 0,
  UNIQUE (event_id, number)
);
CREATE INDEX ON event_entries (competitor_id);

CREATE TABLE event_scores (
  entry_id uuid NOT NULL REFERENCES event_entries ON DELETE CASCADE,
  id uuid NOT NULL,
  type text NOT NULL,
  target_id uuid NOT NULL,
  at bigint NOT NULL,
  course_version integer NOT NULL,
  started_at bigint,
  credit_m double precision,
  broken boolean,
  left_at bigint,
  PRIMARY KEY (entry_id, id)
);

CREATE TABLE event_rulings (
  entry_id uuid NOT NULL REFERENCES event_entries ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL,
  points integer,
  score_id uuid,
  reason text NOT NULL,
  at bigint NOT NULL,
  PRIMARY KEY (entry_id, id)
);

CREATE TABLE event_traces (
  entry_id uuid NOT NULL REFERENCES event_entries ON DELETE CASCADE,
  began_at bigint NOT NULL,
  point_count integer NOT NULL,
  points bytea NOT NULL,
  PRIMARY KEY (entry_id, began_at)
);
