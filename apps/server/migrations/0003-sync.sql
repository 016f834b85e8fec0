-- Holds one row. A new epoch makes every phone discard its records and pull them again.
CREATE TABLE sync_epoch (epoch uuid PRIMARY KEY);
INSERT INTO sync_epoch VALUES (gen_random_uuid());

CREATE TABLE sync_counter (
  user_id uuid PRIMARY KEY,
  version bigint NOT NULL
);

-- A record keeps only its latest version, so the log grows with the number of records, not of writes.
CREATE TABLE sync_change (
  user_id uuid NOT NULL,
  collection text NOT NULL,
  record_id uuid NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, collection, record_id),
  UNIQUE (user_id, version)
);
