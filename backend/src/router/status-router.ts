import type { Context } from '../context';
import { checkHealth, getAppConfig } from '../service/operations/server-status';
import type { Serve } from './serve';

export function serveStatus(ctx: Context, serve: Serve): void {
  serve('getHealth', () => checkHealth(ctx));
  serve('getConfig', () => getAppConfig(ctx));
}
