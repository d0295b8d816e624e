import { partition } from 'es-toolkit';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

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

/** Without cached durations Vitest runs small files last, but these are small and slow. */
const SLOW_FILE_PATTERN = /test\/(model|platform|exports\/processes)/;

class SlowFirstSequencer extends BaseSequencer {
  async sort(files) {
    return partition(await super.sort(files), file =>
      SLOW_FILE_PATTERN.test(file.moduleId),
    ).flat();
  }
}

export default defineConfig({
  test: {
    globalSetup: 'test/support/global-setup.js',
    sequence: { sequencer: SlowFirstSequencer },
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'parallel',
          include: ['test/**/*.test.js'],
          exclude: EXCLUSIVE_FILES,
          // A worker imports the server once; that takes longer than the tests of most files.
          isolate: false,
          // Workers often wait for PostgreSQL or a child process, so three keep two cores busy.
          maxWorkers: 3,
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
