// Invented businesses. Prices and costs are in cents per unit; saleQty is a typical line.
function defineProduct(
  name,
  category,
  unit,
  [costCents, priceCents],
  saleQty,
  origin,
) {
  return { name, category, unit, costCents, priceCents, saleQty, origin };
}

const STALL_PRODUCTS = [
  defineProduct('Tomato', 'vegetables', 'jin', [180, 235], 220, 'Shouguang'),
  defineProduct('Cucumber', 'vegetables', 'jin', [140, 190], 160, 'Shouguang'),
  defineProduct('Green beans', 'beans', 'jin', [290, 380], 70, 'Shouguang'),
  defineProduct('Bok choy', 'leafy_greens', 'kg', [320, 450], 45, 'Shouguang'),
  defineProduct('Lettuce', 'leafy_greens', 'kg', [320, 440], 35, 'Kunming'),
  defineProduct(
    'Napa cabbage',
    'leafy_greens',
    'jin',
    [55, 85],
    260,
    'Tangshan',
  ),
  defineProduct('Carrot', 'roots', 'jin', [95, 140], 180, 'Xiamen'),
  defineProduct('Potato', 'roots', 'jin', [90, 130], 280, 'Tengzhou'),
  defineProduct('Garlic', 'aromatics', 'bag', [7200, 8800], 3, 'Jinxiang'),
  defineProduct('Ginger', 'aromatics', 'jin', [480, 620], 30, 'Anqiu'),
  defineProduct('Orange', 'fruit', 'box', [4600, 5800], 9, 'Ganzhou'),
  defineProduct('Apple', 'fruit', 'box', [6200, 7600], 6, 'Yantai'),
];

const STALL_TARES = {
  Tomato: '3',
  Cucumber: '3',
  'Green beans': '2',
  'Bok choy': '1.5',
  Lettuce: '1.5',
  Carrot: '0.5',
  Potato: '0.5',
};

const FARM_PRODUCTS = STALL_PRODUCTS.slice(0, 4).map(product => ({
  ...product,
  priceCents: product.costCents,
  costCents: Math.round(product.costCents * 0.6),
  saleQty: product.saleQty * 6,
}));

const RESTAURANT_PRODUCTS = STALL_PRODUCTS.filter(
  ({ unit }) => unit === 'jin' || unit === 'kg',
).map(product => ({
  ...product,
  costCents: product.priceCents,
  offInventory: true,
}));

/** The distributor's products that show each stock warning today. */
export const AGEING_PRODUCT_NAME = 'Apple';
export const OVERSOLD_PRODUCT_NAME = 'Lettuce';

export const SAMPLE_BUSINESSES = {
  distributor: {
    usesWeighing: true,
    products: STALL_PRODUCTS.map(product => ({
      ...product,
      tare: STALL_TARES[product.name],
    })),
    customerNames: [
      'Riverside Grocer',
      'No. 2 School Canteen',
      'Corner Fruit Shop',
      'Lotus Hotpot',
      'Auntie Zhao',
      'Harbour Hotel',
      '李记饺子馆',
    ],
    suppliers: [
      {
        name: 'Green Valley Co-op',
        categories: ['vegetables', 'beans', 'leafy_greens'],
      },
      { name: 'Ma Family Roots', categories: ['roots', 'aromatics'] },
      { name: 'Southern Orchards', categories: ['fruit'] },
    ],
    dailySaleCount: 14,
  },
  supplier: {
    products: FARM_PRODUCTS,
    customerNames: ['Wang Brothers Produce', 'North Gate Wholesale'],
    suppliers: [],
    dailySaleCount: 2,
  },
  buyer: {
    products: RESTAURANT_PRODUCTS,
    customerNames: [],
    suppliers: [
      {
        name: 'Wang Brothers Produce',
        categories: ['vegetables', 'beans', 'leafy_greens'],
      },
      { name: 'North Gate Wholesale', categories: ['roots', 'aromatics'] },
    ],
    dailySaleCount: 0,
  },
};
