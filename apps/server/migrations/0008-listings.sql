CREATE TABLE photo (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES "user",
  thumbhash text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON photo (owner_id);

CREATE TABLE listing (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES "user",
  status text NOT NULL CHECK (status IN ('draft', 'active', 'let', 'archived')),
  title text NOT NULL,
  description text NOT NULL,
  city_id integer NOT NULL REFERENCES city,
  district text NOT NULL,
  address_line text NOT NULL,
  rent bigint NOT NULL CHECK (rent > 0),
  currency text COLLATE "C" NOT NULL,
  deposit bigint NOT NULL CHECK (deposit >= 0),
  fees jsonb NOT NULL,
  beds smallint NOT NULL CHECK (beds >= 0),
  baths double precision NOT NULL,
  size_m2 double precision,
  furnished boolean NOT NULL,
  pets_allowed boolean NOT NULL,
  available_from date NOT NULL,
  amenities text[] NOT NULL,
  building jsonb NOT NULL,
  photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) <= 20),
  cover_thumbhash text,
  published_at timestamptz,
  updated_at timestamptz NOT NULL,
  -- Makes PostgreSQL refuse an active listing whose owner is not verified.
  active_owner_id uuid GENERATED ALWAYS AS (CASE WHEN status = 'active' THEN owner_id END) STORED
    REFERENCES verified_professional
);
CREATE INDEX ON listing (owner_id);
CREATE INDEX ON listing (active_owner_id) WHERE active_owner_id IS NOT NULL;
CREATE INDEX ON listing USING gin (photo_ids);

-- Renters who applied to or wrote about a listing. They sync it, and can read it in any status.
CREATE TABLE listing_reader (
  listing_id uuid NOT NULL REFERENCES listing,
  user_id uuid NOT NULL REFERENCES "user",
  PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX ON listing_reader (user_id);

-- Renters who saved a listing or were invited. They sync only its preview.
CREATE TABLE listing_follower (
  listing_id uuid NOT NULL REFERENCES listing,
  user_id uuid NOT NULL REFERENCES "user",
  PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX ON listing_follower (user_id);
