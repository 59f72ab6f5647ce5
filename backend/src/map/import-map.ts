import type { Database } from '../dao/db';
import { buildRoads, type RoadBuild } from './build-roads';
import { readPlaces } from './places/read-places';
import { replacePlaces } from './places/replace-places';

export interface MapImport extends Omit<RoadBuild, 'beforeSwitch'> {
  db: Database;
}

/** Replaces both the roads and the places. If either fails, the old map stays in service. */
export async function importMap({ file, mapDir, db, onProgress }: MapImport): Promise<void> {
  await buildRoads({
    file,
    mapDir,
    onProgress,
    async beforeSwitch(): Promise<void> {
      const places = await readPlaces(file, onProgress);
      onProgress?.(`Saving ${places.length.toLocaleString('en-IN')} places`);
      await replacePlaces(db, places);
    },
  });
}
