import '@shopify/flash-list/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 45_000 });

// The query cache's five-minute timers would keep this file's copy of the app in the worker's memory.
const queryTimers = [];

function registerTimer(timer) {
  queryTimers.push(timer);
  return timer.unref();
}

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) =>
    registerTimer(setTimeout(callback, delayMs)),
  setInterval: (callback, delayMs) =>
    registerTimer(setInterval(callback, delayMs)),
  clearTimeout,
  clearInterval,
});

afterAll(() => queryTimers.forEach(timer => clearTimeout(timer)));

// The app runs against a real server, so updates arrive outside `act`, as they do on a phone.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
