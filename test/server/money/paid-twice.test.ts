import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedTrip,
  anApprovedUser,
  aUser,
  aVerifier,
  inMinutes,
  oweCommissionByUpi,
  expectMoneyToAddUp,
  resetServer,
  topUp,
} from '../harness';
import { aFare, aFee, earn } from './builders';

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
    'by %s goes back once when the payee says that it came twice',
    async (by) => {
      const { payer, payee, id, beforePaise } = await aDueCollectedByItsPayee(by);

      await payee.markReceived({ id, paidTwice: true });
      await payee.markReceived({ id, paidTwice: true });

      expect(await payer.balancePaise()).toBe(beforePaise + 3000);
    },
  );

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

  it('is listed in the payee’s wallet', async () => {
    const { payee, id } = await aDueCollectedByItsPayee('wallet');

    expect((await payee.getWallet()).maybePaidTwice).toMatchObject([{ id, canSayPaidTwice: true }]);
  });
});

it('does not ask a payee about a due that was never to be sent by UPI', async () => {
  const { payer, payee } = await aFee();

  await aFare({ payer, by: 'tok_succeeds' });

  expect((await payee.getWallet()).maybePaidTwice).toEqual([]);
});

it('returns a due that was sent by UPI and then taken from its payer’s earnings', async () => {
  const { payer, payee, id } = await aDueSentByUpi();
  await earn(payer, 10_000);

  await payee.markReceived({ id, paidTwice: true });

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
