-- What each weather source last said, so that a node that starts while the source is down still has it.
CREATE TABLE weather_snapshots (
  source text PRIMARY KEY,
  checked_at timestamptz NOT NULL,
  content json NOT NULL
);
