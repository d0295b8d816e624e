// A consignment has one lot in kg. Sales name it in `issueSale` and `replaceOrder`, and its figures
// are recalculated here from the model's orders.
import { randomUUID } from 'node:crypto';
import { isEqual, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import {
  createCharge,
  createConsignment,
  postConsignedLoss,
  postConsignmentAction,
  postSettlement,
  previewSettlement,
  voidCharge,
} from '../../support/consignments.js';
import { listAllItems, readSuccessBody } from '../../support/requests.js';
import { voidLoss } from '../../support/stock.js';
import { indexArbitrary, qtyArbitrary, selectItem } from '../arbitraries.js';
import { formatQty, scaleValue } from '../arithmetic.js';
import { postToMethodAccount } from '../business-model.js';
import { addToBalance } from '../order-model.js';

function calculateFigures({ orders }, consignment) {
  const { commission, losses, charges } = consignment;
  const lines = orders
    .flatMap(order => (order.isCancelled ? [] : order.lines))
    .filter(line => line.consignment === consignment);
  const sumKeptQty = fieldName =>
    sumBy(lines, line =>
      scaleValue(line.qty - line[fieldName], line.stockQty, line.qty),
    );
  const keptQty = sumKeptQty('returnedQty');
  const netSalesCents = sumBy(
    lines,
    line => line.netCents - line.creditedCents,
  );
  const commissionCents =
    commission.kind === 'percentage'
      ? scaleValue(netSalesCents, commission.basisPoints, 10_000)
      : scaleValue(2 * keptQty, commission.rateCents, 1000);
  const [feeCents, advanceCents] = ['freight', 'advance'].map(kind =>
    sumBy(charges, charge => (charge.kind === kind ? charge.amountCents : 0)),
  );
  return {
    soldQty: sumKeptQty('restockedQty'),
    keptQty,
    lostQty: sumBy(losses, loss => loss.qty),
    totals: {
      netSalesCents,
      commissionCents,
      feeCents,
      advanceCents,
      amountCents: netSalesCents - commissionCents - feeCents - advanceCents,
    },
  };
}

/** Defines an operation whose `run(model, consignment, parameters)` needs a consignment. */
function defineOperation({ weight, parameters, run }) {
  return {
    weight,
    parameters: { ...parameters, consignmentIndex: indexArbitrary },
    async run(model, values) {
      const consignment = selectItem(
        model.consignments,
        values.consignmentIndex,
      );
      if (consignment) {
        await run(model, consignment, values);
      }
    },
  };
}

export const operations = {
  receiveConsignment: {
    weight: 3,
    parameters: {
      index: indexArbitrary,
      qty: qtyArbitrary,
      commission: fc.constantFrom(
        { kind: 'percentage', basisPoints: 650 },
        { kind: 'per_weight', rateCents: 7, unit: 'jin' },
      ),
    },
    async run(model, { index, qty, commission }) {
      const product = selectItem(model.products, index);
      const consignor = selectItem(model.counterparties, index);
      const { id, lots } = await createConsignment(model.business, {
        product,
        consignor,
        commission,
        qty: formatQty(qty),
      });
      model.consignments.push({
        id,
        lots,
        product,
        consignor,
        commission,
        qty,
        losses: [],
        charges: [],
      });
    },
  },

  recordConsignedLoss: defineOperation({
    parameters: { qty: fc.integer({ min: 1, max: 3000 }) },
    async run(model, consignment, { qty }) {
      const { soldQty, lostQty } = calculateFigures(model, consignment);
      const { status, body } = await postConsignedLoss(
        model.business,
        consignment,
        { qty: formatQty(qty) },
      );
      const isWithinLot = soldQty + lostQty + qty <= consignment.qty;
      expect(status).toBe(consignment.isClosed || isWithinLot ? 201 : 409);
      if (status === 201) {
        consignment.losses.push({ id: body.id, qty });
      }
    },
  }),

  createCharge: defineOperation({
    parameters: {
      kind: fc.constantFrom('freight', 'advance'),
      amountCents: fc.integer({ min: 1, max: 3000 }),
    },
    async run(model, consignment, { kind, amountCents }) {
      const input = { kind, amountCents, method: 'wechat' };
      consignment.charges.push(
        await createCharge(model.business, consignment, input),
      );
      postToMethodAccount(model, input.method, -amountCents);
    },
  }),

  voidOldestLossAndCharge: defineOperation({
    async run(model, { losses, charges }) {
      for (const loss of losses.splice(0, 1)) {
        await readSuccessBody(voidLoss(model.business, loss));
      }
      for (const charge of charges.splice(0, 1)) {
        await voidCharge(model.business, charge);
        postToMethodAccount(model, charge.method, charge.amountCents);
      }
    },
  }),

  closeOrReopenConsignment: defineOperation({
    async run({ business }, consignment) {
      const { isClosed, settledFigures } = consignment;
      const { status } = await postConsignmentAction(
        business,
        consignment,
        isClosed ? 'reopen' : 'close',
      );
      expect(status).toBe(settledFigures ? 409 : 200);
      consignment.isClosed = Boolean(settledFigures) || !isClosed;
    },
  }),

  settleConsignment: defineOperation({
    weight: 3,
    async run(model, consignment) {
      const { business } = model;
      const { settledFigures } = consignment;
      const figures = calculateFigures(model, consignment);
      const id = randomUUID();
      const { status } = await postSettlement(
        business,
        await previewSettlement(business, consignment),
        id,
      );
      const isUnchanged = isEqual(figures, settledFigures);
      expect(status).toBe(isUnchanged ? 409 : 201);
      if (isUnchanged) {
        return;
      }
      const amountCents =
        figures.totals.amountCents - (settledFigures?.totals.amountCents ?? 0);
      const settlement = {
        id,
        counterparty: consignment.consignor,
        direction: amountCents < 0 ? 'sale' : 'purchase',
        totalCents: Math.abs(amountCents),
        paidCents: 0,
        creditedCents: 0,
      };
      addToBalance(settlement, settlement.totalCents);
      model.debts.push(settlement);
      Object.assign(consignment, { isClosed: true, settledFigures: figures });
    },
  }),
};

export async function assertMatchesModel(model) {
  const serverConsignments = await listAllItems(
    model.business,
    '/consignments',
  );
  expect(serverConsignments.toReversed()).toMatchObject(
    model.consignments.map(consignment => {
      const { soldQty, lostQty, totals } = calculateFigures(model, consignment);
      const balanceField = consignment.isClosed
        ? 'shrinkageQty'
        : 'remainingQty';
      const lot = {
        soldQty: formatQty(soldQty),
        lostQty: formatQty(lostQty),
        remainingQty: '0.000',
        shrinkageQty: '0.000',
        [balanceField]: formatQty(consignment.qty - soldQty - lostQty),
      };
      return { lots: [lot], totals };
    }),
  );
}
