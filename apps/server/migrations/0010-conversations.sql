CREATE TABLE conversation (
  id uuid PRIMARY KEY,
  listing_id uuid NOT NULL REFERENCES listing,
  renter_id uuid NOT NULL REFERENCES "user",
  owner_id uuid NOT NULL REFERENCES "user",
  issue_title text,
  issue_status text CHECK (issue_status IN ('open', 'resolved')),
  is_issue boolean NOT NULL GENERATED ALWAYS AS (issue_status IS NOT NULL) STORED,
  is_urgent boolean NOT NULL DEFAULT false,
  CHECK ((issue_title IS NULL) = (issue_status IS NULL))
);
CREATE UNIQUE INDEX conversation_general_key ON conversation (listing_id, renter_id) WHERE NOT is_issue;
CREATE INDEX ON conversation (listing_id);
CREATE INDEX ON conversation (renter_id);
CREATE INDEX ON conversation (owner_id);

CREATE TABLE message (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversation,
  sequence integer NOT NULL,
  sender_id uuid REFERENCES "user",
  text text NOT NULL DEFAULT '',
  -- Each party has its own document and may delete it, so these are not foreign keys.
  sender_document_id uuid,
  recipient_document_id uuid,
  event text,
  event_path text,
  sent_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (conversation_id, sequence),
  CHECK ((sender_id IS NULL) = (event IS NOT NULL)),
  CHECK ((sender_document_id IS NULL) = (recipient_document_id IS NULL)),
  CHECK (text <> '' OR sender_document_id IS NOT NULL OR event IS NOT NULL)
);
CREATE INDEX message_unread_index ON message (conversation_id, sender_id) WHERE read_at IS NULL AND sender_id IS NOT NULL;
CREATE INDEX ON message (sender_document_id) WHERE sender_document_id IS NOT NULL;
