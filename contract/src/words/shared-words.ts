import { I18n } from 'i18n-js';

import type { Language } from '../languages';
import { bill as englishBill } from './en/bill';
import { dates as englishDates } from './en/dates';
import { notifications as englishNotifications } from './en/notifications';
import { units as englishUnits } from './en/units';
import { bill as hindiBill } from './hi/bill';
import { dates as hindiDates } from './hi/dates';
import { notifications as hindiNotifications } from './hi/notifications';
import { units as hindiUnits } from './hi/units';

type Phrase = string | { one: string; other: string };

/** Lists the dotted key of every phrase in a catalogue. */
export type PhraseKeys<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Phrase ? Key : `${Key}.${PhraseKeys<Tree[Key]>}`;
}[keyof Tree & string];

const en = {
  bill: englishBill,
  units: englishUnits,
  dates: englishDates,
  notifications: englishNotifications,
};
const hi = {
  bill: hindiBill,
  units: hindiUnits,
  dates: hindiDates,
  notifications: hindiNotifications,
};

/** Both the app and the server say these words. The app's catalogues include them. */
export const sharedWords: Record<Language, typeof en> = { en, hi };

export type SharedKey = PhraseKeys<typeof en>;

const i18n = new I18n(sharedWords);

export function translate(
  language: Language,
  key: SharedKey,
  values?: Record<string, string | number>,
): string {
  return i18n.t(key, { ...values, locale: language });
}
