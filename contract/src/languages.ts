/** After a language is added here, the compiler points at every table that lacks its words. */
export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Holds one message in every language. */
export type Wording = Record<Language, string>;

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the language with this code, or English if Humraah does not speak it. */
export function toLanguage(code: unknown): Language {
  return isLanguage(code) ? code : DEFAULT_LANGUAGE;
}

/** Tells whether a text is these words in any language, whatever its capitals. */
export function matchesWording(text: string, wording: Wording): boolean {
  return LANGUAGES.some((language) => wording[language].toLowerCase() === text.toLowerCase());
}
