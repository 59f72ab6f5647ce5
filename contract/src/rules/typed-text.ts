const JOINING_LETTER = String.raw`(?!\p{N})[\u0600-\u06ff\u0900-\u0dff]`;
const EMOJI = String.raw`\p{Extended_Pictographic}`;

/** In these positions an invisible mark changes how its neighbours are drawn, so it is kept. */
const NEEDED_MARKS = [
  // Urdu and the Indian scripts have joiners inside words, and Malayalam also ends words with one.
  String.raw`(?<=${JOINING_LETTER})[\u200c\u200d](?=${JOINING_LETTER})`,
  String.raw`(?<=\u0d4d)\u200d`,
  // These make up coloured emoji, keycaps, joined emoji and the flags of regions.
  String.raw`(?<=${EMOJI})\ufe0f`,
  String.raw`\ufe0f(?=\u20e3)`,
  String.raw`(?<=${EMOJI}[\p{Emoji_Modifier}\ufe0f]?)\u200d(?=${EMOJI})`,
  String.raw`\u{1f3f4}[\u{e0061}-\u{e007a}]{4,6}\u{e007f}`,
];

/** Matches zero-width and direction marks, blank fillers, and control codes other than NUL. */
const INVISIBLE_MARK = String.raw`[\p{Default_Ignorable_Code_Point}\u2800\x01-\x08\x0e-\x1f\x7f-\x9f]`;

const NEEDED_OR_INVISIBLE = new RegExp(`(${NEEDED_MARKS.join('|')})|${INVISIBLE_MARK}`, 'gu');

/**
 * Removes the invisible marks that keyboards and copying leave in text, and trims it. Every typed
 * field goes through this before it is checked, in the app's forms and on the server.
 */
export function cleanTypedText(typed: string): string {
  return typed.replace(NEEDED_OR_INVISIBLE, '$1').trim();
}
