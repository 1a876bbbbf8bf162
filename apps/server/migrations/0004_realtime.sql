-- Up Migration

-- A row exists while a technician is on shift, and holds only their last position.
CREATE TABLE shifts (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- The shift counts on this day of the company's time zone only.
  shift_date date NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  position_at timestamptz,
  position_received_at timestamptz,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);

-- Layout required by @socket.io/postgres-adapter.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
