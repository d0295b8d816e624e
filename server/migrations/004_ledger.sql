-- Up Migration
CREATE DOMAIN ledger_side AS text CHECK (VALUE IN ('receivable', 'payable'));
CREATE DOMAIN payment_method AS text
  CHECK (VALUE IN ('cash', 'wechat', 'alipay', 'bank', 'acquirer', 'other'));

-- balance_cents is the sum of the account's entries.
CREATE TABLE accounts (
  business_id uuid REFERENCES businesses,
  id uuid,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('cash', 'wallet', 'bank', 'acquirer')),
  default_method payment_method,
  balance_cents bigint NOT NULL DEFAULT 0,
  archived boolean NOT NULL DEFAULT false,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, id),
  UNIQUE (business_id, default_method)
);

CREATE TABLE account_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL,
  account_id uuid NOT NULL,
  kind text NOT NULL,
  source_id uuid NOT NULL,
  amount_cents bigint NOT NULL,
  occurred_at instant NOT NULL,
  business_date date NOT NULL,
  PRIMARY KEY (account_id, business_id, business_date, id),
  FOREIGN KEY (business_id, account_id) REFERENCES accounts
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON account_entries
  EXECUTE FUNCTION reject_modification();

CREATE TABLE counterparty_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL,
  counterparty_id uuid NOT NULL,
  side ledger_side NOT NULL,
  kind text NOT NULL,
  source_id uuid NOT NULL,
  amount_cents bigint NOT NULL,
  occurred_at instant NOT NULL,
  business_date date NOT NULL,
  PRIMARY KEY (counterparty_id, business_id, business_date, id),
  FOREIGN KEY (business_id, counterparty_id) REFERENCES counterparties
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON counterparty_entries
  EXECUTE FUNCTION reject_modification();

-- Each amount is the sum of the counterparty's entries on that side.
CREATE TABLE counterparty_balances (
  business_id uuid,
  counterparty_id uuid,
  receivable_cents bigint NOT NULL,
  payable_cents bigint NOT NULL,
  PRIMARY KEY (business_id, counterparty_id),
  FOREIGN KEY (business_id, counterparty_id) REFERENCES counterparties
);
