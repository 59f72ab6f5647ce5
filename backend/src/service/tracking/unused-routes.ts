import type { Context } from '../../context';
import type { Poll } from '../../sweep/deadline';

/** Without this, the routes of trips that have ended would fill the cache to its limit. */
export const unusedRoutes: Poll = {
  name: 'unused routes',
  async run(ctx: Context): Promise<boolean> {
    ctx.routes.dropUnused();
    return false;
  },
};
