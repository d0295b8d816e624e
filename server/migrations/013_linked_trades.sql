-- Up Migration
-- A link pairs one counterparty of each business. It has a row on each side, with the same id.
CREATE TABLE counterparty_links (
  business_id uuid,
  counterparty_id uuid,
  id uuid NOT NULL,
  linked_business_id uuid NOT NULL,
  linked_counterparty_id uuid NOT NULL,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, counterparty_id),
  FOREIGN KEY (business_id, counterparty_id) REFERENCES counterparties,
  FOREIGN KEY (linked_business_id, linked_counterparty_id) REFERENCES counterparties
);
CREATE INDEX ON counterparty_links (linked_counterparty_id);

CREATE TABLE business_blocks (
  business_id uuid REFERENCES businesses,
  blocked_business_id uuid REFERENCES businesses,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, blocked_business_id)
);

-- A sale sent to another business. Once it is confirmed, the recipient has a purchase with the same
-- id. business_date is the recipient's; link_id is the link under which it was confirmed.
CREATE TABLE order_links (
  order_id uuid,
  seller_business_id uuid,
  seller_counterparty_id uuid NOT NULL,
  seller_number text NOT NULL,
  recipient_business_id uuid NOT NULL REFERENCES businesses,
  status text NOT NULL
    CHECK (status IN ('pending', 'disputed', 'declined', 'withdrawn', 'confirmed')),
  link_id uuid CHECK ((link_id IS NOT NULL) = (status = 'confirmed')),
  dispute_reason text,
  occurred_at instant NOT NULL,
  business_date date NOT NULL,
  PRIMARY KEY (order_id, seller_business_id),
  UNIQUE (order_id, recipient_business_id),
  FOREIGN KEY (seller_business_id, order_id) REFERENCES trade_orders
);
CREATE INDEX ON order_links (recipient_business_id, business_date, occurred_at)
  WHERE status IN ('pending', 'disputed');
CREATE INDEX ON order_links (seller_business_id, occurred_at) WHERE status = 'disputed';
CREATE INDEX ON order_links (recipient_business_id) WHERE status = 'declined';

CREATE TABLE product_links (
  business_id uuid,
  seller_business_id uuid REFERENCES businesses,
  seller_product_id uuid,
  product_id uuid NOT NULL,
  PRIMARY KEY (business_id, seller_business_id, seller_product_id),
  FOREIGN KEY (business_id, product_id) REFERENCES products ON DELETE CASCADE
);

-- A purchase that its seller cancelled, whose lots are still in the recipient's stock.
CREATE TABLE pending_stock_removals (
  business_id uuid,
  order_id uuid,
  PRIMARY KEY (business_id, order_id),
  FOREIGN KEY (business_id, order_id) REFERENCES trade_orders
);

CREATE VIEW active_counterparty_links AS
SELECT * FROM counterparty_links link
WHERE (SELECT closed_at FROM businesses WHERE id = link.business_id) IS NULL
  AND (SELECT closed_at FROM businesses WHERE id = link.linked_business_id) IS NULL;

-- The business that a counterparty's sales go to: the linked one, or else the one that its phone owns.
CREATE VIEW counterparty_recipients AS
SELECT counterparty.business_id, counterparty.id AS counterparty_id, link.id AS link_id,
  link.linked_counterparty_id,
  coalesce(link.linked_business_id, (
    SELECT id FROM businesses
    WHERE owner_id = (SELECT id FROM users WHERE phone = counterparty.phone)
      AND closed_at IS NULL AND id <> counterparty.business_id
  )) AS recipient_business_id
FROM counterparties counterparty
LEFT JOIN active_counterparty_links link
  ON link.business_id = counterparty.business_id AND link.counterparty_id = counterparty.id;

-- Omits an order whose link has ended, or whose counterparty's phone now names another business.
CREATE VIEW active_order_links AS
SELECT order_link.*, recipient.linked_counterparty_id AS recipient_counterparty_id
FROM order_links order_link, LATERAL (
  SELECT * FROM counterparty_recipients
  WHERE business_id = order_link.seller_business_id
    AND counterparty_id = order_link.seller_counterparty_id
  LIMIT 1
) recipient
WHERE recipient.recipient_business_id = order_link.recipient_business_id
  AND (order_link.link_id IS NULL OR order_link.link_id = recipient.link_id);

-- A mirrored payment has the same id and link_id in both ledgers. Only the original has provider_ref.
ALTER TABLE payments
  ALTER account_id DROP NOT NULL,
  ADD source text NOT NULL DEFAULT 'manual' CHECK (source IN ('manual', 'report', 'provider')),
  ADD provider_ref text,
  ADD link_id uuid,
  ADD status_reason text,
  ADD status_changed_at instant,
  ADD status_changed_by uuid REFERENCES users,
  DROP CONSTRAINT payments_status_check,
  ADD CONSTRAINT payments_status_check
    CHECK (status IN ('pending', 'succeeded', 'failed', 'reversed'));
CREATE UNIQUE INDEX ON payments (provider_ref) WHERE provider_ref IS NOT NULL;
CREATE INDEX ON payments (business_id, occurred_at) WHERE status = 'pending';
CREATE INDEX ON payments (business_id, occurred_at)
  WHERE status = 'succeeded' AND account_id IS NULL;

-- What a payment would allocate on success. It holds that amount only while the payment is pending.
CREATE TABLE payment_reservations (
  id bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid,
  order_id uuid,
  payment_id uuid,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  PRIMARY KEY (order_id, business_id, payment_id),
  FOREIGN KEY (business_id, order_id) REFERENCES trade_orders,
  FOREIGN KEY (business_id, payment_id) REFERENCES payments
);
CREATE INDEX ON payment_reservations (payment_id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON payment_reservations
  EXECUTE FUNCTION reject_modification();
