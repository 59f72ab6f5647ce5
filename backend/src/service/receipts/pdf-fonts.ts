import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { toLatin } from '../../map/places/indian-scripts';

const OTHER_INDIAN_WORD = /[\u0980-\u0d7f][\u0980-\u0d7f\p{Cf}]*/gu;
const HINDI_AFTER_LATIN = /(\p{Script=Latin}[^\p{L}\s]*)(?=\p{Script=Devanagari})/gu;

/**
 * The typeface has Hindi, English and the rupee sign. It is opened once for all PDFs, because
 * reading its shaping rules again took 85 ms for each, against 7 ms.
 */
export const FONTS = { regular: openFont('400Regular'), bold: openFont('700Bold') };

export type Weight = keyof typeof FONTS;

/** Rewrites what would otherwise print as empty boxes or as misspelt Hindi. */
export function toPrintable(text: string): string {
  const spelt = text
    .normalize('NFC')
    .replace(OTHER_INDIAN_WORD, (word) => capitalise(withoutAccents(toLatin(word))))
    // A word is shaped by the script of its first letter, so Hindi has to begin a word of its own.
    .replace(HINDI_AFTER_LATIN, '$1 ');
  return [...spelt].map(toPrintableCharacter).join('');
}

function toPrintableCharacter(character: string): string {
  if (character === '\n' || isInFont(character)) return character;
  if (/\s/.test(character)) return ' ';
  if (!/\p{L}/u.test(character)) return '';
  return isInFont(withoutAccents(character)) ? withoutAccents(character) : '?';
}

function isInFont(character: string): boolean {
  return FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function withoutAccents(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '');
}

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function openFont(face: string): Font {
  const file = `@expo-google-fonts/noto-sans-devanagari/${face}/NotoSansDevanagari_${face}.ttf`;
  return create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font;
}
