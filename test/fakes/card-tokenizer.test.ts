import { expect, it } from 'vitest';

import { fakeCardTokenizer } from './card-tokenizer';

it.each(['4000 0000 0000 0002', '4000000000000002', '4000-0000-0000-0002'])(
  'knows a test card typed as %s',
  async (number) => {
    expect(await fakeCardTokenizer.tokenize({ number })).toBe('tok_declines');
  },
);

it('refuses a valid number that is not a test card', async () => {
  await expect(fakeCardTokenizer.tokenize({ number: '4111 1111 1111 1111' })).rejects.toThrow(
    'Only the test cards work here',
  );
});
