-- A renter's report about a listing or its professional.
CREATE TABLE report (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES "user",
  professional_id uuid NOT NULL REFERENCES "user",
  listing_id uuid NOT NULL REFERENCES listing ON DELETE CASCADE,
  -- The title when it was reported, since the professional can edit the listing afterwards.
  listing_title text NOT NULL,
  subject text NOT NULL CHECK (subject IN ('listing', 'professional')),
  reason text NOT NULL,
  details text NOT NULL,
  search_key text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'dismissed', 'upheld')),
  reviewed_by uuid REFERENCES "user",
  reviewed_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((reviewed_at IS NULL) = (status = 'open'))
);
CREATE INDEX ON report (created_at, id) WHERE status = 'open';
CREATE INDEX ON report (reporter_id);
CREATE INDEX ON report (professional_id);
CREATE INDEX ON report (listing_id);
CREATE UNIQUE INDEX report_open_key ON report (reporter_id, listing_id, subject) WHERE status = 'open';
