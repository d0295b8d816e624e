import { randomUUID } from 'node:crypto';
import { createSampleStall } from './sample-stall.js';

/** `createSampleStall` for a business that weighs. Its first product has a tare and a crate type. */
export async function createWeighingStall(business, language = 'en') {
  const stall = await createSampleStall(business, language);
  const crateTypeId = randomUUID();
  await business.post('/crate-types', {
    id: crateTypeId,
    name: language === 'en' ? 'Plastic crate' : '塑料筐',
    depositCents: 2000,
  });
  await business.patch(`/products/${stall.products[0].id}`, {
    tare: '3',
    crateTypeId,
  });
  await business.patch('/businesses/current', { usesWeighing: true });
  return stall;
}

/** Counts every later tap on the page that is not on a digit or the decimal point. */
export async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener(
      'pointerdown',
      ({ target }) => {
        const label = target.closest(
          '[role=button], [role=radio]',
        )?.textContent;
        window.tapCount += /^[\d.]$/.test(label) ? 0 : 1;
      },
      { capture: true },
    );
  });
  return () => page.evaluate(() => window.tapCount);
}
