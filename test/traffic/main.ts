// Counts what the real app sends and fetches, and prints it as JSON for `npm run bench`.
import { systemClock } from '@humraah/backend/gateway/clock';
import { databaseUrl, dropDatabase } from '@humraah/dev-server/databases';
import { createDevClock } from '@humraah/dev-server/dev-clock';
import { startDevServer } from '@humraah/dev-server/start-dev-server';

import { launchChromium } from '../browser/harness/chromium';
import { servePreview } from '../browser/harness/preview';
import { measureDriver } from './driver';
import { openMeteredPhone, type OpenMeteredPhone } from './metered-phone';
import { measureRider } from './rider';

const DAY_MS = 86_400_000;

const database = databaseUrl(`humraah_traffic_${process.pid}`);
const browser = await launchChromium();
const preview = await servePreview();
const server = await startDevServer({
  env: { PORT: '0', DATABASE_URL: database, LOG_LEVEL: 'silent' },
  clock: createDevClock(systemClock),
});
// Heartbeats come in real time, so a phone whose timers run fast would give the socket up as dead.
server.io.engine.opts.pingTimeout = DAY_MS;
server.sweeper.start();
Object.assign(process.env, { API_URL: server.url, PREVIEW_URL: preview.url });

try {
  const openPhone: OpenMeteredPhone = (options) => openMeteredPhone(browser, server, options);
  const rider = await measureRider(openPhone);
  console.log(JSON.stringify({ ...rider, driversHour: await measureDriver(openPhone) }));
} finally {
  await browser.close();
  await Promise.all([preview.stop(), server.close()]);
  await dropDatabase(database);
}
process.exit();
