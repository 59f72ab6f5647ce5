import { sumBy } from '../lists';
import type { MapPlace } from '../map-place';
import { listPhrases, toSpellings } from './spellings';

/** A word's rarity runs from near 0 for "road" to 1 for a word that only one place has. */
export type SpeltName = [spelling: string, rarity: number][];

export interface NameSound {
  sound: string;
  spelling: string;
  shareOfName: number;
}

/** A smaller part of a name, such as the "Road" of "Hosur Road", is not enough to find it by. */
const MIN_SHARE_OF_NAME = 0.3;

const NAME_WITH_INITIALS =
  /^(?:Dr\.? |Sri )?((?:[A-Z][a-z]+ ){2,3})(?<!Main |Cross )(Road|Nagara?)$/;
/** Only a street or an area of at least this importance is known by its initials. */
const INITIALS_IMPORTANCE = 0.4;

type NamedPlace = Pick<MapPlace, 'label' | 'otherNames' | 'importance'>;

/** Spells each of a place's names, and leaves out those that come out the same. */
export function spellNames(place: NamedPlace): string[][] {
  const names = [place.label, ...place.otherNames, shortenName(place)];
  const distinct = new Set(names.map((name) => toSpellings(name).join(' ')));
  return [...distinct].filter(Boolean).map((name) => name.split(' '));
}

/** People leave out "Bus Stop", and write "KR Road" for "Krishna Rajendra Road". */
function shortenName({ label, importance }: NamedPlace): string {
  const [, words, lastWord] = NAME_WITH_INITIALS.exec(label) ?? [];
  return words && importance >= INITIALS_IMPORTANCE
    ? `${words.replace(/[^A-Z]/g, '')} ${lastWord}`
    : label.replace(/ Bus Stop$/, '');
}

export function measureRarities(namesOfEachPlace: string[][][]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const names of namesOfEachPlace) {
    for (const spelling of new Set(names.flat())) {
      counts.set(spelling, (counts.get(spelling) ?? 0) + 1);
    }
  }
  const rarityOf = (count: number): number =>
    Number((1 - Math.log(count) / Math.log(2 * namesOfEachPlace.length)).toFixed(2));
  return new Map(Array.from(counts, ([spelling, count]) => [spelling, rarityOf(count)]));
}

export function weighName(words: SpeltName): number {
  return sumBy(words, ([, rarity]) => rarity);
}

/** Lists the sounds under which a place with these names is looked up. */
export function listNameSounds(names: SpeltName[]): NameSound[] {
  const bySound = new Map<string, NameSound>();
  for (const name of names) {
    for (const { start, end, spelling, sound } of listPhrases(name.map(([word]) => word))) {
      const shareOfName = weighName(name.slice(start, end)) / weighName(name);
      const toBeat = bySound.get(sound)?.shareOfName ?? MIN_SHARE_OF_NAME;
      if (sound && shareOfName > toBeat) bySound.set(sound, { sound, spelling, shareOfName });
    }
  }
  return [...bySound.values()];
}
