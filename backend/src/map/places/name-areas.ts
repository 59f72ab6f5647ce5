import { distanceM, type LatLon } from '@humraah/contract';
import { indexByPosition } from './index-by-position';
import { groupBy, minBy } from './lists';
import type { MapPlace, PlaceKind, SourcePlace } from './map-place';
import { toSearchKey } from './search-words';
import { settlementReachM } from './settlements';

const CITY_WITHIN_KM = 100;
const TOWN_WITHIN_KM = 40;
const LANDMARK_WITHIN_KM = 0.5;
const LANDMARK_IMPORTANCE = 0.3;
const MAX_LANDMARK_LENGTH = 32;
/**
 * A city can have dozens of spellings. Only the first few are kept, since sources list the common
 * ones first.
 */
const OTHER_NAMES_PER_AREA = 3;

/**
 * Gives each place a second line that says where it is. Places with the same name get different
 * second lines.
 */
export function nameAreas(places: SourcePlace[]): MapPlace[] {
  const ofKind = (...kinds: PlaceKind[]): SourcePlace[] =>
    places.filter(({ kind }) => kinds.includes(kind));
  const citiesNear = indexByPosition(ofKind('city'));
  const localitiesNear = indexByPosition(ofKind('town', 'locality', 'village'));

  const named = places.map((place): MapPlace => {
    const { population, state, ...stored } = place;
    const city = findHomeSettlement(place, citiesNear(place, CITY_WITHIN_KM));
    const locality = findHomeSettlement(place, localitiesNear(place, TOWN_WITHIN_KM));
    return { ...stored, ...nameArea(place, locality, city) };
  });
  return distinguishNamesakes(named);
}

/**
 * Returns the point's distance from a settlement as a share of its reach, so a value below 1 is
 * inside it.
 */
function remoteness(point: LatLon, settlement: SourcePlace): number {
  return distanceM(point, settlement) / settlementReachM(settlement);
}

/**
 * Finds the settlement that a point belongs to. This is not always the nearest one, because the
 * edge of a large city can be nearer to the next town's centre.
 */
function findHomeSettlement(point: LatLon, settlements: SourcePlace[]): SourcePlace | undefined {
  return minBy(settlements, (settlement) => remoteness(point, settlement));
}

function nameArea(
  place: SourcePlace,
  locality: SourcePlace | undefined,
  city: SourcePlace | undefined,
): Pick<MapPlace, 'area' | 'otherAreaNames'> {
  if (place.kind === 'city') return { area: place.state ?? '', otherAreaNames: [] };

  const neighbours = [locality, city].flatMap((other) => (other && other !== place ? other : []));
  const homes = neighbours.filter((settlement) => remoteness(place, settlement) <= 1);
  const [nearest] = neighbours;
  const parts =
    homes.length > 0 ? homes.map(({ label }) => label) : [nearest && `Near ${nearest.label}`];
  // A town near a border may be in a different state from the nearest city, so a town uses only its
  // own state.
  const state = place.kind === 'town' ? place.state : nearest?.state;
  const isInCity = homes.some(({ kind }) => kind === 'city');
  return {
    area: [...new Set(parts), !isInCity && state].filter(Boolean).join(', '),
    otherAreaNames: homes.flatMap((home) =>
      home.otherNames.slice(0, OTHER_NAMES_PER_AREA).concat(home.state ?? []),
    ),
  };
}

/**
 * Adds a landmark to places that have the same name and area, such as two branches of a bank. If
 * some are still identical, only the first is kept.
 */
function distinguishNamesakes(places: MapPlace[]): MapPlace[] {
  const landmarksNear = indexByPosition(places.filter(isLandmark));
  const bothLines = ({ label, area }: MapPlace): string => `${toSearchKey(label)} ${area}`;

  function addLandmark(place: MapPlace): MapPlace {
    const key = toSearchKey(place.label);
    const landmark = landmarksNear(place, LANDMARK_WITHIN_KM).find(
      ({ label }) => toSearchKey(label) !== key,
    );
    if (!landmark) return place;
    const area = [`Near ${landmark.label}`, place.area.replace(/^Near /, '')];
    return { ...place, area: area.filter(Boolean).join(', ') };
  }

  return groupBy(places, bothLines).flatMap((namesakes) =>
    namesakes.length === 1
      ? namesakes
      : groupBy(namesakes.map(addLandmark), bothLines).map(([first]) => first),
  );
}

function isLandmark({ kind, importance, label }: MapPlace): boolean {
  const isSmall = ['spot', 'station', 'bus-stop', 'neighbourhood'].includes(kind);
  return isSmall && importance >= LANDMARK_IMPORTANCE && label.length <= MAX_LANDMARK_LENGTH;
}
