-- A signed upload URL that has been issued and not yet confirmed.
CREATE TABLE upload (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES "user",
  created_at timestamptz NOT NULL
);
CREATE INDEX ON upload (owner_id);

CREATE TABLE document (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES "user",
  category text NOT NULL CHECK (category IN ('id', 'income', 'reference', 'lease', 'other')),
  name text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  page_count integer NOT NULL CHECK (page_count > 0),
  -- False for a copy that another party or the server put here.
  counts_toward_quota boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON document (owner_id);

-- Temporary access to a document. The foreign key blocks the document's deletion while a grant exists.
CREATE TABLE document_grant (
  document_id uuid NOT NULL REFERENCES document ON DELETE RESTRICT,
  reason text NOT NULL CHECK (reason IN ('application', 'verification')),
  -- The id of the application or verification.
  source_id uuid NOT NULL,
  -- Null grants access to every verifier.
  grantee_id uuid REFERENCES "user",
  -- The grantee's name and the listing's title when the access was granted.
  grantee_name text,
  listing_title text,
  open_count integer NOT NULL,
  -- ISO instants, newest first.
  recent_openings text[] NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (document_id, source_id),
  CHECK ((grantee_id IS NULL) = (reason = 'verification'))
);
CREATE INDEX ON document_grant (source_id);
CREATE INDEX ON document_grant (grantee_id);
