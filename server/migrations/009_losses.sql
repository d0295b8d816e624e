-- Up Migration
CREATE TABLE stock_counts (
  business_id uuid REFERENCES businesses,
  id uuid,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  occurred_at instant NOT NULL,
  business_date date NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX ON stock_counts (business_id, sequence_number);

-- lot_id is the lot that the user named. The record's stock movements of kind 'loss' give each
-- lot's share of qty and value_cents.
CREATE TABLE loss_records (
  business_id uuid,
  id uuid,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  product_id uuid NOT NULL,
  lot_id uuid,
  stock_count_id uuid,
  qty quantity NOT NULL CHECK (qty > 0),
  value_cents bigint NOT NULL CHECK (value_cents >= 0),
  reason text NOT NULL CHECK (reason IN ('spoilage', 'shrinkage', 'damage', 'other')),
  stage text NOT NULL CHECK (stage IN ('transport', 'receiving', 'storage', 'sorting', 'sale')),
  note text,
  photo_url text,
  occurred_at instant NOT NULL,
  business_date date NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL,
  voided_by uuid REFERENCES users,
  voided_at instant,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, product_id) REFERENCES products,
  FOREIGN KEY (business_id, lot_id) REFERENCES stock_lots,
  FOREIGN KEY (business_id, stock_count_id) REFERENCES stock_counts
);
CREATE INDEX ON loss_records (business_id, business_date, occurred_at, sequence_number);
CREATE INDEX ON loss_records (product_id, business_date, occurred_at, sequence_number);

-- A line that differs from expected_qty has the loss that it posted or the lot that it created.
CREATE TABLE stock_count_lines (
  business_id uuid,
  stock_count_id uuid,
  line_index integer,
  product_id uuid NOT NULL,
  unit trade_unit NOT NULL,
  expected_qty quantity NOT NULL,
  counted_qty quantity NOT NULL CHECK (counted_qty >= 0),
  difference_cents bigint NOT NULL,
  loss_id uuid,
  lot_id uuid,
  PRIMARY KEY (stock_count_id, business_id, line_index),
  FOREIGN KEY (business_id, stock_count_id) REFERENCES stock_counts,
  FOREIGN KEY (business_id, product_id) REFERENCES products,
  FOREIGN KEY (business_id, loss_id) REFERENCES loss_records,
  FOREIGN KEY (business_id, lot_id) REFERENCES stock_lots
);
CREATE INDEX ON stock_count_lines (product_id);
CREATE INDEX ON stock_count_lines (lot_id) WHERE lot_id IS NOT NULL;

-- Finds a product's latest cost.
CREATE INDEX ON stock_lots (product_id, received_at, sequence_number);
