import { inMinutes, serverUrl } from '../../browser/harness/server';
import { koramangala, mgRoad, northOf } from '../../places';
import { bookSeats, offerRide } from '../../steps/carpool';
import { acceptTrip, bookTaxi, driveTrip, goOnline, startTrip } from '../../steps/taxi';
import { aNewPerson, SMALLEST_PHONE, type Phone, type Scenes } from '../scene';

async function anAssignedTrip() {
  const rider = await aNewPerson({ name: 'Asha Rao' });
  const driver = await aNewPerson({ name: 'Ravi Kumar', vehicleClass: 'mini' });
  await rider.addContact({ name: 'Amma', phone: '9845012345' });
  await rider.addContact({ name: 'Divya', phone: '9845054321' });
  await goOnline(driver, koramangala);
  const trip = await bookTaxi(rider);
  await acceptTrip(driver, trip);
  await driver.emit('driver:online', { online: false });
  return { rider, driver, trip };
}

function holdSos({ t, text }: Phone) {
  return text(t('sos.hold')).click({ delay: 1600 });
}

export const scenes: Scenes = {
  async 'a rider sends an SOS after the driver ends the trip'(openPhone) {
    const { rider, driver, trip } = await anAssignedTrip();
    await startTrip(driver, trip);
    const phone = await openPhone({ signedInAs: rider, at: northOf(koramangala, 300) });
    const { t, tap, see, shot, page } = phone;
    await see(t('trips.safety.title'));
    await driver.endTaxiTrip({ id: trip.id });
    driver.socket.close();
    await see(t('taxi.receipt.title'));
    await shot('01-receipt');
    await tap(t('trips.safety.title'));
    await see(t('sos.hold'));
    await shot('02-safety');
    await holdSos(phone);
    await see(t('sos.staff.waiting'));
    await shot('03-sos-on');
    await tap(t('trips.safety.contacts'));
    await shot('04-contacts');
    await tap(t('sos.autoShare.row'));
    await shot('05-auto-share');
    await page.goto((await rider.sendSos({ tripRef: trip.id })).url);
    await shot('06-sos-page');
  },

  async 'a rider has no data or location'(openPhone) {
    const { rider, driver, trip } = await anAssignedTrip();
    await driver.cancelTaxiTrip({ id: trip.id });
    driver.socket.close();
    const phone = await openPhone({ ...SMALLEST_PHONE, signedInAs: rider });
    const { t, tap, see, shot, scrollTo } = phone;
    await phone.setPermission('location', 'blocked');
    await scrollTo(t('trips.safety.title'));
    await shot('07-driver-cancelled');
    await tap(t('trips.safety.title'));
    await see('Ravi Kumar');
    await phone.goOffline();
    await tap(t('sos.hold'));
    await shot('08-asked');
    await tap(t('sos.send'));
    await scrollTo(t('sos.keepsTrying'));
    await shot('09-not-sent');
    await rider.cancelTaxiTrip({ id: trip.id });
  },

  async 'a passenger sends an SOS after the host cancels'(openPhone) {
    const host = await aNewPerson({ name: 'Imran Khan', vehicleClass: 'sedan' });
    const passenger = await aNewPerson({ name: 'Nisha Verma' });
    const ride = await offerRide(host, { departAt: await inMinutes(20) });
    const { id } = await bookSeats(passenger, ride);
    await host.startRide({ id: ride.id });
    await host.cancelRide({ id: ride.id, reason: 'Change of plan' });
    const phone = await openPhone({ signedInAs: passenger });
    const { t, tap, see, shot, openLink } = phone;
    await openLink(`humraah://trip/booking/${id}`);
    await see(t('trips.safety.title'));
    await shot('21-ride-cancelled');
    await tap(t('trips.safety.title'));
    await holdSos(phone);
    await see(t('sos.staff.waiting'));
    await tap(t('common.back'));
    await tap(t('common.back'));
    await shot('22-sos-bar');
  },

  async 'a verifier handles an alert'(openPhone) {
    const { rider, driver, trip } = await anAssignedTrip();
    await startTrip(driver, trip);
    const wrongWay = await rider.createQuote({ stops: [koramangala, mgRoad] });
    await driveTrip(
      serverUrl(),
      driver,
      { ...trip, polyline: wrongWay.polyline },
      { durationS: 420, untilM: 3500 },
    );
    await rider.emit('chat:send', { tripRef: trip.id, text: 'This is not the way. Please stop.' });
    await driver.emit('chat:send', { tripRef: trip.id, text: 'It is a shortcut.' });
    const { t, tap, see, shot, type, scrollTo } = await openPhone({
      signedInAs: await aNewPerson({ name: 'Meera Nair', isVerifier: true }),
    });
    await tap(t('shell.tabs.Profile'));
    await tap(t('staff.title'));
    const { location } = await rider.getTracking({ tripId: trip.id });
    await rider.sendSos({ tripRef: trip.id, lat: location?.lat, lon: location?.lon });
    await see('SOS · Asha Rao');
    await shot('10-desk');
    await tap(t('alerts.title'));
    await shot('11-alerts');
    await tap('SOS · Asha Rao');
    await see(t('alerts.map.planned'));
    await shot('12-alert');
    await tap(t('alerts.take.action'));
    await tap(t('alerts.person.callName', { name: 'Asha Rao' }));
    await scrollTo('Ravi Kumar');
    await shot('13-people');
    await tap(t('alerts.chat.open'));
    await see('It is a shortcut.');
    await shot('14-chat');
    await tap(t('common.back'));
    await tap(t('alerts.close.action'));
    await tap(t('alerts.close.ready.police.label'));
    await shot('15-close');
    await tap(t('alerts.close.confirm'));
    await scrollTo(t('alerts.state.closed', { name: 'Meera Nair' }));
    await shot('16-closed');
    await tap(t('common.back'));
    await tap(t('common.back'));

    await tap(t('alerts.search.title'));
    await shot('17-search');
    await type(t('alerts.search.label'), String(driver.vehicle?.plate));
    await tap(t('alerts.search.action'));
    await see('Ravi Kumar');
    await shot('18-found');
    await tap(t('staff.report.trip.taxi'));
    await see(t('alerts.map.planned'));
    await shot('19-trip');
    await tap(t('common.back'));
    await tap(t('common.back'));
    await tap(t('alerts.log.title'));
    await see(t('alerts.log.action.view_chat'));
    await shot('20-log');
    await driver.endTaxiTrip({ id: trip.id });
    [rider, driver].forEach(({ socket }) => socket.close());
  },
};
