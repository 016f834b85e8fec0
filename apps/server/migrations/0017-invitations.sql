-- A row stays after it closes, so that a listing invites each renter once.
CREATE TABLE invitation (
  listing_id uuid NOT NULL REFERENCES listing,
  renter_id uuid NOT NULL REFERENCES "user",
  is_open boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (listing_id, renter_id)
);
CREATE INDEX ON invitation (renter_id);
