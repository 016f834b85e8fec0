CREATE TABLE condition_report (
  id uuid PRIMARY KEY,
  tenancy_id uuid NOT NULL REFERENCES tenancy,
  kind text NOT NULL CHECK (kind IN ('move_in', 'move_out')),
  renter_id uuid NOT NULL REFERENCES "user",
  owner_id uuid NOT NULL REFERENCES "user",
  author_id uuid NOT NULL CHECK (author_id IN (renter_id, owner_id)),
  revision integer NOT NULL,
  -- Everything that the parties confirm: rooms with their notes, remarks and photo ids.
  rooms jsonb NOT NULL,
  renter_confirmed_at timestamptz,
  owner_confirmed_at timestamptz,
  renter_document_id uuid REFERENCES document ON DELETE RESTRICT,
  owner_document_id uuid REFERENCES document ON DELETE RESTRICT,
  created_at timestamptz NOT NULL,
  UNIQUE (tenancy_id, kind),
  CHECK (num_nonnulls(renter_document_id, owner_document_id) = 0 OR num_nulls(renter_confirmed_at, owner_confirmed_at) = 0)
);
CREATE INDEX ON condition_report (renter_id);
CREATE INDEX ON condition_report (owner_id);
CREATE INDEX ON condition_report (renter_document_id);
CREATE INDEX ON condition_report (owner_document_id);
