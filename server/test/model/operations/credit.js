import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import {
  getOpenItems,
  postOpeningBalance,
  postRefund,
  postRepayment,
  postReversal,
} from '../../support/repayments.js';
import { describeRefusal, readSuccessBody } from '../../support/requests.js';
import {
  centsArbitrary,
  indexArbitrary,
  methodArbitrary,
  positiveCentsArbitrary,
  selectItem,
} from '../arbitraries.js';
import { postToMethodAccount } from '../business-model.js';

const SIDES = {
  receivable: { direction: 'sale', accountSign: 1 },
  payable: { direction: 'purchase', accountSign: -1 },
};

const tenderParameters = {
  counterpartyIndex: indexArbitrary,
  side: fc.constantFrom(...Object.keys(SIDES)),
  method: methodArbitrary,
};

function calculateDueCents({ totalCents, paidCents, creditedCents }) {
  return totalCents - paidCents - creditedCents;
}

/** An opening balance has the amount fields of an order. */
function calculatePosition({ debts }, counterparty, side) {
  const items = [
    side === 'payable' && counterparty.openingBalance,
    ...debts.filter(
      order =>
        order.counterparty === counterparty &&
        order.direction === SIDES[side].direction &&
        !order.isCancelled,
    ),
  ].filter(item => item && calculateDueCents(item) > 0);
  const prepaymentCents =
    sumBy(items, calculateDueCents) - counterparty[`${side}Cents`];
  return { items, prepaymentCents };
}

function applyTender(model, counterparty, { side, method, amountCents }) {
  if (amountCents !== 0) {
    counterparty[`${side}Cents`] -= amountCents;
    postToMethodAccount(model, method, SIDES[side].accountSign * amountCents);
  }
}

export const operations = {
  /** Only on the payable side, because `issueSale` derives the prepayment from orders alone. */
  setOpeningBalance: {
    parameters: {
      counterpartyIndex: indexArbitrary,
      amountCents: centsArbitrary,
    },
    async run(model, { counterpartyIndex, amountCents }) {
      const counterparty = selectItem(model.counterparties, counterpartyIndex);
      counterparty.openingBalance ??= {
        totalCents: 0,
        paidCents: 0,
        creditedCents: 0,
      };
      const { totalCents, paidCents, creditedCents } =
        counterparty.openingBalance;
      const { status } = await postOpeningBalance(
        model.business,
        counterparty,
        { side: 'payable', amountCents },
      );
      expect(status).toBe(amountCents < paidCents + creditedCents ? 409 : 200);
      if (status === 200) {
        counterparty.payableCents += amountCents - totalCents;
        counterparty.openingBalance.totalCents = amountCents;
      }
    },
  },

  /** Pays what the items owe plus `differenceCents`, and may waive a shortfall. */
  createRepayment: {
    weight: 3,
    parameters: {
      ...tenderParameters,
      differenceCents: fc.constantFrom(-30_000, -550, 0, 1, 7000),
      picksItems: fc.boolean(),
      usesPrepayment: fc.boolean(),
      waivesRemainder: fc.boolean(),
    },
    async run(model, { counterpartyIndex, side, method, ...options }) {
      const counterparty = selectItem(model.counterparties, counterpartyIndex);
      const position = calculatePosition(model, counterparty, side);
      const items = position.items.filter(
        (item, index) => !options.picksItems || (item.id && index % 2 === 0),
      );
      const prepaymentCents = options.usesPrepayment
        ? position.prepaymentCents
        : 0;
      const unpaidCents = sumBy(items, calculateDueCents) - prepaymentCents;
      const amountCents = Math.max(1, unpaidCents + options.differenceCents);
      const waiverCents = options.waivesRemainder
        ? Math.max(0, unpaidCents - amountCents)
        : 0;
      const tender = { side, method, amountCents };
      const response = await postRepayment(model.business, counterparty, {
        ...tender,
        prepaymentCents,
        waiverCents,
        itemIds: options.picksItems ? items.map(item => item.id) : undefined,
      });
      if (waiverCents > 10_000) {
        expect(describeRefusal(response)).toBe('409 waiver_not_allowed');
        return;
      }
      await readSuccessBody(response);
      applyTender(model, counterparty, tender);
      counterparty[`${side}Cents`] -= waiverCents;
      let availableCents = amountCents + prepaymentCents;
      for (const item of items) {
        const paidCents = Math.min(availableCents, calculateDueCents(item));
        item.paidCents += paidCents;
        availableCents -= paidCents;
        if (waiverCents > 0 && calculateDueCents(item) > 0) {
          item.creditedCents += calculateDueCents(item);
          item.hasCredit = true;
        }
      }
    },
  },

  createRefund: {
    weight: 2,
    parameters: {
      ...tenderParameters,
      prepaymentPercent: fc.constantFrom(30, 100, 101),
    },
    async run(model, { counterpartyIndex, prepaymentPercent, ...tender }) {
      const counterparty = selectItem(model.counterparties, counterpartyIndex);
      const { prepaymentCents } = calculatePosition(
        model,
        counterparty,
        tender.side,
      );
      const amountCents = Math.max(
        1,
        Math.ceil((prepaymentCents * prepaymentPercent) / 100),
      );
      const { status } = await postRefund(model.business, counterparty, {
        ...tender,
        amountCents,
      });
      expect(status).toBe(amountCents > prepaymentCents ? 409 : 201);
      if (status === 201) {
        applyTender(model, counterparty, {
          ...tender,
          amountCents: -amountCents,
        });
      }
    },
  },

  /** A reversed repayment changes nothing, except that it creates its method's account. */
  reverseRepayment: {
    parameters: { ...tenderParameters, amountCents: positiveCentsArbitrary },
    async run(model, { counterpartyIndex, ...tender }) {
      const counterparty = selectItem(model.counterparties, counterpartyIndex);
      const input = { ...tender, id: randomUUID() };
      await readSuccessBody(postRepayment(model.business, counterparty, input));
      await readSuccessBody(postReversal(model.business, input));
      postToMethodAccount(model, tender.method, 0);
    },
  },
};

export async function assertMatchesModel(model) {
  for (const counterparty of model.counterparties) {
    for (const side of Object.keys(SIDES)) {
      const { items, prepaymentCents } = calculatePosition(
        model,
        counterparty,
        side,
      );
      expect(
        await getOpenItems(model.business, counterparty, side),
      ).toMatchObject({
        items: items.map(item => ({ dueCents: calculateDueCents(item) })),
        prepaymentCents,
      });
    }
  }
}
