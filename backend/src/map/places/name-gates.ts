import { indexByPosition } from './index-by-position';
import type { SourcePlace } from './map-place';

/** Matches a name that means nothing without the place that it belongs to. */
const GATE_OR_TERMINAL =
  /^((gate|terminal)\W*(no\W*)?\w{1,2}|(main|back|north|south|east|west) gate)$/i;

const AIRPORT_WITHIN_KM = 3;
const TERMINAL_IMPORTANCE = 0.75;
const GROUNDS_WITHIN_KM = 0.8;
const GROUNDS_IMPORTANCE = 0.35;

/**
 * Names a bare "Terminal 2" after its airport. A bare "Gate 2" could belong to any of the large
 * places around it, so it keeps its label and can be searched for under each of their names.
 */
export function nameGatesAndTerminals(places: SourcePlace[]): SourcePlace[] {
  const airports = places.filter(({ kind }) => kind === 'airport');
  const airportsNear = indexByPosition(airports);
  const groundsNear = indexByPosition(places.filter(hasGrounds));

  return places.map((place) => {
    if (!GATE_OR_TERMINAL.test(place.label)) return place;
    const nameAfter = (name: string): string => `${name} ${place.label}`;

    const [airport] = place.category === 'airport' ? airportsNear(place, AIRPORT_WITHIN_KM) : [];
    if (airport) {
      const otherNames = [place.label, ...place.otherNames, ...airport.otherNames.map(nameAfter)];
      return {
        ...place,
        label: nameAfter(airport.label),
        otherNames,
        importance: TERMINAL_IMPORTANCE,
      };
    }
    const grounds = groundsNear(place, GROUNDS_WITHIN_KM).map(({ label }) => nameAfter(label));
    return { ...place, otherNames: [...place.otherNames, ...grounds] };
  });
}

function hasGrounds({ kind, importance, label }: SourcePlace): boolean {
  const isLarge = (kind === 'spot' || kind === 'station') && importance >= GROUNDS_IMPORTANCE;
  return isLarge && !GATE_OR_TERMINAL.test(label);
}
