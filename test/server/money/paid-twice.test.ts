import { refundPayment } from '@humraah/backend/service/money/staff-refund';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedTrip,
  anApprovedUser,
  aUser,
  aVerifier,
  clock,
  inMinutes,
  oweCommissionByUpi,
  expectMoneyToAddUp,
  resetServer,
  topUp,
} from '../harness';
import { aFare, aFee, earn, first, inTx } from './builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

it('returns a collected due once, however often its payee confirms that UPI came too', async () => {
  const { payer, payee, payment } = await aFee({ amountPaise: 2800 });
  await topUp(payer, 50_000);
  await aCompletedTrip({ rider: payer, paymentMethod: 'wallet' });
  const beforePaise = await payer.balancePaise();

  await payee.markReceived({ id: payment.id, method: 'upi' });
  await payee.markReceived({ id: payment.id, method: 'upi' });

  expect(await payer.balancePaise()).toBe(beforePaise + 2800);
});

async function aDueSentByUpi() {
  const { payer, payee, payment } = await aFee();
  await payer.payNow({ id: payment.id, paymentMethod: 'upi' });
  await topUp(payer, 50_000);
  await topUp(payee, 50_000);
  return { payer, payee, id: payment.id };
}

async function aDueCollectedByItsPayee(by) {
  const due = await aDueSentByUpi();
  const { payment: fare } = await aFare({ payer: due.payer, payee: due.payee, by });
  await due.payee.markReceived({ id: fare.id });
  return { ...due, beforePaise: await due.payer.balancePaise() };
}

describe('a due that was sent by UPI, and then collected on its payee’s own trip', () => {
  it.each(['wallet', 'tok_succeeds', 'cash', 'upi'])(
    'by %s goes back once when the payer says so and the payee stays silent',
    async (by) => {
      const { payer, id, beforePaise } = await aDueCollectedByItsPayee(by);

      await payer.sayDuePaid({ id });
      await payer.sayDuePaid({ id });
      await clock.advance({ hours: 24 });

      expect(await payer.balancePaise()).toBe(beforePaise + 3000);
    },
  );

  it('goes back when the payee finds the UPI money after staff have dropped the claim', async () => {
    const { payer, payee, id, beforePaise } = await aDueCollectedByItsPayee('wallet');
    await payer.sayDuePaid({ id });
    await inTx(refundPayment, first((await payee.getWallet()).toPay).id);

    await payee.markReceived({ id, method: 'upi' });

    expect(await payer.balancePaise()).toBe(beforePaise + 3000);
  });

  it.each(['wallet', 'cash'])('by %s goes back when the payee confirms UPI', async (by) => {
    const { payer, payee, id, beforePaise } = await aDueCollectedByItsPayee(by);

    await payee.markReceived({ id, method: 'upi' });

    expect(await payer.balancePaise()).toBe(beforePaise + 3000);
  });

  it.each(['cash', 'upi'])('by %s is not returned by a second tap on Received', async (method) => {
    const { payer, payee, id, beforePaise } = await aDueCollectedByItsPayee(method);

    await payee.markReceived({ id, method });

    expect(await payer.balancePaise()).toBe(beforePaise);
  });

  it('goes back only once when both sides say so', async () => {
    const { payer, payee, id, beforePaise } = await aDueCollectedByItsPayee('wallet');

    await payer.sayDuePaid({ id });
    await payee.markReceived({ id, method: 'upi' });
    await clock.advance({ hours: 24 });

    expect(await payer.balancePaise()).toBe(beforePaise + 3000);
  });

  it('goes back as soon as the payee accepts the payer’s claim', async () => {
    const { payer, payee, id, beforePaise } = await aDueCollectedByItsPayee('wallet');
    await payer.sayDuePaid({ id });

    await payee.acceptClaim({ id: first((await payee.getWallet()).toPay).id });

    expect(await payer.balancePaise()).toBe(beforePaise + 3000);
  });

  it('stays with a payee who objects to the payer’s claim', async () => {
    const { payer, payee, id, beforePaise } = await aDueCollectedByItsPayee('wallet');
    await payer.sayDuePaid({ id });

    await payee.objectToClaim({ id: first((await payee.getWallet()).toPay).id });
    await clock.advance({ hours: 24 });

    expect(await payer.balancePaise()).toBe(beforePaise);
  });
});

it('takes no claim for a collected due that was never to be sent by UPI', async () => {
  const { payer, payment } = await aFee();
  await aFare({ payer, by: 'tok_succeeds' });

  await expect(payer.sayDuePaid({ id: payment.id })).rejects.toMatchObject({
    code: 'only_payee_confirms',
  });
});

it('returns a due that was sent by UPI and then taken from its payer’s earnings', async () => {
  const { payer, payee, id } = await aDueSentByUpi();
  await earn(payer, 10_000);

  await payee.markReceived({ id, method: 'upi' });

  expect(await payer.balancePaise()).toBe(60_000);
});

it('returns commission that was sent by UPI and then taken from earnings', async () => {
  const [host, verifier] = [await anApprovedUser(), await aVerifier()];
  await oweCommissionByUpi(host, await aUser(), inMinutes(20));
  await earn(host, 10_000);
  const [{ id }] = (await verifier.listCommissionToConfirm()).items;

  await verifier.confirmCommission({ id });

  expect(await host.balancePaise()).toBe(10_000);
});
