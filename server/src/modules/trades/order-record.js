// The hashed form of an order. Stored revisions are verified against it, so a field can never be
// renamed or removed, and a new one must be `undefined` (omitted) for orders that lack it.

function createLineRecord(line) {
  return {
    id: line.id,
    productId: line.productId,
    consignedLotId: line.consignedLotId ?? undefined,
    productName: line.productName,
    origin: line.origin ?? undefined,
    qty: line.qty,
    unit: line.unit,
    packageCount: line.packageCount ?? undefined,
    grossWeights: line.grossWeights ?? undefined,
    tare: line.tare ?? undefined,
    unitPriceCents: line.unitPriceCents,
    lineCents: line.lineCents,
    discountCents: line.discountCents,
  };
}

function createDepositRecord(deposit) {
  return {
    id: deposit.id,
    crateTypeId: deposit.crateTypeId,
    crateTypeName: deposit.crateTypeName,
    count: deposit.count,
    unitPriceCents: deposit.unitPriceCents,
    lineCents: deposit.lineCents,
  };
}

/** Omits `note`: free text may hold a personal name, which the chain could never erase. */
function createCreditNoteRecord(creditNote) {
  return {
    id: creditNote.id,
    totalCents: creditNote.totalCents,
    depositCents: creditNote.depositCents,
    occurredAt: creditNote.occurredAt,
    businessDate: creditNote.businessDate,
    createdBy: creditNote.createdBy,
    lines: creditNote.lines.map(line => ({
      kind: line.kind,
      lineId: line.lineId ?? undefined,
      qty: line.qty ?? undefined,
      count: line.count ?? undefined,
      amountCents: line.amountCents,
    })),
  };
}

function mapUnlessEmpty(items, createRecord) {
  return items.length > 0 ? items.map(createRecord) : undefined;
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
    depositCents: order.depositCents || undefined,
    creditedCents: order.creditedCents || undefined,
    replacesOrderId: order.replacesOrderId ?? undefined,
    replacedByOrderId: order.replacedByOrderId ?? undefined,
    lines: order.lines.map(createLineRecord),
    deposits: mapUnlessEmpty(order.deposits, createDepositRecord),
    creditNotes: mapUnlessEmpty(order.creditNotes, createCreditNoteRecord),
    payments: order.payments.map(createPaymentRecord),
    settlement: order.settlement,
  };
}
