import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toKeysFromEachWord, toSearchKey, toSearchWords } from './search-words';

it.each([
  ['capitals', 'KORAMANGALA', 'Koramangala'],
  ['dots in initials', 'M.G. Road', 'MG Road'],
  ['spaces in initials', 'H S R Layout', 'HSR Layout'],
  ['abbreviations', 'Hosur Rd', 'Hosur Road'],
  ['apostrophes', 'St John’s', 'St Johns'],
  ['accents', 'Café Hosūr', 'Cafe Hosur'],
  ['ampersands', 'L&T', 'L and T'],
  ['ordinal endings', '5th Block', '5 Block'],
  ['Devanagari digits', 'सेक्टर ७', 'सेक्टर 7'],
  ['invisible joiners', 'ಲಾಲ್\u200cಬಾಗ್', 'ಲಾಲ್ಬಾಗ್'],
  ['the nukta', 'फ्रेज़र', 'फ्रेजर'],
  ['which Indian script is used', 'ಇಂದಿರಾನಗರ', 'इंदिरानगर'],
])('ignores %s', (_difference, typed, written) => {
  expect(toSearchWords(typed)).toEqual(toSearchWords(written));
});

it('keeps a Hindi word whole, with its vowel signs', () => {
  expect(toSearchWords('इंदिरा नगर')).toEqual(['इंदिरा', 'नगर']);
});

it('gives one key however a name is spaced', () => {
  expect(toSearchKey(' Indira  Nagar ')).toBe('indiranagar');
});

it('gives a key from each word of a name', () => {
  expect(toKeysFromEachWord('Old Airport Road')).toEqual(['oldairportroad', 'airportroad', 'road']);
});

it('leaves nothing but letters and digits in a key', () => {
  const anyText = fc.string({ unit: 'binary' });

  fc.assert(
    fc.property(anyText, (text) => {
      expect(toSearchKey(text)).toMatch(/^[\p{L}\p{M}\p{N}]*$/u);
    }),
    { seed: 1, numRuns: 500 },
  );
});
