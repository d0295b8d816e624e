import {
  buildLine,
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
  const order = await createSale(business, {
    counterparty: counterparties[0],
    lines: [
      buildLine(products[0], { qty: '251.5' }),
      buildLine(products[1], { qty: '10' }),
      buildLine(products[4], { qty: '3' }),
    ],
    discountCents: 3,
  });
  await postPayment(business, order, { amountCents: 20000 });
  return order;
}
