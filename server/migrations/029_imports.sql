-- Up Migration
-- The outcome of a confirmed import. Its id is the source_id of the opening stock's movements.
CREATE TABLE imports (
  business_id uuid REFERENCES businesses,
  id uuid,
  kind text NOT NULL CHECK (kind IN ('products', 'counterparties')),
  created_count integer NOT NULL,
  existing_count integer NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, id)
);
