import { DELETED_USER_NAME, notificationKindSchema } from '@humraah/contract';

import { chooseLanguage } from '@/i18n';
import { wordNotification } from './wording';

beforeEach(() => chooseLanguage('en'));

it.each(['en', 'hi'] as const)('fills every blank of every kind in %s', (language) => {
  chooseLanguage(language);

  const worded = notificationKindSchema.options.map((kind) =>
    wordNotification({ kind, values: {} }),
  );

  expect(JSON.stringify(worded)).not.toContain('[missing');
});

it('gives a first name, and rupees for paise', () => {
  const values = { name: 'Asha Rao', amountPaise: 15_100 };

  expect(wordNotification({ kind: 'payment_received', values }).body).toBe('Asha paid you ₹151.');
});

it('does without the name of a deleted account', () => {
  const values = { name: DELETED_USER_NAME, place: 'Mysuru' };

  expect(wordNotification({ kind: 'passenger_cancelled', values }).body).toBe(
    'Someone is no longer riding to Mysuru.',
  );
});

it('asks for an update when a newer server sends a kind that it does not know', () => {
  expect(wordNotification({ kind: 'tip_received', values: {} }).body).toBe(
    'Update the app to read it.',
  );
});
