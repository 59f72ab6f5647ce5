import { expect, it } from 'vitest';
import { translateCancelReason, translateReason } from './ready-reasons';

it('gives a Hindi reader a ready reason that was picked in English', () => {
  expect(translateReason('The document has expired.', 'hi')).toBe('दस्तावेज़ की वैधता खत्म हो चुकी है।');
});

it('keeps the words that the verifier added', () => {
  expect(translateReason('दस्तावेज़ की वैधता खत्म हो चुकी है। 04-2026', 'en')).toBe(
    'The document has expired. 04-2026',
  );
});

it('gives an English reader the ready reason that a host picked in Hindi', () => {
  expect(translateCancelReason('गाड़ी खराब है', 'en')).toBe('Car trouble');
});

it('keeps a host’s own sentence whole', () => {
  expect(translateCancelReason('Car trouble again, sorry', 'hi')).toBe('Car trouble again, sorry');
});
