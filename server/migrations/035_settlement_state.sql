-- Up Migration
-- A settlement is confirmed when its trade_orders row has confirmed_at, which is signed. A dispute
-- stays open until the consignment has a settlement_index above dispute_settlement_index.
ALTER TABLE settlements ADD dispute_settlement_index integer;
UPDATE settlements SET dispute_settlement_index = settlement_index WHERE status = 'disputed';
ALTER TABLE settlements DROP status;
CREATE INDEX ON settlements (business_id) WHERE dispute_reason IS NOT NULL;

-- On a line of a consignor's first settlement: the loss that holds the lot's unsold part.
ALTER TABLE settlement_lines
  ADD loss_id uuid,
  ADD FOREIGN KEY (business_id, loss_id) REFERENCES loss_records;
