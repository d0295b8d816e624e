import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import {
  getClockOffsetMs,
  shiftClock,
} from '../server/test/support/test-clock';
import { extendTimeouts, FALLBACK_TIMEOUTS_MS } from './fallbackTimeouts.mjs';
import { trackRequests } from './pendingRequests';

// React captures stack traces for 10,000 elements in each second of this clock, which would take a
// sixth of the run. A stopped clock also disables time slicing, which the Playwright flows cover.
performance.now = () => 0;

shiftClock(getClockOffsetMs());
extendTimeouts(FALLBACK_TIMEOUTS_MS);

// With an empty cache, a file's first wait includes transforming the modules that it renders.
configure({ asyncUtilTimeout: 90_000 });

// The query cache's five-minute timers would keep this file's copy of the app in the worker's memory,
// and Phoenix's polling of a closed socket would delay the worker's exit.
const timeouts = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(startTimer, _receiver, args) {
    const timeout = startTimer(...args);
    timeouts.push(timeout);
    return timeout.unref();
  },
});

const waitForRequests = trackRequests();

// A response handler may load a module, which Jest refuses once the file has ended.
afterAll(async () => {
  await waitForRequests();
  timeouts.forEach(timeout => clearTimeout(timeout));
});

// The app runs against a real server, so updates arrive outside `act`, as they do on a phone.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
