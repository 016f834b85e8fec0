CREATE TABLE notification (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES "user",
  type text NOT NULL,
  subject text NOT NULL,
  path text NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX ON notification (user_id);
CREATE INDEX ON notification (user_id, path) WHERE read_at IS NULL;
CREATE INDEX ON notification (created_at);
-- All messages of a thread share one notification.
CREATE UNIQUE INDEX notification_message_key ON notification (user_id, path) WHERE type = 'message';

CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES "user",
  disabled_categories text[] NOT NULL
);

-- A token belongs to a session, so every way of ending the session stops its pushes.
CREATE TABLE push_token (
  token text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES session ON DELETE CASCADE
);

-- The threads that a user has had an email about and has not read since.
CREATE TABLE emailed_thread (
  user_id uuid NOT NULL REFERENCES "user",
  path text NOT NULL,
  PRIMARY KEY (user_id, path)
);
