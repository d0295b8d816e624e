-- Up Migration
ALTER TABLE businesses ADD uses_weighing boolean NOT NULL DEFAULT false;

-- tare is the weight of one empty package, in the product's unit.
ALTER TABLE products
  ADD tare quantity CHECK (tare > 0),
  ADD crate_type_id uuid,
  ADD FOREIGN KEY (business_id, crate_type_id) REFERENCES crate_types;
