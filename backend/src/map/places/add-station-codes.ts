import { stationCodes } from '../../../starter-map/station-codes';
import { toSound, toSpellings } from './address/spellings';
import { indexByPosition } from './index-by-position';
import type { SourcePlace } from './map-place';

const SAME_STATION_KM = 2;
/** An extract covers a station if it has a town this near. */
const COVERED_WITHIN_KM = 8;
/** People look for a main station from further away than they do for a halt. */
const MAIN_STATION_IMPORTANCE = 0.65;

/**
 * Lets India's main railway stations be found by their codes, such as "MAS". One that the extract
 * lacks is added, if the extract has its town.
 */
export function addStationCodes(places: SourcePlace[]): SourcePlace[] {
  const stationsNear = indexByPosition(
    places.filter(({ kind, category = 'railway' }) => kind === 'station' && category === 'railway'),
  );
  const townsNear = indexByPosition(
    places.filter(({ kind }) => kind === 'city' || kind === 'town'),
  );
  const coded = new Map<SourcePlace, SourcePlace>();
  const missing: SourcePlace[] = [];
  const importance = MAIN_STATION_IMPORTANCE;

  for (const [name, lat, lon, code] of stationCodes) {
    const twin = stationsNear({ lat, lon }, SAME_STATION_KM).find(
      (station) => station.otherNames.includes(code) || isCalled(station, name),
    );
    if (twin) {
      coded.set(twin, {
        ...twin,
        otherNames: [...new Set([...twin.otherNames, code])],
        importance,
      });
    } else if (townsNear({ lat, lon }, COVERED_WITHIN_KM).length > 0) {
      const label = `${name} Railway Station`;
      missing.push({ label, otherNames: [code], kind: 'station', importance, lat, lon });
    }
  }
  return places.map((place) => coded.get(place) ?? place).concat(missing);
}

function isCalled({ label, otherNames }: SourcePlace, name: string): boolean {
  const soundOf = (text: string): string => toSound(toSpellings(text).join(''));
  return [label, ...otherNames].some((known) => soundOf(known).includes(soundOf(name)));
}
