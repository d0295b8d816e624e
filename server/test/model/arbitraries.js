import fc from 'fast-check';

/** Thousandths. Round values empty lots exactly; the others exercise rounding. */
export const qtyArbitrary = fc.oneof(
  fc.constantFrom(1000, 2000, 5000, 10_000),
  fc.integer({ min: 1, max: 30_000 }),
);

export const centsArbitrary = fc.integer({ min: 0, max: 50_000 });
export const positiveCentsArbitrary = fc.integer({ min: 1, max: 50_000 });
export const methodArbitrary = fc.constantFrom('cash', 'wechat', 'alipay');

/** An operation is generated before its records exist, so it refers to them by index. */
export const indexArbitrary = fc.nat(59);

/** Returns undefined when `items` is empty. */
export function selectItem(items, index) {
  return items[index % items.length];
}
