import {
  addIstDays,
  decodePolyline,
  headingDeg,
  istDate,
  istMoment,
  measureLine,
  pointAlong,
  type CarpoolRide,
} from '@humraah/contract';
import { advanceClock } from '@humraah/dev-server/client/http';
import type { Person } from '@humraah/dev-server/client/person';

import {
  hebbal,
  indiranagar,
  koramangala,
  mandya,
  mgRoad,
  mysuru,
  northOf,
  whitefield,
} from '../../places';
import {
  aRideOffer,
  bookSeats,
  offerRide,
  type RideWish,
  type SeatWish,
} from '../../steps/carpool';
import { aCard, topUp } from '../../steps/money';
import { aNewPerson, type OpenPhone, type Phone, type Scenes } from '../scene';

const serverNow = () => advanceClock(String(process.env.API_URL), 0);
const inMinutes = async (minutes: number) =>
  new Date((await serverNow()).getTime() + minutes * 60_000).toISOString();
const tomorrowAt = async (hour: number, minute = 0) =>
  istMoment(istDate(addIstDays(await serverNow(), 1)), hour, minute).toISOString();

const commute = { stops: [koramangala, indiranagar, whitefield], pricePerSeatPaise: 7000 };

async function aPassenger() {
  const passenger = await aNewPerson({ name: 'Asha Rao' });
  await topUp(passenger, 100_000);
  return passenger;
}

async function aRide(wish: RideWish = {}, name = 'Ravi Kumar') {
  const host = await aNewPerson({ name, vehicleClass: 'sedan' });
  const ride = await offerRide(host, { departAt: await inMinutes(25), ...wish });
  return { host, ride, withdraw: () => host.cancelRide({ id: ride.id }) };
}

async function anOpenBooking(openPhone: OpenPhone, seatWish: SeatWish, rideWish?: RideWish) {
  const offered = await aRide(rideWish);
  const passenger = await aPassenger();
  const booking = await bookSeats(passenger, offered.ride, seatWish);
  const phone = await openPhone({ signedInAs: passenger });
  await openBooking(phone, offered.ride);
  return { ...offered, booking, phone };
}

async function openBooking({ t, openLink, tap, see }: Phone, ride: CarpoolRide) {
  await openLink(`humraah://ride/${ride.id}`);
  await tap(t('carpool.ride.viewBooking'));
  await see(t('carpool.booking.title'));
}

async function chooseDestination({ t, tap, type, page }: Phone, name: string) {
  await tap(t('carpool.search.to'));
  await type(t('places.searchLabel'), name);
  await page.getByRole('button').getByText(name, { exact: true }).first().click();
}

async function pingFrom(host: Person, ride: CarpoolRide, alongM: number) {
  const line = measureLine(decodePolyline(ride.polyline));
  const { lat, lon } = pointAlong(line, alongM);
  const heading = headingDeg({ lat, lon }, pointAlong(line, alongM + 10));
  await host.sendPings({ pings: [{ tripId: ride.id, lat, lon, heading, at: await inMinutes(0) }] });
}

export const scenes: Scenes = {
  async 'finding and booking seats'(openPhone) {
    const rides = [
      await aRide({
        departAt: await tomorrowAt(6, 30),
        note: 'One tea stop at Maddur. There is room for a small bag each.',
      }),
      await aRide(
        {
          departAt: await tomorrowAt(7),
          stops: [indiranagar, northOf(koramangala, 900), mysuru],
          pricePerSeatPaise: 28_000,
          instantBook: false,
        },
        'Lakshmi Venkataraghavan',
      ),
      await aRide({ departAt: await tomorrowAt(17, 45), verifiedOnly: true }, 'Imran Sheikh'),
    ];
    const phone = await openPhone({ signedInAs: await aPassenger() });
    const { t, tap, see, shot, scrollTo } = phone;
    await tap(t('shell.tabs.Carpool'));
    await shot('search-first-time');

    await tap(t('common.increase', { label: t('carpool.seats') }));
    await chooseDestination(phone, 'Mysuru');
    await tap(t('format.tomorrow'));
    await see('Lakshmi Venkataraghavan');
    await shot('search-results');

    await tap(/Ravi Kumar/);
    await shot('ride');
    await scrollTo(t('carpool.ride.freeCancellation'));
    await shot('ride-terms');

    await tap(t('carpool.ride.book', { count: 2, total: '₹600' }));
    await see(t('carpool.booking.confirmed', { count: 2 }));
    await shot('booking-confirmed');
    await scrollTo(t('carpool.cancel.confirmed.open'));
    await shot('booking-confirmed-end');

    await tap(t('carpool.cancel.confirmed.open'));
    await shot('booking-cancel');
    await tap(t('carpool.cancel.confirmed.yes'));
    await see(t('carpool.ended.passenger_cancelled.title'));
    await shot('booking-cancelled');
    await Promise.all(rides.map(({ withdraw }) => withdraw()));
  },

  async 'a seat in place of a taxi'(openPhone) {
    const { withdraw } = await aRide(commute);
    const passenger = await aPassenger();
    await passenger.savePlace({ kind: 'work', place: whitefield });
    const { t, tap, see, shot } = await openPhone({ signedInAs: passenger });
    await tap(t('places.work'));
    await see(/₹70/);
    await shot('seat-on-a-taxi-quote');
    await withdraw();
  },

  async 'an empty search'(openPhone) {
    const phone = await openPhone({ signedInAs: await aPassenger(), at: hebbal });
    const { t, tap, see, shot } = phone;
    await tap(t('shell.tabs.Carpool'));
    await chooseDestination(phone, 'Mandya');
    await see(t('carpool.search.empty'));
    await shot('search-empty');

    await tap(t('carpool.alert.add'));
    await see(t('carpool.alert.on'));
    await shot('search-alert-on');

    await phone.goOffline();
    await tap(t('format.tomorrow'));
    await shot('search-offline');
    await phone.goOnline();

    await tap(t('common.back'));
    await shot('search-recent-and-alerts');
  },

  async 'rides opened from links'(openPhone) {
    const { t, tap, see, shot, openLink, signInAs } = await openPhone({
      signedInAs: await aPassenger(),
    });
    const { host, ride, withdraw } = await aRide(commute);
    const openRide = () => openLink(`humraah://ride/${ride.id}`);
    const changeRide = (wish: RideWish) =>
      host.changeRide({
        id: ride.id,
        ...aRideOffer(host, { ...commute, departAt: ride.departAt, ...wish }),
      });

    await openRide();
    await tap(t('carpool.ride.changeBoarding'));
    await shot('ride-choose-pickup');
    await tap(/^Indiranagar/);
    await shot('ride-from-a-stop');

    await changeRide({ pricePerSeatPaise: 8000 });
    await tap(t('carpool.ride.book', { count: 1, total: '₹70' }));
    await see(t('carpool.ride.priceChanged', { before: '₹70', now: '₹80' }));
    await shot('ride-price-changed');

    await changeRide({ verifiedOnly: true });
    await openRide();
    await see(t('carpool.ride.verify'));
    await shot('ride-needs-id');

    await bookSeats(await aNewPerson({ idVerified: true }), ride, { seats: 3 });
    await openRide();
    await see(t('carpool.ride.obstacle.full'));
    await shot('ride-full');

    await withdraw();
    await openRide();
    await see(t('carpool.ride.gone'));
    await shot('ride-gone');

    await signInAs(host);
    await openRide();
    await see(t('carpool.ride.manage'));
    await shot('ride-own');
  },

  async 'a request that is declined'(openPhone) {
    const other = await aRide({ departAt: await inMinutes(55) }, 'Deepa Shetty');
    const { host, booking, phone, withdraw } = await anOpenBooking(
      openPhone,
      { destination: mandya },
      { instantBook: false },
    );
    await phone.shot('booking-requested');

    await host.rejectBooking({ id: booking.id });
    await phone.see(phone.t('carpool.ended.host_rejected.title'));
    await phone.shot('booking-declined');
    await Promise.all([withdraw(), other.withdraw()]);
  },

  async 'a card that the bank never approves'(openPhone) {
    const { ride, withdraw } = await aRide();
    const passenger = await aPassenger();
    await aCard(passenger, 'tok_needs_bank');
    await bookSeats(passenger, ride, { paymentMethod: 'card' });
    const phone = await openPhone({ signedInAs: passenger });
    await openBooking(phone, ride);
    await phone.shot('booking-waiting-on-bank');

    await phone.skipAhead(601);
    await phone.see(phone.t('carpool.booking.payAnotherWay'));
    await phone.shot('booking-payment-failed');
    await withdraw();
  },

  async 'a host who cancels'(openPhone) {
    const { host, ride, phone } = await anOpenBooking(
      openPhone,
      { seats: 2, paymentMethod: 'wallet' },
      { stops: [mgRoad, mandya] },
    );
    await host.cancelRide({ id: ride.id, reason: 'The car has a flat tyre. Sorry!' });
    await phone.see(phone.t('carpool.refund.wallet', { amount: '₹600' }));
    await phone.shot('booking-host-cancelled');
    await phone.scrollTo(phone.t('trips.role.host'));
    await phone.shot('booking-host-cancelled-end');
  },

  async 'left behind after paying in cash'(openPhone) {
    const { host, ride, booking, phone, withdraw } = await anOpenBooking(openPhone, {}, commute);
    await host.startRide({ id: ride.id });
    const { payments } = await host.getBooking({ id: booking.id });
    await host.markReceived({ id: payments[0].id });
    await host.markNotPickedUp({ id: booking.id });
    await phone.see(phone.t('carpool.refund.owed', { name: 'Ravi Kumar', amount: '₹70' }));
    await phone.shot('booking-not-picked-up');
    await phone.scrollTo(phone.t('trips.role.host'));
    await phone.shot('booking-cash-owed');
    await withdraw();
  },

  async 'getting off before the end'(openPhone) {
    const { host, ride, phone } = await anOpenBooking(
      openPhone,
      { destination: indiranagar, paymentMethod: 'wallet' },
      commute,
    );
    await host.startRide({ id: ride.id });
    await host.reachStop({ tripId: ride.id, stopIdx: 1 });
    await phone.see(phone.t('carpool.booking.arrived'));
    await phone.shot('booking-live-arrived');

    await host.completeRide({ id: ride.id });
    await phone.see(phone.t('carpool.booking.bookReturn'));
    await phone.shot('booking-completed-paid');
  },

  async 'a ride from start to receipt'(openPhone) {
    const { host, ride, phone } = await anOpenBooking(openPhone, { origin: indiranagar }, commute);
    const { t, tap, see, shot, scrollTo } = phone;
    await host.startRide({ id: ride.id });
    await pingFrom(host, ride, 0);
    await phone.skipAhead(180);
    await pingFrom(host, ride, 2000);
    await see(t('carpool.booking.pay', { amount: '₹70' }));
    await shot('booking-live-coming');

    await tap(t('carpool.booking.pay', { amount: '₹70' }));
    await shot('booking-live-details');
    await tap(t('common.close'));

    await host.reachStop({ tripId: ride.id, stopIdx: 1 });
    await phone.skipAhead(600);
    await pingFrom(host, ride, 6900);
    await shot('booking-live-aboard');

    await host.completeRide({ id: ride.id });
    await see(t('carpool.booking.bookReturn'));
    await shot('booking-completed');
    await scrollTo(t('trips.role.host'));
    await shot('booking-completed-end');
  },
};
