-- Up Migration
ALTER TABLE counterparties
  ADD credit_limit_cents bigint CHECK (credit_limit_cents >= 0),
  ADD payment_term_days integer CHECK (payment_term_days >= 0);
CREATE INDEX counterparties_terms_idx ON counterparties (business_id)
  WHERE payment_term_days IS NOT NULL;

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

-- A refund is a payment with a negative amount, which returns an unallocated part of
-- refunded_payment_id. opening_cents is the part of a payment that settles the opening balance while
-- the payment is succeeded, and reserves it while the payment is pending.
ALTER TABLE payments
  ADD opening_cents bigint NOT NULL DEFAULT 0,
  ADD refunded_payment_id uuid,
  ADD FOREIGN KEY (business_id, refunded_payment_id) REFERENCES payments,
  DROP CONSTRAINT payments_amount_cents_check,
  ADD CHECK (CASE WHEN refunded_payment_id IS NULL THEN amount_cents > 0 ELSE amount_cents < 0 END);
CREATE INDEX payments_opening_idx ON payments (counterparty_id) WHERE opening_cents > 0;
CREATE INDEX ON payments (refunded_payment_id) WHERE refunded_payment_id IS NOT NULL;
DROP INDEX payments_counterparty_id_idx;
CREATE INDEX ON payments (counterparty_id, created_at, id);
