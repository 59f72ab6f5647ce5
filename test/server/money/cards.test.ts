import { afterEach, beforeEach, expect, it } from 'vitest';
import { aCard, aUser, expectMoneyToAddUp, resetServer } from '../harness';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

it('shows a saved card by its brand and last four digits alone', async () => {
  const user = await aUser();

  expect(await aCard(user)).toEqual({
    id: expect.any(String),
    brand: 'Visa',
    last4: '4242',
    isDefault: true,
  });
});

it('refuses a card number sent in place of a token', async () => {
  const user = await aUser();

  await expect(user.addCard({ token: '4242424242424242' })).rejects.toMatchObject({
    code: 'card_not_recognised',
  });
});

it('saves the same card only once', async () => {
  const user = await aUser();

  await Promise.all([aCard(user), aCard(user)]);

  expect((await user.listCards()).items).toHaveLength(1);
});

it('makes a chosen card the default', async () => {
  const user = await aUser();
  await aCard(user);
  const second = await aCard(user, 'tok_needs_bank');

  await user.setDefaultPayment({ paymentMethod: 'card', cardId: second.id });

  expect((await user.listCards()).items).toMatchObject([{ isDefault: false }, { isDefault: true }]);
});

it('refuses Card as the default without a card', async () => {
  const user = await aUser();

  await expect(user.setDefaultPayment({ paymentMethod: 'card' })).rejects.toMatchObject({
    code: 'card_needed',
  });
});

it('goes back to cash when the last card is removed', async () => {
  const user = await aUser();
  const { id } = await aCard(user);
  await user.setDefaultPayment({ paymentMethod: 'card' });

  await user.removeCard({ id });

  expect(await user.getMe()).toMatchObject({ defaultPaymentMethod: 'cash' });
});

it('does not remove someone else’s card', async () => {
  const { id } = await aCard(await aUser());
  const stranger = await aUser();

  await expect(stranger.removeCard({ id })).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});
