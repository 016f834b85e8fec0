CREATE TABLE search_preference (
  id uuid PRIMARY KEY REFERENCES "user",
  city_id integer NOT NULL REFERENCES city,
  max_rent bigint NOT NULL CHECK (max_rent > 0),
  currency text COLLATE "C" NOT NULL,
  min_beds smallint NOT NULL,
  move_in date NOT NULL,
  pets boolean NOT NULL,
  furnished text NOT NULL CHECK (furnished IN ('any', 'yes', 'no')),
  is_discoverable boolean NOT NULL DEFAULT false,
  -- Makes the id of the renter's anonymous summary impossible to derive from their user id.
  summary_salt uuid NOT NULL DEFAULT gen_random_uuid(),
  -- False from signing a lease until the next save. Alerts and invitations pause meanwhile.
  is_searching boolean NOT NULL DEFAULT true
);
CREATE INDEX ON search_preference (city_id, currency, max_rent);

-- The first two hold every column that the match rules read, so that ranking never visits the table.
CREATE INDEX listing_by_date
  ON listing (city_id, currency, available_from, rent, id, beds, furnished, pets_allowed) WHERE status = 'active';
-- Every rent is positive. The predicate keeps the scans of single dates, which do not state it, off this index:
-- PostgreSQL estimates the same cost for both, and this one would read the whole city for each date.
CREATE INDEX listing_by_rent ON listing (city_id, currency, rent, id, available_from, beds, furnished, pets_allowed)
  WHERE status = 'active' AND rent > 0;
CREATE INDEX listing_by_beds ON listing (city_id, currency, beds, rent) WHERE status = 'active';

CREATE TABLE listing_mark (
  user_id uuid NOT NULL REFERENCES "user",
  listing_id uuid NOT NULL REFERENCES listing,
  kind text NOT NULL CHECK (kind IN ('saved', 'hidden')),
  rent bigint NOT NULL,
  currency text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, listing_id)
);
CREATE INDEX ON listing_mark (listing_id);

-- The primary key keeps a listing from alerting the same renter twice.
CREATE TABLE listing_alert (
  user_id uuid NOT NULL REFERENCES "user",
  listing_id uuid NOT NULL REFERENCES listing,
  is_sent boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, listing_id)
);
CREATE INDEX ON listing_alert (listing_id);
CREATE INDEX ON listing_alert (user_id) WHERE NOT is_sent;
