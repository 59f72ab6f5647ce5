import { starterPlaces } from '../../../starter-map/places';
import { MapError } from '../map-error';
import { addStarterNames } from './add-starter-names';
import { addStationCodes } from './add-station-codes';
import type { MapPlace } from './map-place';
import { mergeDuplicates } from './merge-duplicates';
import { nameAreas } from './name-areas';
import { nameGatesAndTerminals } from './name-gates';
import { readOsmPlaces } from './read-osm-places';

/** Reads the places of an .osm.pbf extract, or those of the starter map if no file is given. */
export async function readPlaces(
  file?: string,
  onProgress: (message: string) => void = () => {},
): Promise<MapPlace[]> {
  if (file === undefined) return nameAreas(starterPlaces);

  const found = await readOsmPlaces(file, onProgress);
  if (found.length === 0) throw new MapError(`${file} holds no named places or streets.`);

  onProgress('Merging duplicates');
  const named = addStationCodes(addStarterNames(mergeDuplicates(found)));
  return nameAreas(nameGatesAndTerminals(named));
}
