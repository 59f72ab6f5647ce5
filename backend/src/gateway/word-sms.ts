import { formatPlate, wordDate, wordTime, type Language } from '@humraah/contract';
import type { SmsMessage, SmsValues } from './sms-gateway';
import { SMS_TEMPLATES } from './sms-templates';

const MAX_NAME_WORDS = 2;
const MAX_NAME_LENGTH = 24;
const SOMEONE: Record<Language, string> = { en: 'Someone', hi: 'एक व्यक्ति' };
/** An SOS can be sent before any driver has accepted the trip. */
const NO_PLATE: Record<Language, string> = { en: '(unknown)', hi: '(नंबर पता नहीं)' };

export function wordSms({ kind, language, values }: Omit<SmsMessage, 'validityS'>): string {
  const { name = '', plate = '', pin = '', url = '', at } = values;
  return fillBlanks(SMS_TEMPLATES[kind].words[language], {
    name: toHarmlessName(name) || SOMEONE[language],
    plate: formatPlate(plate) || NO_PLATE[language],
    pin,
    url,
    at: at ? wordMoment(language, new Date(at)) : '',
  });
}

export function fillBlanks(words: string, blanks: Required<SmsValues>): string {
  return words.replace(/\{(\w+)\}/g, (_, blank: keyof SmsValues) => blanks[blank]);
}

/**
 * Anyone can choose their name, and have it texted to a stranger in the operator's name. Two words
 * of letters leave no room for a link, a number to ring or a message.
 */
function toHarmlessName(name: string): string {
  const words = name.normalize('NFKC').match(/\p{L}[\p{L}\p{M}]*/gu) ?? [];
  return [...words.slice(0, MAX_NAME_WORDS).join(' ')].slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** A text may be read a day later, so it gives the date and never says "today". */
function wordMoment(language: Language, moment: Date): string {
  // A no-break space would make an English text UCS-2, which doubles its cost.
  const time = wordTime(language, moment).replace(/\s/g, ' ');
  return `${wordDate(language, moment, moment)}, ${time}`;
}
