-- Up Migration
-- A text contains a substring when one of its suffixes starts with it, so an index of suffixes finds
-- substrings of any length and script. A term starts with part of the business id and is truncated,
-- so a query must check the business and the whole substring again.
CREATE FUNCTION create_search_term(business_id uuid, content text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN right(business_id::text, 8) || left(content, 16);

-- COST makes the planner prefer the index to a call for each row.
CREATE FUNCTION create_suffix_vector(business_id uuid, content text) RETURNS tsvector
  LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
  RETURN array_to_tsvector(ARRAY(
    SELECT create_search_term(business_id, substr(content, start_index))
    FROM generate_series(1, length(content)) AS start_index));

CREATE FUNCTION create_substring_query(business_id uuid, content text) RETURNS tsquery
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN (regexp_replace(create_search_term(business_id, content), '.', '\\\&', 'g') || ':*')::tsquery;

-- The part of an order number before the serial, such as `S270109-`.
CREATE FUNCTION format_number_date_part(direction text, business_date date) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN upper(left(direction, 1)) || to_char(business_date::timestamp, 'YYMMDD-');

-- Every search reads an index's whole pending list, so the list has the smallest size, in kB.
CREATE INDEX ON products USING gin (create_suffix_vector(business_id, search_key || lower(name)))
  WITH (gin_pending_list_limit = 64);
CREATE INDEX ON counterparties USING gin (create_suffix_vector(business_id, search_key || lower(name)))
  WITH (gin_pending_list_limit = 64);
-- Only a day's first order writes to this index.
CREATE INDEX ON order_counters
  USING gin (create_suffix_vector(business_id, format_number_date_part(direction, business_date)))
  WITH (fastupdate = off);

-- A number contains its serial and date, so this index keeps numbers unique, and also lists a
-- serial's orders by date.
CREATE UNIQUE INDEX trade_orders_serial_idx
  ON trade_orders (split_part(number, '-', 2), business_id, business_date, number);
ALTER TABLE trade_orders DROP CONSTRAINT trade_orders_number_business_id_key;

-- Cancelled orders accumulate, so a read of a counterparty's open orders must not pass over them.
DROP INDEX trade_orders_counterparty_id_business_date_occurred_at_seq_idx1;
CREATE INDEX trade_orders_open_idx
  ON trade_orders (counterparty_id, business_date, occurred_at, sequence_number)
  WHERE status <> 'paid' AND status <> 'cancelled';
CREATE INDEX trade_orders_cancelled_idx
  ON trade_orders (counterparty_id, business_date, occurred_at, sequence_number)
  WHERE status = 'cancelled';

-- Confirming an incoming order finds its seller by phone and its products by name.
CREATE INDEX ON counterparties (phone, business_id) WHERE phone IS NOT NULL;
CREATE INDEX ON products (lower(name), business_id);
