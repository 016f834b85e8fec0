CREATE TABLE city (
  id integer PRIMARY KEY,
  name text NOT NULL,
  region text NOT NULL,
  country text NOT NULL,
  time_zone text NOT NULL,
  population integer NOT NULL
);

-- One row for each spelling of a city. The C collation lets the primary key serve prefix searches.
CREATE TABLE city_name (
  country text NOT NULL,
  search_key text COLLATE "C" NOT NULL,
  city_id integer NOT NULL,
  weight integer NOT NULL,
  PRIMARY KEY (country, search_key, city_id) INCLUDE (weight)
);
