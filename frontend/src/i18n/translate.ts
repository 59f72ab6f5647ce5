import type { Language, PhraseKeys } from '@humraah/contract';
import { I18n } from 'i18n-js';
import { en } from './en';
import { hi } from './hi';
import { getLanguage } from './language-store';

export type TextKey = PhraseKeys<typeof en>;

const catalogues: Record<Language, typeof en> = { en, hi };
const i18n = new I18n(catalogues);

/** Fills `%{name}` from `values`. A `count` chooses between a phrase's `one` and `other`. */
export function t(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, { ...values, locale: getLanguage() });
}
