import type { PlaceCategory } from '@humraah/contract';
import type { PlaceKind, SourcePlace } from './map-place';
import type { OsmTags } from './osm-file';
import { settlementImportance } from './settlements';

export type PlaceDescription = Omit<SourcePlace, 'lat' | 'lon'>;

type Rule = [
  key: string,
  values: string[] | 'any',
  kind: PlaceKind,
  importance: number,
  category?: PlaceCategory,
];

/**
 * The first rule that matches an element gives its kind and importance. An element that matches
 * none, such as a power line or a boundary, is not a place.
 */
const RULES: Rule[] = [
  ['place', ['city'], 'city', 0.75],
  ['place', ['town'], 'town', 0.6],
  ['place', ['suburb', 'borough'], 'locality', 0.7],
  ['place', ['quarter'], 'neighbourhood', 0.55],
  ['place', ['village'], 'village', 0.45],
  ['place', ['neighbourhood', 'hamlet', 'locality', 'square'], 'neighbourhood', 0.42],
  ['iata', 'any', 'airport', 0.95],
  ['aeroway', ['aerodrome', 'terminal'], 'spot', 0.45, 'airport'],
  ['railway', ['station'], 'station', 0.55],
  ['railway', ['halt'], 'station', 0.4],
  ['amenity', ['bus_station'], 'spot', 0.52, 'bus'],
  ['shop', ['mall'], 'spot', 0.52, 'shop'],
  ['tourism', ['attraction', 'museum', 'zoo', 'theme_park'], 'spot', 0.48, 'sight'],
  ['leisure', ['stadium'], 'spot', 0.48, 'sight'],
  ['amenity', ['university'], 'spot', 0.48, 'education'],
  ['amenity', ['hospital'], 'spot', 0.4, 'hospital'],
  ['amenity', ['college'], 'spot', 0.4, 'education'],
  ['amenity', ['marketplace'], 'spot', 0.4, 'shop'],
  ['amenity', ['cinema'], 'spot', 0.4],
  ['landuse', ['commercial'], 'spot', 0.38, 'building'],
  ['highway', ['motorway', 'trunk', 'primary'], 'street', 0.45],
  ['highway', ['secondary'], 'street', 0.4],
  ['highway', ['tertiary', 'pedestrian'], 'street', 0.33],
  ['highway', ['residential', 'unclassified', 'living_street', 'service'], 'street', 0.22],
  ['highway', ['bus_stop'], 'bus-stop', 0.3],
  ['junction', ['yes'], 'spot', 0.4, 'street'],
  ['leisure', ['park', 'garden'], 'spot', 0.35, 'park'],
  ['amenity', ['school'], 'spot', 0.3, 'education'],
  ['amenity', ['place_of_worship', 'police', 'events_venue'], 'spot', 0.3],
  ['tourism', ['hotel'], 'spot', 0.3, 'hotel'],
  ['natural', ['water', 'peak', 'beach'], 'spot', 0.3, 'park'],
  ['historic', 'any', 'spot', 0.3, 'sight'],
  ['amenity', ['atm', 'toilets', 'parking', 'vending_machine'], 'spot', 0.1],
  ['landuse', ['residential'], 'spot', 0.28, 'building'],
  ['landuse', 'any', 'spot', 0.28],
  ['office', 'any', 'spot', 0.25, 'building'],
  ['amenity', ['restaurant', 'cafe', 'fast_food', 'bar', 'pub'], 'spot', 0.2, 'food'],
  ['amenity', ['clinic', 'doctors', 'dentist'], 'spot', 0.2, 'hospital'],
  ['shop', 'any', 'spot', 0.2, 'shop'],
  ['building', 'any', 'spot', 0.2, 'building'],
  ['barrier', ['gate', 'lift_gate'], 'spot', 0.2],
  ...['amenity', 'tourism', 'leisure', 'healthcare', 'craft', 'entrance'].map((key): Rule => [
    key,
    'any',
    'spot',
    0.2,
  ]),
];

const NAME_KEY = /^name(:(hi|kn|ta|te|ml|mr|bn|gu|pa|or))?$/;
const ALIAS_KEY = /^((alt|old|short|official|loc)_name(:en)?|iata)$/;
const STATION_CODE = /^[A-Z]{2,5}$/;
const STATION_CODE_KEY = /^(railway:)?ref$/;

/** Mappers write "(u/c)" after the name of something that is under construction. */
const UNBUILT_OR_SUBSTATION = /\bu\/c\b|under construction|\bsub[ -]?station\b/i;
const SELDOM_VISITED_IMPORTANCE = 0.02;

/** A longer name is a description that a mapper put in the wrong tag. */
const MAX_NAME_LENGTH = 90;

/**
 * Describes an OpenStreetMap element as a place, or returns undefined if nobody would ride to it.
 */
export function describePlace(tags: OsmTags): PlaceDescription | undefined {
  const [name] = splitNames(tags['name:en'] ?? tags.name ?? nameNumberedGate(tags));
  const rule = name && RULES.find((candidate) => fits(candidate, tags));
  if (!rule) return undefined;

  const [, , kind, usualImportance, category] = rule;
  const isSettlement = kind === 'city' || kind === 'town';
  const population = (isSettlement && Number(tags.population?.replaceAll(',', ''))) || undefined;
  const importance = population ? settlementImportance(population) : usualImportance;
  const label = addKindToName(name, kind, tags);
  const otherNames = readOtherNames(tags, kind).map((other) =>
    STATION_CODE.test(other) ? other : addKindToName(other, kind, tags),
  );
  return {
    label,
    otherNames: [...new Set(otherNames)].filter((other) => other !== label),
    kind,
    category: tags.station === 'subway' ? 'metro' : category,
    importance: isSeldomVisited(kind, tags) ? SELDOM_VISITED_IMPORTANCE : importance,
    pinCode: tags['addr:postcode']?.replace(' ', '').match(/^\d{6}$/)?.[0],
    population,
    state: tags['is_in:state'] ?? tags['addr:state'],
  };
}

function nameNumberedGate({ barrier, ref }: OsmTags): string | undefined {
  return barrier && ref && /^\d{1,2}$/.test(ref) ? `Gate ${ref}` : undefined;
}

/** Building sites and substations are often named after the place that a rider really wants. */
function isSeldomVisited(kind: PlaceKind, tags: OsmTags): boolean {
  if (kind !== 'spot' && kind !== 'station') return false;
  return (
    [tags.landuse, tags.building].includes('construction') ||
    tags.power !== undefined ||
    UNBUILT_OR_SUBSTATION.test(tags.name ?? '')
  );
}

function fits([key, values]: Rule, tags: OsmTags): boolean {
  const value = tags[key];
  return value !== undefined && (values === 'any' || values.includes(value));
}

function splitNames(value = ''): string[] {
  return value
    .split(';')
    .map((name) => name.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .filter((name) => /\p{L}/u.test(name) && name.length > 1 && name.length <= MAX_NAME_LENGTH);
}

function readOtherNames(tags: OsmTags, kind: PlaceKind): string[] {
  const holdsName = (key: string): boolean =>
    NAME_KEY.test(key) ||
    // A bus stop's aliases name what stands around it, and would be mistaken for those places.
    (ALIAS_KEY.test(key) && kind !== 'bus-stop') ||
    (STATION_CODE_KEY.test(key) && kind === 'station');
  return Object.keys(tags)
    .filter(holdsName)
    .flatMap((key) => splitNames(tags[key]));
}

/**
 * Adds "Bus Stop" or the kind of station to a name. These are often mapped under the bare name of
 * their locality, and would be confused with it.
 */
function addKindToName(name: string, kind: PlaceKind, tags: OsmTags): string {
  if (!/[a-z]/i.test(name)) return name;
  if (kind === 'bus-stop' && !/\b(bus|stop)\b/i.test(name)) return `${name} Bus Stop`;
  if (kind !== 'station' || /\bstation\b/i.test(name)) return name;
  if (/\bmetro$/i.test(name)) return `${name} Station`;
  return `${name} ${tags.station === 'subway' ? 'Metro' : 'Railway'} Station`;
}
