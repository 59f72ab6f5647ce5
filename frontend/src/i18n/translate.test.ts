import { en } from './en';
import { hi } from './hi';
import { chooseLanguage, setPhoneLanguage, useLanguageStore } from './language-store';
import { t } from './translate';

function listBlanks(tree: object, path = ''): string[] {
  return Object.entries(tree).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? (value.match(/%\{(?!count\})\w+\}/g) ?? []).map((blank) => `${path}${key} ${blank}`)
      : listBlanks(value, `${path}${key}.`),
  );
}

afterEach(() => useLanguageStore.setState(useLanguageStore.getInitialState()));

it('follows the phone’s language', () => {
  setPhoneLanguage('hi-IN');

  expect(t('common.back')).toBe('वापस');
});

it('speaks English on a phone whose language it lacks', () => {
  setPhoneLanguage('kn');

  expect(t('common.back')).toBe('Back');
});

it('puts the user’s choice before the phone’s language', () => {
  chooseLanguage('en');

  setPhoneLanguage('hi');

  expect(t('common.back')).toBe('Back');
});

it.each([
  [1, '1 seat'],
  [3, '3 seats'],
])('words a count of %d as "%s"', (count, words) => {
  expect(t('common.seats', { count })).toBe(words);
});

it('fills the same blanks in Hindi as in English', () => {
  expect(new Set(listBlanks(hi))).toEqual(new Set(listBlanks(en)));
});

it.each([
  ['सेव', 'सहेज'],
  ['पिन', 'PIN'],
  ['यात्री', 'सहयात्री'],
  ['निकासी', 'पेआउट'],
  ['आईडी', 'पहचान पत्र'],
  ['ड्राइवर', 'चालक'],
  ['इंटरनेट', 'कनेक्शन'],
])('says %s in Hindi, and never %s', (_word, synonym) => {
  const phrases = JSON.stringify(hi).split('"');

  expect(phrases.filter((phrase) => phrase.includes(synonym))).toEqual([]);
});
