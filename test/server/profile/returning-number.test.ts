import { actAs } from '@humraah/dev-server/client/person';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aCard,
  aCompletedTrip,
  anOfferedRide,
  answerBank,
  aUser,
  aVerifier,
  bookSeats,
  bookTaxi,
  clock,
  db,
  expectMoneyToAddUp,
  resetServer,
  server,
  signedOut,
  topUp,
} from '../harness';
import { aFare, aFee, first } from '../money/builders';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

const phone = '9123456789';

async function signIn() {
  await signedOut.requestCode({ phone });
  const code = server.sms.sent.at(-1)!.text.slice(0, 6);
  return actAs(server.url, await signedOut.verifyCode({ phone, code }));
}

async function duesOnSignIn() {
  return (await (await signIn()).getWallet()).duesPaise;
}

/** Gives the driver who is owed. */
async function leaveOwing(amountPaise = 116_400) {
  const { payer, payee } = await aFee({ payer: await aUser({ phone }), amountPaise });
  await payer.deleteMe();
  return payee;
}

async function leaveSuspended() {
  const [user, staff] = [await aUser({ phone }), await aVerifier()];
  await staff.suspendUser({ id: user.id, reason: 'Abused Ravi at Hebbal' });
  await user.deleteMe();
  return staff;
}

describe('a debt', () => {
  it('is reported to its payee when its payer leaves', async () => {
    const driver = await leaveOwing();

    expect(await driver.notificationKinds()).toContain('payer_left');
  });

  it('returns with the number once, however often it signs in', async () => {
    await leaveOwing();
    await clock.advance({ days: 89 });
    await signIn();

    expect(await duesOnSignIn()).toBe(116_400);
  });

  it('does not return after 90 days', async () => {
    await leaveOwing();

    await clock.advance({ days: 90 });

    expect(await duesOnSignIn()).toBe(0);
  });

  it('is erased with the number’s hash after 90 days', async () => {
    await leaveOwing();
    await db.run("INSERT INTO chores VALUES ('tidy up', $1)", [clock.now()]);

    await clock.advance({ days: 91 });

    expect(await db.rows('SELECT FROM kept_numbers UNION ALL SELECT FROM kept_debts')).toEqual([]);
  });

  it('stops the new account booking, as it did the old', async () => {
    await leaveOwing();

    await expect(bookTaxi(await signIn())).rejects.toMatchObject({ code: 'dues_over_limit' });
  });

  it('names no trip and no person to the new account', async () => {
    await leaveOwing();

    expect((await (await signIn()).getWallet()).toPay).toMatchObject([
      { kind: 'earlier_debt', trip: null, tripRef: null, payeeId: null, payeeName: 'Humraah' },
    ]);
  });

  it('reaches its payee when the new account pays it', async () => {
    const driver = await leaveOwing();
    const user = await signIn();
    await aCard(user);

    await user.payNow({ id: first((await user.getWallet()).toPay).id, paymentMethod: 'card' });
    await clock.advance({ seconds: 1 });

    expect(await driver.getWallet()).toMatchObject({ withdrawablePaise: 116_400 });
  });

  it('reaches its payee when another driver collects it in cash', async () => {
    const payee = await leaveOwing(3000);
    const { driver, trip } = await aCompletedTrip({ rider: await aUser({ phone }) });

    await driver.markReceived({ id: first(trip.payments).id });
    await clock.advance({ seconds: 1 });

    expect(await payee.balancePaise()).toBe(3000);
  });

  it('still reaches its payee in full over a second deletion that pays part of it', async () => {
    const driver = await leaveOwing(8000);
    const second = await signIn();
    await topUp(second, 5000);
    await second.deleteMe();
    const third = await signIn();
    await topUp(third, 5000);

    await third.deleteMe();
    await clock.advance({ seconds: 1 });

    expect(await driver.balancePaise()).toBe(8000);
  });

  it('returns when a card is declined only after the number has signed up again', async () => {
    const { payer, payment } = await aFare({ payer: await aUser({ phone }), by: 'tok_needs_bank' });
    await payer.deleteMe();
    const user = await signIn();

    await answerBank(payment, 'decline');

    expect((await user.getWallet()).duesPaise).toBe(15_000);
  });

  it('returns when the driver says only afterwards that UPI never came', async () => {
    const { payer, payee, payment } = await aFare({ payer: await aUser({ phone }), by: 'upi' });
    await payer.markReceived({ id: payment.id });
    await payer.deleteMe();

    await payee.markNotReceived({ id: payment.id });

    expect(await duesOnSignIn()).toBe(15_000);
  });

  it('returns for the part of an unpaid seat that the wallet could not cover', async () => {
    const [{ host, ride }, passenger] = [await anOfferedRide(), await aUser({ phone })];
    const booking = await bookSeats(passenger, ride, { paymentMethod: 'cash', seats: 2 });
    await clock.advanceTo(ride.departAt);
    await host.startRide({ id: ride.id });
    await host.completeRide({ id: ride.id });
    await host.markNotReceived({ id: first((await passenger.getWallet()).toPay).id });
    await topUp(passenger, 5000);

    await passenger.deleteMe();

    expect(await duesOnSignIn()).toBe(booking.amountPaise - 5000);
  });

  it('is listed for staff once it has returned', async () => {
    await leaveOwing();
    const { id } = await signIn();

    const { items } = await (await aVerifier()).listUserCases({ standing: 'indebted' });

    expect(items).toMatchObject([{ id, earlierDebtPaise: 116_400 }]);
  });

  it('can be cleared by staff', async () => {
    await leaveOwing();
    const { id } = await signIn();

    await (await aVerifier()).clearEarlierDebt({ id, reason: 'The number has a new owner' });

    expect(await duesOnSignIn()).toBe(0);
  });
});

describe('a suspension', () => {
  it('returns with the number, without its first reason', async () => {
    await leaveSuspended();

    expect((await signIn()).user.suspendedReason).toMatch(/^An earlier account/);
  });

  it('does not return again once staff have ended it', async () => {
    const staff = await leaveSuspended();
    const user = await signIn();
    await staff.restoreUser({ id: user.id, reason: 'The number has a new owner' });

    await user.deleteMe();

    expect((await signIn()).user.suspendedReason).toBeNull();
  });
});

it('keeps nothing of the number of someone who leaves in good standing', async () => {
  const { payer } = await aFare({ by: 'tok_succeeds' });

  await payer.deleteMe();

  expect(await db.rows('SELECT FROM kept_numbers')).toEqual([]);
});
