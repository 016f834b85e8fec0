CREATE TABLE viewing_slot (
  id uuid PRIMARY KEY,
  listing_id uuid NOT NULL REFERENCES listing,
  owner_id uuid NOT NULL REFERENCES "user",
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  time_zone text NOT NULL,
  video_url text NOT NULL,
  capacity smallint NOT NULL,
  booked_count smallint NOT NULL CHECK (booked_count BETWEEN 0 AND capacity),
  is_cancelled boolean NOT NULL
);
CREATE INDEX ON viewing_slot (listing_id, starts_at);
CREATE INDEX ON viewing_slot (starts_at);

CREATE TABLE viewing (
  id uuid PRIMARY KEY,
  slot_id uuid NOT NULL REFERENCES viewing_slot,
  renter_id uuid NOT NULL REFERENCES "user",
  status text NOT NULL CHECK (status IN ('booked', 'cancelled')),
  renter_name text NOT NULL,
  listing_title text NOT NULL,
  address text NOT NULL,
  -- The calendar file's SEQUENCE. A calendar replaces an event only with a higher one.
  revision integer NOT NULL DEFAULT 0,
  is_reminded boolean NOT NULL DEFAULT false
);
CREATE INDEX ON viewing (slot_id);
CREATE INDEX ON viewing (renter_id);
CREATE UNIQUE INDEX viewing_booked_key ON viewing (slot_id, renter_id) WHERE status = 'booked';
