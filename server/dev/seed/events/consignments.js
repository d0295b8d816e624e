// Today the stall has a consignment in each state, and the farm has a settlement to confirm.
import { randomUUID } from 'node:crypto';
import { calculateLineCents } from '@dawnstall/domain/orders';
import { closeConsignment } from '../../../src/modules/consignments/change-status.js';
import { createCharge } from '../../../src/modules/consignments/charges.js';
import { confirmSettlement } from '../../../src/modules/consignments/confirm-settlement.js';
import {
  createSettlement,
  previewSettlement,
} from '../../../src/modules/consignments/create-settlement.js';
import { getConsignment } from '../../../src/modules/consignments/read-consignments.js';
import { createConsignment } from '../../../src/modules/consignments/receive-consignment.js';
import { shareConsignment } from '../../../src/modules/consignments/sharing.js';
import { createCounterparty } from '../../../src/modules/counterparties/service.js';
import { createLoss } from '../../../src/modules/inventory/losses.js';
import { findLink } from '../../../src/modules/links/counterparty-queries.js';
import { createProduct } from '../../../src/modules/products/service.js';
import { issueOrder } from '../../../src/modules/trades/issue-order.js';
import { orderInputSchema } from '../../../src/modules/trades/schemas.js';

const PACKAGE_COUNT = 60;
const PACKAGE_JIN = 40;
const FIVE_PERCENT = { kind: 'percentage', basisPoints: 500 };
/** A consignment without a `consignorName` is the farm's. Each sells for two days. */
const SAMPLE_CONSIGNMENTS = [
  { ageDays: 12, name: 'Eggplant', priceCents: 220, status: 'confirmed' },
  { ageDays: 2, name: 'Sweet corn', priceCents: 170, status: 'settled' },
  {
    ageDays: 3,
    name: 'Pumpkin',
    priceCents: 120,
    status: 'closed',
    consignorName: 'Old Liu',
    commission: { kind: 'per_package', rateCents: 300 },
  },
  { ageDays: 0, name: 'Eggplant', priceCents: 240 },
];
const CHARGES = [
  { kind: 'freight', amountCents: 45_000, method: 'wechat' },
  { kind: 'unloading', amountCents: 6000, method: 'cash' },
  { kind: 'advance', amountCents: 100_000, method: 'wechat' },
];
/** The packages, jin and price reduction of each sale, by day. */
const SALES_BY_DAY = [
  [
    [18, '716.5', 0],
    [12, '478', 5],
    [7, '279', 10],
  ],
  [
    [15, '594.5', 20],
    [7, '276', 40],
  ],
];

async function resolveConsignorId({ distributor, supplier }, name) {
  if (name) {
    return (
      await createCounterparty(distributor.context, { id: randomUUID(), name })
    ).id;
  }
  return (await findLink(supplier.context, supplier.linkedCustomer.id))
    .linkedCounterpartyId;
}

async function receiveSample(businesses, sample) {
  const { context, consignmentsByProduct } = businesses.distributor;
  const { name, priceCents, consignorName, commission = FIVE_PERCENT } = sample;
  const productId =
    consignmentsByProduct[name]?.lots[0].productId ??
    (
      await createProduct(context, {
        id: randomUUID(),
        name,
        category: 'vegetables',
        unit: 'jin',
        defaultPriceCents: priceCents,
        offInventory: false,
      })
    ).id;
  const { id } = await createConsignment(context, {
    id: randomUUID(),
    consignorId: await resolveConsignorId(businesses, consignorName),
    plate: consignorName ? '冀B7K206' : '鲁V3F518',
    commission,
    lots: [
      {
        productId,
        qty: String(PACKAGE_COUNT * PACKAGE_JIN),
        packageCount: PACKAGE_COUNT,
        origin: consignorName ? 'Tangshan' : 'Shouguang',
      },
    ],
  });
  for (const charge of CHARGES) {
    await createCharge(context, id, {
      ...charge,
      id: randomUUID(),
      imageUrls: [],
    });
  }
  consignmentsByProduct[name] = await (consignorName
    ? getConsignment(context, id)
    : shareConsignment(context, id));
}

async function sellFromSample({ distributor }, { name, priceCents }, sales) {
  const { context, customers, consignmentsByProduct } = distributor;
  const [{ id: consignedLotId, productId, unit }] =
    consignmentsByProduct[name].lots;
  for (const [index, [packageCount, qty, reductionCents]] of sales.entries()) {
    const line = {
      productId,
      consignedLotId,
      qty,
      unit,
      packageCount,
      unitPriceCents: priceCents - reductionCents,
    };
    await issueOrder(
      context,
      orderInputSchema.parse({
        id: randomUUID(),
        direction: 'sale',
        counterpartyId: customers[index].id,
        lines: [line],
        payments: [{ method: 'wechat', amountCents: calculateLineCents(line) }],
      }),
    );
  }
}

async function closeSample({ distributor, supplier }, { name, status }) {
  const { context, consignmentsByProduct } = distributor;
  const {
    id,
    lots: [lot],
  } = consignmentsByProduct[name];
  await createLoss(context, {
    id: randomUUID(),
    productId: lot.productId,
    consignedLotId: lot.id,
    qty: '39.5',
    packageCount: 1,
    reason: 'spoilage',
    stage: 'sorting',
  });
  await closeConsignment(context, id);
  if (status === 'closed') {
    return;
  }
  const { figuresHash } = await previewSettlement(context, id);
  const settlement = await createSettlement(context, id, {
    id: randomUUID(),
    figuresHash,
  });
  if (status === 'confirmed') {
    await confirmSettlement(supplier.context, settlement.id);
  }
}

export function listEvents({ businesses, ageDays }) {
  businesses.distributor.consignmentsByProduct ??= {};
  return SAMPLE_CONSIGNMENTS.flatMap(sample => {
    const dayIndex = sample.ageDays - ageDays;
    const sales = SALES_BY_DAY[dayIndex];
    return [
      dayIndex === 0 && {
        hour: 1.5,
        run: () => receiveSample(businesses, sample),
      },
      sales && {
        hour: 3.2,
        run: () => sellFromSample(businesses, sample, sales),
      },
      dayIndex === 1 && {
        hour: 10,
        run: () => closeSample(businesses, sample),
      },
    ].filter(Boolean);
  });
}
