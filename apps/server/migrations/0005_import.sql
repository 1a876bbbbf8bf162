-- Up Migration

-- The column mapping of a contract's latest import, as header texts by field.
CREATE TABLE import_mappings (
  company_id uuid NOT NULL,
  contract_id uuid NOT NULL,
  headers_by_field json NOT NULL,
  PRIMARY KEY (company_id, contract_id),
  FOREIGN KEY (company_id, contract_id) REFERENCES contracts
);

-- The row that a job came from, so that a repeated import recognises the job after any edit.
CREATE TABLE imported_rows (
  company_id uuid NOT NULL,
  contract_id uuid NOT NULL,
  -- No foreign key: jobs are only soft-deleted, and with stale statistics each check scans the company's jobs.
  job_id uuid NOT NULL,
  row_key text NOT NULL,
  PRIMARY KEY (company_id, contract_id, job_id),
  FOREIGN KEY (company_id, contract_id) REFERENCES contracts
);
