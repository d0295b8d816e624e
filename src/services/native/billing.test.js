import { billing } from './billing';
import NativeStoreBilling from './NativeStoreBilling';

jest.mock('./NativeStoreBilling', () => ({ purchase: jest.fn() }));

test.each(['purchase_cancelled', 'store_unavailable'])(
  "rejects a purchase with the store's code %s",
  async code => {
    NativeStoreBilling.purchase.mockRejectedValue({ code });

    await expect(billing.purchase('business-1')).rejects.toEqual({ code });
  },
);
