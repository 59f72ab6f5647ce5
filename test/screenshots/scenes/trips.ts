import type { Person } from '@humraah/dev-server/client/person';

import {
  advanceServerClock,
  findSharePage,
  inMinutes,
  serverUrl,
} from '../../browser/harness/server';
import { airport, hebbal, indiranagar, koramangala, mgRoad, northOf } from '../../places';
import { bookSeats, offerRide } from '../../steps/carpool';
import {
  acceptTrip,
  bookTaxi,
  completeTrip,
  driveTrip,
  goOnline,
  startTrip,
  type TaxiOverrides,
} from '../../steps/taxi';
import { aNewPerson, type Scenes } from '../scene';

function inHours(hours: number) {
  return inMinutes(hours * 60);
}

async function aRiderAndDriver() {
  return {
    rider: await aNewPerson({ name: 'Asha Rao', vehicleClass: 'suv' }),
    driver: await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' }),
  };
}

async function assign(rider: Person, driver: Person, overrides: TaxiOverrides = {}) {
  await goOnline(driver, overrides.stops?.[0] ?? koramangala);
  const trip = await bookTaxi(rider, overrides);
  await acceptTrip(driver, trip);
  return trip;
}

function goOffDuty(driver: Person) {
  return driver.emit('driver:online', { online: false });
}

export const scenes: Scenes = {
  async 'a new user'(openPhone) {
    const { t, tap, see, shot } = await openPhone({
      signedInAs: await aNewPerson(),
      permissions: { notifications: 'denied' },
    });
    await tap(t('shell.tabs.Trips'));
    await see(t('trips.empty.title'));
    await shot('no-trips');

    await tap(t('notifications.title'));
    await see(t('notifications.empty'));
    await shot('inbox-empty');
  },

  async 'trips of every kind'(openPhone) {
    const { rider, driver } = await aRiderAndDriver();
    const cancelled = await assign(rider, driver, { stops: [mgRoad, hebbal] });
    await advanceServerClock(240);
    await rider.cancelTaxiTrip({ id: cancelled.id, reason: 'wait_too_long' });
    await goOffDuty(driver);
    const lostDriver = await aNewPerson({ name: 'Manoj Gowda', vehicleClass: 'mini' });
    const { id } = await assign(rider, lostDriver, { stops: [koramangala, indiranagar, mgRoad] });
    await goOnline(driver, koramangala);
    await lostDriver.cancelTaxiTrip({ id, reason: 'vehicle_trouble' });
    await goOffDuty(lostDriver);
    await acceptTrip(driver, { id });
    const completed = await rider.getTaxiTrip({ id });
    const { payments } = await completeTrip(driver, completed, serverUrl());
    await driver.markReceived({ id: payments[0]?.id ?? '' });
    await driver.emit('chat:send', { tripRef: id, text: 'Is the blue umbrella yours?' });
    await goOffDuty(driver);
    driver.socket.close();
    const scheduled = await bookTaxi(rider, {
      stops: [koramangala, airport],
      scheduledAt: await inHours(30),
      pickupNote: 'Gate 2',
    });
    await bookSeats(
      driver,
      await offerRide(rider, { departAt: await inHours(5), instantBook: false }),
    );
    await bookSeats(rider, await offerRide(driver, { departAt: await inHours(60) }), { seats: 2 });

    const { t, tap, type, see, scrollTo, shot, openLink } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Trips'));
    await see(t('trips.action.answer_requests', { count: 1 }));
    await shot('upcoming');
    await tap(t('trips.when.past'));
    await see(t('trips.action.rate'));
    await shot('past');

    await tap(t('trips.action.rate'));
    await see(t('trips.rating.prompt'));
    await shot('completed');
    await tap(t('common.stars', { count: 4 }));
    await type(t('trips.rating.comment'), 'Smooth and on time.');
    await scrollTo(t('trips.rating.submit'));
    await shot('rating');
    await tap(t('trips.rating.submit'));
    await see(t('trips.rating.given', { name: 'Ravi' }));

    await tap(t('trips.report.title'));
    await tap(t('trips.report.send'));
    await shot('report-unfilled');
    await tap(t('trips.report.topic.lost_item'));
    await type(t('trips.report.text'), 'I left a blue umbrella on the back seat.');
    await tap(t('trips.report.send'));
    await scrollTo(t('trips.report.status.open'));
    await shot('completed-end');

    await openLink(`humraah://trip/taxi/${cancelled.id}`);
    await see(t('trips.detail.cancelledByYou'));
    await shot('cancelled');
    await openLink(`humraah://trip/taxi/${scheduled.id}`);
    await see(t('trips.detail.change'));
    await shot('scheduled');
    await tap(t('trips.share.button'));
    await see(t('trips.share.copy'));
    await shot('share');
    await openLink('humraah://notifications');
    await see(t('notifications.kinds.booking_confirmed.title'));
    await shot('inbox');
    await tap(t('notifications.kinds.booking_confirmed.title'));
    await see('Ravi Kumar');
    await shot('booking-from-inbox');

    await openLink(`humraah://trip/taxi/${completed.id}`);
    await tap(t('trips.detail.bookReturn'));
    await see(t('common.vehicleClass.sedan'));
    await shot('return-quote');
  },

  async 'a list of two pages'(openPhone) {
    const rider = await aNewPerson();
    for (let hours = 1; hours <= 20; hours++) {
      await bookTaxi(rider, { scheduledAt: await inHours(hours) });
    }
    await bookTaxi(rider, { stops: [mgRoad, airport], scheduledAt: await inHours(50) });

    const { t, tap, see, text, scrollTo, shot, page } = await openPhone({ signedInAs: rider });
    await tap(t('shell.tabs.Trips'));
    await see(t('trips.status.scheduled'));
    await page.mouse.move(180, 400);
    for (let turns = 0; turns < 100 && !(await text(airport.label).isVisible()); turns++) {
      await page.mouse.wheel(0, 600);
    }
    await scrollTo(airport.label);
    await shot('second-page');
    // This cancels the trips, which would otherwise be offered to the drivers of later scenes.
    await page.close();
    await rider.deleteMe();
  },

  async 'a driver who cancelled'(openPhone) {
    const { rider, driver } = await aRiderAndDriver();
    const { id } = await assign(rider, driver);
    await driver.cancelTaxiTrip({ id, reason: 'cannot_reach_pickup' });
    await rider.cancelTaxiTrip({ id });
    await goOffDuty(driver);

    const { t, tap, see, shot } = await openPhone({ signedInAs: driver });
    await tap(t('shell.tabs.Trips'));
    await tap(t('trips.empty.seePast'));
    await tap(/Asha Rao/);
    await see(t('trips.detail.cancelledByYou'));
    await shot('given-up');
  },

  async 'a live trip, with the signal cut'(openPhone) {
    const { rider, driver } = await aRiderAndDriver();
    const trip = await assign(rider, driver, {
      stops: [northOf(koramangala, 300), indiranagar, mgRoad],
    });
    await startTrip(driver, trip);
    await driveTrip(serverUrl(), driver, trip, { durationS: 420, untilM: 2500 });
    const say = (person: Person, text: string) =>
      person.emit('chat:send', { tripRef: trip.id, text });
    await say(driver, 'I am near the petrol pump. Which gate should I come to?');
    await say(rider, 'Gate 2, by the bakery');

    const phone = await openPhone({ signedInAs: rider });
    const { t, tap, see, shot, openLink, page } = phone;
    await tap(t('trips.safety.title'));
    await see(t('trips.safety.call'));
    await shot('safety');
    await tap(t('common.back'));
    await tap(t('trips.chat.title'));
    await see('Gate 2, by the bakery');
    await shot('chat');

    await phone.goOffline();
    await tap(t('trips.chat.quick.atPickup'));
    await see(t('trips.chat.waiting'));
    await shot('chat-offline');
    await phone.relaunch();
    await see(t('trips.safety.title'));
    await tap(t('common.back'));
    await tap(t('shell.tabs.Trips'));
    await see(t('trips.action.track'));
    await shot('live-bar-offline');

    await phone.goOnline();
    await openLink(`humraah://chat/${trip.id}`);
    await page.getByLabel(`${t('trips.chat.you')}: ${t('trips.chat.quick.atPickup')}`).waitFor();

    await driveTrip(serverUrl(), driver, trip, { durationS: 420, untilM: 2500 });
    await page.goto(await findSharePage(rider, trip.id));
    await shot('share-page');
    await driver.endTaxiTrip({ id: trip.id });
    await goOffDuty(driver);
    driver.socket.close();
    await page.reload();
    await shot('share-page-ended');
  },

  async 'a driver whose rider cancels while the signal is cut'(openPhone) {
    const { rider, driver } = await aRiderAndDriver();
    await completeTrip(driver, await assign(rider, driver), serverUrl());
    const trip = await assign(rider, driver, { stops: [indiranagar, hebbal] });

    const phone = await openPhone({ signedInAs: driver, at: northOf(indiranagar, 900) });
    const { t, tap, see, shot, openLink } = phone;
    await tap(t('trips.chat.title'));
    await see(t('trips.chat.empty'));
    await shot('chat-empty');
    await phone.goOffline();
    await shot('chat-empty-offline');
    await phone.relaunch();
    await see('Asha Rao');
    await shot('driver-offline');

    await rider.cancelTaxiTrip({ id: trip.id, reason: 'plans_changed' });
    await goOffDuty(driver);
    driver.socket.close();
    await phone.goOnline();
    await see(t('driver.over.cancelledTitle'));
    await shot('driver-caught-up');

    await phone.relaunch();
    await tap(t('shell.tabs.Trips'));
    await see(t('trips.empty.upcoming'));
    await shot('nothing-upcoming');
    await tap(t('trips.empty.seePast'));
    await see(t('trips.action.collect'));
    await shot('driver-past');
    await tap(t('trips.action.collect'));
    await see(t('trips.rating.prompt'));
    await shot('driver-completed');
    // This closes the chat at once. A day's skip would move the clock that every scene shares.
    await rider.deleteMe();
    await openLink(`humraah://chat/${trip.id}`);
    await see(t('trips.chat.closed'));
    await shot('chat-closed');
  },
};
