import { expect, test } from 'vitest';
import {
  createSharedOrder,
  createTradingPair,
} from '../support/linked-trades.js';
import {
  collectEvents,
  joinChannel,
  startSocketServer,
} from '../support/realtime.js';
import { postPayment } from '../support/trades.js';

test.each(['seller', 'recipient'])(
  'publishes the issue, confirmation and payment to the %s',
  async side => {
    const pair = await createTradingPair();
    const subscription = await joinChannel(
      await startSocketServer(pair[side]),
      pair[side],
    );

    const order = await createSharedOrder(pair);
    const { body: payment } = await postPayment(pair.seller, order, {
      amountCents: 100,
    });

    const events = await collectEvents(subscription);
    expect(events.filter(({ name }) => name !== 'records_changed')).toEqual([
      { name: 'order_issued', ids: { orderId: order.id } },
      { name: 'order_confirmed', ids: { orderId: order.id } },
      {
        name: 'payment_updated',
        ids: { orderId: order.id, paymentId: payment.id },
      },
    ]);
  },
);
