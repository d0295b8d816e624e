-- Up Migration
-- amount_cents applies to every calendar month.
CREATE TABLE expense_budgets (
  business_id uuid REFERENCES businesses,
  category text,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  PRIMARY KEY (business_id, category)
);

CREATE TABLE loss_thresholds (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  basis_points integer CHECK (basis_points BETWEEN 1 AND 10000)
);

-- Finds the waivers of opening balances in a period. No other entry writes to it.
CREATE INDEX ON counterparty_entries (business_id, business_date) WHERE kind = 'waiver';

-- Finds the oversold lines of a period. A sale within stock writes no shortage.
CREATE INDEX ON stock_shortages (business_id, business_date);
