const IDLE_FRAME_COUNT = 3;

/** Waits for consecutive frames without a DOM change or, unless `areReadsStalled`, a read. */
export function waitUntilIdle(page, { areReadsStalled = false } = {}) {
  return page.evaluate(
    async options => {
      let frameCount = 0;
      const observer = new MutationObserver(() => {
        frameCount = 0;
      });
      observer.observe(document.body, { subtree: true, childList: true });
      while (frameCount < options.frameCount) {
        await new Promise(requestAnimationFrame);
        const isBusy = !options.areReadsStalled && window.preview.isFetching();
        frameCount = isBusy ? 0 : frameCount + 1;
      }
      observer.disconnect();
    },
    { areReadsStalled, frameCount: IDLE_FRAME_COUNT },
  );
}

/** Opens an entry of `listScreens`. `options` go to `waitUntilIdle`. */
export async function openScreen(page, screen, options) {
  await page.evaluate(
    ({ routeName, params }) => window.preview.openRoute(routeName, params),
    screen,
  );
  await waitUntilIdle(page, options);
}

/** Resolves to false when the screen in front does not scroll. */
export async function scrollToEnd(page) {
  const hasScrolled = await page.evaluate(() => {
    const scrollView = [...document.querySelectorAll('#phone div')].find(
      element =>
        !element.closest('[aria-hidden=true]') &&
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto',
    );
    if (scrollView) {
      scrollView.scrollTop = scrollView.scrollHeight;
    }
    return Boolean(scrollView);
  });
  await waitUntilIdle(page);
  return hasScrolled;
}
