import { LANGUAGES, type Language, type Wording } from './languages';

/** A verifier can reject a document with one of these sentences instead of typing a reason. */
export const readyReasons = {
  blurred: { en: 'The photo is too blurred to read.', hi: 'फ़ोटो इतनी धुँधली है कि पढ़ी नहीं जा रही।' },
  cutOff: {
    en: 'Part of the document is outside the photo.',
    hi: 'दस्तावेज़ का कुछ हिस्सा फ़ोटो से बाहर है।',
  },
  mismatch: {
    en: 'The details do not match the ones you entered.',
    hi: 'जानकारी आपकी भरी हुई जानकारी से मेल नहीं खाती।',
  },
  expired: { en: 'The document has expired.', hi: 'दस्तावेज़ की वैधता खत्म हो चुकी है।' },
} satisfies Record<string, Wording>;

/** These do the same for a UPI top-up. The server gives `taken` when a rival's is confirmed. */
export const readyTopUpReasons = {
  notFound: {
    en: 'We found no payment with this reference.',
    hi: 'इस रेफ़रेंस का कोई भुगतान हमें नहीं मिला।',
  },
  amount: {
    en: 'The payment with this reference is for another amount.',
    hi: 'इस रेफ़रेंस वाले भुगतान की रकम अलग है।',
  },
  code: {
    en: 'The note on this payment does not have your code.',
    hi: 'इस भुगतान के नोट में आपका कोड नहीं है।',
  },
  taken: {
    en: 'That reference belongs to another top-up. Check the receipt in your UPI app.',
    hi: 'यह रेफ़रेंस किसी और टॉप-अप का है। अपने UPI ऐप में रसीद जाँचें।',
  },
} satisfies Record<string, Wording>;

/** A host can cancel a ride with one of these. */
export const readyCancelReasons: Wording[] = [
  { en: 'My plans changed', hi: 'मेरा प्लान बदल गया' },
  { en: 'Car trouble', hi: 'गाड़ी खराब है' },
  { en: 'I’m unwell', hi: 'तबीयत ठीक नहीं' },
];

/** A host's ready reason is only a phrase, so it stays as typed inside a sentence of their own. */
export function translateCancelReason(reason: string, language: Language): string {
  const ready = readyCancelReasons.find((wording) => Object.values(wording).includes(reason));
  return ready?.[language] ?? reason;
}

/** Puts each ready sentence in the reader's language. The verifier's own words stay as typed. */
export function translateReason(reason: string, language: Language): string {
  let translated = reason;
  for (const wording of [...Object.values(readyReasons), ...Object.values(readyTopUpReasons)]) {
    for (const written of LANGUAGES) {
      translated = translated.replace(wording[written], wording[language]);
    }
  }
  return translated;
}
