import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold';
export type Typeface = Record<Weight, Font>;

/** India's scheduled languages are written in these scripts. Noto Sans has a typeface for each. */
const SCRIPTS = [
  'Devanagari',
  'Arabic',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Meetei_Mayek',
  'Ol_Chiki',
  'Oriya',
  'Tamil',
  'Telugu',
] as const;

/** A run is text in one script. A typeface can shape only one script at a time. */
export interface Run {
  text: string;
  script: (typeof SCRIPTS)[number] | 'Latin';
  typeface: Typeface;
}

// The typefaces are opened once for all PDFs, because reading Hindi's shaping rules again took
// 85 ms for each, against 7 ms.
const INDIAN = SCRIPTS.map((script) => ({
  script,
  typeface: openTypeface(`Noto_Sans_${script}`),
  letters: new RegExp(`\\p{Script_Extensions=${script}}`, 'u'),
}));
/** This typeface also has the digits, the punctuation and the rupee sign. */
const LATIN = { script: 'Latin', typeface: openTypeface('Noto_Sans') } as const;

/** A space or a joiner stays in the run that it follows. */
const CONTINUES_RUN = /[ \p{Join_Control}]/u;

/** Leaves out emoji, and puts "?" for a letter that would print as an empty box. */
export function toPrintable(text: string): string {
  return [...text.normalize('NFC')].map(toPrintableCharacter).join('');
}

export function splitIntoRuns(text: string): Run[] {
  const runs: Run[] = [];
  for (const character of text) {
    const { script, typeface } = scriptOf(character);
    const run = runs.at(-1);
    if (run && (run.script === script || CONTINUES_RUN.test(character))) run.text += character;
    else runs.push({ text: character, script, typeface });
  }
  return runs;
}

function toPrintableCharacter(character: string): string {
  if (/\s/.test(character)) return character === '\n' ? character : ' ';
  if (hasGlyph(character)) return character;
  if (!/\p{L}/u.test(character)) return '';
  // A decorated letter, such as 𝓐, has a plain form.
  const plain = character.normalize('NFKC');
  return [...plain].every(hasGlyph) ? plain : '?';
}

function hasGlyph(character: string): boolean {
  return scriptOf(character).typeface.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function scriptOf(character: string): Omit<Run, 'text'> {
  return INDIAN.find(({ letters }) => letters.test(character)) ?? LATIN;
}

function openTypeface(family: string): Typeface {
  const words = family.split('_');
  const openFont = (face: string): Font => {
    const file = `@expo-google-fonts/${words.join('-').toLowerCase()}/${face}/${words.join('')}_${face}.ttf`;
    return create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font;
  };
  return { regular: openFont('400Regular'), bold: openFont('700Bold') };
}
