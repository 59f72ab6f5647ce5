import type { PaymentMethod, TaxiTrip } from '@humraah/contract';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { refundOnReport } from '../../steps/money';
import {
  aCard,
  aCompletedTrip,
  aTripInProgress,
  aUser,
  aVerifier,
  clock,
  expectMoneyToAddUp,
  indiranagar,
  koramangala,
  mandya,
  resetServer,
} from '../harness';
import { at } from '../map/drawn-map';
import { serveDrawnMap } from '../map/serve-drawn-map';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

const BALANCE_PAISE = 500_000;
const tollsPaise = 12_000;

async function aLongTrip(paymentMethod: PaymentMethod = 'cash', overrides = {}) {
  const rider = await aUser();
  await aCard(rider);
  return aTripInProgress({
    rider,
    stops: [koramangala, mandya],
    balancePaise: BALANCE_PAISE,
    paymentMethod,
    ...overrides,
  });
}

/** The driver has ended a long trip with ₹120 of tolls. */
async function aTripWithTolls(paymentMethod?: PaymentMethod, overrides = {}) {
  const { rider, driver, trip } = await aLongTrip(paymentMethod, overrides);
  const ended = await driver.endTaxiTrip({ id: trip.id, tollsPaise });
  const [fare, tolls] = ended.payments;
  const payments = async () => (await rider.getTaxiTrip({ id: trip.id })).payments;
  return { rider, driver, trip: ended, fare, tolls, payments };
}

function limitOf({ distanceM }: TaxiTrip) {
  return 15_000 + Math.round((300 * distanceM) / 1000);
}

describe('tolls at End', () => {
  it('are outside the fare and inside the total', async () => {
    const { trip, fare } = await aTripWithTolls();

    expect(trip).toMatchObject({
      finalFarePaise: fare.amountPaise,
      bill: { tollsPaise, totalPaise: fare.amountPaise + tollsPaise },
    });
  });

  it('may be ₹150 plus ₹3 a quoted kilometre', async () => {
    const { driver, trip } = await aLongTrip();

    const { bill } = await driver.endTaxiTrip({ id: trip.id, tollsPaise: limitOf(trip) });

    expect(bill?.tollsPaise).toBe(limitOf(trip));
  });

  it('are refused above that', async () => {
    const { driver, trip } = await aLongTrip();

    const ending = driver.endTaxiTrip({ id: trip.id, tollsPaise: limitOf(trip) + 1 });

    await expect(ending).rejects.toMatchObject({ code: 'tolls_too_high' });
  });

  it('are refused on a short trip with no toll road', async () => {
    const { driver, trip } = await aTripInProgress();

    const ending = driver.endTaxiTrip({ id: trip.id, tollsPaise });

    await expect(ending).rejects.toMatchObject({ code: 'no_tolls_on_trip' });
  });

  it('are allowed on a short trip by a toll road', async () => {
    const stops = [at(2500, 0), at(-2500, 0)];
    await serveDrawnMap([{ through: stops, tags: { highway: 'trunk', toll: 'yes' } }]);

    const { trip } = await aTripWithTolls('cash', { stops });

    expect(trip.bill?.tollsPaise).toBe(tollsPaise);
  });

  it('are still allowed when the rider shortens the route on the way', async () => {
    const { rider, driver, trip } = await aLongTrip();
    await clock.advance({ hours: 1 });
    await rider.changeStops({ id: trip.id, stops: [koramangala, indiranagar] });

    const { bill } = await driver.endTaxiTrip({ id: trip.id, tollsPaise });

    expect(bill?.tollsPaise).toBe(tollsPaise);
  });

  it('are limited by the kilometres of the shortened route', async () => {
    const { rider, trip } = await aLongTrip();
    await clock.advance({ minutes: 3 });

    const changed = await rider.changeStops({ id: trip.id, stops: [koramangala, indiranagar] });

    expect(changed.maxTollsPaise).toBe(limitOf(changed));
  });

  it('are refused when the rider shortened the route at the kerb', async () => {
    const { rider, driver, trip } = await aLongTrip();
    await rider.changeStops({ id: trip.id, stops: [koramangala, indiranagar] });

    const ending = driver.endTaxiTrip({ id: trip.id, tollsPaise });

    await expect(ending).rejects.toMatchObject({ code: 'no_tolls_on_trip' });
  });

  it('are billed once when End is sent twice', async () => {
    const { driver, trip } = await aLongTrip();
    const end = () => driver.endTaxiTrip({ id: trip.id, tollsPaise });

    const replies = await Promise.all([end(), end()]);

    expect(replies.map(({ bill }) => bill?.tollsPaise)).toEqual([tollsPaise, tollsPaise]);
  });

  it('cannot be set by the rider', async () => {
    const { rider, trip } = await aLongTrip();

    expect((await rider.endTaxiTrip({ id: trip.id, tollsPaise: 100 })).bill?.tollsPaise).toBe(0);
  });

  it('cannot be added after the driver’s own End', async () => {
    const { driver, trip } = await aLongTrip();
    await driver.endTaxiTrip({ id: trip.id });

    expect((await driver.endTaxiTrip({ id: trip.id, tollsPaise })).bill?.tollsPaise).toBe(0);
  });

  it('count in the trip’s amount in the list', async () => {
    const { rider, trip } = await aTripWithTolls();

    const { items } = await rider.listTrips({ when: 'past' });

    expect(items).toMatchObject([{ amountPaise: trip.bill?.totalPaise }]);
  });
});

describe('a trip that the rider ended', () => {
  async function aTripEndedByRider() {
    const { rider, driver, trip } = await aLongTrip();
    return { driver, trip: await rider.endTaxiTrip({ id: trip.id }) };
  }

  it('still takes the driver’s tolls', async () => {
    const { driver, trip } = await aTripEndedByRider();

    const { bill } = await driver.endTaxiTrip({ id: trip.id, tollsPaise });

    expect(bill?.tollsPaise).toBe(tollsPaise);
  });

  it('takes them as a claim once the cash has been handed over', async () => {
    const { driver, trip } = await aTripEndedByRider();
    await driver.markReceived({ id: trip.payments[0].id });

    const { payments } = await driver.endTaxiTrip({ id: trip.id, tollsPaise });

    expect(payments[1]).toMatchObject({ kind: 'tolls', claimStatus: 'open' });
  });

  it('takes none after a day', async () => {
    const { driver, trip } = await aTripEndedByRider();
    await clock.advance({ hours: 24, seconds: 1 });

    expect((await driver.endTaxiTrip({ id: trip.id, tollsPaise })).bill?.tollsPaise).toBe(0);
  });
});

describe('tolls in cash or UPI', () => {
  it('are settled by the driver’s one mark', async () => {
    const { driver, fare, payments } = await aTripWithTolls('cash');

    await driver.markReceived({ id: fare.id });

    expect(await payments()).toMatchObject([{ status: 'succeeded' }, { status: 'succeeded' }]);
  });

  it('are covered by the rider’s word that they paid', async () => {
    const { rider, fare, payments } = await aTripWithTolls('upi');

    await rider.markReceived({ id: fare.id });

    expect(await payments()).toMatchObject([{ markedBy: rider.id }, { markedBy: rider.id }]);
  });

  it('are claimed with a fare that did not come', async () => {
    const { driver, fare, payments } = await aTripWithTolls('upi');

    await driver.markNotReceived({ id: fare.id });

    expect(await payments()).toMatchObject([{ claimStatus: 'open' }, { claimStatus: 'open' }]);
  });
});

describe('tolls by wallet or card', () => {
  it.each(['wallet', 'card'] as const)('wait as a claim while the %s pays the fare', async (by) => {
    const { payments } = await aTripWithTolls(by);

    expect(await payments()).toMatchObject([
      { kind: 'fare', status: 'succeeded' },
      { kind: 'tolls', status: 'pending', claimCause: 'tolls', isDue: false },
    ]);
  });

  it.each(['wallet', 'card'] as const)('reach the driver by %s once accepted', async (by) => {
    const { rider, driver, trip, tolls } = await aTripWithTolls(by);

    await rider.acceptClaim({ id: tolls.id });

    expect(await driver.balancePaise()).toBe(trip.bill?.totalPaise);
  });

  it('are charged to the card that was booked, and not to the default', async () => {
    const rider = await aUser();
    const other = await aCard(rider);
    const card = await aCard(rider, 'tok_refund_fails');
    const { tolls } = await aTripWithTolls('card', { rider, cardId: card.id, balancePaise: 0 });
    await rider.setDefaultPayment({ paymentMethod: 'card', cardId: other.id });

    expect(await rider.acceptClaim({ id: tolls.id })).toMatchObject({ cardLast4: card.last4 });
  });

  it('become a due if the rider says nothing for a day', async () => {
    const { rider } = await aTripWithTolls('wallet');

    await clock.advance({ hours: 24 });

    expect((await rider.getWallet()).duesPaise).toBe(tollsPaise);
  });

  it('leave the first receipt when a later trip collects them', async () => {
    const { rider, driver, trip, fare } = await aTripWithTolls('wallet');
    await clock.advance({ hours: 24 });

    await aCompletedTrip({ rider, driver, paymentMethod: 'wallet' });

    expect((await rider.getTaxiTrip({ id: trip.id })).bill?.totalPaise).toBe(fare.amountPaise);
  });

  it('are never taken from a rider who objects', async () => {
    const { rider, fare, tolls } = await aTripWithTolls('wallet');
    await rider.objectToClaim({ id: tolls.id });

    await clock.advance({ days: 2 });

    expect(await rider.getWallet()).toMatchObject({
      balancePaise: BALANCE_PAISE - fare.amountPaise,
      duesPaise: 0,
    });
  });

  it('can be waived by staff, apart from the fare', async () => {
    const { rider, tolls, payments } = await aTripWithTolls('wallet');

    await refundOnReport(await aVerifier(), rider, tolls);

    expect(await payments()).toMatchObject([{ status: 'succeeded' }, { remedy: 'waived' }]);
  });
});
