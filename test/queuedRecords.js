// Builds the requests that the forms pass to `submitRecord`.
import { randomUUID } from 'node:crypto';
import { buildLine } from '../server/test/support/trades';
import { createLocalImage } from '../src/store/localImages';
import { PHOTO_PATH } from './fakeServices';

export function buildCounterpartyRequest(overrides) {
  return {
    type: 'counterparty',
    body: { id: randomUUID(), name: 'Golden Wok', ...overrides },
  };
}

export function buildProductRequest(overrides) {
  const body = {
    id: randomUUID(),
    name: 'Bok choy',
    unit: 'kg',
    defaultPriceCents: 200,
    offInventory: true,
  };
  return { type: 'product', body: { ...body, ...overrides } };
}

export function buildSaleRequest({ product, counterparty, qty }) {
  return {
    type: 'sale',
    body: {
      id: randomUUID(),
      direction: 'sale',
      counterpartyId: counterparty.id,
      lines: [buildLine(product, { qty })],
      payments: [],
      occurredAt: new Date().toISOString(),
    },
    labels: {
      counterparty: { name: counterparty.name },
      lines: [{ productName: product.name }],
    },
    dependencyIds: [counterparty.id, product.id],
  };
}

export async function buildExpenseRequest({ imageCount }) {
  const images = [];
  while (images.length < imageCount) {
    images.push(await createLocalImage(PHOTO_PATH));
  }
  return {
    type: 'financeEntry',
    body: {
      id: randomUUID(),
      kind: 'expense',
      category: 'freight',
      amountCents: 1200,
      date: '2026-01-05',
    },
    labels: {},
    images,
  };
}

export function buildLossRequest(product) {
  return {
    type: 'loss',
    body: {
      id: randomUUID(),
      productId: product.id,
      qty: '1',
      reason: 'spoilage',
    },
    labels: { productName: product.name, unit: product.unit },
  };
}
