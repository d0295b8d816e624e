-- Up Migration

-- The workbook itself is the file <UPLOAD_DIRECTORY>/exports/<business_id>-<id>.xlsx.
-- job_name is the job that took the export; its advisory lock shows whether that process is alive.
CREATE TABLE exports (
  business_id uuid REFERENCES businesses,
  id uuid,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  language text NOT NULL,
  start_date date,
  end_date date,
  file_name text NOT NULL,
  status text NOT NULL DEFAULT 'queued'
    CHECK (status IN ('queued', 'running', 'completed', 'failed', 'deleted')),
  failure_reason text CHECK (failure_reason IN ('interrupted', 'storage_full', 'internal_error')),
  job_name text,
  written_row_count integer NOT NULL DEFAULT 0,
  total_row_count integer,
  size_bytes bigint,
  created_by uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL,
  expires_at instant NOT NULL,
  PRIMARY KEY (business_id, id),
  CHECK ((start_date IS NULL) = (end_date IS NULL))
);
CREATE INDEX ON exports (status, sequence_number) WHERE status IN ('queued', 'running');
