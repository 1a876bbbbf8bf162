-- Up Migration

-- Every key starts with company_id, so no row can refer to another company's.

CREATE TABLE crews (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  member_ids uuid[] NOT NULL,
  version integer NOT NULL,
  change_seq bigint NOT NULL,
  PRIMARY KEY (company_id, id)
);

-- Every crew that a user is or was in.
CREATE TABLE crew_membership_history (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  crew_id uuid NOT NULL,
  PRIMARY KEY (company_id, user_id, crew_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, crew_id) REFERENCES crews
);

CREATE TABLE contracts (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  client_name text NOT NULL CHECK (client_name <> ''),
  code text NOT NULL CHECK (code <> ''),
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  status text NOT NULL CHECK (status IN ('open', 'closed')),
  version integer NOT NULL,
  change_seq bigint NOT NULL,
  PRIMARY KEY (company_id, id)
);

CREATE TABLE sites (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  address text NOT NULL CHECK (address <> ''),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  precision text NOT NULL CHECK (precision IN ('approximate', 'exact')),
  meter_serial text,
  last_reading double precision,
  last_readings json NOT NULL,
  last_reading_at timestamptz,
  last_visit json,
  meter_rollback json,
  supply_point_id text,
  access_notes text,
  contact_phone text,
  updated_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  version integer NOT NULL,
  change_seq bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK (precision = 'approximate' OR lat IS NOT NULL)
);

CREATE TABLE jobs (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  contract_id uuid NOT NULL,
  site_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('reading', 'replacement', 'inspection', 'repair')),
  planned_date date NOT NULL,
  crew_id uuid,
  assignee_id uuid,
  "order" integer NOT NULL,
  status text NOT NULL CHECK (
    status IN ('unassigned', 'planned', 'in_progress', 'completed', 'failed', 'approved', 'reopened')
  ),
  instructions text NOT NULL,
  client_reference text,
  visit_number integer NOT NULL CHECK (visit_number >= 1),
  reopen_note text,
  report_id uuid,
  deleted_at timestamptz,
  updated_at timestamptz NOT NULL,
  version integer NOT NULL,
  -- Also advances when the job's site, reports, media or contract status change.
  change_seq bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, contract_id) REFERENCES contracts,
  FOREIGN KEY (company_id, site_id) REFERENCES sites,
  FOREIGN KEY (company_id, crew_id) REFERENCES crews,
  FOREIGN KEY (company_id, assignee_id) REFERENCES users,
  CHECK ((report_id IS NOT NULL) = (status IN ('completed', 'failed', 'approved'))),
  -- Unlike a partial unique index, this is checked after the statement, so one push can swap two references.
  CONSTRAINT jobs_unique_client_reference
    EXCLUDE (contract_id WITH =, client_reference WITH =, company_id WITH =)
    WHERE (client_reference IS NOT NULL AND deleted_at IS NULL) DEFERRABLE
);
-- The predicate reserves this index for queries on change_seq. With stale statistics, lookups by id
-- and foreign key checks would otherwise scan it instead of using the primary key.
CREATE INDEX jobs_by_change ON jobs (company_id, change_seq, id) WHERE change_seq IS NOT NULL;
CREATE INDEX unapproved_jobs_by_change ON jobs (company_id, change_seq, id) WHERE status <> 'approved';
CREATE INDEX jobs_by_site ON jobs (site_id);
CREATE INDEX jobs_by_contract ON jobs (contract_id, status, planned_date, id);
CREATE INDEX jobs_by_crew ON jobs (crew_id, planned_date) WHERE crew_id IS NOT NULL;
CREATE INDEX jobs_by_assignee ON jobs (assignee_id, planned_date) WHERE assignee_id IS NOT NULL;

-- Every crew and user that a job is or was assigned to.
CREATE TABLE job_assignment_history (
  company_id uuid NOT NULL,
  job_id uuid NOT NULL,
  crew_or_user_id uuid NOT NULL,
  PRIMARY KEY (company_id, job_id, crew_or_user_id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs
);

CREATE TABLE reports (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  job_id uuid NOT NULL,
  author_id uuid NOT NULL,
  visit_number integer NOT NULL CHECK (visit_number >= 1),
  outcome text NOT NULL CHECK (outcome IN ('done', 'not_accessible', 'meter_missing', 'other')),
  no_access_reason text,
  scanned_serial text NOT NULL,
  expected_serial text,
  serial_match boolean NOT NULL,
  readings json NOT NULL,
  previous_readings json NOT NULL,
  installed_meter json,
  notes text NOT NULL,
  access_hint text,
  photo_ids uuid[] NOT NULL,
  attachment_ids uuid[] NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  distance_from_meter_m double precision,
  review_flags text[] NOT NULL,
  started_at timestamptz NOT NULL,
  closed_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  version integer NOT NULL,
  change_seq bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs,
  FOREIGN KEY (company_id, author_id) REFERENCES users,
  CHECK (outcome <> 'done' OR scanned_serial <> '')
);
CREATE INDEX reports_by_job ON reports (job_id);
CREATE INDEX reports_by_closing_time ON reports (closed_at, company_id);

CREATE TABLE media (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  report_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'file')),
  name text NOT NULL,
  mime text NOT NULL,
  bytes integer NOT NULL CHECK (bytes >= 0),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, report_id) REFERENCES reports
);
CREATE INDEX media_by_report ON media (report_id);
