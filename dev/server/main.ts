import { networkInterfaces } from 'node:os';
import { systemClock } from '@humraah/backend/gateway/clock';
import { createDevClock } from './dev-clock';
import { startDevServer } from './start-dev-server';

const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;

try {
  const server = await startDevServer({
    env: process.env,
    clock: createDevClock(systemClock),
    host: networkAddress,
    onSms: ({ phone, text }) => console.log(`SMS to ${phone}: ${text}`),
    onProgress: console.log,
  });
  server.sweeper.start();
  console.log(`Humraah's dev server is at ${server.url}`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().finally(() => process.exit()));
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
