import type { CarpoolRide } from '@humraah/contract';

import { choosePlace, pointOnRide } from '../../browser/harness/hosting';
import { inMinutes, tomorrowAt } from '../../browser/harness/server';
import { koramangala, mandya, mysuru, northOf } from '../../places';
import { bookSeats, offerRide, type RideOverrides } from '../../steps/carpool';
import { aCard, topUp } from '../../steps/money';
import { commute } from '../carpoolers';
import { aNewPerson, type Phone, type Scenes } from '../scene';

const aHost = () => aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'sedan' });

/** Asha boards at the start, Imran on the way and Lakshmi at the stop. */
async function aRideWithThree(overrides: RideOverrides = {}) {
  const host = await aHost();
  const ride = await offerRide(host, {
    ...commute,
    departAt: await inMinutes(20),
    seatsTotal: 4,
    note: 'I wait outside the bank. One small bag each.',
    ...overrides,
  });
  const asha = await aNewPerson({ name: 'Asha Rao', idVerified: true });
  const imran = await aNewPerson({ name: 'Imran Shaikh' });
  const lakshmi = await aNewPerson({ name: 'Lakshmi Venkataraman Subramanian', idVerified: true });
  await topUp(asha, 100_000);
  const card = await aCard(lakshmi);
  await bookSeats(asha, ride, { paymentMethod: 'wallet', destination: ride.stops[1] });
  await bookSeats(imran, ride, { seats: 2, origin: pointOnRide(ride, 2500) });
  await bookSeats(lakshmi, ride, { paymentMethod: 'card', cardId: card.id, origin: ride.stops[1] });
  return { host, ride };
}

async function openFromCarpool({ t, tap }: Phone, shortcut: 'offer' | 'offered') {
  await tap(t('shell.tabs.Carpool'));
  await tap(t(`carpool.search.${shortcut}`));
}

function openRide({ openLink }: Phone, { id }: CarpoolRide) {
  return openLink(`humraah://trip/ride/${id}`);
}

export const scenes: Scenes = {
  async 'offering a ride'(openPhone) {
    const host = await aHost();
    const phone = await openPhone({ signedInAs: host });
    const { t, tap, type, see, shot, scrollTo, pickDate } = phone;
    await openFromCarpool(phone, 'offered');
    await see(t('hosting.list.upcoming.emptyTitle'));
    await shot('01-no-rides');
    await tap(t('hosting.offer.title'));
    await scrollTo(t('hosting.note.title'));
    await tap(t('hosting.offer.publish', { count: 1 }));
    await see(t('hosting.route.missing'));
    await shot('02-offer-missing');
    await choosePlace(phone, t('hosting.route.dropOff'), 'Mysuru');
    await see(t('hosting.price.suggested'));
    await shot('03-offer-route');
    await tap(new RegExp(t('hosting.route.alongTheWay')));
    await tap(t('hosting.route.stopAt', { place: 'Mandya' }));
    await tap(new RegExp(`^${t('hosting.when.departure.date')}:`));
    await pickDate(await tomorrowAt(6, 30));
    await tap(new RegExp(`^${t('hosting.when.departure.time')}:`));
    await pickDate(await tomorrowAt(6, 30));
    await scrollTo('Mandya');
    await shot('04-offer-stop');
    await tap(new RegExp(t('hosting.when.addReturn')));
    await tap(new RegExp(t('hosting.when.repeat')));
    await scrollTo(t('hosting.when.return.date'));
    await shot('05-offer-repeat');
    await scrollTo(t('hosting.price.label'));
    await shot('06-offer-price');
    await type(t('hosting.price.label'), '2000');
    await tap(t('hosting.note.phrases.smallBag'));
    await tap(t('hosting.note.phrases.teaBreak'));
    await shot('07-offer-note');
    const publish = new RegExp(t('hosting.offer.publish', { count: 2 }).replace('2', '\\d+'));
    await tap(publish);
    await shot('08-offer-wrong-price');
    await tap(t('common.back'));
    await shot('09-offer-leave');
    await tap(t('hosting.offer.keepEditing'));
    await type(t('hosting.price.label'), '300');
    const clash = await offerRide(host, { departAt: await tomorrowAt(7, 30) });
    await tap(publish);
    await shot('10-offer-overlap');
    await host.cancelRide({ id: clash.id });
    await tap(publish);
    await see(t('hosting.list.title'));
    await shot('11-published');
  },

  async 'answering requests, editing and cancelling'(openPhone) {
    const { host, ride } = await aRideWithThree({
      instantBook: false,
      stops: [koramangala, mandya, mysuru],
      pricePerSeatPaise: 30_000,
      departAt: await tomorrowAt(6, 30),
    });
    const phone = await openPhone({ signedInAs: host });
    const { t, tap, see, shot, scrollTo } = phone;
    await openFromCarpool(phone, 'offered');
    await see('Asha Rao');
    await shot('12-list-requests');
    await tap(t('hosting.request.acceptNamed', { name: 'Asha' }));
    await tap(t('hosting.request.acceptNamed', { name: 'Imran' }));
    await openRide(phone, ride);
    await see(t('hosting.ride.title'));
    await shot('13-ride-request');
    await tap(t('hosting.request.acceptNamed', { name: 'Lakshmi' }));
    await see(t('trips.status.full'));
    await shot('14-ride-full');
    await scrollTo(t('hosting.price.label'));
    await shot('15-ride-terms');
    await tap('Imran Shaikh');
    await shot('16-passenger');
    await tap(t('common.close'));
    await tap(t('hosting.edit.title'));
    await see(t('hosting.edit.fixed.route'));
    await shot('17-edit-fixed');
    await scrollTo(t('hosting.edit.fixed.price'));
    await shot('18-edit-price');
    await tap(t('common.back'));
    await tap(t('hosting.cancel.open'));
    await tap(/^(Car trouble|गाड़ी खराब है)$/);
    await shot('19-cancel');
    await tap(t('hosting.cancel.confirm'));
    await see(t('hosting.cancelled.by.host'));
    await shot('20-cancelled');
  },

  async 'running a ride'(openPhone) {
    const { host, ride } = await aRideWithThree();
    const phone = await openPhone({ signedInAs: host, at: northOf(koramangala, -900) });
    const { t, tap, see, shot, scrollTo, moveTo } = phone;
    await openFromCarpool(phone, 'offered');
    await tap(t('hosting.start.open'));
    await shot('21-start');
    await tap(t('hosting.start.confirm'));
    await see(t('hosting.run.goTo', { names: 'Asha' }));
    await shot('22-to-the-start');
    await moveTo(koramangala);
    await see(t('hosting.run.pickUp', { names: 'Asha' }));
    await shot('22-at-the-start');
    await tap(t('hosting.run.pickedUp'));
    await see(t('hosting.run.goTo', { names: 'Imran' }));
    await shot('23-pickup-on-the-way');
    await tap(t('hosting.run.owes', { name: 'Imran', amount: '₹140' }));
    await shot('24-collect');
    await tap(t('common.close'));
    await moveTo(pointOnRide(ride, 2500));
    await tap(t('hosting.run.pickedUp'));
    await see(t('hosting.run.dropOff', { names: 'Asha' }));
    await shot('25-drop-off');
    await tap(t('hosting.run.droppedOff'));
    await tap(t('hosting.run.notHere'));
    await shot('26-not-picked-up');
    await tap(t('hosting.passenger.missedConfirm'));
    await tap(t('hosting.run.stops'));
    await shot('27-stops');
    await tap(t('common.close'));
    await tap(t('hosting.complete.open'));
    await shot('28-complete');
    await tap(t('hosting.complete.confirm'));
    await see(t('hosting.complete.done'));
    await shot('29-completed-unpaid');
    await tap(t('money.collect.received.cash'));
    await see(t('hosting.earnings.direct'));
    await shot('30-completed');
    await scrollTo('Imran Shaikh');
    await shot('31-completed-route');
    await tap(t('common.back'));
    await tap(t('hosting.list.past.tab'));
    await see(t('hosting.earnings.earned'));
    await shot('32-past');
  },

  async 'a ride that nobody booked'(openPhone) {
    const host = await aHost();
    const ride = await offerRide(host, { ...commute, departAt: await inMinutes(1) });
    const phone = await openPhone({ signedInAs: host });
    const { t, tap, see, shot } = phone;
    await openRide(phone, ride);
    await phone.skipAhead(120);
    await see(t('hosting.ride.noBookings'));
    await shot('33-late');
    await host.startRide({ id: ride.id });
    await see(t('hosting.run.reachedStop', { number: 1 }));
    await shot('34-driving-alone');
    await tap(t('hosting.run.stops'));
    await tap(t('hosting.complete.open'));
    await tap(t('hosting.complete.confirm'));
    await see(t('hosting.complete.alone'));
    await shot('35-completed-alone');
  },

  async 'a passenger on the way who is paying in UPI'(openPhone) {
    const host = await aHost();
    const ride = await offerRide(host, { ...commute, departAt: await inMinutes(20) });
    const imran = await aNewPerson({ name: 'Imran Shaikh' });
    await bookSeats(imran, ride, { paymentMethod: 'upi', origin: pointOnRide(ride, 12_000) });
    const phone = await openPhone({ signedInAs: host });
    const { t, tap, see, shot } = phone;
    await openRide(phone, ride);
    await see('Imran Shaikh');
    await shot('36-boarding-pin');
    await host.startRide({ id: ride.id });
    await tap(t('hosting.run.owes', { name: 'Imran', amount: '₹70' }));
    await shot('37-collect-upi');
    await tap(t('common.close'));
    await phone.goOffline();
    await tap(t('hosting.run.reachedStop', { number: 1 }));
    await see(t('hosting.run.goTo', { names: 'Imran' }));
    await shot('38-no-signal');
    await tap(t('hosting.run.notHere'));
    await tap(t('hosting.passenger.missedConfirm'));
    await see(t('hosting.run.completeOffline'));
    await shot('38-not-here-with-no-signal');
  },

  async 'an unverified user'(openPhone) {
    const phone = await openPhone({ signedInAs: await aNewPerson() });
    await openFromCarpool(phone, 'offer');
    await phone.see(phone.t('hosting.offer.verifyFirst'));
    await phone.shot('39-unverified');
  },
};
