-- Up Migration
CREATE TABLE bank_links (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  account_type text NOT NULL CHECK (account_type IN ('personal', 'corporate')),
  holder_name text NOT NULL,
  account_number text NOT NULL,
  linked_at instant NOT NULL
);

-- The provider request of the seller's payment with the same id, which holds the amount, the status
-- and provider_ref. is_submitted is set once the provider call has ended.
CREATE TABLE payment_collections (
  id uuid,
  business_id uuid,
  order_id uuid NOT NULL,
  expires_at instant NOT NULL,
  is_submitted boolean NOT NULL DEFAULT false,
  payment_url text,
  failure_reason text CHECK (failure_reason IN ('declined', 'unreachable', 'expired', 'withdrawn')),
  PRIMARY KEY (id, business_id),
  FOREIGN KEY (business_id, id) REFERENCES payments,
  FOREIGN KEY (business_id, order_id) REFERENCES trade_orders
);
CREATE INDEX ON payments (business_id, created_at, id) WHERE source = 'provider';
