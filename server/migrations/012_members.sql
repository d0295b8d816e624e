-- Up Migration
-- A business closes when its owner's account is deleted. Its records stay, without members.
ALTER TABLE businesses
  ADD stall_number text,
  ADD address text,
  ADD contact_phone text,
  ADD closed_at instant;

-- A deleted user keeps only its id, which signed revisions contain.
ALTER TABLE users
  ALTER phone DROP NOT NULL,
  ADD deleted_at instant,
  ADD CHECK ((phone IS NULL) = (deleted_at IS NOT NULL));

ALTER TABLE members
  ALTER phone DROP NOT NULL,
  ADD name text,
  ADD joined_at instant,
  ADD CHECK (phone IS NOT NULL OR status = 'removed');
UPDATE members SET joined_at = created_at WHERE status = 'active';
CREATE UNIQUE INDEX ON members (business_id, phone) WHERE status <> 'removed';
CREATE INDEX ON members (phone);
