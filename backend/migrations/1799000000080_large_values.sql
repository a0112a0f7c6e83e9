-- Watched leaderboards ask for the end time four times a second, which must not unpack the whole course.
ALTER TABLE events ADD COLUMN ends_at bigint GENERATED ALWAYS AS ((plan->'endsAt')::bigint) STORED;

-- LZ4 packs a long route several times faster than the default. Not every build of PostgreSQL has it.
DO $$ BEGIN
  IF EXISTS (SELECT FROM pg_settings WHERE name = 'default_toast_compression' AND 'lz4' = ANY(enumvals)) THEN
    EXECUTE 'ALTER TABLE cloud_routes ALTER COLUMN json SET COMPRESSION lz4';
    EXECUTE 'ALTER TABLE convoys ALTER COLUMN route SET COMPRESSION lz4';
    EXECUTE 'ALTER TABLE events ALTER COLUMN plan SET COMPRESSION lz4';
  END IF;
END $$;
