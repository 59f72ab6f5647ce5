import type { PaymentMethod } from '@humraah/contract';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { runUpFare } from '../../steps/money';
import {
  aCard,
  anApprovedUser,
  aUser,
  aVerifier,
  expectMoneyToAddUp,
  resetServer,
} from '../harness';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

const reason = 'The driver took a detour.';

/** The trip ends where it began, so its fare is the base of ₹40. */
async function aReportedFare(paymentMethod: PaymentMethod) {
  const [rider, driver] = [await aUser(), await anApprovedUser()];
  await aCard(rider);
  const fare = await runUpFare(rider, driver, { paymentMethod });
  const tripRef = String(fare.tripRef);
  const { id } = await rider.reportProblem({ tripRef, topic: 'fare', text: 'Too much.' });
  return { rider, driver, id, tripRef, paymentId: fare.id, verifier: await aVerifier() };
}

describe.each([
  ['refund', 'card', 'payment_refunded', { refundedPaise: 4000, waivedPaise: 0 }],
  ['waiver', 'cash', 'payment_waived', { refundedPaise: 0, waivedPaise: 4000 }],
] as const)('a %s', (_, method, kind, amounts) => {
  it('is told to the payee with its reason', async () => {
    const { verifier, driver, id, paymentId } = await aReportedFare(method);

    await verifier.refundReportedPayment({ id, paymentId, reason });

    const { items } = await driver.listNotifications();
    expect(items.find((item) => item.kind === kind)?.values).toMatchObject({ reason });
  });

  it.each(['rider', 'driver'] as const)('shows on the %s’s Trips card', async (side) => {
    const { verifier, id, paymentId, ...people } = await aReportedFare(method);

    await verifier.refundReportedPayment({ id, paymentId });

    expect((await people[side].listTrips({ when: 'past' })).items).toMatchObject([
      { amountPaise: 0, ...amounts },
    ]);
  });
});

describe('a fare correction', () => {
  it('returns the cut of a paid fare from the driver to the rider', async () => {
    const { verifier, rider, driver, id } = await aReportedFare('card');

    await verifier.correctReportedFare({ id, farePaise: 3000, reason });

    expect([await rider.balancePaise(), await driver.balancePaise()]).toEqual([1000, 3000]);
  });

  it('lowers what an unpaid fare asks for', async () => {
    const { verifier, rider, id } = await aReportedFare('cash');

    await verifier.correctReportedFare({ id, farePaise: 3000, reason });

    expect(await rider.getWallet()).toMatchObject({
      balancePaise: 0,
      toPay: [{ amountPaise: 3000 }],
    });
  });

  it('makes a rise the rider’s due', async () => {
    const { verifier, rider, id } = await aReportedFare('card');

    await verifier.correctReportedFare({ id, farePaise: 10_800, reason });

    expect(await rider.getWallet()).toMatchObject({ duesPaise: 6800 });
  });

  it('takes back an unpaid rise before it refunds anything', async () => {
    const { verifier, rider, id } = await aReportedFare('card');
    await verifier.correctReportedFare({ id, farePaise: 10_800, reason });

    await verifier.correctReportedFare({ id, farePaise: 3500, reason });

    expect(await rider.getWallet()).toMatchObject({ duesPaise: 0, balancePaise: 500 });
  });

  it('happens once, however often it is tapped', async () => {
    const { verifier, rider, id } = await aReportedFare('card');

    await Promise.all(
      [1, 2, 3].map(() => verifier.correctReportedFare({ id, farePaise: 3000, reason })),
    );

    expect(await rider.balancePaise()).toBe(1000);
  });

  it('is a line of the receipt', async () => {
    const { verifier, rider, id, tripRef } = await aReportedFare('card');

    await verifier.correctReportedFare({ id, farePaise: 3000, reason });

    expect(await rider.getTaxiTrip({ id: tripRef })).toMatchObject({
      finalFarePaise: 3000,
      bill: { basePaise: 4000, correctionPaise: -1000, totalPaise: 3000 },
    });
  });

  it('is refused once the fare has been refunded', async () => {
    const { verifier, id, paymentId } = await aReportedFare('card');
    await verifier.refundReportedPayment({ id, paymentId });

    await expect(
      verifier.correctReportedFare({ id, farePaise: 3000, reason }),
    ).rejects.toMatchObject({
      code: 'fare_taken_back',
    });
  });
});
