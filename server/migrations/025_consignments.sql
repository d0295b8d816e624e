-- Up Migration
-- commission holds the terms that the domain's calculateCommissionCents takes. is_changed is true
-- unless the newest settlement followed the last movement and charge. is_unconfirmed is true while
-- the consignor has not confirmed that settlement.
CREATE TABLE consignments (
  business_id uuid,
  id uuid,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  number text COLLATE "C" NOT NULL,
  consignor_id uuid NOT NULL,
  plate text,
  note text,
  commission jsonb NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed', 'settled', 'voided')),
  is_changed boolean NOT NULL DEFAULT true,
  is_unconfirmed boolean NOT NULL DEFAULT false,
  recipient_business_id uuid REFERENCES businesses,
  closed_at instant,
  occurred_at instant NOT NULL,
  business_date date NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, id),
  UNIQUE (id, recipient_business_id),
  FOREIGN KEY (business_id, consignor_id) REFERENCES counterparties
);
CREATE INDEX ON consignments (business_id, sequence_number);
CREATE INDEX ON consignments (business_id, status, sequence_number);
CREATE INDEX ON consignments (consignor_id, sequence_number);
CREATE INDEX ON consignments (business_id, sequence_number)
  WHERE is_changed AND status IN ('closed', 'settled');
CREATE INDEX ON consignments (recipient_business_id, sequence_number)
  WHERE recipient_business_id IS NOT NULL;
CREATE INDEX ON consignments (recipient_business_id, status, sequence_number)
  WHERE recipient_business_id IS NOT NULL;
CREATE INDEX ON consignments (recipient_business_id) WHERE is_unconfirmed;

-- Omits a consignment whose consignor now names another business, or has blocked the stall.
CREATE VIEW shared_consignments AS
SELECT * FROM consignments consignment
WHERE status <> 'voided' AND recipient_business_id = (
  SELECT recipient_business_id FROM counterparty_recipients
  WHERE business_id = consignment.business_id AND counterparty_id = consignment.consignor_id
) AND NOT EXISTS (
  SELECT FROM business_blocks
  WHERE business_id = consignment.recipient_business_id
    AND blocked_business_id = consignment.business_id);

-- The consignor's goods, which have no cost and are no part of stock_lots. qty is 0 for a lot that
-- an edit removed, which a queued sale can still name. The columns from sold_qty on are sums of the
-- lot's movements; an uncounted qty is the part whose movements have no package_count.
CREATE TABLE consigned_lots (
  business_id uuid,
  id uuid,
  consignment_id uuid NOT NULL,
  line_index integer NOT NULL,
  product_id uuid NOT NULL,
  unit trade_unit NOT NULL,
  qty quantity NOT NULL CHECK (qty >= 0),
  package_count integer CHECK (package_count > 0),
  origin text,
  sold_qty quantity NOT NULL DEFAULT 0,
  sold_package_count bigint NOT NULL DEFAULT 0,
  uncounted_sold_qty quantity NOT NULL DEFAULT 0,
  waste_qty quantity NOT NULL DEFAULT 0,
  lost_qty quantity NOT NULL DEFAULT 0,
  lost_package_count bigint NOT NULL DEFAULT 0,
  uncounted_lost_qty quantity NOT NULL DEFAULT 0,
  sales_cents bigint NOT NULL DEFAULT 0,
  credit_cents bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, consignment_id) REFERENCES consignments,
  FOREIGN KEY (business_id, product_id) REFERENCES products
);
CREATE INDEX ON consigned_lots (consignment_id);
CREATE INDEX ON consigned_lots (product_id);

-- qty (in the lot's unit), package_count and amount_cents are positive for a sale or a loss, and
-- negative for what takes one back. source_id is the order, with its line_index, or the loss.
CREATE TABLE consigned_movements (
  id bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL,
  consignment_id uuid NOT NULL,
  lot_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('sale', 'sale_cancellation', 'return_to_stock',
    'return_as_waste', 'allowance', 'loss', 'loss_void')),
  source_id uuid NOT NULL,
  line_index integer NOT NULL,
  qty quantity NOT NULL,
  package_count integer,
  amount_cents bigint NOT NULL,
  occurred_at instant NOT NULL,
  business_date date NOT NULL,
  PRIMARY KEY (consignment_id, business_id, id),
  FOREIGN KEY (business_id, lot_id) REFERENCES consigned_lots
);
CREATE INDEX ON consigned_movements (business_id, business_date);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON consigned_movements
  EXECUTE FUNCTION reject_modification();

ALTER TABLE trade_lines
  ADD consigned_lot_id uuid,
  ADD FOREIGN KEY (business_id, consigned_lot_id) REFERENCES consigned_lots;
CREATE INDEX ON trade_lines (consigned_lot_id) WHERE consigned_lot_id IS NOT NULL;

ALTER TABLE loss_records
  ADD consigned_lot_id uuid,
  ADD package_count integer,
  ADD FOREIGN KEY (business_id, consigned_lot_id) REFERENCES consigned_lots;

-- Money paid on the consignor's behalf, which a settlement recovers.
CREATE TABLE consignment_charges (
  business_id uuid,
  id uuid,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  consignment_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('freight', 'unloading', 'entry_fee', 'other_fee', 'advance')),
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  method payment_method NOT NULL,
  account_id uuid NOT NULL,
  note text,
  image_urls text[] NOT NULL,
  occurred_at instant NOT NULL,
  business_date date NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL,
  voided_by uuid REFERENCES users,
  voided_at instant,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, consignment_id) REFERENCES consignments,
  FOREIGN KEY (business_id, account_id) REFERENCES accounts
);
CREATE INDEX ON consignment_charges (consignment_id);
CREATE INDEX ON consignment_charges (account_id);

-- A settlement's debt is a trade_orders row without lines, so that payments, prepayments, ageing and
-- mirroring treat it as they do an order. Its direction gives only the ledger side.
ALTER TABLE trade_orders
  ADD kind text NOT NULL DEFAULT 'order' CHECK (kind IN ('order', 'settlement'));

-- The stall's row has role 'consignee'. Confirming gives the consignor a row with the same id.
-- figures are the consignment's cumulative terms, lots, charges and totals. The amounts are the
-- change since the previous settlement. access_key is the secret part of the public page's token.
CREATE TABLE settlements (
  business_id uuid,
  id uuid,
  consignee_business_id uuid NOT NULL,
  role text NOT NULL GENERATED ALWAYS AS
    (CASE WHEN business_id = consignee_business_id THEN 'consignee' ELSE 'consignor' END) STORED,
  consignment_id uuid NOT NULL,
  settlement_index integer NOT NULL,
  access_key text NOT NULL,
  figures jsonb NOT NULL,
  net_sales_cents bigint NOT NULL,
  commission_cents bigint NOT NULL,
  fee_cents bigint NOT NULL,
  advance_cents bigint NOT NULL,
  amount_cents bigint NOT NULL,
  business_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'disputed', 'confirmed')),
  dispute_reason text,
  PRIMARY KEY (business_id, id),
  UNIQUE (consignment_id, consignee_business_id, business_id, settlement_index),
  FOREIGN KEY (business_id, id) REFERENCES trade_orders,
  FOREIGN KEY (consignee_business_id, consignment_id) REFERENCES consignments
);
CREATE INDEX ON settlements (id);
CREATE INDEX ON settlements (business_id, business_date);
CREATE INDEX ON settlements (business_id) WHERE status = 'disputed';

-- One row for each lot, with the change since the previous settlement. qty is the quantity sold.
CREATE TABLE settlement_lines (
  business_id uuid,
  settlement_id uuid,
  line_index integer,
  product_id uuid NOT NULL,
  unit trade_unit NOT NULL,
  qty quantity NOT NULL,
  net_sales_cents bigint NOT NULL,
  commission_cents bigint NOT NULL,
  PRIMARY KEY (settlement_id, business_id, line_index),
  FOREIGN KEY (business_id, settlement_id) REFERENCES settlements,
  FOREIGN KEY (business_id, product_id) REFERENCES products
);
CREATE INDEX ON settlement_lines (product_id);
