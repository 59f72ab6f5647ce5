import type { Context } from '../context';
import { getHealth } from '../service/operations/health';
import { getConfig } from '../service/operations/server-status';
import type { Serve } from './serve';

export function serveStatus(ctx: Context, serve: Serve): void {
  serve('getHealth', () => getHealth(ctx));
  serve('getAlive', () => undefined);
  serve('getConfig', () => getConfig(ctx));
}
