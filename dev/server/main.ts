import { networkInterfaces } from 'node:os';
import { runCommand } from '@humraah/backend/command/run-command';
import { stopOnSignal } from '@humraah/backend/stop-on-signal';
import { databaseUrl } from './databases';
import { openKeptClock } from './kept-clock';
import { startDevServer } from './start-dev-server';

const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;

await runCommand('The dev server did not start.', async () => {
  const server = await startDevServer({
    env: process.env,
    clock: await openKeptClock(databaseUrl()),
    host: networkAddress,
    hasSamples: process.env.SAMPLES !== 'off',
    onSms: ({ phone, text }) => console.log(`SMS to ${phone}: ${text}`),
    onProgress: console.log,
  });
  server.sweeper.start();
  server.simulation?.start();
  console.log(`Humraah's dev server is at ${server.url}`);
  stopOnSignal(server);
});
