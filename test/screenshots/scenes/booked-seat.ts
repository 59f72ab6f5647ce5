import {
  decodePolyline,
  headingDeg,
  measureLine,
  pointAlong,
  type CarpoolRide,
} from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';

import { inMinutes } from '../../browser/harness/server';
import { indiranagar, mandya, mgRoad } from '../../places';
import { bookSeats, type RideOverrides, type SeatOverrides } from '../../steps/carpool';
import { aCard } from '../../steps/money';
import { aPassenger, aRide, commute } from '../carpoolers';
import type { OpenPhone, Phone, Scenes } from '../scene';

async function anOpenBooking(
  openPhone: OpenPhone,
  seatOverrides: SeatOverrides,
  rideOverrides?: RideOverrides,
) {
  const offered = await aRide(rideOverrides);
  const passenger = await aPassenger();
  const booking = await bookSeats(passenger, offered.ride, seatOverrides);
  const phone = await openPhone({ signedInAs: passenger });
  await openBooking(phone, offered.ride);
  return { ...offered, booking, phone };
}

async function openBooking({ t, openLink, tap, see }: Phone, ride: CarpoolRide) {
  await openLink(`humraah://ride/${ride.id}`);
  await tap(t('carpool.ride.viewBooking'));
  await see(t('carpool.booking.title'));
}

async function pingFrom(host: Person, ride: CarpoolRide, alongM: number) {
  const line = measureLine(decodePolyline(ride.polyline));
  const { lat, lon } = pointAlong(line, alongM);
  const heading = headingDeg({ lat, lon }, pointAlong(line, alongM + 10));
  await host.sendPings({ pings: [{ tripId: ride.id, lat, lon, heading, at: await inMinutes(0) }] });
}

export const scenes: Scenes = {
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
    await pingFrom(host, ride, 0);
    await host.reachStop({ tripId: ride.id, stopIdx: 1 });
    await phone.tap(phone.t('rideCheck.fine'));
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
    await phone.skipAhead(540);
    await pingFrom(host, ride, 6900);
    await shot('booking-live-aboard');

    for (let alongM = 7400; alongM < ride.distanceM + 500; alongM += 500) {
      await phone.skipAhead(45);
      await pingFrom(host, ride, alongM);
    }
    await host.completeRide({ id: ride.id });
    await see(t('carpool.booking.bookReturn'));
    await shot('booking-completed');
    await scrollTo(t('trips.role.host'));
    await shot('booking-completed-end');
  },
};
