// This entry point starts a dev server that runs by the simulation's fast clock.
import { stopOnSignal } from '@humraah/backend/stop-on-signal';
import { createDevClock } from '@humraah/dev-server/dev-clock';
import { startDevServer } from '@humraah/dev-server/start-dev-server';
import { createCityClock } from './clock';

const server = await startDevServer({
  env: process.env,
  clock: createDevClock(createCityClock(Number(process.env.CITY_START_MS))),
});
server.sweeper.start();
stopOnSignal(server);
