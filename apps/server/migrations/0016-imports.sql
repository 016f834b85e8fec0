CREATE TABLE listing_import (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES "user",
  file_name text NOT NULL,
  pending_count integer NOT NULL CHECK (pending_count >= 0),
  created_count integer NOT NULL,
  updated_count integer NOT NULL,
  problems jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON listing_import (owner_id, created_at);

-- Rows that wait to be written. The transaction that writes a batch also deletes it.
CREATE TABLE import_batch (
  import_id uuid NOT NULL REFERENCES listing_import ON DELETE CASCADE,
  batch_index integer NOT NULL,
  rows json NOT NULL,
  PRIMARY KEY (import_id, batch_index)
);

-- The import that last wrote a listing, and the owner's own reference for it.
CREATE TABLE imported_listing (
  listing_id uuid PRIMARY KEY REFERENCES listing ON DELETE CASCADE,
  import_id uuid NOT NULL REFERENCES listing_import ON DELETE CASCADE,
  owner_id uuid NOT NULL,
  reference text,
  UNIQUE (owner_id, reference)
);
CREATE INDEX ON imported_listing (import_id);
