import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import {
  aCard,
  answerBank,
  aUser,
  clock,
  db,
  expectMoneyToAddUp,
  refusalCodesOf,
  resetServer,
  server,
  topUp,
  type CardToken,
} from '../harness';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

async function aCardHolder(token?: CardToken) {
  const user = await aUser();
  const { id: cardId } = await aCard(user, token);
  const add = (amountPaise: number, idempotencyKey?: string) =>
    user.topUp({ amountPaise, cardId }, { idempotencyKey });
  return { user, add };
}

it('adds ₹500 to an empty wallet as one transaction', async () => {
  const { user, add } = await aCardHolder();

  await add(50_000);

  expect((await user.listTransactions()).items).toMatchObject([
    { type: 'topup', amountPaise: 50_000, balanceAfterPaise: 50_000 },
  ]);
});

it.each([4999, 1_000_001])('refuses a top-up of %i paise', async (amountPaise) => {
  const { add } = await aCardHolder();

  await expect(add(amountPaise)).rejects.toMatchObject({
    code: 'top_up_out_of_range',
    message: expect.stringContaining('Add between ₹50 and ₹10,000 at a time.'),
  });
});

it.each([5000, 1_000_000])('takes a top-up of %i paise', async (amountPaise) => {
  const { add } = await aCardHolder();

  expect(await add(amountPaise)).toMatchObject({ status: 'succeeded', amountPaise });
});

it('adds nothing when the card is declined', async () => {
  const { user, add } = await aCardHolder('tok_declines');

  expect(await add(50_000)).toMatchObject({ status: 'failed' });
  expect(await user.balancePaise()).toBe(0);
});

it('refuses someone else’s card', async () => {
  const card = await aCard(await aUser());
  const user = await aUser();

  await expect(user.topUp({ amountPaise: 50_000, cardId: card.id })).rejects.toMatchObject({
    code: 'card_needed',
  });
});

it('charges once for one top-up sent five times at once, and gives each the same answer', async () => {
  const { user, add } = await aCardHolder();

  const answers = await Promise.all(Array.from({ length: 5 }, () => add(50_000, 'one-key')));

  expect(answers).toEqual(Array(5).fill({ ...answers[0], status: 'succeeded' }));
  expect(await server.cards.sumTakenPaise()).toBe(50_000);
  expect(await user.balancePaise()).toBe(50_000);
});

it('refuses one of two top-ups that together pass the cap, before charging it', async () => {
  const { user, add } = await aCardHolder();
  await topUp(user, 500_000);

  const results = await Promise.allSettled([add(1_000_000), add(1_000_000)]);

  expect(refusalCodesOf(results)).toEqual(['wallet_cap_reached']);
  expect(await server.cards.sumTakenPaise()).toBe(1_500_000);
});

it('counts a top-up that waits at the bank against the cap', async () => {
  const { user, add } = await aCardHolder('tok_needs_bank');
  await topUp(user, 500_000);
  await add(1_000_000);

  await expect(add(600_000)).rejects.toMatchObject({
    code: 'wallet_cap_reached',
    message: expect.stringContaining('You can add ₹5,000 more.'),
  });
});

it('leaves a top-up pending when the processor’s answer is lost', async () => {
  const { user, add } = await aCardHolder('tok_times_out');

  expect(await add(50_000)).toMatchObject({ status: 'pending', isCharging: true });
  expect(await user.balancePaise()).toBe(0);
});

it('finds a lost answer by asking again, without charging again', async () => {
  const { user, add } = await aCardHolder('tok_times_out');
  await add(50_000);

  await clock.advance({ seconds: 5 });

  expect(await user.balancePaise()).toBe(50_000);
  expect(await server.cards.sumTakenPaise()).toBe(50_000);
});

it('credits a top-up once when the server fails just after the charge', async () => {
  const { user, add } = await aCardHolder();
  await db.run('ALTER TABLE wallet_txns ADD CONSTRAINT crash CHECK (false) NOT VALID');
  await Promise.allSettled([add(50_000)]);
  await db.run('ALTER TABLE wallet_txns DROP CONSTRAINT crash');

  await clock.advance({ seconds: 5 });

  expect(await user.balancePaise()).toBe(50_000);
  expect(await server.cards.sumTakenPaise()).toBe(50_000);
});

it('sends a charge again when it never reached the processor', async () => {
  const { user, add } = await aCardHolder();
  vi.spyOn(server.cards, 'charge').mockRejectedValueOnce(new Error('Connection refused'));
  await add(50_000);

  await clock.advance({ seconds: 5 });

  expect(await user.balancePaise()).toBe(50_000);
});

it('adds the money once the payer approves on the bank’s page', async () => {
  const { user, add } = await aCardHolder('tok_needs_bank');

  await answerBank(await add(50_000), 'approve');

  expect(await user.balancePaise()).toBe(50_000);
  expect(await user.notificationKinds()).toEqual(['topup_succeeded']);
});

it('tells the payer when the bank declines', async () => {
  const { user, add } = await aCardHolder('tok_needs_bank');

  await answerBank(await add(50_000), 'decline');

  expect(await user.notificationKinds()).toEqual(['topup_failed']);
});

it('fails a top-up that nobody approves', async () => {
  const { user, add } = await aCardHolder('tok_needs_bank');
  const { id } = await add(50_000);

  await clock.advance({ hours: 1 });

  expect(await user.getPayment({ id })).toMatchObject({ status: 'failed', bankUrl: null });
});
