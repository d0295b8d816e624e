-- Up Migration
-- The latest expires_at of the business's subscriptions. The business lock reads it at no cost.
ALTER TABLE businesses ADD plan_expires_at instant;

-- store_key is constant across renewals: an original transaction id or a purchase token.
-- expires_at includes any grace period. purchased_at and observed_at order the store's reports.
CREATE TABLE subscriptions (
  store text CHECK (store IN ('app_store', 'google_play')),
  store_key text,
  business_id uuid NOT NULL REFERENCES businesses,
  product_id text NOT NULL,
  store_tx_id text NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'grace', 'expired')),
  expires_at instant NOT NULL,
  will_renew boolean,
  purchased_at instant NOT NULL,
  observed_at instant NOT NULL,
  next_check_at instant,
  PRIMARY KEY (store, store_key)
);
CREATE INDEX ON subscriptions (business_id, expires_at);
CREATE INDEX ON subscriptions (next_check_at) WHERE next_check_at IS NOT NULL;

CREATE INDEX ON trade_orders (business_id, created_at) WHERE cancelled_at IS NULL;
