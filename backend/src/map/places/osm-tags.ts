import type { PlaceKind, SourcePlace } from './map-place';
import type { OsmTags } from './osm-file';
import { settlementImportance } from './settlements';

export type PlaceDescription = Omit<SourcePlace, 'lat' | 'lon'>;

type Rule = [key: string, values: string[] | 'any', kind: PlaceKind, importance: number];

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
  ['aeroway', ['aerodrome', 'terminal'], 'spot', 0.45],
  ['railway', ['station'], 'station', 0.55],
  ['railway', ['halt'], 'station', 0.4],
  ['amenity', ['bus_station'], 'spot', 0.52],
  ['shop', ['mall'], 'spot', 0.52],
  ['tourism', ['attraction', 'museum', 'zoo', 'theme_park'], 'spot', 0.48],
  ['leisure', ['stadium'], 'spot', 0.48],
  ['amenity', ['university'], 'spot', 0.48],
  ['amenity', ['hospital', 'college', 'cinema', 'marketplace'], 'spot', 0.4],
  ['landuse', ['commercial'], 'spot', 0.38],
  ['highway', ['motorway', 'trunk', 'primary'], 'street', 0.45],
  ['highway', ['secondary'], 'street', 0.4],
  ['highway', ['tertiary', 'pedestrian'], 'street', 0.33],
  ['highway', ['residential', 'unclassified', 'living_street', 'service'], 'street', 0.22],
  ['highway', ['bus_stop'], 'bus-stop', 0.3],
  ['junction', ['yes'], 'spot', 0.4],
  ['leisure', ['park', 'garden'], 'spot', 0.35],
  ['amenity', ['school', 'place_of_worship', 'police', 'events_venue'], 'spot', 0.3],
  ['tourism', ['hotel'], 'spot', 0.3],
  ['natural', ['water', 'peak', 'beach'], 'spot', 0.3],
  ['historic', 'any', 'spot', 0.3],
  ['amenity', ['atm', 'toilets', 'parking', 'vending_machine'], 'spot', 0.1],
  ['landuse', 'any', 'spot', 0.28],
  ['office', 'any', 'spot', 0.25],
  ...['amenity', 'shop', 'tourism', 'leisure', 'healthcare', 'craft', 'building'].map(
    (key): Rule => [key, 'any', 'spot', 0.2],
  ),
];

const NAME_KEY = /^name(:(hi|kn|ta|te|ml|mr|bn|gu|pa|or))?$/;
const ALIAS_KEY = /^((alt|old|short|official|loc)_name(:en)?|iata)$/;

/** A longer name is a description that a mapper put in the wrong tag. */
const MAX_NAME_LENGTH = 90;

/**
 * Describes an OpenStreetMap element as a place, or returns undefined if nobody would ride to it.
 */
export function describePlace(tags: OsmTags): PlaceDescription | undefined {
  const [name] = splitNames(tags['name:en'] ?? tags.name);
  const rule = name && RULES.find((candidate) => fits(candidate, tags));
  if (!rule) return undefined;

  const [, , kind, usualImportance] = rule;
  const isSettlement = kind === 'city' || kind === 'town';
  const population = (isSettlement && Number(tags.population?.replaceAll(',', ''))) || undefined;
  const label = addKindToName(name, kind, tags);
  const otherNames = readOtherNames(tags, kind).map((other) => addKindToName(other, kind, tags));
  return {
    label,
    otherNames: [...new Set(otherNames)].filter((other) => other !== label),
    kind,
    importance: population ? settlementImportance(population) : usualImportance,
    population,
    state: tags['is_in:state'] ?? tags['addr:state'],
  };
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
  // A bus stop's aliases name what stands around it, and would be mistaken for those places.
  return Object.keys(tags)
    .filter((key) => NAME_KEY.test(key) || (ALIAS_KEY.test(key) && kind !== 'bus-stop'))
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
