import { HOUR_MS } from '@dawnstall/domain/dates';
import {
  buildLine,
  createCounterparty,
  createLot,
  createProduct,
  createSale,
} from '../../server/test/support/trades.js';

const PRODUCTS = [
  {
    names: ['Tomato', '西红柿'],
    category: 'vegetables',
    unit: 'jin',
    defaultPriceCents: 235,
  },
  {
    names: ['Bok choy', '小白菜'],
    category: 'leafy_greens',
    unit: 'kg',
    defaultPriceCents: 450,
  },
  {
    names: ['Carrot', '胡萝卜'],
    category: 'roots',
    unit: 'jin',
    defaultPriceCents: 140,
  },
  {
    names: ['Green beans', '四季豆'],
    category: 'beans',
    unit: 'jin',
    defaultPriceCents: 380,
  },
  {
    names: ['Orange', '橙子'],
    category: 'fruit',
    unit: 'box',
    defaultPriceCents: 5800,
  },
];
const CUSTOMER_NAMES = [
  ['Golden Wok', '金锅饭店'],
  ['Riverside Grocer', '河畔生鲜'],
  ['No. 2 School Canteen', '二中食堂'],
];

/** Gives `business` a small catalogue and a week of sales, named in `language`. */
export async function createSampleStall(business, language) {
  const nameIndex = language === 'en' ? 0 : 1;
  const products = [];
  for (const { names, ...fields } of PRODUCTS) {
    const product = await createProduct(business, {
      name: names[nameIndex],
      ...fields,
    });
    const qty = fields.unit === 'box' ? 400 : 5000;
    await createLot(business, product, {
      qty: String(qty),
      costCents: (qty * fields.defaultPriceCents * 3) / 4,
      origin: ['Shouguang', '山东寿光'][nameIndex],
    });
    products.push(product);
  }
  const counterparties = await Promise.all(
    CUSTOMER_NAMES.map((names, index) =>
      createCounterparty(business, {
        name: names[nameIndex],
        phone: `1390000100${index}`,
      }),
    ),
  );
  const orders = [];
  for (let index = 20; index >= 0; index--) {
    const lines = [index, index + 1].map(productIndex => {
      const product = products[productIndex % products.length];
      return buildLine(product, {
        qty: String(product.unit === 'box' ? 4 + index : 120 + index * 17),
      });
    });
    const payments =
      index % 2
        ? []
        : [{ amountCents: 20000, method: index % 4 ? 'wechat' : 'cash' }];
    const occurredAt = new Date(
      Date.now() - index * index * 0.4 * HOUR_MS,
    ).toISOString();
    orders.unshift(
      await createSale(business, {
        counterparty: counterparties[index % 3],
        lines,
        payments,
        occurredAt,
      }),
    );
  }
  return { products, counterparties, orders };
}
