import { HOUR_MS } from '@dawnstall/domain/dates';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { getCostAdjustmentCents } from '../../purchases/fixtures.js';
import { listAllItems, readSuccessBody } from '../../support/requests.js';
import { createStockCount, postLoss, voidLoss } from '../../support/stock.js';
import { createLot, getStock } from '../../support/trades.js';
import {
  centsArbitrary,
  indexArbitrary,
  qtyArbitrary,
  selectItem,
} from '../arbitraries.js';
import { formatQty, scaleValue } from '../arithmetic.js';
import {
  addLot,
  calculateDrawnCents,
  calculateOnHand,
  calculateStockCents,
  listOpenLots,
  reverseWithdrawals,
  voidLot,
  withdrawLoss,
} from '../stock-model.js';

function listLots(model) {
  return model.products.flatMap(product => product.lots);
}

function fetchOpenLots(model, product) {
  return listAllItems(model.business, `/products/${product.id}/lots`);
}

export const operations = {
  receiveLot: {
    weight: 3,
    parameters: {
      productIndex: indexArbitrary,
      qty: qtyArbitrary,
      costCents: centsArbitrary,
      ageHours: fc.constantFrom(0, 0, 1, 30),
    },
    async run(
      { business, products },
      { productIndex, qty, costCents, ageHours },
    ) {
      const product = selectItem(products, productIndex);
      const receivedAt = new Date(
        Date.parse(business.app.clock.getInstant()) - ageHours * HOUR_MS,
      ).toISOString();
      const { id } = await createLot(business, product, {
        qty: formatQty(qty),
        costCents,
        occurredAt: receivedAt,
      });
      addLot(product, { id, qty, costCents, receivedAt });
    },
  },

  voidLot: {
    parameters: { lotIndex: indexArbitrary },
    async run(model, { lotIndex }) {
      // The model has no id for a purchase's lot, which only a cancellation voids.
      const lot = selectItem(
        listLots(model).filter(({ id, isVoided }) => id && !isVoided),
        lotIndex,
      );
      if (lot) {
        await readSuccessBody(model.business.post(`/lots/${lot.id}/void`));
        voidLot(lot);
      }
    },
  },

  recordLoss: {
    weight: 4,
    parameters: {
      productIndex: indexArbitrary,
      lotIndex: fc.option(indexArbitrary, { freq: 2 }),
      availablePercent: fc.oneof(
        fc.constantFrom(100, 101),
        fc.integer({ min: 1, max: 99 }),
      ),
    },
    async run(model, { productIndex, lotIndex, availablePercent }) {
      const product = selectItem(model.products, productIndex);
      const lot =
        lotIndex === null
          ? undefined
          : selectItem(listOpenLots(product), lotIndex);
      const availableQty = lot?.remainingQty ?? calculateOnHand(product);
      const qty = Math.max(
        1,
        Math.ceil((availableQty * availablePercent) / 100),
      );
      const response = await postLoss(model.business, product, {
        qty: formatQty(qty),
        lotId:
          lot && selectItem(await fetchOpenLots(model, product), lotIndex).id,
      });
      if (qty > availableQty) {
        expect(response.status).toBe(409);
        return;
      }
      const { id, valueCents } = await readSuccessBody(response);
      const withdrawal = withdrawLoss(product, qty, lot);
      model.losses.push({ id, withdrawal });
      expect(valueCents).toBe(calculateDrawnCents(withdrawal));
    },
  },

  /** May select a voided loss, which changes nothing. */
  voidLoss: {
    weight: 2,
    parameters: { lossIndex: indexArbitrary },
    async run(model, { lossIndex }) {
      const loss = selectItem(model.losses, lossIndex);
      if (loss) {
        await readSuccessBody(voidLoss(model.business, loss));
        reverseWithdrawals([loss.withdrawal]);
      }
    },
  },

  countStock: {
    parameters: {
      productIndex: indexArbitrary,
      countedQty: fc.oneof(fc.constant(0), qtyArbitrary),
    },
    async run({ business, products, losses }, { productIndex, countedQty }) {
      const product = selectItem(products, productIndex);
      const onHand = calculateOnHand(product);
      const {
        lines: [line],
      } = await createStockCount(business, [
        [product, formatQty(countedQty), formatQty(onHand)],
      ]);
      if (countedQty < onHand) {
        losses.push({
          id: line.lossId,
          withdrawal: withdrawLoss(product, onHand - countedQty),
        });
      } else if (countedQty > onHand) {
        const qty = countedQty - onHand;
        const latestLot = product.lots.findLast(
          lot => !lot.isVoided && !lot.isCountGain,
        );
        addLot(product, {
          id: line.lotId,
          isCountGain: true,
          qty,
          costCents: latestLot
            ? scaleValue(latestLot.costCents, qty, latestLot.qty)
            : 0,
          receivedAt: business.app.clock.getInstant(),
        });
      }
    },
  },
};

async function assertProductMatches(model, product) {
  const onHand = formatQty(calculateOnHand(product));
  expect(await getStock(model.business, product.id)).toEqual({
    onHand,
    valueCents: calculateStockCents(product),
  });
  expect(await fetchOpenLots(model, product)).toMatchObject(
    listOpenLots(product).map(lot => ({
      remainingQty: formatQty(lot.remainingQty),
      remainingValueCents: lot.remainingCents,
    })),
  );
}

/** Every cent received is in stock, in the cost of a sale, in a loss or in a cost adjustment. */
async function assertValueConserved(model) {
  const { lossCents, soldCostCents } = await readSuccessBody(
    model.business.get('/loss-summary'),
  );
  const adjustmentCents = await getCostAdjustmentCents(model.business);
  const receivedCents = sumBy(listLots(model), lot =>
    lot.isVoided ? 0 : lot.costCents - lot.creditedCents,
  );
  const stockCents = sumBy(model.products, calculateStockCents);

  expect(lossCents).toBe(
    sumBy(model.losses, loss => calculateDrawnCents(loss.withdrawal)),
  );
  expect(soldCostCents).toBe(
    sumBy(
      model.orders.flatMap(order => order.withdrawals),
      calculateDrawnCents,
    ),
  );
  expect(stockCents + soldCostCents + lossCents - adjustmentCents).toBe(
    receivedCents,
  );
}

export async function assertMatchesModel(model) {
  for (const product of model.products) {
    await assertProductMatches(model, product);
  }
  await assertValueConserved(model);
}
