import type { Commute } from '@humraah/contract';

import {
  advanceServerClock,
  inMinutes,
  readServerTime,
  tomorrowAt,
} from '../../browser/harness/server';
import { hebbal, indiranagar, koramangala, northOf, whitefield } from '../../places';
import { bookSeats } from '../../steps/carpool';
import { commuteTerms, EVERY_DAY } from '../../steps/commutes';
import { aPassenger, aRide, commute } from '../carpoolers';
import { aNewPerson, SMALLEST_PHONE, type Phone, type Scenes } from '../scene';

async function skipTo(moment: string) {
  await advanceServerClock((Date.parse(moment) - (await readServerTime()).getTime()) / 1000);
}

async function openWeek({ t, openLink, see }: Phone) {
  await openLink('humraah://commute');
  await see(t('commutes.pause.title'));
}

function weekdayOf({ legs }: Commute, day: number) {
  return new Date(legs[2 * day].date).getUTCDay();
}

/** The passenger rode this morning, and the rest of their week has a leg of every kind. */
async function aMixedWeek() {
  await skipTo(await tomorrowAt(7));
  const passenger = await aPassenger();
  const [leaveAt, returnAt] = [await inMinutes(90), await inMinutes(660)];
  const made = await passenger.createCommute(
    commuteTerms(leaveAt, {
      origin: northOf(koramangala, -400),
      returnAt: '18:00',
      maxSeatPricePaise: 9000,
    }),
  );
  const on = (...days: number[]) => ({
    weeks: 1,
    weekdays: days.map((day) => weekdayOf(made, day)),
  });
  const back = { ...commute, stops: [whitefield, indiranagar, koramangala], departAt: returnAt };
  const { host, ride } = await aRide({
    ...commute,
    departAt: leaveAt,
    repeat: on(0, 1, 2, 3, 4, 6),
  });
  await aRide({ ...back, pricePerSeatPaise: 6500, repeat: on(0, 1, 4) }, 'Deepa Shetty');
  await aRide(
    {
      ...commute,
      departAt: await inMinutes(105),
      pricePerSeatPaise: 8000,
      instantBook: false,
      repeat: on(1),
    },
    'Imran Khan',
  );

  await skipTo(leaveAt);
  await host.startRide({ id: ride.id });
  await host.completeRide({ id: ride.id });
  await aRide({ ...back, instantBook: false, repeat: on(2) }, 'Venkatalakshmi Subramaniam');
  await passenger.bookLegTaxi({ id: made.legs[7].id });
  await passenger.skipCommuteDay({ id: made.id, date: made.legs[10].date });
  await advanceServerClock(60);
  return { passenger, id: made.id };
}

export const scenes: Scenes = {
  async 'a commute from its form until its host cancels'(openPhone) {
    await skipTo(await tomorrowAt(6));
    const repeat = { weeks: 1, weekdays: EVERY_DAY };
    await aRide(
      {
        stops: [indiranagar, hebbal],
        pricePerSeatPaise: 4500,
        departAt: await inMinutes(175),
        repeat,
      },
      'Divya Menon',
    );
    const rider = await aPassenger();
    await rider.savePlace({ kind: 'home', place: indiranagar });
    await rider.savePlace({ kind: 'work', place: hebbal });
    const phone = await openPhone({ signedInAs: rider, devMenu: true });
    const { t, tap, see, shot } = phone;
    await tap(t('shell.tabs.Carpool'));
    await see(t('commutes.setUp'));
    await shot('commute-entry');

    await tap(t('commutes.setUp'));
    await tap(t('commutes.form.addReturn'));
    await phone.scrollTo(indiranagar.label);
    await shot('commute-form');
    await tap(t('commutes.form.taxi'));
    await phone.scrollTo(t('commutes.form.maxTaxiFare'));
    await shot('commute-form-fallback');

    await tap(t('commutes.form.start'));
    await see(t('commutes.saved.week'));
    await shot('commute-confirmed');

    const [{ id, legs }] = (await rider.listCommutes()).items;
    await tap('Dev menu');
    await tap('My commute’s host cancels');
    await see(t('commutes.status.taxi'));
    await shot('commute-seat-became-taxi');
    await phone.openLink(`humraah://trip/booking/${legs[0].bookingId}`);
    await see(t('commutes.instead'));
    await shot('commute-cancelled-seat');
    await rider.stopCommute({ id });
  },

  async 'a week with every kind of leg'(openPhone) {
    const { passenger, id } = await aMixedWeek();
    const phone = await openPhone({ signedInAs: passenger });
    const { t, tap, see, shot } = phone;
    await see('Deepa Shetty');
    await shot('commute-on-home');
    await openWeek(phone);
    await shot('commute-week');
    await phone.scrollTo('Venkatalakshmi');
    await shot('commute-week-middle');
    await phone.scrollTo(t('commutes.stop.open'));
    await shot('commute-week-end');

    await phone.page.getByText('Ravi Kumar').first().click();
    await see(t('commutes.actions.skip'));
    await shot('commute-leg');
    await tap(t('commutes.swap.title'));
    await see('Imran Khan');
    await shot('commute-swap');
    await tap('Imran Khan');
    await shot('commute-swap-question');
    await tap(t('commutes.swap.ask', { price: '₹80' }));

    const small = await openPhone({ ...SMALLEST_PHONE, signedInAs: passenger });
    await openWeek(small);
    await small.shot('commute-week-smallest');
    await small.scrollTo('Venkatalakshmi');
    await small.shot('commute-days-smallest');

    await tap(t('commutes.pause.title'));
    await shot('commute-pause');
    await tap(t('commutes.pause.confirm'));
    await see(t('commutes.pause.resume'));
    await phone.scrollTo(t('commutes.title'));
    await shot('commute-paused');
    await tap(t('commutes.stop.open'));
    await shot('commute-stop');
    await passenger.stopCommute({ id });
    await see(t('commutes.none'));
    await shot('commute-none');
  },

  async 'a question, with a wallet that is short'(openPhone) {
    const passenger = await aNewPerson();
    const terms = commuteTerms(await inMinutes(40), {
      destination: hebbal,
      paymentMethod: 'wallet',
    });
    const { id } = await passenger.createCommute(terms);
    const phone = await openPhone({ signedInAs: passenger });
    await phone.see(phone.t('commutes.question.no_seat'));
    await phone.shot('commute-question-on-home');
    await openWeek(phone);
    await phone.shot('commute-wallet-short');
    await passenger.changeCommute({ ...terms, id, paymentMethod: 'cash' });
    await phone.see(phone.t('common.paymentMethod.cash'));
    await phone.shot('commute-question');
    await passenger.stopCommute({ id });
  },

  async 'a booking that is made a commute'(openPhone) {
    const { ride, withdraw } = await aRide(commute);
    const passenger = await aPassenger();
    const { id } = await bookSeats(passenger, ride);
    const { t, tap, see, shot, scrollTo, openLink } = await openPhone({ signedInAs: passenger });
    await tap(t('shell.tabs.Carpool'));
    await tap(t('commutes.setUp'));
    await tap(t('commutes.form.start'));
    await see(t('commutes.form.needsPlaces'));
    await shot('commute-form-no-places');

    await openLink(`humraah://trip/booking/${id}`);
    await scrollTo(t('commutes.makeThis'));
    await shot('commute-offered-after-booking');
    await withdraw();
  },
};
