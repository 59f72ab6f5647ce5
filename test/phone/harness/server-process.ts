// The dev server, as a child of one Jest worker. It drops its database when the worker goes.
import { systemClock } from '@humraah/backend/gateway/clock';
import { rulesSchema } from '@humraah/contract';
import { databaseUrl, dropDatabase } from '@humraah/dev-server/databases';
import { createDevClock } from '@humraah/dev-server/dev-clock';
import { startDevServer } from '@humraah/dev-server/start-dev-server';

import { startUpgradedServer, type UpgradedServer } from '../../released/upgraded-server';

/** Every test begins at 09:00 in India on Tuesday 9 March 2027, whatever the phone's clock says. */
const START_MS = Date.parse('2027-03-09T09:00:00+05:30');

const database = databaseUrl(`humraah_phone_test_${process.pid}`);
const dismissed = new Promise((resolve) =>
  process
    .on('disconnect', () => resolve(null))
    .on('SIGINT', resolve)
    .on('SIGTERM', resolve),
);
// Its output goes through the worker, which is gone by the time the server stops.
process.stderr.on('error', () => undefined);

try {
  const server = await startDevServer({
    env: {
      PORT: '0',
      DATABASE_URL: database,
      // Each worker has a server, and together they must fit in PostgreSQL's stock 100 connections.
      DATABASE_POOL_SIZE: '8',
      SAMPLES: 'off',
      LOG_LEVEL: 'error',
    },
    clock: createDevClock(systemClock),
  });
  const { ctx, clock, router } = server;

  const tables = await ctx.db.rows<{ tablename: string }>(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'migrations' AND tablename NOT LIKE 'place%'`,
  );
  // In one statement, so that foreign keys are checked only once every table is empty.
  const deletions = tables.map(({ tablename }, idx) => `t${idx} AS (DELETE FROM ${tablename})`);
  const emptyTables = () => ctx.db.run(`WITH ${deletions.join()} SELECT`);

  const { canSend } = ctx.sms;
  router.post('/test/unregister-texts', (_request, response) => {
    ctx.sms.canSend = () => false;
    response.json({});
  });

  router.post('/test/reset', async (_request, response) => {
    // The last test's final call may still be writing, which fails the first try.
    await emptyTables().catch(emptyTables);
    Object.assign(ctx.rules, rulesSchema.parse({}));
    ctx.sms.canSend = canSend;
    clock.skip((START_MS - clock.now().getTime()) / 1000);
    response.json({ now: clock.now() });
  });

  router.post('/test/rules', (request, response) => {
    response.json(Object.assign(ctx.rules, rulesSchema.parse(request.body)));
  });

  router.post('/test/announce-time', async (_request, response) => {
    const now = clock.now().toISOString();
    const users = await ctx.db.rows<{ id: string }>('SELECT id FROM users');
    users.forEach(({ id }) => ctx.events.emit(id, 'clock', { now }));
    response.json({ now });
  });

  let upgraded: UpgradedServer | undefined;
  router.post('/test/upgraded-server', async (_request, response) => {
    await upgraded?.close();
    upgraded = await startUpgradedServer(`humraah_phone_test_${process.pid}_released`);
    response.json({ url: upgraded.url });
  });

  server.sweeper.start();
  process.send?.(server.url, () => undefined);
  await dismissed;
  await upgraded?.close();
  await server.close();
} finally {
  await dropDatabase(database);
}
process.exit();
