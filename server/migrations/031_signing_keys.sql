-- Up Migration
-- Each key that a production server has started with. Verification trusts only the configured keys.
CREATE TABLE chain_signing_keys (
  key_id text PRIMARY KEY,
  public_key text NOT NULL,
  created_at instant NOT NULL
);
