-- Up Migration
ALTER TABLE stock_lots
  ADD supplier_id uuid,
  ADD order_id uuid,
  ADD voided_at instant,
  ADD FOREIGN KEY (business_id, supplier_id) REFERENCES counterparties,
  ADD FOREIGN KEY (business_id, order_id) REFERENCES trade_orders;
CREATE INDEX ON stock_lots (supplier_id) WHERE supplier_id IS NOT NULL;

-- One row for each voided lot. source_id and line_index identify the movements that removed it.
CREATE TABLE stock_lot_voids (
  business_id uuid,
  lot_id uuid,
  source_id uuid NOT NULL,
  line_index integer NOT NULL,
  business_date date NOT NULL,
  PRIMARY KEY (business_id, lot_id),
  FOREIGN KEY (business_id, lot_id) REFERENCES stock_lots
);
CREATE INDEX ON stock_lot_voids (business_id, business_date);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stock_lot_voids
  EXECUTE FUNCTION reject_modification();

-- amount_cents is a voided lot's cost minus the value removed; a positive amount adds to profit.
-- It is derived, because a void can open a shortage whose value is known only once it is covered.
CREATE VIEW stock_cost_adjustments AS
SELECT lot_void.business_id, lot_void.lot_id, lot.product_id, lot_void.business_date,
  (lot.cost_cents + removal.value_cents)::bigint AS amount_cents
FROM stock_lot_voids lot_void
JOIN stock_lots lot ON lot.business_id = lot_void.business_id AND lot.id = lot_void.lot_id
CROSS JOIN LATERAL (
  SELECT coalesce(sum(value_cents), 0) AS value_cents FROM stock_movements
  WHERE business_id = lot_void.business_id AND source_id = lot_void.source_id
    AND line_index = lot_void.line_index AND qty < 0
) removal;
