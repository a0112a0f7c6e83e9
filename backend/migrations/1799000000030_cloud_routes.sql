-- A deleted route leaves its row, with no JSON, so that phones can tell a deletion from a restored backup.
CREATE TABLE cloud_routes (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version double precision NOT NULL,
  json text,
  stored_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, id)
);
