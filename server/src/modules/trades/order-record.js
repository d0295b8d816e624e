// The hashed form of an order. Stored revisions are verified against it, so a field can never be
// renamed or removed, and a new one must be `undefined` (omitted) for orders that lack it.

function createLineRecord(line) {
  return {
    id: line.id,
    productId: line.productId,
    productName: line.productName,
    origin: line.origin ?? undefined,
    qty: line.qty,
    unit: line.unit,
    unitPriceCents: line.unitPriceCents,
    lineCents: line.lineCents,
    discountCents: line.discountCents,
  };
}

function createPaymentRecord(payment) {
  return {
    id: payment.id,
    counterpartyId: payment.counterpartyId,
    amountCents: payment.amountCents,
    allocatedCents: payment.allocatedCents,
    method: payment.method,
    status: payment.status,
    occurredAt: payment.occurredAt,
  };
}

export function createOrderRecord(order) {
  return {
    id: order.id,
    number: order.number,
    direction: order.direction,
    status: order.status,
    counterpartyId: order.counterpartyId,
    occurredAt: order.occurredAt,
    businessDate: order.businessDate,
    createdBy: order.createdBy,
    createdAt: order.createdAt,
    confirmedAt: order.confirmedAt ?? undefined,
    cancelledAt: order.cancelledAt ?? undefined,
    subtotalCents: order.subtotalCents,
    discountCents: order.discountCents,
    totalCents: order.totalCents,
    paidCents: order.paidCents,
    lines: order.lines.map(createLineRecord),
    payments: order.payments.map(createPaymentRecord),
  };
}
