// The import rules of docs/architecture.md, as zones for import/no-restricted-paths.
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** A directory imports only from earlier layers. */
const APP_LAYERS = [
  ['theme', 'config', 'i18n'],
  ['assets', 'utils', 'services'],
  ['store'],
  ['api'],
  ['sync'],
  ['components'],
  ['screens'],
  ['navigation'],
];

/** The directories and files of server/src. */
const SERVER_LAYERS = [
  [
    'business-time.js',
    'clock.js',
    'errors.js',
    'events.js',
    'logger.js',
    'phone.js',
    'search-key.js',
  ],
  ['authorization.js', 'db', 'http', 'xlsx'],
  ['change-feed', 'jobs', 'providers'],
  ['config.js', 'modules'],
  ['middleware', 'realtime', 'routes.js', 'scheduled-jobs.js'],
  ['routing'],
  ['app.js'],
  ['lifecycle.js'],
  ['index.js'],
];

/** Every server module that is not listed here is in the lowest layer. */
const UPPER_SERVER_LAYERS = [
  ['traceability', 'crate-holders'],
  [
    'trades',
    'inventory',
    'finance',
    'onboarding',
    'market',
    'plans',
    'day-closes',
  ],
  [
    'payment-collections',
    'repayments',
    'corrections',
    'statements',
    'budgets',
    'receipts',
    'audit',
    'imports',
    'consignments',
  ],
  ['members', 'settlement-pages'],
  ['reports'],
  ['exports'],
];

function listDirectories(path) {
  return readdirSync(join(__dirname, '..', path), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

function createLayerZones(parentPath, layers) {
  return layers
    .flatMap((layer, layerIndex) =>
      layer.map(name => ({
        target: `${parentPath}/${name}`,
        from: layers
          .slice(layerIndex)
          .flat()
          .filter(otherName => otherName !== name)
          .map(otherName => `${parentPath}/${otherName}`),
        message: `${name} may import only from a lower layer.`,
      })),
    )
    .filter(zone => zone.from.length > 0);
}

const lowestServerLayer = listDirectories('server/src/modules').filter(
  name => !UPPER_SERVER_LAYERS.flat().includes(name),
);

module.exports.importZones = [
  ...createLayerZones('src', APP_LAYERS),
  ...createLayerZones('src/screens', [listDirectories('src/screens')]),
  ...createLayerZones('server/src', SERVER_LAYERS),
  ...createLayerZones('server/src/modules', [
    lowestServerLayer,
    ...UPPER_SERVER_LAYERS,
  ]),
  {
    target: ['index.js', 'src/**/!(*.test).js'],
    from: ['dev', 'test', 'e2e', 'server/src', 'server/dev', 'server/test'],
  },
  {
    target: ['src/*.js', 'src/!(services)/**'],
    from: 'src/services/native',
    message: 'Only index.js imports the native services.',
  },
  {
    target: 'server/src',
    from: ['src', 'server/dev', 'server/test', 'server/bench', 'server/faults'],
  },
  {
    target: 'server/domain',
    from: ['src', 'server/src', 'node_modules', 'server/node_modules'],
  },
];
