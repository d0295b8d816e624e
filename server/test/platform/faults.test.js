import { expect, onTestFinished, test } from 'vitest';
import { runFaults } from '../../faults/run.js';

const TIMEOUT_MS = 300_000;

test(
  'keeps every write exactly once through each kind of fault',
  async () => {
    const resources = new AsyncDisposableStack();
    onTestFinished(() => resources.disposeAsync(), TIMEOUT_MS);

    const { violations, eventCounts } = await runFaults(resources, {
      seed: '1',
      operationCount: 400,
      roundSize: 100,
      finalOutageMs: 0,
    });

    expect(violations).toEqual([]);
    expect(Object.keys(eventCounts)).toEqual(
      expect.arrayContaining([
        'fault: one server killed',
        'fault: database crashed and both servers killed',
        'fault: database restarted',
        'fault: database crashed',
        'request: response dropped after commit',
        'bank: timeout, then success',
        'job: collection expired',
      ]),
    );
  },
  TIMEOUT_MS,
);
