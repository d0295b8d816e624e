const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'uuid',
  'd3-[^/]+',
  'internmap',
  'standard-navigation',
];

/** These tests render nothing and reach no code that depends on the platform, so they run once. */
const PLATFORM_INDEPENDENT_TESTS = [
  '<rootDir>/src/(api|i18n|store|utils)/',
  '<rootDir>/src/sync/(eventRefresh|exhaustedResources|queue|submitRecord)',
];

const SOURCE_PATTERN = '^.+\\.(js|ts|tsx)$';
const BABEL_TRANSFORM = ['babel-jest', { inputSourceMap: false }];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    clearMocks: true,
    moduleNameMapper: {
      '^lucide-react-native/icons/': '<rootDir>/test/FakeIcon.js',
    },
    // React reads these for every element, and a global lookup is slow inside Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    // Merging the libraries' own source maps is a large part of transforming them.
    transform: {
      [SOURCE_PATTERN]: BABEL_TRANSFORM,
      '\\.mjs$': BABEL_TRANSFORM,
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
      // React's prebuilt renderer is 800 kB of CommonJS.
      '/Renderer/implementations/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    {
      ...createProject('android'),
      testPathIgnorePatterns: PLATFORM_INDEPENDENT_TESTS,
    },
  ],
  globalSetup: '<rootDir>/test/globalSetup.js',
  globalTeardown: '<rootDir>/test/globalTeardown.js',
  maxWorkers: Math.min(availableParallelism(), 4),
  // Every test file loads the whole app, and a worker keeps part of each copy.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 180_000,
};
