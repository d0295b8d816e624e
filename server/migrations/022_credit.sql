-- Up Migration
ALTER TABLE counterparties
  ADD credit_limit_cents bigint CHECK (credit_limit_cents >= 0),
  ADD payment_term_days integer CHECK (payment_term_days >= 0);

-- amount_cents is the sum of the side's opening_balance entries.
CREATE TABLE opening_balances (
  business_id uuid,
  counterparty_id uuid,
  side ledger_side,
  id uuid NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents >= 0),
  waived_cents bigint NOT NULL DEFAULT 0,
  business_date date NOT NULL,
  PRIMARY KEY (business_id, counterparty_id, side),
  FOREIGN KEY (business_id, counterparty_id) REFERENCES counterparties
);

-- A refund is a payment with a negative amount. opening_cents is the part of a payment that settles
-- the opening balance while the payment is succeeded, and reserves it while the payment is pending.
ALTER TABLE payments
  ADD opening_cents bigint NOT NULL DEFAULT 0,
  DROP CONSTRAINT payments_amount_cents_check,
  ADD CHECK (amount_cents <> 0);
CREATE INDEX payments_opening_idx ON payments (counterparty_id) WHERE opening_cents > 0;
DROP INDEX payments_counterparty_id_idx;
CREATE INDEX ON payments (counterparty_id, created_at, id);

-- The prepayments that a refund returns. A row counts only while its refund is succeeded.
CREATE TABLE refund_sources (
  business_id uuid,
  payment_id uuid,
  refund_id uuid,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  PRIMARY KEY (payment_id, business_id, refund_id),
  FOREIGN KEY (business_id, payment_id) REFERENCES payments,
  FOREIGN KEY (business_id, refund_id) REFERENCES payments
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON refund_sources
  EXECUTE FUNCTION reject_modification();
