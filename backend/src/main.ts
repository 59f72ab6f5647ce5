import { runCommand, withDatabase } from './command/run-command';
import { loadConfig, serverSettings } from './config/config';
import { readSettings } from './config/read-settings';
import { createServer } from './create-server';
import { hasPendingMigrations } from './dao/migrate';
import { systemClock } from './gateway/clock';
import { createKannelGateway, kannelSettings } from './gateway/kannel';
import { SMS_KINDS } from './gateway/sms-templates';
import { hasMap } from './map/map-dir';
import { stopOnSignal } from './stop-on-signal';

await runCommand('Humraah did not start.', async () => {
  // Both groups are read together, so that one message names every setting that is missing.
  const settings = readSettings(serverSettings.and(kannelSettings), process.env);
  const config = loadConfig(process.env);
  const sms = createKannelGateway(settings, config.rules.signIn.codeExpiryS);
  if (await withDatabase(hasPendingMigrations)) {
    throw new Error('The database at DATABASE_URL is out of date. Run `npm run migrate`.');
  }
  if (!hasMap(config.mapDir)) throw new Error('MAP_DIR holds no map. Run `npm run map:import`.');

  const server = await createServer(config, { clock: systemClock, sms });
  const port = await server.listen();
  server.sweeper.start();
  stopOnSignal(server);
  server.ctx.log.info({ port }, 'listening');
  const kinds = SMS_KINDS.filter((kind) => !sms.canSend(kind));
  if (kinds.length > 0) {
    server.ctx.log.warn({ kinds }, 'these texts are not sent, because DLT_TEMPLATE_IDS lacks them');
  }
});
