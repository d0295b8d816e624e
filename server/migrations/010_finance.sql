-- Up Migration
-- opening_balance_cents is the sum of the account's opening_balance entries.
ALTER TABLE accounts
  ADD COLUMN opening_balance_cents bigint NOT NULL DEFAULT 0,
  ADD COLUMN last_entry_id bigint NOT NULL DEFAULT 0;
UPDATE accounts SET last_entry_id = coalesce(
  (SELECT max(id) FROM account_entries
   WHERE business_id = accounts.business_id AND account_id = accounts.id), 0);

CREATE INDEX ON account_entries (business_id, business_date, id);
-- Payments far outnumber the other kinds, whose lists must not read past them.
CREATE INDEX ON account_entries (business_id, kind, business_date, id) WHERE kind <> 'payment';

CREATE TABLE finance_entries (
  business_id uuid REFERENCES businesses,
  id uuid,
  kind text NOT NULL CHECK (kind IN ('income', 'expense', 'transfer')),
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  category text,
  stage text,
  from_account_id uuid CHECK ((from_account_id IS NULL) = (kind = 'income')),
  to_account_id uuid CHECK ((to_account_id IS NULL) = (kind = 'expense')),
  note text,
  image_urls text[] NOT NULL,
  overdraws_cash boolean NOT NULL,
  occurred_at instant NOT NULL,
  business_date date NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL,
  voided_by uuid REFERENCES users,
  voided_at instant,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, from_account_id) REFERENCES accounts,
  FOREIGN KEY (business_id, to_account_id) REFERENCES accounts,
  CHECK (from_account_id <> to_account_id)
);
CREATE INDEX ON finance_entries (business_id, business_date);
CREATE INDEX ON finance_entries (from_account_id);
CREATE INDEX ON finance_entries (to_account_id);
