import type { Context } from '../../context';
import { listRoutesLackingStoppable, saveStoppable } from '../../dao/ride-upgrade-dao';
import { lineOf } from '../../map/course';

/** Works out where passengers may board the upcoming rides that the first release published. */
export async function upgradeRides({ db, roads }: Pick<Context, 'db' | 'roads'>): Promise<void> {
  for (const route of await listRoutesLackingStoppable(db)) {
    await saveStoppable(db, route, await roads.findStoppableAlong(lineOf(route.course)));
  }
}
