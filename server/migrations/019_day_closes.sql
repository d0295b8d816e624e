-- Up Migration
-- expected_cents is the account's balance after the entry last_entry_id.
CREATE TABLE day_closes (
  business_id uuid,
  id uuid,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  account_id uuid NOT NULL,
  last_entry_id bigint NOT NULL,
  expected_cents bigint NOT NULL,
  counted_cents bigint NOT NULL CHECK (counted_cents >= 0),
  note text,
  previous_counted_at instant,
  occurred_at instant NOT NULL,
  business_date date NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, account_id) REFERENCES accounts
);
CREATE INDEX ON day_closes (business_id, business_date, sequence_number);
CREATE INDEX ON day_closes (account_id, occurred_at, sequence_number);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON day_closes
  EXECUTE FUNCTION reject_modification();

-- The account entries that were posted after a close although their cash moved before it.
CREATE TABLE late_entries (
  business_id uuid,
  day_close_id uuid,
  entry_id bigint,
  entry_date date NOT NULL,
  amount_cents bigint NOT NULL,
  PRIMARY KEY (business_id, day_close_id, entry_id),
  FOREIGN KEY (business_id, day_close_id) REFERENCES day_closes
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON late_entries
  EXECUTE FUNCTION reject_modification();
