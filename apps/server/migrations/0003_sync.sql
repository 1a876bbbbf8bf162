-- Up Migration

-- The results of acknowledged push items, which a repeated item receives again.
CREATE TABLE processed_items (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('applied', 'conflict')),
  version integer,
  processed_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE conflicts (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  subject text NOT NULL,
  field text,
  kept_value json,
  discarded_value json,
  created_at timestamptz NOT NULL,
  change_seq bigint NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX conflicts_by_change ON conflicts (company_id, change_seq);

-- Running totals, so that progress costs the same for any number of jobs.
CREATE TABLE contract_progress (
  company_id uuid NOT NULL,
  contract_id uuid NOT NULL,
  total_count integer NOT NULL,
  completed_count integer NOT NULL,
  failed_count integer NOT NULL,
  change_seq bigint NOT NULL,
  PRIMARY KEY (company_id, contract_id),
  FOREIGN KEY (company_id, contract_id) REFERENCES contracts
);

-- Adds counted_jobs to the totals, multiplied by the trigger's argument (1 or -1).
CREATE FUNCTION count_contract_jobs() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  factor integer := TG_ARGV[0];
BEGIN
  INSERT INTO contract_progress AS progress
  SELECT company_id, contract_id,
    factor * count(*) FILTER (WHERE deleted_at IS NULL),
    factor * count(*) FILTER (WHERE status IN ('completed', 'approved')),
    factor * count(*) FILTER (WHERE status = 'failed'),
    -- A replaced row holds its old change_seq, which would hide a job's move to another contract.
    (SELECT change_seq FROM companies WHERE companies.id = company_id)
  FROM counted_jobs
  GROUP BY company_id, contract_id
  ON CONFLICT (company_id, contract_id) DO UPDATE SET
    total_count = progress.total_count + excluded.total_count,
    completed_count = progress.completed_count + excluded.completed_count,
    failed_count = progress.failed_count + excluded.failed_count,
    change_seq = excluded.change_seq;
  RETURN NULL;
END $$;

CREATE TRIGGER add_inserted_jobs AFTER INSERT ON jobs REFERENCING NEW TABLE AS counted_jobs
  FOR EACH STATEMENT EXECUTE FUNCTION count_contract_jobs('1');
CREATE TRIGGER add_updated_jobs AFTER UPDATE ON jobs REFERENCING NEW TABLE AS counted_jobs
  FOR EACH STATEMENT EXECUTE FUNCTION count_contract_jobs('1');
CREATE TRIGGER subtract_replaced_jobs AFTER UPDATE ON jobs REFERENCING OLD TABLE AS counted_jobs
  FOR EACH STATEMENT EXECUTE FUNCTION count_contract_jobs('-1');
