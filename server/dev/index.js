import { runUntilSignal } from '../src/lifecycle.js';
import { createDevConfig } from './config.js';
import { startDevServer } from './server.js';
import { TEST_LOGINS } from './test-logins.js';

await runUntilSignal(async () => {
  const config = createDevConfig();
  const server = await startDevServer(config, {
    onSmsCode: ({ phone, code }) =>
      console.log(`Sign-in code for ${phone}: ${code}`),
  });
  const serverUrl = `http://${config.HOST}:${server.port}`;
  console.log(`Server: ${serverUrl}`);
  console.log(`Console (bank, acquirer, market and stores): ${serverUrl}/dev`);
  console.log(
    'Test logins (each code is printed here and shown in the preview):',
  );
  for (const { phone, role, name } of TEST_LOGINS) {
    console.log(`  ${phone.replace('+86', '')}  ${role.padEnd(12)} ${name}`);
  }
  return server;
});
