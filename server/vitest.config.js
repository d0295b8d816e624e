import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** These files mock a module, or run a job that would change the rows of a concurrent test. */
const EXCLUSIVE_FILES = [
  'test/onboarding/submissions.test.js',
  'test/uploads/retention.test.js',
  'test/uploads/storage-faults.test.js',
];

/** A timeout only ends a test that hangs, so each is far above what a busy machine needs. */
const TIMEOUTS = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    globalSetup: 'test/support/global-setup.js',
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'parallel',
          include: ['test/**/*.test.js'],
          exclude: EXCLUSIVE_FILES,
          // A worker imports the server once; that takes longer than the tests of most files.
          isolate: false,
          maxWorkers: Math.min(availableParallelism(), 3),
        },
      },
      {
        test: {
          ...TIMEOUTS,
          name: 'exclusive',
          include: EXCLUSIVE_FILES,
          fileParallelism: false,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
