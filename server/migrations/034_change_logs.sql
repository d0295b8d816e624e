-- Up Migration
-- Each insert, update and deletion of a product or a counterparty. source_id is random, so that a
-- row is distinguishable from one that reuses its id after a restore.
CREATE TABLE catalogue_changes (
  id bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL REFERENCES businesses,
  collection text NOT NULL CHECK (collection IN ('products', 'counterparties')),
  record_id uuid NOT NULL,
  source_id uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (business_id, collection, id)
);

CREATE FUNCTION log_catalogue_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO catalogue_changes (business_id, collection, record_id)
  VALUES (coalesce(NEW.business_id, OLD.business_id), TG_TABLE_NAME, coalesce(NEW.id, OLD.id));
  RETURN NULL;
END $$;
CREATE TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON products
  FOR EACH ROW EXECUTE FUNCTION log_catalogue_change();
CREATE TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON counterparties
  FOR EACH ROW EXECUTE FUNCTION log_catalogue_change();

-- A consigned lot fixes its product's unit without a stock movement.
CREATE FUNCTION log_consigned_product() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO catalogue_changes (business_id, collection, record_id)
  VALUES (NEW.business_id, 'products', NEW.product_id);
  RETURN NULL;
END $$;
CREATE TRIGGER log_change AFTER INSERT ON consigned_lots
  FOR EACH ROW EXECUTE FUNCTION log_consigned_product();

-- Every id is positive. The predicate reserves each index for the statements that repeat it, so that
-- no plan for one product's or counterparty's history scans the whole business's.
CREATE INDEX ON stock_movements (business_id, id) WHERE id > 0;
CREATE INDEX ON counterparty_entries (business_id, id) WHERE id > 0;
