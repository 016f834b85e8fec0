CREATE TABLE "user" (
  id uuid PRIMARY KEY,
  role text NOT NULL CHECK (role IN ('renter', 'professional', 'verifier')),
  email text NOT NULL CHECK (email = lower(btrim(email))),
  display_name text NOT NULL,
  language text NOT NULL,
  password_hash text,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz
);
CREATE UNIQUE INDEX user_email_key ON "user" (email) WHERE deleted_at IS NULL;

CREATE TABLE email_code (
  email text NOT NULL,
  purpose text NOT NULL,
  code_hash text NOT NULL,
  failed_attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, purpose)
);

CREATE TABLE session (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES "user",
  sign_in_method text NOT NULL CHECK (sign_in_method IN ('code', 'password')),
  device_name text NOT NULL,
  access_token_hash text NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_token_hash text NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL,
  previous_refresh_token_hash text UNIQUE,
  created_at timestamptz NOT NULL,
  refreshed_at timestamptz NOT NULL
);
CREATE INDEX ON session (user_id);

CREATE TABLE rate_limit (
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
