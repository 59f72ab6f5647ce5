/** Each token means something to the fake card processor. */
export const TEST_CARDS = [
  { number: '4242 4242 4242 4242', token: 'tok_succeeds', outcome: 'Pays' },
  { number: '4000 0000 0000 0002', token: 'tok_declines', outcome: 'Is declined' },
  { number: '4000 0000 0000 5126', token: 'tok_refund_fails', outcome: 'Pays, but refunds fail' },
  {
    number: '4000 0000 0000 0119',
    token: 'tok_times_out',
    outcome: 'Pays, but the answer is lost',
  },
  { number: '4000 0000 0000 3220', token: 'tok_needs_bank', outcome: 'Asks the bank first' },
] as const;

function keepDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export const fakeCardTokenizer = {
  async tokenize(card: { number: string }): Promise<string> {
    const known = TEST_CARDS.find(({ number }) => keepDigits(number) === keepDigits(card.number));
    if (!known) throw new Error('Only the test cards work here. The dev menu lists them.');
    return known.token;
  },
};
