import { screen } from '@testing-library/react-native';
import { settleConsignment } from '../../../../server/test/support/consignments';
import { queryDatabase } from '../../../../server/test/support/query-database';
import {
  buildDeposit,
  buildLine,
  createCrateType,
  createSale,
} from '../../../../server/test/support/trades';
import {
  createSellingStall,
  openConsignment,
} from '../../../../test/consignments';
import { createStall } from '../../../../test/orderForms';
import { pressButton, renderApp, selectTab } from '../../../../test/renderApp';

test.each([
  [
    "UPDATE trade_lines SET gross_weights[2] = '9.000'",
    'Line 1 · Weighing 2',
    '6.5',
  ],
  ['DELETE FROM trade_deposits', 'Crate deposits', 'Plastic crate · ¥40.00'],
])('names the field after %s', async (statement, fieldLabel, recordedValue) => {
  const { business, product, services } = await createStall();
  const order = await createSale(business, {
    lines: [buildLine(product, { qty: '10.5', grossWeights: ['4', '6.5'] })],
    deposits: [buildDeposit(await createCrateType(business), 2)],
  });
  await queryDatabase(`${statement} WHERE order_id = $1`, [order.id]);
  await renderApp(services);

  await selectTab('Trade');
  await pressButton(new RegExp(order.number));

  expect(await screen.findByText(recordedValue)).toBeOnTheScreen();
  expect(screen.getByText(fieldLabel)).toBeOnTheScreen();
});

test("names a settlement's altered commission kind", async () => {
  const { business, consignment } = await createSellingStall();
  const settlement = await settleConsignment(business, consignment);
  await queryDatabase(
    "UPDATE settlements SET figures = jsonb_set(figures::jsonb, '{commission}', $2) WHERE id = $1",
    [settlement.id, { kind: 'per_weight', rateCents: 10, unit: 'kg' }],
  );
  await openConsignment(business, 'Settled');

  await pressButton('View settlement');

  expect(await screen.findByText('By weight')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Other detail/)).toHaveLength(0);
});
