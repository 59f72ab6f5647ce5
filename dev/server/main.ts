import { networkInterfaces } from 'node:os';
import { runCommand } from '@humraah/backend/command/run-command';
import { systemClock } from '@humraah/backend/gateway/clock';
import { stopOnSignal } from '@humraah/backend/stop-on-signal';
import { createDevClock } from './dev-clock';
import { startDevServer } from './start-dev-server';

const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;

await runCommand('The dev server did not start.', async () => {
  const server = await startDevServer({
    env: process.env,
    clock: createDevClock(systemClock),
    host: networkAddress,
    onSms: ({ phone, text }) => console.log(`SMS to ${phone}: ${text}`),
    onProgress: console.log,
  });
  server.sweeper.start();
  console.log(`Humraah's dev server is at ${server.url}`);
  stopOnSignal(server);
});
