// Starts the development server, Metro and the browser preview, and stops them together.
import { concurrently } from 'concurrently';
import { createDevConfig } from '../server/dev/config.js';
import { startDevServer } from '../server/dev/server.js';

// One start creates and seeds the database, so the preview opens on a server that answers.
console.log(
  'Preparing the database. The first run also writes the sample data.',
);
try {
  const { stopServer } = await startDevServer(createDevConfig());
  await stopServer();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node --watch --watch-preserve-output dev/index.js',
      cwd: 'server',
    },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'vite --config dev/vite.config.mjs' },
  ],
  { killOthersOn: ['failure'], prefixColors: 'auto' },
);
await result.catch(() => process.exit(1));
