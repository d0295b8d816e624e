-- Up Migration
CREATE TABLE entry_appointments (
  business_id uuid REFERENCES businesses,
  id uuid,
  -- Identifies the appointment to the market. A client chooses `id`, so two businesses can share one.
  reference uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  date date NOT NULL,
  slot text NOT NULL,
  starts_at instant NOT NULL,
  ends_at instant NOT NULL,
  plate text NOT NULL,
  produce text NOT NULL,
  weight_kg numeric(10, 3) NOT NULL CHECK (weight_kg > 0),
  cert_url text NOT NULL,
  origin_url text NOT NULL,
  status text NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'approved', 'rejected', 'checked_in', 'cancelled')),
  provider_ref text,
  -- The `sequence` of the newest applied webhook.
  review_sequence bigint NOT NULL DEFAULT 0,
  review_note text,
  pass_code text CHECK (status <> 'approved' OR pass_code IS NOT NULL),
  -- Set until the market acknowledges the submission, and again for a cancellation.
  next_delivery_at instant,
  created_by uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL,
  status_changed_at instant NOT NULL,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX ON entry_appointments (business_id, starts_at, id);
CREATE INDEX ON entry_appointments (next_delivery_at) WHERE next_delivery_at IS NOT NULL;
