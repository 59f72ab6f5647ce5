import { beforeEach, expect, it } from 'vitest';
import { aCard, aUser, resetServer } from '../harness';

beforeEach(resetServer);

async function aTopUpUnder(idempotencyKey: string) {
  const user = await aUser();
  const cardId = (await aCard(user)).id;
  return { user, payment: await user.topUp({ amountPaise: 5000, cardId }, { idempotencyKey }) };
}

it('says what the call with a key made', async () => {
  const { user, payment } = await aTopUpUnder('one');

  expect(await user.getAttempt({ key: 'one' })).toEqual({ createdId: payment.id });
});

it('says nothing of another user’s key', async () => {
  await aTopUpUnder('one');

  expect(await (await aUser()).getAttempt({ key: 'one' })).toEqual({ createdId: null });
});
