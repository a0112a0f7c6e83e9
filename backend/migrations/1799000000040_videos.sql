CREATE TABLE videos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The file's name in its URL.
  secret text NOT NULL UNIQUE,
  -- An erased video keeps its empty row, so that it still counts towards the day's limit.
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'rendering', 'done', 'failed', 'erased')),
  progress real NOT NULL DEFAULT 0,
  -- Not jsonb, which refuses some characters that a name may hold.
  trip json,
  problem jsonb,
  file bytea,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Uncompressed, so that a range can be read without the rest.
ALTER TABLE videos ALTER COLUMN file SET STORAGE EXTERNAL;

CREATE INDEX ON videos (owner_id, created_at);
CREATE INDEX ON videos (status) WHERE status IN ('queued', 'rendering');
