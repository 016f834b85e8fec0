CREATE TABLE lease (
  id uuid PRIMARY KEY,
  application_id uuid NOT NULL REFERENCES application,
  previous_lease_id uuid REFERENCES lease,
  listing_id uuid NOT NULL REFERENCES listing,
  renter_id uuid NOT NULL REFERENCES "user",
  owner_id uuid NOT NULL REFERENCES "user",
  status text NOT NULL CHECK (status IN ('sent', 'signed_by_renter', 'fully_signed', 'void')),
  renter_name text NOT NULL,
  owner_name text NOT NULL,
  address text NOT NULL,
  time_zone text NOT NULL,
  start_date date NOT NULL,
  end_date date CHECK (end_date > start_date),
  rent bigint NOT NULL CHECK (rent > 0),
  currency text NOT NULL,
  due_day smallint NOT NULL CHECK (due_day BETWEEN 1 AND 28),
  deposit bigint NOT NULL CHECK (deposit >= 0),
  fees jsonb NOT NULL,
  occupants integer,
  additional_terms text NOT NULL,
  -- No foreign key: the owner can delete a template, and the lease keeps its own text.
  template_id uuid,
  locale text NOT NULL,
  body text NOT NULL CHECK (length(body) <= 100000),
  text_hash text NOT NULL,
  sent_at timestamptz NOT NULL,
  renter_viewed_at timestamptz,
  owner_viewed_at timestamptz,
  voided_at timestamptz,
  renter_document_id uuid REFERENCES document ON DELETE RESTRICT,
  owner_document_id uuid REFERENCES document ON DELETE RESTRICT,
  UNIQUE (id, text_hash),
  CHECK ((voided_at IS NOT NULL) = (status = 'void'))
);
CREATE INDEX ON lease (application_id);
CREATE INDEX ON lease (renter_id);
CREATE INDEX ON lease (owner_id);
CREATE INDEX ON lease (renter_document_id);
CREATE INDEX ON lease (owner_document_id);
CREATE UNIQUE INDEX lease_renewal_key ON lease (previous_lease_id) WHERE status <> 'void';
CREATE UNIQUE INDEX lease_pending_key ON lease (listing_id) WHERE status IN ('sent', 'signed_by_renter');

-- The evidence of one signing. It copies what can change later, such as the email address and the drawing.
CREATE TABLE lease_signature (
  lease_id uuid NOT NULL,
  party text NOT NULL CHECK (party IN ('renter', 'owner')),
  signer_id uuid NOT NULL REFERENCES "user",
  name text NOT NULL,
  path text,
  text_hash text NOT NULL,
  email text NOT NULL,
  sign_in_method text NOT NULL,
  ip_address text NOT NULL,
  time_zone text NOT NULL,
  consented_at timestamptz NOT NULL,
  sent_at timestamptz NOT NULL,
  first_viewed_at timestamptz NOT NULL,
  signed_at timestamptz NOT NULL,
  PRIMARY KEY (lease_id, party),
  FOREIGN KEY (lease_id, text_hash) REFERENCES lease (id, text_hash)
);
CREATE INDEX ON lease_signature (signer_id);

CREATE TABLE saved_signature (
  id uuid PRIMARY KEY REFERENCES "user",
  name text NOT NULL,
  path text,
  -- When the user agreed to electronic records, at the first signing.
  consented_at timestamptz NOT NULL
);

CREATE TABLE lease_template (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES "user",
  name text NOT NULL,
  locale text NOT NULL,
  text text NOT NULL
);
CREATE INDEX ON lease_template (owner_id);
