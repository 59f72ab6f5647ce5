import type { Phone, PhoneOptions } from '../browser/harness/phone';

export { aNewPerson, readSignInCode } from '../browser/harness/server';
export type { Phone };

/** Opens a phone that has the language, theme and size being photographed. */
export type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

/** A file in scenes/ exports these as `scenes`. Each one runs once for every look. */
export type Scenes = Record<string, (openPhone: OpenPhone) => Promise<void>>;

/** This is the hardest phone to fit: narrow, in Hindi, with the largest text. */
export const SMALLEST_PHONE: PhoneOptions = {
  size: { width: 320, height: 640 },
  language: 'hi',
  textScale: 1.5,
};
