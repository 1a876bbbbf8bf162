-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Keeps only ASCII letters and digits. Texts that an import treats as equal thus have the same key
-- in every database locale.
CREATE FUNCTION to_lookup_key(value text) RETURNS text LANGUAGE sql IMMUTABLE
  AS $$SELECT regexp_replace(lower(value COLLATE "C"), '[^a-z0-9]+', '', 'g')$$;

-- The texts that search and import find a site by. Every report rewrites its site but rarely changes
-- them, so indexes on this copy cost a push nothing.
CREATE TABLE site_lookups (
  company_id uuid NOT NULL,
  site_id uuid NOT NULL,
  address text NOT NULL,
  meter_serial text,
  supply_point_id text,
  address_key text COLLATE "C" GENERATED ALWAYS AS (to_lookup_key(address)) STORED,
  supply_point_key text COLLATE "C" GENERATED ALWAYS AS (to_lookup_key(supply_point_id)) STORED,
  search_text text GENERATED ALWAYS AS (
    lower(address || ' ' || coalesce(meter_serial, '') || ' ' || coalesce(supply_point_id, ''))
  ) STORED,
  -- With company_id first, stale statistics would make lookups scan the company's rows.
  PRIMARY KEY (site_id, company_id)
);

INSERT INTO site_lookups SELECT company_id, id, address, meter_serial, supply_point_id FROM sites;

CREATE INDEX site_lookups_by_address ON site_lookups (address_key);
CREATE INDEX site_lookups_by_supply_point ON site_lookups (supply_point_key);
CREATE INDEX site_lookups_by_trigram ON site_lookups USING gin (search_text gin_trgm_ops);

CREATE FUNCTION insert_site_lookups() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO site_lookups SELECT company_id, id, address, meter_serial, supply_point_id FROM new_sites;
  RETURN NULL;
END $$;

-- An upsert always uses the primary key; an UPDATE that was planned on a small table would keep scanning it.
CREATE FUNCTION update_site_lookup() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO site_lookups VALUES (NEW.company_id, NEW.id, NEW.address, NEW.meter_serial, NEW.supply_point_id)
  ON CONFLICT (site_id, company_id) DO UPDATE
  SET address = NEW.address, meter_serial = NEW.meter_serial, supply_point_id = NEW.supply_point_id;
  RETURN NULL;
END $$;

CREATE TRIGGER insert_site_lookups AFTER INSERT ON sites REFERENCING NEW TABLE AS new_sites
  FOR EACH STATEMENT EXECUTE FUNCTION insert_site_lookups();
CREATE TRIGGER update_site_lookup AFTER UPDATE ON sites FOR EACH ROW
  WHEN (
    (OLD.address, OLD.meter_serial, OLD.supply_point_id)
      IS DISTINCT FROM (NEW.address, NEW.meter_serial, NEW.supply_point_id)
  )
  EXECUTE FUNCTION update_site_lookup();
