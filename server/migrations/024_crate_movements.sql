-- Up Migration
-- One sequence orders deposits and crate returns together, so that the crate history reads each
-- page from two indexes.
CREATE SEQUENCE crate_movement_sequence;

ALTER TABLE trade_deposits
  ADD movement_number bigint NOT NULL DEFAULT nextval('crate_movement_sequence');
CREATE INDEX ON trade_deposits (business_id, movement_number);

ALTER TABLE credit_note_lines
  ADD movement_number bigint NOT NULL DEFAULT nextval('crate_movement_sequence');
CREATE INDEX ON credit_note_lines (business_id, movement_number) WHERE kind = 'crate_return';
