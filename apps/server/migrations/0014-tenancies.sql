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
  end_date date NOT NULL,
  CONSTRAINT tenancy_overlap EXCLUDE USING gist (listing_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
);
CREATE INDEX ON tenancy (renter_id);
CREATE INDEX ON tenancy (owner_id);
CREATE INDEX ON tenancy (end_date) WHERE status = 'active';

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
  UNIQUE (lease_id, period_start),
  CHECK ((period_start IS NOT NULL AND period_end IS NOT NULL) = (kind = 'rent'))
);
CREATE INDEX ON payment (tenancy_id, due_date);

-- An amount that the owner received. A payment's balance is its amount minus the sum of its entries.
CREATE TABLE ledger_entry (
  id uuid PRIMARY KEY,
  payment_id uuid NOT NULL REFERENCES payment,
  amount bigint NOT NULL CHECK (amount <> 0),
  received_date date NOT NULL,
  recorded_at timestamptz NOT NULL
);
CREATE INDEX ON ledger_entry (payment_id);

CREATE FUNCTION reject_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON ledger_entry FOR EACH ROW EXECUTE FUNCTION reject_row_change();

CREATE VIEW payment_with_balance AS
SELECT
  payment.*,
  payment.amount - ledger.received_amount AS balance,
  CASE WHEN ledger.received_amount >= payment.amount THEN ledger.last_recorded_at END AS paid_at
FROM payment, LATERAL (
  SELECT coalesce(sum(amount), 0)::bigint AS received_amount, max(recorded_at) AS last_recorded_at
  FROM ledger_entry WHERE payment_id = payment.id
) AS ledger;
