import type { Language } from '@humraah/contract';
import { I18n } from 'i18n-js';
import { en } from './en';
import { hi } from './hi';
import { getLanguage } from './language-store';

type Phrase = string | { one: string; other: string };

type PathsOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Phrase ? Key : `${Key}.${PathsOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = PathsOf<typeof en>;

const catalogues: Record<Language, typeof en> = { en, hi };
const i18n = new I18n(catalogues);

/** Fills `%{name}` from `values`. A `count` chooses between a phrase's `one` and `other`. */
export function t(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, { ...values, locale: getLanguage() });
}
