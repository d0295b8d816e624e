-- Up Migration
-- `answers` holds each saved section by name, and `documents` an array of { type, url }.
CREATE TABLE onboardings (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'submitted', 'under_review', 'approved', 'rejected')),
  merchant_no text,
  reject_reason text,
  rejected_steps text[] NOT NULL DEFAULT '{}',
  answers jsonb NOT NULL DEFAULT '{}',
  documents jsonb NOT NULL DEFAULT '[]',
  submission_id uuid,
  -- Set until the acquirer has acknowledged `submission_id`.
  next_delivery_at instant,
  CHECK ((status = 'approved') = (merchant_no IS NOT NULL)),
  CHECK ((status = 'rejected') = (reject_reason IS NOT NULL))
);
CREATE INDEX ON onboardings (next_delivery_at) WHERE next_delivery_at IS NOT NULL;

CREATE TABLE onboarding_events (
  business_id uuid REFERENCES onboardings ON DELETE CASCADE,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  submission_id uuid NOT NULL,
  status text NOT NULL,
  reject_reason text,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, sequence),
  UNIQUE (submission_id, status)
);

-- An upload expires only while it has no attachment.
ALTER TABLE uploads ADD expires_at instant;
UPDATE uploads SET expires_at = created_at + interval '90 days'
WHERE (business_id, id) NOT IN (SELECT business_id, upload_id FROM upload_attachments);
CREATE INDEX ON uploads (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX ON uploads (business_id, created_at);

ALTER TABLE upload_attachments ADD is_sensitive boolean NOT NULL DEFAULT false;
