import { createNewConsignmentValues } from './consignmentDraft';

function createLot(product) {
  const params = {
    origin: 'Shouguang',
    lines: [{ name: 'tomato', qty: '500.000', unit: 'kg' }],
  };
  return createNewConsignmentValues(params, {
    products: [{ id: 'product', ...product }],
  }).lots[0];
}

test("converts an appointment's weight to the unit of the product with its name", () => {
  expect(createLot({ name: 'Tomato', unit: 'jin' })).toMatchObject({
    productId: 'product',
    qty: '1000.000',
    unit: 'jin',
    origin: 'Shouguang',
  });
});

test('leaves the quantity empty when the weight does not convert', () => {
  expect(createLot({ name: 'Tomato', unit: 'box' })).toMatchObject({
    qty: '',
    unit: 'box',
  });
});

test('marks unknown produce as a new product', () => {
  expect(createLot({ name: 'Carrot', unit: 'jin' })).toMatchObject({
    productName: 'tomato',
    qty: '500.000',
    isNewProduct: true,
  });
});
