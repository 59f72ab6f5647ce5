import { findBrokenInvariants } from '@humraah/backend/dao/invariants-dao';
import { endpoints } from '@humraah/contract';
import { advanceClock } from '@humraah/dev-server/client/http';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import contents from '../../released/contents.json';
import { releasedPerson } from '../../released/people';
import { startUpgradedServer, type UpgradedServer } from '../../released/upgraded-server';
import { sendPayout } from '../../steps/leaving';
import { answerAtBank } from '../../steps/money';
import { acceptTrip, completeTrip, driveTrip, goOnline } from '../../steps/taxi';

const { trips, rides, bookings, payoutIds } = contents;
const { riderOwedRefund, ...people } = contents.people;

let server: UpgradedServer;

async function upgrade() {
  server = await startUpgradedServer(`${process.env.TEST_DATABASE_PREFIX}${process.pid}_released`);
}

async function as(key: string) {
  const person = await releasedPerson(server.url, key);
  onTestFinished(() => void person.socket.close());
  return person;
}

async function walletOf(key: string) {
  return (await as(key)).getWallet();
}

/** Their drivers send no pings, so after a jump in time these would search for any free driver. */
async function cancelUnstartedTaxis() {
  for (const status of ['assigned', 'arriving'] as const) {
    await (await as(`${status}Rider`)).cancelTaxiTrip({ id: trips[status].id });
  }
}

async function expectInvariantsToHold() {
  expect(await findBrokenInvariants(server.ctx.db, server.clock.now())).toEqual([]);
}

describe('reading back', () => {
  beforeAll(upgrade);
  afterAll(() => server.close());

  it('passes the invariants', expectInvariantsToHold);

  it.each(Object.entries(people))(
    'gives the account and wallet of the %s',
    async (key, { token, ...stored }) => {
      const person = await as(key);

      const wallet = endpoints.getWallet.reply.parse(await person.getWallet());

      expect({ ...person.user, ...wallet }).toMatchObject(stored);
    },
  );

  it('has paid a staff refund that was waiting for its driver', async () => {
    expect((await walletOf('riderOwedRefund')).balancePaise).toBe(
      riderOwedRefund.balancePaise + trips.refundedButUnpaid.finalFarePaise,
    );
  });

  it.each(Object.entries(trips))('gives the taxi trip %s', async (_, { readBy, ...stored }) => {
    const trip = await (await as(readBy)).getTaxiTrip({ id: stored.id });

    expect(endpoints.getTaxiTrip.reply.parse(trip)).toMatchObject(stored);
  });

  it.each(Object.entries(rides))('gives the ride %s', async (_, { readBy, ...stored }) => {
    const ride = await (await as(readBy)).getRide({ id: stored.id });

    expect(endpoints.getRide.reply.parse(ride)).toMatchObject(stored);
  });

  it.each(Object.entries(bookings))('gives the booking %s', async (_, { readBy, ...stored }) => {
    const booking = await (await as(readBy)).getBooking({ id: stored.id });

    expect(endpoints.getBooking.reply.parse(booking)).toMatchObject(stored);
  });

  it.each([
    ['unclaimed', 'kavya@example'],
    ['claimed', 'kavya@mistyped'],
    ['redirected', 'kavya@otherbank'],
  ] as const)('sends the %s payout to %s', async (key, upiId) => {
    const { items } = await (await as('staff')).listPayoutsToSend();

    expect(items.find(({ id }) => id === payoutIds[key])).toMatchObject({ upiId });
  });

  it('shows where a waiting withdrawal’s money came from', async () => {
    const { items } = await (await as('staff')).listPayoutsToSend();

    expect(items.find(({ id }) => id === payoutIds.claimed)?.sources).toMatchObject([
      { kind: 'seat', amountPaise: 10_000 },
    ]);
  });

  it('refuses a bank reference that was already recorded', async () => {
    const sending = sendPayout(await as('staff'), payoutIds.claimed, '706812345678');

    await expect(sending).rejects.toMatchObject({ code: 'reference_used' });
  });

  it('stops a driver whose ID stands rejected', async () => {
    await expect(goOnline(await as('driverWithRejectedId'))).rejects.toMatchObject({
      code: 'not_verified',
    });
  });
});

describe('finishing what was live', () => {
  beforeEach(upgrade);
  afterEach(() => expectInvariantsToHold().finally(server.close));

  it.each(['assigned', 'arriving'] as const)('completes a taxi that was %s', async (status) => {
    const trip = await (await as(`${status}Rider`)).getTaxiTrip({ id: trips[status].id });

    const ended = await completeTrip(await as(`${status}Driver`), trip, server.url);

    expect(ended.finalFarePaise).toBeCloseTo(trip.fareEstimatePaise, -3);
  });

  it('meters a taxi that was in progress', async () => {
    const driver = await as('phoneOwner');
    const trip = await driver.getTaxiTrip({ id: trips.inProgress.id });
    await driveTrip(server.url, driver, trip);

    const ended = await driver.endTaxiTrip({ id: trip.id });

    expect(ended.finalFarePaise).toBeCloseTo(trip.fareEstimatePaise, -3);
  });

  it('dispatches a scheduled taxi, which collects the fee that it had locked', async () => {
    await cancelUnstartedTaxis();
    const [rider, driver] = [await as('planner'), await as('collector')];
    const trip = await rider.getTaxiTrip({ id: trips.scheduled.id });
    const aheadS = (Date.parse(String(trip.scheduledAt)) - server.clock.now().getTime()) / 1000;
    await advanceClock(server.url, aheadS - 15 * 60 - 1);
    await goOnline(driver);
    await advanceClock(server.url, 2);
    await acceptTrip(driver, trip);

    const ended = await completeTrip(driver, trip, server.url);

    expect(ended.bill?.duesPaise).toBe(3000);
  });

  it('settles a cash bill together with the fee that was on it', async () => {
    const driver = await as('collector');
    const [fare] = (await driver.getTaxiTrip({ id: trips.openBill.id })).payments;

    await driver.markReceived({ id: fare!.id });

    expect((await walletOf('riderWithOpenBill')).toPay).toEqual([]);
  });

  it('pays the host of a started ride', async () => {
    await (await as('hostOnTheRoad')).completeRide({ id: rides.started.id });

    expect((await walletOf('hostOnTheRoad')).balancePaise).toBe(4500);
  });

  it('accepts a request for a seat', async () => {
    const booking = await (await as('host')).acceptBooking({ id: bookings.requested.id });

    expect(booking.status).toBe('confirmed');
  });

  it('credits a top-up that was at the bank', async () => {
    const [topUp] = (await walletOf('payerAtBank')).toPay;

    await answerAtBank(server.url, topUp?.bankUrl, 'approve');

    expect((await walletOf('payerAtBank')).balancePaise).toBe(30_000);
  });

  it('does not pay a staff refund again when its driver repays it', async () => {
    const driver = await as('driverWhoOwesRefund');
    await driver.addCard({ token: 'tok_succeeds' });
    const [due] = (await driver.getWallet()).toPay;

    await driver.payNow({ id: due!.id, paymentMethod: 'card' });

    expect((await walletOf('riderOwedRefund')).balancePaise).toBe(due!.amountPaise);
  });

  it('records a claimed payout', async () => {
    const transfer = { id: payoutIds.claimed, reference: '706800000001' };

    expect((await (await as('staff')).markPayoutSent(transfer)).status).toBe('sent');
  });

  it('hears the answer to a card refund that had none', async () => {
    await advanceClock(server.url, 60);

    expect(await server.ctx.db.rows("SELECT FROM card_refunds WHERE status = 'pending'")).toEqual(
      [],
    );
  });
});
