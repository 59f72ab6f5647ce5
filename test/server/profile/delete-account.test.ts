import { beforeEach, describe, expect, it } from 'vitest';
import { sendPayout } from '../../steps/leaving';
import { runUpFee } from '../../steps/money';
import {
  aBookedSeat,
  aCard,
  aCompletedTrip,
  anApprovedUser,
  anAssignedTrip,
  anOfferedRide,
  aRequestedTrip,
  aScheduledTrip,
  aStartedRide,
  asUpload,
  aTripInProgress,
  aUser,
  aVerifier,
  bookSeats,
  db,
  expectMoneyToAddUp,
  hebbal,
  inMinutes,
  offerRide,
  resetServer,
  sendRc,
  server,
  signedOut,
  topUp,
} from '../harness';

beforeEach(resetServer);

const NAME = 'Zubeida Qureshi';
const PHONE = '9123456789';

/** Has put their name and number into every place that takes text. */
async function aUserWithAPast() {
  const user = await anApprovedUser({ name: NAME, phone: PHONE });
  const verifier = await aVerifier();
  const text = `${NAME} here, call ${PHONE}`;
  await user.updateMe({ upiId: `${PHONE}@bank` });
  await user.setPhoto({}, asUpload());
  await user.savePlace({ kind: 'other', name: NAME, place: hebbal });
  await user.addContact({ name: `${NAME}’s mother`, phone: '9845012345' });
  await verifier.rejectDocument({
    id: (await sendRc(user)).id,
    reason: `The owner is not ${NAME}`,
  });
  await topUp(user, 50_000);
  await aCard(user);

  const { rider, trip } = await aCompletedTrip({
    driver: user,
    paymentMethod: 'wallet',
    balancePaise: 50_000,
  });
  const tripRef = trip.id;
  await user.emit('chat:send', { tripRef, text });
  await rider.emit('chat:send', { tripRef, text: `Thanks, ${NAME}` });
  await user.rateTrip({ tripRef, stars: 5, comment: text });
  await rider.rateTrip({ tripRef, stars: 5, comment: `${NAME} drives well` });
  const report = await user.reportProblem({ tripRef, topic: 'lost_item', text });
  await verifier.answerReport({ id: report.id, answer: `Thank you, ${NAME}` });
  const payout = await user.withdraw({ amountPaise: 10_000 }, { idempotencyKey: 'once' });
  await sendPayout(verifier, payout.id);

  await aScheduledTrip({ rider: user, pickupNote: text });
  await bookSeats(rider, await offerRide(user, { departAt: inMinutes(1440), note: text }));
  await signedOut.requestCode({ phone: PHONE });
  return { user, verifier };
}

async function tablesThatHold(text: string) {
  const tables = await db.rows<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const holders: string[] = [];
  for (const { tablename } of tables) {
    const sql = `SELECT 1 FROM ${tablename} whole_row WHERE whole_row::text ILIKE $1 LIMIT 1`;
    if (await db.row(sql, [`%${text}%`])) holders.push(tablename);
  }
  return holders;
}

describe('what deletion leaves', () => {
  it('has the name in no table', async () => {
    const { user } = await aUserWithAPast();

    await user.deleteMe();

    expect(await tablesThatHold('Zubeida')).toEqual([]);
  });

  it('has the number in no table, once the last payout is sent', async () => {
    const { user, verifier } = await aUserWithAPast();

    await user.deleteMe();
    const [payout] = (await verifier.listPayoutsToSend()).items;
    await sendPayout(verifier, payout!.id, '706800000002');

    expect(await tablesThatHold(PHONE)).toEqual([]);
  });

  it('has no UPI ID that was given to support, once its payout is sent', async () => {
    const { user, verifier } = await aUserWithAPast();
    await user.deleteMe();
    const [payout] = (await verifier.listPayoutsToSend()).items;
    await verifier.redirectPayout({ id: payout!.id, upiId: `${PHONE}@otherbank` });

    await sendPayout(verifier, payout!.id, '706800000002');

    expect(await tablesThatHold(PHONE)).toEqual([]);
  });

  it('has no name from an answer that staff send afterwards', async () => {
    const { rider, trip } = await aCompletedTrip();
    const { id } = await rider.reportProblem({ tripRef: trip.id, topic: 'fare', text: 'Too much' });
    await rider.deleteMe();

    await (await aVerifier()).answerReport({ id, answer: `Sorry, ${NAME}` });

    expect(await tablesThatHold(NAME)).toEqual([]);
  });

  it('is the records of trips, money and staff actions, with no photo, ping or chat', async () => {
    const { user } = await aUserWithAPast();

    await user.deleteMe();

    // The hourly allowances lapse by themselves.
    await db.run('DELETE FROM rate_limits');
    expect(await tablesThatHold(user.id)).toEqual([
      'card_charges',
      'carpool_rides',
      'notifications',
      'payments',
      'payouts',
      'ratings',
      'reports',
      'staff_actions',
      'taxi_offers',
      'taxi_trips',
      'users',
      'vehicles',
      'wallet_txns',
    ]);
  });

  it('has every trip’s payment and wallet transaction as it was', async () => {
    const { user } = await aUserWithAPast();
    const readRecords = () =>
      db.rows(
        `SELECT payments::text FROM payments WHERE kind <> 'topup'
         UNION ALL SELECT wallet_txns::text FROM wallet_txns`,
      );
    const before = await readRecords();

    await user.deleteMe();

    expect(await readRecords()).toEqual(expect.arrayContaining(before));
    await expectMoneyToAddUp();
  });

  it.each(['rider', 'driver'] as const)(
    'has no trace of a taxi whose %s has left',
    async (side) => {
      const people = await aCompletedTrip();

      await people[side].deleteMe();

      expect(await db.rows('SELECT driven_polyline FROM taxi_trips')).toEqual([
        { drivenPolyline: null },
      ]);
      expect(await db.rows('SELECT FROM pings')).toEqual([]);
    },
  );

  it('shows the other side of a past trip a deleted user', async () => {
    const { rider, driver, trip } = await aCompletedTrip();

    await driver.deleteMe();

    expect((await rider.getTaxiTrip({ id: trip.id })).driver?.name).toBe('Deleted user');
  });
});

describe('an active trip refuses deletion', () => {
  const refusal = { status: 409, code: 'trip_is_active' };

  it.each([
    ['requested', aRequestedTrip],
    ['assigned', anAssignedTrip],
    ['in progress', aTripInProgress],
  ])('to the rider of a taxi that is %s', async (_, aTrip) => {
    await expect((await aTrip()).rider.deleteMe()).rejects.toMatchObject(refusal);
  });

  it('to the driver', async () => {
    await expect((await anAssignedTrip()).driver.deleteMe()).rejects.toMatchObject(refusal);
  });

  it.each(['host', 'passenger'] as const)('to the %s of a started carpool', async (side) => {
    await expect((await aStartedRide())[side].deleteMe()).rejects.toMatchObject(refusal);
  });
});

describe('a host with a paid booking tomorrow deletes the account', () => {
  async function afterTheHostLeft() {
    const seat = await aBookedSeat({
      paymentMethod: 'wallet',
      ride: { departAt: inMinutes(1440) },
    });
    await seat.host.deleteMe();
    return seat;
  }

  it('refunds the passenger', async () => {
    expect(await (await afterTheHostLeft()).passenger.balancePaise()).toBe(100_000);
  });

  it('tells the passenger', async () => {
    expect(await (await afterTheHostLeft()).passenger.notificationKinds()).toContain(
      'ride_cancelled',
    );
  });

  it('stops the old token', async () => {
    await expect((await afterTheHostLeft()).host.getMe()).rejects.toMatchObject({
      status: 401,
      code: 'signed_out',
    });
  });

  it('closes the old socket', async () => {
    const { host } = await afterTheHostLeft();

    await expect.poll(() => host.socket.connected).toBe(false);
  });
});

it('says beforehand what will be cancelled, paid and returned', async () => {
  const rider = await aUser();
  await runUpFee(server.url, rider, await anApprovedUser());
  await aScheduledTrip({ rider, balancePaise: 50_000 });

  expect(await rider.getDeletionPlan()).toMatchObject({
    upcomingTrips: 1,
    duesPaidPaise: 3000,
    cardRefunds: [{ amountPaise: 47_000 }],
  });
});

it('leaves no seat taken by a booking that raced the deletion', async () => {
  const { host, ride } = await anOfferedRide();
  const passengers = await Promise.all([aUser(), aUser(), aUser()]);

  await Promise.allSettled(
    passengers.flatMap((passenger) => [bookSeats(passenger, ride), passenger.deleteMe()]),
  );

  expect((await host.getRide({ id: ride.id })).seatsLeft).toBe(3);
});

it('lets the same number sign up as a new account', async () => {
  const user = await anApprovedUser({ phone: PHONE });
  await user.deleteMe();

  await signedOut.requestCode({ phone: PHONE });
  const session = await signedOut.verifyCode({
    phone: PHONE,
    code: server.sms.sent.at(-1)!.text.slice(0, 6),
  });

  expect(session.user).toMatchObject({
    id: expect.not.stringMatching(user.id),
    name: '',
    verificationStatus: 'none',
  });
});
