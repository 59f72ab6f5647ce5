import { startDevServer } from '@humraah/dev-server/start-dev-server';
import { server } from './server';

/**
 * Starts a second server in this process. It shares only the database and the clock with the first.
 */
export function startOtherServer(env: Record<string, string> = {}) {
  return startDevServer({
    env: {
      PORT: '0',
      LOG_LEVEL: 'error',
      DATABASE_URL: server.ctx.config.databaseUrl,
      DATABASE_POOL_SIZE: '4',
      ...env,
    },
    clock: server.clock,
  });
}
