import { expect, it } from 'vitest';
import { normaliseBankReference } from './bank-reference';

it.each([
  '706812345678',
  ' 7068 1234-5678 ',
  'UTR: 706812345678',
  'UPI Ref No. 706812345678',
  '७०६८१२३४५६७८',
])('reads "%s" as the same UPI reference', (typed) => {
  expect(normaliseBankReference(typed)).toBe('706812345678');
});

it('accepts the reference of a bank transfer', () => {
  expect(normaliseBankReference('sbin127068123456')).toBe('SBIN127068123456');
});

it.each(['', 'x', '70681234567', '7068123456789', 'sent it yesterday'])('refuses "%s"', (typed) => {
  expect(normaliseBankReference(typed)).toBeNull();
});
