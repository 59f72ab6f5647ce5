import { closeWallet, previewWalletClosing } from '@humraah/backend/service/money/close-wallet';
import { listPayoutsToSend } from '@humraah/backend/service/money/payouts';
import { refundPayment } from '@humraah/backend/service/money/staff-refund';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { sendPayout } from '../../steps/leaving';
import {
  aCard,
  anApprovedUser,
  answerBank,
  aUser,
  aVerifier,
  clock,
  db,
  expectMoneyToAddUp,
  resetServer,
  server,
  topUp,
  type TestPerson,
} from '../harness';
import { aFare, aFee, anEarner, aSeat, earn, first, inTx } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

function deleteAccount({ id }: TestPerson) {
  return db.transaction(async (tx) => {
    await closeWallet(server.ctx, tx, id);
    await tx.run('UPDATE users SET phone = NULL, upi_id = NULL, deleted_at = now() WHERE id = $1', [
      id,
    ]);
  });
}

async function unsentPayouts() {
  return (await listPayoutsToSend(server.ctx)).items;
}

it('says first what deletion would pay and write off', async () => {
  const { payer } = await aFee({ amountPaise: 8000, balancePaise: 5000 });

  expect(await previewWalletClosing(db, payer.id)).toMatchObject({
    duesPaidPaise: 5000,
    duesWrittenOffPaise: 3000,
    payoutPaise: 0,
  });
});

it('counts a seat that will be refunded in what it promises to return', async () => {
  const { payer } = await aSeat({ by: 'wallet', balancePaise: 100_000 });

  expect(await previewWalletClosing(db, payer.id)).toMatchObject({
    cardRefunds: [{ cardLast4: '4242', amountPaise: 100_000 }],
    payoutPaise: 0,
  });
});

it('returns unspent top-ups to the card, and pays none of them out', async () => {
  const user = await aUser();
  await topUp(user, 2_000_000);

  await deleteAccount(user);

  expect(await server.cards.sumTakenPaise()).toBe(0);
  expect(await unsentPayouts()).toEqual([]);
});

it('pays dues from a top-up before it returns the rest', async () => {
  const { payer, payee } = await aFee({ balancePaise: 5000 });

  await deleteAccount(payer);

  expect(await payee.balancePaise()).toBe(3000);
  expect(await server.cards.sumTakenPaise()).toBe(3000);
});

it('pays out only the earnings of a wallet that also holds a top-up', async () => {
  const driver = await anEarner(15_000);
  await topUp(driver, 50_000);

  await deleteAccount(driver);

  expect(await unsentPayouts()).toMatchObject([{ amountPaise: 15_000, cause: 'account_deleted' }]);
});

it('goes on owing a top-up to a card that refuses it, and pays none of it out', async () => {
  const user = await anApprovedUser();
  await user.topUp({ amountPaise: 5000, cardId: (await aCard(user, 'tok_refund_fails')).id });

  await deleteAccount(user);
  await clock.advance({ days: 2 });

  expect(await unsentPayouts()).toEqual([]);
  expect(await db.rows("SELECT amount_paise FROM card_refunds WHERE status = 'pending'")).toEqual([
    { amountPaise: 5000 },
  ]);
});

it('hands staff what a card has refused for a week, without the UPI ID of the account', async () => {
  const user = await anApprovedUser();
  await earn(user, 10_000);
  await user.topUp({ amountPaise: 5000, cardId: (await aCard(user, 'tok_refund_fails')).id });

  await deleteAccount(user);
  for (let day = 1; day <= 7; day++) await clock.advance({ days: 1 });

  expect(await unsentPayouts()).toMatchObject([
    { cause: 'account_deleted', amountPaise: 10_000, upiId: user.user.upiId },
    { cause: 'card_refused', amountPaise: 5000, upiId: null, refusingCard: { last4: '5126' } },
  ]);
});

it.each([
  ['payer', { kind: 'to_pay', name: 'Ravi Kumar', amountPaise: 15_000 }],
  ['payee', { kind: 'to_receive', name: 'Asha Rao', amountPaise: 15_000 }],
] as const)('lists an unmarked cash fare as pending to its %s', async (side, line) => {
  const fare = await aFare();

  expect((await fare[side].getDeletionPlan()).pending).toEqual([line]);
});

it('lists an unsent payout as pending', async () => {
  const driver = await anEarner(15_000);

  await driver.withdraw({ amountPaise: 10_000 });

  expect((await driver.getDeletionPlan()).pending).toMatchObject([
    { kind: 'payout', amountPaise: 10_000 },
  ]);
});

it('writes off what the balance cannot pay', async () => {
  const { payer, payee } = await aFee({ amountPaise: 8000, balancePaise: 5000 });

  await deleteAccount(payer);

  expect(await payee.getWallet()).toMatchObject({ balancePaise: 5000, toReceive: [] });
});

it('keeps the UPI ID for the last payout', async () => {
  const driver = await anEarner(5000);

  await deleteAccount(driver);

  expect(await unsentPayouts()).toMatchObject([{ upiId: driver.user.upiId }]);
});

it('leaves the UPI ID nowhere once the last payout is sent', async () => {
  const driver = await anEarner(50_000);
  const earlier = await driver.withdraw({ amountPaise: 10_000 });
  await sendPayout(await aVerifier(), earlier.id);
  await deleteAccount(driver);

  await sendPayout(await aVerifier(), first(await unsentPayouts()).id, '706800000002');

  expect(await db.rows('SELECT upi_id FROM payouts')).toEqual([{ upiId: null }, { upiId: null }]);
});

it('lets staff give a deleted user’s payout a UPI ID', async () => {
  const user = await aUser();
  await earn(user, 5000);
  await deleteAccount(user);
  const { id } = first(await unsentPayouts());

  await (await aVerifier()).redirectPayout({ id, upiId: 'asha@okaxis' });

  expect(await unsentPayouts()).toMatchObject([{ status: 'pending', upiId: 'asha@okaxis' }]);
});

it('turns money that reaches a deleted user into a payout', async () => {
  const { payer, payee, payment } = await aFee({ balancePaise: 5000 });
  await deleteAccount(payee);

  await payer.payNow({ id: payment.id, paymentMethod: 'wallet' });

  expect(await unsentPayouts()).toMatchObject([{ userId: payee.id, amountPaise: 3000 }]);
});

it('returns a top-up that lands after deletion to its card', async () => {
  const user = await aUser();
  const card = await aCard(user, 'tok_needs_bank');
  const waiting = await user.topUp({ amountPaise: 50_000, cardId: card.id });
  await deleteAccount(user);

  await answerBank(waiting, 'approve');

  expect(await server.cards.sumTakenPaise()).toBe(0);
});

it('writes off a fare whose card is declined after deletion', async () => {
  const { payer, payee, payment } = await aFare({ by: 'tok_needs_bank' });
  await deleteAccount(payer);

  await answerBank(payment, 'decline');

  expect((await payee.getWallet()).toReceive).toEqual([]);
});

it('has the operator fund a refund once the payee has deleted their account', async () => {
  const { payer, payee, payment } = await aFare({ by: 'tok_succeeds' });
  await deleteAccount(payee);

  await inTx(refundPayment, payment.id);

  expect(await payer.balancePaise()).toBe(15_000);
});
