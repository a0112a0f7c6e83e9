-- Instants are milliseconds since 1970, as they travel.
-- Every change takes the convoy's next revision, so "all after revision N" misses nothing.
CREATE TABLE convoys (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  leader_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  leader_id uuid NOT NULL,
  invite_code text NOT NULL UNIQUE,
  emergency_number text,
  route json,
  route_name text,
  route_revision integer,
  trail_id uuid,
  trail_length integer NOT NULL DEFAULT 0,
  revision integer NOT NULL DEFAULT 1,
  roster_revision integer NOT NULL DEFAULT 1,
  last_slot integer NOT NULL DEFAULT 0,
  created_at bigint NOT NULL,
  ended_at bigint
);
CREATE INDEX ON convoys (leader_user_id);

CREATE TABLE convoy_members (
  id uuid PRIMARY KEY,
  convoy_id uuid NOT NULL REFERENCES convoys ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  seat_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  slot integer NOT NULL,
  nickname text NOT NULL,
  vehicle_label text NOT NULL,
  status text NOT NULL DEFAULT 'present' CHECK (status IN ('present', 'left', 'removed')),
  revision integer NOT NULL,
  UNIQUE (convoy_id, slot)
);
CREATE INDEX ON convoy_members (user_id);

-- Apart from the members, so that a batch of positions never holds a lock that an SOS waits for.
CREATE TABLE convoy_positions (
  member_id uuid PRIMARY KEY REFERENCES convoy_members ON DELETE CASCADE,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  heading real,
  seen_at bigint NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE convoy_trail_points (
  convoy_id uuid NOT NULL REFERENCES convoys ON DELETE CASCADE,
  number integer NOT NULL,
  north integer NOT NULL,
  east integer NOT NULL,
  PRIMARY KEY (convoy_id, number)
);

CREATE TABLE sos_alerts (
  convoy_id uuid NOT NULL REFERENCES convoys ON DELETE CASCADE,
  id uuid NOT NULL,
  sender_id uuid NOT NULL REFERENCES convoy_members ON DELETE CASCADE,
  lat double precision,
  lon double precision,
  position_age_s integer NOT NULL,
  sent_at bigint NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'resolved')),
  seen_by integer[] NOT NULL DEFAULT '{}',
  revision integer NOT NULL,
  PRIMARY KEY (convoy_id, id)
);
CREATE INDEX ON sos_alerts (sender_id);

CREATE TABLE voice_messages (
  convoy_id uuid NOT NULL REFERENCES convoys ON DELETE CASCADE,
  id uuid NOT NULL,
  sender_id uuid NOT NULL REFERENCES convoy_members ON DELETE CASCADE,
  duration_s double precision NOT NULL,
  audio text NOT NULL,
  sent_at bigint NOT NULL,
  stored_at bigint NOT NULL,
  revision integer NOT NULL,
  PRIMARY KEY (convoy_id, id)
);
CREATE INDEX ON voice_messages (convoy_id, revision);
CREATE INDEX ON voice_messages (sender_id, stored_at);

CREATE TABLE voice_pieces (
  sender_id uuid NOT NULL REFERENCES convoy_members ON DELETE CASCADE,
  message_id uuid NOT NULL,
  number integer NOT NULL,
  audio text NOT NULL,
  PRIMARY KEY (sender_id, message_id, number)
);

-- A deleted account takes its seats with it, and the convoy must hear of that.
CREATE FUNCTION note_vanished_member() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE convoys SET revision = revision + 1, roster_revision = revision + 1 WHERE id = OLD.convoy_id;
  RETURN NULL;
END $$;
CREATE TRIGGER member_vanished AFTER DELETE ON convoy_members FOR EACH ROW EXECUTE FUNCTION note_vanished_member();
