-- Up Migration

-- One for each key. An erased key keeps its container, so that it stays retired.
CREATE TABLE containers (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key_hash bytea NOT NULL UNIQUE,
  retired boolean NOT NULL DEFAULT false,
  row_count integer NOT NULL DEFAULT 0,
  push_count bigint NOT NULL DEFAULT 0,
  last_stamp bigint NOT NULL DEFAULT 0,
  last_mark text
);

-- No foreign keys below: containers are never deleted, and the check would run for every row.
CREATE TABLE sealed_rows (
  container bigint NOT NULL,
  -- The pull cursor: milliseconds since 1970, rising in commit order within a container.
  stamp bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  -- "C" compares bytewise, as the app does, whatever the database's locale.
  rev text COLLATE "C" NOT NULL,
  kind text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  sealed bytea NOT NULL,
  PRIMARY KEY (container, id, kind),
  UNIQUE (container, stamp)
);

-- One for each recent push. A restored backup lacks the marks of the pushes that it lost.
CREATE TABLE marks (
  container bigint NOT NULL,
  push_number bigint NOT NULL,
  mark text NOT NULL,
  PRIMARY KEY (container, push_number)
);
