/** Each query returns the rows of business `$1` that violate the invariant. */
export const VIOLATION_QUERIES = {
  'a lot equals the sum of its movements': `
    SELECT id, remaining_qty, remaining_value_cents, total.*
    FROM stock_lots lot CROSS JOIN LATERAL (
      SELECT coalesce(sum(qty), 0) AS qty, coalesce(sum(value_cents), 0) AS value_cents
      FROM stock_movements WHERE business_id = $1 AND product_id = lot.product_id AND lot_id = lot.id
    ) total
    WHERE business_id = $1 AND (remaining_qty, remaining_value_cents) <> (total.qty, total.value_cents)`,

  'a shortage equals the negated sum of its movements': `
    SELECT source_id, line_index, sum(qty) AS difference FROM (
      SELECT source_id, line_index, remaining_qty AS qty FROM stock_shortages WHERE business_id = $1
      UNION ALL
      SELECT source_id, line_index, qty FROM stock_movements WHERE business_id = $1 AND lot_id IS NULL
    ) item GROUP BY source_id, line_index HAVING sum(qty) <> 0`,

  'no shortage is negative': `
    SELECT source_id, line_index, remaining_qty FROM stock_shortages
    WHERE business_id = $1 AND remaining_qty < 0`,

  'each side of a balance equals the sum of its entries': `
    SELECT counterparty_id, side, sum(amount_cents) AS difference_cents FROM (
      SELECT counterparty_id, side, amount_cents FROM counterparty_balances,
        LATERAL (VALUES ('receivable', receivable_cents), ('payable', payable_cents))
          AS balance (side, amount_cents)
      WHERE business_id = $1
      UNION ALL
      SELECT counterparty_id, side, -amount_cents FROM counterparty_entries WHERE business_id = $1
    ) item GROUP BY counterparty_id, side HAVING sum(amount_cents) <> 0`,

  'an account equals the sum of its entries': `
    SELECT id, balance_cents FROM accounts account
    WHERE business_id = $1 AND balance_cents <> (
      SELECT coalesce(sum(amount_cents), 0) FROM account_entries
      WHERE business_id = $1 AND account_id = account.id)`,

  'paidCents equals the sum of the allocations': `
    SELECT id, paid_cents FROM trade_orders trade_order
    WHERE business_id = $1 AND paid_cents <> (
      SELECT coalesce(sum(amount_cents), 0) FROM payment_allocations
      WHERE business_id = $1 AND order_id = trade_order.id)`,

  'allocations stay within their payment': `
    SELECT id, amount_cents FROM payments payment
    WHERE business_id = $1 AND (
      SELECT sum(amount_cents) FROM payment_allocations
      WHERE business_id = $1 AND payment_id = payment.id) NOT BETWEEN 0 AND amount_cents`,

  'only a succeeded payment is allocated': `
    SELECT id, status FROM payments payment
    WHERE business_id = $1 AND status <> 'succeeded' AND (
      SELECT sum(amount_cents) FROM payment_allocations
      WHERE business_id = $1 AND payment_id = payment.id) <> 0`,

  'a shared order has the same total, credit and cancellation in both ledgers': `
    SELECT order_id FROM active_order_links link
    JOIN trade_orders sale ON (sale.business_id, sale.id) = (seller_business_id, order_id)
    LEFT JOIN trade_orders purchase
      ON (purchase.business_id, purchase.id) = (recipient_business_id, order_id)
    WHERE $1 IN (seller_business_id, recipient_business_id) AND link.status = 'confirmed'
      AND (sale.total_cents, sale.credited_cents, sale.cancelled_at IS NULL)
        IS DISTINCT FROM (purchase.total_cents, purchase.credited_cents, purchase.cancelled_at IS NULL)`,

  'a mirrored payment has the same amount and status in both ledgers': `
    SELECT payment.id FROM payments payment
    JOIN active_counterparty_links link ON link.business_id = $1 AND link.id = payment.link_id
    LEFT JOIN payments mirror ON (mirror.business_id, mirror.id) = (linked_business_id, payment.id)
    WHERE payment.business_id = $1
      AND (payment.amount_cents, payment.status) IS DISTINCT FROM (mirror.amount_cents, mirror.status)`,

  'an order total equals the sum of its discounted lines and its deposit': `
    SELECT id, total_cents FROM trade_orders trade_order
    WHERE business_id = $1 AND kind = 'order' AND total_cents - deposit_cents IS DISTINCT FROM (
      SELECT sum(line_cents - discount_cents) FROM trade_lines
      WHERE business_id = $1 AND order_id = trade_order.id)`,

  'depositCents equals the sum of the deposits': `
    SELECT id, deposit_cents FROM trade_orders trade_order
    WHERE business_id = $1 AND deposit_cents <> (
      SELECT coalesce(sum(count * unit_price_cents), 0) FROM trade_deposits
      WHERE business_id = $1 AND order_id = trade_order.id)`,

  'creditedCents equals the sum of the credit note lines': `
    SELECT id, credited_cents FROM trade_orders trade_order
    WHERE business_id = $1 AND credited_cents <> (
      SELECT coalesce(sum(amount_cents), 0) FROM credit_notes note
      JOIN credit_note_lines line ON line.business_id = $1 AND credit_note_id = note.id
      WHERE note.business_id = $1 AND order_id = trade_order.id)`,

  'payments and credits stay within the order total': `
    SELECT id FROM trade_orders
    WHERE business_id = $1 AND paid_cents + credited_cents > total_cents`,

  'crates out equal crates charged less crates returned': `
    SELECT deposit.id, outstanding_count FROM trade_deposits deposit
    JOIN trade_orders trade_order ON trade_order.business_id = $1 AND trade_order.id = order_id
    WHERE deposit.business_id = $1 AND outstanding_count <> CASE WHEN cancelled_at IS NULL
      THEN deposit.count - (
        SELECT coalesce(sum(count), 0) FROM credit_note_lines
        WHERE business_id = $1 AND line_id = deposit.id)
      ELSE 0 END`,

  'a consigned lot equals the sum of the lines, credits and losses that name it': `
    SELECT id, sold_qty, lost_qty, sales_cents, credit_cents, total.*
    FROM consigned_lots lot CROSS JOIN LATERAL (
      SELECT coalesce(sum(sold * factor), 0) AS sold, coalesce(sum(lost * factor), 0) AS lost,
        coalesce(sum(cents), 0) AS cents
      FROM (
        SELECT unit, qty AS sold, 0 AS lost, line_cents - line.discount_cents AS cents
        FROM trade_lines line JOIN trade_orders sale ON (sale.business_id, sale.id) = ($1, order_id)
        WHERE consigned_lot_id = lot.id AND cancelled_at IS NULL
        UNION ALL
        SELECT unit, CASE kind WHEN 'return_to_stock' THEN -credit.qty END, 0, -amount_cents
        FROM trade_lines line JOIN credit_notes note USING (business_id, order_id)
        JOIN credit_note_lines credit ON (credit_note_id, line_id) = (note.id, line.id)
        WHERE consigned_lot_id = lot.id
        UNION ALL
        SELECT (SELECT unit FROM products WHERE business_id = $1 AND id = product_id), 0, qty, 0
        FROM loss_records WHERE business_id = $1 AND consigned_lot_id = lot.id AND voided_at IS NULL
      ) item, LATERAL (
        SELECT CASE item.unit WHEN lot.unit THEN 1 WHEN 'kg' THEN 2 ELSE 0.5 END AS factor
      ) conversion
    ) total
    WHERE business_id = $1 AND (sold_qty, lost_qty, sales_cents - credit_cents) <> (sold, lost, cents)`,

  "a settlement's debt equals its net sales less its deductions": `
    SELECT id, total_cents, amount_cents FROM trade_orders LEFT JOIN settlements USING (business_id, id)
    WHERE business_id = $1 AND kind = 'settlement' AND (total_cents, amount_cents) IS DISTINCT FROM
      (abs(amount_cents), net_sales_cents - commission_cents - fee_cents - advance_cents)`,

  "a consignment's settlements add up to the totals of the newest": `
    SELECT id FROM (
      SELECT id, figures, sum(amount_cents)
        OVER (PARTITION BY consignment_id ORDER BY settlement_index) AS settled_cents
      FROM settlements WHERE business_id = $1
    ) settlement WHERE settled_cents <> (figures -> 'totals' ->> 'amountCents')::bigint`,

  'a settlement equals the sum of its lines': `
    SELECT id FROM settlements settlement WHERE business_id = $1
      AND (net_sales_cents, commission_cents) <> (
        SELECT sum(net_sales_cents), sum(commission_cents) FROM settlement_lines
        WHERE business_id = $1 AND settlement_id = settlement.id)`,

  'order numbers have no gaps': `
    SELECT business_date, array_agg(number) AS numbers FROM trade_orders WHERE business_id = $1
    GROUP BY CASE kind WHEN 'order' THEN direction END, business_date
    HAVING max(split_part(number, '-', 2)::integer) <> count(*)`,

  'the hash chain is unbroken': `
    SELECT sequence_number FROM (
      SELECT *, row_number() OVER chain AS expected_sequence_number,
        lag(hash, 1, repeat('0', 64)) OVER chain AS expected_prev_hash
      FROM chain_revisions WHERE business_id = $1 WINDOW chain AS (ORDER BY sequence_number)
    ) revision
    WHERE sequence_number <> expected_sequence_number OR prev_hash <> expected_prev_hash
      OR hash <> encode(sha256(convert_to(prev_hash || payload, 'UTF8')), 'hex')`,
};
