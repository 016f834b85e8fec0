CREATE INDEX ON city (country, population);
CREATE INDEX suspended_user ON "user" (id) WHERE suspended_at IS NOT NULL;
CREATE INDEX ON lease (listing_id);

-- `currency` is last because PostgreSQL is slower to read the columns that follow one of variable length.
DROP INDEX listing_by_date;
CREATE INDEX listing_by_date
  ON listing (city_id, available_from, rent, id, beds, furnished, pets_allowed, currency) WHERE status = 'active';
