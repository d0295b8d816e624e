import {
  createCredit,
  createReplacement,
} from '../../server/test/support/corrections.js';
import {
  buildDeposit,
  buildLine,
  createCrateType,
  createSale,
  postPayment,
} from '../../server/test/support/trades.js';
import { createSampleStall } from './sample-stall.js';

/** Resolves to a sale that fills each part of a receipt, named in `language`. */
export async function createSampleReceiptOrder(business, language) {
  const { products, counterparties } = await createSampleStall(
    business,
    language,
  );
  await business.patch('/businesses/current', {
    stallNumber: 'B-17',
    contactPhone: '13900001234',
    address: '8 Market Road, Fengtai, Beijing',
    ...(language === 'zh-CN' && {
      name: '陈记鲜蔬',
      market: '城东农产品批发市场',
      address: '北京市丰台区市场路8号',
    }),
  });
  const crateType = await createCrateType(business, {
    name: language === 'en' ? 'Plastic crate' : '大塑料筐',
  });
  const mistypedOrder = await createSale(business, {
    product: products[0],
    counterparty: counterparties[0],
  });
  const order = await createReplacement(business, mistypedOrder, {
    lines: [
      buildLine(products[0], {
        qty: '251.5',
        packageCount: 5,
        grossWeights: ['53.2', '54.1', '52.8', '53.4', '53'],
        tare: '3',
      }),
      buildLine(products[1], { qty: '10' }),
      buildLine(products[4], { qty: '3' }),
    ],
    deposits: [buildDeposit(crateType, 5)],
    discountCents: 3,
  });
  await createCredit(
    business,
    order,
    { qty: '10' },
    { crateReturns: [{ crateTypeId: crateType.id, count: 2 }] },
  );
  await postPayment(business, order, { amountCents: 20000 });
  return order;
}
