import type { PlaceCategory } from '@humraah/contract';
import type { PlaceKind, SourcePlace } from '../src/map/places/map-place';
import { settlementImportance } from '../src/map/places/settlements';
import * as bengaluru from './places-bengaluru';
import { airports, stations, townsByState } from './places-india';
import type { PlaceRow } from './places-rows';

const CITY_POPULATION = 200_000;

function toPlaces(
  rows: PlaceRow[],
  kind: PlaceKind,
  importance: number,
  category?: PlaceCategory,
): SourcePlace[] {
  return rows.map(([label, lat, lon, ...otherNames]) => ({
    label,
    lat,
    lon,
    otherNames,
    kind,
    category,
    importance,
  }));
}

const towns = Object.entries(townsByState).flatMap(([state, rows]) =>
  rows.map(([label, lat, lon, thousands, ...otherNames]): SourcePlace => {
    const population = thousands * 1000;
    const kind = population >= CITY_POPULATION ? 'city' : 'town';
    const importance = settlementImportance(population);
    return { label, lat, lon, otherNames, kind, importance, population, state };
  }),
);

/** Well-known places along the starter roads. Positions and populations are approximate. */
export const starterPlaces: SourcePlace[] = [
  ...towns,
  ...toPlaces(airports, 'airport', 0.95),
  ...toPlaces(bengaluru.localities, 'locality', 0.7),
  ...toPlaces(bengaluru.streets, 'street', 0.6),
  ...toPlaces([...bengaluru.stations, ...stations], 'station', 0.55),
  ...toPlaces(bengaluru.busStations, 'station', 0.55, 'bus'),
  ...toPlaces(bengaluru.metroStations, 'station', 0.55, 'metro'),
  ...toPlaces(bengaluru.techParks, 'spot', 0.5, 'building'),
  ...toPlaces(bengaluru.mallsAndMarkets, 'spot', 0.5, 'shop'),
  ...toPlaces(bengaluru.hospitals, 'spot', 0.5, 'hospital'),
  ...toPlaces(bengaluru.campuses, 'spot', 0.5, 'education'),
  ...toPlaces(bengaluru.sights, 'spot', 0.5, 'sight'),
  ...toPlaces(bengaluru.junctions, 'spot', 0.5, 'street'),
];
