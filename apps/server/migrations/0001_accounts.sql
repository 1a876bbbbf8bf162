-- Up Migration

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (name <> ''),
  export_format text NOT NULL DEFAULT 'csv' CHECK (export_format = 'csv'),
  time_zone text NOT NULL,
  created_at timestamptz NOT NULL,
  -- Each write transaction increments this first, so a company's writes commit in counter order.
  change_seq bigint NOT NULL DEFAULT 0,
  -- Replaced after a restore, which makes every phone sync in full and resend recent reports.
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE TABLE users (
  id uuid NOT NULL UNIQUE,
  company_id uuid NOT NULL REFERENCES companies,
  auth_subject text NOT NULL,
  display_name text NOT NULL CHECK (display_name <> ''),
  email text NOT NULL UNIQUE DEFERRABLE CHECK (email = lower(email)),
  role text NOT NULL CHECK (role IN ('technician', 'coordinator', 'admin')),
  active boolean NOT NULL,
  crew_ids uuid[] NOT NULL,
  has_temporary_password boolean NOT NULL,
  disabled_at timestamptz,
  last_sync_at timestamptz,
  version integer NOT NULL,
  change_seq bigint NOT NULL,
  PRIMARY KEY (company_id, id)
);

CREATE TABLE credentials (
  user_id uuid PRIMARY KEY REFERENCES users (id),
  password_hash text NOT NULL,
  -- Set for a temporary password until its first use.
  expires_at timestamptz
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users (id),
  refresh_token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Layout required by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
