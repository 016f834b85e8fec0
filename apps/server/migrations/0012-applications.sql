CREATE TABLE application (
  id uuid PRIMARY KEY,
  listing_id uuid NOT NULL REFERENCES listing,
  renter_id uuid NOT NULL REFERENCES "user",
  owner_id uuid NOT NULL REFERENCES "user",
  status text NOT NULL
    CHECK (status IN ('draft', 'submitted', 'shortlisted', 'declined', 'offered', 'withdrawn', 'leased')),
  renter_name text NOT NULL,
  move_in date NOT NULL,
  profile_snapshot jsonb,
  comparable_income bigint,
  -- The id, name and category of each attached document, as they were when it was attached.
  documents jsonb NOT NULL,
  decline_reason text CHECK (decline_reason IN ('not_selected', 'listing_closed')),
  -- The owner can read an application only once this is set.
  submitted_at timestamptz,
  viewed_at timestamptz,
  shortlisted_at timestamptz,
  offered_at timestamptz,
  closed_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK ((decline_reason IS NOT NULL) = (status = 'declined')),
  CHECK ((closed_at IS NOT NULL) = (status IN ('declined', 'withdrawn', 'leased')))
);
CREATE INDEX ON application (listing_id);
CREATE INDEX ON application (renter_id);
CREATE UNIQUE INDEX application_open_key ON application (listing_id, renter_id) WHERE closed_at IS NULL;

-- Kept apart from the application, so that no query for the renter can return it.
CREATE TABLE application_note (
  id uuid PRIMARY KEY REFERENCES application,
  owner_id uuid NOT NULL REFERENCES "user",
  text text NOT NULL
);
CREATE INDEX ON application_note (owner_id);
