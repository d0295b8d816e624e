-- Up Migration
ALTER TABLE entry_appointments ADD origin text;

-- The vehicle and certificates of one delivery. id is that of the record that received it.
CREATE TABLE shipments (
  business_id uuid REFERENCES businesses,
  id uuid,
  record_type text NOT NULL CHECK (record_type IN ('order', 'stockReceipt', 'consignment')),
  appointment_id uuid,
  plate text,
  cert_url text,
  origin_url text,
  created_at instant NOT NULL,
  PRIMARY KEY (id, business_id),
  FOREIGN KEY (business_id, appointment_id) REFERENCES entry_appointments
);
CREATE INDEX ON shipments (appointment_id) WHERE appointment_id IS NOT NULL;
CREATE INDEX ON shipments (cert_url);
CREATE INDEX ON shipments (origin_url);

-- The record and line that received the lot. When a purchase is replaced, its lots move to the
-- replacement's lines, so the lots that share these columns are the same goods.
ALTER TABLE stock_lots ADD receipt_id uuid, ADD receipt_line_index integer;
UPDATE stock_lots lot SET receipt_id = movement.source_id, receipt_line_index = movement.line_index
FROM (
  SELECT DISTINCT ON (business_id, lot_id) business_id, lot_id, source_id, line_index
  FROM stock_movements ORDER BY business_id, lot_id, id
) movement
WHERE movement.business_id = lot.business_id AND movement.lot_id = lot.id;
CREATE INDEX ON stock_lots (receipt_id, business_id);

CREATE INDEX ON stock_movements (lot_id);
CREATE INDEX ON stock_lot_credits (lot_id, business_id);

CREATE VIEW traceable_lots AS
SELECT business_id, id, receipt_id, receipt_line_index, origin, false AS is_consigned FROM stock_lots
UNION ALL
SELECT business_id, id, consignment_id, line_index, origin, true FROM consigned_lots;

-- Each draw of a sale line from a lot, even one that a return or cancellation has since undone.
CREATE VIEW lot_draws AS
SELECT business_id, lot_id, source_id AS order_id, line_index FROM stock_movements movement
WHERE lot_id IS NOT NULL AND (kind = 'sale' OR kind = 'shortage_cover' AND (
  SELECT direction = 'sale' OR kind = 'settlement' FROM trade_orders
  WHERE business_id = movement.business_id AND id = source_id
))
UNION ALL
SELECT business_id, consigned_lot_id, order_id, line_index FROM trade_lines
WHERE consigned_lot_id IS NOT NULL;
