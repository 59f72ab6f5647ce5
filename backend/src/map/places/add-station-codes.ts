import { stationCodes } from '../../../starter-map/station-codes';
import { toSound, toSpellings } from './address/spellings';
import { indexByPosition } from './index-by-position';
import type { SourcePlace } from './map-place';

const SAME_STATION_KM = 2;
/** People look for a main station from further away than they do for a halt. */
const MAIN_STATION_IMPORTANCE = 0.65;

/** Lets the extract's main railway stations be found by their codes, such as "MAS". */
export function addStationCodes(places: SourcePlace[]): SourcePlace[] {
  const stationsNear = indexByPosition(
    places.filter(({ kind, category = 'railway' }) => kind === 'station' && category === 'railway'),
  );
  const coded = new Map<SourcePlace, SourcePlace>();

  for (const [name, lat, lon, code] of stationCodes) {
    const station = stationsNear({ lat, lon }, SAME_STATION_KM).find(
      (near) => near.otherNames.includes(code) || isCalled(near, name),
    );
    if (!station) continue;
    const otherNames = [...new Set([...station.otherNames, code])];
    coded.set(station, { ...station, otherNames, importance: MAIN_STATION_IMPORTANCE });
  }
  return places.map((place) => coded.get(place) ?? place);
}

function isCalled({ label, otherNames }: SourcePlace, name: string): boolean {
  const soundOf = (text: string): string => toSound(toSpellings(text).join(''));
  return [label, ...otherNames].some((known) => soundOf(known).includes(soundOf(name)));
}
