CREATE TABLE profile (
  id uuid PRIMARY KEY REFERENCES "user",
  legal_name text NOT NULL,
  dob date,
  phone text NOT NULL,
  current_address text NOT NULL,
  employer text NOT NULL,
  monthly_income bigint CHECK (monthly_income >= 0),
  income_currency text NOT NULL,
  occupants smallint CHECK (occupants > 0),
  pets boolean,
  bio text NOT NULL,
  "references" jsonb NOT NULL,
  completeness smallint NOT NULL CHECK (completeness BETWEEN 0 AND 100)
);
