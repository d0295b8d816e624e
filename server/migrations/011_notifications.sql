-- Up Migration
-- One row for each recipient. It is hidden while their permission is not among `permissions`.
CREATE TABLE notifications (
  business_id uuid REFERENCES businesses ON DELETE CASCADE,
  id uuid DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  permissions text[] NOT NULL,
  params jsonb NOT NULL,
  created_at instant NOT NULL,
  read_at instant,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX ON notifications (user_id, business_id, sequence);
CREATE INDEX ON notifications (user_id, business_id) WHERE read_at IS NULL;

-- However a session is deleted, every server process closes its sockets.
CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('dawnstall_events', json_build_array(json_build_object(
    'name', 'session_revoked', 'ids', json_build_object('userId', OLD.user_id)))::text);
  RETURN NULL;
END $$;
CREATE TRIGGER notify_revoked AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();
