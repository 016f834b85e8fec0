CREATE TABLE verification (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES "user",
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'revoked')),
  legal_name text NOT NULL,
  id_doc_file_id uuid NOT NULL,
  selfie_file_id uuid NOT NULL,
  licence_number text NOT NULL,
  licence_region text NOT NULL,
  licence_file_id uuid NOT NULL,
  -- The licence number, and all searchable text, without letter case, accents and punctuation.
  licence_key text NOT NULL,
  search_key text NOT NULL,
  reason text,
  reviewed_by uuid REFERENCES "user",
  reviewed_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((reason IS NOT NULL) = (status IN ('rejected', 'revoked')))
);
CREATE INDEX ON verification (user_id);
CREATE INDEX ON verification (licence_key);
CREATE INDEX ON verification (status, created_at, id);
CREATE UNIQUE INDEX verification_current_key ON verification (user_id) WHERE status IN ('pending', 'approved');

-- The professionals whose verification is approved. Active listings reference this table.
CREATE TABLE verified_professional (user_id uuid PRIMARY KEY REFERENCES "user");
