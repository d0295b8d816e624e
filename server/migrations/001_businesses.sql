-- Up Migration
CREATE DOMAIN instant AS timestamptz(3);
CREATE DOMAIN quantity AS numeric(15, 3);

-- Attached to every append-only table.
CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on append-only table %', TG_OP, TG_TABLE_NAME;
END $$;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  phone text NOT NULL UNIQUE,
  created_at instant NOT NULL
);

CREATE TABLE auth_codes (
  phone text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  created_at instant NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at instant NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The columns and their order are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('supplier', 'distributor', 'buyer')),
  market text NOT NULL,
  owner_id uuid NOT NULL UNIQUE REFERENCES users,
  time_zone text NOT NULL DEFAULT 'Asia/Shanghai',
  day_cutoff_minutes integer NOT NULL DEFAULT 0 CHECK (day_cutoff_minutes BETWEEN 0 AND 1439),
  created_at instant NOT NULL
);

CREATE TABLE members (
  business_id uuid REFERENCES businesses,
  id uuid,
  user_id uuid REFERENCES users,
  phone text NOT NULL,
  permission text NOT NULL CHECK (permission IN ('owner', 'manager', 'clerk')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  created_at instant NOT NULL,
  PRIMARY KEY (business_id, id)
);
CREATE UNIQUE INDEX ON members (user_id, business_id) WHERE status = 'active';

CREATE TABLE idempotency_keys (
  business_id uuid REFERENCES businesses,
  id uuid,
  request_hash text NOT NULL,
  PRIMARY KEY (business_id, id)
);
