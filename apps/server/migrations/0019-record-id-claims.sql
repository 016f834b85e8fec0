-- The input that created a record with a client-generated id, so that a retry with other values can be refused.
-- user_id has no foreign key, whose lock would come before the user's lock and could deadlock with it.
CREATE TABLE record_id_claim (
  user_id uuid NOT NULL,
  record_id uuid NOT NULL,
  input_hash text NOT NULL,
  PRIMARY KEY (user_id, record_id)
);
