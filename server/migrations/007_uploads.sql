-- Up Migration
-- The image itself is the file <UPLOAD_DIRECTORY>/<business_id>/<id>.jpg.
CREATE TABLE uploads (
  business_id uuid REFERENCES businesses,
  id uuid,
  created_by uuid NOT NULL REFERENCES users,
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, id)
);

-- Each row lets the members who have `capability` read the upload.
CREATE TABLE upload_attachments (
  business_id uuid,
  upload_id uuid,
  record_type text,
  record_id uuid,
  capability text NOT NULL,
  PRIMARY KEY (business_id, upload_id, record_type, record_id),
  FOREIGN KEY (business_id, upload_id) REFERENCES uploads
);
