-- Up Migration
CREATE DOMAIN trade_unit AS text CHECK (VALUE IN ('kg', 'jin', 'box', 'bag', 'piece'));

CREATE TABLE products (
  business_id uuid REFERENCES businesses,
  id uuid,
  name text NOT NULL,
  search_key text NOT NULL,
  category text,
  unit trade_unit NOT NULL,
  default_price_cents bigint NOT NULL CHECK (default_price_cents >= 0),
  off_inventory boolean NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX ON products (business_id, search_key, id);

CREATE TABLE counterparties (
  business_id uuid REFERENCES businesses,
  id uuid,
  name text NOT NULL,
  search_key text NOT NULL,
  phone text,
  is_walk_in boolean NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX ON counterparties (business_id, search_key, id);
CREATE UNIQUE INDEX ON counterparties (business_id) WHERE is_walk_in;
