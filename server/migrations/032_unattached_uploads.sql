-- Up Migration
-- Serves the limit on each member's unattached uploads.
CREATE INDEX ON uploads (business_id, created_by) WHERE expires_at IS NOT NULL;
