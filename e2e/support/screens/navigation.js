const IDLE_FRAME_COUNT = 3;
const IDLE_TIMEOUT_MS = 45_000;

/** Waits for consecutive frames without a DOM change or, unless `areReadsStalled`, a read. */
export function waitUntilIdle(page, { areReadsStalled = false } = {}) {
  return page.evaluate(
    async options => {
      const deadlineMs = performance.now() + options.timeoutMs;
      let frameCount = 0;
      const observer = new MutationObserver(() => {
        frameCount = 0;
      });
      observer.observe(document.body, { subtree: true, childList: true });
      while (frameCount < options.frameCount) {
        await new Promise(requestAnimationFrame);
        const queryHashes = window.preview.listFetchingQueries();
        if (performance.now() > deadlineMs) {
          throw new Error(
            `page is not idle after ${options.timeoutMs} ms; fetching queries: [${queryHashes}]`,
          );
        }
        const isBusy = !options.areReadsStalled && queryHashes.length > 0;
        frameCount = isBusy ? 0 : frameCount + 1;
      }
      observer.disconnect();
    },
    {
      areReadsStalled,
      frameCount: IDLE_FRAME_COUNT,
      timeoutMs: IDLE_TIMEOUT_MS,
    },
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
