import Sanscript from '@indic-transliteration/sanscript';

const DEVANAGARI_START = 0x900;
const SCRIPT_BLOCK_SIZE = 0x80;
const BENGALI_TO_MALAYALAM = /[\u0980-\u0d7f]/g;
const DEVANAGARI_WORD = /[\u0900-\u097f]+/g;
const NUKTA = /\u093c/g;
const VIRAMA = /\u094d/g;
/**
 * Matches the short e and o of the southern scripts. The long form of each is the next code point.
 */
const SHORT_VOWEL = /\u090e|\u0912|\u0946|\u094a/g;

/** The map names most places in English, so these Hindi and Kannada words must be translated. */
const WORDS_FOR_KINDS = {
  airport: ['हवाई अड्डा', 'एयरपोर्ट', 'विमानक्षेत्र', 'ವಿಮಾನ ನಿಲ್ದಾಣ', 'ಏರ್ಪೋರ್ಟ್'],
  block: ['ब्लॉक', 'ಬ್ಲಾಕ್'],
  bus: ['बस', 'ಬಸ್'],
  circle: ['ವೃತ್ತ'],
  college: ['महाविद्यालय', 'ಮಹಾವಿದ್ಯಾಲಯ'],
  cross: ['क्रॉस', 'ಕ್ರಾಸ್', 'ಅಡ್ಡರಸ್ತೆ', 'ಅಡ್ಡ'],
  gate: ['गेट', 'ಗೇಟ್'],
  government: ['सरकारी', 'राजकीय', 'ಸರ್ಕಾರಿ', 'ಸರಕಾರಿ'],
  hospital: ['अस्पताल', 'हॉस्पिटल', 'ಆಸ್ಪತ್ರೆ'],
  lake: ['झील'],
  layout: ['लेआउट', 'ಲೇಔಟ್', 'ಬಡಾವಣೆ'],
  main: ['मेन', 'मुख्य', 'ಮುಖ್ಯ', 'ಮುಖ್ಯರಸ್ತೆ'],
  market: ['ಮಾರುಕಟ್ಟೆ'],
  metro: ['मेट्रो', 'ಮೆಟ್ರೋ'],
  office: ['कार्यालय', 'ಕಚೇರಿ'],
  park: ['उद्यान', 'ಉದ್ಯಾನವನ', 'ಉದ್ಯಾನ'],
  phase: ['फेज', 'फ़ेज़', 'फेज़', 'ಫೇಸ್'],
  railway: ['रेलवे', 'ರೈಲ್ವೆ', 'ರೈಲು'],
  road: ['रोड', 'सड़क', 'ರಸ್ತೆ', 'ರೋಡ್'],
  school: ['ಶಾಲೆ'],
  sector: ['सेक्टर', 'ಸೆಕ್ಟರ್'],
  stage: ['स्टेज', 'ಹಂತ'],
  station: ['स्टेशन', 'स्टैंड', 'अड्डा', 'ನಿಲ್ದಾಣ', 'ಸ್ಟೇಷನ್', 'ಠಾಣೆ'],
  temple: ['मंदिर', 'मन्दिर', 'ದೇವಸ್ಥಾನ', 'ದೇವಾಲಯ'],
  terminal: ['टर्मिनल', 'ಟರ್ಮಿನಲ್'],
  university: ['विश्वविद्यालय', 'ವಿಶ್ವವಿದ್ಯಾಲಯ'],
};

/** These are the names of the English letters in ISO 15919, with i and u written short. */
const LETTER_BY_NAME = new Map(
  'ē bi si ḍi i ēph ji ēc āi jē kē ēl ēm ēn ō pi kyu ār ēs ṭi yu vi ḍablyu ēks vāi jēḍ'
    .split(' ')
    .map((name, idx) => [name, 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.charAt(idx)]),
);
const LETTER_NAME = new RegExp(
  `(${[...LETTER_BY_NAME.keys()].sort((a, b) => b.length - a.length).join('|')})a?`,
  'g',
);

const ENGLISH_BY_WORD = new Map(
  Object.entries(WORDS_FOR_KINDS).flatMap(([english, words]) =>
    words.map((word) => [word, english]),
  ),
);
const WORD_FOR_KIND = new RegExp(
  `(?<![\\p{L}\\p{M}])(${[...ENGLISH_BY_WORD.keys()].join('|')})(?![\\p{L}\\p{M}])`,
  'gu',
);

export function hasIndianScript(text: string): boolean {
  return /[\u0900-\u0d7f]/.test(text);
}

/** Puts the words for kinds of places into English, and leaves the rest of the text alone. */
export function translateKinds(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(WORD_FOR_KIND, (word) => ENGLISH_BY_WORD.get(word) ?? word);
}

/** Unicode lays India's scripts out in parallel, so one shift turns them all into Devanagari. */
function toDevanagari(text: string): string {
  return text
    .replace(BENGALI_TO_MALAYALAM, (letter) =>
      String.fromCharCode(DEVANAGARI_START + (letter.charCodeAt(0) % SCRIPT_BLOCK_SIZE)),
    )
    .replace(NUKTA, '')
    .replace(SHORT_VOWEL, (vowel) => String.fromCharCode(vowel.charCodeAt(0) + 1));
}

/** Makes India's scripts alike, so that a name typed in Hindi finds one mapped in Kannada. */
export function foldIndianScripts(text: string): string {
  return toDevanagari(text).replace(VIRAMA, '');
}

/** Writes the words of any Indian script in Latin letters, much as a signboard would. */
export function toLatin(text: string): string {
  if (!hasIndianScript(text)) return text;
  return toDevanagari(translateKinds(text)).replace(DEVANAGARI_WORD, (word) => {
    const iso = Sanscript.t(word, 'devanagari', 'iso');
    return readInitials(iso) ?? toSignboardSpelling(iso);
  });
}

/** Indian scripts spell out initials, so that HSR is written "ech-es-aar". */
function readInitials(iso: string): string | undefined {
  const initials = iso
    .replaceAll('ī', 'i')
    .replaceAll('ū', 'u')
    .replaceAll('ēṁ', 'ēm')
    .replace(LETTER_NAME, (_, name: string) => LETTER_BY_NAME.get(name) ?? name);
  // Letters like C and T also spell ordinary words, such as "city". These seldom do.
  return /^[A-Z]+$/.test(initials) && /[FHIJLMNRS]/.test(initials) ? initials : undefined;
}

function toSignboardSpelling(iso: string): string {
  return (
    iso
      // The a that a last consonant carries is silent in Hindi.
      .replace(/a$/, '')
      .replace(/(ṁ|m̐)(?![pbm]|$)/g, 'n')
      .replaceAll('r̥', 'ri')
      .replaceAll('c', 'ch')
  );
}
