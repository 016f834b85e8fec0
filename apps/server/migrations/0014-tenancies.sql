-- Lets the exclusion constraint below compare uuids.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE tenancy (
  id uuid PRIMARY KEY,
  lease_id uuid NOT NULL UNIQUE REFERENCES lease,
  listing_id uuid NOT NULL REFERENCES listing,
  renter_id uuid NOT NULL REFERENCES "user",
  owner_id uuid NOT NULL REFERENCES "user",
  status text NOT NULL CHECK (status IN ('active', 'ended')),
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  move_out_date date CHECK (move_out_date IS NULL OR move_out_date IS NOT DISTINCT FROM end_date),
  requested_move_out_date date,
  closed_date date,
  CONSTRAINT tenancy_overlap EXCLUDE USING gist (listing_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
);
CREATE INDEX ON tenancy (renter_id);
CREATE INDEX ON tenancy (owner_id);
CREATE INDEX ON tenancy (end_date) WHERE status = 'active';

-- A tenancy's first lease and each of its renewals.
CREATE TABLE tenancy_lease (
  lease_id uuid PRIMARY KEY REFERENCES lease,
  tenancy_id uuid NOT NULL REFERENCES tenancy
);
CREATE INDEX ON tenancy_lease (tenancy_id);

-- An amount that the renter owes.
CREATE TABLE payment (
  id uuid PRIMARY KEY,
  tenancy_id uuid NOT NULL REFERENCES tenancy,
  -- The lease whose schedule holds the payment. Null for a charge that the owner added.
  lease_id uuid REFERENCES lease,
  kind text NOT NULL CHECK (kind IN ('rent', 'charge')),
  amount bigint NOT NULL CHECK (amount >= 0),
  currency text NOT NULL,
  due_date date NOT NULL,
  period_start date,
  period_end date,
  note text,
  is_cancelled boolean NOT NULL,
  -- These three follow from the ledger. Every write to a tenancy recalculates them under its lock.
  received_amount bigint NOT NULL,
  balance bigint NOT NULL,
  paid_at timestamptz,
  UNIQUE (lease_id, period_start),
  CHECK ((period_start IS NOT NULL AND period_end IS NOT NULL) = (kind = 'rent'))
);
CREATE INDEX ON payment (tenancy_id, due_date);
CREATE INDEX ON payment (due_date) WHERE balance > 0;

-- Makes each reminder go out once.
CREATE TABLE payment_reminder (
  payment_id uuid NOT NULL REFERENCES payment,
  type text NOT NULL CHECK (type IN ('payment_due_soon', 'payment_overdue')),
  PRIMARY KEY (payment_id, type)
);

-- The document ids are not foreign keys, because a receipt stays listed after either party deletes their copy.
CREATE TABLE receipt (
  id uuid PRIMARY KEY,
  payment_id uuid NOT NULL REFERENCES payment,
  name text NOT NULL,
  renter_document_id uuid NOT NULL,
  owner_document_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (payment_id, renter_document_id)
);

CREATE TABLE deposit (
  id uuid PRIMARY KEY REFERENCES tenancy,
  status text NOT NULL CHECK (status IN ('due', 'held', 'returned')),
  amount bigint NOT NULL CHECK (amount >= 0),
  held_amount bigint NOT NULL CHECK (held_amount >= 0),
  received_date date,
  deductions jsonb NOT NULL,
  arrears_deduction bigint NOT NULL CHECK (arrears_deduction BETWEEN 0 AND held_amount),
  revision integer NOT NULL,
  response text CHECK (response IN ('pending', 'accepted', 'disputed')),
  dispute_reason text,
  returned_date date,
  CHECK ((held_amount = 0) = (status = 'due')),
  CHECK ((returned_date IS NOT NULL) = (status = 'returned'))
);

-- An amount that changed hands. It is positive if it lowers what the renter owes.
CREATE TABLE ledger_entry (
  id uuid PRIMARY KEY,
  payment_id uuid NOT NULL REFERENCES payment,
  kind text NOT NULL CHECK (kind IN ('received', 'refund', 'deposit', 'reversal')),
  amount bigint NOT NULL CHECK (amount <> 0),
  received_date date NOT NULL,
  note text NOT NULL,
  recorded_at timestamptz NOT NULL,
  reversed_entry_id uuid UNIQUE REFERENCES ledger_entry,
  CHECK ((reversed_entry_id IS NOT NULL) = (kind = 'reversal'))
);
CREATE INDEX ON ledger_entry (payment_id);

CREATE FUNCTION reject_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON ledger_entry FOR EACH ROW EXECUTE FUNCTION reject_row_change();
