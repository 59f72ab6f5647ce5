import { advanceClock } from '@humraah/dev-server/client/http';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aCard,
  aPassenger,
  aUser,
  bookTaxi,
  clock,
  koramangala,
  resetServer,
  server,
  topUp,
  whitefield,
} from '../harness';
import { aFee } from '../money/builders';
import { aCommuter, aHost, at, EVERY_DAY, expectNothingBroken, sweep } from './builders';

beforeEach(resetServer);
afterEach(expectNothingBroken);

const allWeek = { repeat: { weekdays: EVERY_DAY, weeks: 1 } };

describe('paying for a commute', () => {
  it('books the soonest legs that the wallet covers, and leaves the card alone', async () => {
    await aHost(allWeek);
    const passenger = await aUser();
    await topUp(passenger, 13_000);

    const { commute } = await aCommuter(
      { paymentMethod: 'wallet', weekdays: [2, 3, 4] },
      passenger,
    );

    expect(commute.legs).toMatchObject([
      { status: 'seat' },
      { status: 'seat' },
      { obstacle: 'wallet_short' },
    ]);
  });

  it('takes the seat as soon as the wallet is topped up', async () => {
    await aHost();
    const { passenger, leg } = await aCommuter({ paymentMethod: 'wallet' });
    await sweep();

    await topUp(passenger, 10_000);
    await sweep();

    expect((await leg()).status).toBe('seat');
  });

  it('asks instead of booking a taxi that the wallet cannot pay for', async () => {
    const { leg } = await aCommuter({ paymentMethod: 'wallet', fallback: 'taxi' });

    await clock.advanceTo(at('11:15'));

    expect(await leg()).toMatchObject({ status: 'asking', obstacle: 'wallet_short' });
  });

  it('takes the seat after a top-up even when it is already asking', async () => {
    await aHost();
    await clock.advanceTo(at('11:20'));
    const { passenger, leg } = await aCommuter({ paymentMethod: 'wallet' });

    await topUp(passenger, 10_000);
    await sweep();

    expect((await leg()).status).toBe('seat');
  });

  it('spends the refund of a cancelled seat on that leg before any later one', async () => {
    const { host, ride } = await aHost(allWeek);
    const passenger = await aUser();
    await topUp(passenger, 6000);
    const { booking } = await aCommuter({ paymentMethod: 'wallet', weekdays: [2, 3] }, passenger);
    const other = await aHost({ departAt: at('12:10') });
    await sweep();

    await host.cancelRide({ id: ride.id });
    await sweep();

    expect((await booking()).rideId).toBe(other.ride.id);
  });

  it('leaves the fare of a leg’s taxi in the wallet', async () => {
    const { passenger, commute, legId } = await aCommuter({
      paymentMethod: 'wallet',
      weekdays: [2, 3],
    });
    const { taxiFarePaise } = commute.legs[0];
    await topUp(passenger, taxiFarePaise);
    await passenger.bookLegTaxi({ id: legId });

    await aHost({ departAt: at('12:00', 1) });
    await sweep();

    expect(await passenger.balancePaise()).toBe(taxiFarePaise);
  });

  it('takes the seat as soon as the dues that stood in its way are paid', async () => {
    const { passenger, leg } = await aCommuter({}, await aPassenger());
    const { payment } = await aFee({ payer: passenger, amountPaise: 50_100 });
    await aHost();
    await sweep();

    await passenger.payNow({ id: payment.id, paymentMethod: 'card' });
    await sweep();

    expect((await leg()).status).toBe('seat');
  });

  it('tells once of a card that is declined for a week of requests', async () => {
    const { host } = await aHost({ ...allWeek, instantBook: false });
    const passenger = await aUser();
    await aCard(passenger, 'tok_declines');
    const { commute } = await aCommuter({ paymentMethod: 'card', weekdays: [2, 3, 4] }, passenger);

    const ids = commute.legs.map(({ bookingId }) => String(bookingId));
    await host.answerSeatRequests({ ids, answer: 'accept' });

    expect(await passenger.notificationKinds()).toEqual(['booking_payment_failed']);
  });

  it('keeps a seat whose card’s answer was lost when the development clock skips far', async () => {
    await aHost();
    const { leg } = await aCommuter({ paymentMethod: 'card' }, await aPassenger('tok_times_out'));

    await advanceClock(server.url, 3600);

    expect((await leg()).seat?.isConfirmed).toBe(true);
  });

  it('refuses a swap whose card is declined', async () => {
    const { passenger, legId } = await aCommuter(
      { paymentMethod: 'card', maxSeatPricePaise: 5000 },
      await aPassenger('tok_declines'),
    );
    const { ride } = await aHost();

    await expect(passenger.swapLegSeat({ id: legId, rideId: ride.id })).rejects.toMatchObject({
      code: 'seat_payment_failed',
    });
  });

  it('tries a declined card once, and not for every leg', async () => {
    await aHost(allWeek);
    const passenger = await aUser();
    await aCard(passenger, 'tok_declines');

    await aCommuter({ paymentMethod: 'card', weekdays: EVERY_DAY }, passenger);
    await sweep();

    expect(await passenger.notificationKinds()).toEqual(['booking_payment_failed']);
  });

  it('uses no other card once its own is removed', async () => {
    const { passenger, commute, leg } = await aCommuter(
      { paymentMethod: 'card' },
      await aPassenger(),
    );
    await passenger.removeCard({ id: String(commute.cardId) });
    await aCard(passenger, 'tok_declines');

    await aHost();
    await sweep();

    expect(await leg()).toMatchObject({ bookingId: null, obstacle: 'card_failed' });
  });
});

describe('what the wallet lacks', () => {
  it('covers all of a passenger’s commutes', async () => {
    const { passenger, commute: first } = await aCommuter({ paymentMethod: 'wallet' });

    const { commute } = await aCommuter({ paymentMethod: 'wallet', leaveAt: '17:00' }, passenger);

    expect(commute.walletShortPaise).toBe(
      first.legs[0].taxiFarePaise + commute.legs[0].taxiFarePaise,
    );
  });

  it('leaves out a taxi that was booked by hand for cash', async () => {
    const passenger = await aUser();
    await bookTaxi(passenger, { stops: [koramangala, whitefield], scheduledAt: at('12:00') });

    const { commute } = await aCommuter({ paymentMethod: 'wallet' }, passenger);

    expect(commute.walletShortPaise).toBe(0);
  });
});

describe('a top-up that the summary asked for', () => {
  /** Tomorrow has no ride, and Friday's seat is waiting for the wallet too. */
  async function anEveningTopUp() {
    await aHost({ departAt: at('12:00', 3) });
    const commuter = await aCommuter({
      paymentMethod: 'wallet',
      fallback: 'taxi',
      weekdays: [3, 5],
    });
    await clock.advanceTo(at('20:00'));
    await topUp(commuter.passenger, (await commuter.reload()).walletShortPaise);
    await sweep();
    return commuter;
  }

  it('pays for tomorrow’s taxi, and not for a later seat', async () => {
    const { leg } = await anEveningTopUp();

    await clock.advanceTo(at('11:15', 1));

    expect((await leg()).status).toBe('taxi');
  });

  it('goes to the later seat once tomorrow is skipped', async () => {
    const { passenger, legId, leg } = await anEveningTopUp();

    await passenger.skipLeg({ id: legId });
    await clock.advance({ hours: 1 });

    expect((await leg(1)).status).toBe('seat');
  });
});

describe('the evening summary', () => {
  const tomorrowOn = { weekdays: [3, 4, 5] };

  it('is the only notification of a week’s bookings', async () => {
    await aHost(allWeek);
    const { passenger } = await aCommuter(tomorrowOn);
    await sweep();

    await clock.advanceTo(at('20:00'));

    expect((await passenger.listNotifications()).items).toMatchObject([
      { kind: 'commute_booked', values: { at: at('12:00', 1), amountPaise: 6000 } },
    ]);
  });

  it('is one notification for all of a passenger’s commutes', async () => {
    const { passenger } = await aCommuter(tomorrowOn);
    await aCommuter({ ...tomorrowOn, leaveAt: '17:00' }, passenger);

    await clock.advanceTo(at('20:00'));

    expect(await passenger.notificationKinds()).toEqual(['commute_unfilled']);
  });

  it('says how much the wallet lacks for tomorrow', async () => {
    await aHost(allWeek);
    const { passenger } = await aCommuter({ ...tomorrowOn, paymentMethod: 'wallet' });
    await topUp(passenger, 5000);

    await clock.advanceTo(at('20:00'));

    const [latest] = (await passenger.listNotifications()).items;
    expect(latest).toMatchObject({ kind: 'commute_wallet_short', values: { amountPaise: 1000 } });
  });

  it('is the only word of the accepted requests that the wallet could not pay for', async () => {
    const { host } = await aHost({ ...allWeek, instantBook: false });
    const passenger = await aUser();
    await topUp(passenger, 6000);
    const { commute } = await aCommuter({ ...tomorrowOn, paymentMethod: 'wallet' }, passenger);

    const ids = commute.legs.map(({ bookingId }) => String(bookingId));
    await host.answerSeatRequests({ ids, answer: 'accept' });

    expect(await passenger.notificationKinds()).toEqual(['topup_succeeded']);
  });

  it('is not sent before a day with no leg', async () => {
    const { passenger } = await aCommuter({ weekdays: [5] });

    await clock.advanceTo(at('20:00'));

    expect(await passenger.notificationKinds()).toEqual([]);
  });

  it('is followed by word of a seat that was found after it', async () => {
    const { passenger } = await aCommuter(tomorrowOn);
    await clock.advanceTo(at('21:00'));

    await aHost({ ...allWeek, departAt: at('12:00', 1) });
    await sweep();

    expect(await passenger.notificationKinds()).toEqual(['commute_seat', 'commute_unfilled']);
  });
});
