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
-- No foreign keys: contracts and jobs are never removed, and with stale statistics each check is a scan.
CREATE TABLE imported_rows (
  company_id uuid NOT NULL,
  contract_id uuid NOT NULL,
  job_id uuid NOT NULL,
  row_key text COLLATE "C" NOT NULL,
  PRIMARY KEY (job_id, contract_id, company_id)
);
CREATE INDEX imported_rows_by_key ON imported_rows (row_key, contract_id);
