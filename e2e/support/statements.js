import { DAY_MS } from '@dawnstall/domain/dates';
import { createCredit } from '../../server/test/support/corrections.js';
import { createHttpBusiness } from '../../server/test/support/http-businesses.js';
import { createRecipientCounterparty } from '../../server/test/support/http-linked-trades.js';
import { readSuccessBody } from '../../server/test/support/requests.js';
import {
  buildDeposit,
  buildLine,
  createCrateType,
  createSale,
  postPayment,
} from '../../server/test/support/trades.js';
import { createSampleStall } from './sample-stall.js';

const NAMES = {
  en: {
    seller: 'Chen Fresh Produce',
    market: 'East Market',
    buyer: 'Lotus Hotpot',
    crate: 'Plastic crate',
  },
  'zh-CN': {
    seller: '陈记鲜蔬',
    market: '城东农产品批发市场',
    buyer: '荷花火锅',
    crate: '塑料筐',
  },
};

/** Gives `seller` a linked `buyer` with a balance from last month and an order still to confirm. */
export async function createSampleAccount(seller, language) {
  const names = NAMES[language];
  const { products } = await createSampleStall(seller, language);
  await seller.patch('/businesses/current', {
    name: names.seller,
    market: names.market,
    stallNumber: 'B-17',
    contactPhone: '13900001234',
  });
  const buyer = await createHttpBusiness({ name: names.buyer, role: 'buyer' });
  const counterparty = await createRecipientCounterparty(seller, buyer);
  const crateType = await createCrateType(seller, { name: names.crate });

  function createDatedSale(ageDays, quantities, options) {
    return createSale(seller, {
      counterparty,
      lines: quantities.map((qty, index) =>
        buildLine(products[index], { qty }),
      ),
      occurredAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
      ...options,
    });
  }

  const sales = [
    await createDatedSale(35, ['420', '48']),
    await createDatedSale(6, ['251.5', '10'], {
      discountCents: 103,
      deposits: [buildDeposit(crateType, 5)],
    }),
    await createDatedSale(3, ['180', '24', '96.5', '60'], {
      payments: [{ amountCents: 50000, method: 'cash' }],
    }),
  ];
  for (const { id } of sales) {
    await readSuccessBody(buyer.post(`/orders/${id}/confirm`));
  }
  await createCredit(
    seller,
    sales[1],
    { kind: 'return_as_waste', qty: '20' },
    { crateReturns: [{ crateTypeId: crateType.id, count: 2 }] },
  );
  await postPayment(seller, sales[0], {
    amountCents: 120000,
    method: 'wechat',
  });
  await createDatedSale(0, ['96', '15']);
  return { buyer, names, createDatedSale };
}
